import { withInstall } from '../../src/core/book/changes';
import { Failure } from '../../src/core/errors/failure';
import {
  listSnapshots,
  writeSnapshot,
} from '../../src/core/snapshots/snapshotFiles';
import { createBackup } from '../support/backupText';
import { aBook, aShift, dailyShifts, recordsOf } from '../support/records';
import { openStores } from '../support/testServices';

let stores;

async function listByKind(kind) {
  return (await listSnapshots(stores.services.files)).filter(
    snapshot => snapshot.kind === kind,
  );
}

async function writeAfterDays(dayCount) {
  stores.services.clock.advanceDays(dayCount);
  await stores.snapshotStore.writeDueSnapshots();
}

beforeEach(async () => {
  stores = await openStores({ book: aBook({ shifts: dailyShifts(3) }) });
});

test.each([
  [6.99, 1],
  [7, 2],
  [-1, 2],
])(
  '%d days after the first weekly snapshot there are %d',
  async (dayCount, expectedCount) => {
    await writeAfterDays(0);
    await writeAfterDays(dayCount);
    expect(await listByKind('weekly')).toHaveLength(expectedCount);
  },
);

test('only the newest four weekly snapshots are retained', async () => {
  for (let week = 0; week < 6; week++) await writeAfterDays(7);
  expect(
    (await listByKind('weekly')).map(snapshot => snapshot.sequence),
  ).toEqual([6, 5, 4, 3]);
});

test('a clock set back does not prune the snapshot just written', async () => {
  for (let week = 0; week < 4; week++) await writeAfterDays(7);
  await writeAfterDays(-400);
  expect(
    (await listByKind('weekly')).map(snapshot => snapshot.sequence),
  ).toEqual([4, 3, 2, 5]);
});

test('the latest snapshot is replaced after a change', async () => {
  await writeAfterDays(0);
  await stores.bookStore.saveShift(aShift());
  await writeAfterDays(0);
  expect(await listByKind('latest')).toMatchObject([{ shiftCount: 4 }]);
});

test('a book without shifts neither writes nor prunes', async () => {
  await writeAfterDays(0);
  const expected = await listSnapshots(stores.services.files);
  for (const shift of recordsOf(stores.book()).shifts)
    await stores.bookStore.deleteShift(shift.id);
  await writeAfterDays(30);
  expect(await listSnapshots(stores.services.files)).toEqual(expected);
});

test('snapshots of another install are never pruned', async () => {
  const book = withInstall(aBook({ shifts: dailyShifts(9) }), {
    id: 'old-phone',
  });
  await writeSnapshot(stores.services.files, {
    kind: 'latest',
    book,
    createdAt: 0,
  });
  await writeAfterDays(0);
  expect(await listByKind('latest')).toMatchObject([
    { shiftCount: 3 },
    { shiftCount: 9, installId: 'old-phone' },
  ]);
});

test('nothing is written while the editor is open', async () => {
  stores.viewStore.setState({ editorOpen: true });
  await writeAfterDays(0);
  expect(await listSnapshots(stores.services.files)).toEqual([]);
});

test('opening the editor aborts a running snapshot without an error', async () => {
  jest.spyOn(stores.services.files, 'list').mockImplementationOnce(async () => {
    stores.viewStore.setState({ editorOpen: true });
    return [];
  });
  await writeAfterDays(0);
  expect(stores.snapshotStore.getState()).toMatchObject({
    snapshots: [],
    writeFailure: null,
  });
});

test('a shift saved during a snapshot is in the next one', async () => {
  jest.spyOn(stores.services.files, 'list').mockImplementationOnce(async () => {
    await stores.bookStore.saveShift(aShift());
    return [];
  });
  await writeAfterDays(0);
  await writeAfterDays(0);
  expect(await listByKind('latest')).toMatchObject([{ shiftCount: 4 }]);
});

describe('the pre-restore snapshot', () => {
  const replaceWithShifts = (shiftCount, sourceFileName) =>
    stores.bulkChangeStore.replaceRecords(
      createBackup({ shifts: dailyShifts(shiftCount) }),
      sourceFileName,
    );

  test('is written once for consecutive replaces', async () => {
    for (const shiftCount of [10, 11, 12, 13])
      await replaceWithShifts(shiftCount);
    expect(await listByKind('pre-restore')).toMatchObject([{ shiftCount: 3 }]);
  });

  test('blocks the restore when it cannot be written', async () => {
    jest
      .spyOn(stores.services.files, 'write')
      .mockRejectedValue(new Failure('storageFull'));
    await expect(replaceWithShifts(10)).rejects.toMatchObject({
      kind: 'storageFull',
    });
    expect(stores.book().history.count).toBe(3);
  });

  test('is written again for data whose source snapshot was pruned', async () => {
    for (const shiftCount of [10, 20, 30]) {
      await replaceWithShifts(shiftCount);
      await stores.bookStore.saveShift(aShift());
    }
    const oldest = (await listByKind('pre-restore')).at(-1);
    await replaceWithShifts(oldest.shiftCount, oldest.fileName);
    await replaceWithShifts(0);
    expect(
      (await listByKind('pre-restore')).map(snapshot => snapshot.shiftCount),
    ).toEqual([3, 31, 21]);
  });
});
