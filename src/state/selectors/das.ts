import { createSelector } from '@reduxjs/toolkit';
import type { Month } from '../../domain/dates';
import type { Expense } from '../../domain/records';
import { listDasRows, type DasSources } from '../../domain/tax/das';
import { countOverdueMonths, findNextDas, getFirstDasYear } from '../../domain/tax/dasSchedule';
import type { RootState } from '../rootReducer';
import { selectProfile } from './profile';
import { findRecord } from './records';
import { selectToday } from './session';

export const selectDasSources = createSelector(
  [selectProfile, (state: RootState) => state.dasPayments, selectToday],
  (profile, dasPayments, today): DasSources => ({ profile, dasPayments, today }),
);

export const selectDasRows = createSelector(
  [selectDasSources, (_state: RootState, year: number) => year],
  listDasRows,
);

export const selectNextDas = createSelector([selectDasSources], findNextDas);

export const selectOverdueDasCount = createSelector([selectDasSources], countOverdueMonths);

export const selectFirstDasYear = createSelector([selectDasSources], getFirstDasYear);

/** Returns the expense recorded with the payment of `month`, as the owner last edited it, unless it was deleted. */
export function selectDasExpense(state: RootState, month: Month): Expense | undefined {
  return findRecord(state.expenses, state.dasPayments[month]?.expenseId);
}

export function listDasExpenses(state: RootState, months: readonly Month[]): Expense[] {
  return months.flatMap(month => selectDasExpense(state, month) ?? []);
}
