import type { ReactNode } from 'react';
import type { DayRange } from '../../core/dates/period';
import { Pair } from '../../ui/components/Pair';
import { DateField } from './DateField';

interface Props {
  range: DayRange;
  onChange(range: DayRange): void;
}

/** Moving one end past the other moves both, so `from` never exceeds `to`. */
export function DateRangeFields({ range, onChange }: Props): ReactNode {
  return (
    <Pair>
      <DateField
        label="From"
        value={range.from}
        onChange={from =>
          onChange({ from, to: from > range.to ? from : range.to })
        }
      />
      <DateField
        label="To"
        value={range.to}
        onChange={to =>
          onChange({ from: to < range.from ? to : range.from, to })
        }
      />
    </Pair>
  );
}
