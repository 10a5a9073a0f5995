import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme';
import { radius, space } from '../tokens';
import { AppText } from './AppText';

export const FIELD_PADDING = 11;

interface Props {
  label: string;
  focused?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A field's box and label. The control inside spans the whole box, so that all of it can be tapped. */
export function FieldFrame({
  label,
  focused,
  invalid,
  style,
  children,
}: Props): ReactNode {
  const { fill, stroke } = useTheme();
  const edge = stroke[invalid ? 'danger' : focused ? 'gold' : 'line'];
  return (
    <View style={[styles.frame, fill.card, edge, style]}>
      <AppText
        aria-hidden
        variant="caption"
        color={invalid ? 'danger' : 'soft'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {focused && <View style={[styles.ring, edge]} />}
      {children}
    </View>
  );
}

/** The padding that puts a control's value under the frame's label. */
export function useFieldInsets(): {
  paddingTop: number;
  paddingBottom: number;
  paddingLeft: number;
  paddingRight: number;
} {
  const { type } = useTheme();
  return {
    paddingTop: space.sm + type.caption.lineHeight,
    paddingBottom: space.field,
    paddingLeft: FIELD_PADDING,
    paddingRight: 4,
  };
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.md },
  label: { position: 'absolute', top: 9, left: FIELD_PADDING, right: 2 },
  ring: {
    position: 'absolute',
    top: -2,
    right: -2,
    bottom: -2,
    left: -2,
    borderWidth: 2.5,
    borderRadius: radius.md + 1,
  },
});
