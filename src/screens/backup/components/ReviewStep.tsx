import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { Button } from '../../../components/ui/Button';
import { Headline } from '../../../components/ui/Headline';
import { Notice } from '../../../components/ui/Notice';
import { useDateFormat } from '../../../i18n/useDateFormat';
import type { BackupSummary } from '../../../services/backup/backupData';
import { TypedConfirmation } from '../../erase/components/TypedConfirmation';
import type { RestoreOrigin } from '../hooks/useRestore';
import { BackupContents } from './BackupContents';

interface ReviewStepProps {
  origin: RestoreOrigin;
  summary: BackupSummary;
  onConfirm(): Promise<void>;
}

/** Shows what a backup holds. Replacing data takes a confirmation sheet in Settings, and a typed word without the PIN. */
export function ReviewStep({ origin, summary, onConfirm }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { confirmAction } = useConfirmation();
  const [hasTypedWord, setHasTypedWord] = useState(false);
  const hasStoredData = origin !== 'welcome';
  const isWordRequired = origin === 'lock' || origin === 'recovery';

  const [handleRestore] = useAsyncAction(async () => {
    const isConfirmed =
      origin !== 'settings' ||
      (await confirmAction({
        icon: 'backup-restore',
        isDestructive: true,
        title: t('backup.restore.confirm.title'),
        message: t('backup.restore.confirm.message', { date: formatDate(summary.date, 'numeric') }),
        confirmLabel: t('backup.restore.confirm.submit'),
        cancelLabel: t('common.cancel'),
      }));
    if (isConfirmed) {
      await onConfirm();
    }
  });

  return (
    <ScrollBody
      footer={
        <>
          {isWordRequired && <TypedConfirmation onChange={setHasTypedWord} />}
          <Button
            variant={hasStoredData ? 'danger' : 'primary'}
            label={t('backup.restore.submit')}
            isDisabled={isWordRequired && !hasTypedWord}
            onPress={handleRestore}
          />
        </>
      }
    >
      <Headline
        title={t('backup.restore.steps.review.title')}
        message={t('backup.restore.reviewMessage')}
      />
      {hasStoredData && (
        <Notice
          tone="red"
          icon="alert-outline"
          title={t('backup.restore.warning')}
          message={t(
            origin === 'settings' ? 'backup.restore.keepsPin' : 'backup.restore.resetsPin',
          )}
        />
      )}
      <BackupContents summary={summary} />
      {!hasStoredData && <Notice tone="blue" message={t('backup.restore.createsPin')} />}
    </ScrollBody>
  );
}
