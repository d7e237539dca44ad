import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { useAppSelector } from '../../../state/hooks';
import { selectIsBackupOutdated } from '../../../state/selectors/backup';
import { useStackNavigation } from '../../routes';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOutdated = useAppSelector(selectIsBackupOutdated);

  if (!isOutdated) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon="shield-alert-outline"
      title={t('backup.reminder.title')}
      message={t('backup.reminder.message')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
