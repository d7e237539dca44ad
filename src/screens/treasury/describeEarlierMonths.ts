import type { TFunction } from 'i18next';
import type { Treasury } from '../../domain/treasury';
import { formatMoney } from '../../i18n/formatters';

/** Returns a sentence on what the months of `earlierTreasury` left free or short, or null when they balance. */
export function describeEarlierMonths(
  { withdrawableAmount, shortfall }: Treasury,
  t: TFunction,
): string | null {
  if (shortfall > 0) {
    return t('treasury.earlierShortfall', { amount: formatMoney(shortfall) });
  }
  return withdrawableAmount > 0
    ? t('treasury.earlierFree', { amount: formatMoney(withdrawableAmount) })
    : null;
}
