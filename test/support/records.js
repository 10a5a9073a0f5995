import { readFileSync } from 'node:fs';
import { replaceWith } from '../../src/core/backup/backup';
import { readBackup } from '../../src/core/backup/readBackup';
import { emptyBook } from '../../src/core/book/book';
import { addToDay } from '../../src/core/dates/day';
import { createHistory, shiftsIn } from '../../src/core/shifts/history';

const MADE = Date.parse('2026-01-01T12:00:00Z');
const stamps = { createdAt: MADE, updatedAt: MADE };
let serial = 0;

export const bistro = {
  id: 'bistro',
  name: 'Bistro',
  hourlyRate: 1200,
  tipOutMode: 'percentTips',
  tipOutValue: 5,
  color: '#B4532A',
  archived: false,
  ...stamps,
};
export const bar = {
  ...bistro,
  id: 'bar',
  name: 'Night Owl Bar',
  hourlyRate: 213,
  tipOutMode: 'percentSales',
  tipOutValue: 2.5,
  color: '#3F6C8F',
};

/** Nets 167.00 unless told otherwise. */
export function aShift(fields) {
  return {
    id: `shift-${++serial}`,
    jobId: bistro.id,
    date: '2027-01-05',
    startTime: null,
    endTime: null,
    hours: 6,
    hourlyRate: 1200,
    cashTips: 4000,
    cardTips: 6000,
    tipOut: 500,
    sales: 0,
    shiftType: 'Dinner',
    note: '',
    ...stamps,
    ...fields,
  };
}

export function earning(date, net, fields) {
  return aShift({
    date,
    hourlyRate: 0,
    cardTips: 0,
    cashTips: Math.max(net, 0),
    tipOut: Math.max(-net, 0),
    ...fields,
  });
}

export function dailyShifts(count, firstDay = '2024-01-01') {
  return Array.from({ length: count }, (_, index) =>
    aShift({ date: addToDay(firstDay, index) }),
  );
}

export function aGoal(fields) {
  return {
    id: `goal-${++serial}`,
    period: 'month',
    jobId: null,
    amount: 100000,
    active: true,
    ...stamps,
    ...fields,
  };
}

export function aBook({ shifts = [], ...parts } = {}) {
  const blank = emptyBook('this-install');
  return {
    ...blank,
    jobs: [bistro, bar],
    history: createHistory(shifts),
    install: { ...blank.install, onboarded: true },
    ...parts,
  };
}

/** A book's records in a form that can be compared. */
export function recordsOf({ history, jobs, goals }) {
  return { shifts: shiftsIn(history), jobs, goals };
}

export function fixture(name) {
  return readFileSync(`${__dirname}/../fixtures/${name}`, 'utf8');
}

export const fourYearsText = readFileSync(
  `${__dirname}/../../dev/sample/four-years.backup.json`,
  'utf8',
);

export async function fourYears() {
  return replaceWith(aBook(), await readBackup(fourYearsText));
}
