import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import type { Period } from '../../../domain/periods';
import type { Totals } from '../../../domain/totals';
import { useAppSelector } from '../../../state/hooks';
import { selectChannelNames } from '../../../state/selectors/channels';
import { selectComparison, selectProfitBreakdown } from '../../../state/selectors/insights';
import { useStackNavigation } from '../../routes';
import { usePeriodName } from '../hooks/usePeriodName';
import { buildRankings, RANKING_KINDS } from '../rankings';
import { InsightCard } from './InsightCard';
import { MarginCard } from './MarginCard';
import { ProfitSheet } from './ProfitSheet';
import { Ranking } from './Ranking';

/** The margin, and the profit by channel and by product. Each part opens its calculation. */
export function BreakdownCards({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const periodName = usePeriodName(period);
  const breakdown = useAppSelector(state => selectProfitBreakdown(state, period));
  const { otherExpenses } = useAppSelector(state => selectComparison(state, period).current);
  const channelNames = useAppSelector(selectChannelNames);
  const rankings = useMemo(
    () => buildRankings(breakdown, channelNames, t),
    [breakdown, channelNames, t],
  );
  const [selection, setSelection] = useState<{ title: string; totals: Totals } | null>(null);
  const isEveryProductProfitable =
    breakdown.products.length > 0 &&
    breakdown.missingCost.sales.length === 0 &&
    rankings.losingProducts.length === 0;

  const visibleKinds = RANKING_KINDS.filter(kind => rankings[kind].length > 0);
  if (visibleKinds.length === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('insights.empty.title', { period: periodName })}
        message={t('insights.empty.message')}
        action={{
          label: t('sales.add'),
          onPress: () => navigation.navigate('RecordForm', { kind: 'sales' }),
        }}
      />
    );
  }

  return (
    <>
      <MarginCard
        totals={breakdown.knownCostTotals}
        missingCostCount={breakdown.missingCost.sales.length}
        otherExpenses={otherExpenses}
        periodName={periodName}
        onPress={() =>
          setSelection({ title: t('insights.margin.title'), totals: breakdown.knownCostTotals })
        }
      />
      {visibleKinds.map(kind => (
        <InsightCard key={kind} title={t(`insights.rankings.${kind}`)} periodName={periodName}>
          <Ranking
            items={rankings[kind]}
            onSelect={item =>
              item.kind === 'missingCost' ? navigation.navigate('MissingCosts') : setSelection(item)
            }
          />
        </InsightCard>
      ))}
      {isEveryProductProfitable && (
        <Notice
          tone="green"
          icon="check-circle-outline"
          message={t('insights.noLosingProduct', { period: periodName })}
        />
      )}
      {selection && <ProfitSheet {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
