import { listRecordMonths } from '../collection';
import { getMonth, getYear, listYearMonths, type IsoDate, type Month } from '../dates';
import type { Profile } from '../records';
import type { StoredData } from '../storedData';
import { isFilingSeason } from '../tax/declaration';

export const REPORT_UNITS = ['month', 'year'] as const;

export type TaxPeriod = { unit: 'month'; month: Month } | { unit: 'year'; year: number };

/** Everything that a report reads. Withdrawals are in no report. */
export interface ReportSources extends Pick<
  StoredData,
  'sales' | 'refunds' | 'expenses' | 'priorRevenue' | 'dasPayments'
> {
  profile: Profile;
  today: IsoDate;
}

export function listPeriodMonths(period: TaxPeriod): Month[] {
  return period.unit === 'month' ? [period.month] : listYearMonths(period.year);
}

export function isPeriodInProgress(period: TaxPeriod, today: IsoDate): boolean {
  return listPeriodMonths(period).includes(getMonth(today));
}

function listDataMonths(sources: ReportSources): Month[] {
  const { profile, sales, refunds, expenses, priorRevenue } = sources;
  const recordMonths = [sales, refunds, expenses].flatMap(listRecordMonths);
  return profile.mode === 'MEI' ? [...recordMonths, ...Object.keys(priorRevenue)] : recordMonths;
}

/** Returns the earliest month with data. An MEI declares from its opening month, even without revenue. */
export function getFirstReportMonth(sources: ReportSources): Month {
  const { mode, openingDate } = sources.profile;
  const openingMonths = mode === 'MEI' && openingDate ? [getMonth(openingDate)] : [];
  return [...listDataMonths(sources), ...openingMonths].reduce(
    (firstMonth, month) => (month < firstMonth ? month : firstMonth),
    getMonth(sources.today),
  );
}

/** Returns the previous year during the filing season if that year has data, and otherwise the current year. */
export function getInitialReportYear(sources: ReportSources): number {
  const currentYear = getYear(sources.today);
  const hasPreviousYearData = listDataMonths(sources).some(
    month => getYear(month) === currentYear - 1,
  );
  return isFilingSeason(sources.today) && hasPreviousYearData ? currentYear - 1 : currentYear;
}
