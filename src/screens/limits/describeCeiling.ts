import type { TFunction } from 'i18next';
import type { Cents } from '../../domain/money';
import type { Projection } from '../../domain/tax/ceilingOutlook';
import type { CeilingStatus } from '../../domain/tax/ceilingStatus';

type MoneyFormat = (cents: Cents) => string;

export function describeProjection(
  { yearEnd, isAboveLimit }: Projection,
  t: TFunction,
  formatMoney: MoneyFormat,
): string {
  const verdict = isAboveLimit ? 'above' : 'within';
  // A projection is rounded, so its cents are always zero.
  return t(`limits.projection.${verdict}`, { amount: formatMoney(yearEnd).replace(/,00$/, '') });
}

/** Returns `RichText` on what remains of the ceiling, or on what the excess leads to. */
export function describeCeiling(
  { year, remaining, excess, excessOutcome }: CeilingStatus,
  projection: Projection | null,
  t: TFunction,
  formatMoney: MoneyFormat,
): string {
  if (excessOutcome) {
    return [
      t('limits.ceiling.exceeded', { amount: formatMoney(excess) }),
      t(`limits.outcomes.${excessOutcome}`, { year, nextYear: year + 1 }),
    ].join(' ');
  }
  const remainingText = t('limits.ceiling.remainingAmount', { amount: formatMoney(remaining) });
  return projection
    ? `${remainingText} ${describeProjection(projection, t, formatMoney)}`
    : remainingText;
}
