import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../core/dates/formatDay';
import { formatMoney } from '../../../core/money/formatMoney';
import { netOf } from '../../../core/shifts/shift';
import { usePicker } from '../../../features/dates/usePicker';
import { useSymbol, useToday } from '../../../stores/stores';
import { Button } from '../../../ui/components/Button';
import { Pair } from '../../../ui/components/Pair';
import { Sheet } from '../../../ui/components/Sheet';
import { TOUCH_TARGET } from '../../../ui/tokens';
import type { EditorActions } from '../editorActions';
import { useEditing } from '../hooks/editorContext';

export function StoredShiftActions({
  actions,
}: {
  actions: EditorActions;
}): ReactNode {
  const stored = useEditing(editing => editing.stored);
  const symbol = useSymbol();
  const today = useToday();
  const [picker, openPicker] = usePicker();
  const [confirming, setConfirming] = useState(false);
  if (!stored) return null;
  return (
    <>
      <Pair>
        <Button
          kind="plain"
          label="Move to date"
          style={styles.button}
          onPress={() =>
            openPicker({
              mode: 'date',
              title: 'Move to date',
              value: stored.date,
              onPick: actions.move,
            })
          }
        />
        <Button
          kind="caution"
          label="Delete"
          style={styles.button}
          onPress={() => setConfirming(true)}
        />
      </Pair>
      {picker}
      {confirming && (
        <Sheet
          title="Delete this shift?"
          message={`${formatMoney(netOf(stored), symbol)} on ${formatDay(stored.date, 'longWeekday', today)} will leave your totals.`}
          onClose={() => setConfirming(false)}
        >
          <Button
            guardsDoubleTap
            kind="danger"
            label="Delete"
            onPress={actions.remove}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { minHeight: TOUCH_TARGET } });
