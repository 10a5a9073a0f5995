import { useState, type ReactNode } from 'react';
import { MAX_SYMBOL_LENGTH } from '../../../core/book/book';
import { useStores, useSymbol } from '../../../stores/stores';
import { Hint } from '../../../ui/components/Hint';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { Segmented } from '../../../ui/components/Segmented';
import { TextField } from '../../../ui/components/TextField';

const COMMON = ['$', '€', '£', '¥', 'kr', 'CHF'].map(value => ({
  value,
  label: value,
}));

function symbolError(symbol: string): string | undefined {
  if (symbol === '' || symbol.length > MAX_SYMBOL_LENGTH)
    return `A symbol has 1 to ${MAX_SYMBOL_LENGTH} characters`;
  return /[\d+-]/.test(symbol)
    ? "A symbol can't have digits or a sign"
    : undefined;
}

export function CurrencyChoice(): ReactNode {
  const { bookStore } = useStores();
  const symbol = useSymbol();
  // Text that isn't a symbol yet. The stored one stays in force meanwhile.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const error = unfinished !== null && symbolError(unfinished);

  function choose(typed: string): void {
    const currencySymbol = typed.trim();
    const usable = !symbolError(currencySymbol);
    setUnfinished(usable ? null : currencySymbol);
    if (usable) void bookStore.setPreferences({ currencySymbol });
  }

  return (
    <>
      <SectionLabel title="Currency" />
      <Segmented
        label="Common symbols"
        options={COMMON}
        value={symbol}
        onChange={choose}
      />
      <TextField
        label="Currency symbol"
        value={unfinished ?? symbol}
        invalid={Boolean(error)}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={choose}
        onBlur={() => setUnfinished(null)}
      />
      <Hint
        kind={error ? 'error' : 'note'}
        text={error || 'Only the symbol changes. Amounts are not converted.'}
      />
    </>
  );
}
