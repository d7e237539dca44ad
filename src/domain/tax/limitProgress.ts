import type { Cents } from '../money';

/** The highest alert threshold that the used amount has reached. */
export type LimitLevel = 'below80' | 'reached80' | 'reached100';

export interface LimitProgress {
  /** Negative when refunds exceed revenue. */
  used: Cents;
  limit: Cents;
  /** `limit` − `used`, or zero above the limit. */
  remaining: Cents;
  /** `used` − `limit`, or zero up to the limit. */
  excess: Cents;
  /** Rounded down, so that it reads 80 or 100 only when `level` does. Never negative. */
  percent: number;
  level: LimitLevel;
}

function getLimitLevel(percent: number): LimitLevel {
  if (percent >= 100) {
    return 'reached100';
  }
  return percent >= 80 ? 'reached80' : 'below80';
}

export function computeLimitProgress(used: Cents, limit: Cents): LimitProgress {
  // Proration rounds a ceiling of a few cents to a `limit` of zero.
  const percent = Math.floor((Math.max(used, 0) * 100) / Math.max(limit, 1));
  return {
    used,
    limit,
    remaining: Math.max(limit - used, 0),
    excess: Math.max(used - limit, 0),
    percent,
    level: getLimitLevel(percent),
  };
}
