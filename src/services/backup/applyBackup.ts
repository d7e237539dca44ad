import { createCollection, listRecords, type Collection } from '../../domain/collection';
import type { Refund } from '../../domain/records';
import type { StoredData } from '../../domain/storedData';
import type { PlatformServices } from '../../platform/types';
import { removeAttachments } from '../attachments/attachmentDirectory';
import { writeAttachment } from '../attachments/attachmentFiles';
import type { Cipher } from '../crypto/cipher';
import { openReplacementDatabase, type Database } from '../storage/database';
import { ATTACHMENT_ENTRY_PREFIX } from './backupData';
import { readEntries, type ProgressListener } from './entryReader';
import type { BackupServices } from './header';
import type { VerifiedBackup } from './verifyBackup';

interface RestoreOptions {
  /** Null when the stored data failed to load. */
  database: Database | null;
  /** Returns the current data, whose PIN is then kept. Without it, the restored data has no PIN. */
  getCurrentData?(): Pick<StoredData, 'security' | 'preferences'>;
  onProgress?: ProgressListener;
}

/** Writes each attachment under a new path, so that no live file is overwritten. Returns the new paths by old path. */
async function stageAttachments(
  services: BackupServices,
  { file, key, summary }: VerifiedBackup,
  cipher: Cipher,
  onProgress?: ProgressListener,
): Promise<Map<string, string>> {
  const stagedPaths = new Map<string, string>();
  if (summary.counts.attachments === 0) {
    return stagedPaths;
  }
  try {
    await readEntries(services, file, key, {
      onProgress,
      async onEntry(name, content) {
        if (name.startsWith(ATTACHMENT_ENTRY_PREFIX)) {
          const stagedPath = await writeAttachment(services.fileSystem, cipher, content);
          stagedPaths.set(name.slice(ATTACHMENT_ENTRY_PREFIX.length), stagedPath);
        }
      },
    });
    return stagedPaths;
  } catch (error) {
    await removeAttachments(services.fileSystem, [...stagedPaths.values()]);
    throw error;
  }
}

function replaceAttachmentPaths(
  refunds: Collection<Refund>,
  stagedPaths: Map<string, string>,
): Collection<Refund> {
  return createCollection(
    listRecords(refunds).map(refund => {
      const attachmentPath = refund.attachmentPath && stagedPaths.get(refund.attachmentPath);
      return attachmentPath ? { ...refund, attachmentPath } : refund;
    }),
  );
}

/**
 * Replaces the stored data with `backup` in one commit, after which the app must restart. That launch removes the
 * attachment files that the stored data does not reference: the previous ones, or the staged ones if the commit failed.
 */
export async function applyBackup(
  services: BackupServices &
    Pick<PlatformServices, 'keyValueStorage' | 'keyStorage' | 'biometrics'>,
  backup: VerifiedBackup,
  { database, getCurrentData, onProgress }: RestoreOptions,
): Promise<void> {
  const { engine, cipher } = database ?? (await openReplacementDatabase(services));
  const stagedPaths = await stageAttachments(services, backup, cipher, onProgress);

  // Read only now, because the lock can record a wrong PIN while the attachments are staged.
  const currentData = getCurrentData?.();
  await engine.replace({
    ...backup.data,
    refunds: replaceAttachmentPaths(backup.data.refunds, stagedPaths),
    security: currentData?.security ?? null,
    preferences: {
      ...backup.data.preferences,
      // The permission belongs to the device, so a new phone must ask for it again.
      notificationPermissionAsked: currentData?.preferences.notificationPermissionAsked ?? false,
    },
    backupStatus: { lastBackupDate: backup.summary.date },
  });
  if (!currentData) {
    await Promise.allSettled([services.biometrics.disable()]);
  }
}
