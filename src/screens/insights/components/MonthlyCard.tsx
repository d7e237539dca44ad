import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  ColumnChart,
  getPartOfTotalColors,
  type ChartColumn,
} from '../../../components/charts/ColumnChart';
import { Divider } from '../../../components/lists/Divider';
import { Text } from '../../../components/ui/Text';
import { getMonth, type Month } from '../../../domain/dates';
import type { Comparison } from '../../../domain/insights';
import {
  getPeriod,
  getYearEarlierMonth,
  isCompletePeriod,
  listChartMonths,
  type PeriodUnit,
} from '../../../domain/periods';
import { computeNetRevenue, computeProfit, type Totals } from '../../../domain/totals';
import { capitalizeText, formatCompactAmount } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectYearOverYear } from '../../../state/selectors/insights';
import { selectToday } from '../../../state/selectors/session';
import { ChartLegend, describeLegend, type LegendItem } from './ChartLegend';
import { InsightCard } from './InsightCard';

interface MonthlyCardProps {
  unit: PeriodUnit;
  month: Month;
  onSelect(month: Month): void;
}

function toBarValues(totals: Totals): { value: number; total: number } {
  return { value: computeProfit(totals), total: computeNetRevenue(totals) };
}

function listLegendItems(totals: Totals, series: keyof Comparison, t: TFunction): LegendItem[] {
  const { value, total } = toBarValues(totals);
  const colors = getPartOfTotalColors(value, series);
  const profitLabel = t(totals.missingCostCount > 0 ? 'common.provisional' : 'common.profit');
  return [
    { label: t('insights.revenue'), value: total, color: colors.total },
    { label: profitLabel, value, color: colors.value },
  ];
}

/** Revenue and profit by month, with the figures of the selected `month`. A year also shows the previous year's months. */
export function MonthlyCard({ unit, month, onSelect }: MonthlyCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useAppSelector(selectToday);
  const currentMonth = getMonth(today);
  const months = listChartMonths(unit, month, currentMonth);
  const comparisons = useAppSelector(
    state => months.filter(key => key <= currentMonth).map(key => selectYearOverYear(state, key)),
    shallowEqual,
  );
  const selected = useAppSelector(state => selectYearOverYear(state, month));
  const previousPeriod = getYearEarlierMonth(getPeriod('month', month, today));

  function buildColumn(key: Month, index: number): ChartColumn {
    const comparison = comparisons[index];
    const shortName = formatDate(key, 'shortMonth');
    const name = formatDate(key, 'monthYear');
    const axisLabel = unit === 'month' ? shortName : capitalizeText(shortName).charAt(0);
    if (!comparison) {
      return { key, axisLabel, value: 0, accessibilityLabel: name, isDisabled: true };
    }
    const { current, previous } = comparison;
    const column = {
      key,
      axisLabel,
      ...toBarValues(current),
      accessibilityLabel: `${name}, ${describeLegend(listLegendItems(current, 'current', t))}`,
    };
    return unit === 'month'
      ? { ...column, valueLabel: formatCompactAmount(column.total, t) }
      : { ...column, previous: previous ? toBarValues(previous) : undefined };
  }

  return (
    <InsightCard title={t('insights.byMonth')} periodName={formatDate(month, 'monthYear')}>
      <ColumnChart columns={months.map(buildColumn)} selectedKey={month} onSelect={onSelect} />
      <ChartLegend items={listLegendItems(selected.current, 'current', t)} />
      {unit === 'year' && selected.previous && (
        <>
          <Divider />
          <Text variant="note" weight="semibold" color="secondary">
            {t(
              isCompletePeriod(previousPeriod)
                ? 'insights.yearEarlier.complete'
                : 'insights.yearEarlier.sameDays',
              {
                month: formatDate(previousPeriod.endDate, 'monthYear'),
              },
            )}
          </Text>
          <ChartLegend items={listLegendItems(selected.previous, 'previous', t)} />
        </>
      )}
    </InsightCard>
  );
}
