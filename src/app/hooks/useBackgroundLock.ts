import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { hasBackgroundTimeoutExpired } from '../../domain/lockout';
import { useServices } from '../../platform/ServicesContext';
import { useAppDispatch } from '../../state/hooks';
import { appLocked } from '../../state/slices/session';
import { commitActions } from '../../state/thunks/commit';

/** Locks the app when it returns after the background timeout. Returns whether it is in the background. */
export function useBackgroundLock(): boolean {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  // A restore can finish, and mount this hook, while the app is in the background.
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');

  useEffect(() => {
    let backgroundedAt = AppState.currentState === 'background' ? clock.getNow() : null;

    // `inactive` is ignored: iOS reports it for the biometric prompt.
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        backgroundedAt ??= clock.getNow();
        setIsInBackground(true);
        // Android stops timers in the background, including the one on which redux-persist writes.
        dispatch(commitActions());
      } else if (status === 'active') {
        if (backgroundedAt && hasBackgroundTimeoutExpired(backgroundedAt, clock.getNow())) {
          dispatch(appLocked());
        }
        backgroundedAt = null;
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, [clock, dispatch]);

  return isInBackground;
}
