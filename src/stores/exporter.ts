import { serializeBackup } from '../core/backup/serializeBackup';
import type { Book } from '../core/book/book';
import { withInstall } from '../core/book/changes';
import { serializeCsv } from '../core/csv/serializeCsv';
import type { Timestamp } from '../core/dates/clock';
import { localDay } from '../core/dates/day';
import type { DayRange } from '../core/dates/period';
import type { ExportKind, ShareOutcome } from '../core/files/files';
import type { OnProgress } from '../core/lists/slices';
import { renderAnnualReport } from '../core/report/annualReport';
import type { Services } from '../services/services';
import type { BookStore } from './book.store';
import type { TaskStore } from './task.store';

/** Writes a file to the exports directory, then opens the share sheet for it. */
export interface Exporter {
  exportCsv(range: DayRange): Promise<ShareOutcome>;
  exportBackup(): Promise<ShareOutcome>;
  exportAnnualReport(year: string): Promise<ShareOutcome>;
  /** Call at launch only: a share target may still be reading a recent file. */
  deleteOldExports(): Promise<void>;
}

export function createExporter(
  { files, sharer, printer, clock }: Services,
  bookStore: BookStore,
  taskStore: TaskStore,
): Exporter {
  async function writeAndShare(
    fileName: string,
    kind: ExportKind,
    writeFile: (onProgress: OnProgress) => Promise<void>,
  ): Promise<ShareOutcome> {
    const result = await taskStore.runTask('Preparing the file', writeFile);
    // Sharing stays outside the task, because its promise may never settle on iOS.
    return result === null ? 'cancelled' : sharer.shareFile(fileName, kind);
  }

  function recordExport(exportedBook: Book, exportedAt: Timestamp): void {
    void bookStore.update(book => {
      const isCurrent = book.install.revision === exportedBook.install.revision;
      return withInstall(book, {
        lastExportAt: exportedAt,
        unexportedSince: isCurrent ? null : exportedAt,
      });
    });
  }

  return {
    exportCsv(range) {
      const { book } = bookStore.getState();
      const fileName = `apronbook-shifts-${localDay(clock.now())}.csv`;
      return writeAndShare(fileName, 'csv', onProgress =>
        files.write('exports', fileName, serializeCsv(book, range, onProgress)),
      );
    },

    async exportBackup() {
      const { book } = bookStore.getState();
      const exportedAt = clock.now().getTime();
      const fileName = `apronbook-backup-${localDay(exportedAt)}.json`;
      const outcome = await writeAndShare(fileName, 'backup', onProgress =>
        files.write(
          'exports',
          fileName,
          serializeBackup(book, exportedAt, onProgress),
        ),
      );
      if (outcome === 'done') recordExport(book, exportedAt);
      return outcome;
    },

    exportAnnualReport(year) {
      const { book } = bookStore.getState();
      const fileName = `apronbook-summary-${year}.pdf`;
      return writeAndShare(fileName, 'pdf', () =>
        printer.printToFile(renderAnnualReport(book, year), fileName),
      );
    },

    async deleteOldExports() {
      try {
        for (const { name } of await files.list('exports'))
          await files.remove('exports', name);
      } catch {
        // The directory is a cache, and the next launch retries.
      }
    },
  };
}
