import { RECORD_KINDS, type RecordKind, type StoredData } from '../../domain/storedData';

/** Values by partition name: `sales/2026-10` for a month of records, the field name for any other field. */
export type Partitions = Map<string, unknown>;

export function isRecordKind(field: string): field is RecordKind {
  return RECORD_KINDS.some(kind => kind === field);
}

export function splitIntoPartitions(data: Partial<StoredData>): Partitions {
  const partitions: Partitions = new Map();
  for (const [field, value] of Object.entries(data)) {
    if (isRecordKind(field)) {
      const byMonth = data[field]?.byMonth ?? {};
      Object.keys(byMonth).forEach(month => partitions.set(`${field}/${month}`, byMonth[month]));
    } else {
      partitions.set(field, value);
    }
  }
  return partitions;
}

/** The inverse of `splitIntoPartitions`. It does not validate the values. */
export function joinPartitions(partitions: Partitions): unknown {
  const collections = Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, { byMonth: {} as Record<string, unknown> }]),
  );
  const otherFields: Record<string, unknown> = {};
  partitions.forEach((value, name) => {
    const [field = '', month] = name.split('/');
    const collection = isRecordKind(field) && collections[field];
    if (collection && month) {
      collection.byMonth[month] = value;
    } else {
      otherFields[name] = value;
    }
  });
  return { ...otherFields, ...collections };
}
