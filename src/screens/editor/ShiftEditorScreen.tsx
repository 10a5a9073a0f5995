import { useEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { workingDay } from '../../core/dates/day';
import { startEditing } from '../../core/editor/editing';
import type { ScreenProps } from '../../features/routes';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/stores';
import { FormScroll } from '../../ui/components/FormScroll';
import { Screen } from '../../ui/components/Screen';
import { AmountFields } from './components/AmountFields';
import { Dock } from './components/Dock';
import { DraftNotice } from './components/DraftNotice';
import { EditorHeader } from './components/EditorHeader';
import { JobPicker } from './components/JobPicker';
import { NoteField } from './components/NoteField';
import { ShiftTypeChoice } from './components/ShiftTypeChoice';
import { StoredShiftActions } from './components/StoredShiftActions';
import { TimeFields } from './components/TimeFields';
import { UsualTimes } from './components/UsualTimes';
import { createEditorActions } from './editorActions';
import { EditorContext } from './hooks/editorContext';

export function ShiftEditorScreen({
  route,
  navigation,
}: ScreenProps<'ShiftEditor'>): ReactNode {
  const stores = useStores();
  const { clock, newId } = useServices();
  const [editor] = useState(() =>
    createStore(() =>
      startEditing(stores.bookStore.getState().book, route.params, {
        newId: newId(),
        workingDay: workingDay(clock.now()),
        jobFilter: stores.viewStore.getState().jobFilter,
      }),
    ),
  );
  const [actions] = useState(() =>
    createEditorActions(editor, stores, clock, navigation),
  );
  useEffect(() => actions.connect(), [actions]);

  return (
    <EditorContext value={editor}>
      <Screen bottom="hero" footer={<Dock onSave={actions.save} />}>
        <FormScroll header={<EditorHeader />}>
          <DraftNotice />
          <JobPicker />
          <AmountFields />
          <UsualTimes />
          <TimeFields />
          <ShiftTypeChoice />
          <NoteField />
          <StoredShiftActions actions={actions} />
        </FormScroll>
      </Screen>
    </EditorContext>
  );
}
