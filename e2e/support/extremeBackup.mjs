import { backupWith, bistro, fourYears, goalOf } from './backups.mjs';

const JOB_COUNT = 10;
const COLORS = ['#B4532A', '#3F6C8F', '#3F8257', '#8F4A5E', '#7A5CB8'];

const jobs = Array.from({ length: JOB_COUNT }, (_, index) => ({
  ...bistro,
  id: `job-${index}`,
  name: `Wharfside Smokehouse & Oyster Room No. ${index}`,
  color: COLORS[index % COLORS.length],
  payPeriod: { kind: 'everyTwoWeeks', firstDay: '2026-01-05' },
}));

const shifts = fourYears.shifts.map((shift, index) => ({
  ...shift,
  jobId: jobs[index % JOB_COUNT].id,
  cashTips: Math.round(shift.cashTips * 20),
  cardTips: Math.round(shift.cardTips * 20),
  tipOut: index % JOB_COUNT === 7 ? 4500 : shift.tipOut,
}));

/** Ten jobs with 40-character names, six-figure years, negative days and a three-letter symbol. */
export const extremeBackup = backupWith(shifts, {
  jobs,
  goals: [goalOf('year', 250_000), goalOf('month', 90_000, { jobId: 'job-0' })],
  settings: { weekStartDay: 3, currencySymbol: 'CHF' },
});
