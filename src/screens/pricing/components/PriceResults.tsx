import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormControl } from '../../../components/forms/useField';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { buildPriceList, sumUnitCosts } from '../../../domain/pricing';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveChannels } from '../../../state/selectors/channels';
import { ChannelsEmptyState } from '../../channels/components/ChannelsEmptyState';
import { useStackNavigation } from '../../routes';
import { pricingSchema, type PricingFormValues } from '../pricingForm';
import { BreakEvenCard } from './BreakEvenCard';
import { PriceListCard } from './PriceListCard';

export function PriceResults({ control }: { control: FormControl<PricingFormValues> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const channels = useAppSelector(selectActiveChannels);
  const { data: input } = pricingSchema.safeParse(useWatch({ control }));

  if (channels.length === 0) {
    return <ChannelsEmptyState />;
  }
  if (!input || sumUnitCosts(input.costs) === 0) {
    return (
      <EmptyState
        icon="calculator-variant-outline"
        title={t(input ? 'pricing.enterCost' : 'pricing.checkMargin')}
        message={t('pricing.marginExplanation')}
      />
    );
  }

  const priceList = buildPriceList(input.costs, channels, input.marginBasisPoints);
  const reasons = new Set(priceList.unpriced.map(({ reason }) => reason));
  return (
    <>
      <SectionTitle
        title={t('pricing.priceByChannel')}
        action={{ label: t('pricing.editFees'), onPress: () => navigation.navigate('Channels') }}
      />
      <PriceListCard priceList={priceList} />
      {reasons.has('marginTooHigh') && (
        <Notice tone="red" icon="alert-circle-outline" message={t('pricing.marginTooHighNote')} />
      )}
      {priceList.quotes.length > 0 && <BreakEvenCard quotes={priceList.quotes} />}
    </>
  );
}
