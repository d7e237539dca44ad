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

/** Lists the months of `year` that have ended since the opening. There are none without `openingDate`. */
export function listEndedMonths(
  year: number,
  openingDate: IsoDate | undefined,
  today: IsoDate,
): Month[] {
  return listYearMonths(year).filter(
    month => openingDate && month >= getMonth(openingDate) && month < getMonth(today),
  );
}

/** Lists the ended months with no sale and no total. A total of zero states that the month had no revenue. */
export function listEmptyMonths(
  sources: RevenueSources,
  year: number,
  openingDate: IsoDate | undefined,
  today: IsoDate,
): Month[] {
  return listEndedMonths(year, openingDate, today).filter(
    month => getMonthRecords(sources.sales, month).length === 0 && !sources.priorRevenue[month],
  );
}

type SaleRevenue = Pick<Sale, 'date' | 'grossValue' | 'activity' | 'hasInvoice'>;

interface RevenueChange {
  month: Month;
  amount: Cents;
  /** The version of the sale that `amount` belongs to: the new one for an increase, the previous one for a decrease. */
  sale: SaleRevenue;
}

/** Lists the months whose revenue changes when `sale` replaces `previousSale`. An addition or a deletion lacks one of them. */
export function listRevenueChanges(
  sale: SaleRevenue | undefined,
  previousSale: SaleRevenue | undefined,
): RevenueChange[] {
  const increase = sale && { month: getMonth(sale.date), amount: sale.grossValue, sale };
  const decrease = previousSale && {
    month: getMonth(previousSale.date),
    amount: -previousSale.grossValue,
    sale: previousSale,
  };
  if (!increase || increase.month !== decrease?.month) {
    return [increase, decrease].filter(change => change !== undefined);
  }
  const amount = increase.amount + decrease.amount;
  return amount === 0 ? [] : [{ ...(amount > 0 ? increase : decrease), amount }];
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
