import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { presentToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { IconMessage } from '../../../components/ui/IconMessage';
import { Notice } from '../../../components/ui/Notice';
import { isBackupError } from '../../../services/backup/BackupError';
import type { CreatedBackup } from '../../../services/backup/writeBackup';
import { MIN_PASSPHRASE_LENGTH } from '../../../services/backup/passphrase';
import { useAppDispatch } from '../../../state/hooks';
import { exportBackup } from '../../../state/thunks/backup';
import { usePassphraseInput } from '../hooks/usePassphraseInput';
import { useProgress } from '../hooks/useProgress';
import { newPassphraseSchema } from '../passphraseForm';
import { ProgressStep } from './ProgressStep';

const LENGTH_VALUES = { minimum: String(MIN_PASSPHRASE_LENGTH) };

export function CreateBackupStep({
  onCreated,
}: {
  onCreated(backup: CreatedBackup): void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { accessory, ...inputProps } = usePassphraseInput();
  const { percent, trackProgress } = useProgress();
  const { control, handleSubmit } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
    resolver: zodResolver(newPassphraseSchema),
  });

  const [handleCreate] = useAsyncAction(
    handleSubmit(async ({ passphrase }) => {
      try {
        onCreated(
          await trackProgress(onProgress => dispatch(exportBackup({ passphrase, onProgress }))),
        );
      } catch (error) {
        presentToast('error', {
          title: t('backup.create.failed'),
          message: t(
            isBackupError(error, 'tooLarge')
              ? 'backup.create.tooLarge'
              : 'backup.create.failedDetail',
          ),
        });
      }
    }),
  );

  if (percent !== null) {
    return (
      <ProgressStep
        icon="shield-lock-outline"
        title={t('backup.create.working')}
        percent={percent}
      />
    );
  }
  return (
    <ScrollBody footer={<Button label={t('backup.create.submit')} onPress={handleCreate} />}>
      <IconMessage
        icon="shield-lock-outline"
        tone="green"
        title={t('backup.create.title')}
        message={t('backup.create.message')}
      />
      <Notice
        tone="amber"
        icon="key-alert-outline"
        title={t('backup.create.warningTitle')}
        message={t('backup.create.warning')}
      />
      <TextField
        {...inputProps}
        control={control}
        name="passphrase"
        label={t('backup.passphrase.label')}
        hint={t('backup.passphrase.hint', LENGTH_VALUES)}
        errorValues={LENGTH_VALUES}
        accessory={accessory}
      />
      <TextField
        {...inputProps}
        isLast
        control={control}
        name="confirmation"
        label={t('backup.passphrase.repeat')}
      />
    </ScrollBody>
  );
}
