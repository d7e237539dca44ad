import { CHANNEL_IDS } from '../channel';
import type { IsoDate } from '../dates';
import { sumBy, type Cents } from '../money';
import type { Activity, ImportedValues, Sale } from '../records';

export type ImportSource = 'mercadoLivre' | 'shopee' | 'cardTerminal' | 'sobra' | 'spreadsheet';

export const SOURCE_CHANNEL_IDS: Partial<Record<ImportSource, string>> = {
  mercadoLivre: CHANNEL_IDS.mercadoLivre,
  shopee: CHANNEL_IDS.shopee,
  cardTerminal: CHANNEL_IDS.cardTerminal,
};

/** Only `sale` is revenue. */
type OrderOutcome = 'sale' | 'cancelled' | 'returned' | 'skipped' | 'needsReview';

/** Why an order is `skipped` or `needsReview`. */
type OutcomeReason =
  | 'unpaid'
  | 'expense'
  | 'summaryRow'
  | 'cancelledWithoutAmounts'
  | 'mercadoLivreOrder'
  | 'missingAmounts'
  | 'missingItems'
  | 'noPayout'
  | 'partialRefund'
  | 'unknownStatus';

export interface Classification {
  outcome: OrderOutcome;
  reason?: OutcomeReason;
}

export interface OrderItem {
  description: string;
  quantity: number;
  /** The item's weight when the order's amounts are prorated. */
  subtotalCents: Cents;
  unitCostCents: Cents | null;
}

/** One order of a sales file. An optional field is undefined when the file does not state it. */
export interface Order extends Classification {
  /** The 1-based number of its first row, as a spreadsheet shows it. */
  rowNumber: number;
  externalId: string | undefined;
  /** The id under which earlier exports listed this order, before the buyer exchanged the product. */
  previousExternalId?: string;
  date: IsoDate;
  /** The status in the file's own words. */
  status: string;
  grossCents: Cents;
  feeCents: Cents;
  shippingCents: Cents;
  payoutCents: Cents;
  items: OrderItem[];
  packagingCents?: Cents;
  hasInvoice?: boolean;
  activity?: Activity;
  payerType?: Sale['payerType'];
  channelName?: string;
}

export type ProblemCause =
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'amountOutOfRange'
  | 'invalidQuantity'
  | 'invalidOrderId'
  | 'extraCells';

export interface RowProblem {
  rowNumber: number;
  cause: ProblemCause;
  /** The text of the cell that could not be read. */
  cellText?: string;
}

export interface SalesFile {
  source: ImportSource;
  orders: Order[];
  problems: RowProblem[];
}

/** The part of an order that becomes one sale. */
export interface OrderLine {
  order: Order;
  values: ImportedValues;
  payout: Cents;
}

export function isRefunded({ outcome }: Classification): boolean {
  return outcome === 'cancelled' || outcome === 'returned';
}

export function getOrderDescription({ items }: Order): string {
  return items.map(item => item.description).join(' + ');
}

/** Splits `total` in proportion to `weights`, with the remainder on the last share. */
function prorateCents(total: Cents, weights: readonly number[]): Cents[] {
  const totalWeight = sumBy(weights, weight => weight);
  // `|| 0` turns negative zero, and the NaN of a zero `totalWeight`, into zero.
  const shares = weights
    .slice(0, -1)
    .map(weight => Math.trunc((total * weight) / totalWeight) || 0);
  return [...shares, total - sumBy(shares, share => share)];
}

/** A sale's gross value is positive, so a free item takes one cent from the most expensive one. */
function prorateGross({ grossCents, items }: Order): Cents[] {
  if (grossCents === 0) {
    return items.map(() => 0);
  }
  const hasPrices = items.some(item => item.subtotalCents > 0);
  const shares = prorateCents(
    grossCents,
    items.map(item => (hasPrices ? item.subtotalCents : item.quantity)),
  );
  const freeItemCount = shares.filter(share => share === 0).length;
  const largestIndex = shares.indexOf(Math.max(...shares));
  return shares.map((share, index) => (share || 1) - (index === largestIndex ? freeItemCount : 0));
}

/** Returns one line for each item. The lines' amounts add up to the order's. */
export function splitOrder(order: Order): OrderLine[] {
  const grossValues = prorateGross(order);
  const fees = prorateCents(order.feeCents, grossValues);
  const shippingCosts = prorateCents(order.shippingCents, grossValues);
  const payouts = prorateCents(order.payoutCents, grossValues);
  return order.items.map((item, index) => ({
    order,
    payout: payouts[index] ?? 0,
    values: {
      date: order.date,
      description: item.description,
      quantity: item.quantity,
      unitCost: item.unitCostCents,
      grossValue: grossValues[index] ?? 0,
      feeValue: fees[index] ?? 0,
      shipping: shippingCosts[index] ?? 0,
      hasInvoice: order.hasInvoice ?? false,
    },
  }));
}
