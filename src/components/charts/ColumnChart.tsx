import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { Text } from '../ui/Text';
import { ColumnBars, type ChartBar } from './ColumnBars';
import { buildValueAxis } from './valueAxis';

const PLOT_HEIGHT = 112;
const VALUE_LABEL_HEIGHT = 20;
/** Fractions of a column's width. */
const SINGLE_BAR_WIDTH = 0.64;
const PAIRED_BAR_WIDTH = 0.36;
const PAIR_OFFSET = 0.2;

type Series = 'current' | 'previous';

interface PartOfTotal {
  value: number;
  /** Drawn as a paler bar behind `value`. */
  total: number;
}

export interface ChartColumn extends Partial<PartOfTotal> {
  key: string;
  value: number;
  /** Drawn in gray, to the left of a column that has a `total`. */
  previous?: PartOfTotal;
  axisLabel: string;
  /** Printed above the bar. */
  valueLabel?: string;
  /** The column's text alternative: its period and value. */
  accessibilityLabel: string;
  isDisabled?: boolean;
}

interface ColumnChartProps {
  columns: readonly ChartColumn[];
  selectedKey: string | undefined;
  onSelect(key: string): void;
}

/** Returns the colors of a column that has a `total`, for its bars and its legend. */
export function getPartOfTotalColors(
  value: number,
  series: Series,
): Record<keyof PartOfTotal, ColorName> {
  return series === 'previous'
    ? { total: 'border', value: 'neutralFill' }
    : { total: 'mutedGreenFill', value: getBarColor(value, true) };
}

function getBarColor(value: number, isStrong: boolean): ColorName {
  if (value < 0) {
    return isStrong ? 'danger' : 'redFill';
  }
  return isStrong ? 'greenFill' : 'mutedGreenFill';
}

function listPartOfTotalBars(
  { value, total }: PartOfTotal,
  series: Series,
  center: number,
  width: number,
): ChartBar[] {
  const colors = getPartOfTotalColors(value, series);
  return [
    { center, width, value: total, color: colors.total },
    { center, width, value, color: colors.value },
  ];
}

function listBars(columns: readonly ChartColumn[], selectedKey: string | undefined): ChartBar[] {
  const isPaired = columns.some(column => column.previous);
  return columns.flatMap(({ key, value, total, previous = { value: 0, total: 0 } }, index) => {
    const center = index + 0.5;
    if (total === undefined) {
      return {
        center,
        width: SINGLE_BAR_WIDTH,
        value,
        color: getBarColor(value, key === selectedKey),
      };
    }
    if (!isPaired) {
      return listPartOfTotalBars({ value, total }, 'current', center, SINGLE_BAR_WIDTH);
    }
    return [
      ...listPartOfTotalBars(previous, 'previous', center - PAIR_OFFSET, PAIRED_BAR_WIDTH),
      ...listPartOfTotalBars({ value, total }, 'current', center + PAIR_OFFSET, PAIRED_BAR_WIDTH),
    ];
  });
}

/** A bar chart. Labels and touch targets are native views over the canvas, so screen readers reach each column. */
export function ColumnChart({ columns, selectedKey, onSelect }: ColumnChartProps): ReactNode {
  const styles = useStyles();
  const bars = listBars(columns, selectedKey);
  const axis = buildValueAxis(bars.map(({ value }) => value));
  const [minStep, maxStep] = axis.domain;
  const getBarTop = ({ value, total = 0 }: ChartColumn): number =>
    (PLOT_HEIGHT * (maxStep - Math.max(value, total, 0) / axis.stepSize)) / (maxStep - minStep);

  return (
    <View>
      <View aria-hidden style={styles.plot}>
        <ColumnBars bars={bars} columnCount={columns.length} axis={axis} />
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
            <View key={column.key} style={styles.column}>
              <View aria-hidden style={[styles.barArea, { paddingTop: getBarTop(column) }]}>
                {column.valueLabel !== undefined && (
                  <Text {...labelProps}>{column.valueLabel}</Text>
                )}
              </View>
              <View aria-hidden style={[styles.axisLabel, isSelected && styles.selectedAxisLabel]}>
                <Text {...labelProps} color={isSelected ? 'green' : 'tertiary'}>
                  {column.axisLabel}
                </Text>
              </View>
              <Pressable
                role="button"
                aria-label={column.accessibilityLabel}
                disabled={column.isDisabled}
                onPress={() => onSelect(column.key)}
                style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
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
  axisLabel: {
    width: '100%',
    maxWidth: 44,
    alignSelf: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
  selectedAxisLabel: { backgroundColor: colors.greenTint },
  pressed: { backgroundColor: colors.surface, opacity: 0.4 },
}));
