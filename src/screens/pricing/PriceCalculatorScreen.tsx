import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '../../components/forms/MoneyField';
import { PercentField } from '../../components/forms/PercentField';
import { Columns } from '../../components/layout/Columns';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Card } from '../../components/ui/Card';
import { PriceResults } from './components/PriceResults';
import { DEFAULT_PRICING_VALUES, pricingSchema } from './pricingForm';

export function PriceCalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const { control } = useForm({
    mode: 'onChange',
    defaultValues: DEFAULT_PRICING_VALUES,
    resolver: zodResolver(pricingSchema),
  });

  return (
    <StackScreen title={t('pricing.title')} subtitle={t('pricing.subtitle')}>
      <ScrollBody>
        <Card>
          <Columns>
            <MoneyField control={control} name="unitCost" label={t('pricing.unitCost')} />
            <MoneyField
              control={control}
              name="packaging"
              label={t('expenses.categories.packaging')}
            />
          </Columns>
          <Columns>
            <MoneyField
              control={control}
              name="shipping"
              label={t('expenses.categories.shipping')}
            />
            <PercentField
              control={control}
              name="marginPercent"
              label={t('pricing.margin')}
              isLast
            />
          </Columns>
        </Card>
        <PriceResults control={control} />
      </ScrollBody>
    </StackScreen>
  );
}
