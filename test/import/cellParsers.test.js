import { detectDateOrders, parseDate } from '../../src/core/import/parseDate';
import {
  detectDecimalMark,
  parseMoney,
} from '../../src/core/import/parseMoney';
import { parseDuration, parseTime } from '../../src/core/import/parseTime';

test.each([
  '2026-03-04',
  '2026/3/4',
  '2026.03.04',
  '20260304',
  '2026-03-04T23:30:00-08:00',
  '2026-03-04 00:00:00',
  '3/4/26',
  '03-04-2026',
  '3/4/2026 4:00 PM',
  'Wed 3/4/2026',
  '3/4/2026 (Wed)',
  'Mar 4, 2026',
  'Wednesday, March 4th, 2026',
  '4 March 2026',
  '04-Mar-26',
  'Mar 4, 2026 at 4:00\u202fPM',
  '46085',
])('parseDate reads %j', text => {
  expect(parseDate(text, 'monthFirst')).toBe('2026-03-04');
});

test.each(['2026-02-30', '13/4/2026', '3/4', '3/4/202', 'Total', '118', ''])(
  'parseDate rejects %j',
  text => {
    expect(parseDate(text, 'monthFirst')).toBeNull();
  },
);

test.each([
  [['3/4/26', '3/14/26'], ['monthFirst']],
  [['3/4/26', '14/3/26'], ['dayFirst']],
  [['28.03.26', '02.04.26'], ['dayFirst']],
  [['3/3/26', '2026-03-04'], ['monthFirst']],
  [
    ['3/4/26', '5/4/26'],
    ['monthFirst', 'dayFirst'],
  ],
  [
    ['3/14/26', '14/3/26'],
    ['monthFirst', 'dayFirst'],
  ],
  [
    ['26-03-04', '26-03-05'],
    ['dayFirst', 'yearFirst'],
  ],
  [['26/03/28'], ['dayFirst', 'yearFirst']],
])('the dates %j leave the orders %j open', (texts, expectedOrders) => {
  expect(detectDateOrders(texts, '2027-01-07')).toEqual(expectedOrders);
});

test.each([
  ['4:30 PM', '16:30'],
  ['4p', '16:00'],
  ['4:30:00 p.m.', '16:30'],
  ['12:15 AM', '00:15'],
  ['12 PM', '12:00'],
  ['1630', '16:30'],
  ['16h30', '16:30'],
  ['24:00', '00:00'],
  ['Noon', '12:00'],
  ['2026-03-04T16:30:00', '16:30'],
  ['3/4/2026 4:30 PM', '16:30'],
  ['25:00', null],
  ['4.5', null],
  ['close', null],
])('parseTime reads %j as %j', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each([
  '6.5',
  '6,5',
  '6,500',
  '6.5E+00',
  '6:30',
  '06:30:00',
  '6h 30m',
  '6h30',
  '6.5 hrs',
  '390 min',
  '6:30 h',
  '6 1/2',
  '6½',
  '6 ½ hrs',
])('parseDuration reads %j', text => {
  expect(parseDuration(text)).toBe(6.5);
});

test.each(['1/2', '61/2', '6 1/0'])('parseDuration rejects %j', text => {
  expect(parseDuration(text)).toBeNull();
});

test.each([
  '1204.5',
  '$1,204.50',
  '1.204,50 €',
  '1 204,50',
  "1'204.50",
  'USD 1204.50',
  '$ 1,204.50',
  '1204.4999999999',
  '1.2045E+03',
  '$1204.50/hr',
])('parseMoney reads %j', text => {
  expect(parseMoney(text, '.')).toBe(120_450);
});

test.each([
  [['1,110', '640'], ',', '.'],
  [['1.204', '24,50'], ';', ','],
  [['12.345', '24.50'], ',', '.'],
  [['1.204', '640'], ',', null],
  [['1,204', '24.50', '24,50'], ',', null],
])(
  'the amounts %j delimited by %j have the decimal mark %j',
  (texts, delimiter, expected) => {
    expect(detectDecimalMark(texts, delimiter)).toBe(expected);
  },
);
