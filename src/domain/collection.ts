import { getMonth, type IsoDate, type Month } from './dates';

export interface DatedRecord {
  id: string;
  date: IsoDate;
}

/** Records partitioned by month, in insertion order. A month without records has no entry. */
export interface Collection<Item extends DatedRecord> {
  byMonth: Record<Month, readonly Item[]>;
}

/** An edit lists the previous version in `removed` and the new version in `added`. */
export interface CollectionChanges<Item extends DatedRecord> {
  added?: readonly Item[];
  removed?: readonly Item[];
}

const NO_RECORDS: readonly never[] = [];

/** `concat` copies whole arrays natively, where `flat` visits each element. */
export function concatLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}

/** Returns the partition of `month`. The reference is stable until that month changes, so it is a valid memoization key. */
export function getMonthRecords<Item extends DatedRecord>(
  collection: Collection<Item>,
  month: Month,
): readonly Item[] {
  return collection.byMonth[month] ?? NO_RECORDS;
}

/** Lists the months that hold records, in ascending order. */
export function listRecordMonths(collection: Collection<DatedRecord>): Month[] {
  return Object.keys(collection.byMonth).sort();
}

export function listRecords<Item extends DatedRecord>(
  collection: Collection<Item>,
  months: readonly Month[] = listRecordMonths(collection),
): Item[] {
  return concatLists(months.map(month => getMonthRecords(collection, month)));
}

/** Returns a copy sorted by descending date; within a date, the last inserted record comes first. */
export function sortNewestFirst<Item extends DatedRecord>(records: readonly Item[]): Item[] {
  const recordsByDate = groupBy(records, record => record.date);
  const dates = [...recordsByDate.keys()].sort();
  return concatLists(dates.map(date => recordsByDate.get(date) ?? [])).reverse();
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function groupByMonthNewestFirst<Item extends DatedRecord>(
  records: readonly Item[],
): Map<Month, Item[]> {
  return groupBy(sortNewestFirst(records), record => getMonth(record.date));
}

/** A record in `added` whose id already exists keeps its index. */
function mergeRecords<Item extends DatedRecord>(
  records: readonly Item[],
  added: readonly Item[] = [],
  removed: readonly Item[] = [],
): Item[] {
  const pendingById = new Map(added.map(record => [record.id, record]));
  const removedIds = new Set(removed.map(record => record.id));
  const merged: Item[] = [];
  for (const record of records) {
    const replacement = pendingById.get(record.id);
    if (replacement) {
      merged.push(replacement);
      pendingById.delete(record.id);
    } else if (!removedIds.has(record.id)) {
      merged.push(record);
    }
  }
  return merged.concat(Array.from(pendingById.values()));
}

/** Returns `collection` with `changes` applied. Unaffected partitions keep their references. */
export function applyChanges<Item extends DatedRecord>(
  collection: Collection<Item>,
  changes: CollectionChanges<Item>,
): Collection<Item> {
  const addedByMonth = groupBy(changes.added ?? [], record => getMonth(record.date));
  const removedByMonth = groupBy(changes.removed ?? [], record => getMonth(record.date));
  const changedMonths = new Set([...addedByMonth.keys(), ...removedByMonth.keys()]);
  if (changedMonths.size === 0) {
    return collection;
  }

  const byMonth = { ...collection.byMonth };
  for (const month of changedMonths) {
    const records = mergeRecords(
      getMonthRecords(collection, month),
      addedByMonth.get(month),
      removedByMonth.get(month),
    );
    if (records.length > 0) {
      byMonth[month] = records;
    } else {
      delete byMonth[month];
    }
  }
  return { byMonth };
}

export function createCollection<Item extends DatedRecord>(
  records: readonly Item[] = [],
): Collection<Item> {
  return applyChanges<Item>({ byMonth: {} }, { added: records });
}
