import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { presentToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { FileActions, type FileAction } from '../../../components/ui/FileActions';
import { IconMessage } from '../../../components/ui/IconMessage';
import { useServices } from '../../../platform/ServicesContext';
import type { CreatedBackup } from '../../../services/backup/writeBackup';
import { useAppDispatch } from '../../../state/hooks';
import { backupSaved } from '../../../state/slices/backupStatus';
import { commitActions } from '../../../state/thunks/commit';
import { useStackNavigation } from '../../routes';
import { BackupContents } from './BackupContents';

/** Hands the file to another app. The backup counts as made only once it has left the cache. */
export function DeliverBackupStep({ file, summary }: CreatedBackup): ReactNode {
  const { t } = useTranslation();
  const { documents, haptics } = useServices();
  const { confirmAction } = useConfirmation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const [lastAction, setLastAction] = useState<FileAction | null>(null);
  const [isDelivered, setIsDelivered] = useState(false);

  usePreventRemove(!isDelivered, async ({ data }) => {
    const isConfirmed = await confirmAction({
      icon: 'shield-off-outline',
      isDestructive: true,
      title: t('backup.leave.title'),
      message: t('backup.leave.message'),
      confirmLabel: t('backup.leave.confirm'),
      cancelLabel: t('backup.leave.cancel'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  async function exportFile(action: FileAction): Promise<boolean> {
    if (action === 'save') {
      return (await documents.saveFile(file)) === 'saved';
    }
    await documents.shareFile(file);
    // The share sheet does not report its outcome reliably.
    return confirmAction({
      icon: 'share-variant-outline',
      title: t('backup.shared.title'),
      message: t('backup.shared.message'),
      confirmLabel: t('backup.shared.confirm'),
      cancelLabel: t('backup.shared.cancel'),
    });
  }

  const [handleAction, isRunning] = useAsyncAction(async (action: FileAction) => {
    setLastAction(action);
    try {
      if (await exportFile(action)) {
        await dispatch(commitActions(backupSaved(summary.date)));
        haptics.triggerFeedback('success');
        setIsDelivered(true);
      }
    } catch {
      presentToast('error', {
        title: t('backup.ready.failed'),
        message: t('backup.ready.failedDetail'),
      });
    }
  });

  const status = isDelivered ? 'stored' : 'ready';
  return (
    <ScrollBody
      footer={
        isDelivered ? (
          <Button label={t('backup.stored.finish')} onPress={() => navigation.goBack()} />
        ) : (
          <FileActions
            shareLabel={t('backup.ready.share')}
            runningAction={isRunning ? lastAction : null}
            onAction={handleAction}
          />
        )
      }
    >
      <IconMessage
        size="hero"
        icon={isDelivered ? 'shield-check-outline' : 'cloud-upload-outline'}
        tone={isDelivered ? 'green' : 'blue'}
        title={t(`backup.${status}.title`)}
        message={t(`backup.${status}.message`)}
      />
      <BackupContents summary={summary} />
    </ScrollBody>
  );
}
