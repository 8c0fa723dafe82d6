import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import { readAmount } from '@/shared/amountText';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** Holds an amount as it is typed. On leaving the field it is shown back formatted, so a misreading is seen. */
export function AmountField(props: TextFieldProps): ReactElement {
  const format = useFormat();
  const { institution } = useAccount();

  function tidy(): void {
    const reading = readAmount(props.value, format.language);
    if (reading.ok && format.money(reading.value) !== props.value) props.onChange(format.money(reading.value));
  }

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      maxLength={24}
      onBlur={tidy}
      trailing={<Text variant="caption">{institution.currency}</Text>}
      {...props}
    />
  );
}
