import { useState, type ReactNode } from 'react';
import { formatDay } from '../../../core/dates/formatDay';
import type { ImportPlan } from '../../../core/import/planImport';
import { jobName } from '../../../core/jobs/job';
import { formatMoney } from '../../../core/money/formatMoney';
import { describeHours, netOf, type Shift } from '../../../core/shifts/shift';
import { countOf, joinParts } from '../../../core/text/text';
import { useBook, useSymbol } from '../../../stores/stores';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { TextButton } from '../../../ui/components/TextButton';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 25;

interface PagedSectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
}

function PagedSection<Item>({
  title,
  items,
  renderItem,
}: PagedSectionProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <RowGroup>
        {items.slice(0, visibleCount).map(renderItem)}
        {items.length > visibleCount && (
          <TextButton
            label="Show more"
            aria-label={`Show more, ${title}`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}

interface Props {
  plan: ImportPlan;
  shifts: readonly Shift[];
  acceptedLines: ReadonlySet<number>;
  onAcceptedLinesChange(lines: ReadonlySet<number>): void;
}

export function ImportRowLists({
  plan,
  shifts,
  acceptedLines,
  onAcceptedLinesChange,
}: Props): ReactNode {
  const { rejectedRows, likelyDuplicates } = plan;
  const symbol = useSymbol();
  const jobs = [...useBook(book => book.jobs), ...plan.createdJobs];

  function formatTitle(shift: Shift): string {
    return joinParts([
      formatDay(shift.date, 'full'),
      formatMoney(netOf(shift), symbol),
    ]);
  }

  function formatDetail(shift: Shift): string {
    return joinParts([
      jobName(jobs, shift.jobId),
      shift.hours > 0 &&
        `${describeHours(shift.hours)} at ${formatMoney(shift.hourlyRate, symbol)}`,
      shift.cashTips > 0 && `${formatMoney(shift.cashTips, symbol)} cash`,
      shift.cardTips > 0 && `${formatMoney(shift.cardTips, symbol)} card`,
      shift.tipOut > 0 && `${formatMoney(shift.tipOut, symbol)} tip out`,
    ]);
  }

  function setLineAccepted(line: number, isAccepted: boolean): void {
    const lines = new Set(acceptedLines);
    if (isAccepted) lines.add(line);
    else lines.delete(line);
    onAcceptedLinesChange(lines);
  }

  return (
    <>
      <PagedSection
        title={`${countOf(rejectedRows.length, 'row')} that can't be imported`}
        items={rejectedRows}
        renderItem={({ line, cause }) => (
          <ListRow
            key={line}
            leading={
              <Icon name="alert-circle-outline" color="danger" size={22} />
            }
            title={`Line ${line}`}
            detail={cause}
          />
        )}
      />
      <PagedSection
        title={`${countOf(likelyDuplicates.length, 'likely duplicate')} · switch on to import`}
        items={likelyDuplicates}
        renderItem={({ row: { line, shift }, storedShift }) => (
          <SwitchRow
            key={line}
            title={formatTitle(shift)}
            detail={`${jobName(jobs, storedShift.jobId)} already has ${formatMoney(netOf(storedShift), symbol)} that day`}
            on={acceptedLines.has(line)}
            onChange={isOn => setLineAccepted(line, isOn)}
          />
        )}
      />
      <PagedSection
        title="First shifts"
        items={shifts}
        renderItem={shift => (
          <ListRow
            key={shift.id}
            title={formatTitle(shift)}
            detail={formatDetail(shift)}
          />
        )}
      />
    </>
  );
}
