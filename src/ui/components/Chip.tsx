import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../layout';
import { useTheme } from '../theme';
import { space, TOUCH_TARGET, type ColorName } from '../tokens';
import { AppText } from './AppText';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  plain: ['card', 'line', 'text'],
  selected: ['main', 'main', 'onMain'],
  gold: ['card', 'line', 'goldText'],
  hero: ['hero', 'heroLine', 'heroText'],
} satisfies Record<
  string,
  [ground: ColorName, edge: ColorName, ink: ColorName]
>;

export type ChipTone = keyof typeof TONES;

interface Props extends TouchableProps {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
  dot?: string;
  opensMenu?: boolean;
}

export function Chip({
  label,
  tone = 'plain',
  icon,
  dot,
  opensMenu,
  style,
  ...rest
}: Props): ReactNode {
  const { fill, stroke } = useTheme();
  const [ground, edge, ink] = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.chip, fill[ground], stroke[edge], style]}
    >
      {icon && <Icon name={icon} color={ink} size={18} />}
      {dot ? <Dot color={dot} /> : null}
      <AppText variant="control" color={ink} style={layout.shrink}>
        {label}
      </AppText>
      {opensMenu && <Icon name="chevron-down" color={ink} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 13,
    borderWidth: 1,
    paddingVertical: 3,
    borderRadius: TOUCH_TARGET / 2,
  },
});
