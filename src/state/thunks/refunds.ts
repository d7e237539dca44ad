import type { Refund } from '../../domain/records';
import type { OutgoingFile } from '../../platform/types';
import {
  isPendingAttachment,
  type Attachment,
  type AttachmentFields,
} from '../../services/attachments/attachment';
import { writeAttachment } from '../../services/attachments/attachmentFiles';
import { createCacheCopy } from '../../services/attachments/cacheCopies';
import { generateId } from '../../services/ids';
import type { AppThunk } from '../store';
import { commitLedgerChanges } from './ledger';

/**
 * Encrypts a pending `attachment` into its own file and resolves the fields to pass to `saveRefund`, so a record
 * never references an unwritten file. Rejects, changing nothing, when the file cannot be written.
 */
export function storeAttachment(attachment: Attachment): AppThunk<Promise<AttachmentFields>> {
  return async (_dispatch, _getState, { services, database }) => ({
    attachmentPath: isPendingAttachment(attachment)
      ? await writeAttachment(services.fileSystem, database.cipher, attachment.content)
      : attachment.attachmentPath,
    attachmentMime: attachment.mimeType,
    attachmentName: attachment.name,
  });
}

/** Adds a refund with its expense, or replaces `previous`. A file that `input` no longer references is removed. */
export function saveRefund(
  input: Omit<Refund, 'id'>,
  previous?: Refund,
): AppThunk<Promise<boolean>> {
  const refund = { ...input, id: previous?.id ?? generateId() };
  return commitLedgerChanges({ refunds: { added: [refund], removed: previous && [previous] } });
}

/** Deletes `refund` with its expense and its attachment file. */
export function deleteRefund(refund: Refund): AppThunk<Promise<boolean>> {
  return commitLedgerChanges({ refunds: { removed: [refund] } });
}

/** Runs `createCacheCopy` with the data key. */
export function copyAttachmentToCache(
  attachment: Attachment,
): AppThunk<Promise<OutgoingFile | null>> {
  return (_dispatch, _getState, { services, database }) =>
    createCacheCopy(services.fileSystem, database.cipher, attachment);
}
