import { groupBy } from '../collection';
import { getMonth, type IsoDate, type Month } from '../dates';
import { sumBy, type Cents } from '../money';
import type { StoredData } from '../storedData';
import { sumBreakdown } from '../tax/revenue';
import type { SaleDefaults } from './importRecords';
import type { OrderLine } from './order';
import {
  listAddedLines,
  listSaleChanges,
  type ImportPlan,
  type OrderCategory,
  type PlannedOrder,
} from './planImport';

export interface PlanSummary {
  ordersByCategory: ReadonlyMap<OrderCategory, readonly PlannedOrder[]>;
  /** Undefined when no order could be read. */
  period?: { firstDate: IsoDate; lastDate: IsoDate };
  newOrderCount: number;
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
}

function listRevenueLines(plan: ImportPlan): OrderLine[] {
  return listAddedLines(plan).filter(({ order }) => order.outcome === 'sale');
}

function sumGrossValues(lines: readonly OrderLine[]): Cents {
  return sumBy(lines, ({ values }) => values.grossValue);
}

export function summarizePlan(plan: ImportPlan): PlanSummary {
  const ordersByCategory = groupBy(plan.orders, order => order.category);
  const dates = [...new Set(plan.orders.map(({ order }) => order.date))].sort();
  const [firstDate] = dates;
  const addedLines = listAddedLines(plan);
  const revenueLines = listRevenueLines(plan);
  return {
    ordersByCategory,
    period: firstDate ? { firstDate, lastDate: dates.at(-1) ?? firstDate } : undefined,
    newOrderCount: ordersByCategory.get('new')?.length ?? 0,
    newRevenue: sumGrossValues(revenueLines),
    newCharges: sumBy(revenueLines, ({ values }) => values.feeValue + values.shipping),
    hasChanges: addedLines.length + listSaleChanges(plan).length > 0,
    pendingCount: plan.problems.length + (ordersByCategory.get('needsReview')?.length ?? 0),
    unstatedFields: (['activity', 'hasInvoice'] as const).filter(field =>
      addedLines.some(({ order }) => order[field] === undefined),
    ),
  };
}

/** Lists the overlaps in ascending order of month. */
export function listPriorRevenueOverlaps(
  plan: ImportPlan,
  priorRevenue: StoredData['priorRevenue'],
): PriorRevenueOverlap[] {
  const linesByMonth = groupBy(listRevenueLines(plan), ({ values }) => getMonth(values.date));
  return [...linesByMonth.keys()].sort().flatMap(month => {
    const entry = priorRevenue[month];
    const priorTotal = entry ? sumBreakdown(entry.revenue) : 0;
    return priorTotal > 0
      ? { month, priorTotal, importedTotal: sumGrossValues(linesByMonth.get(month) ?? []) }
      : [];
  });
}
