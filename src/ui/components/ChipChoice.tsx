import { useRef, type ReactNode } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useViewport } from '../theme';
import { space } from '../tokens';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChoiceProps } from './choice';

export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { contentWidth } = useViewport();
  const row = useRef<ScrollView>(null);

  function scrollIntoView({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    const overflow = layout.x + layout.width - space.gutter - contentWidth;
    if (overflow > 0) row.current?.scrollTo({ x: overflow, animated: false });
  }

  return (
    <ChipRow ref={row} role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Chip
            key={index}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            dot={option.dot}
            tone={chosen ? 'selected' : 'plain'}
            style={{ maxWidth: contentWidth - space.xl }}
            onLayout={chosen ? scrollIntoView : undefined}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ChipRow>
  );
}
