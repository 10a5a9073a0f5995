import { useState, type ReactNode } from 'react';
import type { Book } from '../../../core/book/book';
import { ALL_TIME } from '../../../core/dates/period';
import { NO_JOB_NAME, type Job } from '../../../core/jobs/job';
import { shiftsIn } from '../../../core/shifts/history';
import { countOf, joinParts } from '../../../core/text/text';
import { useStores } from '../../../stores/stores';
import { Button } from '../../../ui/components/Button';
import { Sheet } from '../../../ui/components/Sheet';
import { showFailure, showToastAfter } from '../../../ui/toast/toast';

function consequences({ history, goals }: Book, job: Job): string {
  const shiftCount = shiftsIn(history, ALL_TIME, job.id).length;
  const goalCount = goals.filter(goal => goal.jobId === job.id).length;
  return joinParts(
    [
      shiftCount > 0
        ? `Its ${countOf(shiftCount, 'shift')} will stay in your totals as “${NO_JOB_NAME}”.`
        : 'It has no shifts.',
      goalCount > 0 && `Its ${countOf(goalCount, 'goal')} will be deleted.`,
      !job.archived &&
        'Archiving keeps everything and only hides the job from new shifts.',
    ],
    ' ',
  );
}

interface Props {
  job: Job;
  onClose(): void;
  onDone(): void;
}

export function DeleteJobSheet({ job, onClose, onDone }: Props): ReactNode {
  const { bookStore } = useStores();
  const [message] = useState(() =>
    consequences(bookStore.getState().book, job),
  );

  function finish(work: Promise<void>, title: string): void {
    onClose();
    onDone();
    showToastAfter(work, { title }).catch(showFailure);
  }

  return (
    <Sheet title={`Delete ${job.name}?`} message={message} onClose={onClose}>
      {!job.archived && (
        <Button
          label="Archive instead"
          onPress={() =>
            finish(bookStore.setArchived(job, true), 'Job archived')
          }
        />
      )}
      <Button
        kind="caution"
        label="Delete"
        onPress={() => finish(bookStore.deleteJob(job.id), 'Job deleted')}
      />
    </Sheet>
  );
}
