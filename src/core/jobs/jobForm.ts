import { stampAfter, type Timestamp } from '../dates/clock';
import { parseAmount, type Parsed } from '../money/amountInput';
import { formatPlain } from '../money/formatMoney';
import { toDecimal } from '../money/money';
import { MAX_PERCENT } from '../shifts/tipOut';
import { isLongerThan } from '../text/text';
import {
  findJob,
  jobNameKey,
  leastUsedColor,
  MAX_JOB_NAME_LENGTH,
  type Job,
} from './job';

export interface JobForm extends Pick<
  Job,
  'id' | 'name' | 'tipOutMode' | 'color' | 'archived' | 'payPeriod'
> {
  hourlyRate: string;
  tipOutValue: string;
}

export type JobErrors = Partial<
  Record<'name' | 'hourlyRate' | 'tipOutValue', string>
>;

/** The form of the job with this id, or a blank one if there is no such job yet. */
export function openJobForm(jobs: readonly Job[], id: string): JobForm {
  const job = findJob(jobs, id);
  return {
    id,
    name: job?.name ?? '',
    hourlyRate: job?.hourlyRate ? formatPlain(job.hourlyRate) : '',
    tipOutMode: job?.tipOutMode ?? 'percentTips',
    tipOutValue: job?.tipOutValue ? String(job.tipOutValue) : '',
    color: job?.color ?? leastUsedColor(jobs),
    archived: job?.archived ?? false,
    payPeriod: job?.payPeriod,
  };
}

function nameError(name: string, jobs: readonly Job[]): string | undefined {
  if (!name) return 'Give the job a name';
  if (isLongerThan(name, MAX_JOB_NAME_LENGTH))
    return `A name can have up to ${MAX_JOB_NAME_LENGTH} characters`;
  if (jobs.some(job => jobNameKey(job.name) === jobNameKey(name)))
    return 'You already have a job with this name';
  return undefined;
}

function parseTipOutValue(form: JobForm, stored: Job | undefined): Parsed {
  // A restored percentage may have more decimals than can be typed.
  const untouched = stored && form.tipOutValue === String(stored.tipOutValue);
  const typed = parseAmount(untouched ? '' : form.tipOutValue);
  const value = untouched ? stored.tipOutValue : toDecimal(typed.value);
  return form.tipOutMode !== 'fixed' && value > MAX_PERCENT
    ? { value: 0, error: `can't be more than ${MAX_PERCENT}%` }
    : { value, error: typed.error };
}

/** The job is null while any field has an error. */
export function readJobForm(
  form: JobForm,
  jobs: readonly Job[],
  now: Timestamp,
): { job: Job | null; errors: JobErrors } {
  const stored = findJob(jobs, form.id);
  const name = form.name.trim();
  const rate = parseAmount(form.hourlyRate);
  const tipOut = parseTipOutValue(form, stored);
  const errors: JobErrors = {
    name:
      name === stored?.name
        ? undefined
        : nameError(
            name,
            jobs.filter(job => job !== stored),
          ),
    hourlyRate: rate.error && `Hourly rate ${rate.error}`,
    tipOutValue: tipOut.error && `Tip out ${tipOut.error}`,
  };
  const job: Job = {
    ...form,
    name,
    hourlyRate: rate.value,
    tipOutValue: tipOut.value,
    createdAt: stored?.createdAt ?? now,
    updatedAt: stampAfter(stored, now),
  };
  return { job: Object.values(errors).some(Boolean) ? null : job, errors };
}
