import { useState, type ReactNode } from 'react';
import {
  GOAL_PERIOD_NAMES,
  GOAL_PERIODS,
  type Goal,
} from '../../core/goals/goal';
import {
  buildGoal,
  createGoalForm,
  validateGoalAmount,
} from '../../core/goals/goalForm';
import { parseAmount } from '../../core/money/amountInput';
import { formatMoney } from '../../core/money/formatMoney';
import { NumberField } from '../../features/forms/NumberField';
import { useLeaveGuard } from '../../features/forms/useLeaveGuard';
import { jobOptions } from '../../features/jobs/useJobFilter';
import type { ScreenProps } from '../../features/routes';
import { useServices } from '../../services/ServicesContext';
import { useBook, useStores, useSymbol } from '../../stores/stores';
import { Button } from '../../ui/components/Button';
import { Hint } from '../../ui/components/Hint';
import { Page } from '../../ui/components/Page';
import { RadioList } from '../../ui/components/RadioList';
import { RowGroup } from '../../ui/components/RowGroup';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { Segmented } from '../../ui/components/Segmented';
import { SwitchRow } from '../../ui/components/SwitchRow';
import { showToast, showToastAfter } from '../../ui/toast/toast';

const PERIOD_OPTIONS = GOAL_PERIODS.map(value => ({
  value,
  label: GOAL_PERIOD_NAMES[value],
}));

export function GoalEditorScreen({
  route,
}: ScreenProps<'GoalEditor'>): ReactNode {
  const { goalId } = route.params;
  const { bookStore } = useStores();
  const { clock, newId } = useServices();
  const jobs = useBook(book => book.jobs);
  const storedGoal = useBook(book =>
    book.goals.find(goal => goal.id === goalId),
  );
  const [initialForm] = useState(() =>
    createGoalForm(goalId ?? newId(), storedGoal),
  );
  const [form, setForm] = useState(initialForm);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { question, leave } = useLeaveGuard(
    JSON.stringify(form) !== JSON.stringify(initialForm),
  );
  const amountLabel = formatMoney(
    parseAmount(form.amountText).value,
    useSymbol(),
  );
  const amountError = validateGoalAmount(form.amountText);
  const visibleError =
    wasSubmitted || form.amountText !== '' ? amountError : null;

  function saveGoal(): void {
    setWasSubmitted(true);
    if (amountError) return;
    const goal = buildGoal(form, storedGoal, clock.now().getTime());
    void showToastAfter(bookStore.saveGoal(goal), { title: 'Goal saved' });
    leave();
  }

  function deleteGoal(goal: Goal): void {
    void bookStore.deleteGoal(goal.id);
    showToast({
      title: 'Goal deleted',
      onUndo: () => void bookStore.saveGoal(goal),
    });
    leave();
  }

  return (
    <Page
      title={goalId ? 'Edit goal' : 'New goal'}
      exit="Back"
      footer={
        <Button
          label="Save"
          disabled={visibleError !== null}
          onPress={saveGoal}
        />
      }
    >
      <NumberField
        label="Amount"
        variant="figure"
        value={form.amountText}
        invalid={visibleError !== null}
        autoFocus={!goalId}
        onChangeText={amountText => setForm({ ...form, amountText })}
      />
      <Hint
        kind={visibleError ? 'error' : 'note'}
        text={
          visibleError ??
          `${amountLabel} a ${form.period} in wages and tips, after tip out.`
        }
      />
      <SectionLabel title="Period" />
      <Segmented
        label="Goal period"
        options={PERIOD_OPTIONS}
        value={form.period}
        onChange={period => setForm({ ...form, period })}
      />
      <SectionLabel title="Job" />
      <RadioList<string | null>
        label="Job"
        options={[{ value: null, label: 'All jobs' }, ...jobOptions(jobs)]}
        value={form.jobId}
        onChange={jobId => setForm({ ...form, jobId })}
      />
      {storedGoal && (
        <>
          <RowGroup>
            <SwitchRow
              title="Pause"
              detail="Keeps the goal but stops tracking it"
              on={!form.active}
              onChange={isPaused => setForm({ ...form, active: !isPaused })}
            />
          </RowGroup>
          <Button
            guardsDoubleTap
            kind="caution"
            label="Delete goal"
            onPress={() => deleteGoal(storedGoal)}
          />
        </>
      )}
      {question}
    </Page>
  );
}
