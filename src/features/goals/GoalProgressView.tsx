import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GOAL_PERIOD_NAMES, type Goal } from '../../core/goals/goal';
import {
  computeGoalProgress,
  describeRemaining,
} from '../../core/goals/goalProgress';
import { findJob, type Job } from '../../core/jobs/job';
import { formatMoney } from '../../core/money/formatMoney';
import { formatCount, joinParts } from '../../core/text/text';
import {
  useBook,
  useSymbol,
  useToday,
  useWeekStart,
} from '../../stores/stores';
import { AppText } from '../../ui/components/AppText';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { layout } from '../../ui/layout';
import { space } from '../../ui/tokens';

export function getGoalTitle(goal: Goal, jobs: readonly Job[]): string {
  return joinParts([
    `${GOAL_PERIOD_NAMES[goal.period]} goal`,
    findJob(jobs, goal.jobId)?.name,
  ]);
}

export function GoalProgressView({ goal }: { goal: Goal }): ReactNode {
  const history = useBook(book => book.history);
  const title = useBook(book => getGoalTitle(goal, book.jobs));
  const symbol = useSymbol();
  const progress = computeGoalProgress(
    goal,
    history,
    useToday(),
    useWeekStart(),
  );
  const isReached = progress.remaining === 0;
  return (
    <View style={styles.container}>
      <ProgressBar
        label={`Progress of ${title}`}
        fraction={progress.net / goal.amount}
        color={isReached ? 'good' : 'gold'}
      />
      <View style={layout.spread}>
        <AppText
          variant="control"
          style={layout.shrink}
        >{`${formatMoney(progress.net, symbol)} of ${formatMoney(goal.amount, symbol)}`}</AppText>
        <AppText variant="control">{`${formatCount(progress.percent)}%`}</AppText>
      </View>
      <AppText variant="caption" color={isReached ? 'good' : 'soft'}>
        {describeRemaining(progress, symbol)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: space.xs } });
