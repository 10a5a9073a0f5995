import { formatPeriod } from '../../src/core/dates/formatDay';
import { periodOf } from '../../src/core/dates/period';
import { ALL_JOBS, createHistory } from '../../src/core/shifts/history';
import {
  compareWithPrevious,
  describeComparison,
} from '../../src/core/totals/comparePeriods';
import { buildMonthGrid } from '../../src/core/totals/monthGrid';
import { sectionsOf } from '../../src/core/totals/sections';
import { totalsOf } from '../../src/core/totals/totals';
import { aShift, earning } from '../support/records';

const TODAY = '2027-01-07';
const january = periodOf('month', TODAY, 1);

test('tips over sales counts only the shifts that have sales', () => {
  expect(totalsOf([aShift({ sales: 50000 }), aShift()]).tipPercent).toBe(20);
  expect(totalsOf([aShift()]).tipPercent).toBeNull();
});

test('an unfinished period is compared up to the same point, a finished one whole', () => {
  const history = createHistory([
    earning('2026-12-22', 90000),
    earning('2026-12-31', 10000),
    earning('2027-01-02', 50000),
    earning('2027-01-05', 16420),
    earning('2027-01-09', 777),
  ]);
  const compare = day =>
    compareWithPrevious(history, periodOf('week', day, 1), ALL_JOBS, TODAY, 1);
  expect(describeComparison(compare(TODAY), '$')).toBe(
    '$64.20 more than this point last week',
  );
  expect(describeComparison(compare('2026-12-31'), '$')).toBe(
    '$300.00 less than the week before',
  );
  expect([compare('2026-12-22'), compare('2027-01-12')]).toEqual([null, null]);
});

test('a month’s weeks are cut at its edges, newest first', () => {
  const sections = sectionsOf(
    [
      earning('2027-01-02', 1),
      earning('2027-01-04', 2),
      earning('2027-01-10', 3),
    ],
    january,
    1,
  );
  expect(
    sections.map(({ period, shifts }) => [
      formatPeriod(period, TODAY),
      totalsOf(shifts).net,
    ]),
  ).toEqual([
    ['Jan 4 – 10', 5],
    ['Jan 1 – 3', 1],
  ]);
});

test('cells are shaded against the best day, and zero or negative days get no shade', () => {
  const shifts = [40000, 20000, 100, 0, -500].map((net, index) =>
    earning(`2027-01-0${index + 1}`, net),
  );
  const cells = buildMonthGrid(shifts, january, 1).cells.slice(0, 6);
  expect(cells.map(cell => [cell.shade, cell.shifts.length])).toEqual([
    [4, 1],
    [2, 1],
    [0, 1],
    [null, 1],
    [null, 1],
    [null, 0],
  ]);
});

test.each([
  [0, 5],
  [1, 4],
  [5, 0],
  [6, 6],
])(
  'with week start %i, Friday the 1st is in column %i',
  (weekStart, column) => {
    expect(buildMonthGrid([], january, weekStart).firstColumn).toBe(column);
  },
);
