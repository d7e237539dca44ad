import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../state/hooks';
import { selectIsBackupDue } from '../../../state/selectors/backup';
import { useStackNavigation } from '../../routes';
import { useLastBackupText } from '../hooks/useLastBackupText';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isDue = useAppSelector(selectIsBackupDue);
  const lastBackupText = useLastBackupText();
  return (
    <ListRow
      icon={isDue ? 'shield-alert-outline' : 'shield-check-outline'}
      tone={isDue ? 'amber' : 'green'}
      title={t('backup.title')}
      subtitle={lastBackupText}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
