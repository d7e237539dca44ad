import type { Refund, Sale } from '../records';
import { syncRefundsWithSale } from '../refund';
import type { LedgerChanges } from '../storedData';

export interface SaleEdit {
  previousSale: Sale;
  sale: Sale;
  /** The refunds of `previousSale` that remain. */
  refunds: readonly Refund[];
}

/** Returns the changes that store `edits`, with their refunds kept in step, together with `otherChanges`. */
export function buildEditChanges(
  edits: readonly SaleEdit[],
  otherChanges: Pick<LedgerChanges, 'sales' | 'refunds'> = {},
): LedgerChanges {
  const { sales = {}, refunds = {} } = otherChanges;
  return {
    sales: {
      removed: edits.map(edit => edit.previousSale).concat(sales.removed ?? []),
      added: edits.map(edit => edit.sale).concat(sales.added ?? []),
    },
    refunds: {
      removed: edits.flatMap(edit => edit.refunds).concat(refunds.removed ?? []),
      added: edits
        .flatMap(edit => syncRefundsWithSale(edit.refunds, edit.previousSale, edit.sale))
        .concat(refunds.added ?? []),
    },
  };
}
