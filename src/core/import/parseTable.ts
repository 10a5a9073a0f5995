import Papa from 'papaparse';
import { CSV_HEADERS } from '../csv/serializeCsv';
import { Failure } from '../errors/failure';
import { localizeTimestamps } from './localizeTimestamps';
import { matchHeader, normalizeHeader } from './matchHeader';
import { looksLikeDate } from './parseDate';

export interface TableRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
  delimiter: string;
  /** True when the file has the columns of an Apronbook export, whose text is formula-escaped. */
  isOwnExport: boolean;
  /** True when its header is also unedited, so that spaces around a note belong to the note. */
  isTextVerbatim: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const MAX_PREAMBLE_ROWS = 50;

/** Quotes a hand-typed field such as `"VIP" table`, where text follows the closing quote. */
function repairField(quotedPart: string, suffix: string): string {
  const isTypedQuote = suffix.trim() !== '' && !/[\r\n]/.test(quotedPart);
  return isTypedQuote
    ? `"${(quotedPart + suffix).replaceAll('"', '""')}"`
    : quotedPart + suffix;
}

/** Outside quoted fields: converts line endings to LF and drops spaces before an opening quote. */
function normalizeSyntax(text: string, delimiter: string): string {
  const quotedFieldOrLineEnd = new RegExp(
    `(^|[${delimiter}\\n]|\\r\\n?) *("[^"]*(?:""[^"]*)*")([^${delimiter}\\r\\n]*)|\\r\\n?`,
    'g',
  );
  return text.replace(
    quotedFieldOrLineEnd,
    (
      _match,
      prefix: string = '\n',
      quotedPart: string = '',
      suffix: string = '',
    ) => prefix.replace(/\r\n?/, '\n') + repairField(quotedPart, suffix),
  );
}

function parseCells(
  text: string,
  delimiter: string,
): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(normalizeSyntax(text, delimiter), {
    delimiter,
    newline: '\n',
  });
}

function countKnownHeaders(cells: string[]): number {
  return cells.some(looksLikeDate)
    ? 0
    : cells.filter(cell => matchHeader(cell)).length;
}

// Papa's own detection compares field counts, which a title row or decimal commas defeat.
function detectDelimiter(text: string): string {
  const scored = DELIMITERS.map(delimiter => {
    const rows = parseCells(text.slice(0, SAMPLE_LENGTH), delimiter).data.slice(
      0,
      MAX_PREAMBLE_ROWS,
    );
    return {
      delimiter,
      headerCount: Math.max(
        0,
        ...rows.filter(cells => cells.length > 1).map(countKnownHeaders),
      ),
      dateCount: rows.flat().filter(looksLikeDate).length,
    };
  });
  scored.sort(
    (a, b) => b.headerCount - a.headerCount || b.dateCount - a.dateCount,
  );
  return scored[0]?.delimiter ?? ',';
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const { data, errors } = parseCells(text, delimiter);
  const rows: TableRow[] = [];
  let line = 1;
  for (const [index, cells] of localizeTimestamps(data).entries()) {
    // After an unbalanced quote the parser merges the following rows into one cell.
    if (index === errors[0]?.row)
      throw new Failure(
        'invalidCsv',
        `Line ${line} has a quotation mark out of place.`,
      );
    const content = cells.join('');
    if (content.trim() !== '') rows.push({ line, cells });
    line += content.split('\n').length;
  }
  return rows;
}

/** Returns -1 for a file without a header row. */
function findHeaderIndex(rows: TableRow[]): number {
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROWS);
  const counts = leadingRows.map(row => countKnownHeaders(row.cells));
  const bestCount = Math.max(...counts);
  if (bestCount >= 2) return counts.indexOf(bestCount);
  const firstDataIndex = leadingRows.findIndex(row =>
    row.cells.some(looksLikeDate),
  );
  const isTitle = leadingRows[firstDataIndex - 1]?.cells.length === 1;
  return firstDataIndex < 0 || isTitle ? -1 : firstDataIndex - 1;
}

/** Splits CSV `text` into a header and its non-empty data rows. Throws an `invalidCsv` failure. */
export function parseTable(text: string): Table {
  if (text.trimStart().startsWith('{'))
    throw new Failure(
      'invalidCsv',
      'It looks like a backup. Use Restore from backup instead.',
    );
  const delimiter = detectDelimiter(text);
  const allRows = parseRows(text, delimiter);
  if (allRows.length === 0) throw new Failure('invalidCsv', 'It is empty.');

  const headerIndex = findHeaderIndex(allRows);
  const headerCells =
    allRows[headerIndex]?.cells ?? allRows.at(-1)?.cells.map(() => '') ?? [];
  const headers = headerCells.map(
    (cell, index) => cell.trim() || `Column ${index + 1}`,
  );
  const isRepeatedHeader = ({ cells }: TableRow): boolean =>
    cells.every((cell, index) => cell.trim() === headerCells[index]?.trim());
  const rows = allRows
    .slice(headerIndex + 1)
    .filter(row => !isRepeatedHeader(row));
  if (rows.length === 0)
    throw new Failure('invalidCsv', 'It has no rows under its header.');
  const normalizedHeaders = headers.map(normalizeHeader);
  return {
    headers,
    rows,
    delimiter,
    isOwnExport: CSV_HEADERS.every(header =>
      normalizedHeaders.includes(normalizeHeader(header)),
    ),
    isTextVerbatim: CSV_HEADERS.every(header => headerCells.includes(header)),
  };
}

const PLACEHOLDER = /^([-–—]+|n\/?a|no data|none|null|nil|nan)$/i;

/** The trimmed text of a numeric, date or time cell. Placeholders such as "n/a" become empty. */
export function getCellValue(row: TableRow, columnIndex: number): string {
  const text = row.cells[columnIndex]?.trim() ?? '';
  return PLACEHOLDER.test(text) ? '' : text;
}
