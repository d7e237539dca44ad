import { buildMonth, type Month } from '../dates';
import { sumBy, type Cents } from '../money';
import { computeLimitProgress, type LimitProgress } from './limitProgress';
import type { MeiRevenue } from './revenue';
import { YEARS_WITHOUT_EXCESS_EXIT } from './tables';

/** What an excess of up to 20% leads to: tax on the excess, with or without leaving the MEI next January. */
export type ToleratedExcessOutcome = 'exitNextYear' | 'taxOnly';

/** `uncertain` is an excess whose outcome would differ without the revenue dated before the opening. */
export type ExcessOutcome = ToleratedExcessOutcome | 'retroactiveExit' | 'uncertain';

export interface CeilingStatus extends LimitProgress {
  year: number;
  /** The revenue of January through December. It sums to `used`. */
  months: readonly { month: Month; revenue: Cents }[];
  /** The part of `used` dated before the opening. */
  beforeOpening: Cents;
  /** Null up to the limit. */
  excessOutcome: ExcessOutcome | null;
}

/** Returns the largest revenue that is at most 20% above `limit`. */
export function computeToleranceLimit(limit: Cents): Cents {
  return Math.floor((limit * 120) / 100);
}

export function getToleratedExcessOutcome(year: number): ToleratedExcessOutcome {
  return YEARS_WITHOUT_EXCESS_EXIT.includes(year) ? 'taxOnly' : 'exitNextYear';
}

function getExcessOutcome(revenue: Cents, limit: Cents, year: number): ExcessOutcome | null {
  if (revenue <= limit) {
    return null;
  }
  return revenue > computeToleranceLimit(limit)
    ? 'retroactiveExit'
    : getToleratedExcessOutcome(year);
}

/** `monthRevenues` holds January through December of `year`. */
export function computeCeilingStatus(
  year: number,
  limit: Cents,
  monthRevenues: readonly Pick<MeiRevenue, 'total' | 'beforeOpening'>[],
): CeilingStatus {
  const used = sumBy(monthRevenues, revenue => revenue.total);
  const beforeOpening = sumBy(monthRevenues, revenue => revenue.beforeOpening);
  const outcome = getExcessOutcome(used, limit, year);
  const declaredOutcome = getExcessOutcome(used - beforeOpening, limit, year);
  return {
    ...computeLimitProgress(used, limit),
    year,
    months: monthRevenues.map(({ total }, index) => ({
      month: buildMonth(year, index + 1),
      revenue: total,
    })),
    beforeOpening,
    excessOutcome: outcome && outcome !== declaredOutcome ? 'uncertain' : outcome,
  };
}
