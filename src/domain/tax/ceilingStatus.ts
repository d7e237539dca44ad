import { buildMonth, type Month } from '../dates';
import { sumBy, type Cents } from '../money';
import type { YearLimits } from './ceiling';
import { computeLimitProgress, type LimitProgress } from './limitProgress';
import type { MeiRevenue } from './revenue';
import { YEARS_WITHOUT_EXCESS_EXIT } from './tables';

/** What an excess of up to 20% leads to: tax on the excess, with or without leaving the MEI next January. */
type ToleratedExcessOutcome = 'exitNextYear' | 'taxOnly';

/**
 * `uncertain` is an excess whose outcome would differ without the revenue dated before the opening.
 * `withinLaw` is an excess only over a limit that the owner set below the statutory one.
 */
type ExcessOutcome = ToleratedExcessOutcome | 'retroactiveExit' | 'uncertain' | 'withinLaw';

export interface CeilingStatus extends LimitProgress, YearLimits {
  year: number;
  /** The revenue of January through December. It sums to `used`. */
  months: readonly { month: Month; revenue: Cents }[];
  /** The part of `used` dated before the opening. */
  beforeOpening: Cents;
  /** The largest revenue that does not make the exit retroactive. */
  toleranceLimit: Cents;
  /** Null up to the limit. */
  excessOutcome: ExcessOutcome | null;
}

/** Returns the largest revenue that is at most 20% above `limit`. */
function computeToleranceLimit(limit: Cents): Cents {
  return Math.floor((limit * 120) / 100);
}

export function getToleratedExcessOutcome(year: number): ToleratedExcessOutcome {
  return YEARS_WITHOUT_EXCESS_EXIT.includes(year) ? 'taxOnly' : 'exitNextYear';
}

function getExcessOutcome(revenue: Cents, limit: Cents, year: number): ExcessOutcome {
  if (revenue <= limit) {
    return 'withinLaw';
  }
  return revenue > computeToleranceLimit(limit)
    ? 'retroactiveExit'
    : getToleratedExcessOutcome(year);
}

/** `monthRevenues` holds January through December of `year`. */
export function computeCeilingStatus(
  year: number,
  { limit, statutoryLimit }: YearLimits,
  monthRevenues: readonly Pick<MeiRevenue, 'total' | 'beforeOpening'>[],
): CeilingStatus {
  const used = sumBy(monthRevenues, revenue => revenue.total);
  const beforeOpening = sumBy(monthRevenues, revenue => revenue.beforeOpening);
  // A higher `limit` stands for a law newer than the table; a lower one is a target without legal effect.
  const legalLimit = Math.max(limit, statutoryLimit);
  const totalOutcome = getExcessOutcome(used, legalLimit, year);
  const declaredOutcome = getExcessOutcome(used - beforeOpening, legalLimit, year);
  const outcome = totalOutcome === declaredOutcome ? totalOutcome : 'uncertain';
  return {
    ...computeLimitProgress(used, limit),
    year,
    months: monthRevenues.map(({ total }, index) => ({
      month: buildMonth(year, index + 1),
      revenue: total,
    })),
    beforeOpening,
    statutoryLimit,
    toleranceLimit: computeToleranceLimit(legalLimit),
    excessOutcome: used > limit ? outcome : null,
  };
}
