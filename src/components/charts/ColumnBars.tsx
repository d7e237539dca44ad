import type { ReactNode } from 'react';
import { Bar, CartesianChart } from 'victory-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';

/** `center` and `width` are in columns: the first column spans 0 to 1. */
export type ChartBar = { center: number; width: number; value: number; color: ColorName };

interface ColumnBarsProps {
  /** In ascending order of `center`. A later bar covers an earlier one. */
  bars: ChartBar[];
  columnCount: number;
  valueRange: [number, number];
}

/** The canvas of `ColumnChart`. It fills its parent. */
export function ColumnBars({ bars, columnCount, valueRange }: ColumnBarsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <CartesianChart
      data={bars}
      xKey="center"
      yKeys={['value']}
      domain={{ x: [0, columnCount], y: valueRange }}
      xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
      yAxis={[{ lineWidth: 0, tickValues: valueRange, labelOffset: 0 }]}
    >
      {({ points, chartBounds, xScale }) =>
        bars.map(({ width, color }, index) => {
          const barWidth = xScale(width) - xScale(0);
          const radius = Math.min(barWidth / 3, SPACING.sm);
          return (
            <Bar
              key={index}
              points={points.value.slice(index, index + 1)}
              chartBounds={chartBounds}
              barWidth={barWidth}
              color={colors[color]}
              roundedCorners={{ topLeft: radius, topRight: radius, bottomLeft: 2, bottomRight: 2 }}
            />
          );
        })
      }
    </CartesianChart>
  );
}
