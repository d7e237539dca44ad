import { buildLogEntries, getAlertId, type Alert } from '../../domain/tax/alerts';
import type { LocalNotification } from '../../platform/types';
import { alertsLogged } from '../slices/alertLog';
import type { AppThunk } from '../store';
import { commitActions } from './commit';

/** Logs `alert` for its period and posts its local notification. */
export function raiseAlert(
  alert: Alert,
  text: Omit<LocalNotification, 'id'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, notifications } }) => {
    async function postNotification(): Promise<void> {
      if (getState().preferences.notificationsEnabled && (await notifications.hasPermission())) {
        await notifications.showNotification({ ...text, id: getAlertId(alert) });
      }
    }

    const entries = buildLogEntries(alert, clock.getNow().toISOString());
    // The banner has the same text, so a failed notification needs no report.
    await Promise.allSettled([dispatch(commitActions(alertsLogged(entries))), postNotification()]);
  };
}
