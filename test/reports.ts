import type { IsoDate } from '../src/domain/dates';
import type { TaxPeriod, ReportSources } from '../src/domain/reports/period';
import type { RevenueBreakdown } from '../src/domain/tax/revenue';
import { buildReport } from '../src/services/reports/report';
import { buildStoredData, type DataOverrides } from './builders';
import { TEST_TODAY } from './fakes/services';
import { buildPriorEntry } from './priorRevenue';

export const OCTOBER = { unit: 'month', month: '2026-10' } as const;
export const YEAR_2026 = { unit: 'year', year: 2026 } as const;

export function buildReportSources(data: DataOverrides = {}, today: IsoDate = TEST_TODAY) {
  return { ...buildStoredData(data), today } as ReportSources;
}

/** Returns a `priorRevenue` map with one entry. */
export function buildPriorRevenue(month: string, revenue: Partial<RevenueBreakdown>) {
  return { [month]: buildPriorEntry(month, revenue) };
}

/** Returns the text that a reader sees in a report's `html`, with single spaces. */
export function extractReportText(html: string) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

export function buildReportText(data: DataOverrides, period: TaxPeriod) {
  return extractReportText(buildReport(buildReportSources(data), period).html);
}
