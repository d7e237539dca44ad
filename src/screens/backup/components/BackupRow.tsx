import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../state/hooks';
import { selectIsBackupOutdated } from '../../../state/selectors/backup';
import { useStackNavigation } from '../../routes';
import { useLastBackupText } from '../hooks/useLastBackupText';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOutdated = useAppSelector(selectIsBackupOutdated);
  const lastBackupText = useLastBackupText();
  return (
    <ListRow
      icon={isOutdated ? 'shield-alert-outline' : 'shield-check-outline'}
      tone={isOutdated ? 'amber' : 'green'}
      title={t('backup.title')}
      subtitle={lastBackupText}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
