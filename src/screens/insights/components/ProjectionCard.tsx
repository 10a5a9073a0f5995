import type { ReactNode } from 'react';
import {
  MIN_PROJECTION_DAYS,
  type Projection,
} from '../../../core/insights/projection';
import { formatMoney } from '../../../core/money/formatMoney';
import { useSymbol } from '../../../stores/stores';
import { HeroCard } from '../../../ui/components/HeroCard';

interface Props {
  projection: Projection;
  monthName: string;
  testID?: string;
}

export function ProjectionCard({
  projection,
  monthName,
  testID,
}: Props): ReactNode {
  const {
    projectedNet,
    netSoFar,
    workedDayCount,
    elapsedDayCount,
    monthDayCount,
  } = projection;
  const symbol = useSymbol();
  if (projectedNet === null) {
    return (
      <HeroCard
        testID={testID}
        eyebrow={`${monthName} projection`}
        figure="Not enough data"
        caption={`It takes ${MIN_PROJECTION_DAYS} days with shifts this month. You have ${workedDayCount}.`}
      />
    );
  }
  return (
    <HeroCard
      testID={testID}
      eyebrow={`${monthName} is on pace for`}
      figure={formatMoney(projectedNet, symbol)}
      caption={`${formatMoney(netSoFar, symbol)} so far · day ${elapsedDayCount} of ${monthDayCount}`}
    />
  );
}
