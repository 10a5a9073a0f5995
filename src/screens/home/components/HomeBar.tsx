import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayUnit } from '../../../core/dates/day';
import { useJobFilter } from '../../../features/jobs/useJobFilter';
import { useStackNavigation } from '../../../features/routes';
import { useStores, useView } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import type { Option } from '../../../ui/components/choice';
import { IconButton } from '../../../ui/components/IconButton';
import { Segmented } from '../../../ui/components/Segmented';
import { Select } from '../../../ui/components/Select';

const UNITS: Option<DayUnit>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export const HomeBar = memo(function HomeBar(): ReactNode {
  const navigation = useStackNavigation();
  const { viewStore } = useStores();
  const unit = useView(view => view.unit);

  return (
    <>
      <View style={styles.bar}>
        <AppText
          role="heading"
          variant="heading"
          color="heroText"
          style={styles.name}
        >
          Apronbook
        </AppText>
        <IconButton
          icon="magnify"
          label="Search"
          color="heroText"
          size={24}
          onPress={() => navigation.navigate('Search')}
        />
        <Select {...useJobFilter()} tone="hero" />
      </View>
      <Segmented
        tone="hero"
        label="Period"
        options={UNITS}
        value={unit}
        onChange={viewStore.setUnit}
      />
    </>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 0 },
});
