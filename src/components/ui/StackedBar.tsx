import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles, useTheme } from '../../theme/theme';
import { Text } from './Text';

interface StackedBarProps {
  /** The bar leaves out a segment whose `value` is not positive. */
  segments: readonly { label: string; value: number; color: ColorName }[];
  /** The text alternative of the bar. */
  summary: string;
  hasLegend?: boolean;
}

export function StackedBar({ segments, summary, hasLegend }: StackedBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={summary} style={styles.container}>
      <View style={styles.bar}>
        {segments
          .filter(({ value }) => value > 0)
          .map(({ label, value, color }) => (
            <View
              key={label}
              style={[styles.segment, { flexGrow: value, backgroundColor: colors[color] }]}
            />
          ))}
      </View>
      {hasLegend && (
        <View style={styles.legend}>
          {segments.map(({ label, color }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <Text variant="caption" color="tertiary">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.md },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexBasis: 2 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
}));
