import { createSelector } from '@reduxjs/toolkit';
import { getMonthRecords, listRecords } from '../../domain/collection';
import { getMonth, getYear, listYearMonths, type IsoDate } from '../../domain/dates';
import { buildExpenseTable, type ExpenseTableRow } from '../../domain/expenseTable';
import type { RootState } from '../rootReducer';
import { selectDayTotals, selectMonthTotals, selectYearTotals } from './totals';

/** Returns the expenses of `date`, of its month and of its year. */
export const selectExpensesByPeriod = createSelector(
  [(state: RootState) => state.expenses, (_: RootState, date: IsoDate) => date],
  (expenses, date) => {
    const month = getMonthRecords(expenses, getMonth(date));
    return {
      day: month.filter(expense => expense.date === date),
      month,
      year: listRecords(expenses, listYearMonths(getYear(date))),
    };
  },
);

export const selectExpenseTable = createSelector([selectExpensesByPeriod], buildExpenseTable);

/** Returns the amounts that sales already deduct, in the shape of the expense table. */
export const selectSaleDeductionTable = createSelector(
  [
    selectDayTotals,
    (state: RootState, date: IsoDate) => selectMonthTotals(state, getMonth(date)),
    (state: RootState, date: IsoDate) => selectYearTotals(state, getYear(date)),
  ],
  (day, month, year): ExpenseTableRow[] =>
    (['fees', 'shipping', 'packaging'] as const).map(category => ({
      category,
      day: day[category],
      month: month[category],
      year: year[category],
    })),
);
