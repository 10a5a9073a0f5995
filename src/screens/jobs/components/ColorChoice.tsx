import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { JOB_COLORS } from '../../../core/jobs/job';
import { Icon } from '../../../ui/components/Icon';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { Touchable } from '../../../ui/components/Touchable';
import { radius } from '../../../ui/tokens';

export function ColorChoice({
  value,
  onChange,
}: {
  value: string;
  onChange(color: string): void;
}): ReactNode {
  return (
    <>
      <SectionLabel title="Color" />
      <View role="radiogroup" aria-label="Color" style={styles.grid}>
        {JOB_COLORS.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && (
                <Icon name="check-bold" color="heroText" size={20} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  cell: { width: '20%', alignItems: 'center' },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
