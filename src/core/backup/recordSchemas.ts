import * as z from 'zod/mini';
import { MAX_SYMBOL_LENGTH, type Preferences } from '../book/book';
import { isDay } from '../dates/day';
import { isTime } from '../dates/time';
import { GOAL_PERIODS, type Goal } from '../goals/goal';
import { MAX_JOB_NAME_LENGTH, type Job } from '../jobs/job';
import { formatMoney } from '../money/formatMoney';
import { MAX_CENTS, toCents, toDecimal } from '../money/money';
import { MAX_HOURS, TICKS_PER_HOUR, toTicks } from '../shifts/hours';
import { MAX_NOTE_LENGTH, SHIFT_TYPES, type Shift } from '../shifts/shift';
import { MAX_PERCENT, TIP_OUT_MODES, type TipOutMode } from '../shifts/tipOut';
import { isLongerThan } from '../text/text';

// The checks on every record that comes from outside. Each message finishes the sentence
// "Shift 212 has …", and `%` in it stands for the field's name.

const decimal = z
  .number()
  .check(
    z.gte(0, 'a negative amount as %'),
    z.lte(toDecimal(MAX_CENTS), `more than ${formatMoney(MAX_CENTS, '')} as %`),
  );
const cents = z.pipe(decimal, z.transform(toCents));
const id = z.string().check(z.minLength(1), z.maxLength(100));
const day = z.string().check(z.refine(isDay, "a date that doesn't exist"));
const time = z.nullable(z.string().check(z.refine(isTime)));
const textUpTo = (limit: number): z.ZodMiniString<string> =>
  z
    .string()
    .check(
      z.refine(
        text => !isLongerThan(text, limit),
        `a % of more than ${limit} characters`,
      ),
    );

export const timestampSchema = z.pipe(
  z.iso.datetime({ offset: true, local: true }),
  z.transform((text: string) => Date.parse(text)),
);

const OVER_FULL_PERCENT = `a tip out of more than ${MAX_PERCENT} percent`;
const isPossibleRule = (mode: TipOutMode, value: number): boolean =>
  mode === 'fixed' || value <= MAX_PERCENT;

export const shiftSchema: z.ZodMiniType<Shift> = z.object({
  id,
  jobId: z.nullable(id),
  date: day,
  startTime: time,
  endTime: time,
  hours: z.pipe(
    z.number().check(
      z.refine(hours => hours >= 0 && hours <= MAX_HOURS, {
        error: issue => `${String(issue.input)} hours`,
      }),
    ),
    z.transform((hours: number) => toTicks(hours) / TICKS_PER_HOUR),
  ),
  hourlyRate: cents,
  cashTips: cents,
  cardTips: cents,
  tipOut: cents,
  sales: cents,
  shiftType: z.enum(SHIFT_TYPES),
  note: textUpTo(MAX_NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  tipOutRule: z.optional(
    z
      .object({ mode: z.enum(TIP_OUT_MODES), value: decimal })
      .check(
        z.refine(
          rule => isPossibleRule(rule.mode, rule.value),
          OVER_FULL_PERCENT,
        ),
      ),
  ),
});

export const jobSchema: z.ZodMiniType<Job> = z
  .object({
    id,
    name: textUpTo(MAX_JOB_NAME_LENGTH).check(z.regex(/\S/)),
    hourlyRate: cents,
    tipOutMode: z.enum(TIP_OUT_MODES),
    tipOutValue: decimal,
    color: textUpTo(40),
    archived: z.boolean(),
    payPeriod: z.optional(
      z.union([
        z.object({ kind: z.enum(['weekly', 'twiceMonthly', 'monthly']) }),
        z.object({ kind: z.literal('everyTwoWeeks'), firstDay: day }),
      ]),
    ),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .check(
    z.refine(
      job => isPossibleRule(job.tipOutMode, job.tipOutValue),
      OVER_FULL_PERCENT,
    ),
  );

export const goalSchema: z.ZodMiniType<Goal> = z.pipe(
  z.object({
    id,
    period: z.enum(GOAL_PERIODS),
    jobId: z.nullable(id),
    amount: cents.check(z.refine(amount => amount > 0)),
    active: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: z.optional(timestampSchema),
  }),
  z.transform(goal => ({
    ...goal,
    updatedAt: goal.updatedAt ?? goal.createdAt,
  })),
);

export const preferencesSchema: z.ZodMiniType<Preferences> = z.object({
  weekStartDay: z.int().check(z.gte(0), z.lte(6)),
  currencySymbol: textUpTo(MAX_SYMBOL_LENGTH),
});

export type Checked<Value> =
  { value: Value; fault?: undefined } | { fault: string };

const ANY_OTHER_FAULT = { error: (): string => 'no valid %' };

export function checkRecord<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
): Checked<Value> {
  const result = schema.safeParse(input, ANY_OTHER_FAULT);
  if (result.success) return { value: result.data };
  const { path = [], message = '' } = result.error.issues[0] ?? {};
  const field = String(path[0] ?? 'fields')
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/ at$/, ' time');
  return { fault: message.replace('%', field) };
}
