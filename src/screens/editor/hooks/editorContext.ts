import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Editing } from '../../../core/editor/editing';
import { readForm, type FormReading } from '../../../core/editor/readForm';
import type { ShiftForm } from '../../../core/editor/shiftForm';

/** A store for one sitting, so that a key press redraws only the field and the figures it changes. */
export type Editor = StoreApi<Editing>;

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor needs the shift editor above it');
  return editor;
}

export function useEditing<Selected>(
  select: (editing: Editing) => Selected,
): Selected {
  return useStore(useEditor(), select);
}

const readings = new WeakMap<Editing, FormReading>();

export function useReading<Selected>(
  select: (reading: FormReading) => Selected,
): Selected {
  return useEditing(editing => {
    const reading =
      readings.get(editing) ?? readForm(editing.form, editing.stored);
    readings.set(editing, reading);
    return select(reading);
  });
}

export function useEditForm(): (
  edit: (form: ShiftForm, editing: Editing) => ShiftForm,
) => void {
  const editor = useEditor();
  return edit =>
    editor.setState(editing => ({ form: edit(editing.form, editing) }));
}
