import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityField } from '../../../components/forms/ActivityField';
import { AmountAndDateFields } from '../../../components/forms/AmountAndDateFields';
import { CheckboxField } from '../../../components/forms/CheckboxField';
import { TextField } from '../../../components/forms/TextField';
import type { FormControl } from '../../../components/forms/useField';
import { Card } from '../../../components/ui/Card';
import type { Cents } from '../../../domain/money';
import { formatMoney } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectMode } from '../../../state/selectors/profile';
import { selectToday } from '../../../state/selectors/session';
import type { SaleAutofill } from '../hooks/useSaleAutofill';
import type { SaleFormValues } from '../saleForm';
import { ProductSuggestions } from './ProductSuggestions';

interface SaleMainFieldsProps {
  control: FormControl<SaleFormValues>;
  autofill: SaleAutofill;
  refundedAmount: Cents;
  hasSuggestions: boolean;
}

export function SaleMainFields({
  control,
  autofill,
  refundedAmount,
  hasSuggestions,
}: SaleMainFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const mode = useAppSelector(selectMode);
  const [description, activity] = useWatch({ control, name: ['description', 'activity'] });
  const subject = activity === 'service' ? 'service' : 'goods';

  return (
    <Card>
      <AmountAndDateFields
        control={control}
        name="grossValue"
        dateName="date"
        label={t('sales.form.grossValue')}
        today={today}
        errorValues={{ amount: formatMoney(refundedAmount) }}
      />
      <TextField
        control={control}
        name="description"
        label={t(`sales.form.description.${subject}`)}
        placeholder={t(`sales.form.descriptionExample.${subject}`)}
      />
      {hasSuggestions && (
        <ProductSuggestions query={description} onSelect={autofill.selectProduct} />
      )}
      <ActivityField control={control} name="activity">
        <CheckboxField control={control} name="hasInvoice" label={t('common.withInvoice')} />
        {mode === 'CPF' && (
          <CheckboxField control={control} name="isFromCompany" label={t('common.fromCompany')} />
        )}
      </ActivityField>
    </Card>
  );
}
