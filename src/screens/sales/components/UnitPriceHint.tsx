import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import type { FormControl } from '../../../components/forms/useField';
import { computeUnitPrice } from '../../../domain/sale';
import { formatMoney } from '../../../i18n/formatters';
import { toPreviewAmounts, type SaleFormValues } from '../saleForm';

/** Shows the price per unit, so that a unit price typed as the total is noticed. */
export function UnitPriceHint({ control }: { control: FormControl<SaleFormValues> }): ReactNode {
  const { t } = useTranslation();
  const amounts = useWatch({ control, compute: toPreviewAmounts });
  if (amounts.quantity <= 1 || amounts.grossValue === 0) {
    return null;
  }
  return (
    <FieldMessage
      hint={t('sales.form.unitPriceHint', {
        total: formatMoney(amounts.grossValue),
        unitPrice: formatMoney(computeUnitPrice(amounts)),
      })}
    />
  );
}
