import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../../components/icons';
import { Columns } from '../../../components/layout/Columns';
import { MetricTile } from '../../../components/ui/MetricTile';
import { sumRecoveries } from '../../../domain/refund';
import { useAppSelector } from '../../../state/hooks';
import { selectYearRefundCount } from '../../../state/selectors/refunds';
import { selectYearTotals } from '../../../state/selectors/totals';

export function RefundTiles({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const totals = useAppSelector(state => selectYearTotals(state, year));
  const refundCount = useAppSelector(state => selectYearRefundCount(state, year));
  return (
    <Columns>
      <MetricTile
        icon={CATEGORY_ICONS.refunds}
        tone="red"
        label={t('refunds.summary.refunded')}
        value={totals.refunds}
        caption={t('refunds.summary.count', { count: refundCount, year })}
      />
      <MetricTile
        icon="package-variant-closed-check"
        tone="green"
        label={t('refunds.summary.recovered')}
        value={sumRecoveries(totals)}
        caption={t('refunds.summary.recoveredCaption')}
      />
    </Columns>
  );
}
