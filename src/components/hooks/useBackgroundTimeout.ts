import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { hasBackgroundTimeoutExpired } from '../../domain/lockout';
import { useServices } from '../../platform/ServicesContext';

/** Calls `onExpired` when the app returns after the lock's background timeout. */
export function useBackgroundTimeout(onExpired: () => void): void {
  const { clock } = useServices();
  const handleExpiry = useEffectEvent(onExpired);

  useEffect(() => {
    let backgroundedAt = AppState.currentState === 'background' ? clock.getNow() : null;

    // `inactive` is ignored: iOS reports it for the biometric prompt.
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        backgroundedAt ??= clock.getNow();
      } else if (status === 'active') {
        if (backgroundedAt && hasBackgroundTimeoutExpired(backgroundedAt, clock.getNow())) {
          handleExpiry();
        }
        backgroundedAt = null;
      }
    });
    return () => subscription.remove();
  }, [clock]);
}
