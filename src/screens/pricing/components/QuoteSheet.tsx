import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/lists/Divider';
import { FigureRow } from '../../../components/lists/FigureRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Amount } from '../../../components/ui/Amount';
import { Button } from '../../../components/ui/Button';
import type { PriceQuote } from '../../../domain/pricing';
import { computeCost, computeFee, computeNetProfit } from '../../../domain/sale';
import { formatMoney } from '../../../i18n/formatters';

interface QuoteSheetProps {
  quote: PriceQuote;
  onRecordSale(): void;
  onClose(): void;
}

export function QuoteSheet({ quote, onRecordSale, onClose }: QuoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { channel, sale } = quote;
  return (
    <Sheet title={channel.name} onClose={onClose}>
      <Amount cents={sale.grossValue} variant="display" />
      <FigureRow label={t('pricing.unitCost')} value={formatMoney(-computeCost(sale))} />
      <FigureRow label={t('pricing.channelFee')} value={formatMoney(-computeFee(sale))} />
      <FigureRow label={t('expenses.categories.shipping')} value={formatMoney(-sale.shipping)} />
      <FigureRow label={t('expenses.categories.packaging')} value={formatMoney(-sale.packaging)} />
      <Divider />
      <FigureRow
        isTotal
        color="green"
        label={t('common.profit')}
        value={formatMoney(computeNetProfit(sale))}
      />
      <Button label={t('pricing.recordSale')} onPress={onRecordSale} />
      <Button variant="neutral" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
