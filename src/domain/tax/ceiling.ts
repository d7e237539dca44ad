import { buildMonth, getMonth, getMonthNumber, getYear, type IsoDate, type Month } from '../dates';
import type { Cents } from '../money';
import type { Profile } from '../records';
import { getRowInForce, MEI_CEILINGS } from './tables';

export function getStatutoryCeiling(year: number): Cents {
  return getRowInForce(MEI_CEILINGS, buildMonth(year, 1)).annualCeiling;
}

/** Returns the owner's ceiling for `year`, or the statutory one, before proration. */
export function getAnnualCeiling(
  profile: Pick<Profile, 'annualCeilingByYear'>,
  year: number,
): Cents {
  return profile.annualCeilingByYear[year] ?? getStatutoryCeiling(year);
}

/** Returns `overrides` with `ceiling` for `year`. The statutory value is not stored, so the year keeps following the law. */
export function setAnnualCeiling(
  overrides: Profile['annualCeilingByYear'],
  year: number,
  ceiling: Cents,
): Profile['annualCeilingByYear'] {
  const { [year]: _previous, ...otherYears } = overrides;
  return ceiling === getStatutoryCeiling(year) ? otherYears : { ...otherYears, [year]: ceiling };
}

/** Returns the first month that the limit of `year` covers: the opening month, or January. */
export function getFirstCeilingMonth(openingDate: IsoDate, year: number): Month {
  return year === getYear(openingDate) ? getMonth(openingDate) : buildMonth(year, 1);
}

/** Counts the months of `year` from that of `startDate` through December. */
export function countCeilingMonths(startDate: IsoDate, year: number): number {
  return 13 - getMonthNumber(getFirstCeilingMonth(startDate, year));
}

/** Lists the years from `lastYear` back to that of `openingDate`. */
export function listCeilingYears(openingDate: IsoDate, lastYear: number): number[] {
  const yearCount = lastYear - getYear(openingDate) + 1;
  return Array.from({ length: yearCount }, (_, index) => lastYear - index);
}

/** Returns the limit for `year`: prorated in the year of `openingDate`, zero before it and whole after it. */
export function prorateCeiling(annualCeiling: Cents, openingDate: IsoDate, year: number): Cents {
  if (year < getYear(openingDate)) {
    return 0;
  }
  const monthCount = countCeilingMonths(openingDate, year);
  // The law states the monthly figure rounded to a cent, so 12 times that figure is not the annual ceiling.
  return monthCount === 12 ? annualCeiling : Math.round(annualCeiling / 12) * monthCount;
}

export interface YearLimits {
  limit: Cents;
  /** What `limit` would be without the owner's edit. */
  statutoryLimit: Cents;
}

export function getYearLimits(
  profile: Pick<Profile, 'annualCeilingByYear'>,
  openingDate: IsoDate,
  year: number,
): YearLimits {
  return {
    limit: prorateCeiling(getAnnualCeiling(profile, year), openingDate, year),
    statutoryLimit: prorateCeiling(getStatutoryCeiling(year), openingDate, year),
  };
}
