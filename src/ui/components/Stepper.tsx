import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space, type ColorName } from '../tokens';
import { IconButton } from './IconButton';

interface Props {
  color?: ColorName;
  onStep(by: number): void;
  children?: ReactNode;
}

/** Previous and Next arrows on either side of what they step through. */
export function Stepper({ color, onStep, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous"
        color={color}
        size={28}
        onPress={() => onStep(-1)}
      />
      {children ? <View style={layout.fill}>{children}</View> : null}
      <IconButton
        icon="chevron-right"
        label="Next"
        color={color}
        size={28}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.field,
  },
});
