import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tipOutUsesSales } from '../../../core/editor/readForm';
import { formatMoney } from '../../../core/money/formatMoney';
import { perHour } from '../../../core/shifts/shift';
import { useSymbol } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { layout } from '../../../ui/layout';
import { useViewport } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { useEditing, useReading } from '../hooks/editorContext';
import { Keypad } from './Keypad';

const SAVE_SHARE = 0.37;

function LiveNet({ width }: { width: number }): ReactNode {
  const symbol = useSymbol();
  const net = useReading(reading => (reading.valid ? reading.net : null));
  const hourly = useReading(reading =>
    reading.valid ? perHour(reading.net, reading.figures.hours) : null,
  );
  const needsSales = useEditing(
    ({ form }) => tipOutUsesSales(form) && form.text.sales === '',
  );
  const caption =
    hourly === null ? 'NET' : `NET · ${formatMoney(hourly, symbol)} PER HOUR`;
  const problem =
    net === null
      ? 'Check the field in red'
      : needsSales && 'Tip out needs sales';
  return (
    <View accessible style={layout.fill}>
      <AppText
        variant="tab"
        color={problem ? 'heroText' : 'heroSoft'}
        fitWidth={width}
      >
        {problem || caption}
      </AppText>
      <AppText
        testID="editor-net"
        variant="title"
        color="heroGold"
        fitWidth={width}
      >
        {formatMoney(net, symbol)}
      </AppText>
    </View>
  );
}

/** The live net, Save and the keypad, docked under the fields. */
export function Dock({ onSave }: { onSave(): void }): ReactNode {
  const { contentWidth } = useViewport();
  const valid = useReading(reading => reading.valid);
  const typing = useEditing(({ active }) => active !== null);
  // The inset of a home indicator is margin enough. On Android the inset may hold system buttons.
  const hasHomeIndicator =
    useSafeAreaInsets().bottom > 0 && Platform.OS !== 'android';
  const paddingBottom = hasHomeIndicator ? 0 : space.sm;
  return (
    <View style={[layout.column, styles.dock, { paddingBottom }]}>
      <View style={[layout.row, styles.summary]}>
        <LiveNet width={contentWidth * (1 - SAVE_SHARE) - space.field} />
        <Button
          guardsDoubleTap
          kind="gold"
          label="Save"
          disabled={!valid}
          onPress={onSave}
          style={{ width: contentWidth * SAVE_SHARE }}
        />
      </View>
      {typing && <Keypad />}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    gap: space.sm,
    paddingHorizontal: 12,
    paddingTop: 12,
  },
  summary: { paddingLeft: space.xs },
});
