import type { ReactNode } from 'react';
import { acceptAmountText } from '../../core/money/amountInput';
import { symbolPrefix } from '../../core/money/formatMoney';
import { useSymbol } from '../../stores/stores';
import { TextField, type TextFieldProps } from '../../ui/components/TextField';

/** An amount typed on the system keyboard, outside the shift editor. */
export function NumberField({
  prefix,
  onChangeText,
  ...field
}: TextFieldProps): ReactNode {
  const symbol = useSymbol();
  return (
    <TextField
      {...field}
      inputMode="decimal"
      enterKeyHint="done"
      prefix={prefix ?? symbolPrefix(symbol)}
      onChangeText={text => onChangeText?.(acceptAmountText(field.value, text))}
    />
  );
}
