import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../layout';
import { useTheme } from '../theme';
import { radius, space, type ColorName } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  main: { ground: 'main', edge: 'main', ink: 'onMain' },
  gold: { ground: 'heroGold', edge: 'heroGold', ink: 'onHeroGold' },
  plain: { ground: 'card', edge: 'line', ink: 'text' },
  caution: { ground: 'card', edge: 'line', ink: 'danger' },
  danger: { ground: 'danger', edge: 'danger', ink: 'onMain' },
} satisfies Record<string, Record<'ground' | 'edge' | 'ink', ColorName>>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const { fill, stroke, colors } = useTheme();
  const { ground, edge, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[styles.button, fill[ground], stroke[edge], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} color={ink} size={20} />}
      <AppText
        variant="strong"
        color={ink}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.field,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
