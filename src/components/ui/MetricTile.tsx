import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cents } from '../../domain/money';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { Amount } from './Amount';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface MetricTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Cents, or a figure that is already formatted. */
  value: Cents | string;
  caption?: string;
  children?: ReactNode;
}

export function MetricTile({
  icon,
  tone,
  label,
  value,
  caption,
  children,
}: MetricTileProps): ReactNode {
  return (
    <Card style={styles.tile}>
      <View accessible role="summary" style={styles.content}>
        <View style={styles.header}>
          <IconCircle icon={icon} tone={tone} size="small" />
          <Text variant="note" color="secondary" style={styles.label}>
            {label}
          </Text>
        </View>
        {typeof value === 'number' ? (
          <Amount cents={value} />
        ) : (
          <Text variant="amount">{value}</Text>
        )}
        {caption !== undefined && (
          <Text variant="caption" color="tertiary">
            {caption}
          </Text>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: SPACING.md, paddingHorizontal: 14 },
  content: { gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  label: { flex: 1 },
});
