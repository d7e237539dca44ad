import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';

/** A local calendar date, `YYYY-MM-DD`. Values sort and compare as strings. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

const MONTH_SUFFIXES = Array.from({ length: 12 }, (_, index) => padNumber(index + 1, 2));

/** Builds a month from `year` and a 1-based `monthNumber`. */
export function buildMonth(year: number, monthNumber: number): Month {
  return `${padNumber(year, 4)}-${padNumber(monthNumber, 2)}`;
}

/** Returns the local date of `instant`. `toISOString` gives the next day from 21:00 in Brasília. */
export function toIsoDate(instant: Date): IsoDate {
  return `${buildMonth(instant.getFullYear(), instant.getMonth() + 1)}-${padNumber(instant.getDate(), 2)}`;
}

/** Returns local noon of `date`, which no daylight-saving change moves to another day. */
export function toLocalNoon(date: IsoDate): Date {
  return new Date(getYear(date), getMonthNumber(date) - 1, Number(date.slice(8)), 12);
}

export function getYear(dateOrMonth: IsoDate | Month): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(dateOrMonth: IsoDate | Month): number {
  return Number(dateOrMonth.slice(5, 7));
}

export function getMonth(date: IsoDate): Month {
  return date.slice(0, 7);
}

export function getFirstDate(month: Month): IsoDate {
  return `${month}-01`;
}

export function getLastDate(month: Month): IsoDate {
  return shiftDate(getFirstDate(shiftMonth(month, 1)), -1);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalNoon(date), dayCount));
}

export function shiftMonth(month: Month, monthCount: number): Month {
  const monthIndex = getYear(month) * 12 + getMonthNumber(month) - 1 + monthCount;
  return buildMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

/** Returns the days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function countDays(startDate: IsoDate, endDate: IsoDate): number {
  // A date without a time parses as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Lists the months from `firstMonth` through `lastMonth` in ascending order. */
export function listMonths(firstMonth: Month, lastMonth: Month): Month[] {
  const months: Month[] = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

export function listYearMonths(year: number): Month[] {
  return MONTH_SUFFIXES.map(suffix => `${year}-${suffix}`);
}
