import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/layout/Columns';
import { MetricTile } from '../../../components/ui/MetricTile';
import { computeMetric } from '../../../domain/insights';
import type { Period } from '../../../domain/periods';
import { useAppSelector } from '../../../state/hooks';
import { selectComparison } from '../../../state/selectors/insights';
import { MissingCostNotice } from '../../import/components/MissingCostNotice';
import { ChangeLine } from './ChangeLine';
import { ProfitCard } from './ProfitCard';

export function PeriodOverview({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const comparison = useAppSelector(state => selectComparison(state, period));
  const { current } = comparison;

  return (
    <>
      <ProfitCard period={period} comparison={comparison} />
      <MissingCostNotice saleCount={current.missingCostCount} />
      <Columns minColumnWidth={152}>
        <MetricTile
          icon="cash-multiple"
          tone="blue"
          label={t('insights.revenue')}
          value={computeMetric('revenue', current)}
        >
          <ChangeLine
            metric="revenue"
            comparison={comparison}
            caption={t('sales.count', { count: current.saleCount })}
          />
        </MetricTile>
        <MetricTile
          icon="tag-outline"
          tone="indigo"
          label={t('insights.averageSale')}
          value={computeMetric('averageSale', current)}
        >
          <ChangeLine
            metric="averageSale"
            comparison={comparison}
            caption={t('insights.perSale')}
          />
        </MetricTile>
      </Columns>
    </>
  );
}
