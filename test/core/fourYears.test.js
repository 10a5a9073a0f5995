/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addToDay } from '../../src/core/dates/day';
import { ALL_TIME, periodOf } from '../../src/core/dates/period';
import { formatPlain } from '../../src/core/money/formatMoney';
import { shiftsIn } from '../../src/core/shifts/history';
import { buildMonthGrid } from '../../src/core/totals/monthGrid';
import { totalsOf } from '../../src/core/totals/totals';
import expected from '../fixtures/four-years.totals.json';
import { fourYears } from '../support/records';

const remake = (table, valueOf) =>
  Object.fromEntries(Object.keys(table).map(key => [key, valueOf(key)]));

describe.each([
  ['Pacific/Pago_Pago', 660],
  ['America/Santiago', 180],
  ['UTC', 0],
  ['Asia/Kolkata', -330],
  ['Pacific/Kiritimati', -840],
])('the four-year history in %s', (zone, offset) => {
  let book;
  beforeAll(async () => {
    globalThis.setTimeZone(zone);
    expect(new Date(2026, 0, 15).getTimezoneOffset()).toBe(offset);
    book = await fourYears();
  });

  function figures(range, job) {
    const totals = totalsOf(shiftsIn(book.history, range, job));
    const money = [
      'net',
      'cashTips',
      'cardTips',
      'tipOut',
      'wages',
      'sales',
    ].map(name => [name, formatPlain(totals[name])]);
    return {
      ...Object.fromEntries(money),
      hours: totals.hours,
      effectiveHourly: formatPlain(totals.perHour),
      shifts: totals.count,
    };
  }
  const numericHours = totals => ({ ...totals, hours: Number(totals.hours) });
  const table = name =>
    remake(expected[name], key => numericHours(expected[name][key]));

  test('adds up in all, by job, by year and by month', () => {
    expect(figures(ALL_TIME)).toEqual(numericHours(expected.all));
    expect(
      remake(expected.byJob, name =>
        figures(ALL_TIME, book.jobs.find(job => job.name === name)?.id ?? null),
      ),
    ).toEqual(table('byJob'));
    expect(
      remake(expected.byYear, year =>
        figures(periodOf('year', `${year}-06-15`, 1)),
      ),
    ).toEqual(table('byYear'));
    expect(
      remake(expected.byMonth, month =>
        figures(periodOf('month', `${month}-15`, 1)),
      ),
    ).toEqual(table('byMonth'));
  });

  test('puts each day’s net in its calendar cell', () => {
    const cells = Object.keys(expected.byMonth).flatMap(key => {
      const month = periodOf('month', `${key}-01`, 1);
      return buildMonthGrid(shiftsIn(book.history, month), month, 1).cells;
    });
    const worked = cells
      .filter(cell => cell.shifts.length)
      .map(cell => [cell.day, formatPlain(cell.net)]);
    expect(Object.fromEntries(worked)).toEqual(expected.netByDay);
  });

  test.each([0, 1, 2, 3, 4, 5, 6])(
    'groups weeks that start on weekday %i',
    start => {
      const weeks = expected.netByWeekForStartDay[start];
      expect(
        remake(
          weeks,
          first =>
            figures(periodOf('week', addToDay(first, 6 - start), start)).net,
        ),
      ).toEqual(weeks);
    },
  );
});
