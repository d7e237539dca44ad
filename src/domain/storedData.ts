import type { Collection, CollectionChanges } from './collection';
import type { Month } from './dates';
import type {
  AlertLogEntry,
  BackupStatus,
  Channel,
  DasPayment,
  Expense,
  LastImport,
  Preferences,
  PriorRevenue,
  Profile,
  Refund,
  Sale,
  Security,
  Withdrawal,
} from './records';

export const RECORD_KINDS = ['sales', 'expenses', 'refunds', 'withdrawals'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface RecordByKind {
  sales: Sale;
  expenses: Expense;
  refunds: Refund;
  withdrawals: Withdrawal;
}

/** The dated records, partitioned by month. */
export type Ledger = { [Kind in RecordKind]: Collection<RecordByKind[Kind]> };

export type LedgerChanges = { [Kind in RecordKind]?: CollectionChanges<RecordByKind[Kind]> };

/** Everything that is persisted. */
export interface StoredData extends Ledger {
  /** Null until setup completes. */
  profile: Profile | null;
  /** Null until a PIN exists: before setup, and after a restore that starts outside Settings. */
  security: Security | null;
  preferences: Preferences;
  dasPayments: Record<Month, DasPayment>;
  priorRevenue: Record<Month, PriorRevenue>;
  alertLog: AlertLogEntry[];
  channels: Channel[];
  backupStatus: BackupStatus;
  /** Null when there is no import to undo. */
  lastImport: LastImport | null;
}
