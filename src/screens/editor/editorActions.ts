import type { Clock } from '../../core/dates/clock';
import type { Day } from '../../core/dates/day';
import { formatDay } from '../../core/dates/formatDay';
import { followMove, isChanged } from '../../core/editor/editing';
import { shiftOfForm } from '../../core/editor/readForm';
import { findShift } from '../../core/shifts/history';
import type { Shift } from '../../core/shifts/shift';
import type { ScreenProps } from '../../features/routes';
import type { Stores } from '../../stores/stores';
import { hideToast, showToast, showToastAfter } from '../../ui/toast/toast';
import type { Editor } from './hooks/editorContext';

export interface EditorActions {
  /** Ties the editor to the book for as long as it is on screen. Returns what undoes that. */
  connect(): () => void;
  save(): void;
  move(date: Day): void;
  remove(): void;
}

export function createEditorActions(
  editor: Editor,
  { bookStore, viewStore }: Stores,
  clock: Clock,
  navigation: ScreenProps<'ShiftEditor'>['navigation'],
): EditorActions {
  // Set by the first Save, Delete or Close. Taps during the closing animation then do nothing.
  let finished = false;

  function finish(): boolean {
    if (finished) return false;
    finished = true;
    return true;
  }

  function adjustPendingSaveCount(delta: number): void {
    viewStore.setState(view => ({
      pendingSaveCount: view.pendingSaveCount + delta,
    }));
  }

  function storeShift(shift: Shift, toastTitle: string): void {
    adjustPendingSaveCount(1);
    const write = bookStore
      .saveShift(shift)
      .then(() => adjustPendingSaveCount(-1));
    void showToastAfter(write, { title: toastTitle });
    viewStore.reveal(shift);
  }

  function moveTo(shift: Shift, date: Day, onUndo?: () => void): void {
    const title = `Moved to ${formatDay(date, 'weekday', viewStore.getState().today)}`;
    void bookStore.moveShift(shift.id, date);
    showToast({ title, onUndo });
    viewStore.reveal({ ...shift, date });
    viewStore.resetScroll();
  }

  function discard(): void {
    const editing = editor.getState();
    if (!finish() || !isChanged(editing)) return;
    bookStore.dropDraft(editing.form.id);
    showToast({
      title: editing.stored ? 'Changes discarded' : 'Shift discarded',
      onUndo() {
        bookStore.keepDraft(editing.form);
        navigation.navigate('ShiftEditor', { shiftId: editing.form.id });
      },
    });
  }

  return {
    connect() {
      hideToast();
      viewStore.readClock();
      viewStore.setState({ editorOpen: true });
      const disconnects = [
        navigation.addListener('beforeRemove', discard),
        editor.subscribe((editing, before) => {
          if (finished || editing.form === before.form) return;
          if (isChanged(editing)) bookStore.keepDraft(editing.form);
          else bookStore.dropDraft(editing.form.id);
        }),
        bookStore.subscribe(({ book }) => {
          const { stored } = editor.getState();
          const current = stored && findShift(book.history, stored.id);
          if (!finished && current && current.date !== stored.date)
            editor.setState(editing => followMove(editing, current));
        }),
        () => viewStore.setState({ editorOpen: false }),
      ];
      return () => disconnects.forEach(disconnect => disconnect());
    },
    save() {
      const editing = editor.getState();
      const { form, stored } = editing;
      const shift =
        stored && !isChanged(editing)
          ? stored
          : shiftOfForm(form, stored, clock.now().getTime());
      if (!shift || !finish()) return;
      storeShift(shift, 'Shift saved');
      // An edit that keeps the date keeps the scroll offset, where its row still is.
      if (shift.date !== stored?.date) viewStore.resetScroll();
      navigation.goBack();
    },
    move(date) {
      const { stored } = editor.getState();
      if (!stored) return;
      if (date === stored.date)
        editor.setState(editing => followMove(editing, stored));
      else moveTo(stored, date, () => moveTo(stored, stored.date));
    },
    remove() {
      const { stored } = editor.getState();
      if (!stored || !finish()) return;
      void bookStore.deleteShift(stored.id);
      showToast({
        title: 'Shift deleted',
        onUndo: () => storeShift(stored, 'Shift restored'),
      });
      navigation.goBack();
    },
  };
}
