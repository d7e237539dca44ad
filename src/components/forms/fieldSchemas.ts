import { z } from 'zod';
import type { IsoDate } from '../../domain/dates';
import { FULL_BASIS_POINTS, MAX_CENTS, parseBasisPoints } from '../../domain/money';
import { MIN_RECORD_DATE } from '../../domain/records';
import type { TranslationKey } from '../../i18n/i18n';

/** Returns zod's error option for `key`, so that the compiler checks the key. */
export function withMessage(key: TranslationKey): { error: string } {
  return { error: key };
}

/** A `MoneyField` where empty means zero. */
export const optionalMoneySchema = z
  .number()
  .nullable()
  .transform(cents => cents ?? 0)
  // The field refuses a larger typed amount, but a computed one can exceed it.
  .refine(cents => cents <= MAX_CENTS, withMessage('errors.amountTooLarge'));

export const positiveMoneySchema = optionalMoneySchema.refine(
  cents => cents > 0,
  withMessage('errors.amountRequired'),
);

/** Converts the text of a `PercentField` to basis points; empty means zero. */
export const percentSchema = z
  .string()
  .transform(text => (text.trim() === '' ? 0 : parseBasisPoints(text)))
  .pipe(
    z
      .number(withMessage('errors.percentInvalid'))
      .max(FULL_BASIS_POINTS, withMessage('errors.percentRange')),
  );

/** Trims the text; empty means undefined. */
export const optionalTextSchema = z.string().transform(text => text.trim() || undefined);

export function createPastDateSchema(today: IsoDate): z.ZodString {
  return z
    .string()
    .refine(date => date <= today, withMessage('errors.futureDate'))
    .refine(date => date >= MIN_RECORD_DATE, withMessage('errors.dateTooOld'));
}
