import type { TFunction } from 'i18next';
import type { IconName } from '../../components/ui/Icon';
import { mergeGroups, type ProfitBreakdown, type ProfitGroup } from '../../domain/profitBreakdown';
import { computeTotals, type Totals } from '../../domain/totals';
import { getChannelIcon } from '../channels/channelDisplay';

export const RANKING_KINDS = ['channels', 'bestProducts', 'losingProducts'] as const;
const RANKED_PRODUCT_COUNT = 5;

export interface RankingItem {
  title: string;
  /** Without an icon, the row shows its position. */
  icon?: IconName;
  /** Only a `ranked` item has a bar. The others hold the rest of the period's profit. */
  kind: 'ranked' | 'remainder' | 'missingCost';
  totals: Totals;
}

type ItemLabel = Omit<RankingItem, 'totals'>;

/** Returns no item for a group without records. */
function listItems(group: ProfitGroup, label: ItemLabel): RankingItem[] {
  const isEmpty = group.sales.length === 0 && group.refunds.length === 0;
  return isEmpty ? [] : [{ ...label, totals: computeTotals(group) }];
}

function listProductItems(products: readonly ProfitGroup[], t: TFunction): RankingItem[] {
  const otherProducts = products.slice(RANKED_PRODUCT_COUNT);
  return [
    ...products.slice(0, RANKED_PRODUCT_COUNT).flatMap(group =>
      listItems(group, {
        kind: 'ranked',
        title: group.key || t('insights.groups.noDescription'),
      }),
    ),
    ...listItems(mergeGroups(otherProducts), {
      kind: 'remainder',
      icon: 'dots-horizontal',
      title: t('insights.groups.otherProducts', { count: otherProducts.length }),
    }),
  ];
}

export function buildRankings(
  { channels, products, missingCost, unlinkedRefunds }: ProfitBreakdown,
  channelNames: ReadonlyMap<string, string>,
  t: TFunction,
): Record<(typeof RANKING_KINDS)[number], RankingItem[]> {
  return {
    channels: [
      ...channels.flatMap(group =>
        listItems(group, {
          kind: 'ranked',
          icon: getChannelIcon(group.key),
          title: channelNames.get(group.key) ?? t('insights.groups.noChannel'),
        }),
      ),
      ...listItems(unlinkedRefunds, {
        kind: 'remainder',
        icon: 'arrow-u-left-top',
        title: t('insights.groups.unlinkedRefunds'),
      }),
      ...listItems(missingCost, {
        kind: 'missingCost',
        icon: 'help',
        title: t('insights.groups.missingCost'),
      }),
    ],
    bestProducts: listProductItems(
      products.filter(({ profit }) => profit >= 0),
      t,
    ),
    losingProducts: listProductItems(products.filter(({ profit }) => profit < 0).reverse(), t),
  };
}
