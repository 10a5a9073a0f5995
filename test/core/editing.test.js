import {
  focusField,
  focusNext,
  pressKey,
  shownText,
  startEditing,
  typeText,
} from '../../src/core/editor/editing';
import { BACKSPACE } from '../../src/core/editor/keypad';
import { readForm, shiftOfForm } from '../../src/core/editor/readForm';
import {
  blankForm,
  formOfShift,
  withJob,
  withText,
  withTimes,
} from '../../src/core/editor/shiftForm';
import { findJob } from '../../src/core/jobs/job';
import { ALL_JOBS, shiftsIn } from '../../src/core/shifts/history';
import { aBook, aShift, bar, bistro, fourYears } from '../support/records';

const start = (book, target = {}, jobFilter = ALL_JOBS) =>
  startEditing(book, target, {
    newId: 'new',
    workingDay: '2027-01-07',
    jobFilter,
  });
const blank = job => blankForm('new', '2027-01-07', job, 'Dinner');
const saved = (form, stored) => shiftOfForm(form, stored, 0);

test('opening and saving a shift untouched changes no figure', async () => {
  const { history, jobs } = await fourYears();
  const oddRule = aShift({
    tipOut: 777,
    tipOutRule: { mode: 'percentTips', value: 5 },
  });
  for (const shift of [...shiftsIn(history), oddRule]) {
    expect(
      saved(formOfShift(shift, findJob([...jobs, bistro], shift.jobId)), shift),
    ).toEqual({ ...shift, updatedAt: shift.updatedAt + 1 });
  }
});

describe('tip out', () => {
  const oldRule = aShift({
    tipOut: 1000,
    tipOutRule: { mode: 'percentTips', value: 10 },
    hourlyRate: 900,
  });
  const byHand = aShift({ tipOut: 333 });

  test('a corrected shift recomputes with its own rule, not the job’s present one', () => {
    expect(
      saved(withText(formOfShift(oldRule, bistro), 'cashTips', '140'), oldRule),
    ).toMatchObject({ tipOut: 2000, tipOutRule: oldRule.tipOutRule });
  });

  test('an amount without a rule never changes by itself', () => {
    const form = withJob(
      withText(formOfShift(byHand, bistro), 'cashTips', '140'),
      bar,
      byHand,
    );
    expect(saved(form, byHand)).toMatchObject({
      tipOut: 333,
      tipOutRule: undefined,
      hourlyRate: 213,
    });
  });

  test('a cleared field means the default and a typed 0 stays 0', () => {
    const form = formOfShift(byHand, bistro);
    expect(saved(withText(form, 'tipOut', ''), byHand)).toMatchObject({
      tipOut: 500,
      tipOutRule: { mode: 'percentTips', value: 5 },
    });
    expect(saved(withText(form, 'tipOut', '0'), byHand)).toMatchObject({
      tipOut: 0,
      tipOutRule: undefined,
    });
  });

  test('another job brings its rate and rule, and the shift’s own job brings back the stored ones', () => {
    const atBar = withText(
      withJob(formOfShift(oldRule, bistro), bar, oldRule),
      'sales',
      '1000',
    );
    expect(saved(atBar, oldRule)).toMatchObject({
      hourlyRate: 213,
      tipOut: 2500,
    });
    expect(saved(withJob(atBar, bistro, oldRule), oldRule)).toMatchObject({
      hourlyRate: 900,
      tipOut: 1000,
      tipOutRule: oldRule.tipOutRule,
    });
  });

  test('the default shows again once the cleared field is left', () => {
    const cleared = pressKey(
      focusField(typeText(start(aBook()), 'cashTips', '100'), 'tipOut'),
      BACKSPACE,
    );
    expect([
      shownText(cleared, 'tipOut'),
      shownText(focusNext(cleared), 'tipOut'),
    ]).toEqual(['', '5.00']);
  });
});

test('typed hours stay until a time changes again', () => {
  const typed = withText(
    withTimes(blank(bistro), '17:00', '23:20'),
    'hours',
    '6',
  );
  expect(saved(withTimes(typed, '17:00', '23:20')).hours).toBe(6);
  expect(saved(withTimes(typed, '17:00', '01:20')).hours).toBe(8.3333);
});

test('shift type follows the start time until one is picked', () => {
  expect(
    ['11:00', '16:00', '21:00', '06:00'].map(
      time => withTimes(blank(bistro), time, null).shiftType,
    ),
  ).toEqual(['Lunch', 'Dinner', 'Late', 'Other']);
  expect(
    withTimes({ ...blank(bistro), shiftTypePicked: true }, '11:00', null)
      .shiftType,
  ).toBe('Dinner');
});

test.each([
  [bistro, ['cashTips', 'cardTips', 'hours', 'sales', 'tipOut']],
  [bar, ['cashTips', 'cardTips', 'sales', 'hours', 'tipOut']],
])(
  'Next visits the fields in the order that the tip out needs',
  (job, order) => {
    const visited = [];
    for (
      let editing = start(aBook(), {}, job.id);
      editing.active;
      editing = focusNext(editing)
    )
      visited.push(editing.active);
    expect(visited).toEqual(order);
  },
);

test('a key replaces a filled field, and plus adds to it', () => {
  const shift = aShift();
  const editing = start(aBook({ shifts: [shift] }), { shiftId: shift.id });
  expect([...'75'].reduce(pressKey, editing).form.text.cashTips).toBe('75');
  expect(saved([...'+5'].reduce(pressKey, editing).form, shift).cashTips).toBe(
    4500,
  );
  expect(typeText(editing, 'cashTips', '+').form.text.cashTips).toBe('40.00+');
  expect(typeText(editing, 'cashTips', 'x').form.text.cashTips).toBe('40.00');
});

test('an invalid form names its fields and makes no shift', () => {
  const form = {
    ...withText(blank(bistro), 'hours', '25'),
    note: 'x'.repeat(501),
  };
  expect(readForm(form).errors).toEqual({
    hours: "Hours can't be more than 24",
    note: 'A note can have up to 500 characters',
  });
  expect(saved(form)).toBeNull();
});

test('a new shift never starts on an archived job or with hours', () => {
  const { form } = start(
    aBook({ jobs: [{ ...bistro, archived: true }, bar], shifts: [aShift()] }),
    {},
    bistro.id,
  );
  expect(form).toMatchObject({
    jobId: bar.id,
    startTime: null,
    text: { hours: '' },
  });
});
