import type { Refund } from '../../domain/records';
import type { Bytes } from '../../platform/types';

export type AttachmentMime = NonNullable<Refund['attachmentMime']>;
export type AttachmentFields = Pick<Refund, 'attachmentPath' | 'attachmentMime' | 'attachmentName'>;

export const FILE_EXTENSIONS: Record<AttachmentMime, string> = {
  'application/pdf': 'pdf',
  'application/xml': 'xml',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

interface AttachmentMetadata {
  name: string;
  mimeType: AttachmentMime;
}

/** A picked file. It exists only in memory until its refund is saved, so a discarded form leaves no file. */
export interface PendingAttachment extends AttachmentMetadata {
  content: Bytes;
}

export interface StoredAttachment extends AttachmentMetadata {
  attachmentPath: string;
}

export type Attachment = PendingAttachment | StoredAttachment;

export function isPendingAttachment(attachment: Attachment): attachment is PendingAttachment {
  return 'content' in attachment;
}

export function getStoredAttachment({
  attachmentPath,
  attachmentMime: mimeType,
  attachmentName,
}: AttachmentFields): StoredAttachment | undefined {
  if (!attachmentPath || !mimeType) {
    return undefined;
  }
  const name = attachmentName || `${attachmentPath}.${FILE_EXTENSIONS[mimeType]}`;
  return { attachmentPath, mimeType, name };
}
