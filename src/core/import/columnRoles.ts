export const ROLE_LABELS = {
  date: 'Date',
  job: 'Job',
  shiftType: 'Shift type',
  startTime: 'Start time',
  endTime: 'End time',
  hours: 'Hours',
  overtimeHours: 'More hours to add',
  minutes: 'Minutes to add',
  unpaidBreak: 'Unpaid break',
  hourlyRate: 'Hourly rate',
  wages: 'Wages for the shift',
  cashTips: 'Cash tips',
  cardTips: 'Card tips',
  totalTips: 'Cash and card together',
  tipOut: 'Tip out',
  sales: 'Sales',
  total: 'Total, as a check',
  note: 'Note',
  ignored: 'Not imported',
} as const;

export type ColumnRole = keyof typeof ROLE_LABELS;

export interface Column {
  index: number;
  header: string;
  /** Null while the user has not chosen one of `candidates`. */
  role: ColumnRole | null;
  /** Set when the file does not determine the role. */
  candidates?: ColumnRole[];
}

export function findColumns(
  columns: readonly Column[],
  ...roles: ColumnRole[]
): Column[] {
  return columns.filter(column => column.role && roles.includes(column.role));
}
