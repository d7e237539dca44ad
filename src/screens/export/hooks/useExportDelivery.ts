import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { presentToast } from '../../../components/overlays/toast';
import type { FileAction } from '../../../components/ui/FileActions';
import { useServices } from '../../../platform/ServicesContext';
import type { OutgoingFile } from '../../../platform/types';
import { useAppStore } from '../../../state/hooks';
import type { AppThunk } from '../../../state/store';
import { useIsScreenVisible } from '../../records/hooks/useIsScreenVisible';

interface ExportDelivery {
  runningAction: FileAction | null;
  onAction(action: FileAction): void;
}

/** Returns the `FileActions` props that dispatch `writeFile`, then save or share its file. */
export function useExportDelivery(writeFile: AppThunk<Promise<OutgoingFile>>): ExportDelivery {
  const { t } = useTranslation();
  const { documents, haptics } = useServices();
  const store = useAppStore();
  const isScreenVisible = useIsScreenVisible();
  const reportSave = useSaveFeedback();
  const [lastAction, setLastAction] = useState<FileAction | null>(null);

  async function runFileAction(action: FileAction): Promise<void> {
    const file = await store.dispatch(writeFile);
    if (!isScreenVisible()) {
      return;
    }
    if (action === 'share') {
      await documents.shareFile(file);
    } else if ((await documents.saveFile(file)) === 'saved') {
      reportSave(true, t('csvExport.saved'));
    }
  }

  const [onAction, isRunning] = useAsyncAction(async (action: FileAction) => {
    setLastAction(action);
    try {
      await runFileAction(action);
    } catch {
      haptics.triggerFeedback('error');
      presentToast('error', {
        title: t('csvExport.failure.title'),
        message: t('csvExport.failure.message'),
      });
    }
  });

  return { onAction, runningAction: isRunning ? lastAction : null };
}
