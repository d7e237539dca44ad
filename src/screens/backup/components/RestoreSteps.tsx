import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/ui/Button';
import { IconMessage } from '../../../components/ui/IconMessage';
import type { Restore, RestoreOrigin } from '../hooks/useRestore';
import { BackupContents } from './BackupContents';
import { PassphraseStep } from './PassphraseStep';
import { PickFileStep } from './PickFileStep';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';

interface RestoreStepsProps {
  origin: RestoreOrigin;
  restore: Restore;
  onFinish(): void;
}

export function RestoreSteps({ origin, restore, onFinish }: RestoreStepsProps): ReactNode {
  const { t } = useTranslation();
  const [handlePick, isPicking] = useAsyncAction(restore.pickFile);
  const { step, percent } = restore;

  switch (step.name) {
    case 'pick':
      return <PickFileStep problem={step.problem} isPicking={isPicking} onPick={handlePick} />;
    case 'passphrase':
      return (
        <PassphraseStep
          key={step.file.path}
          fileName={step.fileName}
          percent={percent}
          isPicking={isPicking}
          onPick={handlePick}
          onSubmit={passphrase => restore.verifyFile(step.file, passphrase)}
        />
      );
    case 'review':
      return percent === null ? (
        <ReviewStep
          origin={origin}
          summary={step.backup.summary}
          onConfirm={() => restore.replaceData(step.backup)}
        />
      ) : (
        <ProgressStep
          icon="backup-restore"
          title={t('backup.restore.restoring')}
          percent={percent}
        />
      );
    case 'done':
      return (
        <ScrollBody footer={<Button label={t('common.continue')} onPress={onFinish} />}>
          <IconMessage
            size="hero"
            icon="check"
            tone="green"
            title={t('backup.restore.done.title')}
            message={t('backup.restore.done.message')}
          />
          <BackupContents summary={step.backup.summary} />
        </ScrollBody>
      );
  }
}
