import type { Expense } from '../../domain/records';
import { generateId } from '../../services/ids';
import type { AppThunk } from '../store';
import { commitLedgerChanges } from './ledger';

/** Adds an expense, or replaces `previous`. */
export function saveExpense(
  input: Omit<Expense, 'id'>,
  previous?: Expense,
): AppThunk<Promise<boolean>> {
  const expense = { ...input, id: previous?.id ?? generateId() };
  return commitLedgerChanges({ expenses: { added: [expense], removed: previous && [previous] } });
}

export function deleteExpense(expense: Expense): AppThunk<Promise<boolean>> {
  return commitLedgerChanges({ expenses: { removed: [expense] } });
}
