import type { Cents } from '../money/money';
import type { ColumnRole } from './columnRoles';
import { normalizeHeader } from './matchHeader';

/** One row's figures, in cents except for `hours`. */
export interface PaySample {
  /** The value in the column being classified. */
  value: Cents;
  /** The values in the other pay columns. */
  otherValues: Cents[];
  hours: number;
  tips: Cents;
  tipOut: Cents;
  total: Cents | null;
}

const WAGES_HEADER = /^(total |base |regular )?wages$|^total (pay|wage)$/;
const RATE_HEADER =
  /^(base |regular )?(hourly )?(wage|pay rate)\b|^(base|regular) .*rate|^rate of pay/;
const PER_HOUR_HEADER = /hour|hr$|rate/;
const CANDIDATES: ColumnRole[] = ['hourlyRate', 'wages', 'ignored'];
const TOLERANCE_CENTS = 2;
const RELATIVE_TOLERANCE = 0.002;
const MIN_DISTINCT_VALUES = 3;

// Files round hours to two decimals, so recomputed amounts differ slightly.
function isClose(actual: number, expected: number): boolean {
  return (
    Math.abs(actual - expected) <=
    TOLERANCE_CENTS + Math.abs(expected) * RELATIVE_TOLERANCE
  );
}

function holdsForMost(
  samples: PaySample[],
  predicate: (sample: PaySample) => boolean,
): boolean {
  return samples.filter(predicate).length > samples.length / 2;
}

/** Whether `income` equals `wages` plus the sample's tips, before or after tip out. */
function isWagesPlusTips(
  income: number | null,
  wages: number,
  { tips, tipOut }: PaySample,
): boolean {
  return (
    income !== null &&
    (isClose(income, wages + tips) || isClose(income, wages + tips - tipOut))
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
  return [value * hours, value].some(
    income =>
      (total !== null && isClose(income, total)) ||
      possibleWages.some(wages => isWagesPlusTips(income, wages, sample)),
  );
}

function isConstant(
  samples: PaySample[],
  getValue: (sample: PaySample) => number,
): boolean {
  const values = samples.map(getValue).sort((a, b) => a - b);
  const median = values[Math.floor(values.length / 2)] ?? 0;
  return holdsForMost(samples, sample => isClose(getValue(sample), median));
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
    holdsForMost(samples, sample =>
      isWagesPlusTips(sample.total, sample.value * sample.hours, sample),
    )
  )
    return ['hourlyRate'];
  if (
    holdsForMost(samples, sample =>
      isWagesPlusTips(sample.total, sample.value, sample),
    )
  )
    return ['wages'];

  const name = normalizeHeader(header);
  const distinctCount = new Set(samples.map(sample => sample.value)).size;
  if (holdsForMost(samples, includesTips)) {
    if (distinctCount > 1) return ['ignored'];
    // A single value can equal tips ÷ hours by coincidence.
    return RATE_HEADER.test(name) ? ['hourlyRate'] : CANDIDATES;
  }

  const isStable =
    distinctCount <= 1 || isConstant(samples, sample => sample.value);
  if (!isStable && isConstant(samples, sample => sample.value / sample.hours))
    return PER_HOUR_HEADER.test(name) ? CANDIDATES : ['wages'];
  const followsTips =
    isConstant(
      samples,
      ({ value, tips, tipOut, hours }) => value - (tips - tipOut) / hours,
    ) ||
    isConstant(
      samples,
      ({ value, tips, tipOut, hours }) => (value - tips + tipOut) / hours,
    );
  if (!isStable && followsTips) return CANDIDATES;

  const hoursVary = new Set(samples.map(sample => sample.hours)).size > 1;
  if (WAGES_HEADER.test(name))
    return distinctCount === 1 && hoursVary ? CANDIDATES : ['wages'];
  // A real hourly rate repeats from shift to shift.
  const rarelyRepeats =
    distinctCount > Math.max(MIN_DISTINCT_VALUES, samples.length / 2);
  const isNamedAsRate = RATE_HEADER.test(name) || PER_HOUR_HEADER.test(name);
  return isNamedAsRate && !rarelyRepeats ? ['hourlyRate'] : CANDIDATES;
}
