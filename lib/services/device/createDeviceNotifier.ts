import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { ChannelStatus, LocalNotification, NotificationChannel, Notifier } from '../Notifier';
import type { PermissionStatus } from '../PermissionStatus';

const DOSE_CATEGORY_ID = 'dose';
const SNOOZE_ACTION_ID = 'snooze';
const ANDROID_12_API_LEVEL = 31;
/** iOS truncates a trigger to whole seconds and rejects one in the past. Android drops it. */
const MIN_TRIGGER_DELAY_MS = 2000;

// Android fixes a channel's importance when it is created, so a change needs a new channel id.
const CHANNELS: Record<NotificationChannel, Notifications.NotificationChannelInput> = {
  doses: { name: 'Dose reminders', importance: Notifications.AndroidImportance.HIGH },
  recheck: { name: 'Recheck reminders', importance: Notifications.AndroidImportance.MAX },
  tips: { name: 'Daily tip', importance: Notifications.AndroidImportance.LOW },
  messages: { name: 'Messages', importance: Notifications.AndroidImportance.DEFAULT },
};

async function registerChannelsAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const [channelId, channel] of Object.entries(CHANNELS)) {
      await Notifications.setNotificationChannelAsync(channelId, channel);
    }
  }
  // An action reaches a terminated app only if it opens the app.
  await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    {
      identifier: SNOOZE_ACTION_ID,
      buttonTitle: 'Snooze',
      options: { opensAppToForeground: true },
    },
  ]);
}

/** The request's `data` holds the whole notification, because iOS returns no absolute trigger date. */
function readNotification({ content }: Notifications.NotificationRequest): LocalNotification[] {
  const serializedNotification = content.data?.notification;
  return typeof serializedNotification === 'string' ? [JSON.parse(serializedNotification)] : [];
}

function createTrigger({
  deliverAt,
  channel,
}: LocalNotification): Notifications.NotificationTriggerInput {
  if (deliverAt === null) return { channelId: channel };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: new Date(Math.max(Date.parse(deliverAt), Date.now() + MIN_TRIGGER_DELAY_MS)),
    channelId: channel,
  };
}

/** On Android 13 and later, `granted` stays true when only `status` shows that notifications are off. */
function isAllowed({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const registration = registerChannelsAndActions();

  return {
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

    async getPermission(): Promise<PermissionStatus> {
      const permission = await Notifications.getPermissionsAsync();
      if (isAllowed(permission)) return 'granted';
      return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
    },

    async requestPermission(): Promise<PermissionStatus> {
      // Android 13 shows its prompt only after a channel exists.
      await registration;
      return isAllowed(await Notifications.requestPermissionsAsync()) ? 'granted' : 'denied';
    },

    async getChannelStatus(channel): Promise<ChannelStatus> {
      if (Platform.OS !== 'android') return 'audible';
      await registration;
      // The result is null before Android 8, which has no channels.
      const settings = await Notifications.getNotificationChannelAsync(channel);
      const { NONE, MIN, LOW } = Notifications.AndroidImportance;
      if (settings?.importance === NONE) return 'blocked';
      return settings && [MIN, LOW].includes(settings.importance) ? 'silent' : 'audible';
    },

    async scheduleNotification(notification) {
      await registration;
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: {
          title: notification.title,
          body: notification.body,
          sound: notification.channel !== 'tips',
          interruptionLevel: ['doses', 'recheck'].includes(notification.channel)
            ? 'timeSensitive'
            : 'active',
          ...(notification.doseKeys && { categoryIdentifier: DOSE_CATEGORY_ID }),
          data: { notification: JSON.stringify(notification) },
        },
        trigger: createTrigger(notification),
      });
    },

    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissNotification: Notifications.dismissNotificationAsync,

    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listScheduledNotifications() {
      return (await Notifications.getAllScheduledNotificationsAsync()).flatMap(readNotification);
    },

    async listDeliveredNotifications() {
      const presentedNotifications = await Notifications.getPresentedNotificationsAsync();
      return presentedNotifications.flatMap(({ request }) => readNotification(request));
    },

    subscribeToResponses(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const action = response.actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open';
        for (const notification of readNotification(response.notification.request)) {
          listener({ action, notification });
        }
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    openNotificationSettings: () => Linking.openSettings(),

    async openChannelSettings(channel) {
      await startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
        extra: {
          'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package,
          'android.provider.extra.CHANNEL_ID': channel,
        },
      });
    },

    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },
  };
}
