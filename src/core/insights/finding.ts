import { formatMoney } from '../money/formatMoney';
import { countOf, joinParts } from '../text/text';
import type {
  AverageOptions,
  CategoryAverage,
  Dimension,
  Metric,
} from './averages';

const MIN_SAMPLE_SIZE = 3;
const DIMENSION_NOUNS: Record<Dimension, string> = {
  weekday: 'weekdays',
  shiftType: 'shift types',
  job: 'jobs',
};
const METRIC_UNITS: Record<Metric, string> = {
  perShift: 'a shift',
  perHour: 'an hour',
};

export interface Finding {
  /** The category to highlight, if exactly one leads. */
  leaderId: string | null;
  headline: string;
  detail: string;
}

function formatHeadline(label: string, dimension: Dimension): string {
  switch (dimension) {
    case 'weekday':
      return `${label}s pay best:`;
    case 'shiftType':
      return `${label} shifts pay best:`;
    case 'job':
      return `${label} pays best:`;
  }
}

/** Ranks only the categories with at least `MIN_SAMPLE_SIZE` shifts. */
export function describeFinding(
  averages: readonly CategoryAverage[],
  { dimension, metric }: Pick<AverageOptions, 'dimension' | 'metric'>,
  symbol: string,
): Finding {
  const ranked = averages
    .filter(category => category.shiftCount > 0)
    .sort((a, b) => (b.average ?? 0) - (a.average ?? 0));
  const [leader, runnerUp] = ranked.filter(
    category => category.shiftCount >= MIN_SAMPLE_SIZE,
  );
  if (!leader || !runnerUp) {
    return {
      leaderId: null,
      headline: 'Too early to compare.',
      detail: `It takes two ${DIMENSION_NOUNS[dimension]} with ${MIN_SAMPLE_SIZE} shifts each.`,
    };
  }

  const amount = `${formatMoney(leader.average, symbol)} ${METRIC_UNITS[metric]}`;
  if (leader.average === runnerUp.average)
    return {
      leaderId: null,
      headline: `${leader.label} and ${runnerUp.label} are tied:`,
      detail: `${amount}.`,
    };

  const caveat =
    ranked[0] !== leader && `${ranked[0]?.label} has too few shifts to rank.`;
  return {
    leaderId: leader.id,
    headline: formatHeadline(leader.label, dimension),
    detail: joinParts(
      [`${amount}, over ${countOf(leader.shiftCount, 'shift')}.`, caveat],
      ' ',
    ),
  };
}
