import moment from 'moment';

const UTC_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d[\d:.]*Z$/;

/**
 * Rewrites UTC timestamps in local time, because 02:30Z is the previous evening in the Americas.
 * A file whose timestamps are all midnight holds plain dates, and is returned unchanged.
 */
export function localizeTimestamps(rows: string[][]): string[][] {
  const hasInstants = rows.some(cells =>
    cells.some(cell => UTC_TIMESTAMP.test(cell) && !cell.includes('T00:00')),
  );
  if (!hasInstants) return rows;
  return rows.map(cells =>
    cells.map(cell =>
      UTC_TIMESTAMP.test(cell)
        ? moment(Date.parse(cell)).format('YYYY-MM-DD HH:mm')
        : cell,
    ),
  );
}
