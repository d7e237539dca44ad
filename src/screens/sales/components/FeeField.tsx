import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '../../../components/forms/MoneyField';
import { PercentField } from '../../../components/forms/PercentField';
import type { FormControl } from '../../../components/forms/useField';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { formatBasisPoints } from '../../../domain/money';
import type { Sale } from '../../../domain/records';
import { computeFee } from '../../../domain/sale';
import { formatMoney } from '../../../i18n/formatters';
import { toPreviewAmounts, type SaleFormValues } from '../saleForm';

export function FeeField({
  control,
  onTypeChange,
}: {
  control: FormControl<SaleFormValues>;
  onTypeChange(feeType: Sale['feeType']): void;
}): ReactNode {
  const { t } = useTranslation();
  const amounts = useWatch({ control, compute: toPreviewAmounts });
  const options = [
    { value: 'percent', label: '%', accessibilityLabel: t('sales.form.feeAsPercent') },
    { value: 'amount', label: 'R$', accessibilityLabel: t('sales.form.feeAsAmount') },
  ] as const;
  const sharedProps = {
    control,
    label: t('sales.form.fee'),
    accessory: (
      <SegmentedControl
        isCompact
        label={t('sales.form.feeType')}
        options={options}
        value={amounts.feeType}
        onChange={onTypeChange}
      />
    ),
  };

  if (amounts.feeType === 'amount') {
    return <MoneyField {...sharedProps} name="feeAmount" />;
  }
  const hint = t('sales.form.feeHint', {
    percent: formatBasisPoints(amounts.feeValue),
    amount: formatMoney(computeFee(amounts)),
  });
  return (
    <PercentField
      {...sharedProps}
      name="feePercent"
      hint={computeFee(amounts) > 0 ? hint : undefined}
    />
  );
}
