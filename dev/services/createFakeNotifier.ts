import type { Clock } from '../../lib/services/Clock';
import type {
  ChannelStatus,
  LocalNotification,
  NotificationChannel,
  NotificationResponse,
  Notifier,
} from '../../lib/services/Notifier';
import type { PermissionStatus } from '../../lib/services/PermissionStatus';

export interface FakeNotifier extends Notifier {
  permission: PermissionStatus;
  /** The member's answer to the next permission prompt. */
  promptResult: PermissionStatus;
  /** A channel without an entry is audible. */
  channelStatuses: Partial<Record<NotificationChannel, ChannelStatus>>;
  openedSettings: ('notifications' | 'exactAlarms' | NotificationChannel)[];
  /** Simulates a tap on the notification with `id`, or on its Snooze action. */
  respondToNotification(id: string, action: NotificationResponse['action']): void;
}

/** Keeps notifications in memory. One counts as delivered once `clock` reaches its time. */
export function createFakeNotifier({ clock }: { clock: Pick<Clock, 'getNow'> }): FakeNotifier {
  const notificationsById = new Map<string, LocalNotification>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  const isPending = ({ deliverAt }: LocalNotification): boolean =>
    deliverAt !== null && new Date(deliverAt) > clock.getNow();
  const deleteNotification = async (id: string): Promise<void> => void notificationsById.delete(id);

  const notifier: FakeNotifier = {
    permission: 'granted',
    promptResult: 'granted',
    channelStatuses: {},
    openedSettings: [],
    hasExactAlarmSetting: false,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptResult;
      return notifier.permission;
    },
    getChannelStatus: async (channel) => notifier.channelStatuses[channel] ?? 'audible',
    async scheduleNotification(notification) {
      notificationsById.set(notification.id, notification);
    },
    cancelNotification: deleteNotification,
    dismissNotification: deleteNotification,
    cancelAllNotifications: async () => notificationsById.clear(),
    listScheduledNotifications: async () => [...notificationsById.values()].filter(isPending),
    listDeliveredNotifications: async () =>
      [...notificationsById.values()].filter((notification) => !isPending(notification)),
    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    respondToNotification(id, action) {
      const notification = notificationsById.get(id);
      if (!notification) throw new Error(`No notification has id ${id}`);
      listeners.forEach((listener) => listener({ action, notification }));
    },
    openNotificationSettings: async () => void notifier.openedSettings.push('notifications'),
    openChannelSettings: async (channel) => void notifier.openedSettings.push(channel),
    openExactAlarmSettings: async () => void notifier.openedSettings.push('exactAlarms'),
  };
  return notifier;
}
