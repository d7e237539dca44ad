import type { IsoDate, Month } from '../../domain/dates';
import type { Cents } from '../../domain/money';
import type { Expense } from '../../domain/records';
import { setYearDasAmount } from '../../domain/tax/das';
import { generateId } from '../../services/ids';
import { listDasExpenses } from '../selectors/das';
import { selectProfile } from '../selectors/profile';
import { selectToday } from '../selectors/session';
import { dasPaymentsAdded, dasPaymentsRemoved } from '../slices/dasPayments';
import { profileUpdated } from '../slices/profile';
import type { AppThunk } from '../store';
import { commitActions } from './commit';
import { commitLedgerChanges } from './ledger';

interface DasPaymentInput {
  month: Month;
  amount: Cents;
  paidOn: IsoDate;
  /** When set, the payment is also recorded as a `fees` expense with this note. */
  expenseNote?: string;
}

export function markDasPaid(input: DasPaymentInput): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const { month, amount, paidOn, expenseNote } = input;
    const payment = { id: month, amount, paidOn };
    if (expenseNote === undefined) {
      return dispatch(commitActions(dasPaymentsAdded([payment])));
    }

    const today = selectToday(getState());
    const expense: Expense = {
      id: generateId(),
      // A scheduled payment has a future `paidOn`, and no expense may be dated in the future.
      date: paidOn > today ? today : paidOn,
      category: 'fees',
      amount,
      note: expenseNote,
    };
    return dispatch(
      commitLedgerChanges(
        { expenses: { added: [expense] } },
        dasPaymentsAdded([{ ...payment, expenseId: expense.id }]),
      ),
    );
  };
}

/** Removes the payments of `months` and the expenses recorded with them. */
export function clearDasPayments(months: readonly Month[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      commitLedgerChanges(
        { expenses: { removed: listDasExpenses(getState(), months) } },
        dasPaymentsRemoved(months),
      ),
    );
}

/** A null `amount` returns `year` to the suggested amount. */
export function saveDasAmount(year: number, amount: Cents | null): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const dasMonthlyAmountByYear = setYearDasAmount(selectProfile(getState()), year, amount);
    return dispatch(commitActions(profileUpdated({ dasMonthlyAmountByYear })));
  };
}
