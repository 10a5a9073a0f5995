import type { ReactNode } from 'react';
import type { Goal } from '../../core/goals/goal';
import { formatMoney } from '../../core/money/formatMoney';
import {
  getGoalTitle,
  GoalProgressView,
} from '../../features/goals/GoalProgressView';
import { PremiumLock } from '../../features/premium/PremiumLock';
import { useStackNavigation } from '../../features/routes';
import { useBook, useIsPremium, useSymbol } from '../../stores/stores';
import { AppText } from '../../ui/components/AppText';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { CardHeader } from '../../ui/components/CardHeader';
import { EmptyState } from '../../ui/components/EmptyState';
import { Page } from '../../ui/components/Page';
import { TextButton } from '../../ui/components/TextButton';

function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const navigation = useStackNavigation();
  const title = useBook(book => getGoalTitle(goal, book.jobs));
  const symbol = useSymbol();
  return (
    <Card>
      <CardHeader title={title}>
        <TextButton
          label="Edit"
          aria-label={`Edit, ${title}`}
          onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
        />
      </CardHeader>
      {goal.active ? (
        <GoalProgressView goal={goal} />
      ) : (
        <AppText
          variant="caption"
          color="soft"
        >{`Paused · ${formatMoney(goal.amount, symbol)}`}</AppText>
      )}
    </Card>
  );
}

export function GoalsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const goals = useBook(book => book.goals);
  const isPremium = useIsPremium();
  if (!isPremium) {
    return (
      <Page title="Goals" exit="Back">
        <PremiumLock />
      </Page>
    );
  }
  return (
    <Page
      title="Goals"
      exit="Back"
      footer={
        <Button
          icon="plus"
          label="Add goal"
          onPress={() => navigation.navigate('GoalEditor', {})}
        />
      }
    >
      {goals.map(goal => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {goals.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title="No goals yet"
          message="Set what you want to clear in a week, month or year, and see how many shifts are left."
        />
      )}
    </Page>
  );
}
