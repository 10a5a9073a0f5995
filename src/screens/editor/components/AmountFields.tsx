import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { shownText } from '../../../core/editor/editing';
import type { AmountField } from '../../../core/editor/shiftForm';
import { chunked } from '../../../core/lists/lists';
import { symbolPrefix } from '../../../core/money/formatMoney';
import { hoursInWords } from '../../../core/shifts/hours';
import { useSymbol } from '../../../stores/stores';
import { Hint } from '../../../ui/components/Hint';
import { FIELD_SIDES } from '../../../ui/components/TextField';
import { layout } from '../../../ui/layout';
import { estimateTextWidth } from '../../../ui/textWidth';
import { useTheme, useViewport } from '../../../ui/theme';
import { space, type TextVariant } from '../../../ui/tokens';
import { countFieldsPerLine, fieldWidths } from '../fieldWidths';
import { useEditing, useReading } from '../hooks/editorContext';
import { AmountInput, shortLabel } from './AmountInput';

type Shares = [field: AmountField, share: number][];

const TIPS: Shares = [
  ['cashTips', 1],
  ['cardTips', 1],
];
const DETAILS: Shares = [
  ['hours', 0.76],
  ['sales', 1.1],
  ['tipOut', 1.2],
  ['hourlyRate', 0.94],
];

// A value may shrink this far before its row gives up a column.
const SMALLEST_SHRINK = { figure: 0.55, strong: 0.8 } satisfies Partial<
  Record<TextVariant, number>
>;

function FieldRow({
  shares,
  variant,
}: {
  shares: Shares;
  variant: keyof typeof SMALLEST_SHRINK;
}): ReactNode {
  const { type } = useTheme();
  const { contentWidth } = useViewport();
  const prefix = symbolPrefix(useSymbol());
  const widths = useEditing(
    useShallow(editing =>
      fieldWidths(
        shares.map(([field, share]) => {
          // Room for a typical amount from the start, so that fields don't move while it is typed.
          const text =
            (field === 'hours' ? '' : prefix) +
            shownText(editing, field).padEnd(5, '0');
          const valueWidth =
            estimateTextWidth(text, type[variant]) * SMALLEST_SHRINK[variant];
          return {
            share,
            needs:
              Math.max(
                valueWidth,
                estimateTextWidth(
                  shortLabel(editing.form, field),
                  type.caption,
                ) * 0.9,
              ) + FIELD_SIDES,
          };
        }),
        contentWidth,
      ),
    ),
  );
  const errors = useReading(useShallow(reading => reading.errors));
  const fields = shares.map(([field], index) => ({
    field,
    width: widths[index] ?? contentWidth,
  }));
  const lines = chunked(fields, countFieldsPerLine(widths, contentWidth));
  // One flat list, so that an input keeps its focus when the fields re-wrap.
  return (
    <View style={layout.wrap}>
      {lines.flatMap(line => [
        ...line.map(({ field, width }) => (
          <AmountInput
            key={field}
            field={field}
            variant={variant}
            width={width}
          />
        )),
        ...line
          .filter(({ field }) => errors[field])
          .map(({ field }) => (
            <View key={`${field}-error`} style={{ width: contentWidth }}>
              <Hint kind="error" text={errors[field]} />
            </View>
          )),
      ])}
    </View>
  );
}

function Remarks(): ReactNode {
  const hours = useReading(({ figures }) => figures.hours);
  const tipOutTooLarge = useReading(({ net, valid }) => valid && net < 0);
  return (
    <>
      {!Number.isInteger(hours) && (
        <View style={styles.hoursInWords}>
          <Hint text={hoursInWords(hours)} />
        </View>
      )}
      <Hint
        kind="warning"
        text={tipOutTooLarge && 'Tip out is more than tips and wages together'}
      />
    </>
  );
}

export function AmountFields(): ReactNode {
  return (
    <>
      <FieldRow shares={TIPS} variant="figure" />
      <FieldRow shares={DETAILS} variant="strong" />
      <Remarks />
    </>
  );
}

// Takes half of the form's gap on each side, so that the editor fits at 390x844.
const styles = StyleSheet.create({
  hoursInWords: { marginVertical: -space.field / 2 },
});
