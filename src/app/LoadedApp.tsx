import type { ReactNode } from 'react';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { ReminderScheduler } from '../screens/alerts/ReminderScheduler';
import { SetupFlow } from '../screens/setup/SetupFlow';
import { useAppSelector } from '../state/hooks';
import { useTodayRefresh } from './hooks/useTodayRefresh';
import { LockGate } from './LockGate';
import { PreferencesProvider } from './providers/PreferencesProvider';

export function LoadedApp(): ReactNode {
  const preferences = useAppSelector(state => state.preferences);
  const isSetUp = useAppSelector(state => state.profile !== null && state.security !== null);
  useTodayRefresh();

  return (
    <PreferencesProvider preferences={preferences}>
      <ReminderScheduler />
      {isSetUp ? (
        <LockGate />
      ) : (
        <OverlayProvider>
          <SetupFlow />
        </OverlayProvider>
      )}
    </PreferencesProvider>
  );
}
