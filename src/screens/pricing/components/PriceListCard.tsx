import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Badge } from '../../../components/ui/Badge';
import type { PriceList, PriceQuote } from '../../../domain/pricing';
import { computeNetProfit } from '../../../domain/sale';
import { formatMoney } from '../../../i18n/formatters';
import { buildChannelRowProps } from '../../channels/channelDisplay';
import { useStackNavigation } from '../../routes';
import { QuoteSheet } from './QuoteSheet';

export function PriceListCard({ priceList }: { priceList: PriceList }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [selectedQuote, setSelectedQuote] = useState<PriceQuote | null>(null);

  function openSaleForm({ channel, sale }: PriceQuote): void {
    setSelectedQuote(null);
    navigation.navigate('RecordForm', {
      kind: 'sales',
      product: { ...sale, channelId: channel.id },
    });
  }

  return (
    <>
      <ListCard>
        {priceList.quotes.map(quote => (
          <ListRow
            key={quote.channel.id}
            {...buildChannelRowProps(quote.channel, t)}
            value={formatMoney(quote.sale.grossValue)}
            valueCaption={t('sales.result.profit', {
              amount: formatMoney(computeNetProfit(quote.sale)),
            })}
            valueCaptionColor="green"
            onPress={() => setSelectedQuote(quote)}
          />
        ))}
        {priceList.unpriced.map(({ channel, reason }) => {
          const rowProps = buildChannelRowProps(channel, t);
          const reasonText = t(`pricing.unpriced.${reason}`);
          return (
            <ListRow
              key={channel.id}
              {...rowProps}
              aria-label={`${rowProps.title}, ${rowProps.subtitle}, ${reasonText}`}
              trailing={
                <Badge tone={reason === 'missingFee' ? 'amber' : 'red'} label={reasonText} />
              }
              onPress={() => navigation.navigate('ChannelForm', { channelId: channel.id })}
            />
          );
        })}
      </ListCard>
      {selectedQuote && (
        <QuoteSheet
          quote={selectedQuote}
          onRecordSale={() => openSaleForm(selectedQuote)}
          onClose={() => setSelectedQuote(null)}
        />
      )}
    </>
  );
}
