import { listRecords } from '../collection';
import { getLastDate, type IsoDate, type Month } from '../dates';
import { sumBy, type Cents } from '../money';
import { ACTIVITIES, type PriorRevenue, type Refund, type Sale } from '../records';
import type { StoredData } from '../storedData';

/** Revenue by activity and invoice status. Refunds can take a figure below zero. */
export type RevenueBreakdown = PriorRevenue['revenue'];

export const INVOICE_STATUSES = ['withoutInvoice', 'withInvoice'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export type RevenueSources = Pick<StoredData, 'sales' | 'refunds' | 'priorRevenue'>;

/** Gross sales less refunds, plus prior revenue. The ceiling and the MEI reports share it, so they agree. */
export interface MeiRevenue {
  /** Revenue dated on or after the opening date. */
  declared: RevenueBreakdown;
  beforeOpening: Cents;
  /** `declared` + `beforeOpening`: the progress toward the ceiling. */
  total: Cents;
}

export function getInvoiceStatus(hasInvoice: boolean): InvoiceStatus {
  return hasInvoice ? 'withInvoice' : 'withoutInvoice';
}

export function createEmptyBreakdown(): RevenueBreakdown {
  return {
    resale: { withInvoice: 0, withoutInvoice: 0 },
    manufacturing: { withInvoice: 0, withoutInvoice: 0 },
    service: { withInvoice: 0, withoutInvoice: 0 },
  };
}

export function sumBreakdown(breakdown: RevenueBreakdown): Cents {
  return sumBy(
    ACTIVITIES,
    activity => breakdown[activity].withInvoice + breakdown[activity].withoutInvoice,
  );
}

/** With `openingDate` undefined, all revenue is declared. */
export function sumMeiRevenue(
  sales: readonly Sale[],
  refunds: readonly Refund[],
  priorRevenue: readonly PriorRevenue[],
  openingDate: IsoDate | undefined,
): MeiRevenue {
  const declared = createEmptyBreakdown();
  let beforeOpening = 0;

  function addRevenue(entry: Pick<Sale, 'date' | 'activity' | 'hasInvoice'>, amount: Cents): void {
    if (openingDate && entry.date < openingDate) {
      beforeOpening += amount;
    } else {
      declared[entry.activity][getInvoiceStatus(entry.hasInvoice)] += amount;
    }
  }

  sales.forEach(sale => addRevenue(sale, sale.grossValue));
  refunds.forEach(refund => addRevenue(refund, -refund.amount));
  for (const { id, revenue } of priorRevenue) {
    // A monthly total is dated on the month's last day, so the opening month's total is declared.
    const date = getLastDate(id);
    for (const activity of ACTIVITIES) {
      addRevenue({ date, activity, hasInvoice: true }, revenue[activity].withInvoice);
      addRevenue({ date, activity, hasInvoice: false }, revenue[activity].withoutInvoice);
    }
  }
  return { declared, beforeOpening, total: sumBreakdown(declared) + beforeOpening };
}

/** Sums the revenue of `months`. */
export function computeMeiRevenue(
  sources: RevenueSources,
  months: readonly Month[],
  openingDate: IsoDate | undefined,
): MeiRevenue {
  return sumMeiRevenue(
    listRecords(sources.sales, months),
    listRecords(sources.refunds, months),
    months.flatMap(month => sources.priorRevenue[month] ?? []),
    openingDate,
  );
}
