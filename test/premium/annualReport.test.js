import { DOMParser } from '@xmldom/xmldom';
import { withSettings } from '../../src/core/book/changes';
import { renderAnnualReport } from '../../src/core/report/annualReport';
import { aBook, aShift, bistro, fixture, fourYears } from '../support/records';

const expectedTotals = JSON.parse(fixture('four-years.totals.json'));

/** Each table as an array of body rows, each row as an array of cell texts. */
function parseTables(source) {
  const getChildren = (node, tagName) =>
    Array.from(node.getElementsByTagName(tagName));
  return getChildren(
    new DOMParser().parseFromString(source, 'text/html'),
    'tbody',
  ).map(body =>
    getChildren(body, 'tr').map(row =>
      getChildren(row, 'td').map(cell => cell.textContent.trim()),
    ),
  );
}

function parseFigures(row) {
  const [cashTips, cardTips, tipOut, , , wages, net] = row
    .slice(-7)
    .map(text => text.replace(/[$,]/g, '').replace('−', '-'));
  return { cashTips, cardTips, tipOut, wages, net };
}

function sumNet(rows) {
  return rows
    .reduce((sum, row) => sum + Number(parseFigures(row).net), 0)
    .toFixed(2);
}

describe.each(Object.keys(expectedTotals.byYear))('the report of %s', year => {
  let tables;
  beforeAll(async () => {
    tables = parseTables(renderAnnualReport(await fourYears(), year));
  });

  test('has the reference figures for each month and the year', () => {
    const months = Object.entries(expectedTotals.byMonth).filter(([month]) =>
      month.startsWith(year),
    );
    expect([
      ...months.map(([, totals]) => totals),
      expectedTotals.byYear[year],
    ]).toMatchObject(tables[0].map(parseFigures));
  });

  test('has job tables that sum to the year', () => {
    const jobTotalRows = tables
      .slice(1)
      .flat()
      .filter(row => row[0] === year);
    expect(sumNet(jobTotalRows)).toBe(expectedTotals.byYear[year].net);
  });

  test('has a daily record that sums to the year', () => {
    const dailyRows = tables.flat().filter(row => row.length === 9);
    expect(sumNet(dailyRows)).toBe(expectedTotals.byYear[year].net);
  });
});

test('a job name and a currency symbol are escaped', () => {
  const book = aBook({
    jobs: [{ ...bistro, name: '<img src=x> & "Co"' }],
    shifts: [aShift()],
  });
  const source = renderAnnualReport(
    withSettings(book, { currencySymbol: '<u>' }),
    '2027',
  );
  expect(source).toContain('&lt;img src=x&gt; &amp; &quot;Co&quot;');
  expect(source).not.toMatch(/<img|<u>/);
});
