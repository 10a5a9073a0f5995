import { readBackup } from '../../src/core/backup/readBackup';
import { listSnapshots } from '../../src/core/snapshots/snapshotFiles';
import { createPagedRepository } from '../../src/core/storage/pagedRepository';
import { pageKey } from '../../src/core/storage/storedFormat';
import { createBackup } from '../support/backupText';
import { atEveryCall, FAULTS } from '../support/faults';
import {
  createMemoryFiles,
  createMemoryKeyValue,
} from '../support/memoryDevices';
import { aBook, aShift, dailyShifts, recordsOf } from '../support/records';
import { openStores, settle } from '../support/testServices';

const originalShifts = dailyShifts(210);
const backup = createBackup({ shifts: dailyShifts(5, '2020-01-01') });
const concurrentShift = aShift({ date: '2027-01-07' });

function getShiftIds(shifts) {
  return shifts
    .map(shift => shift.id)
    .filter(id => id !== concurrentShift.id)
    .sort();
}

async function createDevice() {
  const device = {
    keyValue: createMemoryKeyValue(),
    files: createMemoryFiles(),
  };
  const stores = await launchStores(device);
  await stores.bookStore.update(() => aBook({ shifts: originalShifts }));
  return device;
}

function launchStores({ keyValue, files }, wrapDevice = target => target) {
  return openStores({
    repository: createPagedRepository(wrapDevice(keyValue)),
    files: wrapDevice(files),
  });
}

/** Runs `operation` under `injector`. A killed process never settles, so the promise is not awaited. */
async function runWithFault(device, injector, operation) {
  launchStores(device, injector.wrap)
    .then(operation)
    .catch(() => {});
  await settle();
}

describe.each(FAULTS)('when each call in turn %s', fault => {
  test.each([
    ['Replace', store => store.replaceRecords(backup), backup.shifts],
    [
      'Merge',
      store => store.mergeRecords(backup, 'restore'),
      [...backup.shifts, ...originalShifts],
    ],
  ])(
    '%s is atomic and preceded by a snapshot',
    async (_mode, restore, expectedShifts) => {
      const faultCount = await atEveryCall(fault, async injector => {
        const device = await createDevice();
        await runWithFault(device, injector, stores =>
          restore(stores.bulkChangeStore),
        );
        const { shifts } = recordsOf((await launchStores(device)).book());
        const wasApplied = shifts.length !== originalShifts.length;
        expect(getShiftIds(shifts)).toEqual(
          getShiftIds(wasApplied ? expectedShifts : originalShifts),
        );
        if (wasApplied)
          expect(await listSnapshots(device.files)).toMatchObject([
            { shiftCount: 210 },
          ]);
      });
      expect(faultCount).toBeGreaterThan(4);
    },
  );

  test.each([
    ['a restore', stores => stores.bulkChangeStore.replaceRecords(backup)],
    ['a snapshot', stores => stores.snapshotStore.writeDueSnapshots()],
  ])('a confirmed save that overlaps %s survives', async (_name, operation) => {
    let confirmedCount = 0;
    await atEveryCall(fault, async injector => {
      const device = await createDevice();
      const onSaved = jest.fn();
      await runWithFault(device, injector, stores =>
        Promise.all([
          operation(stores),
          stores.bookStore.saveShift(concurrentShift).then(onSaved),
        ]),
      );
      if (onSaved.mock.calls.length === 0) return;
      confirmedCount++;
      expect(
        recordsOf((await launchStores(device)).book()).shifts,
      ).toContainEqual(concurrentShift);
    });
    expect(confirmedCount).toBeGreaterThan(0);
  });

  test('a valid latest snapshot always remains', async () => {
    const faultCount = await atEveryCall(fault, async injector => {
      const device = await createDevice();
      const firstLaunch = await launchStores(device);
      await firstLaunch.snapshotStore.writeDueSnapshots();
      await firstLaunch.bookStore.saveShift(concurrentShift);
      await runWithFault(device, injector, stores =>
        stores.snapshotStore.writeDueSnapshots(),
      );
      const latest = (await listSnapshots(device.files)).find(
        snapshot => snapshot.kind === 'latest',
      );
      const { shifts } = await readBackup(
        await device.files.read('copies', latest.fileName),
      );
      expect(getShiftIds(shifts)).toEqual(getShiftIds(originalShifts));
    });
    expect(faultCount).toBeGreaterThan(4);
  });

  test('recovery keeps the shifts of the readable page', async () => {
    const faultCount = await atEveryCall(fault, async injector => {
      const device = await createDevice();
      device.keyValue.entries[pageKey(0)] = 'corrupt';
      await runWithFault(device, injector, stores =>
        stores.bulkChangeStore.recoverRecords(backup),
      );
      const relaunched = await launchStores(device);
      if (relaunched.bookStore.getState().phase === 'unreadable')
        await relaunched.bulkChangeStore.recoverRecords(backup);
      expect(getShiftIds(recordsOf(relaunched.book()).shifts)).toEqual(
        getShiftIds([...backup.shifts, ...originalShifts.slice(200)]),
      );
    });
    expect(faultCount).toBeGreaterThan(4);
  });
});

test('recovery saves every raw entry to a file', async () => {
  const device = await createDevice();
  device.keyValue.entries[pageKey(0)] = 'corrupt';
  const expectedEntries = { ...device.keyValue.entries };
  await (await launchStores(device)).bulkChangeStore.recoverRecords(backup);
  const [rescueFile] = await device.files.list('copies');
  expect(
    JSON.parse(await device.files.read('copies', rescueFile.name)),
  ).toEqual(expectedEntries);
});
