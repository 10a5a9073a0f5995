import fc from 'fast-check';
import { addToDay } from '../../src/core/dates/day';
import { GOAL_PERIODS } from '../../src/core/goals/goal';
import { MAX_CENTS } from '../../src/core/money/money';
import { SHIFT_TYPES } from '../../src/core/shifts/shift';
import { TIP_OUT_MODES } from '../../src/core/shifts/tipOut';
import { aBook } from './records';

const SPECIAL_CHARACTERS = [...'=+-@\t\r\n\'",; <>&\\aé1', '😀', '\uFEFF'];

function createTextArbitrary(maxLength) {
  return fc.oneof(
    fc.string({ unit: 'binary', maxLength }),
    fc.string({ unit: fc.constantFrom(...SPECIAL_CHARACTERS), maxLength }),
  );
}

const cents = fc.oneof(fc.nat(50_000), fc.nat(MAX_CENTS));
const timestamp = fc.integer({ min: 0, max: 4e12 });
const percent = fc.nat(10_000).map(hundredths => hundredths / 100);
const tipOutMode = fc.constantFrom(...TIP_OUT_MODES);

// Ids come from a small pool, so that two generated books share some.
function createRecordsArbitrary(prefix, maxLength, fields) {
  const id = fc.nat(2 * maxLength).map(index => `${prefix}-${index}`);
  const record = fc.record({
    id,
    ...fields,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return fc.uniqueArray(record, { maxLength, selector: item => item.id });
}

const jobsArbitrary = createRecordsArbitrary('job', 3, {
  name: createTextArbitrary(40)
    .map(name => name.trim())
    .filter(Boolean),
  hourlyRate: cents,
  tipOutMode,
  tipOutValue: percent,
  color: fc.constant('#B4532A'),
  archived: fc.boolean(),
  payPeriod: fc.constantFrom(
    undefined,
    { kind: 'monthly' },
    { kind: 'everyTwoWeeks', firstDay: '2026-01-05' },
  ),
});

export const bookArbitrary = jobsArbitrary
  .chain(jobs => {
    const jobId = fc.constantFrom(null, ...jobs.map(job => job.id));
    const time = fc.constantFrom(null, '00:00', '16:30', '23:59');
    return fc.record({
      jobs: fc.constant(jobs),
      shifts: createRecordsArbitrary('shift', 12, {
        jobId,
        date: fc.nat(1500).map(offset => addToDay('2023-01-01', offset)),
        startTime: time,
        endTime: time,
        hours: fc.nat(240_000).map(ticks => ticks / 10_000),
        hourlyRate: cents,
        cashTips: cents,
        cardTips: cents,
        tipOut: cents,
        sales: cents,
        shiftType: fc.constantFrom(...SHIFT_TYPES),
        note: createTextArbitrary(500),
        tipOutRule: fc.option(fc.record({ mode: tipOutMode, value: percent }), {
          nil: undefined,
        }),
      }),
      goals: createRecordsArbitrary('goal', 3, {
        jobId,
        period: fc.constantFrom(...GOAL_PERIODS),
        amount: fc.integer({ min: 1, max: MAX_CENTS }),
        active: fc.boolean(),
      }),
      settings: fc.record({
        weekStartDay: fc.nat(6),
        currencySymbol: fc.constantFrom('$', '€', 'CHF'),
        lastSnapshotAt: fc.constant(null),
        adsConsent: fc.constant(null),
      }),
    });
  })
  .map(aBook);
