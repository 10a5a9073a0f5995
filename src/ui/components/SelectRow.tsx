import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { useIsCompact } from '../theme';
import { space } from '../tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Select } from './Select';

interface Props<Value> extends ChoiceProps<Value> {
  title: string;
  detail?: string;
}

/** A row with a `Select` at its end, or below the text in a compact layout. */
export function SelectRow<Value>({
  title,
  detail,
  ...choice
}: Props<Value>): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.row, !isCompact && layout.row]}>
      <View style={!isCompact && styles.text}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="caption" color="soft" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
      </View>
      <Select {...choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.field, paddingVertical: space.field },
  text: { flex: 1, minWidth: '35%' },
});
