import { replaceWith } from '../../src/core/backup/backup';
import { readBackup } from '../../src/core/backup/readBackup';
import { isEntitled } from '../../src/core/billing/entitlement';
import { readForm } from '../../src/core/editor/readForm';
import { parseSnapshotName } from '../../src/core/snapshots/snapshot';
import { createPagedRepository } from '../../src/core/storage/pagedRepository';
import { createMemoryKeyValue } from '../support/memoryDevices';
import { aBook, fixture, recordsOf } from '../support/records';

// The files in fixtures/format-1 were written by version 1.0.0. Never regenerate them:
// every later version must open them, unchanged or through a migration.

const timestamps = {
  createdAt: Date.parse('2026-12-01T12:00:00Z'),
  updatedAt: Date.parse('2027-01-06T04:30:15.250Z'),
};

const expectedRecords = {
  jobs: [
    {
      id: 'job-1',
      name: 'Café "Zoë"',
      hourlyRate: 213,
      tipOutMode: 'percentSales',
      tipOutValue: 2.5,
      color: '#3F6C8F',
      archived: false,
      payPeriod: { kind: 'everyTwoWeeks', firstDay: '2026-11-30' },
      ...timestamps,
    },
  ],
  shifts: [
    {
      id: 'shift-1',
      jobId: 'job-1',
      date: '2026-12-31',
      startTime: '20:00',
      endTime: '02:20',
      hours: 6.3333,
      hourlyRate: 213,
      cashTips: 8000,
      cardTips: 110_410,
      tipOut: 13_025,
      sales: 521_000,
      shiftType: 'Late',
      note: '=New Year 🎉\n"packed"',
      tipOutRule: { mode: 'percentSales', value: 2.5 },
      ...timestamps,
    },
    {
      id: 'shift-2',
      jobId: null,
      date: '2027-01-05',
      startTime: null,
      endTime: null,
      hours: 0,
      hourlyRate: 0,
      cashTips: 1,
      cardTips: 0,
      tipOut: 500,
      sales: 0,
      shiftType: 'Other',
      note: '',
      ...timestamps,
    },
  ],
  goals: [
    {
      id: 'goal-1',
      period: 'week',
      jobId: 'job-1',
      amount: 70_050,
      active: false,
      ...timestamps,
    },
  ],
};
const expectedPreferences = { weekStartDay: 3, currencySymbol: '€' };

function loadStoredFixture() {
  const entries = JSON.parse(fixture('format-1/storage.json'));
  return createPagedRepository(createMemoryKeyValue(entries)).load();
}

async function loadBackupFixture() {
  return replaceWith(
    aBook(),
    await readBackup(fixture('format-1/backup.json')),
  );
}

describe.each([
  ['stored data', loadStoredFixture],
  ['a backup', loadBackupFixture],
])('%s of format 1', (_name, loadBook) => {
  test('keeps every record', async () => {
    expect(recordsOf(await loadBook())).toEqual(expectedRecords);
  });

  test('keeps the preferences', async () => {
    expect((await loadBook()).settings).toMatchObject(expectedPreferences);
  });
});

test('a draft of format 1 keeps its figures', async () => {
  const { draft } = await loadStoredFixture();
  expect(readForm(draft).figures).toMatchObject({
    cashTips: 3500,
    hourlyRate: 213,
  });
});

test('an entitlement of format 1 still grants premium', async () => {
  const { entitlement } = await loadStoredFixture();
  expect(isEntitled(entitlement, timestamps.updatedAt)).toBe(true);
});

test('a snapshot name of format 1 is recognized', () => {
  expect(
    parseSnapshotName('weekly_20270108T020000Z_1016-shifts_a1-b2_7.json'),
  ).toMatchObject({
    kind: 'weekly',
    createdAt: Date.parse('2027-01-08T02:00:00Z'),
    shiftCount: 1016,
    installId: 'a1-b2',
    sequence: 7,
  });
});
