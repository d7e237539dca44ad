import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackgroundTimeout } from '../../../components/hooks/useBackgroundTimeout';
import { presentToast } from '../../../components/overlays/toast';
import { useServices } from '../../../platform/ServicesContext';
import { isBackupError } from '../../../services/backup/BackupError';
import { openBackupFile, type BackupFile } from '../../../services/backup/header';
import { applyBackup } from '../../../services/backup/applyBackup';
import { verifyBackup, type VerifiedBackup } from '../../../services/backup/verifyBackup';
import { useAppSession } from '../../../state/AppSessionContext';
import type { RootState } from '../../../state/rootReducer';
import { useProgress } from './useProgress';
import { useTemporaryFile } from './useTemporaryFile';

export type RestoreOrigin = 'settings' | 'welcome' | 'lock' | 'recovery';
export type FileProblem = 'damaged' | 'newerVersion' | 'readFailed';

type RestoreStep =
  | { name: 'pick'; problem?: FileProblem }
  | { name: 'passphrase'; file: BackupFile; fileName: string }
  | { name: 'review'; backup: VerifiedBackup }
  | { name: 'done'; backup: VerifiedBackup };

export interface Restore {
  step: RestoreStep;
  /** The progress of `verifyFile` or `replaceData`; null when neither runs. */
  percent: number | null;
  isReplacing: boolean;
  pickFile(): Promise<void>;
  /** Moves to another step unless it resolves `wrongPassphrase`. */
  verifyFile(file: BackupFile, passphrase: string): Promise<'wrongPassphrase' | 'finished'>;
  replaceData(backup: VerifiedBackup): Promise<void>;
}

function getFileProblem(error: unknown): FileProblem {
  if (isBackupError(error, 'newerVersion')) {
    return 'newerVersion';
  }
  return isBackupError(error, 'damaged') ? 'damaged' : 'readFailed';
}

/** The steps of a restore. It needs no store; with `getCurrentData`, the current PIN is kept. */
export function useRestore(getCurrentData?: () => RootState): Restore {
  const { t } = useTranslation();
  const services = useServices();
  const { database } = useAppSession();
  const { percent, trackProgress } = useProgress();
  const [step, setStep] = useState<RestoreStep>({ name: 'pick' });
  const [pickedPath, setPickedPath] = useState<string>();
  useTemporaryFile(pickedPath);
  // Outside Settings no lock covers an opened backup, and whoever restores it chooses the PIN.
  useBackgroundTimeout(() => {
    if (!getCurrentData && step.name === 'review' && percent === null) {
      setStep({ name: 'pick' });
    }
  });

  function rejectFile(error: unknown): void {
    services.haptics.triggerFeedback('error');
    setStep({ name: 'pick', problem: getFileProblem(error) });
  }

  return {
    step,
    percent,
    isReplacing: step.name === 'review' && percent !== null,

    async pickFile() {
      try {
        const pickedFile = await services.documents.pickFile('any');
        if (pickedFile) {
          setPickedPath(pickedFile.path);
          const file = await openBackupFile(services, pickedFile.path);
          setStep({ name: 'passphrase', file, fileName: pickedFile.name });
        }
      } catch (error) {
        rejectFile(error);
      }
    },

    async verifyFile(file, passphrase) {
      try {
        await trackProgress(async onProgress => {
          setStep({
            name: 'review',
            backup: await verifyBackup(services, file, passphrase, onProgress),
          });
        });
      } catch (error) {
        if (isBackupError(error, 'wrongPassphrase')) {
          services.haptics.triggerFeedback('error');
          return 'wrongPassphrase';
        }
        rejectFile(error);
      }
      return 'finished';
    },

    async replaceData(backup) {
      try {
        await trackProgress(async onProgress => {
          await applyBackup(services, backup, { database, getCurrentData, onProgress });
          setStep({ name: 'done', backup });
        });
        services.haptics.triggerFeedback('success');
      } catch {
        presentToast('error', {
          title: t('backup.restore.errors.writeFailed.title'),
          message: t('backup.restore.errors.writeFailed.message'),
        });
      }
    },
  };
}
