import { NO_JOB_NAME, type Job } from '../jobs/job';
import { toCents, type Cents } from '../money/money';
import { readWrittenNumber } from '../money/writtenNumber';
import { shiftsIn, type History } from '../shifts/history';
import { netOf, type Shift } from '../shifts/shift';
import { foldText } from '../text/text';

interface SearchEntry {
  shift: Shift;
  /** The job name and the note, passed through `foldText`. */
  jobText: string;
  noteText: string;
  net: Cents;
}

/** Newest first. */
export type SearchIndex = readonly SearchEntry[];

export interface SearchResult {
  shifts: Shift[];
  totalNet: Cents;
}

type EntryPredicate = (entry: SearchEntry) => boolean;

export function buildSearchIndex(
  history: History,
  jobs: readonly Job[],
): SearchIndex {
  const jobTexts = new Map<string | null, string>(
    jobs.map(job => [job.id, foldText(job.name)]),
  );
  const noJobText = foldText(NO_JOB_NAME);
  return shiftsIn(history)
    .reverse()
    .map(shift => ({
      shift,
      jobText: jobTexts.get(shift.jobId) ?? noJobText,
      noteText: foldText(shift.note),
      net: netOf(shift),
    }));
}

/** "167" matches 167.00 to 167.99, "167.5" matches 167.50 to 167.59, and "167.50" only itself. */
function createAmountPredicate(term: string): EntryPredicate {
  const readings = readWrittenNumber(term);
  const amount = readings['.'] ?? readings[','];
  if (amount === null) return () => false;
  const decimalCount = /[.,](\d\d?)\D*$/.exec(term)?.[1]?.length ?? 0;
  const minCents = toCents(Math.abs(amount));
  const maxCents = minCents + 10 ** (2 - decimalCount) - 1;
  const isInRange = (cents: Cents): boolean =>
    cents > 0 && cents >= minCents && cents <= maxCents;
  if (amount < 0) return ({ net }) => isInRange(-net);
  return ({ shift, net }) =>
    isInRange(Math.abs(net)) ||
    isInRange(shift.cashTips) ||
    isInRange(shift.cardTips) ||
    isInRange(shift.tipOut) ||
    isInRange(shift.sales);
}

/** The shifts that match every word of `query` by note, job or amount. An empty query matches none. */
export function searchShifts(index: SearchIndex, query: string): SearchResult {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  let entries = terms.length > 0 ? index : [];
  for (const term of terms) {
    const matchesAmount = createAmountPredicate(term);
    entries = entries.filter(
      entry =>
        entry.jobText.includes(term) ||
        entry.noteText.includes(term) ||
        matchesAmount(entry),
    );
  }
  return {
    shifts: entries.map(entry => entry.shift),
    totalNet: entries.reduce((sum, entry) => sum + entry.net, 0),
  };
}
