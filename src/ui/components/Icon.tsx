import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTheme } from '../theme';
import type { ColorName } from '../tokens';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  name,
  color = 'text',
  size = 24,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
