/** A whole number of hundredths of the currency. */
export type Cents = number;

export const MAX_CENTS: Cents = 999_999_999;

// Lifts binary fractions such as 1.005 × 100 = 100.4999… over the half.
const FLOAT_SLACK = 1e-6;

/** A decimal as a whole count of 1/`scale` parts, rounded half up. */
export function toParts(decimal: number, scale: number): number {
  return Math.round(decimal * scale + FLOAT_SLACK);
}

export function toCents(decimal: number): Cents {
  return toParts(decimal, 100);
}

export function toDecimal(cents: Cents): number {
  return cents / 100;
}

/** Exact whole-number division by a positive divisor, with halves rounded away from zero. */
export function divideRounded(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return Math.abs(remainder) * 2 >= divisor
    ? quotient + Math.sign(dividend)
    : quotient;
}
