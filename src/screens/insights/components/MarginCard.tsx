import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RingChart } from '../../../components/charts/RingChart';
import { RichText } from '../../../components/ui/RichText';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { computeMargin } from '../../../domain/insights';
import { formatInteger, type Cents } from '../../../domain/money';
import type { Totals } from '../../../domain/totals';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';
import { buildRevenueSegments } from '../revenueSegments';
import { ChartLegend } from './ChartLegend';
import { InsightCard } from './InsightCard';

/** A lower margin does not fit inside the ring; the sentence under it still gives the figure. */
const MIN_RING_PERCENT = -999;

interface MarginCardProps {
  /** The totals of the sales whose cost is known. */
  totals: Totals;
  missingCostCount: number;
  otherExpenses: Cents;
  periodName: string;
  onPress(): void;
}

export function MarginCard({
  totals,
  missingCostCount,
  otherExpenses,
  periodName,
  onPress,
}: MarginCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = computeMargin(totals);
  if (percent === null) {
    return null;
  }

  const segments = buildRevenueSegments(totals, t);
  const sentences = [
    t(percent < 0 ? 'insights.margin.loss' : 'insights.margin.profit', {
      reais: Math.abs(percent),
    }),
    otherExpenses > 0 &&
      t('insights.margin.beforeExpenses', { amount: formatMoney(otherExpenses) }),
    missingCostCount > 0 && t('insights.margin.excluded', { count: missingCostCount }),
  ];

  return (
    <InsightCard title={t('insights.margin.title')} periodName={periodName}>
      <Touchable onPress={onPress} style={styles.chart}>
        <RingChart segments={segments}>
          <Text variant={percent < 0 ? 'label' : 'title'} color={percent < 0 ? 'red' : 'text'}>
            {percent < MIN_RING_PERCENT ? '–' : `${formatInteger(percent)}%`}
          </Text>
          <Text variant="compact" weight="regular" color="tertiary">
            {t('insights.margin.label')}
          </Text>
        </RingChart>
        <View style={styles.legend}>
          <ChartLegend items={segments} />
        </View>
      </Touchable>
      <RichText variant="note" color="secondary">
        {sentences.filter(Boolean).join(' ')}
      </RichText>
    </InsightCard>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  legend: { flexGrow: 1, maxWidth: '100%', flexBasis: 104 * fontScale },
}));
