import { createSelector } from '@reduxjs/toolkit';
import type { Ledger } from '../../domain/storedData';
import type { RootState } from '../rootReducer';

/** Keeps its reference while no record changes, so it is a valid memoization key. */
export const selectLedger = createSelector(
  [
    (state: RootState) => state.sales,
    (state: RootState) => state.expenses,
    (state: RootState) => state.refunds,
    (state: RootState) => state.withdrawals,
  ],
  (sales, expenses, refunds, withdrawals): Ledger => ({ sales, expenses, refunds, withdrawals }),
);
