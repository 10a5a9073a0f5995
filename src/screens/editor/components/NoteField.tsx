import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { focusField } from '../../../core/editor/editing';
import { useKeepInView } from '../../../ui/components/FormScroll';
import { Hint } from '../../../ui/components/Hint';
import { FIELD_SIDES, TextField } from '../../../ui/components/TextField';
import { estimateLineCount } from '../../../ui/textWidth';
import { useTheme, useViewport } from '../../../ui/theme';
import {
  useEditForm,
  useEditing,
  useEditor,
  useReading,
} from '../hooks/editorContext';

const PROMPT = 'Section, weather, big parties…';
const MOST_LINES = 5;

export function NoteField(): ReactNode {
  const editor = useEditor();
  const editForm = useEditForm();
  const keepInView = useKeepInView();
  const { type } = useTheme();
  const room = useViewport().contentWidth - FIELD_SIDES;
  const input = useRef<TextInput>(null);
  const note = useEditing(({ form }) => form.note);
  const error = useReading(({ errors }) => errors.note);
  const lines = (note || PROMPT)
    .split('\n')
    .reduce((sum, line) => sum + estimateLineCount(line, type.body, room), 0);
  return (
    <>
      <TextField
        ref={input}
        multiline
        numberOfLines={Math.min(lines, MOST_LINES)}
        textAlignVertical="top"
        label="Note"
        variant="body"
        placeholder={PROMPT}
        value={note}
        invalid={Boolean(error)}
        onChangeText={text => editForm(form => ({ ...form, note: text }))}
        onFocus={() => {
          editor.setState(editing => focusField(editing, null));
          keepInView(input.current);
        }}
      />
      <Hint kind="error" text={error} />
    </>
  );
}
