import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/lists/Divider';
import { FigureRow } from '../../../components/lists/FigureRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { computeProfit, type Totals } from '../../../domain/totals';
import { formatMoney } from '../../../i18n/formatters';

interface ProfitSheetProps {
  title: string;
  totals: Totals;
  onClose(): void;
}

/** The calculation of the profit of `totals`, line by line. */
export function ProfitSheet({ title, totals, onClose }: ProfitSheetProps): ReactNode {
  const { t } = useTranslation();
  const profit = computeProfit(totals);
  const lines = [
    { label: t('sales.count', { count: totals.saleCount }), amount: totals.grossValue },
    { label: t('insights.figures.cost'), amount: -totals.cost },
    { label: t('expenses.categories.fees'), amount: -totals.fees },
    { label: t('expenses.categories.shipping'), amount: -totals.shipping },
    { label: t('expenses.categories.packaging'), amount: -totals.packaging },
    { label: t('expenses.categories.refunds'), amount: -totals.refunds },
    { label: t('insights.figures.recoveredCost'), amount: totals.recoveredCost },
    { label: t('insights.figures.recoveredFees'), amount: totals.recoveredFees },
  ];

  return (
    <Sheet title={title} onClose={onClose}>
      {lines
        .filter(({ amount }) => amount !== 0)
        .map(({ label, amount }) => (
          <FigureRow key={label} label={label} value={formatMoney(amount)} />
        ))}
      <Divider />
      <FigureRow
        isTotal
        color={profit < 0 ? 'red' : 'green'}
        label={t(profit < 0 ? 'sales.form.loss' : 'common.profit')}
        value={formatMoney(profit)}
      />
      <Button variant="neutral" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
