import { z } from 'zod';
import { withMessage } from '../../components/forms/fieldSchemas';
import { MIN_PASSPHRASE_LENGTH, normalizePassphrase } from '../../services/backup/passphrase';

const passphraseSchema = z
  .string()
  .refine(
    text => normalizePassphrase(text).length >= MIN_PASSPHRASE_LENGTH,
    withMessage('backup.passphrase.tooShort'),
  );

export const newPassphraseSchema = z
  .object({ passphrase: passphraseSchema, confirmation: z.string() })
  .refine(
    values => normalizePassphrase(values.passphrase) === normalizePassphrase(values.confirmation),
    { ...withMessage('backup.passphrase.mismatch'), path: ['confirmation'] },
  );

export const existingPassphraseSchema = z.object({
  passphrase: z.string().trim().min(1, withMessage('backup.passphrase.required')),
});
