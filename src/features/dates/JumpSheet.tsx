import { useState, type ReactNode } from 'react';
import { monthOf, yearOf, type Day } from '../../core/dates/day';
import { formatDay } from '../../core/dates/formatDay';
import { monthsOfYear } from '../../core/dates/period';
import { yearsWorked } from '../../core/shifts/history';
import { useBook, useToday } from '../../stores/stores';
import { ChipChoice } from '../../ui/components/ChipChoice';
import { Segmented } from '../../ui/components/Segmented';
import { Sheet } from '../../ui/components/Sheet';

const NEARBY_YEARS = [-3, -2, -1, 0, 1];
// Lays the choices out as a grid of four across.
const GRID_WIDTH = 215;

interface Props {
  to: 'month' | 'year';
  current: Day;
  /** Gets the first day of what was picked, or today if that is inside it. */
  onPick(day: Day): void;
  onClose(): void;
}

export function JumpSheet({ to, current, onPick, onClose }: Props): ReactNode {
  const history = useBook(book => book.history);
  const today = useToday();
  const [year, setYear] = useState(yearOf(current));
  const nearby = [today, current].flatMap(day =>
    NEARBY_YEARS.map(offset => String(Number(yearOf(day)) + offset)),
  );
  const years = [...new Set([...yearsWorked(history), ...nearby])]
    .sort()
    .map(value => ({ value, label: value }));
  const months = monthsOfYear(year).map(({ from }) => ({
    value: monthOf(from),
    label: formatDay(from, 'shortMonth'),
    spoken: formatDay(from, 'monthAndYear'),
  }));

  function pick(yearOrMonth: string): void {
    onClose();
    onPick(
      today.startsWith(yearOrMonth)
        ? today
        : `${yearOrMonth}-01-01`.slice(0, 10),
    );
  }

  return (
    <Sheet title={`Jump to a ${to}`} onClose={onClose}>
      {to === 'year' ? (
        <Segmented
          label="Years"
          options={years}
          value={year}
          onChange={pick}
          width={GRID_WIDTH}
        />
      ) : (
        <>
          <ChipChoice
            label="Years"
            options={years}
            value={year}
            onChange={setYear}
          />
          <Segmented
            label="Months"
            options={months}
            value={monthOf(current)}
            onChange={pick}
            width={GRID_WIDTH}
          />
        </>
      )}
    </Sheet>
  );
}
