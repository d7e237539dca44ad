import type { UnknownAction } from '@reduxjs/toolkit';
import type { Refund } from '../../domain/records';
import { buildRefundExpense } from '../../domain/refund';
import type { LedgerChanges } from '../../domain/storedData';
import {
  listAttachmentPaths,
  removeAttachments,
} from '../../services/attachments/attachmentDirectory';
import { ledgerChanged } from '../slices/ledger';
import type { AppThunk } from '../store';
import { commitActions } from './commit';

function addRefundExpenses(changes: LedgerChanges): LedgerChanges {
  const { added: addedRefunds = [], removed: removedRefunds = [] } = changes.refunds ?? {};
  const { added = [], removed = [] } = changes.expenses ?? {};
  return {
    ...changes,
    expenses: {
      added: [...added, ...addedRefunds.map(buildRefundExpense)],
      removed: [...removed, ...removedRefunds.map(buildRefundExpense)],
    },
  };
}

function listReleasedAttachments(
  added: readonly Refund[] = [],
  removed: readonly Refund[] = [],
): string[] {
  const referencedPaths = new Set(listAttachmentPaths(added));
  return listAttachmentPaths(removed).filter(path => !referencedPaths.has(path));
}

/**
 * Stores `changes` and `otherActions` in one commit, and resolves whether they are stored. Each refund's expense
 * follows its refund, and an attachment file is deleted only after its record's removal is stored.
 */
export function commitLedgerChanges(
  changes: LedgerChanges,
  ...otherActions: UnknownAction[]
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const isStored = await dispatch(
      commitActions(...otherActions, ledgerChanged(addRefundExpenses(changes))),
    );
    if (isStored) {
      await removeAttachments(
        services.fileSystem,
        listReleasedAttachments(changes.refunds?.added, changes.refunds?.removed),
      );
    }
    return isStored;
  };
}
