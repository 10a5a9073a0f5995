import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space, type ColorName } from '../tokens';
import { IconButton } from './IconButton';

interface Props {
  color?: ColorName;
  onStep(by: number): void;
  children?: ReactNode;
}

const StepButton = memo(function StepButton({
  delta,
  color,
  onStep,
}: Omit<Props, 'children'> & { delta: -1 | 1 }): ReactNode {
  return (
    <IconButton
      icon={delta < 0 ? 'chevron-left' : 'chevron-right'}
      label={delta < 0 ? 'Previous' : 'Next'}
      color={color}
      size={28}
      onPress={() => onStep(delta)}
    />
  );
});

/** Previous and Next arrows on either side of what they step through. */
export function Stepper({ color, onStep, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <StepButton delta={-1} color={color} onStep={onStep} />
      {children ? <View style={layout.fill}>{children}</View> : null}
      <StepButton delta={1} color={color} onStep={onStep} />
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
