import type { LocalNotification, Notifier } from '../services/Notifier';
import { isPlannedReminder, type PlannedReminder } from './plannedReminder';

export interface ReconcileOptions {
  now: Date;
  /** A delivered dose reminder stays while this is true for one of its doses. */
  isDoseUnanswered: (doseKey: string) => boolean;
  /**
   * Schedules unchanged reminders again. Android drops alarms on a force stop, and keeps them
   * inexact after exact alarms are allowed, while it still lists them as pending.
   */
  reschedulesAll?: boolean;
  /** Aborted at sign-out, after which nothing more is scheduled. */
  signal?: AbortSignal;
}

function serializeContent({ deliverAt, title, body, route, doseKeys }: LocalNotification): string {
  return JSON.stringify([deliverAt, title, body, route, doseKeys]);
}

/** Applies the difference between `plan` and the phone's notifications. */
export async function reconcileReminders(
  notifier: Notifier,
  plan: readonly PlannedReminder[],
  { now, isDoseUnanswered, reschedulesAll = false, signal }: ReconcileOptions,
): Promise<void> {
  const plannedIds = new Set(plan.map(({ id }) => id));
  const scheduledNotifications = (await notifier.listScheduledNotifications()).filter(
    isPlannedReminder,
  );
  const scheduledContentById = new Map(
    scheduledNotifications.map((notification) => [notification.id, serializeContent(notification)]),
  );

  // Cancelling comes first, so that the pending count never passes the iOS limit.
  for (const { id } of scheduledNotifications) {
    if (!plannedIds.has(id)) await notifier.cancelNotification(id);
  }

  function isObsolete({ id, doseKeys, deliverAt }: LocalNotification): boolean {
    if (doseKeys) return !doseKeys.some(isDoseUnanswered);
    if (id === 'recheck')
      return !plan.some((reminder) => reminder.id === id && reminder.deliverAt === deliverAt);
    return id === 'refill';
  }

  for (const notification of await notifier.listDeliveredNotifications()) {
    if (isObsolete(notification)) await notifier.dismissNotification(notification.id);
  }

  for (const reminder of plan) {
    if (signal?.aborted) return;
    const scheduledContent = scheduledContentById.get(reminder.id);
    const isUnchanged = scheduledContent === serializeContent(reminder);
    if (Date.parse(reminder.deliverAt) > now.getTime()) {
      if (reschedulesAll || !isUnchanged) await notifier.scheduleNotification(reminder);
    } else if (scheduledContent !== undefined && !isUnchanged) {
      await notifier.cancelNotification(reminder.id);
    }
  }
}
