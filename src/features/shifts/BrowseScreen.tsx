import { memo, type ReactNode } from 'react';
import type { Day } from '../../core/dates/day';
import { useStores } from '../../stores/stores';
import { Chip } from '../../ui/components/Chip';
import { FloatingButton } from '../../ui/components/FloatingButton';
import { Screen } from '../../ui/components/Screen';
import { useTheme } from '../../ui/theme';
import { FLOATING_BUTTON_SIZE, space, type ColorName } from '../../ui/tokens';
import { useStackNavigation } from '../routes';

/** Padding at the end of a list, so that its last row can scroll clear of the floating buttons. */
export const FLOATING_CLEARANCE = FLOATING_BUTTON_SIZE + space.xl;

interface Props {
  top?: ColorName;
  awayFromToday: boolean;
  /** The date of a new shift. Null means the working day. */
  selectedDay: Day | null;
  /** Called with null to return to today. */
  onShow(day: Day | null): void;
  children: ReactNode;
}

const AddShiftButton = memo(function AddShiftButton({
  selectedDay,
}: Pick<Props, 'selectedDay'>): ReactNode {
  const navigation = useStackNavigation();
  return (
    <FloatingButton
      icon="plus"
      label="Add shift"
      onPress={() =>
        navigation.navigate('ShiftEditor', { date: selectedDay ?? undefined })
      }
    />
  );
});

const TodayButton = memo(function TodayButton({
  onShow,
}: Pick<Props, 'onShow'>): ReactNode {
  const { viewStore } = useStores();
  return (
    <Chip
      guardsDoubleTap
      label="Today"
      icon="calendar-today"
      tone="gold"
      onPress={() => {
        onShow(null);
        viewStore.resetScroll();
      }}
      style={useTheme().lifted}
    />
  );
});

/** The frame of Home and Calendar: Add shift, and the way back to today, both under the thumb. */
export function BrowseScreen({
  top,
  awayFromToday,
  selectedDay,
  onShow,
  children,
}: Props): ReactNode {
  return (
    <Screen
      top={top}
      floatingLeft={awayFromToday && <TodayButton onShow={onShow} />}
      floatingRight={<AddShiftButton selectedDay={selectedDay} />}
    >
      {children}
    </Screen>
  );
}
