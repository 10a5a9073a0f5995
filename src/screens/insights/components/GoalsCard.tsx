import { Fragment, type ReactNode } from 'react';
import {
  getGoalTitle,
  GoalProgressView,
} from '../../../features/goals/GoalProgressView';
import { useStackNavigation } from '../../../features/routes';
import { useBook } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { CardHeader } from '../../../ui/components/CardHeader';
import { Divider } from '../../../ui/components/Divider';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';
import { TextButton } from '../../../ui/components/TextButton';

export function GoalsCard(): ReactNode {
  const navigation = useStackNavigation();
  const goals = useBook(book => book.goals);
  const jobs = useBook(book => book.jobs);
  const [firstGoal, ...otherGoals] = goals.filter(goal => goal.active);

  function openGoals(): void {
    navigation.navigate('Goals');
  }

  if (!firstGoal) {
    return (
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title="Goals"
          detail={
            goals.length > 0
              ? 'All your goals are paused'
              : 'Set one for the week, month or year'
          }
          onPress={openGoals}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <CardHeader title={getGoalTitle(firstGoal, jobs)}>
        <TextButton label="Goals" onPress={openGoals} />
      </CardHeader>
      <GoalProgressView goal={firstGoal} />
      {otherGoals.map(goal => (
        <Fragment key={goal.id}>
          <Divider />
          <AppText variant="strong">{getGoalTitle(goal, jobs)}</AppText>
          <GoalProgressView goal={goal} />
        </Fragment>
      ))}
    </Card>
  );
}
