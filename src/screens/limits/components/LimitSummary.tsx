import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Amount } from '../../../components/ui/Amount';
import { Badge } from '../../../components/ui/Badge';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import type { LimitProgress } from '../../../domain/tax/limitProgress';
import { SPACING } from '../../../theme/spacing';
import type { LimitTone } from '../limitTone';

interface LimitSummaryProps {
  title: string;
  progress: LimitProgress;
  tone: LimitTone;
  /** `large` gives the used amount a line of its own. */
  size?: 'medium' | 'large';
  /** The position of the "today" marker on the bar. */
  elapsedFraction?: number | null;
  children?: ReactNode;
}

/** The used amount against a limit, as figures and a bar. */
export function LimitSummary({
  title,
  progress: { used, limit, percent },
  tone,
  size = 'medium',
  elapsedFraction = null,
  children,
}: LimitSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const percentText = t('limits.percentUsed', { percent });
  const marker =
    elapsedFraction === null ? undefined : { fraction: elapsedFraction, label: t('common.today') };

  return (
    <View style={styles.summary}>
      <SplitRow>
        <Text variant="heading">{title}</Text>
        <Badge tone={tone} label={percentText} />
      </SplitRow>
      <View style={!marker && styles.summary}>
        <View style={size === 'medium' && styles.inlineFigures}>
          {size === 'large' ? (
            <Amount cents={used} variant="display" />
          ) : (
            <Text variant="amount">{formatMoney(used)}</Text>
          )}
          <Text variant="note" color="secondary">
            {t('limits.ofLimit', { amount: formatMoney(limit) })}
          </Text>
        </View>
        <ProgressBar label={title} fraction={percent / 100} tone={tone} marker={marker} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  inlineFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
