import type { Cents } from './money';
import type { Expense, Refund, Sale } from './records';
import { computeCost, computeSellingExpenses } from './sale';

export type RefundAmounts = Pick<Refund, 'amount' | 'recoveredCost' | 'recoveredFees'>;

/** Returns the amount by which `refund` lowers profit. */
export function computeRefundLoss(refund: RefundAmounts): Cents {
  return refund.amount - refund.recoveredCost - refund.recoveredFees;
}

/** Returns the `refunds` expense of `refund`. Its id derives from the refund's, so editing or deleting it needs no lookup. */
export function buildRefundExpense(refund: Refund): Expense {
  return {
    id: `refund-${refund.id}`,
    date: refund.date,
    category: 'refunds',
    amount: refund.amount,
    refundId: refund.id,
  };
}

/** A refund of the whole sale with all of its cost recovered; an unknown cost counts as recovered. */
function isFullRestock(refund: Refund, sale: Sale): boolean {
  return (
    refund.amount === sale.grossValue &&
    sale.unitCost !== 0 &&
    refund.recoveredCost === computeCost(sale)
  );
}

/**
 * Returns the linked `refunds` after `previousSale` was edited into `sale`: they take its tax classification,
 * a full restock follows the new cost, and recoveries do not exceed amounts that the edit lowered.
 */
export function syncRefundsWithSale(
  refunds: readonly Refund[],
  previousSale: Sale,
  sale: Sale,
): Refund[] {
  let remainingCost = computeCost(sale);
  let remainingFees = computeSellingExpenses(sale);
  // An imported `recoveredFees` can exceed the sale's own amounts, so an unrelated edit must not cap it.
  const hasLowerFees = remainingFees < computeSellingExpenses(previousSale);

  return refunds.map(refund => {
    const recoveredCost = isFullRestock(refund, previousSale)
      ? remainingCost
      : Math.min(refund.recoveredCost, remainingCost);
    const recoveredFees = hasLowerFees
      ? Math.min(refund.recoveredFees, Math.max(remainingFees, 0))
      : refund.recoveredFees;
    remainingCost -= recoveredCost;
    remainingFees -= recoveredFees;
    return {
      ...refund,
      recoveredCost,
      recoveredFees,
      activity: sale.activity,
      hasInvoice: sale.hasInvoice,
      payerType: sale.payerType,
    };
  });
}
