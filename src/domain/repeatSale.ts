import type { Cents } from './money';
import type { Channel, Mode, Sale } from './records';
import { computeUnitPrice, type Fee, type SaleAmounts, type SaleInput } from './sale';

/** The sale of one unit, from which the sale form fills a new one. */
export type Product = SaleAmounts & Partial<SaleInput>;

/** Returns one unit of `sale`. It keeps the channel only if it is in `activeChannels`, and the payer only in CPF mode. */
export function buildProduct(sale: Sale, activeChannels: readonly Channel[], mode: Mode): Product {
  const { feeType, feeValue, quantity } = sale;
  return {
    description: sale.description,
    quantity: 1,
    grossValue: Math.max(computeUnitPrice(sale), 1),
    unitCost: sale.unitCost,
    feeType,
    feeValue: feeType === 'percent' ? feeValue : Math.max(Math.round(feeValue / quantity), 0),
    shipping: Math.max(sale.shipping, 0),
    packaging: sale.packaging,
    activity: sale.activity,
    hasInvoice: sale.hasInvoice,
    payerType: mode === 'CPF' ? sale.payerType : undefined,
    channelId: activeChannels.find(({ id }) => id === sale.channelId)?.id,
  };
}

/** Returns the total and the fee of `quantity` units of `product`. */
export function computeProductAmounts(
  { grossValue, feeType, feeValue }: Product,
  quantity: number,
): Fee & { grossValue: Cents } {
  return {
    grossValue: grossValue * quantity,
    feeType,
    feeValue: feeType === 'percent' ? feeValue : feeValue * quantity,
  };
}
