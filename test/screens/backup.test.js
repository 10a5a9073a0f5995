import { screen } from '@testing-library/react-native';
import { revised } from '../../src/core/book/changes';
import { Failure } from '../../src/core/errors/failure';
import {
  listSnapshots,
  writeSnapshot,
} from '../../src/core/snapshots/snapshotFiles';
import { createBackupText, createPicker } from '../support/backupText';
import { createDeferred } from '../support/deferred';
import { createMemoryFiles } from '../support/memoryDevices';
import { aBook, aShift, dailyShifts } from '../support/records';
import {
  press,
  pressEach,
  renderApp,
  resume,
  wait,
} from '../support/renderApp';

const backupText = createBackupText(aBook({ shifts: dailyShifts(5) }));

async function openBackupScreen(options) {
  const services = await renderApp({
    book: aBook({ shifts: [aShift()] }),
    picker: createPicker(backupText),
    ...options,
  });
  await pressEach(/^Settings/, /^Backup & Export/);
  return services;
}

async function getStoredShiftCount({ repository }) {
  return (await repository.load()).history.count;
}

test('Undo reverts a restore in one tap', async () => {
  const services = await openBackupScreen();
  await pressEach(/^Restore from backup/, 'Replace', 'Confirm');
  expect(await getStoredShiftCount(services)).toBe(5);
  await press('Undo');
  expect(await getStoredShiftCount(services)).toBe(1);
});

test('Undo asks for confirmation after a later change', async () => {
  await openBackupScreen();
  await pressEach(
    /^Restore from backup/,
    'Merge',
    'Confirm',
    'Back',
    'Home',
    'Add shift',
    '5',
    'Save',
  );
  await pressEach(
    'Settings',
    /^Backup & Export/,
    /^Undo the last restore/,
    'Replace',
  );
  expect(screen.getByText(/You would lose 6 shifts/)).toBeOnTheScreen();
});

test('cancelling the picker stays on the screen without a message', async () => {
  await openBackupScreen({ picker: { pick: async () => null } });
  await press(/^Restore from backup/);
  expect(screen.queryByLabelText('Confirm')).toBeNull();
  expect(screen.queryByText(/not a valid|went wrong/)).toBeNull();
});

test('a binary file is reported as an invalid backup', async () => {
  await openBackupScreen({
    picker: createPicker('', {
      readText: () => Promise.reject(new Failure('notText')),
    }),
  });
  await press(/^Restore from backup/);
  expect(screen.getByText('This file is not a valid backup')).toBeOnTheScreen();
});

test('a file over 50 MB is refused without being read', async () => {
  const readText = jest.fn();
  await openBackupScreen({
    picker: createPicker('', { sizeBytes: 60e6, readText }),
  });
  await press(/^Restore from backup/);
  expect(screen.getByText('The limit is 50 MB.')).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test.each([
  ['done', 'Last exported Jan 7'],
  ['cancelled', 'No backup exported yet'],
  ['unknown', 'No backup exported yet'],
])('the share outcome %s shows "%s"', async (outcome, expectedText) => {
  await openBackupScreen({ sharer: { shareFile: async () => outcome } });
  await press(/^Export backup/);
  expect(
    screen.getByLabelText(`Export backup, ${expectedText}`),
  ).toBeOnTheScreen();
});

test('a share sheet that never settles does not block the next export', async () => {
  const shareFile = jest.fn(() => new Promise(() => {}));
  await openBackupScreen({ sharer: { shareFile } });
  await pressEach('Export CSV', 'Export CSV');
  expect(shareFile).toHaveBeenCalledTimes(2);
});

describe('the Settings tab badge', () => {
  const createBookChangedOn = day =>
    revised(aBook({ shifts: [aShift()] }), Date.parse(`${day}T20:00`));

  test.each([
    ['2026-12-09', 'Settings'],
    ['2026-12-08', 'Settings, backup due'],
  ])(
    'with unexported changes since %s is named "%s"',
    async (day, expectedName) => {
      await renderApp({ book: createBookChangedOn(day) });
      expect(screen.getByLabelText(expectedName)).toBeOnTheScreen();
    },
  );

  test('is cleared by an export', async () => {
    await openBackupScreen({ book: createBookChangedOn('2026-11-01') });
    await pressEach(/^Export backup/, 'Back');
    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });
});

test('a first launch offers the newest snapshot of an earlier install', async () => {
  const files = createMemoryFiles();
  await writeSnapshot(files, {
    kind: 'weekly',
    book: aBook({ shifts: dailyShifts(2) }),
    createdAt: 1000,
  });
  await writeSnapshot(files, {
    kind: 'latest',
    book: aBook({ shifts: dailyShifts(4) }),
    createdAt: 9000,
  });
  const services = await renderApp({ files });
  await pressEach(/^Restore, /, 'Confirm');
  expect(await getStoredShiftCount(services)).toBe(4);
});

test('resuming after a week writes a snapshot', async () => {
  const { clock } = await openBackupScreen();
  await wait(1000);
  clock.advanceDays(8);
  await resume();
  await wait(1000);
  expect(screen.getByLabelText(/^Restore, Jan 15.*Weekly/)).toBeOnTheScreen();
});

test('launch deletes the files of earlier exports', async () => {
  const files = createMemoryFiles();
  await files.write('exports', 'old.csv', ['date']);
  await renderApp({ files });
  expect(await files.list('exports')).toEqual([]);
});

test('storage of a newer format offers no recovery that would overwrite it', async () => {
  await renderApp({
    repository: { load: () => Promise.reject(new Failure('newerStorage')) },
  });
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByLabelText('Try again'),
  ]);
});

test('browsing postpones a pending snapshot', async () => {
  const { files } = await renderApp({ book: aBook({ shifts: [aShift()] }) });
  for (let step = 0; step < 4; step++) {
    await wait(500);
    await press('Previous');
  }
  expect(await listSnapshots(files)).toHaveLength(0);
  await wait(1000);
  expect(await listSnapshots(files)).toHaveLength(2);
});

test('a slow export shows a progress bar until it completes', async () => {
  const { files } = await openBackupScreen();
  const write = createDeferred();
  jest.spyOn(files, 'write').mockReturnValueOnce(write.promise);
  await press('Export CSV');
  await wait(200);
  expect(screen.getByText('Preparing the file…')).toBeOnTheScreen();
  write.resolve();
  await wait(0);
  expect(screen.queryByText('Preparing the file…')).toBeNull();
});
