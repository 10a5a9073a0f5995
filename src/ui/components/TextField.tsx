import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { computeFittingFontSize, estimateTextWidth } from '../textWidth';
import { useTheme } from '../theme';
import { space, type TextVariant } from '../tokens';
import { AppText } from './AppText';
import { FIELD_PADDING, FieldFrame, useFieldInsets } from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** A unit drawn before the value, such as the currency symbol. */
  prefix?: string;
  variant?: TextVariant;
  invalid?: boolean;
  /** Overrides the field's own idea of focus, for fields under a keypad of ours. */
  active?: boolean;
  /** The box's width, to which a long value is shrunk. */
  fitWidth?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const FIELD_SIDES = FIELD_PADDING + space.field;

export function TextField({
  label,
  prefix = '',
  variant = 'strong',
  invalid,
  active,
  fitWidth,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const { type, ink, colors, dark } = useTheme();
  const insets = useFieldInsets();
  const [focused, setFocused] = useState(false);
  const { fontFamily, lineHeight } = type[variant];
  const fontSize = computeFittingFontSize(
    prefix + input.value,
    type[variant],
    (fitWidth ?? Infinity) - FIELD_SIDES,
  );
  const face = { fontFamily, fontSize: Math.max(fontSize, 10) };
  const box = {
    ...insets,
    paddingLeft: FIELD_PADDING + estimateTextWidth(prefix, face),
    paddingRight: input.multiline ? FIELD_PADDING : insets.paddingRight,
    minHeight: insets.paddingTop + lineHeight + insets.paddingBottom,
  };
  return (
    <FieldFrame
      label={label}
      focused={active ?? focused}
      invalid={invalid}
      hasOpaqueLabel={input.multiline}
      style={style}
    >
      {prefix ? (
        <AppText
          aria-hidden
          variant={variant}
          color={input.value ? 'text' : 'soft'}
          style={[styles.prefix, face, { top: insets.paddingTop }]}
        >
          {prefix}
        </AppText>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        allowFontScaling={false}
        autoComplete="off"
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.soft}
        selectionColor={colors.gold}
        {...input}
        onFocus={event => {
          if (active === undefined) setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, ink.text, face, box]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: { position: 'absolute', left: FIELD_PADDING },
  // The frame draws the focus ring.
  input: {
    position: 'relative',
    flex: 1,
    width: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
