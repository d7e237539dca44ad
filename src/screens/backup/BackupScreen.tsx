import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import type { CreatedBackup } from '../../services/backup/writeBackup';
import { PinGate } from '../lock/PinGate';
import { CreateBackupStep } from './components/CreateBackupStep';
import { DeliverBackupStep } from './components/DeliverBackupStep';
import { useLastBackupText } from './hooks/useLastBackupText';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText();
  // The file stays in the cache until the next launch, because the receiving app may read it later.
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  return (
    <StackScreen title={t('backup.title')} subtitle={lastBackupText}>
      {backup ? (
        <DeliverBackupStep {...backup} />
      ) : (
        <PinGate reason={t('backup.pinReason')}>
          <CreateBackupStep onCreated={setBackup} />
        </PinGate>
      )}
    </StackScreen>
  );
}
