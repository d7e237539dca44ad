import { getMonthRecords } from '../collection';
import { getMonth, listYearMonths, type IsoDate, type Month } from '../dates';
import { MAX_CENTS, type Cents } from '../money';
import { ACTIVITIES, type Activity, type PriorRevenue, type Sale } from '../records';
import {
  getInvoiceStatus,
  INVOICE_STATUSES,
  type InvoiceStatus,
  type RevenueSources,
} from './revenue';

/** One figure of a `RevenueBreakdown`. */
export interface RevenueCategory {
  activity: Activity;
  invoiceStatus: InvoiceStatus;
}

export function listRevenueCategories(
  activities: readonly Activity[] = ACTIVITIES,
): RevenueCategory[] {
  return activities.flatMap(activity =>
    INVOICE_STATUSES.map(invoiceStatus => ({ activity, invoiceStatus })),
  );
}

/** Lists the months of `year` that have ended since the opening. */
export function listEndedMonths(year: number, openingDate: IsoDate, today: IsoDate): Month[] {
  return listYearMonths(year).filter(
    month => month >= getMonth(openingDate) && month < getMonth(today),
  );
}

/** A month whose total the owner entered as zero is not empty. */
export function isEmptyMonth(sources: RevenueSources, month: Month): boolean {
  return getMonthRecords(sources.sales, month).length === 0 && !sources.priorRevenue[month];
}

type SaleRevenue = Pick<Sale, 'date' | 'grossValue'>;

/** Lists the months whose revenue changes when `sale` is added or replaces `previousSale`. */
export function listRevenueChanges(
  sale: SaleRevenue,
  previousSale: SaleRevenue | undefined,
): { month: Month; amount: Cents }[] {
  const amountByMonth = new Map([[getMonth(sale.date), sale.grossValue]]);
  if (previousSale) {
    const month = getMonth(previousSale.date);
    amountByMonth.set(month, (amountByMonth.get(month) ?? 0) - previousSale.grossValue);
  }
  return [...amountByMonth]
    .map(([month, amount]) => ({ month, amount }))
    .filter(({ amount }) => amount !== 0);
}

/**
 * Returns `entry` less `amount`, taken from the category of `sale`, then from its activity, then from the others.
 * No figure goes below zero. A negative `amount` is added to the category of `sale`.
 */
export function subtractFromPriorRevenue(
  entry: PriorRevenue,
  amount: Cents,
  sale: Pick<Sale, 'activity' | 'hasInvoice'>,
): PriorRevenue {
  const categories = [
    { activity: sale.activity, invoiceStatus: getInvoiceStatus(sale.hasInvoice) },
    ...listRevenueCategories([sale.activity, ...ACTIVITIES]),
  ];
  const revenue = { ...entry.revenue };
  let remainingAmount = amount;
  for (const { activity, invoiceStatus } of categories) {
    const previousFigure = revenue[activity][invoiceStatus];
    const figure = Math.min(Math.max(previousFigure - remainingAmount, 0), MAX_CENTS);
    revenue[activity] = { ...revenue[activity], [invoiceStatus]: figure };
    remainingAmount -= previousFigure - figure;
  }
  return { ...entry, revenue };
}
