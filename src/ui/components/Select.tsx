import { useState, type ReactNode } from 'react';
import { Chip, type ChipTone } from './Chip';
import type { ChoiceProps } from './choice';
import { RadioList } from './RadioList';
import { Sheet } from './Sheet';

/** A chip that shows the chosen option and opens the others in a sheet. */
export function Select<Value>({
  tone,
  ...choice
}: ChoiceProps<Value> & { tone?: ChipTone }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(option => option.value === choice.value);
  const shown = chosen?.label ?? 'Choose';
  return (
    <>
      <Chip
        opensMenu
        tone={tone}
        label={shown}
        dot={chosen?.dot}
        aria-label={`${choice.label}, ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={choice.label} onClose={() => setOpen(false)}>
          <RadioList
            {...choice}
            onChange={value => {
              setOpen(false);
              choice.onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
