import moment from 'moment';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { localDay } from '../../core/dates/day';
import { formatDay } from '../../core/dates/formatDay';
import type { Snapshot, SnapshotKind } from '../../core/snapshots/snapshot';
import { countOf, joinParts } from '../../core/text/text';
import { useToday } from '../../stores/stores';
import { AppText } from '../../ui/components/AppText';
import { IconButton } from '../../ui/components/IconButton';
import { ListRow } from '../../ui/components/ListRow';
import { RowGroup } from '../../ui/components/RowGroup';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { layout } from '../../ui/layout';
import { useIsCompact } from '../../ui/theme';
import { useRestoreActions } from './useRestoreActions';

const KIND_LABELS: Record<SnapshotKind, string> = {
  weekly: 'Weekly',
  'pre-restore': 'Before a restore or import',
  latest: 'Latest copy',
};

interface Props {
  title: string;
  snapshots: readonly Snapshot[];
  onDelete?(snapshot: Snapshot): void;
}

/** A titled list of snapshots with Restore buttons. Renders nothing when `snapshots` is empty. */
export function SnapshotSection({
  title,
  snapshots,
  onDelete,
}: Props): ReactNode {
  const { restoreFromSnapshot } = useRestoreActions();
  const today = useToday();
  const isCompact = useIsCompact();
  if (snapshots.length === 0) return null;

  function renderRow(snapshot: Snapshot): ReactNode {
    const date = formatDay(localDay(snapshot.createdAt), 'short', today);
    const dateTime = `${date}, ${moment(snapshot.createdAt).format('h:mm\u00A0A')}`;
    const detail = joinParts([
      countOf(snapshot.shiftCount, 'shift'),
      KIND_LABELS[snapshot.kind],
    ]);
    return (
      <View key={snapshot.fileName} testID="snapshot-row" style={layout.row}>
        <View style={layout.fill}>
          <ListRow
            icon="history"
            title={snapshot.kind === 'weekly' ? date : dateTime}
            detail={detail}
            aria-label={`Restore, ${dateTime}, ${detail}`}
            trailing={
              isCompact ? undefined : (
                <AppText variant="strong" color="goldText">
                  Restore
                </AppText>
              )
            }
            onPress={() => restoreFromSnapshot(snapshot)}
          />
        </View>
        {onDelete && (
          <IconButton
            icon="trash-can-outline"
            label={`Delete the copy of ${dateTime}`}
            color="soft"
            size={22}
            onPress={() => onDelete(snapshot)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <SectionLabel title={title} />
      <RowGroup>{snapshots.map(renderRow)}</RowGroup>
    </>
  );
}
