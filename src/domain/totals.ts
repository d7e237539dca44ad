import { groupBy } from './collection';
import { sumBy, type Cents } from './money';
import type { Refund, Sale } from './records';
import { computeRefundLoss } from './refund';
import { computeCost, computeFee, computeNetProfit, hasMissingCost } from './sale';
import type { RecordByKind, RecordKind } from './storedData';

/** Sums over a set of records. Every field is additive, so months add up to a year. */
export interface Totals {
  saleCount: number;
  grossValue: Cents;
  cost: Cents;
  fees: Cents;
  shipping: Cents;
  packaging: Cents;
  /** The number of sales with `unitCost` null. Profit is provisional while it is above zero. */
  missingCostCount: number;
  /** The positive proceeds of those sales, which are never withdrawable. */
  missingCostProceeds: Cents;
  refunds: Cents;
  recoveredCost: Cents;
  recoveredFees: Cents;
  /** Expense records other than those that refunds generate. */
  otherExpenses: Cents;
  withdrawals: Cents;
}

export type RecordLists = { [Kind in RecordKind]: readonly RecordByKind[Kind][] };

function sumPositiveProceeds(sales: readonly Sale[], refunds: readonly Refund[]): Cents {
  const refundsBySaleId = groupBy(refunds, refund => refund.saleId);
  return sumBy(sales, sale => {
    const refundLoss = sumBy(refundsBySaleId.get(sale.id) ?? [], computeRefundLoss);
    return Math.max(computeNetProfit(sale) - refundLoss, 0);
  });
}

export function computeTotals({
  sales = [],
  refunds = [],
  expenses = [],
  withdrawals = [],
}: Partial<RecordLists>): Totals {
  // One loop, because a call per sale and field is slow without a JIT.
  const saleSums = { grossValue: 0, cost: 0, fees: 0, shipping: 0, packaging: 0 };
  const missingCostSales: Sale[] = [];
  for (const sale of sales) {
    saleSums.grossValue += sale.grossValue;
    saleSums.cost += computeCost(sale);
    saleSums.fees += computeFee(sale);
    saleSums.shipping += sale.shipping;
    saleSums.packaging += sale.packaging;
    if (hasMissingCost(sale)) {
      missingCostSales.push(sale);
    }
  }
  return {
    ...saleSums,
    saleCount: sales.length,
    missingCostCount: missingCostSales.length,
    missingCostProceeds: sumPositiveProceeds(missingCostSales, refunds),
    refunds: sumBy(refunds, refund => refund.amount),
    recoveredCost: sumBy(refunds, refund => refund.recoveredCost),
    recoveredFees: sumBy(refunds, refund => refund.recoveredFees),
    otherExpenses: sumBy(expenses, expense => (expense.refundId ? 0 : expense.amount)),
    withdrawals: sumBy(withdrawals, withdrawal => withdrawal.amount),
  };
}

export function sumTotals(totalsList: readonly Totals[]): Totals {
  const result = computeTotals({});
  for (const field of Object.keys(result) as (keyof Totals)[]) {
    result[field] = sumBy(totalsList, totals => totals[field]);
  }
  return result;
}

/** Returns gross sales less refunds. */
export function computeNetRevenue(totals: Totals): Cents {
  return totals.grossValue - totals.refunds;
}

/** Returns the cost of the goods sold, less the goods that came back. */
export function computeNetCost(totals: Totals): Cents {
  return totals.cost - totals.recoveredCost;
}

/** Returns the sales' fees, shipping and packaging, less what refunds recovered. */
export function computeNetSellingExpenses(totals: Totals): Cents {
  return totals.fees + totals.shipping + totals.packaging - totals.recoveredFees;
}

/** Returns the sales' net profit less refunds, plus their recoveries. `otherExpenses` is not deducted. */
export function computeProfit(totals: Totals): Cents {
  return computeNetRevenue(totals) - computeNetCost(totals) - computeNetSellingExpenses(totals);
}
