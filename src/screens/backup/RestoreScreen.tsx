import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppSession } from '../../state/AppSessionContext';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { selectIsLocked } from '../../state/selectors/session';
import { RestoreSteps } from './components/RestoreSteps';
import { useRestore } from './hooks/useRestore';

/** Restores from Settings, keeping the PIN. Once the data is replaced the store is stale, so every exit restarts the app. */
export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { restartApp } = useAppSession();
  const restore = useRestore(useAppStore().getState);
  const isLocked = useAppSelector(selectIsLocked);
  const isDone = restore.step.name === 'done';
  const finishRestore = (): void => restartApp({ isUnlocked: true });

  usePreventRemove(restore.isReplacing || isDone, () => {
    if (isDone) {
      finishRestore();
    }
  });

  useEffect(() => {
    // The lock stays on, and needs a store that can record a wrong PIN.
    if (isDone && isLocked) {
      restartApp();
    }
  }, [isDone, isLocked, restartApp]);

  return (
    <StackScreen title={t('backup.restore.title')}>
      <RestoreSteps origin="settings" restore={restore} onFinish={finishRestore} />
    </StackScreen>
  );
}
