import { RECORD_KINDS, type StoredData } from '../../domain/storedData';
import type { RecordLists } from '../../domain/totals';

/**
 * Values by partition name: `2026-10` for the records of that month, the field name for any other field.
 * The four record kinds share a partition because each row costs a decryption at launch.
 */
export type Partitions = Map<string, unknown>;

type MonthPartition = Partial<RecordLists>;

function isMonthName(name: string): boolean {
  return /^\d/.test(name);
}

function hasSameLists(first: MonthPartition, second: MonthPartition): boolean {
  return (
    first.sales === second.sales &&
    first.expenses === second.expenses &&
    first.refunds === second.refunds &&
    first.withdrawals === second.withdrawals
  );
}

/** An unchanged month keeps its value from `previous`, so that partitions can be compared by reference. */
export function splitIntoPartitions(data: StoredData, previous: Partitions): Partitions {
  const { sales, expenses, refunds, withdrawals, ...otherFields } = data;
  const partitions: Partitions = new Map(Object.entries(otherFields));
  const months = Object.keys(Object.assign({}, ...RECORD_KINDS.map(kind => data[kind].byMonth)));
  for (const month of months) {
    const previousValue = previous.get(month) as MonthPartition | undefined;
    const value: MonthPartition = {
      sales: sales.byMonth[month],
      expenses: expenses.byMonth[month],
      refunds: refunds.byMonth[month],
      withdrawals: withdrawals.byMonth[month],
    };
    partitions.set(
      month,
      previousValue && hasSameLists(previousValue, value) ? previousValue : value,
    );
  }
  return partitions;
}

/** The inverse of `splitIntoPartitions`. It does not validate the values. */
export function joinPartitions(partitions: Partitions): unknown {
  const data = Object.fromEntries([...partitions].filter(([name]) => !isMonthName(name)));
  const months = [...partitions.keys()].filter(isMonthName);
  for (const kind of RECORD_KINDS) {
    const entries = months.map(month => [month, (partitions.get(month) as MonthPartition)[kind]]);
    data[kind] = { byMonth: Object.fromEntries(entries.filter(([, records]) => records)) };
  }
  return data;
}
