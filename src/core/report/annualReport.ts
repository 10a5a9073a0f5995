import type { Book } from '../book/book';
import { monthOf } from '../dates/day';
import { formatDay } from '../dates/formatDay';
import { calendarPeriod } from '../dates/period';
import { jobName } from '../jobs/job';
import { groupBy } from '../lists/lists';
import { formatMoney, formatMoneyShort, NO_FIGURE } from '../money/formatMoney';
import { shiftsIn } from '../shifts/history';
import { formatCount } from '../text/text';
import { totalsOf, type Totals } from '../totals/totals';
import { html, type Markup } from './html';
import { REPORT_STYLES } from './reportStyles';
import {
  computeMonthTotals,
  createFigureColumns,
  renderDailyTable,
  renderMonthTable,
  type FigureColumn,
  type MonthTotals,
} from './reportTables';

const MAX_BAR_HEIGHT_PT = 80;
const DISCLAIMER =
  'This is a personal record of shifts as they were entered. It is not a tax form or tax advice. Figures are before tax and overtime.';

function renderMonthChart(months: MonthTotals[], symbol: string): Markup {
  const maxNet = Math.max(1, ...months.map(month => month.totals.net));
  const bars = months.map(({ firstDay, totals }) => {
    const height = (Math.max(0, totals.net) / maxNet) * MAX_BAR_HEIGHT_PT;
    return html`<div>
      <b
        >${totals.count > 0 ? formatMoneyShort(totals.net, symbol) : NO_FIGURE}</b
      >
      <div class="bar" style="height: ${height.toFixed(1)}pt"></div>
      ${formatDay(firstDay, 'shortMonth')}
    </div>`;
  });
  return html`<div class="chart">${bars}</div>`;
}

function renderYearTotals(totals: Totals, symbol: string): Markup {
  const columns: FigureColumn[] = [
    ...createFigureColumns(symbol).filter(column => column.label !== 'Net'),
    {
      label: 'Net per hour',
      formatValue: () => formatMoney(totals.perHour, symbol),
    },
    { label: 'Shifts', formatValue: () => formatCount(totals.count) },
  ];
  const items = columns.map(
    column =>
      html`<div>
        <dt>${column.label}</dt>
        <dd>${column.formatValue(totals)}</dd>
      </div>`,
  );
  return html`<dl>${items}</dl>`;
}

export function renderAnnualReport(
  { history, jobs, settings }: Book,
  year: string,
): string {
  const symbol = settings.currencySymbol;
  const columns = createFigureColumns(symbol);
  const shifts = shiftsIn(history, calendarPeriod('year', `${year}-01-01`));
  const totals = totalsOf(shifts);
  const jobSections = [...groupBy(shifts, shift => shift.jobId)].map(
    ([jobId, jobShifts]) =>
      html`<section class="unbroken">
        <h2>${jobName(jobs, jobId)}</h2>
        ${renderMonthTable(jobShifts, year, columns)}
      </section>`,
  );

  // One table per month, because WebKit may not repeat a table's header after a page break.
  const dailySections = [
    ...groupBy(shifts, shift => monthOf(shift.date)).values(),
  ].map(
    monthShifts =>
      html`<section class="unbroken">
        <h2>Daily record, ${formatDay(monthShifts[0].date, 'monthAndYear')}</h2>
        ${renderDailyTable(monthShifts, jobs, columns)}
      </section>`,
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Annual summary ${year}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <div class="eyebrow">Apronbook</div>
          <h1>Annual summary ${year}</h1>
          <span class="net">${formatMoney(totals.net, symbol)}</span> net income
        </header>
        ${renderYearTotals(totals, symbol)}
        <h2>All jobs by month</h2>
        ${renderMonthChart(computeMonthTotals(shifts, year), symbol)}
        ${renderMonthTable(shifts, year, columns)}
        <p class="disclaimer">${DISCLAIMER}</p>
        ${jobSections} ${dailySections}
      </body>
    </html>`.source;
}
