import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { listReminders } from '../../domain/tax/dasReminders';
import { useServices } from '../../platform/ServicesContext';
import { useAppSelector } from '../../state/hooks';
import { selectDasSources } from '../../state/selectors/das';
import { useNotificationStatus } from './hooks/useNotificationStatus';
import { buildReminderNotification } from './notificationText';

/** Keeps the system's scheduled notifications in step with the state. There are none before setup and in CPF mode. */
export function ReminderScheduler(): null {
  const { i18n } = useTranslation();
  const { clock, notifications } = useServices();
  const status = useNotificationStatus();
  const sources = useAppSelector(state =>
    state.profile?.mode === 'MEI' ? selectDasSources(state) : null,
  );

  useEffect(() => {
    if (status === undefined) {
      return;
    }
    const reminders = sources && status === 'on' ? listReminders(sources, clock.getNow()) : [];
    notifications
      .replaceScheduled(reminders.map(reminder => buildReminderNotification(reminder, i18n)))
      // The next launch, day or payment schedules the whole list again.
      .catch(() => {});
  }, [sources, status, clock, notifications, i18n]);

  return null;
}
