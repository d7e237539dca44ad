import { getMonth, getYear, listMonths, shiftMonth, type IsoDate, type Month } from '../dates';
import { sumBy, type Cents } from '../money';
import type { DasPayment } from '../records';
import { getDasAmount, getDasDueDate, getDasRow, type DasRow, type DasSources } from './das';

export interface DasSummary {
  paidCount: number;
  /** Every owed month that is unpaid, overdue or not. */
  outstandingCount: number;
  /** Null when a month's amount is unknown. */
  totals: { paid: Cents; outstanding: Cents } | null;
}

export function isUnpaid({ status }: DasRow): boolean {
  return status === 'outstanding' || status === 'overdue';
}

export function summarizeDasRows(rows: readonly DasRow[]): DasSummary {
  const paidRows = rows.filter(row => row.status === 'paid');
  const unpaidRows = rows.filter(isUnpaid);
  const hasUnknownAmount = [...paidRows, ...unpaidRows].some(row => row.amount === null);
  const getAmount = (row: DasRow): Cents => row.amount ?? 0;
  return {
    paidCount: paidRows.length,
    outstandingCount: unpaidRows.length,
    totals: hasUnknownAmount
      ? null
      : { paid: sumBy(paidRows, getAmount), outstanding: sumBy(unpaidRows, getAmount) },
  };
}

/** Returns the oldest unpaid month, or null without an opening date. */
export function findNextDas(sources: DasSources): DasRow | null {
  if (!sources.profile.openingDate) {
    return null;
  }
  let month = getMonth(sources.profile.openingDate);
  while (sources.dasPayments[month]) {
    month = shiftMonth(month, 1);
  }
  return getDasRow(sources, month);
}

/** Lists the reference months since `openingDate` whose due date is before `today`, paid or not. */
export function listPastDueMonths(openingDate: IsoDate | undefined, today: IsoDate): Month[] {
  if (!openingDate) {
    return [];
  }
  let lastMonth = getMonth(today);
  while (getDasDueDate(lastMonth) >= today) {
    lastMonth = shiftMonth(lastMonth, -1);
  }
  return listMonths(getMonth(openingDate), lastMonth);
}

export function countOverdueMonths({ profile, dasPayments, today }: DasSources): number {
  return listPastDueMonths(profile.openingDate, today).filter(month => !dasPayments[month]).length;
}

/** Returns the opening year, or an earlier year that holds a dated payment. */
export function getFirstDasYear({ profile, dasPayments, today }: DasSources): number {
  const datedPayments = Object.values(dasPayments).filter(payment => payment.paidOn);
  return Math.min(
    getYear(profile.openingDate ?? today),
    ...datedPayments.map(payment => getYear(payment.id)),
  );
}

/** Builds the payment of a month settled before the owner used the app. It holds no date and no estimated amount. */
export function buildUndatedPayment(profile: DasSources['profile'], month: Month): DasPayment {
  const { amount, isEstimate } = getDasAmount(profile, month);
  return amount === null || isEstimate ? { id: month } : { id: month, amount };
}
