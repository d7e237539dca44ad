import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { useServices } from '../../../platform/ServicesContext';
import type { OutgoingFile } from '../../../platform/types';
import type { Attachment } from '../../../services/attachments/attachment';
import { removeCacheCopy } from '../../../services/attachments/cacheCopies';
import { useAppDispatch } from '../../../state/hooks';
import { copyAttachmentToCache } from '../../../state/thunks/refunds';
import { useProblemToast } from './useProblemToast';

/**
 * Returns a function that opens `attachment` in the system viewer, and whether it is running. The viewer does not
 * report closing, so its plaintext copies are removed when `attachment` changes or the caller unmounts.
 */
export function useAttachmentViewer(attachment: Attachment): [() => Promise<void>, boolean] {
  const { t } = useTranslation();
  const { documents, fileSystem } = useServices();
  const { confirmAction } = useConfirmation();
  const dispatch = useAppDispatch();
  const reportProblem = useProblemToast();
  const copyPathsRef = useRef<string[]>([]);

  useEffect(() => {
    const copyPaths = copyPathsRef.current;
    return () => copyPaths.splice(0).forEach(path => removeCacheCopy(fileSystem, path));
  }, [attachment, fileSystem]);

  async function confirmAndShareFile(file: OutgoingFile): Promise<void> {
    const isAccepted = await confirmAction({
      icon: 'file-question-outline',
      title: t('refunds.problems.noViewer.title'),
      message: t('refunds.problems.noViewer.message', { name: attachment.name }),
      confirmLabel: t('refunds.attachment.share'),
      cancelLabel: t('common.cancel'),
    });
    if (isAccepted) {
      await documents.shareFile(file);
    }
  }

  async function openAttachment(): Promise<void> {
    const file = await dispatch(copyAttachmentToCache(attachment));
    if (!file) {
      reportProblem('missing');
      return;
    }
    copyPathsRef.current.push(file.path);
    if ((await documents.viewFile(file)) === 'noViewer') {
      await confirmAndShareFile(file);
    }
  }

  return useAsyncAction(() => openAttachment().catch(() => reportProblem('openFailed')));
}
