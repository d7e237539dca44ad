import { MAX_ATTACHMENT_BYTES } from '../attachments/attachmentFiles';
import type { DataEntries } from './dataEntries';
import {
  ATTACHMENT_ENTRY_PREFIX,
  listReferencedAttachments,
  METADATA_ENTRY_NAME,
  metadataSchema,
  summarizeBackup,
  type BackupData,
  type BackupMetadata,
  type BackupSummary,
} from './backupData';
import { assertIntact } from './BackupError';
import { assertConsistentLedger } from './consistency';
import { readEntries, type ProgressListener } from './entryReader';
import { deriveBackupKey, type BackupFile, type BackupKey, type BackupServices } from './header';
import { joinParsedEntries, parseJsonEntry, parseDataEntry } from './parseEntries';

/** A backup that passed every check. Its attachments stay in `file` until it is restored. */
export interface VerifiedBackup {
  file: BackupFile;
  key: BackupKey;
  data: BackupData;
  summary: BackupSummary;
}

function assertAttachmentsMatch(data: BackupData, declaredPaths: string[]): void {
  const referencedPaths = listReferencedAttachments(data);
  const declaredPathSet = new Set(declaredPaths);
  assertIntact(
    declaredPaths.length === referencedPaths.length &&
      referencedPaths.every(path => declaredPathSet.has(path)),
    'the attachments differ from those that the refunds reference',
  );
}

/** Decrypts and validates all of `file`. It writes nothing. */
export async function verifyBackup(
  services: BackupServices,
  file: BackupFile,
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<VerifiedBackup> {
  const key = await deriveBackupKey(services.crypto, passphrase, file.header);
  const entryNames = new Set<string>();
  const dataEntries: DataEntries = new Map();
  const attachmentPaths: string[] = [];
  let metadata: BackupMetadata | undefined;

  await readEntries(services, file, key, {
    onProgress,
    onEntry(name, content) {
      assertIntact(!entryNames.has(name), `entry ${name} occurs twice`);
      entryNames.add(name);
      if (name === METADATA_ENTRY_NAME) {
        metadata = parseJsonEntry(metadataSchema, name, content);
      } else if (name.startsWith(ATTACHMENT_ENTRY_PREFIX)) {
        assertIntact(
          content.length > 0 && content.length <= MAX_ATTACHMENT_BYTES,
          `entry ${name} must hold between 1 and ${MAX_ATTACHMENT_BYTES} bytes, got ${content.length}`,
        );
        attachmentPaths.push(name.slice(ATTACHMENT_ENTRY_PREFIX.length));
      } else {
        dataEntries.set(name, parseDataEntry(name, content));
      }
    },
  });

  assertIntact(metadata, `entry ${METADATA_ENTRY_NAME} is missing`);
  const data = joinParsedEntries(dataEntries);
  assertConsistentLedger(data);
  assertAttachmentsMatch(data, [...attachmentPaths, ...metadata.missingAttachmentPaths]);
  return { file, key, data, summary: summarizeBackup(data, metadata) };
}
