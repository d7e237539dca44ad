import { sumAmounts, type Cents } from './money';
import { EXPENSE_CATEGORIES, type Expense, type ExpenseCategory } from './records';

export const EXPENSE_PERIODS = ['day', 'month', 'year'] as const;
export type ExpensePeriod = (typeof EXPENSE_PERIODS)[number];

/** One line of the Day | Month | Year table. A null `category` is the totals line. */
export interface ExpenseTableRow extends Record<ExpensePeriod, Cents> {
  category: ExpenseCategory | null;
}

/** A null `category` matches every expense. */
export function filterByCategory(
  expenses: readonly Expense[],
  category: ExpenseCategory | null,
): readonly Expense[] {
  return category ? expenses.filter(expense => expense.category === category) : expenses;
}

export function buildExpenseTable(
  expensesByPeriod: Record<ExpensePeriod, readonly Expense[]>,
): ExpenseTableRow[] {
  return [...EXPENSE_CATEGORIES, null].map(category => {
    const sumPeriod = (period: ExpensePeriod): Cents =>
      sumAmounts(filterByCategory(expensesByPeriod[period], category));
    return { category, day: sumPeriod('day'), month: sumPeriod('month'), year: sumPeriod('year') };
  });
}
