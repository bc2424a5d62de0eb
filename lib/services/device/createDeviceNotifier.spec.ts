import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from './createDeviceNotifier';

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 34 } }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { CHANNEL_NOTIFICATION_SETTINGS: 'channel-settings' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  getNotificationChannelAsync: jest.fn(),
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const reminder = {
  id: 'dose:1',
  deliverAt: '2027-01-12T08:00:00.000Z',
  title: 'Your reminder',
  body: 'Tap to mark.',
  channel: 'doses',
  route: '/medications/log',
  doseKeys: ['metformin:2027-01-12:08:00'],
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T07:00:00.000Z') }));

async function scheduleReminder() {
  const notifier = createDeviceNotifier();
  await notifier.scheduleNotification(reminder);
  return { notifier, request: Notifications.scheduleNotificationAsync.mock.lastCall[0] };
}

it('schedules a dose at its instant, on its channel, with the Snooze category', async () => {
  const { request } = await scheduleReminder();

  expect(request).toMatchObject({
    identifier: 'dose:1',
    content: { categoryIdentifier: 'dose' },
    trigger: { type: 'date', date: new Date(reminder.deliverAt), channelId: 'doses' },
  });
});

it('lists a scheduled notification as it was given', async () => {
  const { notifier, request } = await scheduleReminder();
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await notifier.listScheduledNotifications()).toEqual([reminder]);
});

it('reports the Snooze action that launched the app', async () => {
  const { notifier, request } = await scheduleReminder();
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'snooze',
    notification: { request },
  });
  const listener = jest.fn();

  notifier.subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'snooze', notification: reminder }]]);
});

it('delays a notification that is due within the current second', async () => {
  jest.setSystemTime(new Date('2027-01-12T07:59:59.900Z'));

  const { request } = await scheduleReminder();

  expect(request.trigger.date).toEqual(new Date('2027-01-12T08:00:01.900Z'));
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reports the permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await createDeviceNotifier().getPermission()).toBe(expectedStatus);
});

it.each([
  [{ importance: Notifications.AndroidImportance.NONE }, 'blocked'],
  [{ importance: Notifications.AndroidImportance.MIN }, 'silent'],
  [{ importance: Notifications.AndroidImportance.LOW }, 'silent'],
  [{ importance: Notifications.AndroidImportance.DEFAULT }, 'audible'],
  [null, 'audible'],
])('reports the channel %j as %s', async (channel, expectedStatus) => {
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

  expect(await createDeviceNotifier().getChannelStatus('doses')).toBe(expectedStatus);
});

it('opens the settings of one channel', async () => {
  await createDeviceNotifier().openChannelSettings('recheck');

  expect(startActivityAsync).toHaveBeenCalledWith('channel-settings', {
    extra: {
      'android.provider.extra.APP_PACKAGE': 'com.example.app',
      'android.provider.extra.CHANNEL_ID': 'recheck',
    },
  });
});
