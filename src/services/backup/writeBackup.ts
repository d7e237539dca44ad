import type { IsoDate } from '../../domain/dates';
import type { OutgoingFile } from '../../platform/types';
import { readAttachment } from '../attachments/attachmentFiles';
import type { Cipher } from '../crypto/cipher';
import { createCachePath } from '../files/cache';
import { encodeJson } from '../storage/json';
import { splitIntoEntries } from './dataEntries';
import {
  ATTACHMENT_ENTRY_PREFIX,
  listReferencedAttachments,
  METADATA_ENTRY_NAME,
  summarizeBackup,
  type BackupData,
  type BackupMetadata,
  type BackupSummary,
} from './backupData';
import type { ProgressListener } from './entryReader';
import { createEntryWriter } from './entryWriter';
import { createBackupKey, type BackupServices } from './header';
import { isDataEntryName } from './parseEntries';

const ITERATION_COUNT = 600_000;
/** For progress only: the number of data entries that take about as long to write as one attachment. */
const ATTACHMENT_WEIGHT = 10;

export interface BackupOptions {
  passphrase: string;
  iterationCount?: number;
  onProgress?: ProgressListener;
}

interface BackupSource {
  data: BackupData;
  /** Decrypts the attachments of `data`. */
  cipher: Cipher;
  today: IsoDate;
}

export interface CreatedBackup {
  file: OutgoingFile;
  summary: BackupSummary;
}

async function writeEntries(
  services: BackupServices,
  path: string,
  { data, cipher, today }: BackupSource,
  { passphrase, iterationCount = ITERATION_COUNT, onProgress }: BackupOptions,
): Promise<BackupMetadata> {
  const dataEntries = [...splitIntoEntries(data)].filter(([name]) => isDataEntryName(name));
  const attachmentPaths = listReferencedAttachments(data);
  const totalWeight = dataEntries.length + attachmentPaths.length * ATTACHMENT_WEIGHT;
  let writtenWeight = 0;

  function advanceProgress(weight: number): void {
    writtenWeight += weight;
    onProgress?.(writtenWeight / totalWeight);
  }

  const key = await createBackupKey(services.crypto, passphrase, iterationCount);
  const writer = await createEntryWriter(services, path, key);
  for (const [name, value] of dataEntries) {
    await writer.writeEntry(name, encodeJson(value));
    advanceProgress(1);
  }

  const metadata: BackupMetadata = { date: today, missingAttachmentPaths: [] };
  for (const attachmentPath of attachmentPaths) {
    const content = await readAttachment(services.fileSystem, cipher, attachmentPath).catch(
      () => null,
    );
    if (content) {
      await writer.writeEntry(ATTACHMENT_ENTRY_PREFIX + attachmentPath, content);
    } else {
      metadata.missingAttachmentPaths.push(attachmentPath);
    }
    advanceProgress(ATTACHMENT_WEIGHT);
  }
  await writer.writeLastEntry(METADATA_ENTRY_NAME, encodeJson(metadata));
  return metadata;
}

/** Writes a backup into the cache. An unreadable attachment is left out and counted in the summary. */
export async function writeBackup(
  services: BackupServices,
  source: BackupSource,
  options: BackupOptions,
): Promise<CreatedBackup> {
  const path = await createCachePath(services.fileSystem, `sobra-backup-${source.today}`, 'sobra');
  try {
    const metadata = await writeEntries(services, path, source, options);
    return {
      file: { path, mimeType: 'application/octet-stream' },
      summary: summarizeBackup(source.data, metadata),
    };
  } catch (error) {
    await Promise.allSettled([services.fileSystem.remove(path)]);
    throw error;
  }
}
