import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { layout } from '../layout';
import { AppText } from './AppText';
import { FieldFrame, useFieldInsets } from './FieldFrame';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | null;
  onPress(): void;
  onClear?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A field whose value is picked rather than typed. */
export function FieldButton({
  label,
  value,
  onPress,
  onClear,
  style,
}: Props): ReactNode {
  const insets = useFieldInsets();
  return (
    <FieldFrame label={label} style={style}>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        onPress={onPress}
        style={[layout.fill, insets]}
      >
        <AppText variant="strong" color={value ? 'text' : 'goldText'}>
          {value ?? 'Set'}
        </AppText>
      </Touchable>
      {value && onClear ? (
        <IconButton
          icon="close"
          size={18}
          color="soft"
          label={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
        />
      ) : null}
    </FieldFrame>
  );
}
