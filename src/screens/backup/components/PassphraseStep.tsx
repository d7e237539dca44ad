import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { withMessage } from '../../../components/forms/fieldSchemas';
import { TextField } from '../../../components/forms/TextField';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Button } from '../../../components/ui/Button';
import { IconMessage } from '../../../components/ui/IconMessage';
import { usePassphraseInput } from '../hooks/usePassphraseInput';
import type { Restore } from '../hooks/useRestore';
import { existingPassphraseSchema } from '../passphraseForm';
import { ProgressStep } from './ProgressStep';

interface PassphraseStepProps {
  fileName: string;
  percent: number | null;
  isPicking: boolean;
  onPick(): void;
  onSubmit(passphrase: string): ReturnType<Restore['verifyFile']>;
}

export function PassphraseStep({
  fileName,
  percent,
  isPicking,
  onPick,
  onSubmit,
}: PassphraseStepProps): ReactNode {
  const { t } = useTranslation();
  const inputProps = usePassphraseInput();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { passphrase: '' },
    resolver: zodResolver(existingPassphraseSchema),
  });

  const [handleOpen] = useAsyncAction(
    handleSubmit(async ({ passphrase }) => {
      if ((await onSubmit(passphrase)) === 'wrongPassphrase') {
        setError('passphrase', { message: withMessage('backup.passphrase.wrong').error });
      }
    }),
  );

  if (percent !== null) {
    return (
      <ProgressStep icon="shield-search" title={t('backup.restore.verifying')} percent={percent} />
    );
  }
  return (
    <ScrollBody
      footer={
        <Button label={t('backup.restore.open')} isLoading={isPicking} onPress={handleOpen} />
      }
    >
      <IconMessage
        icon="key-outline"
        tone="green"
        title={t('backup.restore.steps.passphrase.title')}
        message={t('backup.restore.passphraseMessage')}
      />
      <TextField
        {...inputProps}
        isLast
        control={control}
        name="passphrase"
        label={t('backup.passphrase.label')}
      />
      <ListCard>
        <ListRow
          icon="file-lock-outline"
          tone="blue"
          title={fileName}
          subtitle={t('backup.restore.pick.another')}
          hasChevron
          onPress={onPick}
        />
      </ListCard>
    </ScrollBody>
  );
}
