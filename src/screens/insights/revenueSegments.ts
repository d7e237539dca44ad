import type { TFunction } from 'i18next';
import type { Cents } from '../../domain/money';
import {
  computeNetCost,
  computeNetSellingExpenses,
  computeProfit,
  type Totals,
} from '../../domain/totals';
import type { ColorName } from '../../theme/colors';

/** Returns the three parts of net revenue, in the treasury's colors. */
export function buildRevenueSegments(
  totals: Totals,
  t: TFunction,
): { label: string; value: Cents; color: ColorName }[] {
  const profit = computeProfit(totals);
  return [
    profit < 0
      ? { label: t('sales.form.loss'), value: profit, color: 'danger' }
      : { label: t('common.profit'), value: profit, color: 'greenFill' },
    { label: t('insights.figures.cost'), value: computeNetCost(totals), color: 'blueFill' },
    {
      label: t('insights.figures.sellingExpenses'),
      value: computeNetSellingExpenses(totals),
      color: 'redFill',
    },
  ];
}
