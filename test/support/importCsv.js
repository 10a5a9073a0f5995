import { randomUUID } from 'node:crypto';
import { mergeWith } from '../../src/core/backup/backup';
import { detectFileFormat } from '../../src/core/import/fileFormat';
import {
  assignRole,
  createImportOptions,
  resolveRowContext,
} from '../../src/core/import/importOptions';
import { parseTable } from '../../src/core/import/parseTable';
import { planImport } from '../../src/core/import/planImport';
import { selectImport } from '../../src/core/import/selectImport';
import { aBook } from './records';

/**
 * Runs the import pipeline on CSV `text`. `answers.roles` maps a header to a role.
 * Returns `blocker` instead of a plan while a question is unanswered.
 */
export async function importCsv(
  text,
  {
    book = aBook({ jobs: [] }),
    roles = {},
    acceptedLines = [],
    ...answers
  } = {},
) {
  const table = parseTable(text);
  let options = { ...createImportOptions(table, book.jobs), ...answers };
  for (const [header, role] of Object.entries(roles))
    options = assignRole(options, table.headers.indexOf(header), role);
  const format = detectFileFormat(table, options.columns, '2027-01-07');
  const context = resolveRowContext(table, options, format);
  const detection = {
    format,
    roles: options.columns.map(column => column.role ?? column.candidates),
  };
  if (typeof context === 'string') return { ...detection, blocker: context };

  const plan = await planImport({
    table,
    context,
    book,
    defaultJobId: options.defaultJobId,
    now: Date.parse('2027-01-07'),
    generateId: randomUUID,
  });
  const selection = selectImport(plan, new Set(acceptedLines));
  const importedBook = mergeWith(book, selection);
  return { ...detection, ...plan, ...selection, book: importedBook };
}
