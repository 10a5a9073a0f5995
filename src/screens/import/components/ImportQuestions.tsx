import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../core/dates/formatDay';
import { ROLE_LABELS, type ColumnRole } from '../../../core/import/columnRoles';
import type { FileFormat } from '../../../core/import/fileFormat';
import {
  assignRole,
  type ImportOptions,
} from '../../../core/import/importOptions';
import { parseDate, type DateOrder } from '../../../core/import/parseDate';
import { parseMoney } from '../../../core/import/parseMoney';
import { formatMoney } from '../../../core/money/formatMoney';
import type { DecimalMark } from '../../../core/money/writtenNumber';
import { useSymbol } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import type { ChoiceProps, Option } from '../../../ui/components/choice';
import { RadioList } from '../../../ui/components/RadioList';
import { space } from '../../../ui/tokens';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  yearFirst: 'Year first',
};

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

function buildRoleOption(role: ColumnRole): Option<ColumnRole | null> {
  return {
    value: role,
    label: ROLE_LABELS[role],
    detail:
      role === 'ignored'
        ? 'Choose this if it already includes your tips'
        : undefined,
  };
}

function buildDateOrderOption(
  order: DateOrder,
  exampleDate: string,
): Option<DateOrder> {
  const day = parseDate(exampleDate, order);
  return {
    value: order,
    label: DATE_ORDER_LABELS[order],
    detail: `${exampleDate} is ${day ? formatDay(day, 'full') : 'not a date'}`,
  };
}

/** One question for each thing that the file leaves open. */
export function ImportQuestions({
  options,
  onChange,
  format,
}: ImportOptionsProps & { format: FileFormat }): ReactNode {
  const { dateOrders, exampleDate, exampleAmount } = format;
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
      {options.columns.map(
        ({ index, header, role, candidates }) =>
          candidates && (
            <Question
              key={index}
              label={
                candidates.includes('hourlyRate')
                  ? `What is “${header}”?`
                  : `Are the “${header}” cash or card?`
              }
              options={candidates.map(buildRoleOption)}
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
