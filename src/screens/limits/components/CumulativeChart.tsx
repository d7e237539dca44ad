import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredWidth } from '../../../components/hooks/useMeasuredWidth';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { listYearMonths, type Month } from '../../../domain/dates';
import type { CumulativePoint } from '../../../domain/tax/cumulativeRevenue';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { SPACING } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';
import { CumulativePlot, PLOT_HEIGHT, type CumulativePlotProps } from './CumulativePlot';

/** A narrower chart labels each month with its initial. */
const MIN_WIDTH_FOR_MONTH_NAMES = 310;

interface CumulativeChartProps extends CumulativePlotProps {
  year: number;
  /** Returns a point's text alternative. */
  describePoint(point: CumulativePoint): string;
  onSelect(month: Month): void;
}

/** A year's cumulative revenue against its limit. Each month is a native control, so screen readers reach it. */
export function CumulativeChart({
  year,
  describePoint,
  onSelect,
  ...plotProps
}: CumulativeChartProps): ReactNode {
  const { formatDate } = useDateFormat();
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const isNarrow = width !== null && width < MIN_WIDTH_FOR_MONTH_NAMES;

  function renderColumn(month: Month, index: number): ReactNode {
    const point = plotProps.points[index];
    const isSelected = month === plotProps.selectedMonth;
    const monthName = formatDate(month, 'shortMonth');
    return (
      <View key={month} style={[styles.column, isSelected && styles.selected]}>
        <Text
          aria-hidden
          variant="compact"
          align="center"
          color={isSelected ? 'text' : 'tertiary'}
          weight={isSelected ? 'semibold' : 'regular'}
        >
          {isNarrow ? monthName.charAt(0).toUpperCase() : monthName}
        </Text>
        {point && (
          <Touchable
            aria-label={describePoint(point)}
            onPress={() => onSelect(month)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.chart} onLayout={handleLayout}>
      {listYearMonths(year).map(renderColumn)}
      <CumulativePlot {...plotProps} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, paddingTop: PLOT_HEIGHT, paddingBottom: SPACING.xs, borderRadius: SPACING.sm },
  selected: { backgroundColor: colors.surfaceVariant },
}));
