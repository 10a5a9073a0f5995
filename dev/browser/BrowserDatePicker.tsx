import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../src/services/services';

function open(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePicker({
  visible,
  mode,
  title,
  value,
  onClose,
  onPick,
}: DatePickerProps): ReactNode {
  if (!visible) return null;
  return (
    <dialog ref={open} aria-label={`Pick a ${mode}`} onClose={onClose}>
      <form
        onSubmit={event => {
          event.preventDefault();
          const picked =
            event.currentTarget.querySelector('input')?.value ?? value;
          onClose();
          onPick(picked);
        }}
      >
        <h2>{title}</h2>
        <input
          required
          aria-label={title}
          type={mode}
          defaultValue={value}
          max={mode === 'date' ? '9999-12-31' : undefined}
        />
        <button type="submit">Confirm</button>
        <button type="button" onClick={onClose}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
