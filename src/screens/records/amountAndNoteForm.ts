import { z } from 'zod';
import {
  createPastDateSchema,
  optionalTextSchema,
  positiveMoneySchema,
} from '../../components/forms/fieldSchemas';
import type { IsoDate } from '../../domain/dates';
import type { Cents } from '../../domain/money';
import type { Expense, Withdrawal } from '../../domain/records';

export interface AmountAndNoteValues {
  date: IsoDate;
  amount: Cents | null;
  note: string;
}

type AmountAndNoteSchema = z.ZodObject<{
  date: z.ZodString;
  amount: typeof positiveMoneySchema;
  note: typeof optionalTextSchema;
}>;

export function createAmountAndNoteSchema(today: IsoDate): AmountAndNoteSchema {
  return z.object({
    date: createPastDateSchema(today),
    amount: positiveMoneySchema,
    note: optionalTextSchema,
  });
}

export function toAmountAndNoteValues(
  record: Expense | Withdrawal | undefined,
  today: IsoDate,
): AmountAndNoteValues {
  return { date: record?.date ?? today, amount: record?.amount ?? null, note: record?.note ?? '' };
}
