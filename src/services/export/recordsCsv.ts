import { listRecords, sortNewestFirst } from '../../domain/collection';
import type { Month } from '../../domain/dates';
import type { Ledger, RecordByKind, RecordKind } from '../../domain/storedData';
import type { RecordLists } from '../../domain/totals';
import { getColumnsByKind, type RecordLookups } from './columns';
import { generateCsvChunks } from './csv';

/** Leaves out the expenses that refunds generate, so that each refund is in one file only. */
export function listExportedRecords(ledger: Ledger, months: readonly Month[]): RecordLists {
  return {
    sales: listRecords(ledger.sales, months),
    expenses: listRecords(ledger.expenses, months).filter(expense => !expense.refundId),
    refunds: listRecords(ledger.refunds, months),
    withdrawals: listRecords(ledger.withdrawals, months),
  };
}

/** Yields the chunks of a file with one row per record, oldest first. */
export function generateRecordsCsv<Kind extends RecordKind>(
  kind: Kind,
  records: readonly RecordByKind[Kind][],
  lookups: RecordLookups,
): Generator<string> {
  return generateCsvChunks(getColumnsByKind(lookups)[kind], sortNewestFirst(records).reverse());
}
