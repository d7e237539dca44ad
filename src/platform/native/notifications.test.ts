import notifee, { AlarmType, AuthorizationStatus, TriggerType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Linking, Platform } from 'react-native';
import { notifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  ...jest.requireActual('@notifee/react-native/jest-mock'),
  __esModule: true,
}));

const ALERT = { id: 'das', title: 'DAS de outubro', body: 'Vence hoje', channelName: 'Avisos' };
const FUTURE_DATE = new Date(2100, 0, 20, 9);

const buildReminder = (id: string, fireAt = FUTURE_DATE) => ({ ...ALERT, id, fireAt });

let scheduledIds: string[];

beforeEach(() => {
  jest.clearAllMocks();
  scheduledIds = [];
  const clearIds = async () => (scheduledIds = []);
  notifee.createTriggerNotification.mockImplementation(async ({ id }) => scheduledIds.push(id));
  notifee.cancelTriggerNotifications.mockImplementation(clearIds);
  notifee.cancelAllNotifications.mockImplementation(clearIds);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('maps the permission %s to %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);

  expect(await notifications.hasPermission()).toBe(expected);
  expect(await notifications.requestPermission()).toBe(expected);
});

test("opens the platform's settings", async () => {
  await notifications.openSystemSettings();

  expect(
    Platform.select({ android: notifee.openNotificationSettings, ios: Linking.openSettings }),
  ).toHaveBeenCalled();
});

test("names the channel in the user's language", async () => {
  await notifications.showNotification(ALERT);

  expect(notifee.createChannel).toHaveBeenCalledWith({ id: 'reminders', name: 'Avisos' });
});

test("shows a notification that has the app's icon and opens the app", async () => {
  await notifications.showNotification(ALERT);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'das',
    title: 'DAS de outubro',
    body: 'Vence hoje',
    android: {
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

test('schedules with an inexact alarm', async () => {
  await notifications.replaceScheduled([buildReminder('first')]);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: FUTURE_DATE.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test("passes the library's validation", async () => {
  await notifications.replaceScheduled([buildReminder('first')]);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;

  expect(validateNotification(notification)).toMatchObject({ id: 'first' });
  expect(validateTrigger(trigger)).toMatchObject(trigger);
});

test('skips a reminder whose time has passed', async () => {
  await notifications.replaceScheduled([buildReminder('past', new Date()), buildReminder('next')]);

  expect(scheduledIds).toEqual(['next']);
});

test('keeps only the last of two overlapping replacements', async () => {
  notifications.replaceScheduled([buildReminder('first'), buildReminder('second')]);
  await notifications.replaceScheduled([buildReminder('third')]);

  expect(scheduledIds).toEqual(['third']);
});

test('cancels reminders that are still being scheduled', async () => {
  await Promise.all([
    notifications.replaceScheduled([buildReminder('first')]),
    notifications.cancelAll(),
  ]);

  expect(scheduledIds).toEqual([]);
});

test('schedules again after a failure', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('alarm limit'));
  await expect(notifications.replaceScheduled([buildReminder('first')])).rejects.toThrow(
    'alarm limit',
  );

  await notifications.replaceScheduled([buildReminder('second')]);

  expect(scheduledIds).toEqual(['second']);
});
