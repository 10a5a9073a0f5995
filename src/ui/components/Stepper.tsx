import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space, type ColorName } from '../tokens';
import { IconButton } from './IconButton';

interface Props {
  /** The current step, as a screen reader announces it after Previous or Next. */
  announcement: string;
  color?: ColorName;
  onStep(by: number): void;
  children?: ReactNode;
}

const StepButton = memo(function StepButton({
  delta,
  color,
  onStep,
}: Pick<Props, 'color' | 'onStep'> & { delta: -1 | 1 }): ReactNode {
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
export function Stepper({
  announcement,
  color,
  onStep,
  children,
}: Props): ReactNode {
  const isAnnouncementPending = useRef(false);
  const handleStep = useCallback(
    (delta: number) => {
      isAnnouncementPending.current = true;
      onStep(delta);
    },
    [onStep],
  );

  useEffect(() => {
    if (!isAnnouncementPending.current) return;
    isAnnouncementPending.current = false;
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return (
    <View style={styles.row}>
      <StepButton delta={-1} color={color} onStep={handleStep} />
      {children ? <View style={layout.fill}>{children}</View> : null}
      <StepButton delta={1} color={color} onStep={handleStep} />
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
