import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/layout/Columns';
import { MetricTile } from '../../../components/ui/MetricTile';
import { computeProfit, type Totals } from '../../../domain/totals';
import { formatMoney } from '../../../i18n/formatters';

export function SalesTiles({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const hasRefunds = totals.refunds > 0;
  return (
    <Columns>
      <MetricTile
        icon="cash-multiple"
        tone="blue"
        label={t('sales.count', { count: totals.saleCount })}
        value={totals.grossValue}
        caption={
          hasRefunds
            ? t('sales.refundedAmount', { amount: formatMoney(totals.refunds) })
            : undefined
        }
      />
      <MetricTile
        icon="trending-up"
        tone="green"
        label={t(totals.missingCostCount > 0 ? 'common.provisional' : 'common.profit')}
        value={computeProfit(totals)}
        caption={hasRefunds ? t('sales.afterRefunds') : undefined}
      />
    </Columns>
  );
}
