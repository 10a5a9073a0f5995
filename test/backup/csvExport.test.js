import Papa from 'papaparse';
import { serializeCsv } from '../../src/core/csv/serializeCsv';
import { ALL_TIME } from '../../src/core/dates/period';
import { aBook, aShift, dailyShifts, earning } from '../support/records';

function exportShifts(shifts, range = ALL_TIME) {
  return [...serializeCsv(aBook({ shifts }), range)].join('');
}

function parseRows(text) {
  return Papa.parse(text, {
    header: true,
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;
}

test('the file has a BOM, 12 columns, CRLF and escaped quotes', () => {
  expect(
    exportShifts([
      aShift({ hours: 6.3333, hourlyRate: 1500, note: 'a "big", night' }),
    ]),
  ).toBe(
    '\uFEFFdate,job,shift_type,hours,hourly_rate,wages,cash_tips,card_tips,tip_out,sales,net,note\r\n' +
      '2027-01-05,Bistro,Dinner,6.3333,15.00,95.00,40.00,60.00,5.00,0.00,190.00,"a ""big"", night"\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@a', '\tx', '\rx', '=A1\nsecond line'])(
  'the note %j is escaped as text',
  note => {
    expect(parseRows(exportShifts([aShift({ note })]))[0].note).toBe(
      `'${note}`,
    );
  },
);

test('a negative net stays a number', () => {
  expect(parseRows(exportShifts([earning('2027-01-05', -1250)]))[0].net).toBe(
    '-12.50',
  );
});

test('a range includes both ends, oldest first', () => {
  const text = exportShifts(dailyShifts(5, '2026-12-29').reverse(), {
    from: '2026-12-30',
    to: '2027-01-01',
  });
  expect(parseRows(text).map(row => row.date)).toEqual([
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
  ]);
});
