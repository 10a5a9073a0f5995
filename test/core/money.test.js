import fc from 'fast-check';
import {
  acceptAmountText,
  parseAmount,
} from '../../src/core/money/amountInput';
import {
  formatMoney,
  formatMoneyShort,
} from '../../src/core/money/formatMoney';
import { MAX_CENTS, toCents, toDecimal } from '../../src/core/money/money';
import {
  hoursBetween,
  hoursInWords,
  parseHours,
} from '../../src/core/shifts/hours';
import { perHour, wagesOf } from '../../src/core/shifts/shift';
import { tipOutFor } from '../../src/core/shifts/tipOut';

const anyCents = fc.integer({ min: 0, max: MAX_CENTS });

test('wages and tip out round half up', () => {
  expect(wagesOf({ hours: 5.5, hourlyRate: 213 })).toBe(1172);
  expect(
    wagesOf({ hours: hoursBetween('17:00', '23:20'), hourlyRate: 1500 }),
  ).toBe(9500);
  const amounts = { cashTips: 50, cardTips: 10000, sales: 112055 };
  expect(tipOutFor({ mode: 'percentTips', value: 5 }, amounts)).toBe(503);
  expect(tipOutFor({ mode: 'percentSales', value: 2.5 }, amounts)).toBe(2801);
  expect(tipOutFor({ mode: 'fixed', value: 10.1 }, amounts)).toBe(1010);
});

test('wages equal exact integer arithmetic over the whole range', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 240000 }),
      anyCents,
      (ticks, hourlyRate) => {
        expect(wagesOf({ hours: ticks / 10000, hourlyRate })).toBe(
          Number((BigInt(ticks) * BigInt(hourlyRate) + 5000n) / 10000n),
        );
      },
    ),
  );
});

test('an amount survives being written as a decimal or as text', () => {
  fc.assert(
    fc.property(
      anyCents,
      fc.constantFrom('$', '€', 'CHF', 'kr'),
      (cents, symbol) => {
        expect(toCents(toDecimal(cents))).toBe(cents);
        expect(parseAmount(formatMoney(cents, symbol))).toEqual({
          value: cents,
        });
      },
    ),
  );
});

test.each([
  ['', 0],
  ['.', 0],
  ['12,5', 1250],
  ['12.', 1200],
  ['.5', 50],
  ['20+15+5', 4000],
  ['20+', 2000],
  ['0.1+0,2', 30],
  ['$1,234.50', 123450],
  ['1.234,50', 123450],
  ['1 234,50 €', 123450],
  ['+$5', 500],
  ['1,234,567', 123456700],
])('%j is %i cents', (text, value) => {
  expect(parseAmount(text)).toEqual({ value });
});

test.each([
  ['1,234', /could mean 1234 or 1.234/],
  ['1.234', /could mean/],
  ['-5', /negative/],
  ['($5.00)', /negative/],
  ['-', /negative/],
  ['ten', /number/],
  ['1e3', /number/],
  ['1.2.3', /number/],
  ['5k', /number/],
  ['10000000', /9,999,999.99/],
  ['9999999+1', /9,999,999.99/],
])('%j is an error', (text, error) => {
  expect(parseAmount(text).error).toMatch(error);
});

test.each([
  ['1.2.3', '1.23'],
  ['1,2.', '1,2'],
  ['1.239', '1.23'],
  ['+5++3', '5+3'],
  ['4a0', '40'],
  ['1.25+2.5', '1.25+2.5'],
])('typing %j key by key leaves %j', (keys, text) => {
  expect(
    [...keys].reduce(
      (before, key) => acceptAmountText(before, before + key),
      '',
    ),
  ).toBe(text);
});

test('hours are wall-clock and cross midnight', () => {
  expect([
    hoursBetween('17:00', '23:20'),
    hoursBetween('20:00', '02:30'),
    hoursBetween('09:00', '09:00'),
  ]).toEqual([6.3333, 6.5, 0]);
  expect(hoursInWords(6.3)).toBe('6 h 18 min');
  expect(parseHours('6:30').value).toBe(6.5);
  expect(parseHours('24')).toEqual({ value: 24 });
  expect(parseHours('24.01').error).toMatch(/24/);
});

test('a negative net keeps its sign and a missing rate is a dash', () => {
  expect([
    formatMoney(-123456, '$'),
    formatMoneyShort(-20, '$'),
    formatMoney(-0, '$'),
  ]).toEqual(['−$1,234.56', '−$0', '$0.00']);
  expect(formatMoney(perHour(1000, 0), '$')).toBe('—');
});

test.each([
  [123450, '$1235'],
  [999949, '$9999'],
  [999950, '$10k'],
  [1234500, '$12.3k'],
  [99999999, '$1M'],
])('%i cents is %s in a cell', (cents, text) => {
  expect(formatMoneyShort(cents, '$')).toBe(text);
});
