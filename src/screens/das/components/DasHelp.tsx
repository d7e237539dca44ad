import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { NotificationsRow } from '../../alerts/components/NotificationsRow';
import { BackupRow } from '../../backup/components/BackupRow';

export function DasHelp(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('das.help.whereToPay')} />
      <ListCard>
        <ListRow
          icon="bank-outline"
          tone="indigo"
          title={t('das.help.official.title')}
          subtitle={t('das.help.official.detail')}
        />
        <ListRow
          icon="information-outline"
          title={t('das.help.unofficial.title')}
          subtitle={t('das.help.unofficial.detail')}
        />
      </ListCard>
      <SectionTitle title={t('das.help.remindersAndBackup')} />
      <ListCard>
        <NotificationsRow />
        <BackupRow />
      </ListCard>
    </>
  );
}
