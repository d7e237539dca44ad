import { getMonthRecords, sortNewestFirst, type DatedRecord } from '../collection';
import type { Month } from '../dates';
import { sumBy, type Cents } from '../money';
import type { Expense, Refund, Sale } from '../records';
import { computeRefundLoss } from '../refund';
import { computeCost, computeSellingExpenses, hasMissingCost } from '../sale';
import type { ReportSources } from './period';

export type EntrySource =
  | { kind: 'sale'; sale: Sale }
  | { kind: 'refund'; refund: Refund }
  | { kind: 'expense'; expense: Expense };

export interface CashAmounts {
  income: Cents;
  /** Negative when credits or recoveries exceed the costs. */
  outgoing: Cents;
  /** The running balance, which is zero at the start of the period. */
  balance: Cents;
}

export interface CashBookEntry extends DatedRecord, CashAmounts {
  source: EntrySource;
  /** True when `outgoing` lacks the sale's purchase cost. */
  hasMissingCost: boolean;
}

export interface CashBookMonth extends CashAmounts {
  month: Month;
  /** In ascending date order. Within a date: sales, refunds, expenses, each in insertion order. */
  entries: CashBookEntry[];
}

export interface CashBook extends CashAmounts {
  months: CashBookMonth[];
  missingCostCount: number;
}

function createEntry(
  { id, date }: DatedRecord,
  source: EntrySource,
  income: Cents,
  outgoing: Cents,
): CashBookEntry {
  const isCostMissing = source.kind === 'sale' && hasMissingCost(source.sale);
  return { id, date, source, income, outgoing, balance: 0, hasMissingCost: isCostMissing };
}

function listEntries(sources: ReportSources, month: Month): CashBookEntry[] {
  const sales = getMonthRecords(sources.sales, month).map(sale => {
    const outgoing = computeCost(sale) + computeSellingExpenses(sale);
    return createEntry(sale, { kind: 'sale', sale }, sale.grossValue, outgoing);
  });
  const refunds = getMonthRecords(sources.refunds, month).map(refund =>
    createEntry(refund, { kind: 'refund', refund }, 0, computeRefundLoss(refund)),
  );
  const otherExpenses = getMonthRecords(sources.expenses, month)
    .filter(expense => !expense.refundId)
    .map(expense => createEntry(expense, { kind: 'expense', expense }, 0, expense.amount));
  return sortNewestFirst(sales.concat(refunds, otherExpenses)).reverse();
}

/** Computes the cash book of `months`, which are in ascending order. Its `balance` is profit less other expenses. */
export function computeCashBook(sources: ReportSources, months: readonly Month[]): CashBook {
  const book: CashBook = { months: [], income: 0, outgoing: 0, balance: 0, missingCostCount: 0 };
  for (const month of months) {
    const entries = listEntries(sources, month);
    for (const entry of entries) {
      book.balance += entry.income - entry.outgoing;
      entry.balance = book.balance;
    }
    const income = sumBy(entries, entry => entry.income);
    const outgoing = sumBy(entries, entry => entry.outgoing);
    book.months.push({ month, entries, income, outgoing, balance: book.balance });
    book.income += income;
    book.outgoing += outgoing;
    book.missingCostCount += entries.filter(entry => entry.hasMissingCost).length;
  }
  return book;
}
