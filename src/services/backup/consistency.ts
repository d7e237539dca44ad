import { listRecords, type DatedRecord } from '../../domain/collection';
import type { Expense, Refund } from '../../domain/records';
import { buildRefundExpense } from '../../domain/refund';
import { computeNetProfit } from '../../domain/sale';
import { RECORD_KINDS, type Ledger } from '../../domain/storedData';
import { assertIntact } from './BackupError';

function collectIds(records: readonly DatedRecord[]): Set<string> {
  return new Set(records.map(record => record.id));
}

function isExpenseOfRefund(expense: Expense | undefined, refund: Refund): boolean {
  return Object.entries(buildRefundExpense(refund)).every(
    ([field, value]) => expense?.[field as keyof Expense] === value,
  );
}

/**
 * Checks the relations between records on which the totals depend. It asserts only what every commit preserves:
 * a deleted channel, a deleted DAS expense and a date after today are states that the app can reach.
 */
export function assertConsistentLedger(ledger: Ledger): void {
  for (const kind of RECORD_KINDS) {
    const records = listRecords<DatedRecord>(ledger[kind]);
    assertIntact(collectIds(records).size === records.length, `${kind} holds a duplicate id`);
  }

  const sales = listRecords(ledger.sales);
  assertIntact(
    sales.every(sale => sale.netProfit === computeNetProfit(sale)),
    "a sale's netProfit differs from its amounts",
  );

  const refunds = listRecords(ledger.refunds);
  const saleIds = collectIds(sales);
  assertIntact(
    refunds.every(({ saleId }) => saleId === undefined || saleIds.has(saleId)),
    "a refund's saleId references no sale",
  );

  const refundExpenses = listRecords(ledger.expenses).filter(expense => expense.refundId);
  const expensesByRefundId = new Map(refundExpenses.map(expense => [expense.refundId, expense]));
  assertIntact(
    refundExpenses.length === refunds.length &&
      refunds.every(refund => isExpenseOfRefund(expensesByRefundId.get(refund.id), refund)),
    'refunds and their generated expenses do not match one to one',
  );
}
