import { memo, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';
import {
  focusField,
  focusNext,
  shownText,
  typeText,
} from '../../../core/editor/editing';
import { usesDefaultTipOut } from '../../../core/editor/readForm';
import {
  FIELD_NAMES,
  type AmountField,
  type ShiftForm,
} from '../../../core/editor/shiftForm';
import { symbolPrefix } from '../../../core/money/formatMoney';
import { useSymbol } from '../../../stores/stores';
import { useKeepInView } from '../../../ui/components/FormScroll';
import { TextField } from '../../../ui/components/TextField';
import type { TextVariant } from '../../../ui/tokens';
import { useEditing, useEditor, useReading } from '../hooks/editorContext';

export function shortLabel(form: ShiftForm, field: AmountField): string {
  const { mode, value } = form.tipOutRule;
  if (
    field === 'tipOut' &&
    usesDefaultTipOut(form) &&
    mode !== 'fixed' &&
    value > 0
  )
    return `Tip out ${value}%`;
  return field === 'hourlyRate' ? 'Rate' : FIELD_NAMES[field];
}

interface Props {
  field: AmountField;
  variant: TextVariant;
  width: number;
}

/** A real text input under our keypad, so hardware keyboards, paste and screen readers work in it. */
export const AmountInput = memo(function AmountInput({
  field,
  variant,
  width,
}: Props): ReactNode {
  const editor = useEditor();
  const keepInView = useKeepInView();
  const symbol = useSymbol();
  const input = useRef<TextInput>(null);
  const text = useEditing(editing => shownText(editing, field));
  const label = useEditing(({ form }) => shortLabel(form, field));
  const invalid = useReading(({ errors }) => field in errors);
  const whileActive = useEditing(editing =>
    editing.active === field ? editing : null,
  );
  const active = whileActive !== null;

  // Runs after every change, since a browser moves focus to whichever key or chip was tapped.
  useEffect(() => {
    if (whileActive) input.current?.focus();
    else if (input.current?.isFocused()) input.current.blur();
  }, [whileActive]);

  useEffect(() => {
    if (active) keepInView(input.current);
  }, [active, width, keepInView]);

  const isAppending = whileActive?.replacing === false;
  useEffect(() => {
    if (!isAppending) return;
    // When selected text is replaced through `value`, iOS leaves the caret at index 0.
    const { length } = shownText(editor.getState(), field);
    input.current?.setSelection?.(length, length);
  }, [isAppending, editor, field]);

  function handleFocus(): void {
    const wasNoteFocused =
      editor.getState().active === null && Keyboard.isVisible();
    editor.setState(editing => focusField(editing, field));
    if (Platform.OS === 'android' && wasNoteFocused) {
      // Android hides the system keyboard only on an explicit blur.
      input.current?.blur();
      input.current?.focus();
    }
  }

  return (
    <TextField
      ref={input}
      label={label}
      aria-label={FIELD_NAMES[field]}
      value={text}
      prefix={field === 'hours' ? '' : symbolPrefix(symbol)}
      variant={variant}
      active={active}
      invalid={invalid}
      fitWidth={width}
      style={{ width }}
      inputMode="decimal"
      showSoftInputOnFocus={false}
      blurOnSubmit={false}
      selection={
        whileActive?.replacing ? { start: 0, end: text.length } : undefined
      }
      // On iOS the mount effect runs before the view has a window; only autoFocus waits for one.
      autoFocus={active}
      onFocus={handleFocus}
      onChangeText={typed =>
        editor.setState(editing => typeText(editing, field, typed))
      }
      onSubmitEditing={() => editor.setState(focusNext)}
    />
  );
});
