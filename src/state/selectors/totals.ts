// Totals are memoized on the identity of a month's partitions, so an edit recomputes one month.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { getMonthRecords, type DatedRecord } from '../../domain/collection';
import { getMonth, listYearMonths, type IsoDate, type Month } from '../../domain/dates';
import type { Expense, Refund, Sale, Withdrawal } from '../../domain/records';
import type { Ledger } from '../../domain/storedData';
import { computeTotals, sumTotals, type RecordLists, type Totals } from '../../domain/totals';
import { groupRefundsBySaleId } from './records';

const combinePartitions = weakMapMemoize(
  (
    sales: readonly Sale[],
    expenses: readonly Expense[],
    refunds: readonly Refund[],
    withdrawals: readonly Withdrawal[],
  ): RecordLists => ({ sales, expenses, refunds, withdrawals }),
);

/** Returns the records of `month`. The reference is stable until one of them changes. */
function selectMonthRecords(ledger: Ledger, month: Month): RecordLists {
  return combinePartitions(
    getMonthRecords(ledger.sales, month),
    getMonthRecords(ledger.expenses, month),
    getMonthRecords(ledger.refunds, month),
    getMonthRecords(ledger.withdrawals, month),
  );
}

const getMonthTotals = weakMapMemoize(computeTotals);

const getDayTotals = weakMapMemoize((records: RecordLists, date: IsoDate) => {
  const isOnDate = (record: DatedRecord): boolean => record.date === date;
  return computeTotals({
    sales: records.sales.filter(isOnDate),
    expenses: records.expenses.filter(isOnDate),
    refunds: records.refunds.filter(isOnDate),
    withdrawals: records.withdrawals.filter(isOnDate),
  });
});

const getSummedTotals = weakMapMemoize((...totalsList: Totals[]) => sumTotals(totalsList));

export function selectDayTotals(ledger: Ledger, date: IsoDate): Totals {
  return getDayTotals(selectMonthRecords(ledger, getMonth(date)), date);
}

export function selectMonthTotals(ledger: Ledger, month: Month): Totals {
  return getMonthTotals(selectMonthRecords(ledger, month));
}

export function selectTotalsOfMonths(ledger: Ledger, months: readonly Month[]): Totals {
  return getSummedTotals(...months.map(month => selectMonthTotals(ledger, month)));
}

export function selectYearTotals(ledger: Ledger, year: number): Totals {
  return selectTotalsOfMonths(ledger, listYearMonths(year));
}

/** Returns what `sales` earned after their own refunds, whatever the dates of those. It is not memoized. */
export function computeSalesTotals(
  ledger: Pick<Ledger, 'refunds'>,
  sales: readonly Sale[],
): Totals {
  const refundsBySaleId = groupRefundsBySaleId(ledger.refunds);
  const refunds: Refund[] = [];
  for (const sale of sales) {
    refundsBySaleId.get(sale.id)?.forEach(refund => refunds.push(refund));
  }
  return computeTotals({ sales, refunds });
}
