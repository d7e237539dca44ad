import type { TFunction } from 'i18next';
import { sumAmounts } from '../../domain/money';
import type { Refund, Sale } from '../../domain/records';

export function describeQuantity({ activity, quantity }: Sale, t: TFunction): string {
  return activity === 'service'
    ? t('sales.services', { count: quantity })
    : t('sales.units', { count: quantity });
}

/** Returns undefined for a sale without refunds. */
export function describeRefundStatus(
  sale: Sale,
  refunds: readonly Refund[],
  t: TFunction,
): string | undefined {
  if (refunds.length === 0) {
    return undefined;
  }
  const cancelledAmount = sumAmounts(refunds.filter(({ type }) => type === 'cancellation'));
  return t(cancelledAmount >= sale.grossValue ? 'sales.cancelled' : 'sales.refunded');
}
