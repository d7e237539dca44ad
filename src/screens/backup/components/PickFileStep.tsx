import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Button } from '../../../components/ui/Button';
import { IconMessage } from '../../../components/ui/IconMessage';
import type { FileProblem } from '../hooks/useRestore';

const STEPS = [
  { name: 'file', icon: 'file-search-outline' },
  { name: 'passphrase', icon: 'key-outline' },
  { name: 'review', icon: 'clipboard-check-outline' },
] as const;

interface PickFileStepProps {
  /** Why the previous file was refused. */
  problem?: FileProblem;
  isPicking: boolean;
  onPick(): void;
}

export function PickFileStep({ problem, isPicking, onPick }: PickFileStepProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <Button
      icon="folder-open-outline"
      label={t(problem ? 'backup.restore.pick.another' : 'backup.restore.pick.submit')}
      isLoading={isPicking}
      onPress={onPick}
    />
  );

  if (problem) {
    return (
      <ScrollBody isCentered footer={footer}>
        <View role="alert" aria-live="assertive">
          <IconMessage
            size="hero"
            icon={problem === 'newerVersion' ? 'cellphone-arrow-down' : 'file-alert-outline'}
            tone={problem === 'newerVersion' ? 'amber' : 'red'}
            title={t(`backup.restore.errors.${problem}.title`)}
            message={t(`backup.restore.errors.${problem}.message`)}
          />
        </View>
      </ScrollBody>
    );
  }
  return (
    <ScrollBody footer={footer}>
      <IconMessage
        size="hero"
        icon="backup-restore"
        tone="green"
        title={t('backup.restore.pick.title')}
        message={t('backup.restore.pick.message')}
      />
      <ListCard>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="blue"
            title={t(`backup.restore.steps.${name}.title`)}
            subtitle={t(`backup.restore.steps.${name}.detail`)}
          />
        ))}
      </ListCard>
    </ScrollBody>
  );
}
