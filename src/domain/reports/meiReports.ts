import { getMonthRecords } from '../collection';
import { getYear, listYearMonths, type Month } from '../dates';
import { applyBasisPoints, sumBy, type Cents } from '../money';
import type { Activity } from '../records';
import { countCeilingMonths, getYearLimits, type YearLimits } from '../tax/ceiling';
import { listDasRows, type DasRow } from '../tax/das';
import { computeLimitProgress, type LimitProgress } from '../tax/limitProgress';
import { listEmptyMonths } from '../tax/priorRevenue';
import {
  computeMeiRevenue,
  sumBreakdown,
  type MeiRevenue,
  type RevenueBreakdown,
} from '../tax/revenue';
import type { ReportSources } from './period';

/** The share of revenue that is exempt from the owner's income tax (LC 123/2006, art. 14). Transport has other rates. */
export const EXEMPT_BASIS_POINTS = { goods: 800, services: 3200 };

const GOODS_ACTIVITIES: readonly Activity[] = ['resale', 'manufacturing'];
const SERVICE_ACTIVITIES: readonly Activity[] = ['service'];

/** Refunds can take each figure below zero. */
export interface InvoiceSplit {
  withInvoice: Cents;
  withoutInvoice: Cents;
  total: Cents;
}

export interface RevenueReport extends MeiRevenue {
  /** The signed sum of `declared`. */
  declaredTotal: Cents;
  hasPriorRevenue: boolean;
  /** False for a period without sales, refunds and prior revenue. */
  hasRecords: boolean;
}

/** One of the two figures that the DASN-SIMEI asks for. */
export interface DeclarationFigure {
  split: InvoiceSplit;
  /** `split.total`, or zero when that is negative. */
  amount: Cents;
  exemptShare: Cents;
}

interface MonthRevenue {
  month: Month;
  goods: Cents;
  services: Cents;
  total: Cents;
}

export interface MeiAnnualReport extends RevenueReport {
  goods: DeclarationFigure;
  services: DeclarationFigure;
  /** The sum of the two declaration figures. */
  grossRevenue: Cents;
  exemptShare: Cents;
  months: MonthRevenue[];
  /** The ended months whose revenue is unknown. They count as zero. */
  emptyMonths: Month[];
  /** Null without an opening date and for a year before it. */
  ceiling: (LimitProgress & YearLimits & { isProrated: boolean }) | null;
  dasRows: DasRow[];
  dasPaidTotal: Cents;
}

export function sumActivities(
  breakdown: RevenueBreakdown,
  activities: readonly Activity[],
): InvoiceSplit {
  const withInvoice = sumBy(activities, activity => breakdown[activity].withInvoice);
  const withoutInvoice = sumBy(activities, activity => breakdown[activity].withoutInvoice);
  return { withInvoice, withoutInvoice, total: withInvoice + withoutInvoice };
}

export function computeRevenueReport(
  sources: ReportSources,
  months: readonly Month[],
): RevenueReport {
  const revenue = computeMeiRevenue(sources, months, sources.profile.openingDate);
  const hasPriorRevenue = months
    .flatMap(month => sources.priorRevenue[month] ?? [])
    .some(entry => sumBreakdown(entry.revenue) > 0);
  const hasSalesOrRefunds = months.some(
    month =>
      getMonthRecords(sources.sales, month).length > 0 ||
      getMonthRecords(sources.refunds, month).length > 0,
  );
  return {
    ...revenue,
    declaredTotal: sumBreakdown(revenue.declared),
    hasPriorRevenue,
    hasRecords: hasPriorRevenue || hasSalesOrRefunds,
  };
}

function computeDeclarationFigure(
  split: InvoiceSplit,
  exemptBasisPoints: number,
): DeclarationFigure {
  const amount = Math.max(split.total, 0);
  return { split, amount, exemptShare: applyBasisPoints(amount, exemptBasisPoints) };
}

function computeMonthRevenue(sources: ReportSources, month: Month): MonthRevenue {
  const { declared, declaredTotal } = computeRevenueReport(sources, [month]);
  return {
    month,
    goods: sumActivities(declared, GOODS_ACTIVITIES).total,
    services: sumActivities(declared, SERVICE_ACTIVITIES).total,
    total: declaredTotal,
  };
}

function computeCeiling(
  { profile }: ReportSources,
  year: number,
  revenue: Cents,
): MeiAnnualReport['ceiling'] {
  if (!profile.openingDate || year < getYear(profile.openingDate)) {
    return null;
  }
  const { limit, statutoryLimit } = getYearLimits(profile, profile.openingDate, year);
  return {
    ...computeLimitProgress(revenue, limit),
    statutoryLimit,
    isProrated: countCeilingMonths(profile.openingDate, year) < 12,
  };
}

export function computeMeiAnnualReport(sources: ReportSources, year: number): MeiAnnualReport {
  const months = listYearMonths(year);
  const revenue = computeRevenueReport(sources, months);
  const goods = computeDeclarationFigure(
    sumActivities(revenue.declared, GOODS_ACTIVITIES),
    EXEMPT_BASIS_POINTS.goods,
  );
  const services = computeDeclarationFigure(
    sumActivities(revenue.declared, SERVICE_ACTIVITIES),
    EXEMPT_BASIS_POINTS.services,
  );
  const dasRows = listDasRows(sources, year);
  return {
    ...revenue,
    goods,
    services,
    grossRevenue: goods.amount + services.amount,
    exemptShare: goods.exemptShare + services.exemptShare,
    months: months.map(month => computeMonthRevenue(sources, month)),
    emptyMonths: listEmptyMonths(sources, year, sources.profile.openingDate, sources.today),
    ceiling: computeCeiling(sources, year, revenue.total),
    dasRows,
    dasPaidTotal: sumBy(dasRows, row => (row.status === 'paid' ? (row.amount ?? 0) : 0)),
  };
}
