import { DashPathEffect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';
import { Text } from '../../../components/ui/Text';
import { getMonthNumber, type Month } from '../../../domain/dates';
import type { Cents } from '../../../domain/money';
import type { CumulativePoint } from '../../../domain/tax/cumulativeRevenue';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';

export const PLOT_HEIGHT = 168;
/** Leaves room for the limit's label above the highest value, and for a dot on the lowest. */
const PADDING = { top: 24, bottom: 8 };
const INNER_HEIGHT = PLOT_HEIGHT - PADDING.top - PADDING.bottom;
/** Month numbers, with half a column at each end. */
const X_DOMAIN: [number, number] = [0.5, 12.5];
const GRID_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const DASH_INTERVALS = [5, 5];

export interface CumulativePlotProps {
  points: readonly CumulativePoint[];
  limit: Cents;
  selectedMonth: Month;
}

/** Draws the recorded revenue as an area, and the projection and the limit as dashed lines. */
export function CumulativePlot({ points, limit, selectedMonth }: CumulativePlotProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const totals = points.map(({ total }) => total);
  const minValue = Math.min(0, ...totals);
  const maxValue = Math.max(1, limit, ...totals);
  // victory-native widens any other y domain to round numbers, which would move the line away from its label.
  const toFraction = (value: Cents): number => (value - minValue) / (maxValue - minValue);
  const limitFraction = toFraction(limit);

  // The first row is the start of the year, so a month's row index is its month number.
  const data = [
    { x: X_DOMAIN[0], total: toFraction(0) },
    ...points.map(({ month, total }) => ({ x: getMonthNumber(month), total: toFraction(total) })),
    { x: X_DOMAIN[1], total: null },
  ].map(row => ({ ...row, limit: limitFraction }));
  const lastRecordedIndex = points.filter(({ isProjected }) => !isProjected).length;
  const selectedIndex = getMonthNumber(selectedMonth);

  return (
    <View aria-hidden style={styles.plot}>
      <CartesianChart
        data={data}
        xKey="x"
        yKeys={['total', 'limit']}
        padding={PADDING}
        domain={{ x: X_DOMAIN, y: [0, 1] }}
        xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
        yAxis={[
          { lineWidth: 0.5, lineColor: colors.border, tickValues: GRID_FRACTIONS, labelOffset: 0 },
        ]}
        // Unlike the children, these are not clipped where they touch the edge of the domain.
        renderOutside={({ points: series }) => {
          const selectedPoints = series.total.slice(selectedIndex, selectedIndex + 1);
          return (
            <>
              <Line points={series.limit} color={colors.red} strokeWidth={1.5}>
                <DashPathEffect intervals={DASH_INTERVALS} />
              </Line>
              <Line
                points={series.total.slice(lastRecordedIndex)}
                color={colors.tertiary}
                strokeWidth={2}
              >
                <DashPathEffect intervals={DASH_INTERVALS} />
              </Line>
              <Line
                points={series.total.slice(0, lastRecordedIndex + 1)}
                color={colors.primary}
                strokeWidth={2.5}
                strokeJoin="round"
              />
              <Scatter points={selectedPoints} radius={6} color={colors.primary} />
              <Scatter points={selectedPoints} radius={3} color={colors.surface} />
            </>
          );
        }}
      >
        {({ points: series, yScale }) => (
          <Area
            points={series.total.slice(0, lastRecordedIndex + 1)}
            y0={yScale(toFraction(0))}
            color={colors.greenFill}
            opacity={0.2}
          />
        )}
      </CartesianChart>
      <Text
        variant="compact"
        color="red"
        style={[
          styles.limitLabel,
          { bottom: PADDING.bottom + INNER_HEIGHT * limitFraction + SPACING.xs },
        ]}
      >
        {t('limits.chart.limit', { amount: formatMoney(limit) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', width: '100%', height: PLOT_HEIGHT, pointerEvents: 'none' },
  limitLabel: { position: 'absolute', left: SPACING.xs },
});
