import { backupOf } from '../../src/core/backup/backup';
import { serializeBackup } from '../../src/core/backup/serializeBackup';
import { aBook } from './records';

export const EXPORTED_AT = Date.parse('2027-01-07T12:00:00Z');

export function createBackupText(book) {
  return [...serializeBackup(book, EXPORTED_AT)].join('');
}

export function createBackup(bookParts) {
  return backupOf(aBook(bookParts), EXPORTED_AT);
}

export function createPicker(text, fileOverrides) {
  const file = {
    name: 'picked.txt',
    sizeBytes: text.length,
    readText: async () => text,
    ...fileOverrides,
  };
  return { pick: async () => file };
}
