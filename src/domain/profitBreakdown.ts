import { groupBy } from './collection';
import { sumBy, type Cents } from './money';
import type { Refund, Sale } from './records';
import { computeRefundLoss } from './refund';
import { hasMissingCost } from './sale';
import { normalizeText } from './text';
import { computeTotals, type Totals } from './totals';

/** A sale of the period or, with `refund`, a refund of the period and the sale that it is linked to. */
interface Entry {
  sale: Sale;
  refund?: Refund;
}

export interface ProfitGroup {
  /** A channel id or a product name; empty for sales that have none. */
  key: string;
  sales: Sale[];
  refunds: Refund[];
  profit: Cents;
}

/** Either list, plus `missingCost` and `unlinkedRefunds`, adds up to the period's profit. */
export interface ProfitBreakdown {
  /** In descending order of profit, as is `products`. */
  channels: ProfitGroup[];
  products: ProfitGroup[];
  /** The sales whose cost is unknown, and their refunds. They belong to no channel or product group. */
  missingCost: ProfitGroup;
  unlinkedRefunds: ProfitGroup;
  /** The totals of everything but `missingCost`. */
  knownCostTotals: Totals;
}

function createGroup(key: string, sales: Sale[], refunds: Refund[]): ProfitGroup {
  const profit = sumBy(sales, sale => sale.netProfit) - sumBy(refunds, computeRefundLoss);
  return { key, sales, refunds, profit };
}

function collectEntries(key: string, entries: readonly Entry[]): ProfitGroup {
  const sales: Sale[] = [];
  const refunds: Refund[] = [];
  for (const { sale, refund } of entries) {
    if (refund) {
      refunds.push(refund);
    } else {
      sales.push(sale);
    }
  }
  return createGroup(key, sales, refunds);
}

function buildSortedGroups(
  entries: readonly Entry[],
  getKey: (sale: Sale) => string,
): ProfitGroup[] {
  return [...groupBy(entries, ({ sale }) => getKey(sale))]
    .map(([key, groupEntries]) => collectEntries(key, groupEntries))
    .sort((first, second) => second.profit - first.profit);
}

/** Maps each description to the first one that differs from it only in case, accents or spaces. */
function mapProductNames(entries: readonly Entry[]): Map<string, string> {
  const descriptions = new Set(entries.map(({ sale }) => sale.description));
  const names = new Map<string, string>();
  for (const spellings of groupBy([...descriptions], normalizeText).values()) {
    spellings.forEach(spelling => names.set(spelling, spellings[0] ?? spelling));
  }
  return names;
}

export function mergeGroups(groups: readonly ProfitGroup[]): ProfitGroup {
  return createGroup(
    '',
    groups.flatMap(group => group.sales),
    groups.flatMap(group => group.refunds),
  );
}

/** Groups a period's records. A refund counts under the channel and product of its sale, which `findSale` looks up in any period. */
export function buildProfitBreakdown(
  sales: readonly Sale[],
  refunds: readonly Refund[],
  findSale: (refund: Refund) => Sale | undefined,
): ProfitBreakdown {
  const entries: Entry[] = sales.map(sale => ({ sale }));
  const refundsWithoutSale: Refund[] = [];
  for (const refund of refunds) {
    const sale = findSale(refund);
    if (sale) {
      entries.push({ sale, refund });
    } else {
      refundsWithoutSale.push(refund);
    }
  }

  const knownCostEntries = entries.filter(({ sale }) => !hasMissingCost(sale));
  const missingCostEntries = entries.filter(({ sale }) => hasMissingCost(sale));
  const productNames = mapProductNames(knownCostEntries);
  const channels = buildSortedGroups(knownCostEntries, sale => sale.channelId ?? '');
  const unlinkedRefunds = createGroup('', [], refundsWithoutSale);
  return {
    channels,
    products: buildSortedGroups(knownCostEntries, sale => productNames.get(sale.description) ?? ''),
    missingCost: collectEntries('', missingCostEntries),
    unlinkedRefunds,
    knownCostTotals: computeTotals(mergeGroups([...channels, unlinkedRefunds])),
  };
}
