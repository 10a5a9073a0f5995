import { createPhone, PLATFORMS } from '../device/fakes/phone';
import {
  createPhoneFromOsBackup,
  createPhoneWithSnapshots,
  getTotalNet,
  launchApp,
  launchOnboardedApp,
  logShift,
  SHIFT_NET,
  SHIFT_NOTE,
} from './releaseApp';

describe.each(PLATFORMS)('storage in the release on %s', os => {
  it('keeps a logged shift across a relaunch', async () => {
    const app = await launchOnboardedApp(os);
    await logShift(app);
    const relaunchedApp = await launchApp(app.phone);
    expect(getTotalNet(relaunchedApp)).toBe(SHIFT_NET);
  });

  it('writes a snapshot to the directory that the OS backs up', async () => {
    const { files, documents } = (await createPhoneWithSnapshots(os)).disk;
    const weeklySnapshots = [...files]
      .filter(([path]) => path.startsWith(`${documents}/copies/weekly_`))
      .map(([, bytes]) => JSON.parse(bytes));
    expect(weeklySnapshots).toMatchObject([{ shifts: [{ note: SHIFT_NOTE }] }]);
  });

  it('restores a snapshot that the OS backup carried to a new phone', async () => {
    const oldPhone = await createPhoneWithSnapshots(os);
    const app = await launchApp(createPhoneFromOsBackup(os, oldPhone));
    await app.press('Restore', 'Confirm');
    expect(getTotalNet(app)).toBe(SHIFT_NET);
  });

  it('restores an exported backup on the other platform from onboarding', async () => {
    const firstApp = await launchOnboardedApp(os);
    await logShift(firstApp);
    await firstApp.press('Settings', 'Backup & Export', 'Export backup');
    const [backup] = firstApp.phone.user.received;

    const secondPhone = createPhone(os === 'ios' ? 'android' : 'ios');
    secondPhone.user.file = { name: backup.name, content: backup.text };
    const secondApp = await launchApp(secondPhone);
    await secondApp.press('Restore from backup', 'Confirm');
    expect(getTotalNet(secondApp)).toBe(SHIFT_NET);
  });

  it('imports a CSV file', async () => {
    const app = await launchOnboardedApp(os);
    app.phone.user.file = {
      name: 'Café tips.csv',
      content: 'Date,Hours,Cash tips,Card tips\n2027-01-06,5,30,45\n',
    };
    await app.press('Settings', 'Backup & Export', 'Import CSV', 'Import');
    await app.press('Back', 'Home');
    expect(getTotalNet(app)).toBe('$135.00');
  });

  it('shows a notice when a full disk rejects a shift', async () => {
    const app = await launchOnboardedApp(os);
    app.phone.disk.setFreeBytes(0);
    await logShift(app);
    expect(app.screen.queryByText(/^Not saved yet/)).not.toBeNull();
  });
});
