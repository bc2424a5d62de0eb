import type { PermissionStatus } from './PermissionStatus';

/** One Android channel each, so that muting tips leaves dose reminders on. */
export type NotificationChannel = 'doses' | 'recheck' | 'tips' | 'messages';

/** What the member chose for one channel in Android's settings. Always `audible` on iOS. */
export type ChannelStatus = 'audible' | 'silent' | 'blocked';

export interface LocalNotification {
  /** Scheduling an id that is already pending replaces that notification. */
  id: string;
  /** An ISO 8601 instant, or null for immediate delivery. */
  deliverAt: string | null;
  title: string;
  body: string;
  channel: NotificationChannel;
  /** The route that a tap opens. */
  route: string;
  /** The doses that the notification is about. When present, it offers the Snooze action. */
  doseKeys?: string[];
}

export interface NotificationResponse {
  action: 'open' | 'snooze';
  notification: LocalNotification;
}

export interface Notifier {
  /** True on Android 12 and later, where alarms are inexact until the member allows exact ones. */
  hasExactAlarmSetting: boolean;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getChannelStatus(channel: NotificationChannel): Promise<ChannelStatus>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  cancelAllNotifications(): Promise<void>;
  listScheduledNotifications(): Promise<LocalNotification[]>;
  listDeliveredNotifications(): Promise<LocalNotification[]>;
  dismissNotification(id: string): Promise<void>;
  /**
   * Calls `listener` once for each tap or action, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
  openNotificationSettings(): Promise<void>;
  /** Android only. */
  openChannelSettings(channel: NotificationChannel): Promise<void>;
  /** Resolves when the member returns to the app. */
  openExactAlarmSettings(): Promise<void>;
}
