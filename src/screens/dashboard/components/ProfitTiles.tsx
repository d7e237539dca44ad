import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { Columns } from '../../../components/layout/Columns';
import { MetricTile } from '../../../components/ui/MetricTile';
import { computeProfit, type Totals } from '../../../domain/totals';
import { useAppSelector } from '../../../state/hooks';
import { selectCurrentYear, selectToday } from '../../../state/selectors/session';
import { selectDayTotals, selectYearTotals } from '../../../state/selectors/totals';

export function ProfitTiles(): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const dayTotals = useAppSelector(state => selectDayTotals(state, selectToday(state)));
  const yearTotals = useAppSelector(state => selectYearTotals(state, selectCurrentYear(state)));

  function buildCaption({ otherExpenses, missingCostCount }: Totals): string {
    const expensesText = t('dashboard.expenses', { amount: formatMoney(otherExpenses) });
    return missingCostCount > 0 ? `${t('common.provisional')}\n${expensesText}` : expensesText;
  }

  return (
    <Columns>
      <MetricTile
        icon="white-balance-sunny"
        tone="green"
        label={t('dashboard.dayProfit')}
        value={computeProfit(dayTotals)}
        caption={buildCaption(dayTotals)}
      />
      <MetricTile
        icon="calendar-blank-outline"
        tone="indigo"
        label={t('dashboard.yearProfit')}
        value={computeProfit(yearTotals)}
        caption={buildCaption(yearTotals)}
      />
    </Columns>
  );
}
