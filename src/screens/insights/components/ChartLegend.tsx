import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../../components/layout/Columns';
import { Amount } from '../../../components/ui/Amount';
import { Text } from '../../../components/ui/Text';
import type { Cents } from '../../../domain/money';
import { formatMoney } from '../../../i18n/formatters';
import type { ColorName } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';

export interface LegendItem {
  label: string;
  /** Null when the series has no value at the selected point. */
  value: Cents | null;
  color: ColorName;
}

/** Returns the text alternative of `items`. */
export function describeLegend(items: readonly LegendItem[]): string {
  return items
    .flatMap(({ label, value }) => (value === null ? [] : `${label}: ${formatMoney(value)}`))
    .join(', ');
}

/** Names the series of a chart, each with its amount. */
export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Columns minColumnWidth={112}>
      {items.map(({ label, value, color }) => (
        <View key={color} accessible style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <View style={styles.text}>
            <Text variant="caption" color="tertiary">
              {label}
            </Text>
            {value === null ? (
              <Text variant="label" color="tertiary">
                –
              </Text>
            ) : (
              <Amount cents={value} variant="label" />
            )}
          </View>
        </View>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.sm },
  swatch: { width: SPACING.xs, marginVertical: 2, borderRadius: RADII.pill },
  text: { flex: 1 },
});
