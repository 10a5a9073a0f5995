import type { ReactNode } from 'react';
import type { ColorName } from '../tokens';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  color?: ColorName;
}

export function TextButton({
  label,
  color = 'goldText',
  ...rest
}: Props): ReactNode {
  return (
    <Touchable aria-label={label} {...rest}>
      <AppText variant="strong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
