import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { holds } from '../../core/dates/period';
import type { Shift } from '../../core/shifts/shift';
import { BrowseScreen } from '../../features/shifts/BrowseScreen';
import { ShiftList } from '../../features/shifts/ShiftList';
import { useScrollReset } from '../../features/shifts/useScrollReset';
import { useStores, useToday, useView } from '../../stores/stores';
import { Hero } from '../../ui/components/Hero';
import { SwipeArea } from '../../ui/components/SwipeArea';
import { layout } from '../../ui/layout';
import { space } from '../../ui/tokens';
import { AdArea } from './components/AdArea';
import { HomeBar } from './components/HomeBar';
import { NoShifts } from './components/NoShifts';
import { PaycheckLink } from './components/PaycheckLink';
import { PeriodNet } from './components/PeriodNet';
import { TotalsCard } from './components/TotalsCard';
import { UsualShiftRow } from './components/UsualShiftRow';
import { usePeriod } from './hooks/usePeriod';
import { createTouchActivity } from './touchActivity';

export function HomeScreen(): ReactNode {
  const { viewStore } = useStores();
  const { period, totals, comparison, groups } = usePeriod();
  const current = holds(period, useToday());
  const holdsWorkingDay = useView(view => holds(period, view.workingDay));
  const [touchActivity] = useState(createTouchActivity);
  const list = useRef<FlatList<Shift>>(null);

  useScrollReset(
    useCallback(
      () => list.current?.scrollToOffset({ offset: 0, animated: false }),
      [],
    ),
  );

  function handleSwipe(delta: number): void {
    viewStore.stepHome(delta);
    viewStore.resetScroll();
  }

  const header = (
    <>
      <Hero>
        <HomeBar />
        <PeriodNet period={period} net={totals.net} comparison={comparison} />
      </Hero>
      <View style={[layout.column, styles.cards]}>
        <TotalsCard totals={totals} />
        {(current || holdsWorkingDay) && <UsualShiftRow />}
        <PaycheckLink />
        <AdArea touchActivity={touchActivity} />
        {totals.count === 0 && <NoShifts unit={period.unit} />}
      </View>
    </>
  );
  return (
    <BrowseScreen
      top="hero"
      awayFromToday={!current}
      selectedDay={period.unit === 'day' && !current ? period.from : null}
      onShow={viewStore.showOnHome}
    >
      <SwipeArea
        style={layout.fill}
        onStep={handleSwipe}
        onTouchStart={touchActivity.handleTouchStart}
        onTouchEnd={touchActivity.handleTouchEnd}
        onTouchCancel={touchActivity.handleTouchEnd}
      >
        <ShiftList
          ref={list}
          groups={groups}
          header={header}
          onScroll={touchActivity.handleScroll}
        />
      </SwipeArea>
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm, paddingTop: space.md },
});
