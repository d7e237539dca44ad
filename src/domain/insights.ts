import type { Cents } from './money';
import { computeMarginPercent } from './sale';
import { computeNetRevenue, computeProfit, type Totals } from './totals';

export interface Comparison {
  current: Totals;
  /** Null when the previous period starts before the month of the first sale, and so is not fully recorded. */
  previous: Totals | null;
}

function computeAverageSale({ grossValue, saleCount }: Totals): Cents {
  return saleCount === 0 ? 0 : Math.round(grossValue / saleCount);
}

const METRICS = {
  revenue: computeNetRevenue,
  profit: computeProfit,
  averageSale: computeAverageSale,
};

export type Metric = keyof typeof METRICS;

export function computeMetric(metric: Metric, totals: Totals): Cents {
  return METRICS[metric](totals);
}

export function computeMargin(totals: Totals): number | null {
  return computeMarginPercent(computeProfit(totals), computeNetRevenue(totals));
}

function isMetricKnown(metric: Metric, totals: Totals): boolean {
  return {
    revenue: true,
    profit: totals.missingCostCount === 0,
    averageSale: totals.saleCount > 0,
  }[metric];
}

/** Returns the change of `metric` as a whole percentage. Null when either value is unknown or the previous one is not positive. */
export function computeChangePercent(
  metric: Metric,
  { current, previous }: Comparison,
): number | null {
  if (!previous || !isMetricKnown(metric, current) || !isMetricKnown(metric, previous)) {
    return null;
  }
  const previousValue = computeMetric(metric, previous);
  const difference = computeMetric(metric, current) - previousValue;
  return previousValue > 0 ? Math.round((difference * 100) / previousValue) : null;
}
