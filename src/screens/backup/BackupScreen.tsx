import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { describeLastExport } from '../../core/backup/exportStatus';
import { countOf } from '../../core/text/text';
import { useRestoreActions } from '../../features/backup/useRestoreActions';
import { useStackNavigation } from '../../features/routes';
import { reportShareOutcome } from '../../features/sharing/reportShareOutcome';
import { useBook, useStores, useToday } from '../../stores/stores';
import { ListRow } from '../../ui/components/ListRow';
import { Page } from '../../ui/components/Page';
import { RowGroup } from '../../ui/components/RowGroup';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { hideToast, showFailure } from '../../ui/toast/toast';
import { CsvExportCard } from './components/CsvExportCard';
import { SnapshotLists } from './components/SnapshotLists';

export function BackupScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { exporter, bulkChangeStore, importStore } = useStores();
  const { restoreFromFile, undoBulkChange } = useRestoreActions();
  const undoPoint = useStore(bulkChangeStore, state => state.undoPoint);
  const lastExportAt = useBook(book => book.install.lastExportAt);
  const shiftCount = useBook(book => book.history.count);
  const today = useToday();

  function exportBackup(): void {
    reportShareOutcome(
      exporter.exportBackup(),
      `Backup exported with ${countOf(shiftCount, 'shift')}`,
    );
  }

  function importCsv(): void {
    hideToast();
    importStore.stagePickedFile().then(pendingImport => {
      if (pendingImport) navigation.navigate('Import');
    }, showFailure);
  }

  return (
    <Page title="Backup & Export" exit="Back">
      <SectionLabel title="Spreadsheet" />
      <CsvExportCard />
      <SectionLabel title="Move to a new phone" />
      <RowGroup>
        <ListRow
          icon="tray-arrow-up"
          title="Export backup"
          detail={describeLastExport(lastExportAt, today)}
          onPress={exportBackup}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Restore from backup"
          detail="See what changes before it does"
          onPress={restoreFromFile}
        />
        <ListRow
          icon="table-arrow-left"
          title="Import CSV"
          detail="From another app or your own spreadsheet"
          onPress={importCsv}
        />
        {undoPoint && (
          <ListRow
            icon="undo"
            title={`Undo the last ${undoPoint.operation}`}
            detail="Puts back the records you had before it"
            onPress={undoBulkChange}
          />
        )}
      </RowGroup>
      <SnapshotLists />
    </Page>
  );
}
