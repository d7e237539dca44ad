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

export function splitIntoPartitions({
  sales,
  expenses,
  refunds,
  withdrawals,
  ...otherFields
}: StoredData): Partitions {
  const partitions: Partitions = new Map(Object.entries(otherFields));
  const months = Object.keys({
    ...sales.byMonth,
    ...expenses.byMonth,
    ...refunds.byMonth,
    ...withdrawals.byMonth,
  });
  for (const month of months) {
    partitions.set(month, {
      sales: sales.byMonth[month],
      expenses: expenses.byMonth[month],
      refunds: refunds.byMonth[month],
      withdrawals: withdrawals.byMonth[month],
    } satisfies MonthPartition);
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

/** Compares by reference: a field's value, or each record list of a month. */
export function isSamePartition(name: string, previous: Partitions, next: Partitions): boolean {
  if (!isMonthName(name)) {
    return previous.get(name) === next.get(name);
  }
  const previousMonth = previous.get(name) as MonthPartition | undefined;
  const nextMonth = next.get(name) as MonthPartition | undefined;
  return RECORD_KINDS.every(kind => previousMonth?.[kind] === nextMonth?.[kind]);
}
