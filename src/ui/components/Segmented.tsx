import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { columnsToFit, estimateTextWidth } from '../textWidth';
import { useTheme, useViewport } from '../theme';
import { radius, space, TOUCH_TARGET } from '../tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

const TONES = {
  page: { well: 'well', on: 'main', onInk: 'onMain', offInk: 'soft' },
  hero: {
    well: 'heroWell',
    on: 'heroGold',
    onInk: 'onHeroGold',
    offInk: 'heroSoft',
  },
} as const;

interface Props<Value> extends ChoiceProps<Value> {
  tone?: keyof typeof TONES;
  /** The room it has, when that is less than the column. */
  width?: number;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  tone = 'page',
  width,
}: Props<Value>): ReactNode {
  const { fill, type } = useTheme();
  const { contentWidth } = useViewport();
  const look = TONES[tone];
  const widest = Math.max(
    TOUCH_TARGET,
    ...options.map(
      option => estimateTextWidth(option.label, type.control) + space.sm,
    ),
  );
  const columns = columnsToFit(options.length, widest, width ?? contentWidth);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.well, fill[look.well]]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken ?? option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { flexBasis: `${Math.floor(100 / columns)}%` },
            ]}
          >
            <View style={[styles.face, chosen && fill[look.on]]}>
              <AppText
                variant="control"
                align="center"
                color={chosen ? look.onInk : look.offInk}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  segment: { flexGrow: 1, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: radius.sm + 1,
    overflow: 'hidden',
  },
});
