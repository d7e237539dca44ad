import type { PriorRevenue } from '../src/domain/records';
import { createEmptyBreakdown } from '../src/domain/tax/revenue';

export function buildPriorEntry(
  month: string,
  revenue: Partial<PriorRevenue['revenue']>,
): PriorRevenue {
  return { id: month, revenue: { ...createEmptyBreakdown(), ...revenue } };
}

/** Builds stored prior revenue in which each total is resale without an invoice. */
export function buildPriorRevenueByMonth(totalByMonth: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(totalByMonth).map(([month, total]) => [
      month,
      buildPriorEntry(month, { resale: { withInvoice: 0, withoutInvoice: total } }),
    ]),
  );
}
