import type { z } from 'zod';
import type * as schemas from './recordSchemas';

export const MODES = ['MEI', 'CPF'] as const;
export const ACTIVITIES = ['resale', 'manufacturing', 'service'] as const;
export const EXPENSE_CATEGORIES = [
  'shipping',
  'packaging',
  'fees',
  'refunds',
  'logistics',
  'other',
] as const;
export const MAX_QUANTITY = 99_999;
/** An earlier date is a typing error. */
export const MIN_RECORD_DATE = '2000-01-01';

export type Mode = (typeof MODES)[number];
export type Activity = (typeof ACTIVITIES)[number];
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export type Profile = z.infer<typeof schemas.profileSchema>;
export type Sale = z.infer<typeof schemas.saleSchema>;
export type ImportedValues = z.infer<typeof schemas.importedValuesSchema>;
export type Expense = z.infer<typeof schemas.expenseSchema>;
export type Refund = z.infer<typeof schemas.refundSchema>;
export type Withdrawal = z.infer<typeof schemas.withdrawalSchema>;
export type DasPayment = z.infer<typeof schemas.dasPaymentSchema>;
export type PriorRevenue = z.infer<typeof schemas.priorRevenueSchema>;
export type LastImport = z.infer<typeof schemas.lastImportSchema>;
export type AlertLogEntry = z.infer<typeof schemas.alertLogEntrySchema>;
export type Channel = z.infer<typeof schemas.channelSchema>;
export type Preferences = z.infer<typeof schemas.preferencesSchema>;
export type BackupStatus = z.infer<typeof schemas.backupStatusSchema>;

/** Stays on the device: a backup does not hold it. */
export interface Security {
  pinHash: string;
  pinSalt: string;
  pinLength: number;
  biometricEnabled: boolean;
  failedAttempts: number;
  /** An ISO timestamp. */
  lockedUntil?: string;
}
