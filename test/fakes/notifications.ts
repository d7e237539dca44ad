import type { Clock, LocalNotification, ScheduledNotification } from '../../src/platform/types';

const MAX_SCHEDULED_COUNT = 24;

/** Starts without permission; a request is answered with `willGrantPermission`. */
export function createFakeNotifications(clock: Clock) {
  const notifications = {
    isGranted: false,
    willGrantPermission: true,
    settingsOpenCount: 0,
    shown: [] as LocalNotification[],
    scheduled: [] as ScheduledNotification[],
    hasPermission: async (): Promise<boolean> => notifications.isGranted,
    async requestPermission(): Promise<boolean> {
      notifications.isGranted = notifications.willGrantPermission;
      return notifications.isGranted;
    },
    async openSystemSettings() {
      notifications.settingsOpenCount += 1;
    },
    async showNotification(notification: LocalNotification) {
      if (notifications.isGranted) {
        notifications.shown.push(notification);
      }
    },
    async replaceScheduled(scheduled: readonly ScheduledNotification[]) {
      if (
        scheduled.length > MAX_SCHEDULED_COUNT ||
        scheduled.some(({ fireAt }) => fireAt <= clock.getNow())
      ) {
        throw new RangeError(
          `scheduled must hold at most ${MAX_SCHEDULED_COUNT} notifications, each with a future fireAt`,
        );
      }
      notifications.scheduled = [...scheduled];
    },
    async cancelAll() {
      notifications.shown = [];
      notifications.scheduled = [];
    },
  };
  return notifications;
}
