import type { ReactNode } from 'react';
import { Bar, CartesianChart } from 'victory-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import type { ValueAxis } from './valueAxis';

/** `center` and `width` are in columns: the first column spans 0 to 1. */
export interface ChartBar {
  center: number;
  width: number;
  value: number;
  color: ColorName;
}

interface ColumnBarsProps {
  /** In ascending order of `center`. A later bar covers an earlier one. */
  bars: readonly ChartBar[];
  columnCount: number;
  axis: ValueAxis;
}

/** The canvas of `ColumnChart`. It fills its parent. */
export function ColumnBars({ bars, columnCount, axis }: ColumnBarsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <CartesianChart
      data={bars.map(({ center, value }) => ({ center, value: value / axis.stepSize }))}
      xKey="center"
      yKeys={['value']}
      domain={{ x: [0, columnCount], y: axis.domain }}
      xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
      yAxis={[{ lineWidth: 0, tickValues: axis.domain, labelOffset: 0 }]}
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
