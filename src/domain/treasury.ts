import type { Cents } from './money';
import {
  computeNetCost,
  computeNetRevenue,
  computeNetSellingExpenses,
  type Totals,
} from './totals';

export interface Treasury {
  netRevenue: Cents;
  /** Negative when returns of earlier sales exceed the period's cost. */
  restockReserve: Cents;
  /** Negative when recovered fees exceed the period's fees and expenses. */
  expenseReserve: Cents;
  withdrawals: Cents;
  withdrawableAmount: Cents;
  /** The amount by which reserves and withdrawals exceed `netRevenue`. */
  shortfall: Cents;
}

/** Returns whether what `earlier` months left free covers the shortfall of `month` after a further `withdrawalAmount`. */
export function isCoveredByEarlierMonths(
  month: Treasury,
  earlier: Treasury,
  withdrawalAmount: Cents = 0,
): boolean {
  return (
    withdrawalAmount + month.shortfall <= month.withdrawableAmount + earlier.withdrawableAmount
  );
}

export function computeTreasury(totals: Totals): Treasury {
  const netRevenue = computeNetRevenue(totals);
  const restockReserve = computeNetCost(totals) + totals.missingCostProceeds;
  const expenseReserve = computeNetSellingExpenses(totals) + totals.otherExpenses;
  const balance = netRevenue - restockReserve - expenseReserve - totals.withdrawals;
  return {
    netRevenue,
    restockReserve,
    expenseReserve,
    withdrawals: totals.withdrawals,
    withdrawableAmount: Math.max(balance, 0),
    shortfall: Math.max(-balance, 0),
  };
}
