import { shiftMonth, type Month } from '../dates';
import type { Cents } from '../money';
import type { Projection } from './ceilingOutlook';
import type { CeilingStatus } from './ceilingStatus';

export interface CumulativePoint {
  month: Month;
  /** The revenue of `month` alone. */
  revenue: Cents;
  /** The revenue from January through `month`. */
  total: Cents;
  isProjected: boolean;
}

/** Lists the year's months from January through `currentMonth`, and the later ones when there is a `projection`. */
export function listCumulativeRevenue(
  status: CeilingStatus,
  currentMonth: Month,
  projection: Projection | null,
): CumulativePoint[] {
  const points: CumulativePoint[] = [];
  for (const { month, revenue } of status.months) {
    if (month <= currentMonth) {
      const previousTotal = points.at(-1)?.total ?? 0;
      points.push({ month, revenue, total: previousTotal + revenue, isProjected: false });
    } else if (projection) {
      const total = projection.byMonth[month] ?? 0;
      const previousTotal = projection.byMonth[shiftMonth(month, -1)] ?? 0;
      points.push({ month, revenue: total - previousTotal, total, isProjected: true });
    }
  }
  return points;
}
