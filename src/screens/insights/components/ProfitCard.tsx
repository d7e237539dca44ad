import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/ui/Amount';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { Comparison } from '../../../domain/insights';
import { getPreviousPeriod, isCompletePeriod, type Period } from '../../../domain/periods';
import { computeProfit } from '../../../domain/totals';
import { usePeriodName } from '../hooks/usePeriodName';
import { ChangeLine } from './ChangeLine';
import { ProfitTrend } from './ProfitTrend';

interface ProfitCardProps {
  period: Period;
  comparison: Comparison;
}

function classifyComparison(
  period: Period,
  { current, previous }: Comparison,
): 'unrecorded' | 'provisional' | 'complete' | 'sameDays' {
  if (!previous) {
    return 'unrecorded';
  }
  if (current.missingCostCount > 0 || previous.missingCostCount > 0) {
    return 'provisional';
  }
  return isCompletePeriod(period) ? 'complete' : 'sameDays';
}

export function ProfitCard({ period, comparison }: ProfitCardProps): ReactNode {
  const { t } = useTranslation();
  const periodName = usePeriodName(period);
  const previousName = usePeriodName(getPreviousPeriod(period));
  const profit = computeProfit(comparison.current);
  const isProvisional = comparison.current.missingCostCount > 0;

  return (
    <Card>
      <View>
        <Text role="heading" variant="note" color="secondary">
          {t(isProvisional ? 'insights.provisionalProfit' : 'insights.profit', {
            period: periodName,
          })}
        </Text>
        <Amount cents={profit} variant="display" />
        <ChangeLine
          metric="profit"
          comparison={comparison}
          caption={t(`insights.comparison.${classifyComparison(period, comparison)}`, {
            period: previousName,
          })}
        />
      </View>
      <ProfitTrend period={period} color={profit < 0 ? 'danger' : 'greenFill'} />
    </Card>
  );
}
