import type { ReactNode } from 'react';
import { formatRange } from '../../../core/dates/formatDay';
import type { ImportRow } from '../../../core/import/findDuplicates';
import type { ImportPlan } from '../../../core/import/planImport';
import type { ImportSelection } from '../../../core/import/selectImport';
import { formatMoney } from '../../../core/money/formatMoney';
import { spanOf } from '../../../core/shifts/history';
import { netOf } from '../../../core/shifts/shift';
import { countOf } from '../../../core/text/text';
import { totalsOf } from '../../../core/totals/totals';
import { useSymbol } from '../../../stores/stores';
import { HeroCard } from '../../../ui/components/HeroCard';
import { Hint } from '../../../ui/components/Hint';

interface Props {
  plan: ImportPlan;
  selection: ImportSelection;
}

function describeMismatches(
  rows: ImportRow[],
  symbol: string,
): string | undefined {
  const [first] = rows;
  if (!first) return undefined;
  const example = `Line ${first.line} comes to ${formatMoney(netOf(first.shift), symbol)}, and the file says ${formatMoney(first.fileTotal, symbol)}.`;
  return `On ${countOf(rows.length, 'row')} the net differs from the file's own total. ${example} Check the columns below.`;
}

export function ImportSummary({ plan, selection }: Props): ReactNode {
  const { shifts, jobs, mismatchedRows, unassignedTipsCount } = selection;
  const { exactDuplicateCount, rejectedRows } = plan;
  const symbol = useSymbol();
  const missingHoursCount = shifts.filter(
    shift => shift.hours === 0 && shift.hourlyRate > 0,
  ).length;
  const missingRateCount = shifts.filter(
    shift => shift.hours > 0 && shift.hourlyRate === 0,
  ).length;
  const span = spanOf(shifts);
  return (
    <>
      <HeroCard
        testID="import-count"
        eyebrow={span ? 'Ready to import' : 'Nothing to import'}
        figure={countOf(shifts.length, 'shift')}
        caption={
          span
            ? `${formatRange(span)} · ${formatMoney(totalsOf(shifts).net, symbol)} net`
            : 'Your records stay as they are'
        }
      />
      <Hint
        kind="error"
        text={
          rejectedRows.length > 0 &&
          `${countOf(rejectedRows.length, 'row')} will be left out. See why below.`
        }
      />
      <Hint
        kind="good"
        text={
          exactDuplicateCount > 0 &&
          `Skips ${countOf(exactDuplicateCount, 'shift')} that you already have.`
        }
      />
      <Hint
        text={
          jobs.length > 0 &&
          `Adds ${countOf(jobs.length, 'job')}: ${jobs.map(job => job.name).join(', ')}.`
        }
      />
      <Hint kind="warning" text={describeMismatches(mismatchedRows, symbol)} />
      <Hint
        kind="warning"
        text={
          missingHoursCount > 0 &&
          `Hours are missing on ${countOf(missingHoursCount, 'row')}, so no wages count there.`
        }
      />
      <Hint
        kind="warning"
        text={
          missingRateCount > 0 &&
          `The rate is missing on ${countOf(missingRateCount, 'row')}, so no wages count there.`
        }
      />
      <Hint
        kind="warning"
        text={
          unassignedTipsCount > 0 &&
          `On ${countOf(unassignedTipsCount, 'row')} the file's total tips are more than cash and card together. Check the columns below.`
        }
      />
    </>
  );
}
