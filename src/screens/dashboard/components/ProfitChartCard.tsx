import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { AmountsHiddenContext, useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { listMonths, shiftMonth } from '../../../domain/dates';
import { formatCompactAmount } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { computeProfit } from '../../../domain/totals';
import { useAppSelector } from '../../../state/hooks';
import { selectCurrentMonth } from '../../../state/selectors/session';
import { selectMonthTotals } from '../../../state/selectors/totals';
import { useStackNavigation } from '../../routes';

const MONTH_COUNT = 6;

export function ProfitChartCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatMoney = useMoneyFormat();
  const amountsHidden = useContext(AmountsHiddenContext);
  const navigation = useStackNavigation();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const months = listMonths(shiftMonth(currentMonth, 1 - MONTH_COUNT), currentMonth);
  const profits = useAppSelector(
    state => months.map(month => computeProfit(selectMonthTotals(state, month))),
    shallowEqual,
  );

  const columns = months.map((month, index) => {
    const profit = profits[index] ?? 0;
    return {
      key: month,
      value: profit,
      axisLabel: formatDate(month, 'shortMonth'),
      valueLabel: amountsHidden ? undefined : formatCompactAmount(profit, t),
      accessibilityLabel: `${formatDate(month, 'monthYear')}: ${formatMoney(profit)}`,
    };
  });

  return (
    <Card>
      <SplitRow>
        <Text role="heading" variant="heading">
          {t('dashboard.chartTitle')}
        </Text>
        <Text variant="caption" color="tertiary">
          {t('dashboard.chartUnit')}
        </Text>
      </SplitRow>
      <ColumnChart
        columns={columns}
        selectedKey={currentMonth}
        onSelect={month => navigation.navigate('Insights', { month })}
      />
      <Button
        variant="tonal"
        size="small"
        icon="chart-line"
        label={t('dashboard.openInsights')}
        onPress={() => navigation.navigate('Insights', { month: currentMonth })}
      />
    </Card>
  );
}
