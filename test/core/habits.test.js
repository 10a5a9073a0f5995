import { workingDay } from '../../src/core/dates/day';
import {
  likelyJob,
  usualShiftsLeft,
  usualTimes,
} from '../../src/core/shifts/habits';
import { createHistory } from '../../src/core/shifts/history';
import { describeSpan } from '../../src/core/shifts/shift';
import { aShift, bar, bistro } from '../support/records';

const THURSDAY = '2027-01-07';
const dinner = (date, fields) =>
  aShift({ date, startTime: '16:00', endTime: '22:00', ...fields });
const lunch = date =>
  aShift({
    date,
    startTime: '11:00',
    endTime: '15:30',
    hours: 4.5,
    shiftType: 'Lunch',
  });
const left = (shifts, jobs = [bistro, bar]) =>
  usualShiftsLeft(createHistory(shifts), jobs, THURSDAY).map(describeSpan);
const thursdays = [dinner('2026-12-24'), dinner('2026-12-31')];

test('the working day turns at 05:00', () => {
  expect(
    ['2027-01-01T04:59', '2027-01-01T05:00'].map(time =>
      workingDay(new Date(time)),
    ),
  ).toEqual(['2026-12-31', '2027-01-01']);
});

test('the likely job is the weekday’s, else the most worked', () => {
  const history = createHistory([
    aShift({ date: '2026-12-31', jobId: bar.id }),
    dinner('2027-01-04'),
    dinner('2027-01-05'),
  ]);
  expect(likelyJob(history, [bistro, bar], THURSDAY)).toBe(bar);
  expect(likelyJob(history, [bar, bistro], '2027-01-09')).toBe(bistro);
});

test('usual times are the job’s own, commonest first', () => {
  const history = createHistory([
    ...thursdays,
    lunch('2027-01-05'),
    dinner('2027-01-06', { jobId: bar.id, endTime: '02:00' }),
  ]);
  expect(usualTimes(history, bistro.id, THURSDAY).map(describeSpan)).toEqual([
    '4 – 10 PM',
    '11 AM – 3:30 PM',
  ]);
});

test('a shift is usual once it repeats on that weekday, even with another closing time or no times', () => {
  expect(left(thursdays)).toEqual(['4 – 10 PM']);
  expect(
    left([dinner('2026-12-24', { endTime: '22:20' }), thursdays[1]]),
  ).toEqual(['4 – 10 PM']);
  expect(
    left([aShift({ date: '2026-12-24' }), aShift({ date: '2026-12-31' })]),
  ).toEqual(['6\u00A0h']);
});

test('it is not offered after one time, long ago, once logged or for an archived job', () => {
  expect(left(thursdays.slice(1))).toEqual([]);
  expect(left([dinner('2026-09-03'), dinner('2026-09-10')])).toEqual([]);
  expect(left([...thursdays, lunch(THURSDAY)])).toEqual([]);
  expect(left(thursdays, [{ ...bistro, archived: true }])).toEqual([]);
});

test('someone who works doubles is offered the other half', () => {
  expect(
    left([
      ...thursdays,
      lunch('2026-12-24'),
      lunch('2026-12-31'),
      lunch(THURSDAY),
    ]),
  ).toEqual(['4 – 10 PM']);
});
