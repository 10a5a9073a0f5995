import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme';
import { radius, space } from '../tokens';
import { AppText } from './AppText';

export const FIELD_PADDING = 11;

interface Props {
  label: string;
  focused?: boolean;
  invalid?: boolean;
  /** Hides text that scrolls under the label. */
  hasOpaqueLabel?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const FieldLabel = memo(function FieldLabel({
  label,
  invalid,
  hasOpaqueLabel,
}: Pick<Props, 'label' | 'invalid' | 'hasOpaqueLabel'>): ReactNode {
  const { fill } = useTheme();
  return (
    <View
      style={[styles.label, hasOpaqueLabel && [styles.opaqueLabel, fill.card]]}
    >
      <AppText
        aria-hidden
        variant="caption"
        color={invalid ? 'danger' : 'soft'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </View>
  );
});

/** A field's box and label. The control inside spans the whole box, so that all of it can be tapped. */
export function FieldFrame({
  label,
  focused,
  invalid,
  hasOpaqueLabel,
  style,
  children,
}: Props): ReactNode {
  const { fill, stroke } = useTheme();
  const edge = stroke[invalid ? 'danger' : focused ? 'gold' : 'line'];
  return (
    <View style={[styles.frame, fill.card, edge, style]}>
      <FieldLabel
        label={label}
        invalid={invalid}
        hasOpaqueLabel={hasOpaqueLabel}
      />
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
  label: {
    position: 'absolute',
    top: 0,
    left: FIELD_PADDING,
    right: 2,
    paddingTop: 9,
    pointerEvents: 'none',
  },
  opaqueLabel: { right: FIELD_PADDING, zIndex: 1 },
  ring: {
    position: 'absolute',
    top: -2,
    right: -2,
    bottom: -2,
    left: -2,
    zIndex: 1,
    pointerEvents: 'none',
    borderWidth: 2.5,
    borderRadius: radius.md + 1,
  },
});
