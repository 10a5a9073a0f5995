import type { ReactNode } from 'react';
import { WEEKDAY_NAMES, type Weekday } from '../../core/dates/day';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { Segmented } from '../../ui/components/Segmented';

const LABEL = 'Pay week starts on';
const OPTIONS = WEEKDAY_NAMES.map((name, weekday) => ({
  value: weekday,
  label: name.slice(0, 3),
  spoken: name,
}));

export function WeekStartChoice(props: {
  value: Weekday;
  onChange(weekday: Weekday): void;
}): ReactNode {
  return (
    <>
      <SectionLabel title={LABEL} />
      <Segmented label={LABEL} options={OPTIONS} {...props} />
    </>
  );
}
