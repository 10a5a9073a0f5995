import type { ColumnRole } from './columnRoles';
import { normalizeHeader } from './matchHeader';
import type { PaySample } from './paySamples';

const WAGES_HEADER = /^(total |base |regular )?wages$|^total (pay|wage)$/;
const RATE_HEADER =
  /^(base |regular )?(hourly )?(wage|pay rate)\b|^(base|regular) .*rate|^rate of pay/;
const PER_HOUR_HEADER = /hour|hr$|rate/;
const CANDIDATES: ColumnRole[] = ['hourlyRate', 'wages', 'ignored'];
const TOLERANCE_CENTS = 2;
const RELATIVE_TOLERANCE = 0.002;
const MIN_DISTINCT_VALUES = 3;
const MAX_TYPICAL_RATE = 5000;

// Files round hours to two decimals, so recomputed amounts differ slightly.
function isClose(actual: number, expected: number): boolean {
  return (
    Math.abs(actual - expected) <=
    TOLERANCE_CENTS + Math.abs(expected) * RELATIVE_TOLERANCE
  );
}

function isTrueForMajority(
  samples: PaySample[],
  predicate: (sample: PaySample) => boolean,
): boolean {
  return samples.filter(predicate).length > samples.length / 2;
}

/** `wages` plus the sample's tips, before and after tip out. */
function listPossibleIncomes(
  wages: number,
  { tips, tipOut }: PaySample,
): number[] {
  return [wages + tips, wages + tips - tipOut];
}

/** Whether `wages` and the sample's tips add up to its total. */
function matchesTotal(wages: number, sample: PaySample): boolean {
  const { total } = sample;
  return (
    total !== null &&
    listPossibleIncomes(wages, sample).some(income => isClose(total, income))
  );
}

/** Whether the value, per hour or per shift, is an income that already contains the tips. */
function includesTips(sample: PaySample): boolean {
  const { value, hours, total, otherValues } = sample;
  const possibleWages = [
    0,
    ...otherValues,
    ...otherValues.map(rate => rate * hours),
  ];
  const incomes = possibleWages.flatMap(wages =>
    listPossibleIncomes(wages, sample),
  );
  if (total !== null) incomes.push(total);
  // A spreadsheet may show the derived figure without cents.
  const equalsValue = (cents: number): boolean =>
    isClose(value, cents) || Math.round(cents / 100) * 100 === value;
  return incomes.some(
    income => equalsValue(income / hours) || equalsValue(income),
  );
}

/** The share of `samples` whose `getValue` equals the median. */
function measureConstancy(
  samples: PaySample[],
  getValue: (sample: PaySample) => number,
): number {
  const values = samples.map(getValue).sort((a, b) => a - b);
  const median = values[Math.floor(values.length / 2)];
  if (median === undefined) return 1;
  return values.filter(value => isClose(value, median)).length / values.length;
}

/** Whether `getValue` is mostly constant, and more so than the column's own value. */
function explainsVariation(
  samples: PaySample[],
  getValue: (sample: PaySample) => number,
): boolean {
  return (
    measureConstancy(samples, getValue) >
    Math.max(
      0.5,
      measureConstancy(samples, sample => sample.value),
    )
  );
}

/**
 * Decides whether a column is an hourly rate, a shift's wages, or derived from the tips.
 * Returns several roles when neither `header` nor `samples` decides.
 */
export function classifyPayColumn(
  header: string,
  samples: PaySample[],
): ColumnRole[] {
  if (
    isTrueForMajority(samples, sample =>
      matchesTotal(sample.value * sample.hours, sample),
    )
  )
    return ['hourlyRate'];
  if (isTrueForMajority(samples, sample => matchesTotal(sample.value, sample)))
    return ['wages'];

  const name = normalizeHeader(header);
  const distinctCount = new Set(samples.map(sample => sample.value)).size;
  if (isTrueForMajority(samples, includesTips)) {
    if (distinctCount > 1) return ['ignored'];
    // A single value can equal tips ÷ hours by coincidence.
    return RATE_HEADER.test(name) ? ['hourlyRate'] : CANDIDATES;
  }

  if (explainsVariation(samples, sample => sample.value / sample.hours))
    return PER_HOUR_HEADER.test(name) ? CANDIDATES : ['wages'];
  const followsTips =
    explainsVariation(
      samples,
      ({ value, tips, tipOut, hours }) => value - (tips - tipOut) / hours,
    ) ||
    explainsVariation(
      samples,
      ({ value, tips, tipOut, hours }) => (value - tips + tipOut) / hours,
    );
  if (followsTips) return CANDIDATES;

  const hoursVary = new Set(samples.map(sample => sample.hours)).size > 1;
  if (WAGES_HEADER.test(name))
    return distinctCount === 1 && hoursVary ? CANDIDATES : ['wages'];
  // A real hourly rate repeats from shift to shift.
  const rarelyRepeats =
    distinctCount >= MIN_DISTINCT_VALUES && distinctCount > samples.length / 2;
  if (RATE_HEADER.test(name))
    return rarelyRepeats && distinctCount > MIN_DISTINCT_VALUES
      ? CANDIDATES
      : ['hourlyRate'];
  const isUnusuallyHigh = isTrueForMajority(
    samples,
    sample => sample.value > MAX_TYPICAL_RATE,
  );
  return PER_HOUR_HEADER.test(name) && !rarelyRepeats && !isUnusuallyHigh
    ? ['hourlyRate']
    : CANDIDATES;
}
