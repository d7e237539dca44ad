import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../domain/dates';
import type { Cents } from '../../domain/money';
import { DateField } from './DateField';
import { FieldMessage } from './FieldMessage';
import { MoneyField } from './MoneyField';
import { useField, type FieldBinding } from './useField';

interface AmountAndDateFieldsProps<Values extends FieldValues> extends FieldBinding<
  Values,
  Cents | null
> {
  label: string;
  dateName: FieldBinding<Values, IsoDate>['name'];
  today: IsoDate;
}

/** The top of every record form: the main amount, large, with the record's date beside it. */
export function AmountAndDateFields<Values extends FieldValues>({
  dateName,
  today,
  ...amountProps
}: AmountAndDateFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const dateBinding = {
    control: amountProps.control,
    name: dateName,
    errorValues: amountProps.errorValues,
  };
  const { error: dateError } = useField<Values, IsoDate>(dateBinding);
  return (
    <>
      <MoneyField
        {...amountProps}
        variant="hero"
        accessory={
          <DateField {...dateBinding} variant="chip" label={t('common.date')} today={today} />
        }
      />
      <FieldMessage error={dateError} />
    </>
  );
}
