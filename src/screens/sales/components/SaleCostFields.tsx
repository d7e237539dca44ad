import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '../../../components/forms/MoneyField';
import type { FormControl } from '../../../components/forms/useField';
import { Columns } from '../../../components/layout/Columns';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { RadioChips } from '../../../components/ui/RadioChips';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveChannels } from '../../../state/selectors/channels';
import type { SaleAutofill } from '../hooks/useSaleAutofill';
import type { SaleFormValues } from '../saleForm';
import { FeeField } from './FeeField';
import { QuantityField } from './QuantityField';
import { UnitPriceHint } from './UnitPriceHint';

export function SaleCostFields({
  control,
  autofill,
}: {
  control: FormControl<SaleFormValues>;
  autofill: SaleAutofill;
}): ReactNode {
  const { t } = useTranslation();
  const channels = useAppSelector(selectActiveChannels);
  const [channelId, activity, shipping, packaging, isCostUnknown] = useWatch({
    control,
    name: ['channelId', 'activity', 'shipping', 'packaging', 'isCostUnknown'],
  });
  const [isDeliveryOpened, setIsDeliveryOpened] = useState(false);
  const openDeliveryFields = (): void => setIsDeliveryOpened(true);
  // A hidden field must never hold an amount.
  const hasDeliveryFields =
    activity !== 'service' || isDeliveryOpened || shipping !== null || packaging !== null;

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('sales.form.costs')}
      </Text>
      {channels.length > 0 && (
        <RadioChips
          options={channels.map(({ id, name }) => ({ value: id, label: name }))}
          value={channelId}
          onPress={autofill.toggleChannel}
        />
      )}
      <Columns minColumnWidth={140}>
        <QuantityField control={control} />
        <MoneyField
          control={control}
          name="unitCost"
          label={t('common.unitCost')}
          {...(isCostUnknown && { placeholder: t('common.notEntered') })}
        />
      </Columns>
      <UnitPriceHint control={control} />
      <FeeField control={control} onTypeChange={autofill.changeFeeType} />
      {hasDeliveryFields ? (
        <Columns>
          <MoneyField
            control={control}
            name="shipping"
            label={t('expenses.categories.shipping')}
            onValueChange={openDeliveryFields}
          />
          <MoneyField
            control={control}
            name="packaging"
            label={t('expenses.categories.packaging')}
            onValueChange={openDeliveryFields}
            isLast
          />
        </Columns>
      ) : (
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('sales.form.addDelivery')}
          onPress={openDeliveryFields}
        />
      )}
    </Card>
  );
}
