import {
  buildMonth,
  getMonth,
  getYear,
  listYearMonths,
  shiftDate,
  shiftMonth,
  type IsoDate,
  type Month,
} from '../dates';
import { applyBasisPoints, type Cents } from '../money';
import type { Activity, DasPayment, Profile } from '../records';
import type { StoredData } from '../storedData';
import { isBankingDay } from './businessDays';
import { DAS_EXTENSIONS, DAS_RATES, findRowInForce, getRowInForce, MINIMUM_WAGES } from './tables';

export type DasStatus = 'paid' | 'outstanding' | 'overdue' | 'beforeOpening';

export interface DasSources {
  profile: Pick<Profile, 'openingDate' | 'activities' | 'dasMonthlyAmountByYear'>;
  dasPayments: StoredData['dasPayments'];
  today: IsoDate;
}

export interface DasAmount {
  /** Null before the opening, and for a month older than the wage table that the owner gave no amount for. */
  amount: Cents | null;
  /** True while `amount` rests on a minimum wage that is not yet law. */
  isEstimate: boolean;
}

export interface DasRow extends DasAmount {
  /** The reference month. The DAS falls due in the month after it. */
  month: Month;
  dueDate: IsoDate;
  status: DasStatus;
  /** Absent for an unpaid month and for one that setup marked as paid. */
  paidOn?: IsoDate;
}

/** Returns the 20th of the month after `month`, or the next banking day. */
export function getDasDueDate(month: Month): IsoDate {
  let date = DAS_EXTENSIONS[month]?.dueDate ?? `${shiftMonth(month, 1)}-20`;
  while (!isBankingDay(date)) {
    date = shiftDate(date, 1);
  }
  return date;
}

export function getSuggestedDasAmount(activities: readonly Activity[], month: Month): DasAmount {
  const wageRow = findRowInForce(MINIMUM_WAGES, month);
  if (!wageRow) {
    return { amount: null, isEstimate: false };
  }
  const rates = getRowInForce(DAS_RATES, month);
  const goodsTax = activities.some(activity => activity !== 'service') ? rates.goodsTax : 0;
  const servicesTax = activities.includes('service') ? rates.servicesTax : 0;
  const pension = applyBasisPoints(wageRow.wage, rates.wageBasisPoints);
  return {
    amount: pension + goodsTax + servicesTax + rates.consumptionTax,
    isEstimate: Boolean(wageRow.isEstimate) || getYear(month) > getYear(wageRow.from),
  };
}

/** Returns the owner's amount for the year of `month`, or the suggested one. */
export function getDasAmount(profile: DasSources['profile'], month: Month): DasAmount {
  const amount = profile.dasMonthlyAmountByYear[getYear(month)];
  return amount ? { amount, isEstimate: false } : getSuggestedDasAmount(profile.activities, month);
}

/** A year with two minimum wages is represented by the later one. */
export function getSuggestedYearDasAmount(
  activities: readonly Activity[],
  year: number,
): DasAmount {
  return getSuggestedDasAmount(activities, buildMonth(year, 12));
}

export function getYearDasAmount(profile: DasSources['profile'], year: number): DasAmount {
  return getDasAmount(profile, buildMonth(year, 12));
}

/**
 * Returns the owner's overrides with `amount` for `year`, or without an entry when `amount` is null. An amount equal
 * to the suggestion is stored only to confirm an estimate, so that the year keeps following the activities.
 */
export function setYearDasAmount(
  profile: DasSources['profile'],
  year: number,
  amount: Cents | null,
): Profile['dasMonthlyAmountByYear'] {
  const { [year]: _previous, ...otherYears } = profile.dasMonthlyAmountByYear;
  const suggestion = getSuggestedYearDasAmount(profile.activities, year);
  const isRedundant = amount === suggestion.amount && !suggestion.isEstimate;
  return amount === null || isRedundant ? otherYears : { ...otherYears, [year]: amount };
}

/** A dated payment outlives a corrected opening date, so that it can still be seen and unmarked. */
function isBeforeOpening(month: Month, openingDate?: IsoDate, payment?: DasPayment): boolean {
  return !payment?.paidOn && (!openingDate || month < getMonth(openingDate));
}

export function getDasRow({ profile, dasPayments, today }: DasSources, month: Month): DasRow {
  const payment = dasPayments[month];
  const dueDate = getDasDueDate(month);
  if (isBeforeOpening(month, profile.openingDate, payment)) {
    return { month, dueDate, status: 'beforeOpening', amount: null, isEstimate: false };
  }
  const amount = payment?.amount
    ? { amount: payment.amount, isEstimate: false }
    : getDasAmount(profile, month);
  if (payment) {
    return { month, dueDate, status: 'paid', paidOn: payment.paidOn, ...amount };
  }
  return { month, dueDate, status: today > dueDate ? 'overdue' : 'outstanding', ...amount };
}

/** Lists the 12 reference months of `year`, from January. */
export function listDasRows(sources: DasSources, year: number): DasRow[] {
  return listYearMonths(year).map(month => getDasRow(sources, month));
}
