import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import type { Cents } from '../../../domain/money';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';

const MIN_WINDOW_WIDTH_FOR_BADGE = 356;

interface ProfitStatusProps {
  label: string;
  profit: Cents;
  /** Left out where it would push `profit` to a second line. */
  badgeLabel?: string;
}

/** The live figure above a form's save button. */
export function ProfitStatus({ label, profit, badgeLabel }: ProfitStatusProps): ReactNode {
  const { hasLargeText, fontScale } = useTheme();
  const isWide = useWindowDimensions().width / fontScale >= MIN_WINDOW_WIDTH_FOR_BADGE;
  const tone = profit < 0 ? 'red' : 'green';
  return (
    <View accessible role="status" aria-label={`${label}: ${formatMoney(profit)}`}>
      <SplitRow>
        <View style={styles.label}>
          <Text variant={hasLargeText ? 'caption' : 'label'} weight="semibold">
            {label}
          </Text>
          {badgeLabel !== undefined && isWide && <Badge tone={tone} label={badgeLabel} />}
        </View>
        <Text variant="amount" color={tone}>
          {formatMoney(profit)}
        </Text>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
