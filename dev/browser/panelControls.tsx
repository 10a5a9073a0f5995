import type { ReactNode } from 'react';

interface ReloadButtonProps {
  label: string;
  /** Runs before the page reloads. */
  onClick(): Promise<void> | void;
}

export function ReloadButton({ label, onClick }: ReloadButtonProps): ReactNode {
  async function handleClick(): Promise<void> {
    await onClick();
    location.reload();
  }
  return (
    <button type="button" onClick={() => void handleClick()}>
      {label}
    </button>
  );
}

interface DropdownProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

export function Dropdown<Value extends string | number>({
  label,
  values,
  value,
  onChange,
}: DropdownProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event =>
          onChange(values[event.target.selectedIndex] ?? value)
        }
      >
        {values.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
