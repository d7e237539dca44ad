import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import type { Colors } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PLOT_HEIGHT = 112;
const VALUE_LABEL_HEIGHT = 20;
const BAR_WIDTH_RATIO = 0.64;

export interface ChartColumn {
  key: string;
  value: number;
  axisLabel: string;
  /** Printed above the bar. */
  valueLabel?: string;
  /** The column's text alternative: its period and value. */
  accessibilityLabel: string;
}

interface ColumnChartProps {
  columns: readonly ChartColumn[];
  selectedKey: string | undefined;
  onSelect(key: string): void;
}

function getBarColor(colors: Colors, value: number, isSelected: boolean): string {
  if (value < 0) {
    return isSelected ? colors.danger : colors.redFill;
  }
  return isSelected ? colors.greenFill : colors.mutedGreenFill;
}

/** A bar chart. Labels and touch targets are native views over the canvas, so screen readers reach each column. */
export function ColumnChart({ columns, selectedKey, onSelect }: ColumnChartProps): ReactNode {
  const { colors } = useTheme();
  const data = useMemo(() => columns.map(({ value }, index) => ({ index, value })), [columns]);
  const maxValue = Math.max(1, ...data.map(({ value }) => value));
  const minValue = Math.min(0, ...data.map(({ value }) => value));
  const getBarTop = (value: number): number =>
    (PLOT_HEIGHT * (maxValue - Math.max(value, 0))) / (maxValue - minValue);

  return (
    <View>
      <View aria-hidden style={styles.plot}>
        <CartesianChart
          data={data}
          xKey="index"
          yKeys={['value']}
          domain={{ x: [-0.5, columns.length - 0.5], y: [minValue, maxValue] }}
          xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
          yAxis={[{ lineWidth: 0, tickValues: [minValue, maxValue], labelOffset: 0 }]}
        >
          {({ points, chartBounds }) => {
            const barWidth =
              ((chartBounds.right - chartBounds.left) / columns.length) * BAR_WIDTH_RATIO;
            const radius = Math.min(barWidth / 3, SPACING.sm);
            return columns.map(({ key, value }, index) => (
              <Bar
                key={key}
                points={points.value.slice(index, index + 1)}
                chartBounds={chartBounds}
                barWidth={barWidth}
                color={getBarColor(colors, value, key === selectedKey)}
                roundedCorners={{
                  topLeft: radius,
                  topRight: radius,
                  bottomLeft: 2,
                  bottomRight: 2,
                }}
              />
            ));
          }}
        </CartesianChart>
      </View>
      <View style={styles.columns}>
        {columns.map(column => {
          const isSelected = column.key === selectedKey;
          const labelProps = {
            variant: 'compact',
            align: 'center',
            color: isSelected ? 'text' : 'tertiary',
            weight: isSelected ? 'semibold' : 'regular',
          } as const;
          return (
            <Touchable
              key={column.key}
              aria-label={column.accessibilityLabel}
              onPress={() => onSelect(column.key)}
              style={styles.column}
            >
              <View style={[styles.barArea, { paddingTop: getBarTop(column.value) }]}>
                {column.valueLabel !== undefined && (
                  <Text {...labelProps}>{column.valueLabel}</Text>
                )}
              </View>
              <Text {...labelProps}>{column.axisLabel}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: VALUE_LABEL_HEIGHT,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT,
    pointerEvents: 'none',
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: 6 },
  barArea: { height: VALUE_LABEL_HEIGHT + PLOT_HEIGHT },
});
