import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useBackgroundTimeout } from '../../components/hooks/useBackgroundTimeout';
import { useAppDispatch } from '../../state/hooks';
import { appLocked } from '../../state/slices/session';
import { commitActions } from '../../state/thunks/commit';

/** Locks the app when it returns after the background timeout. Returns whether it is in the background. */
export function useBackgroundLock(): boolean {
  const dispatch = useAppDispatch();
  // A restore can finish, and mount this hook, while the app is in the background.
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');

  // Subscribed first, so that the lock is set before the background cover is removed.
  useBackgroundTimeout(() => dispatch(appLocked()));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        setIsInBackground(true);
        // Android stops timers in the background, including the one on which redux-persist writes.
        dispatch(commitActions());
      } else if (status === 'active') {
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  return isInBackground;
}
