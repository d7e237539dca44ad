import type { UnknownAction } from '@reduxjs/toolkit';
import type { Sale } from '../../domain/records';
import { syncRefundsWithSale } from '../../domain/refund';
import { createSale, updateSale, type SaleInput } from '../../domain/sale';
import { generateId } from '../../services/ids';
import { selectSaleRefunds } from '../selectors/records';
import type { AppThunk } from '../store';
import { commitLedgerChanges } from './ledger';

/** Stores a new sale and `otherActions` in one commit. */
export function addSale(
  input: SaleInput,
  ...otherActions: UnknownAction[]
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) => {
    const sale = createSale(input, generateId(), services.clock.getNow().toISOString());
    return dispatch(commitLedgerChanges({ sales: { added: [sale] } }, ...otherActions));
  };
}

/** Stores the edited sale, its updated refunds and `otherActions` in one commit. */
export function editSale(
  previousSale: Sale,
  changes: Partial<SaleInput>,
  ...otherActions: UnknownAction[]
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const sale = updateSale(previousSale, changes, services.clock.getNow().toISOString());
    const refunds = selectSaleRefunds(getState(), sale.id);
    return dispatch(
      commitLedgerChanges(
        {
          sales: { removed: [previousSale], added: [sale] },
          refunds: { removed: refunds, added: syncRefundsWithSale(refunds, previousSale, sale) },
        },
        ...otherActions,
      ),
    );
  };
}

/** Deletes `sale` with its refunds, in one commit with `otherActions`. */
export function deleteSale(
  sale: Sale,
  ...otherActions: UnknownAction[]
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      commitLedgerChanges(
        {
          sales: { removed: [sale] },
          refunds: { removed: selectSaleRefunds(getState(), sale.id) },
        },
        ...otherActions,
      ),
    );
}
