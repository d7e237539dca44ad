import { useEffect, useMemo, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { useServices } from '../platform/ServicesContext';
import { RecoveryFlow } from '../screens/recovery/RecoveryFlow';
import { AppSessionContext } from '../state/AppSessionContext';
import { DEFAULT_PREFERENCES } from '../state/slices/preferences';
import { BrandCover } from './BrandCover';
import { useLaunch } from './hooks/useLaunch';
import { LoadedApp } from './LoadedApp';
import { PreferencesProvider } from './providers/PreferencesProvider';

/** Loads the stored data, then shows the app or the recovery screen. */
export function Startup(): ReactNode {
  const { splashScreen } = useServices();
  const [launch, restartApp] = useLaunch();
  const session = useMemo(
    () => ({ database: launch.status === 'ready' ? launch.database : null, restartApp }),
    [launch, restartApp],
  );

  useEffect(() => {
    if (launch.status !== 'loading') {
      splashScreen.hide();
    }
  }, [launch.status, splashScreen]);

  if (launch.status === 'loading') {
    return <BrandCover />;
  }
  return (
    <AppSessionContext value={session}>
      {launch.status === 'ready' ? (
        <StoreProvider store={launch.store}>
          <LoadedApp />
        </StoreProvider>
      ) : (
        <PreferencesProvider preferences={DEFAULT_PREFERENCES}>
          <OverlayProvider>
            <RecoveryFlow error={launch.error} />
          </OverlayProvider>
        </PreferencesProvider>
      )}
    </AppSessionContext>
  );
}
