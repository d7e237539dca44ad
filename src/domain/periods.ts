import {
  buildMonth,
  getLastDate,
  getMonth,
  getYear,
  listMonths,
  listYearMonths,
  shiftMonth,
  type IsoDate,
  type Month,
} from './dates';

export const PERIOD_UNITS = ['month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A calendar month or year, from its first day through `endDate`. */
export interface Period {
  unit: PeriodUnit;
  endDate: IsoDate;
}

const MONTH_COUNTS: Record<PeriodUnit, number> = { month: 1, year: 12 };
const CHART_MONTH_COUNT = 6;

function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

/** Returns the last date of the month or year that holds `month`. */
export function getCalendarEnd(unit: PeriodUnit, month: Month): IsoDate {
  return getLastDate(unit === 'month' ? month : buildMonth(getYear(month), 12));
}

/** Returns the month or year that holds `month`, ending no later than `today`. */
export function getPeriod(unit: PeriodUnit, month: Month, today: IsoDate): Period {
  return { unit, endDate: getEarlierDate(getCalendarEnd(unit, month), today) };
}

export function getStartMonth({ unit, endDate }: Period): Month {
  return unit === 'month' ? getMonth(endDate) : buildMonth(getYear(endDate), 1);
}

export function isCompletePeriod({ unit, endDate }: Period): boolean {
  return endDate === getCalendarEnd(unit, getMonth(endDate));
}

/** Returns the preceding month or year. For an incomplete period it ends on the same day, so that both have the same length. */
export function getPreviousPeriod({ unit, endDate }: Period): Period {
  const month = shiftMonth(getMonth(endDate), -MONTH_COUNTS[unit]);
  const lastDate = getLastDate(month);
  const isMonthEnd = isCompletePeriod({ unit: 'month', endDate });
  const sameDay = endDate.replace(getMonth(endDate), month);
  return { unit, endDate: isMonthEnd ? lastDate : getEarlierDate(sameDay, lastDate) };
}

/** Returns the same days of the same month, one year before `monthPeriod`. */
export function getYearEarlierMonth(monthPeriod: Period): Period {
  return { ...getPreviousPeriod({ ...monthPeriod, unit: 'year' }), unit: 'month' };
}

/** Lists the dates from the first of its month through `endDate`. */
export function listMonthDates(endDate: IsoDate): IsoDate[] {
  const month = getMonth(endDate);
  return Array.from(
    { length: Number(endDate.slice(8)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Lists every day of the month of `period`, or every month end of its year. The list holds `period.endDate` and runs past it. */
export function listStepDates({ unit, endDate }: Period): IsoDate[] {
  const endMonth = getMonth(endDate);
  return unit === 'month'
    ? listMonthDates(getLastDate(endMonth))
    : listYearMonths(getYear(endDate)).map(month =>
        month === endMonth ? endDate : getLastDate(month),
      );
}

/** Lists the months of the year of `month`, or the six around it. Those windows count back from `currentMonth`, so selecting a month of one does not move it. */
export function listChartMonths(unit: PeriodUnit, month: Month, currentMonth: Month): Month[] {
  if (unit === 'year') {
    return listYearMonths(getYear(month));
  }
  let firstMonth = shiftMonth(currentMonth, 1 - CHART_MONTH_COUNT);
  while (firstMonth > month) {
    firstMonth = shiftMonth(firstMonth, -CHART_MONTH_COUNT);
  }
  return listMonths(firstMonth, shiftMonth(firstMonth, CHART_MONTH_COUNT - 1));
}
