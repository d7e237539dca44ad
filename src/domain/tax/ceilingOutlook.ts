import {
  buildMonth,
  countDays,
  getFirstDate,
  getLastDate,
  getMonth,
  listMonths,
  type IsoDate,
  type Month,
} from '../dates';
import type { Cents } from '../money';
import { countCeilingMonths, getFirstCeilingMonth } from './ceiling';
import type { CeilingStatus } from './ceilingStatus';

const MIN_PROJECTION_DAY_COUNT = 60;
const MIN_PROJECTION_MONTH_COUNT = 2;
/** A projection rounds up to a multiple of this, so that it does not read as exact. */
const PROJECTION_PRECISION: Cents = 100_00;

export interface Projection {
  yearEnd: Cents;
  isAboveLimit: boolean;
  /** The cumulative revenue at the end of the current month and of each later one. */
  byMonth: Record<Month, Cents>;
}

/** The rest of the current year. */
export interface CeilingOutlook {
  /** Today's position in the months that the limit covers, or null before them. */
  elapsedFraction: number | null;
  /** The remaining amount divided among the months that the limit still covers, the current one included. */
  monthlyAllowance: Cents;
  /** Null while there is too little data. */
  projection: Projection | null;
}

interface OutlookOptions {
  openingDate: IsoDate;
  today: IsoDate;
  /** A projection over months of unknown revenue would be too low. */
  hasEmptyMonths: boolean;
}

/** Extends the daily average since the first month with revenue to the end of the year. */
function projectRevenue(
  { year, used, limit, months, beforeOpening }: CeilingStatus,
  { openingDate, today, hasEmptyMonths }: OutlookOptions,
): Projection | null {
  const revenueMonths = months.filter(({ revenue }) => revenue > 0);
  const firstMonth = revenueMonths[0]?.month;
  if (!firstMonth || revenueMonths.length < MIN_PROJECTION_MONTH_COUNT) {
    return null;
  }
  const startsAtOpening = firstMonth === getMonth(openingDate) && beforeOpening === 0;
  const dayCount = countDays(startsAtOpening ? openingDate : getFirstDate(firstMonth), today) + 1;
  if (hasEmptyMonths || dayCount < MIN_PROJECTION_DAY_COUNT || used <= 0) {
    return null;
  }

  function projectThrough(month: Month): Cents {
    const revenue = used + (used * countDays(today, getLastDate(month))) / dayCount;
    return Math.ceil(revenue / PROJECTION_PRECISION) * PROJECTION_PRECISION;
  }

  const december = buildMonth(year, 12);
  const yearEnd = projectThrough(december);
  return {
    yearEnd,
    isAboveLimit: yearEnd > limit,
    byMonth: Object.fromEntries(
      listMonths(getMonth(today), december).map(month => [month, projectThrough(month)]),
    ),
  };
}

/** `status` is that of the year of `options.today`. */
export function computeCeilingOutlook(
  status: CeilingStatus,
  options: OutlookOptions,
): CeilingOutlook {
  const { openingDate, today } = options;
  const firstDate = getFirstDate(getFirstCeilingMonth(openingDate, status.year));
  const hasStarted = firstDate <= today;
  const remainingMonthCount = countCeilingMonths(hasStarted ? today : firstDate, status.year);
  return {
    elapsedFraction: hasStarted
      ? countDays(firstDate, today) / countDays(firstDate, `${status.year}-12-31`)
      : null,
    monthlyAllowance: Math.floor(status.remaining / remainingMonthCount),
    projection: projectRevenue(status, options),
  };
}
