import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChartScrubber } from '../../../components/charts/ChartScrubber';
import { ComparisonChart } from '../../../components/charts/ComparisonChart';
import { Text } from '../../../components/ui/Text';
import type { IsoDate } from '../../../domain/dates';
import { getCalendarEnd, getStartMonth, type Period } from '../../../domain/periods';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectProfitTrend, type TrendPoint } from '../../../state/selectors/insights';
import { ChartLegend, describeLegend, type LegendItem } from './ChartLegend';

const DATE_STYLES = {
  month: { axis: 'shortDayMonth', legend: 'shortDayMonth' },
  year: { axis: 'shortMonth', legend: 'numeric' },
} as const;

interface ProfitTrendProps {
  period: Period;
  color: 'greenFill' | 'danger';
}

/** The cumulative profit of `period` against the previous period, with the figures of the touched date. */
export function ProfitTrend({ period, color }: ProfitTrendProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const trend = useAppSelector(state => selectProfitTrend(state, period));
  const [touchedPoint, setTouchedPoint] = useState<TrendPoint>();
  const chartPoints = useMemo(
    () =>
      trend.map(({ profit, previousProfit }) => ({ current: profit, previous: previousProfit })),
    [trend],
  );
  const dateStyles = DATE_STYLES[period.unit];
  const selectedPoint =
    trend.find(point => point === touchedPoint) ??
    trend.find(({ date }) => date === period.endDate);
  if (!selectedPoint) {
    throw new Error(`trend has no point for period.endDate ${period.endDate}`);
  }
  const selectedIndex = trend.indexOf(selectedPoint);

  const describeDate = (date: IsoDate): string =>
    t('insights.trend.through', { date: formatDate(date, dateStyles.legend) });
  const legendItems: LegendItem[] = [
    { label: describeDate(selectedPoint.date), value: selectedPoint.profit, color },
  ];
  if (selectedPoint.previousProfit !== null) {
    legendItems.push({
      label: describeDate(selectedPoint.previousDate),
      value: selectedPoint.previousProfit,
      color: 'neutralFill',
    });
  }

  return (
    <>
      <View>
        <ChartScrubber
          label={t('insights.trend.label')}
          valueText={describeLegend(legendItems)}
          pointCount={trend.length}
          selectedIndex={selectedIndex}
          onSelect={index => setTouchedPoint(trend[index])}
        >
          <ComparisonChart points={chartPoints} selectedIndex={selectedIndex} color={color} />
        </ChartScrubber>
        <View aria-hidden style={styles.axis}>
          <Text variant="compact" weight="regular" color="tertiary">
            {formatDate(getStartMonth(period), dateStyles.axis)}
          </Text>
          <Text variant="compact" weight="regular" color="tertiary">
            {t('insights.trend.label')}
          </Text>
          <Text variant="compact" weight="regular" color="tertiary">
            {formatDate(getCalendarEnd(period.unit, getStartMonth(period)), dateStyles.axis)}
          </Text>
        </View>
      </View>
      <ChartLegend items={legendItems} />
    </>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
