import { monthOf, type Day } from '../dates/day';
import { formatDay } from '../dates/formatDay';
import { monthsOfYear } from '../dates/period';
import { jobName, type Job } from '../jobs/job';
import { groupBy } from '../lists/lists';
import { formatMoney } from '../money/formatMoney';
import type { Cents } from '../money/money';
import { formatHours } from '../shifts/hours';
import { tipsKept, type Shift } from '../shifts/shift';
import { totalsOf, type Totals } from '../totals/totals';
import { html, type Markup } from './html';

export interface FigureColumn {
  label: string;
  formatValue(totals: Totals): string;
}

export function createFigureColumns(symbol: string): FigureColumn[] {
  function createMoneyColumn(
    label: string,
    getCents: (totals: Totals) => Cents,
  ): FigureColumn {
    return {
      label,
      formatValue: totals => formatMoney(getCents(totals), symbol),
    };
  }
  return [
    createMoneyColumn('Cash tips', totals => totals.cashTips),
    createMoneyColumn('Card tips', totals => totals.cardTips),
    createMoneyColumn('Tip out', totals => totals.tipOut),
    createMoneyColumn('Tips kept', tipsKept),
    { label: 'Hours', formatValue: totals => formatHours(totals.hours) },
    createMoneyColumn('Wages', totals => totals.wages),
    createMoneyColumn('Net', totals => totals.net),
  ];
}

export interface MonthTotals {
  firstDay: Day;
  totals: Totals;
}

export function computeMonthTotals(
  shifts: readonly Shift[],
  year: string,
): MonthTotals[] {
  const shiftsByMonth = groupBy(shifts, shift => monthOf(shift.date));
  return monthsOfYear(year).map(({ from }) => ({
    firstDay: from,
    totals: totalsOf(shiftsByMonth.get(monthOf(from)) ?? []),
  }));
}

function renderHeaderCells(columns: FigureColumn[]): Markup[] {
  return columns.map(column => html`<th>${column.label}</th>`);
}

function renderFigureCells(totals: Totals, columns: FigureColumn[]): Markup[] {
  return columns.map(column => html`<td>${column.formatValue(totals)}</td>`);
}

export function renderMonthTable(
  shifts: readonly Shift[],
  year: string,
  columns: FigureColumn[],
): Markup {
  const rows = computeMonthTotals(shifts, year).map(
    ({ firstDay, totals }) =>
      html`<tr>
        <td>${formatDay(firstDay, 'month')}</td>
        ${renderFigureCells(totals, columns)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Month</th>
        ${renderHeaderCells(columns)}
      </tr>
    </thead>
    <tbody>
      ${rows}
      <tr class="total">
        <td>${year}</td>
        ${renderFigureCells(totalsOf(shifts), columns)}
      </tr>
    </tbody>
  </table>`;
}

export function renderDailyTable(
  shifts: readonly Shift[],
  jobs: readonly Job[],
  columns: FigureColumn[],
): Markup {
  const rows = shifts.map(
    shift =>
      html`<tr>
        <td>${formatDay(shift.date, 'weekday')}</td>
        <td class="text">${jobName(jobs, shift.jobId)}</td>
        ${renderFigureCells(totalsOf([shift]), columns)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Date</th>
        <th class="text">Job</th>
        ${renderHeaderCells(columns)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
