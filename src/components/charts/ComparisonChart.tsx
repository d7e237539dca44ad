import {
  Circle,
  DashPathEffect,
  Line as SkiaLine,
  LinearGradient,
  vec,
} from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { Area, CartesianChart, Line, type PointsArray } from 'victory-native';
import { useTheme } from '../../theme/theme';

/** Keeps the marker of the first and last points inside the canvas. */
export const PLOT_INSET = 8;
const MARKER_RADIUS = 5;

/** Null leaves that series out at this index. */
interface ComparisonPoint {
  current: number | null;
  previous: number | null;
}

interface ComparisonChartProps {
  points: readonly ComparisonPoint[];
  selectedIndex: number;
  color: 'greenFill' | 'danger';
}

interface MarkerProps {
  point: PointsArray[number] | undefined;
  color: string;
  outlineColor: string;
}

function Marker({ point, color, outlineColor }: MarkerProps): ReactNode {
  if (typeof point?.y !== 'number') {
    return null;
  }
  return (
    <>
      <Circle cx={point.x} cy={point.y} r={MARKER_RADIUS + 2} color={outlineColor} />
      <Circle cx={point.x} cy={point.y} r={MARKER_RADIUS} color={color} />
    </>
  );
}

/** Draws a series as a filled line over a dashed previous series. It fills its parent. */
export function ComparisonChart({ points, selectedIndex, color }: ComparisonChartProps): ReactNode {
  const { colors } = useTheme();
  const data = useMemo(() => points.map((point, index) => ({ ...point, index })), [points]);
  const values = points.flatMap(({ current, previous }) => [current ?? 0, previous ?? 0]);
  const range: [number, number] = [Math.min(0, ...values), Math.max(1, ...values)];
  const lineColor = colors[color];

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={['current', 'previous']}
      domain={{ y: range }}
      domainPadding={PLOT_INSET}
      xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
      yAxis={[{ lineWidth: 0, tickValues: range, labelOffset: 0 }]}
    >
      {({ points: { current, previous }, chartBounds, xScale, yScale }) => {
        const { top, bottom, left, right } = chartBounds;
        const zeroY = yScale(0);
        const selectedX = xScale(selectedIndex);
        return (
          <>
            <SkiaLine
              p1={vec(left, zeroY)}
              p2={vec(right, zeroY)}
              color={colors.border}
              strokeWidth={1}
            />
            <SkiaLine
              p1={vec(selectedX, top)}
              p2={vec(selectedX, bottom)}
              color={colors.border}
              strokeWidth={1.5}
            />
            <Area points={current} y0={zeroY} curveType="monotoneX">
              <LinearGradient
                start={vec(0, top)}
                end={vec(0, bottom)}
                colors={[`${lineColor}70`, `${lineColor}0A`]}
              />
            </Area>
            <Line
              points={previous}
              curveType="monotoneX"
              color={colors.neutralFill}
              strokeWidth={2}
              strokeCap="round"
            >
              <DashPathEffect intervals={[2, 5]} />
            </Line>
            <Line
              points={current}
              curveType="monotoneX"
              color={lineColor}
              strokeWidth={3}
              strokeCap="round"
            />
            <Marker
              point={previous[selectedIndex]}
              color={colors.neutralFill}
              outlineColor={colors.surface}
            />
            <Marker
              point={current[selectedIndex]}
              color={lineColor}
              outlineColor={colors.surface}
            />
          </>
        );
      }}
    </CartesianChart>
  );
}
