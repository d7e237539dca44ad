import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { CoveredByLockContext } from '../overlays/CoveredByLockContext';

/** Handles Android's Back with `onBack`, unless it is undefined or the lock covers the caller. The handler that mounted last has priority. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  const isCovered = useContext(CoveredByLockContext);
  const handleBack = useEffectEvent(() => {
    if (isCovered || !onBack) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
