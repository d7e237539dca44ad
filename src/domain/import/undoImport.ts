import { groupBy, listRecords } from '../collection';
import type { LastImport, Refund } from '../records';
import { updateSale } from '../sale';
import type { Ledger, LedgerChanges } from '../storedData';
import { findFieldUpdates } from './mergeImportedValues';
import { buildEditChanges, type SaleEdit } from './saleEdits';

/** Removes what `lastImport` added, with any refund of those sales, and reverts its updates. The owner's later edits of older sales stay. */
export function buildUndoChanges(
  lastImport: LastImport,
  ledger: Pick<Ledger, 'sales' | 'refunds'>,
  timestamp: string,
): LedgerChanges {
  const addedSaleIds = new Set<string | undefined>(lastImport.addedSaleIds);
  const addedRefundIds = new Set(lastImport.addedRefundIds);
  const previousValuesById = new Map(
    lastImport.changedSales.map(({ id, imported }) => [id, imported]),
  );
  const isRemoved = (refund: Refund): boolean =>
    addedRefundIds.has(refund.id) || addedSaleIds.has(refund.saleId);

  const sales = listRecords(ledger.sales);
  const allRefunds = listRecords(ledger.refunds);
  const remainingRefundsBySaleId = groupBy(
    allRefunds.filter(refund => !isRemoved(refund)),
    refund => refund.saleId,
  );

  const edits = sales.flatMap((sale): SaleEdit[] => {
    const imported = previousValuesById.get(sale.id);
    if (!imported) {
      return [];
    }
    const refunds = remainingRefundsBySaleId.get(sale.id) ?? [];
    const updates = findFieldUpdates(sale, refunds, imported);
    return [
      { previousSale: sale, sale: updateSale(sale, { ...updates, imported }, timestamp), refunds },
    ];
  });

  return buildEditChanges(edits, {
    sales: { removed: sales.filter(sale => addedSaleIds.has(sale.id)) },
    refunds: { removed: allRefunds.filter(isRemoved) },
  });
}
