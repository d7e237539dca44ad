import { applyBasisPoints, FULL_BASIS_POINTS, type Cents } from './money';
import type { Sale } from './records';

/** The fields of a sale that determine its profit. */
export type SaleAmounts = Pick<
  Sale,
  'grossValue' | 'quantity' | 'unitCost' | 'feeType' | 'feeValue' | 'shipping' | 'packaging'
>;

/** A sale without its generated and derived fields. */
export type SaleInput = Omit<Sale, 'id' | 'netProfit' | 'createdAt' | 'updatedAt'>;

export type Fee = Pick<Sale, 'feeType' | 'feeValue'>;

export const NO_FEE: Fee = { feeType: 'percent', feeValue: 0 };

export function computeFee(sale: Fee & Pick<Sale, 'grossValue'>): Cents {
  return sale.feeType === 'amount'
    ? sale.feeValue
    : applyBasisPoints(sale.grossValue, sale.feeValue);
}

/** Returns the fee of `sale` as `feeType`. A percent is rounded to a basis point and is never negative. */
export function convertFee(sale: SaleAmounts, feeType: Fee['feeType']): Fee {
  const amount = computeFee(sale);
  if (feeType === 'amount') {
    return { feeType, feeValue: amount };
  }
  return amount > 0 && sale.grossValue > 0
    ? { feeType, feeValue: Math.round((amount * FULL_BASIS_POINTS) / sale.grossValue) }
    : NO_FEE;
}

export function computeUnitPrice(sale: Pick<Sale, 'grossValue' | 'quantity'>): Cents {
  return Math.round(sale.grossValue / sale.quantity);
}

export function hasMissingCost(sale: Pick<Sale, 'unitCost'>): boolean {
  return sale.unitCost === null;
}

/** Returns the purchase cost of the goods. A null `unitCost` counts as zero. */
export function computeCost(sale: Pick<Sale, 'quantity' | 'unitCost'>): Cents {
  return sale.quantity * (sale.unitCost ?? 0);
}

/** Returns fee + shipping + packaging. */
export function computeSellingExpenses(sale: SaleAmounts): Cents {
  return computeFee(sale) + sale.shipping + sale.packaging;
}

export function computeNetProfit(sale: SaleAmounts): Cents {
  return sale.grossValue - computeCost(sale) - computeSellingExpenses(sale);
}

/** Returns `profit` as a whole percentage of `revenue`, or null when `revenue` is not positive. */
export function computeMarginPercent(profit: Cents, revenue: Cents): number | null {
  return revenue > 0 ? Math.round((profit * 100) / revenue) : null;
}

export function createSale(input: SaleInput, id: string, timestamp: string): Sale {
  return {
    ...input,
    id,
    netProfit: computeNetProfit(input),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function updateSale(sale: Sale, changes: Partial<SaleInput>, timestamp: string): Sale {
  const updatedSale = { ...sale, ...changes, updatedAt: timestamp };
  return { ...updatedSale, netProfit: computeNetProfit(updatedSale) };
}
