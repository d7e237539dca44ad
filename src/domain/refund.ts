import type { IsoDate } from './dates';
import { sumBy, type Cents } from './money';
import type { Expense, Refund, Sale } from './records';
import { computeCost, computeSellingExpenses } from './sale';

export const REFUND_TYPES = ['return', 'cancellation'] as const;

export type RefundType = Refund['type'];
export type RefundAmounts = Pick<Refund, 'amount' | 'recoveredCost' | 'recoveredFees'>;
export type Recoveries = Omit<RefundAmounts, 'amount'>;

export const NO_RECOVERIES: Recoveries = { recoveredCost: 0, recoveredFees: 0 };

export function sumRecoveries({ recoveredCost, recoveredFees }: Recoveries): Cents {
  return recoveredCost + recoveredFees;
}

/** Returns the amount by which `refund` lowers profit. */
export function computeRefundLoss(refund: RefundAmounts): Cents {
  return refund.amount - sumRecoveries(refund);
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

/** A sale with its refunds other than the one being added or edited. */
export interface LinkedSale {
  sale: Sale;
  otherRefunds: readonly Refund[];
}

/**
 * Returns the largest amounts of a refund: the sale's own, less those of its other refunds. An imported refund can
 * exceed them, so the amounts of a `savedRefund` of the same sale stay valid.
 */
export function computeRefundLimits(
  { sale, otherRefunds }: LinkedSale,
  savedRefund?: Refund,
): RefundAmounts {
  function computeLimit(field: keyof RefundAmounts, saleAmount: Cents): Cents {
    const usedAmount = sumBy(otherRefunds, refund => Math.max(refund[field], 0));
    const savedAmount = savedRefund?.saleId === sale.id ? savedRefund[field] : 0;
    return Math.max(saleAmount - usedAmount, savedAmount, 0);
  }

  return {
    amount: computeLimit('amount', sale.grossValue),
    recoveredCost: computeLimit('recoveredCost', computeCost(sale)),
    recoveredFees: computeLimit('recoveredFees', computeSellingExpenses(sale)),
  };
}

/** Returns the net profit of the sale after its other refunds and `refund`. */
export function computeRemainingProfit(
  { sale, otherRefunds }: LinkedSale,
  refund: RefundAmounts,
): Cents {
  return sale.netProfit - sumBy([...otherRefunds, refund], computeRefundLoss);
}

/** A cancellation is deducted in the month of its sale, a return in its own (Res. CGSN 140, arts. 17 and 18). */
export function getDefaultRefundDate(
  type: RefundType,
  sale: Sale | undefined,
  today: IsoDate,
): IsoDate {
  return type === 'cancellation' && sale ? sale.date : today;
}

/** Only a cancellation of the whole sale starts with its costs recovered. */
export function getDefaultRecoveries(
  { type, amount }: Pick<Refund, 'type' | 'amount'>,
  sale: Sale | undefined,
): Recoveries {
  return type === 'cancellation' && amount === sale?.grossValue
    ? { recoveredCost: computeCost(sale), recoveredFees: computeSellingExpenses(sale) }
    : NO_RECOVERIES;
}

/** Returns the fields that a linked refund takes from `sale`, so that both count on the same line of a report. */
export function getTaxClassification({
  activity,
  hasInvoice,
  payerType,
}: Sale): Pick<Refund, 'activity' | 'hasInvoice' | 'payerType'> {
  return { activity, hasInvoice, payerType };
}

/** An unknown cost counts as recovered. A cost of zero says nothing about the goods of a return. */
function hasRecoveredAllCost(refund: Refund, sale: Sale): boolean {
  return (
    refund.recoveredCost === computeCost(sale) &&
    (refund.type === 'cancellation' || sale.unitCost !== 0)
  );
}

/** False for a return: shipping or packaging added to a delivered sale was really spent. */
function hasCancelledAllFees(refund: Refund, sale: Sale): boolean {
  return refund.type === 'cancellation' && refund.recoveredFees === computeSellingExpenses(sale);
}

function syncRefundDate(refund: Refund, previousSale: Sale, sale: Sale): IsoDate {
  const isDatedBySale = refund.type === 'cancellation' && refund.date === previousSale.date;
  return isDatedBySale || refund.date < sale.date ? sale.date : refund.date;
}

/**
 * Returns the linked `refunds` after `previousSale` was edited into `sale`. They take its tax classification and
 * never predate it. Full recoveries of a whole refund follow the new amounts; others stay within them.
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
    const isWholeRefund =
      refund.amount === previousSale.grossValue && refund.amount === sale.grossValue;
    const maximumFees = hasLowerFees ? Math.max(remainingFees, 0) : Infinity;
    const recoveredCost =
      isWholeRefund && hasRecoveredAllCost(refund, previousSale)
        ? remainingCost
        : Math.min(refund.recoveredCost, remainingCost);
    const recoveredFees =
      isWholeRefund && hasCancelledAllFees(refund, previousSale)
        ? remainingFees
        : Math.min(refund.recoveredFees, maximumFees);
    remainingCost -= recoveredCost;
    remainingFees -= Math.max(recoveredFees, 0);
    return {
      ...refund,
      ...getTaxClassification(sale),
      date: syncRefundDate(refund, previousSale, sale),
      recoveredCost,
      recoveredFees,
    };
  });
}
