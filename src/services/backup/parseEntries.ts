import { z } from 'zod';
import { getMonth } from '../../domain/dates';
import {
  alertLogEntrySchema,
  channelSchema,
  dasPaymentSchema,
  expenseSchema,
  lastImportSchema,
  preferencesSchema,
  priorRevenueSchema,
  profileSchema,
  refundSchema,
  saleSchema,
  withdrawalSchema,
} from '../../domain/recordSchemas';
import type { RecordByKind, RecordKind } from '../../domain/storedData';
import type { Bytes } from '../../platform/types';
import { decodeJson } from '../storage/json';
import { isRecordKind, joinEntries, type DataEntries } from './dataEntries';
import type { BackupData } from './backupData';
import { assertIntact, BackupError } from './BackupError';

function createByIdSchema<Item extends { id: string }>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Record<string, Item>> {
  return z
    .record(z.string(), itemSchema)
    .refine(
      items => Object.entries(items).every(([key, item]) => key === item.id),
      'key must equal id',
    );
}

const MONTH_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordByKind[Kind][]> } = {
  sales: z.array(saleSchema).min(1),
  expenses: z.array(expenseSchema).min(1),
  refunds: z.array(refundSchema).min(1),
  withdrawals: z.array(withdrawalSchema).min(1),
};

/** The type makes the compiler ask for a schema when `StoredData` gains a field. */
const FIELD_SCHEMAS: {
  [Field in Exclude<keyof BackupData, RecordKind>]: z.ZodType<BackupData[Field]>;
} = {
  profile: profileSchema,
  preferences: preferencesSchema,
  dasPayments: createByIdSchema(dasPaymentSchema),
  priorRevenue: createByIdSchema(priorRevenueSchema),
  alertLog: z.array(alertLogEntrySchema),
  channels: z.array(channelSchema),
  lastImport: lastImportSchema.nullable(),
};

const FIELD_NAMES = Object.keys(FIELD_SCHEMAS);

function isFieldName(name: string): name is keyof typeof FIELD_SCHEMAS {
  return FIELD_NAMES.includes(name);
}

/** Returns whether a backup holds the entry named `name`. */
export function isDataEntryName(name: string): boolean {
  const [field = ''] = name.split('/');
  return isFieldName(field) || isRecordKind(field);
}

export function parseJsonEntry<Value>(
  schema: z.ZodType<Value>,
  name: string,
  content: Bytes,
): Value {
  try {
    return schema.parse(decodeJson(content));
  } catch (error) {
    throw new BackupError('damaged', `entry ${name} is invalid: ${error}`);
  }
}

/** Returns the validated value of the entry named `name`. */
export function parseDataEntry(name: string, content: Bytes): unknown {
  if (isFieldName(name)) {
    return parseJsonEntry<unknown>(FIELD_SCHEMAS[name], name, content);
  }
  const [kind = ''] = name.split('/');
  assertIntact(isRecordKind(kind), `entry ${name} is unknown`);
  const records = parseJsonEntry<RecordByKind[RecordKind][]>(MONTH_SCHEMAS[kind], name, content);
  assertIntact(
    records.every(record => `${kind}/${getMonth(record.date)}` === name),
    `entry ${name} holds a record of another month`,
  );
  return records;
}

/** Joins the results of `parseDataEntry`. */
export function joinParsedEntries(dataEntries: DataEntries): BackupData {
  FIELD_NAMES.forEach(name => assertIntact(dataEntries.has(name), `entry ${name} is missing`));
  return joinEntries(dataEntries) as BackupData;
}
