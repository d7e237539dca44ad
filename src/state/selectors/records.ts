import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  getMonthRecords,
  groupBy,
  listRecordMonths,
  listRecords,
  sortNewestFirst,
  type Collection,
  type DatedRecord,
} from '../../domain/collection';
import type { Month } from '../../domain/dates';
import type { Refund } from '../../domain/records';
import type { RootState } from '../rootReducer';
import { selectCurrentMonth } from './session';

const NO_REFUNDS: readonly Refund[] = [];

const getRecordsById = weakMapMemoize(
  <Item extends DatedRecord>(records: readonly Item[]) =>
    new Map(records.map(record => [record.id, record])),
);

const listMonthsNewestFirst = weakMapMemoize((collection: Collection<DatedRecord>) =>
  listRecordMonths(collection).reverse(),
);

/** `sortNewestFirst`, memoized for a month's partition. */
export const getSortedPartition = weakMapMemoize(sortNewestFirst);

export function findRecord<Item extends DatedRecord>(
  collection: Collection<Item>,
  id: string | undefined,
): Item | undefined {
  if (id === undefined) {
    return undefined;
  }
  for (const month of listMonthsNewestFirst(collection)) {
    const record = getRecordsById(getMonthRecords(collection, month)).get(id);
    if (record) {
      return record;
    }
  }
  return undefined;
}

/** Lists the newest `count` records, reading only the months that it needs. */
export function listNewestRecords<Item extends DatedRecord>(
  collection: Collection<Item>,
  count: number,
): Item[] {
  let records: Item[] = [];
  for (const month of listMonthsNewestFirst(collection)) {
    if (records.length >= count) {
      break;
    }
    records = records.concat(getSortedPartition(getMonthRecords(collection, month)));
  }
  return records.slice(0, count);
}

const mergeRecordMonths = weakMapMemoize((...collections: Collection<DatedRecord>[]) =>
  [...new Set(collections.flatMap(listRecordMonths))].sort(),
);

/** Returns the months that hold a record of any kind, in ascending order. */
export function selectLedgerMonths(state: RootState): Month[] {
  return mergeRecordMonths(state.sales, state.expenses, state.refunds, state.withdrawals);
}

/** Returns the earliest month with a record, or the current month. */
export function selectFirstMonth(state: RootState): Month {
  return selectLedgerMonths(state)[0] ?? selectCurrentMonth(state);
}

export const groupRefundsBySaleId = weakMapMemoize((refunds: Collection<Refund>) =>
  groupBy(listRecords(refunds), refund => refund.saleId),
);

export function selectSaleRefunds(
  state: Pick<RootState, 'refunds'>,
  saleId: string | undefined,
): readonly Refund[] {
  return (saleId && groupRefundsBySaleId(state.refunds).get(saleId)) || NO_REFUNDS;
}
