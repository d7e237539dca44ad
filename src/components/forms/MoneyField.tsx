import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MAX_CENTS, type Cents } from '../../domain/money';
import { formatMoney } from '../../i18n/formatters';
import { MoneyBox, type MoneyBoxProps } from './MoneyBox';
import { useField, type FieldBinding } from './useField';

type MoneyFieldProps<Values extends FieldValues> = FieldBinding<Values, Cents | null> &
  Omit<MoneyBoxProps, 'value' | 'error' | 'onChange'>;

export function MoneyField<Values extends FieldValues>({
  control,
  name,
  errorValues,
  onValueChange,
  ...props
}: MoneyFieldProps<Values>): ReactNode {
  return (
    <MoneyBox
      {...props}
      {...useField<Values, Cents | null>({
        control,
        name,
        errorValues: { maximum: formatMoney(MAX_CENTS), ...errorValues },
        onValueChange,
      })}
    />
  );
}
