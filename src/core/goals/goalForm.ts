import { stampAfter, type Timestamp } from '../dates/clock';
import { parseAmount } from '../money/amountInput';
import { formatPlain } from '../money/formatMoney';
import type { Goal } from './goal';

export interface GoalForm extends Pick<
  Goal,
  'id' | 'period' | 'jobId' | 'active'
> {
  amountText: string;
}

export function createGoalForm(
  id: string,
  storedGoal: Goal | undefined,
): GoalForm {
  return {
    id,
    period: storedGoal?.period ?? 'month',
    jobId: storedGoal?.jobId ?? null,
    active: storedGoal?.active ?? true,
    amountText: storedGoal ? formatPlain(storedGoal.amount) : '',
  };
}

/** Returns the error message for `amountText`, or null if it is valid. */
export function validateGoalAmount(amountText: string): string | null {
  const { value, error } = parseAmount(amountText);
  if (error) return `Amount ${error}`;
  return value > 0 ? null : 'Amount must be more than 0';
}

export function buildGoal(
  { amountText, ...fields }: GoalForm,
  storedGoal: Goal | undefined,
  now: Timestamp,
): Goal {
  return {
    ...fields,
    amount: parseAmount(amountText).value,
    createdAt: storedGoal?.createdAt ?? now,
    updatedAt: stampAfter(storedGoal, now),
  };
}
