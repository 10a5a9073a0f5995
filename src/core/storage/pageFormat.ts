import type { Shift, ShiftType } from '../shifts/shift';
import type { TipOutMode } from '../shifts/tipOut';

// Rows rather than objects: under half the text to read and parse at launch.
type Row = [
  id: string,
  jobIndex: number,
  date: string,
  startTime: string | null,
  endTime: string | null,
  hours: number,
  hourlyRate: number,
  cashTips: number,
  cardTips: number,
  tipOut: number,
  sales: number,
  shiftType: ShiftType,
  note: string,
  createdAt: number,
  updatedAt: number,
  tipOutMode: TipOutMode | null,
  tipOutValue: number,
];

type Page = [] | [jobIds: (string | null)[], rows: Row[]];

const ROW_LENGTH: Row['length'] = 17;

export function encodePage(shifts: readonly Shift[]): string {
  const jobIds = [...new Set(shifts.map(shift => shift.jobId))];
  const rows = shifts.map((shift): Row => [
    shift.id,
    jobIds.indexOf(shift.jobId),
    shift.date,
    shift.startTime,
    shift.endTime,
    shift.hours,
    shift.hourlyRate,
    shift.cashTips,
    shift.cardTips,
    shift.tipOut,
    shift.sales,
    shift.shiftType,
    shift.note,
    shift.createdAt,
    shift.updatedAt,
    shift.tipOutRule?.mode ?? null,
    shift.tipOutRule?.value ?? 0,
  ]);
  const page: Page = rows.length > 0 ? [jobIds, rows] : [];
  return JSON.stringify(page);
}

/** Throws on anything that isn't a page. */
export function decodePage(text: string): Shift[] {
  if (text === '[]') return [];
  const [jobIds, rows] = JSON.parse(text) as Exclude<Page, []>;
  return rows.map(row => {
    const jobId = jobIds[row[1]];
    const figuresSum = row[5] + row[6] + row[7] + row[8] + row[9] + row[10];
    const sound =
      row.length === ROW_LENGTH &&
      typeof row[0] === 'string' &&
      typeof row[2] === 'string' &&
      Number.isFinite(figuresSum);
    if (!sound || jobId === undefined)
      throw new Error('Not a row of a shift page');
    return {
      id: row[0],
      jobId,
      date: row[2],
      startTime: row[3],
      endTime: row[4],
      hours: row[5],
      hourlyRate: row[6],
      cashTips: row[7],
      cardTips: row[8],
      tipOut: row[9],
      sales: row[10],
      shiftType: row[11],
      note: row[12],
      createdAt: row[13],
      updatedAt: row[14],
      tipOutRule:
        row[15] === null ? undefined : { mode: row[15], value: row[16] },
    };
  });
}
