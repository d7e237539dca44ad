import type { Month } from '../../domain/dates';
import { sumBy, type Cents } from '../../domain/money';
import { ACTIVITIES, type Activity, type PriorRevenue } from '../../domain/records';
import type { StoredData } from '../../domain/storedData';
import { listRevenueCategories, type RevenueCategory } from '../../domain/tax/priorRevenue';
import { createEmptyBreakdown, sumBreakdown } from '../../domain/tax/revenue';

/** `amount` is null while its field is blank. */
interface RevenuePart extends RevenueCategory {
  amount: Cents | null;
}

export interface MonthValues {
  month: Month;
  /** The month's revenue in the form's category. Null while it is blank or split. */
  total: Cents | null;
  /** The amount of each category in a split month; otherwise empty. */
  parts: RevenuePart[];
}

export interface PriorRevenueFormValues {
  /** The category of every month that is not split. */
  category: RevenueCategory;
  months: MonthValues[];
}

function isSameCategory(first: RevenueCategory, second: RevenueCategory): boolean {
  return first.activity === second.activity && first.invoiceStatus === second.invoiceStatus;
}

function listUsedCategories({ revenue }: PriorRevenue): RevenueCategory[] {
  return listRevenueCategories().filter(
    ({ activity, invoiceStatus }) => revenue[activity][invoiceStatus] > 0,
  );
}

/** Lists the owner's `activities` and any other that a stored total uses, so that no amount is hidden. */
export function listFormActivities(
  activities: readonly Activity[],
  priorRevenue: StoredData['priorRevenue'],
): Activity[] {
  const usedCategories = Object.values(priorRevenue).flatMap(listUsedCategories);
  return ACTIVITIES.filter(
    activity =>
      activities.includes(activity) || usedCategories.some(used => used.activity === activity),
  );
}

export function buildPriorRevenueValues(
  months: readonly Month[],
  priorRevenue: StoredData['priorRevenue'],
  activities: readonly Activity[],
): PriorRevenueFormValues {
  const entries = months.flatMap(month => priorRevenue[month] ?? []);
  const category = entries.map(listUsedCategories).find(used => used.length === 1)?.[0] ?? {
    activity: activities[0] ?? 'resale',
    invoiceStatus: 'withoutInvoice',
  };

  function buildMonthValues(month: Month): MonthValues {
    const entry = priorRevenue[month];
    if (!entry) {
      return { month, total: null, parts: [] };
    }
    if (listUsedCategories(entry).every(used => isSameCategory(used, category))) {
      return { month, total: sumBreakdown(entry.revenue), parts: [] };
    }
    const parts = listRevenueCategories(activities).map(part => ({
      ...part,
      amount: entry.revenue[part.activity][part.invoiceStatus] || null,
    }));
    return { month, total: null, parts };
  }

  return { category, months: months.map(buildMonthValues) };
}

/** Returns the month with a part for each category, and its total in the part of `category`. */
export function splitMonth(
  { month, total }: MonthValues,
  category: RevenueCategory,
  activities: readonly Activity[],
): MonthValues {
  const parts = listRevenueCategories(activities).map(part => ({
    ...part,
    amount: isSameCategory(part, category) ? total : null,
  }));
  return { month, total: null, parts };
}

export function isBlankMonth({ total, parts }: MonthValues): boolean {
  return total === null && parts.every(({ amount }) => amount === null);
}

/** Returns an entry for each month that is not blank. A total of zero states that the month had no revenue. */
export function buildPriorRevenue({ category, months }: PriorRevenueFormValues): PriorRevenue[] {
  return months
    .filter(values => !isBlankMonth(values))
    .map(({ month, total, parts }) => {
      const revenue = createEmptyBreakdown();
      for (const { activity, invoiceStatus, amount } of [
        { ...category, amount: total },
        ...parts,
      ]) {
        revenue[activity][invoiceStatus] += amount ?? 0;
      }
      return { id: month, revenue };
    });
}

export function sumFormRevenue(values: PriorRevenueFormValues): Cents {
  return sumBy(buildPriorRevenue(values), ({ revenue }) => sumBreakdown(revenue));
}
