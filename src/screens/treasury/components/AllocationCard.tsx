import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Card } from '../../../components/ui/Card';
import { StackedBar } from '../../../components/ui/StackedBar';
import { Text } from '../../../components/ui/Text';
import type { Treasury } from '../../../domain/treasury';
import { formatMoney } from '../../../i18n/formatters';

/** Shows how the period's revenue divides among reserves, withdrawals and the free amount. */
export function AllocationCard({ treasury }: { treasury: Treasury }): ReactNode {
  const { t } = useTranslation();
  const segments = [
    { label: t('treasury.legend.restock'), value: treasury.restockReserve, color: 'blueFill' },
    { label: t('treasury.legend.expenses'), value: treasury.expenseReserve, color: 'redFill' },
    { label: t('treasury.legend.withdrawn'), value: treasury.withdrawals, color: 'neutralFill' },
    { label: t('treasury.legend.free'), value: treasury.withdrawableAmount, color: 'greenFill' },
  ] as const;

  return (
    <Card>
      <SplitRow>
        <Text variant="note" color="secondary">
          {t('treasury.netRevenue')}
        </Text>
        <Text variant="label" color={treasury.netRevenue < 0 ? 'red' : 'text'}>
          {formatMoney(treasury.netRevenue)}
        </Text>
      </SplitRow>
      <StackedBar
        hasLegend
        segments={segments}
        summary={segments.map(({ label, value }) => `${label} ${formatMoney(value)}`).join(', ')}
      />
    </Card>
  );
}
