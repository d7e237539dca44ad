import type { Notifications } from '../../src/platform/types';

const PERMISSION_KEY = 'notificationPermission';

/** Grants permission on request and prints notifications to the console. */
export const notifications: Notifications = {
  hasPermission: async () => localStorage.getItem(PERMISSION_KEY) !== null,
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return true;
  },
  openSystemSettings: async () => console.info('Opened the system notification settings'),
  showNotification: async notification => console.info('Notification', notification),
  replaceScheduled: async scheduled => console.info('Scheduled notifications', scheduled),
  cancelAll: async () => console.info('Cancelled all notifications'),
};
