import { getPayPeriodRange } from '../../src/core/paychecks/payPeriod';

const BIWEEKLY = { kind: 'everyTwoWeeks', firstDay: '2027-01-04' };

test.each([
  [{ kind: 'weekly' }, '2027-01-05', '2026-12-30', '2027-01-05'],
  [BIWEEKLY, '2027-01-17', '2027-01-04', '2027-01-17'],
  [BIWEEKLY, '2027-01-18', '2027-01-18', '2027-01-31'],
  [BIWEEKLY, '2027-01-03', '2026-12-21', '2027-01-03'],
  [{ kind: 'twiceMonthly' }, '2028-02-15', '2028-02-01', '2028-02-15'],
  [{ kind: 'twiceMonthly' }, '2028-02-16', '2028-02-16', '2028-02-29'],
  [{ kind: 'monthly' }, '2027-02-10', '2027-02-01', '2027-02-28'],
])(
  'with weeks from Wednesday, %j on %s runs from %s to %s',
  (payPeriod, day, from, to) => {
    expect(getPayPeriodRange(payPeriod, day, 3)).toMatchObject({ from, to });
  },
);
