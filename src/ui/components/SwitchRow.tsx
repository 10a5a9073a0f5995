import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius } from '../tokens';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  detail?: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, which makes it an easy target for a thumb. */
export function SwitchRow({ on, onChange, ...text }: Props): ReactNode {
  const { fill, stroke } = useTheme();
  return (
    <ListRow
      {...text}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View
          style={[
            styles.track,
            on ? [styles.on, fill.main, stroke.main] : [fill.well, stroke.soft],
          ]}
        >
          <View style={[styles.thumb, on ? fill.onMain : fill.soft]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill },
});
