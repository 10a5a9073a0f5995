import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  previewRestore,
  type RestoreMode,
} from '../../core/backup/restorePreview';
import { hasRecords, type Book } from '../../core/book/book';
import { localDay } from '../../core/dates/day';
import { formatDay } from '../../core/dates/formatDay';
import { countOf, joinParts } from '../../core/text/text';
import { useBulkChangeSubmit } from '../../features/backup/useBulkChangeSubmit';
import type { PendingRestore } from '../../stores/restore.store';
import { useBook, useIsTaskRunning, useStores } from '../../stores/stores';
import { AppText } from '../../ui/components/AppText';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import type { Option } from '../../ui/components/choice';
import { HeroCard } from '../../ui/components/HeroCard';
import { Hint } from '../../ui/components/Hint';
import { Page } from '../../ui/components/Page';
import { RadioList } from '../../ui/components/RadioList';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { useAnnouncement } from '../../ui/useAnnouncement';

const MERGE_OPTION: Option<RestoreMode> = {
  value: 'merge',
  label: 'Merge',
  detail:
    'Keep what is here and add the backup. The newer edit of a shift wins.',
};
const REPLACE_OPTION: Option<RestoreMode> = {
  value: 'replace',
  label: 'Replace',
  detail: 'Make this phone match the backup exactly.',
};

function getDefaultMode(
  { salvagedBook }: PendingRestore,
  book: Book,
): RestoreMode | undefined {
  if (salvagedBook) return 'merge';
  return hasRecords(book) ? undefined : 'replace';
}

function RestoreForm({
  pendingRestore,
}: {
  pendingRestore: PendingRestore;
}): ReactNode {
  const { backup, salvagedBook, sourceFileName } = pendingRestore;
  const { bulkChangeStore } = useStores();
  const submitBulkChange = useBulkChangeSubmit();
  const isBusy = useIsTaskRunning();
  const book = useBook(current => salvagedBook ?? current);
  const [mode, setMode] = useState(getDefaultMode(pendingRestore, book));
  const preview = useMemo(
    () => mode && previewRestore(book, backup, mode),
    [book, backup, mode],
  );
  useAnnouncement(
    preview && joinParts([preview.summary, preview.warning], '. '),
  );

  function applyChange(): Promise<void> {
    if (salvagedBook) return bulkChangeStore.recoverRecords(backup);
    if (mode === 'merge')
      return bulkChangeStore.mergeRecords(backup, 'restore');
    return bulkChangeStore.replaceRecords(backup, sourceFileName);
  }

  return (
    <Page
      title="Restore"
      exit="Back"
      footer={
        <Button
          guardsDoubleTap
          label="Confirm"
          kind={preview?.warning ? 'danger' : 'main'}
          disabled={!mode}
          busy={isBusy}
          onPress={() =>
            submitBulkChange({
              progressLabel: 'Restoring',
              successTitle: 'Backup restored',
              applyChange,
            })
          }
        />
      }
    >
      <HeroCard
        eyebrow={`Backup of ${formatDay(localDay(backup.exportedAt), 'full')}`}
        figure={countOf(backup.shifts.length, 'shift')}
        caption={joinParts([
          countOf(backup.jobs.length, 'job'),
          countOf(backup.goals.length, 'goal'),
        ])}
      />
      <SectionLabel title="How to restore it" />
      <RadioList
        label="How to restore it"
        options={salvagedBook ? [MERGE_OPTION] : [REPLACE_OPTION, MERGE_OPTION]}
        value={mode}
        onChange={setMode}
      />
      {preview && (
        <Card>
          <AppText variant="strong">{preview.summary}</AppText>
          <Hint kind="warning" text={preview.warning} />
          <Hint
            text={joinParts(
              [preview.detail, !salvagedBook && 'You can undo this.'],
              ' ',
            )}
          />
        </Card>
      )}
    </Page>
  );
}

export function RestoreScreen(): ReactNode {
  const { restoreStore } = useStores();
  const pendingRestore = useStore(restoreStore, state => state.pendingRestore);
  useEffect(() => restoreStore.clearPendingRestore, [restoreStore]);
  return pendingRestore && <RestoreForm pendingRestore={pendingRestore} />;
}
