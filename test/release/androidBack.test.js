import { STORE_NAME } from '../../src/core/storage/pagedRepository';
import { createPhone } from '../device/fakes/phone';
import { createBackupText } from '../support/backupText';
import { aBook } from '../support/records';
import {
  createPhoneFromOsBackup,
  createPhoneWithSnapshots,
  launchApp,
  launchOnboardedApp,
  logShift,
} from './releaseApp';

const BACKUP_FILE = { name: 'backup.json', content: createBackupText(aBook()) };
const CSV_FILE = { name: 'tips.csv', content: 'Date,Cash tips\n2027-01-06,30' };

function getExitCount({ phone }) {
  return phone.native.DeviceEventManager.invokeDefaultBackPressHandler.mock
    .calls.length;
}

/** The visible headings identify a screen together with its open dialog. */
function getHeadings({ screen }) {
  return screen
    .queryAllByRole('heading')
    .map(heading => heading.props.children);
}

/** Presses `controlName`, and expects Back to close what it opened and nothing else. */
async function expectBackToClose(app, controlName) {
  const expectedHeadings = getHeadings(app);
  await app.press(controlName);
  expect(getHeadings(app)).not.toEqual(expectedHeadings);
  await app.pressBack();
  expect(getHeadings(app)).toEqual(expectedHeadings);
  expect(getExitCount(app)).toBe(0);
}

describe("Android's Back after onboarding", () => {
  let app;

  beforeEach(async () => {
    app = await launchOnboardedApp('android');
  });

  it('closes each dialog of the tabs', async () => {
    await expectBackToClose(app, 'Job filter');
    await expectBackToClose(app, 'Net income');
    await app.press('Calendar');
    await expectBackToClose(app, 'January 2027');
    await app.press('Insights');
    await expectBackToClose(app, 'Range');
  });

  it('closes each screen that a tab opens', async () => {
    await expectBackToClose(app, 'Add shift');
    await expectBackToClose(app, 'Search');
    await app.press('Settings');
    await expectBackToClose(app, 'Jobs');
    await expectBackToClose(app, 'Paychecks');
    await expectBackToClose(app, 'Backup & Export');
    await expectBackToClose(app, 'Premium');
  });

  it('closes the restore and import screens', async () => {
    await app.press('Settings', 'Backup & Export');
    app.phone.user.file = BACKUP_FILE;
    await expectBackToClose(app, 'Restore from backup');
    app.phone.user.file = CSV_FILE;
    await expectBackToClose(app, 'Import CSV');
  });

  it('closes the job editor and each of its dialogs', async () => {
    await app.press('Settings', 'Jobs');
    await expectBackToClose(app, 'Bistro');
    await app.press('Bistro');
    await expectBackToClose(app, 'Pay period');
    await expectBackToClose(app, 'Delete job');
  });

  it('closes the dialog that deletes a shift', async () => {
    await logShift(app);
    await app.press('Thu, Jan 7');
    await expectBackToClose(app, 'Delete');
  });

  it('never discards an edited job without confirmation', async () => {
    await app.press('Settings', 'Jobs', 'Bistro');
    await app.typeText('Job name', 'Brasserie');
    await app.pressBack();
    expect(getHeadings(app)).toContain('Discard your changes?');
    await app.pressBack();
    expect(getHeadings(app)).not.toContain('Discard your changes?');
    expect(app.getControl('Job name').props.value).toBe('Brasserie');
  });

  it('returns from another tab to Home, then leaves the app', async () => {
    await expectBackToClose(app, 'Settings');
    await app.pressBack();
    expect(getExitCount(app)).toBe(1);
  });
});

describe("Android's Back during onboarding", () => {
  it('closes the restore screen, then leaves the app', async () => {
    const app = await launchApp(createPhone('android'));
    app.phone.user.file = BACKUP_FILE;
    await expectBackToClose(app, 'Restore from backup');
    await app.pressBack();
    expect(getExitCount(app)).toBe(1);
  });
});

describe("Android's Back with existing snapshots", () => {
  it('closes the dialog that deletes a snapshot', async () => {
    const oldPhone = await createPhoneWithSnapshots('android');
    const app = await launchApp(createPhoneFromOsBackup('android', oldPhone));
    await app.press('Skip', 'Settings', 'Backup & Export');
    await expectBackToClose(app, 'Delete the copy of Jan 7');
  });

  it('closes the dialog and the restore screen of recovery', async () => {
    const phone = await createPhoneWithSnapshots('android');
    await phone.native.RNAsyncStorage.setValues(STORE_NAME, [
      { key: 'shifts/0', value: 'corrupt' },
    ]);
    const app = await launchApp(phone);
    await expectBackToClose(app, 'Keep what can be read');
    await expectBackToClose(app, 'Restore');
  });
});
