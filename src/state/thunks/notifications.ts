import { preferencesUpdated } from '../slices/preferences';
import type { AppThunk } from '../store';
import { commitActions } from './commit';

/** Turns notifications on, asks for the system's permission and resolves whether it is granted. */
export function enableNotifications(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const isGranted = await services.notifications.requestPermission().catch(() => false);
    await dispatch(
      commitActions(
        preferencesUpdated({ notificationsEnabled: true, notificationPermissionAsked: true }),
      ),
    );
    return isGranted;
  };
}

export function disableNotifications(): AppThunk<Promise<boolean>> {
  return commitActions(preferencesUpdated({ notificationsEnabled: false }));
}
