import { useState } from 'react';
import type { Job } from '../../core/jobs/job';
import {
  openJobForm,
  readJobForm,
  type JobErrors,
  type JobForm,
} from '../../core/jobs/jobForm';
import { useServices } from '../../services/ServicesContext';
import { useBook } from '../../stores/stores';

export interface JobFormState {
  form: JobForm;
  errors: JobErrors;
  blocked: boolean;
  changed: boolean;
  change(patch: Partial<JobForm>): void;
  /** The finished job, or null after showing what is missing. */
  submit(): Job | null;
}

export function useJobForm(jobId?: string): JobFormState {
  const { clock, newId } = useServices();
  const jobs = useBook(book => book.jobs);
  const [opened] = useState(() => openJobForm(jobs, jobId ?? newId()));
  const [form, setForm] = useState(opened);
  const [nameExpected, setNameExpected] = useState(false);

  const found = readJobForm(form, jobs, 0).errors;
  // A form that was just opened isn't scolded for its empty name.
  const errors = nameExpected ? found : { ...found, name: undefined };
  return {
    form,
    errors,
    blocked: Object.values(errors).some(Boolean),
    changed: JSON.stringify(form) !== JSON.stringify(opened),
    change(patch) {
      if ('name' in patch) setNameExpected(true);
      setForm(current => ({ ...current, ...patch }));
    },
    submit() {
      setNameExpected(true);
      return readJobForm(form, jobs, clock.now().getTime()).job;
    },
  };
}
