import type { Refund } from '../../domain/records';
import type { FileSystem } from '../../platform/types';

export function getAttachmentDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/attachments`;
}

export function resolveAttachmentPath(fileSystem: FileSystem, attachmentPath: string): string {
  return `${getAttachmentDirectory(fileSystem)}/${attachmentPath}`;
}

export function listAttachmentPaths(refunds: readonly Refund[]): string[] {
  return refunds.flatMap(refund => refund.attachmentPath ?? []);
}

/** Never rejects: a file that cannot be removed now is removed as an orphan at the next launch. */
export async function removeAttachments(
  fileSystem: FileSystem,
  attachmentPaths: readonly string[],
): Promise<void> {
  await Promise.allSettled(
    attachmentPaths.map(attachmentPath =>
      fileSystem.remove(resolveAttachmentPath(fileSystem, attachmentPath)),
    ),
  );
}

/** Removes the attachment files that none of `refunds` references. */
export async function removeOrphanAttachments(
  fileSystem: FileSystem,
  refunds: readonly Refund[],
): Promise<void> {
  const referencedPaths = new Set(listAttachmentPaths(refunds));
  const storedPaths = await fileSystem.listFiles(getAttachmentDirectory(fileSystem));
  await removeAttachments(
    fileSystem,
    storedPaths.filter(path => !referencedPaths.has(path)),
  );
}
