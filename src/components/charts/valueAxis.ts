const STEP_COUNT = 10;

export interface ValueAxis {
  /** The value of one step. */
  stepSize: number;
  /** In steps. It always includes zero. */
  domain: [min: number, max: number];
}

/**
 * Returns an axis of 10 or 11 whole steps that covers `values`. victory-native widens any other
 * domain to round numbers, which would move the bars away from their labels.
 */
export function buildValueAxis(values: readonly number[]): ValueAxis {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(1, ...values);
  const stepSize = (maxValue - minValue) / STEP_COUNT;
  return { stepSize, domain: [Math.floor(minValue / stepSize), Math.ceil(maxValue / stepSize)] };
}
