import { groupBy } from '../collection';
import { getMonth, type IsoDate, type Month } from '../dates';
import { sumBy, type Cents } from '../money';
import type { PriorRevenue } from '../records';
import type { StoredData } from '../storedData';
import { subtractFromPriorRevenue } from '../tax/priorRevenue';
import { sumBreakdown } from '../tax/revenue';
import type { SaleDefaults } from './importRecords';
import { getOrderDescription, isRefunded, type OrderLine } from './order';
import {
  listAddedLines,
  listSaleChanges,
  type ImportPlan,
  type OrderCategory,
  type PlannedOrder,
} from './planImport';

/** One row of the review's lists. */
export interface ReviewEntry {
  id: string;
  plannedOrder: PlannedOrder;
  description: string;
  quantity: number;
  grossValue: Cents;
}

export interface PlanSummary {
  entriesByCategory: ReadonlyMap<OrderCategory, readonly ReviewEntry[]>;
  /** Undefined when no order could be read. */
  period?: { firstDate: IsoDate; lastDate: IsoDate };
  newSaleCount: number;
  newRefundCount: number;
  newRevenue: Cents;
  /** The fees and shipping of `newRevenue`. */
  newCharges: Cents;
  hasChanges: boolean;
  /** The problem rows and the orders that need review. */
  pendingCount: number;
  /** The fields that the file does not state for some new sale. */
  unstatedFields: (keyof SaleDefaults)[];
}

/** A month that would count revenue twice: in its prior total and in the imported sales. */
export interface PriorRevenueOverlap {
  month: Month;
  priorTotal: Cents;
  importedTotal: Cents;
  /** The prior revenue less `importedTotal`, stopping at zero. */
  remainder: PriorRevenue;
}

function listRevenueLines(plan: ImportPlan): OrderLine[] {
  return listAddedLines(plan).filter(({ order }) => order.outcome === 'sale');
}

function sumGrossValues(lines: readonly OrderLine[]): Cents {
  return sumBy(lines, ({ values }) => values.grossValue);
}

/** Sales are counted as the sales list shows them, one for each product. Any other order is one entry. */
function listReviewEntries(plannedOrder: PlannedOrder): ReviewEntry[] {
  const { order, category, lines } = plannedOrder;
  const parts =
    order.outcome === 'sale' && category !== 'changed'
      ? lines.map(line => line.values)
      : [
          {
            description: getOrderDescription(order),
            quantity: sumBy(order.items, item => item.quantity),
            grossValue: order.grossCents,
          },
        ];
  return parts.map(({ description, quantity, grossValue }, index) => ({
    id: `${order.rowNumber}-${index}`,
    plannedOrder,
    description,
    quantity,
    grossValue,
  }));
}

export function summarizePlan(plan: ImportPlan): PlanSummary {
  const entriesByCategory = groupBy(
    plan.orders.flatMap(listReviewEntries),
    entry => entry.plannedOrder.category,
  );
  const dates = [...new Set(plan.orders.map(({ order }) => order.date))].sort();
  const [firstDate] = dates;
  const addedLines = listAddedLines(plan);
  const changes = listSaleChanges(plan);
  const revenueLines = listRevenueLines(plan);
  return {
    entriesByCategory,
    period: firstDate ? { firstDate, lastDate: dates.at(-1) ?? firstDate } : undefined,
    newSaleCount: entriesByCategory.get('new')?.length ?? 0,
    newRefundCount:
      addedLines.filter(({ order }) => isRefunded(order)).length +
      changes.filter(change => change.addsRefund).length,
    newRevenue: sumGrossValues(revenueLines),
    newCharges: sumBy(revenueLines, ({ values }) => values.feeValue + values.shipping),
    hasChanges: addedLines.length + changes.length > 0,
    pendingCount: plan.problems.length + (entriesByCategory.get('needsReview')?.length ?? 0),
    unstatedFields: (['activity', 'hasInvoice'] as const).filter(field =>
      addedLines.some(({ order }) => order[field] === undefined),
    ),
  };
}

/** Lists the overlaps in ascending order of month. */
export function listPriorRevenueOverlaps(
  plan: ImportPlan,
  priorRevenue: StoredData['priorRevenue'],
  defaults: SaleDefaults,
): PriorRevenueOverlap[] {
  const linesByMonth = groupBy(listRevenueLines(plan), ({ values }) => getMonth(values.date));
  return [...linesByMonth.keys()].sort().flatMap(month => {
    const entry = priorRevenue[month];
    const priorTotal = entry ? sumBreakdown(entry.revenue) : 0;
    if (!entry || priorTotal === 0) {
      return [];
    }
    const importedTotal = sumGrossValues(linesByMonth.get(month) ?? []);
    const remainder = subtractFromPriorRevenue(entry, importedTotal, defaults);
    return { month, priorTotal, importedTotal, remainder };
  });
}
