import type { Withdrawal } from '../../domain/records';
import { generateId } from '../../services/ids';
import type { AppThunk } from '../store';
import { commitLedgerChanges } from './ledger';

/** Adds a withdrawal, or replaces `previous`. */
export function saveWithdrawal(
  input: Omit<Withdrawal, 'id'>,
  previous?: Withdrawal,
): AppThunk<Promise<boolean>> {
  const withdrawal = { ...input, id: previous?.id ?? generateId() };
  return commitLedgerChanges({
    withdrawals: { added: [withdrawal], removed: previous && [previous] },
  });
}

export function deleteWithdrawal(withdrawal: Withdrawal): AppThunk<Promise<boolean>> {
  return commitLedgerChanges({ withdrawals: { removed: [withdrawal] } });
}
