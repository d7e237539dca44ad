import { z } from 'zod';
import { listRecords, type Collection, type DatedRecord } from '../../domain/collection';
import type { IsoDate } from '../../domain/dates';
import { sumBy } from '../../domain/money';
import type { Profile } from '../../domain/records';
import type { RecordKind, StoredData } from '../../domain/storedData';
import { listAttachmentPaths } from '../attachments/attachmentDirectory';

export const ATTACHMENT_ENTRY_PREFIX = 'attachments/';
export const METADATA_ENTRY_NAME = 'metadata';

/** The stored data that moves to another device. */
export type BackupData = Omit<StoredData, 'profile' | 'security' | 'backupStatus'> & {
  profile: Profile;
};

export const metadataSchema = z.object({
  /** The local date on which the backup was made. */
  date: z.iso.date(),
  /** Attachments that a refund references and that could not be read when the backup was made. */
  missingAttachmentPaths: z.array(z.string()),
});

export type BackupMetadata = z.infer<typeof metadataSchema>;

export interface BackupSummary {
  date: IsoDate;
  profile: Profile;
  counts: Record<RecordKind | 'dasPayments' | 'attachments', number>;
  missingAttachmentCount: number;
}

export function listReferencedAttachments(data: BackupData): string[] {
  return [...new Set(listAttachmentPaths(listRecords(data.refunds)))];
}

function countRecords(collection: Collection<DatedRecord>): number {
  return sumBy(Object.values(collection.byMonth), records => records.length);
}

export function summarizeBackup(data: BackupData, metadata: BackupMetadata): BackupSummary {
  const missingAttachmentCount = metadata.missingAttachmentPaths.length;
  const refundCount = countRecords(data.refunds);
  return {
    date: metadata.date,
    profile: data.profile,
    counts: {
      sales: countRecords(data.sales),
      // Each refund generates one expense, which is counted as the refund.
      expenses: countRecords(data.expenses) - refundCount,
      refunds: refundCount,
      withdrawals: countRecords(data.withdrawals),
      dasPayments: Object.keys(data.dasPayments).length,
      attachments: listReferencedAttachments(data).length - missingAttachmentCount,
    },
    missingAttachmentCount,
  };
}
