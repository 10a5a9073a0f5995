import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

const MADE = '2026-01-01T12:00:00.000Z';
const stamps = { createdAt: MADE, updatedAt: MADE };

export const bistro = {
  id: 'bistro',
  name: 'Bistro',
  hourlyRate: 12,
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
  hourlyRate: 2.13,
  tipOutMode: 'percentSales',
  tipOutValue: 2.5,
  color: '#3F6C8F',
};

/** Nets 167.00 unless told otherwise. */
export function shiftOn(date, fields) {
  const figures = {
    hours: 6,
    hourlyRate: 12,
    cashTips: 40,
    cardTips: 60,
    tipOut: 5,
    sales: 0,
  };
  return {
    id: randomUUID(),
    jobId: bistro.id,
    date,
    startTime: '16:00',
    endTime: '22:00',
    ...figures,
    shiftType: 'Dinner',
    note: '',
    ...stamps,
    ...fields,
  };
}

export function goalOf(period, amount, fields) {
  return {
    id: randomUUID(),
    period,
    jobId: null,
    amount,
    active: true,
    ...stamps,
    ...fields,
  };
}

export function backupWith(shifts = [], parts = {}) {
  const settings = {
    weekStartDay: 1,
    currencySymbol: '$',
    lastSnapshotAt: null,
    adsConsent: null,
  };
  return {
    formatVersion: 1,
    exportedAt: MADE,
    settings,
    jobs: [bistro, bar],
    shifts,
    goals: [],
    ...parts,
  };
}

export const fourYears = JSON.parse(
  readFileSync('dev/sample/four-years.backup.json', 'utf8'),
);

export const ACTIVE_SUBSCRIPTION = {
  productId: 'premium.yearly',
  expiresAt: '2027-11-01T12:00:00.000Z',
};
