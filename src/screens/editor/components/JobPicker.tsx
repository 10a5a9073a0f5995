import { useState, type ReactNode } from 'react';
import { selectJob } from '../../../core/editor/editing';
import { jobOptions, NO_JOB_OPTION } from '../../../features/jobs/useJobFilter';
import { useBook, useStores } from '../../../stores/stores';
import { ChipChoice } from '../../../ui/components/ChipChoice';
import { useEditForm, useEditing } from '../hooks/editorContext';

export function JobPicker(): ReactNode {
  const { bookStore } = useStores();
  const editForm = useEditForm();
  const jobs = useBook(book => book.jobs);
  const jobId = useEditing(({ form }) => form.jobId);
  // The shift's own job stays on offer even when it is archived or is "No job".
  const [ownJobId] = useState(
    useEditing(({ form, stored }) => (stored ?? form).jobId),
  );
  const offered = jobOptions(
    jobs.filter(job => !job.archived || job.id === ownJobId),
  );
  return (
    <ChipChoice<string | null>
      label="Job"
      options={ownJobId === null ? [...offered, NO_JOB_OPTION] : offered}
      value={jobId}
      onChange={id =>
        editForm((_form, editing) =>
          selectJob(editing, id, bookStore.getState().book),
        )
      }
    />
  );
}
