import { weakMapMemoize } from '@reduxjs/toolkit';
import { getMonth, getYear, listYearMonths, type IsoDate, type Month } from '../../domain/dates';
import type { Withdrawal } from '../../domain/records';
import { computeTreasury, type Treasury } from '../../domain/treasury';
import { applyChanges } from '../../domain/collection';
import type { RootState } from '../rootReducer';
import { selectLedgerMonths } from './records';
import { selectTotalsOfMonths } from './totals';

export const TREASURY_PERIODS = ['month', 'year', 'all'] as const;
export type TreasuryPeriod = (typeof TREASURY_PERIODS)[number];

const getTreasury = weakMapMemoize(computeTreasury);

/** Lists the months of the `period` that holds `month`. */
export function selectPeriodMonths(
  state: RootState,
  period: TreasuryPeriod,
  month: Month,
): Month[] {
  return { month: [month], year: listYearMonths(getYear(month)), all: selectLedgerMonths(state) }[
    period
  ];
}

function selectTreasury(state: RootState, months: readonly Month[]): Treasury {
  return getTreasury(selectTotalsOfMonths(state, months));
}

/** Returns the treasury of all months before `month`. */
export function selectEarlierTreasury(state: RootState, month: Month): Treasury {
  return selectTreasury(
    state,
    selectLedgerMonths(state).filter(other => other < month),
  );
}

/** Returns the treasury of the month of `date` and of earlier months, as if `editedWithdrawal` did not exist. */
export function selectWithdrawalAllowance(
  state: RootState,
  date: IsoDate,
  editedWithdrawal: Withdrawal | undefined,
): { month: Treasury; earlier: Treasury } {
  const withdrawals = applyChanges(state.withdrawals, {
    removed: editedWithdrawal && [editedWithdrawal],
  });
  const stateBefore = { ...state, withdrawals };
  return {
    month: selectTreasury(stateBefore, [getMonth(date)]),
    earlier: selectEarlierTreasury(stateBefore, getMonth(date)),
  };
}
