import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/layout/Columns';
import { MetricTile } from '../../../components/ui/MetricTile';
import type { PlanSummary } from '../../../domain/import/planSummary';

/** Renders nothing when the import adds no revenue. */
export function NewSalesTiles({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  if (summary.newRevenue === 0) {
    return null;
  }
  return (
    <Columns>
      <MetricTile
        icon="cash-multiple"
        tone="blue"
        label={t('salesImport.review.newRevenue')}
        value={summary.newRevenue}
      />
      <MetricTile
        icon="percent-outline"
        tone="red"
        label={t('salesImport.review.newCharges')}
        value={summary.newCharges}
      />
    </Columns>
  );
}
