import fc from 'fast-check';
import { serializeCsv } from '../../src/core/csv/serializeCsv';
import { ALL_TIME } from '../../src/core/dates/period';
import { jobNameKey } from '../../src/core/jobs/job';
import { bookArbitrary } from '../support/arbitraries';
import { importCsv } from '../support/importCsv';
import { aBook, aShift, bar, bistro } from '../support/records';

const nonEmptyBook = bookArbitrary.filter(book => book.history.count > 0);

function exportBook(book) {
  return [...serializeCsv(book, ALL_TIME)].join('');
}

test('an export imports with equal figures and text', () =>
  fc.assert(
    fc.asyncProperty(nonEmptyBook, async source => {
      fc.pre(
        new Set(source.jobs.map(job => jobNameKey(job.name))).size ===
          source.jobs.length,
      );
      const { book } = await importCsv(exportBook(source));
      expect(exportBook(book)).toBe(exportBook(source));
    }),
    { numRuns: 300 },
  ));

test('importing an export into its source adds nothing', () =>
  fc.assert(
    fc.asyncProperty(nonEmptyBook, async book => {
      expect(
        (await importCsv(exportBook(book), { book })).exactDuplicateCount,
      ).toBe(book.history.count);
    }),
  ));

test.each([
  ['tabs', 'Date\tCash\n2026-03-01\t10\n2026-03-02\t20'],
  ['mixed line endings', 'Date,Cash\r\n2026-03-01,"10"\r2026-03-02,20\n'],
  ['a repeated header', 'Date,Cash\n2026-03-01,10\nDate,Cash\n2026-03-02,20'],
  [
    'headings and subtotals',
    'Date,Cash\nMarch,\n2026-03-01,10\nWeek 1 total,10\n2026-03-02,20',
  ],
  [
    'days off',
    'Date,Cash,Total\n2026-03-01,10,10\n2026-03-02,20,20\n2026-03-03,,$0.00\n2026-03-04,OFF,\n2026-03-05,$ -,0',
  ],
  [
    'a dated title',
    'Tips; cash only\nExported,2026-04-01\n\nDate,Cash\n2026-03-01,10\n2026-03-02,20',
  ],
])('a file with %s equals the clean file', async (_name, text) => {
  expect(await importCsv(text)).toMatchObject({
    rejectedRows: [],
    shifts: [{ cashTips: 1000 }, { cashTips: 2000 }],
  });
});

test('line numbers count blank lines and multi-line cells', async () => {
  const { rejectedRows } = await importCsv(
    'Date,Cash,Note\n\n2026-03-01,10,"a\nb"\n3/2,20,',
  );
  expect(rejectedRows).toEqual([
    { line: 5, cause: 'The date has no year (3/2)' },
  ]);
});

test.each([
  [
    'Line 2 has a quotation mark out of place.',
    'Date,Cash,Note\n2026-03-01,10,"open\n2026-03-02,20,',
  ],
  ['It is empty.', '\n\n'],
  ['It has no rows under its header.', 'Date,Cash\n'],
  ['It looks like a backup.', '{"formatVersion":1}'],
])('a file is refused with %j', async (message, text) => {
  await expect(importCsv(text)).rejects.toThrow(message);
});

test('rows whose net differs from the total column are reported', async () => {
  const { mismatchedRows } = await importCsv(
    'Date,Cash,Total\n2026-03-01,10,10\n2026-03-02,20,25',
  );
  expect(mismatchedRows).toMatchObject([{ line: 3 }]);
});

test('a job matches by name, ignoring case and spaces', async () => {
  const result = await importCsv('Date,Job,Cash\n2026-03-01,nightowl  BAR,10', {
    book: aBook(),
  });
  expect(result).toMatchObject({ jobs: [], shifts: [{ jobId: bar.id }] });
});

test('a file without job or rate takes both from the only active job', async () => {
  const book = aBook({ jobs: [bistro, { ...bar, archived: true }] });
  const { shifts } = await importCsv('Date,Hours\n2026-03-01,5', { book });
  expect(shifts).toMatchObject([
    { jobId: bistro.id, hourlyRate: 1200, tipOut: 0 },
  ]);
});

describe('against one stored shift', () => {
  const book = aBook({ jobs: [bistro], shifts: [aShift()] });
  const HEADER = 'Date,Hours,Cash,Card\n';

  test('only one of two identical rows is a duplicate', async () => {
    const result = await importCsv(HEADER + '2027-01-05,6,40,60\n'.repeat(2), {
      book,
    });
    expect(result).toMatchObject({
      exactDuplicateCount: 1,
      shifts: [{ cashTips: 4000 }],
    });
  });

  test('a row with other tips is skipped as a likely duplicate', async () => {
    const result = await importCsv(`${HEADER}2027-01-05,6,45,60`, { book });
    expect(result).toMatchObject({
      shifts: [],
      likelyDuplicates: [{ row: { line: 2 } }],
    });
  });

  test('an accepted likely duplicate is added', async () => {
    const result = await importCsv(`${HEADER}2027-01-05,6,45,60`, {
      book,
      acceptedLines: [2],
    });
    expect(result.book.history.count).toBe(2);
  });
});

test('an export with an edited header is still unescaped', async () => {
  const text = exportBook(aBook({ shifts: [aShift({ note: '=1' })] }));
  const { shifts } = await importCsv(text.toUpperCase().replaceAll(',', ', '));
  expect(shifts).toMatchObject([{ note: '=1' }]);
});

test('a placeholder in the job column creates no job', async () => {
  expect(await importCsv('Date,Job,Cash\n2026-03-01,N/A,10')).toMatchObject({
    jobs: [],
    shifts: [{ jobId: null }],
  });
});

test('a hand-typed note may start with a quoted word', async () => {
  const { shifts } = await importCsv(
    'Date,Note,Cash\n2026-03-01,"VIP" table,10',
  );
  expect(shifts).toMatchObject([{ note: '"VIP" table', cashTips: 1000 }]);
});

test('a file imported into one job adds nothing to another', async () => {
  const text = 'Date,Hours,Cash\n2026-03-01,6,40';
  const { book } = await importCsv(text, {
    book: aBook(),
    defaultJobId: bistro.id,
  });
  expect((await importCsv(text, { book, defaultJobId: null })).shifts).toEqual(
    [],
  );
});

describe('dates without a year', () => {
  test('block the import until the year is given', async () => {
    expect(await importCsv('Date,Cash\n13-Mar,10')).toHaveProperty('blocker');
  });

  test.each([
    ['oldest first', '30-Dec,10\n2-Jan,20', 2025],
    ['newest first', '1/2,20\n12/30,10', 2026],
  ])('cross New Year when listed %s', async (_name, rows, firstYear) => {
    const { shifts } = await importCsv(`Date,Cash\n${rows}`, { firstYear });
    expect(shifts.map(shift => shift.date)).toEqual([
      '2025-12-30',
      '2026-01-02',
    ]);
  });
});
