import { useState, type ReactNode } from 'react';
import { formatPeriod } from '../../../core/dates/formatDay';
import type { Period } from '../../../core/dates/period';
import { formatMoney } from '../../../core/money/formatMoney';
import type { Cents } from '../../../core/money/money';
import { joinParts } from '../../../core/text/text';
import {
  describeComparison,
  type Comparison,
} from '../../../core/totals/comparePeriods';
import { JumpSheet } from '../../../features/dates/JumpSheet';
import { useStores, useSymbol, useToday } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Stepper } from '../../../ui/components/Stepper';
import { Touchable } from '../../../ui/components/Touchable';
import { useViewport } from '../../../ui/theme';
import { TOUCH_TARGET } from '../../../ui/tokens';

interface Props {
  period: Period;
  net: Cents;
  comparison: Comparison | null;
}

const LONG_TITLE = 17;

export function PeriodNet({ period, net, comparison }: Props): ReactNode {
  const { viewStore } = useStores();
  const { contentWidth } = useViewport();
  const symbol = useSymbol();
  const [jumping, setJumping] = useState(false);
  const title = formatPeriod(period, useToday());
  const amount = formatMoney(net, symbol);
  const compared = comparison && describeComparison(comparison, symbol);
  const spokenSummary = joinParts([title, amount, compared], ', ');
  return (
    <Stepper
      announcement={spokenSummary}
      color="heroText"
      onStep={viewStore.stepHome}
    >
      <Touchable
        aria-label={`Net income, ${spokenSummary}`}
        accessibilityHint="Jumps to another month or year"
        onPress={() => setJumping(true)}
      >
        <AppText variant="eyebrow" color="heroSoft" align="center">
          {`${title.length > LONG_TITLE ? 'Net' : 'Net income'} · ${title}`}
        </AppText>
        <AppText
          testID="total-net"
          variant="amount"
          color="heroGold"
          align="center"
          selectable={false}
          fitWidth={contentWidth - 2 * TOUCH_TARGET}
        >
          {amount}
        </AppText>
        <AppText variant="caption" color="heroSoft" align="center">
          {/* A blank line keeps the arrows still from one period to the next. */}
          {compared ?? '\u00A0'}
        </AppText>
      </Touchable>
      {jumping && (
        <JumpSheet
          to={period.unit === 'year' ? 'year' : 'month'}
          current={period.to}
          onPick={viewStore.jumpHome}
          onClose={() => setJumping(false)}
        />
      )}
    </Stepper>
  );
}
