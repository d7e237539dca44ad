import { RECORD_KINDS, type RecordKind, type StoredData } from '../../domain/storedData';

/** Values by entry name: `sales/2026-10` for a month of records, the field name for any other field. */
export type DataEntries = Map<string, unknown>;

export function isRecordKind(field: string): field is RecordKind {
  return RECORD_KINDS.some(kind => kind === field);
}

export function splitIntoEntries(data: Partial<StoredData>): DataEntries {
  const dataEntries: DataEntries = new Map();
  for (const [field, value] of Object.entries(data)) {
    if (isRecordKind(field)) {
      const byMonth = data[field]?.byMonth ?? {};
      Object.keys(byMonth).forEach(month => dataEntries.set(`${field}/${month}`, byMonth[month]));
    } else {
      dataEntries.set(field, value);
    }
  }
  return dataEntries;
}

/** The inverse of `splitIntoEntries`. It does not validate the values. */
export function joinEntries(dataEntries: DataEntries): unknown {
  const collections = Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, { byMonth: {} as Record<string, unknown> }]),
  );
  const otherFields: Record<string, unknown> = {};
  dataEntries.forEach((value, name) => {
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
