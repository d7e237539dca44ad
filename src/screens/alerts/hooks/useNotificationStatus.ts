import { useEffect, useState } from 'react';
import type { Preferences } from '../../../domain/records';
import { useServices } from '../../../platform/ServicesContext';
import { useAppSelector } from '../../../state/hooks';
import { useIsAppActive } from './useIsAppActive';

/** `off` is the owner's choice in the app; `denied` is the system's permission. */
type NotificationStatus = 'on' | 'off' | 'notAsked' | 'denied';

function getStatus(preferences: Preferences, hasPermission: boolean): NotificationStatus {
  if (!preferences.notificationsEnabled) {
    return 'off';
  }
  if (hasPermission) {
    return 'on';
  }
  return preferences.notificationPermissionAsked ? 'denied' : 'notAsked';
}

/** Returns undefined until the system has answered. The permission is read again on each return to the app. */
export function useNotificationStatus(): NotificationStatus | undefined {
  const { notifications } = useServices();
  const preferences = useAppSelector(state => state.preferences);
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<NotificationStatus>();

  useEffect(() => {
    let isCurrent = true;
    notifications
      .hasPermission()
      .catch(() => false)
      .then(hasPermission => isCurrent && setStatus(getStatus(preferences, hasPermission)));
    return () => {
      isCurrent = false;
    };
  }, [notifications, preferences, isAppActive]);

  return status;
}
