import type { Book } from '../book/book';
import type { Day } from '../dates/day';
import { activeJobs, findJob } from '../jobs/job';
import { formatPlain } from '../money/formatMoney';
import { likelyJob, likelyShiftType, type UsualShift } from '../shifts/habits';
import { findShift, type JobFilter } from '../shifts/history';
import type { Shift } from '../shifts/shift';
import { fieldAfter, textAfterKey } from './keypad';
import { readForm, usesDefaultTipOut } from './readForm';
import {
  blankForm,
  formOfShift,
  withJob,
  withText,
  withUsual,
  type AmountField,
  type ShiftForm,
} from './shiftForm';

export interface EditorTarget {
  /** A stored shift or the draft. Without it the editor starts a new shift. */
  shiftId?: string;
  date?: Day;
  usual?: UsualShift;
}

/** One sitting in the shift editor. */
export interface Editing {
  form: ShiftForm;
  /** The form before anything was typed; null for a reopened draft. */
  untouched: ShiftForm | null;
  stored: Shift | undefined;
  /** The field that the keypad types into. */
  active: AmountField | null;
  /** True from entering a field until its first key. */
  replacing: boolean;
}

interface Surroundings {
  newId: string;
  workingDay: Day;
  jobFilter: JobFilter;
}

/** A new shift starts on the usual shift's job, else the filtered one, else the one likely that weekday. */
function newShiftForm(
  { history, jobs }: Book,
  { date, usual }: EditorTarget,
  { newId, workingDay, jobFilter }: Surroundings,
): ShiftForm {
  const day = date ?? workingDay;
  const wanted = usual ? usual.jobId : jobFilter;
  const job =
    wanted === null
      ? undefined
      : (findJob(activeJobs(jobs), wanted) ?? likelyJob(history, jobs, day));
  const form = blankForm(
    newId,
    day,
    job,
    likelyShiftType(history, job?.id ?? null, day),
  );
  return usual ? withUsual(form, usual) : form;
}

export function startEditing(
  book: Book,
  target: EditorTarget,
  surroundings: Surroundings,
): Editing {
  const { draft, history, jobs } = book;
  if (draft) {
    const stored = findShift(history, draft.id);
    const wanted =
      target.shiftId === undefined ? !stored : target.shiftId === draft.id;
    // No field is focused, so that tonight's tips can't be typed over the draft by habit.
    if (wanted)
      return {
        form: draft,
        untouched: null,
        stored,
        active: null,
        replacing: false,
      };
  }
  const stored =
    target.shiftId === undefined
      ? undefined
      : findShift(history, target.shiftId);
  const form = stored
    ? formOfShift(stored, findJob(jobs, stored.jobId))
    : newShiftForm(book, target, surroundings);
  return { form, untouched: form, stored, active: 'cashTips', replacing: true };
}

/** Also predicts the shift type for `jobId`, while nothing else has determined it. */
export function selectJob(
  { form, stored }: Editing,
  jobId: string | null,
  { history, jobs }: Book,
): ShiftForm {
  const nextForm = withJob(form, findJob(jobs, jobId), stored);
  // `exactHours` is set by times and by a usual shift, which brings its own type.
  const isTypePredicted =
    !stored &&
    !form.shiftTypePicked &&
    !form.startTime &&
    form.exactHours === null;
  return isTypePredicted
    ? { ...nextForm, shiftType: likelyShiftType(history, jobId, form.date) }
    : nextForm;
}

export function isChanged({
  form,
  untouched,
}: Pick<Editing, 'form' | 'untouched'>): boolean {
  return JSON.stringify(form) !== JSON.stringify(untouched);
}

/** The tip out field shows its default as a value, except while the user has just cleared it. */
export function shownText(
  { form, stored, active, replacing }: Editing,
  field: AmountField,
): string {
  if (
    field !== 'tipOut' ||
    !usesDefaultTipOut(form) ||
    (active === field && !replacing)
  )
    return form.text[field];
  const { tipOut } = readForm(form, stored).figures;
  return tipOut === 0 ? '' : formatPlain(tipOut);
}

export function focusField(
  editing: Editing,
  active: AmountField | null,
): Editing {
  return active === editing.active
    ? editing
    : { ...editing, active, replacing: true };
}

export function focusNext(editing: Editing): Editing {
  return focusField(
    editing,
    editing.active && fieldAfter(editing.active, editing.form),
  );
}

/** A field's whole new text, from a hardware keyboard, a paste or a screen reader. */
export function typeText(
  editing: Editing,
  field: AmountField,
  text: string,
): Editing {
  const focused = focusField(editing, field);
  const typed =
    focused.replacing && text === '+' ? `${shownText(focused, field)}+` : text;
  const form = withText(focused.form, field, typed, focused.replacing);
  return form === focused.form
    ? { ...focused }
    : { ...focused, form, replacing: false };
}

export function pressKey(editing: Editing, key: string): Editing {
  const { active, replacing } = editing;
  return active
    ? typeText(
        editing,
        active,
        textAfterKey(shownText(editing, active), key, replacing),
      )
    : editing;
}

/** The stored shift was moved to another day; the other edits stay as they are. */
export function followMove(editing: Editing, stored: Shift): Editing {
  const { form, untouched } = editing;
  return {
    ...editing,
    stored,
    form: { ...form, date: stored.date },
    untouched: untouched && { ...untouched, date: stored.date },
  };
}
