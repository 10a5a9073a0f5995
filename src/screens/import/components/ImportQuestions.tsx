import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { yearOf, type Day } from '../../../core/dates/day';
import { formatDay } from '../../../core/dates/formatDay';
import { ROLE_LABELS, type ColumnRole } from '../../../core/import/columnRoles';
import type { FileFormat } from '../../../core/import/fileFormat';
import {
  assignRole,
  type ImportOptions,
} from '../../../core/import/importOptions';
import {
  appendYear,
  lacksYear,
  parseDate,
  type DateOrder,
} from '../../../core/import/parseDate';
import { parseMoney } from '../../../core/import/parseMoney';
import { formatMoney } from '../../../core/money/formatMoney';
import type { DecimalMark } from '../../../core/money/writtenNumber';
import { useSymbol, useToday } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import type { ChoiceProps, Option } from '../../../ui/components/choice';
import { RadioList } from '../../../ui/components/RadioList';
import { RowGroup } from '../../../ui/components/RowGroup';
import { SelectRow } from '../../../ui/components/SelectRow';
import { space } from '../../../ui/tokens';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  yearFirst: 'Year first',
};

const YEAR_OPTION_COUNT = 15;

export interface ImportOptionsProps {
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

function Question<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <>
      <AppText variant="strong" style={styles.question}>
        {props.label}
      </AppText>
      <RadioList {...props} />
    </>
  );
}

function buildRoleOptions(
  candidates: ColumnRole[],
): Option<ColumnRole | null>[] {
  const details: Partial<Record<ColumnRole, string>> = {
    totalTips: 'Before tip out',
    ignored: candidates.includes('hourlyRate')
      ? 'Choose this if it already includes your tips'
      : undefined,
  };
  return candidates.map(role => ({
    value: role,
    label: ROLE_LABELS[role],
    detail: details[role],
  }));
}

function formatColumnQuestion(
  header: string,
  candidates: ColumnRole[],
): string {
  const isCashOrCard = candidates.every(
    role => role === 'cashTips' || role === 'cardTips',
  );
  return isCashOrCard
    ? `Are the “${header}” cash or card?`
    : `What is “${header}”?`;
}

function buildDateOrderOption(
  order: DateOrder,
  exampleDate: string,
): Option<DateOrder> {
  const hasYear = !lacksYear(exampleDate);
  const day = parseDate(hasYear ? exampleDate : appendYear(exampleDate), order);
  return {
    value: order,
    label: DATE_ORDER_LABELS[order],
    detail: `${exampleDate} is ${day ? formatDay(day, hasYear ? 'full' : 'short') : 'not a date'}`,
  };
}

function buildYearOptions(today: Day): Option<number>[] {
  return Array.from({ length: YEAR_OPTION_COUNT }, (_, yearsAgo) => {
    const year = Number(yearOf(today)) - yearsAgo;
    return { value: year, label: String(year) };
  });
}

/** One question for each thing that the file leaves open. */
export function ImportQuestions({
  options,
  onChange,
  format,
}: ImportOptionsProps & { format: FileFormat }): ReactNode {
  const { dateOrders, exampleDate, exampleAmount } = format;
  const today = useToday();
  const symbol = useSymbol();
  const decimalMarks: DecimalMark[] = ['.', ','];
  return (
    <>
      {dateOrders.length > 1 && (
        <Question
          label={
            dateOrders.includes('yearFirst')
              ? 'How are the dates written?'
              : 'Day first or month first?'
          }
          options={dateOrders.map(order =>
            buildDateOrderOption(order, exampleDate),
          )}
          value={options.dateOrder}
          onChange={dateOrder => onChange({ ...options, dateOrder })}
        />
      )}
      {format.firstYearlessDate !== undefined && (
        <RowGroup>
          <SelectRow
            title={`Which year is ${format.firstYearlessDate} in?`}
            detail="The file's dates have no year"
            label="Year"
            options={buildYearOptions(today)}
            value={options.firstYear}
            onChange={firstYear => onChange({ ...options, firstYear })}
          />
        </RowGroup>
      )}
      {options.columns.map(
        ({ index, header, role, candidates }) =>
          candidates && (
            <Question
              key={index}
              label={formatColumnQuestion(header, candidates)}
              options={buildRoleOptions(candidates)}
              value={role}
              onChange={answer =>
                answer && onChange(assignRole(options, index, answer))
              }
            />
          ),
      )}
      {format.decimalMark === null && (
        <Question
          label={`How much is ${exampleAmount}?`}
          options={decimalMarks.map(mark => ({
            value: mark,
            label: formatMoney(parseMoney(exampleAmount, mark), symbol),
          }))}
          value={options.decimalMark}
          onChange={decimalMark => onChange({ ...options, decimalMark })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { marginTop: space.xs } });
