import { memo, type ReactNode } from 'react';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { WriteErrorNotifier } from './WriteErrorNotifier';

export const UnlockedApp = memo(function UnlockedApp(): ReactNode {
  return (
    <OverlayProvider>
      <RootNavigator />
      <WriteErrorNotifier />
    </OverlayProvider>
  );
});
