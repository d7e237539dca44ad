import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppSession } from '../../state/AppSessionContext';
import { RestoreSteps } from './components/RestoreSteps';
import { useRestore, type RestoreOrigin } from './hooks/useRestore';

interface RestoreFlowProps {
  origin: Exclude<RestoreOrigin, 'settings'>;
  onBack(): void;
}

/** Restores outside the navigator and without a store. The restarted app asks for a new PIN. */
export function RestoreFlow({ origin, onBack }: RestoreFlowProps): ReactNode {
  const { t } = useTranslation();
  const { restartApp } = useAppSession();
  const restore = useRestore();

  function handleBack(): void {
    if (restore.step.name === 'done') {
      restartApp();
    } else if (!restore.isReplacing) {
      onBack();
    }
  }

  return (
    <StackScreen title={t('backup.restore.title')} onBack={handleBack}>
      <RestoreSteps origin={origin} restore={restore} onFinish={() => restartApp()} />
    </StackScreen>
  );
}
