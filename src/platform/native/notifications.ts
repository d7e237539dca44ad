import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, Notifications, ScheduledNotification } from '../types';
import { createTaskQueue } from './taskQueue';

const CHANNEL_ID = 'reminders';
const ICON_COLOR = '#15803D';

/** Overlapping replacements would leave reminders from both lists. */
const enqueueTask = createTaskQueue();

/** The library requires a handler. A press only opens the app, so it has nothing to do. */
export function registerBackgroundHandler(): void {
  notifee.onBackgroundEvent(async () => {});
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Creates or renames the Android channel, and returns the library's form of the notification. */
async function prepareNotification({
  id,
  title,
  body,
  channelName,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
  return {
    id,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      pressAction: { id: 'default' },
    },
    // In the foreground, the system's banner would cover the app's own.
    ios: { sound: 'default', foregroundPresentationOptions: { banner: false, sound: false } },
  };
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const content = await prepareNotification(notification);
  const timestamp = notification.fireAt.getTime();
  // `fireAt` can pass while the task is queued, and the library throws on a past timestamp.
  if (timestamp > Date.now()) {
    await notifee.createTriggerNotification(content, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

export const notifications: Notifications = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  // `openNotificationSettings` does nothing on iOS.
  openSystemSettings: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

  async showNotification(notification) {
    await notifee.displayNotification(await prepareNotification(notification));
  },

  replaceScheduled: scheduledNotifications =>
    enqueueTask(async () => {
      await notifee.cancelTriggerNotifications();
      for (const notification of scheduledNotifications) {
        await scheduleNotification(notification);
      }
    }),

  cancelAll: () => enqueueTask(() => notifee.cancelAllNotifications()),
};
