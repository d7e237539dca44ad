// The system stores notifications unencrypted and shows them on its lock screen: no text here takes an amount, a name or a taxpayer number.
import type { i18n as I18n } from 'i18next';
import type { IsoDate } from '../../domain/dates';
import type { Alert } from '../../domain/tax/alerts';
import { getDasDueDate } from '../../domain/tax/das';
import type { Reminder } from '../../domain/tax/dasReminders';
import { formatLocalizedDate } from '../../i18n/formatters';
import type { Language } from '../../i18n/i18n';
import type { LocalNotification, ScheduledNotification } from '../../platform/types';

const YEAR_LENGTH = 'YYYY'.length;

/** Returns a `YYYY` period unchanged, and the month's name for `YYYY-MM`. */
function formatPeriod(period: string, { language }: I18n): string {
  return period.length === YEAR_LENGTH
    ? period
    : formatLocalizedDate(period, 'month', language as Language);
}

function formatDueDate(dueDate: IsoDate, { language }: I18n): string {
  return formatLocalizedDate(dueDate, 'numericDayMonth', language as Language);
}

function getAlertTitle({ kind, period }: Alert, today: IsoDate, i18n: I18n): string {
  if (kind !== 'dasDue') {
    return i18n.t(`alerts.titles.${kind}`, { period: formatPeriod(period, i18n) });
  }
  const dueDate = getDasDueDate(period);
  return i18n.t(dueDate < today ? 'alerts.titles.dasOverdue' : 'alerts.titles.dasDue', {
    period: formatPeriod(period, i18n),
    date: formatDueDate(dueDate, i18n),
  });
}

/** Returns the text of both the banner and the notification of `alert`. */
export function describeAlert(
  alert: Alert,
  today: IsoDate,
  i18n: I18n,
): Omit<LocalNotification, 'id'> {
  return {
    title: getAlertTitle(alert, today, i18n),
    body: i18n.t(`alerts.bodies.${alert.kind}`),
    channelName: i18n.t('alerts.channelName'),
  };
}

export function buildReminderNotification(
  { kind, period, dueDate, fireAt }: Reminder,
  i18n: I18n,
): ScheduledNotification {
  const values = { period: formatPeriod(period, i18n), date: formatDueDate(dueDate, i18n) };
  return {
    id: `${kind}-${period}`,
    title: i18n.t(`alerts.reminders.${kind}.title`, values),
    body: i18n.t(`alerts.reminders.${kind}.body`, values),
    channelName: i18n.t('alerts.channelName'),
    fireAt,
  };
}
