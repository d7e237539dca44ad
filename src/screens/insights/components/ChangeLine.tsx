import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import { computeChangePercent, type Comparison, type Metric } from '../../../domain/insights';
import { formatInteger } from '../../../domain/money';
import { SPACING } from '../../../theme/spacing';

interface ChangeLineProps {
  metric: Metric;
  comparison: Comparison;
  caption: string;
}

function ChangeBadge({ percent }: { percent: number }): ReactNode {
  const label = `${formatInteger(percent)}%`;
  if (percent === 0) {
    return <Badge tone="neutral" label={label} />;
  }
  return percent > 0 ? (
    <Badge tone="green" icon="trending-up" label={`+${label}`} />
  ) : (
    <Badge tone="red" icon="trending-down" label={label} />
  );
}

/** The change of `metric` from the previous period, when there is one, followed by `caption`. */
export function ChangeLine({ metric, comparison, caption }: ChangeLineProps): ReactNode {
  const percent = computeChangePercent(metric, comparison);
  return (
    <View accessible style={styles.line}>
      {percent !== null && <ChangeBadge percent={percent} />}
      <Text variant="caption" color="tertiary" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  caption: { flexShrink: 1 },
});
