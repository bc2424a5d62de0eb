import { getScheduledAtMs } from '../medications/doseOccurrences';
import {
  addLocalDays,
  DAY_MS,
  listDatesInRange,
  type LocalDate,
  type TimeOfDay,
} from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import { planDoseReminders, type DoseReminderInput } from './planDoseReminders';
import { HORIZON_DAY_COUNT, type PlannedReminder } from './plannedReminder';

/** iOS keeps 64 pending notifications; the rest is left for those that are not planned here. */
export const MAX_PENDING_COUNT = 62;

export interface ReminderSettings {
  doseRemindersEnabled: boolean;
  tipRemindersEnabled: boolean;
  tipTime: TimeOfDay;
  notificationDetailsEnabled: boolean;
}

export interface ReminderInput extends Omit<DoseReminderInput, 'showsDetails'> {
  settings: ReminderSettings;
  /** When to recheck after a low reading, if one is waiting for a recheck. */
  recheckAt: Date | null;
  getTipText: (date: LocalDate) => string | null;
}

function planRecheck({ recheckAt, settings }: ReminderInput): PlannedReminder[] {
  if (!recheckAt) return [];
  return [
    {
      id: 'recheck',
      deliverAt: recheckAt.toISOString(),
      title: 'Time to check again',
      body: settings.notificationDetailsEnabled
        ? 'It has been 15 minutes since your low reading. Check your blood sugar again.'
        : 'Your 15 minutes are up. Tap to log your recheck.',
      channel: 'recheck',
      route: '/glucose/new',
    },
  ];
}

function planTips({ now, timeZone, settings, getTipText }: ReminderInput): PlannedReminder[] {
  const today = getLocalDate(now, timeZone);
  return listDatesInRange({
    startDate: today,
    endDate: addLocalDays(today, HORIZON_DAY_COUNT),
  }).map((date) => ({
    id: `tip:${date}`,
    deliverAt: new Date(getScheduledAtMs(date, settings.tipTime, timeZone)).toISOString(),
    title: 'Your daily tip',
    body:
      (settings.notificationDetailsEnabled && getTipText(date)) ||
      'One small idea for today. Tap to read it.',
    channel: 'tips',
    route: '/',
  }));
}

function createRefillReminder(deliverAt: string): PlannedReminder {
  return {
    id: 'refill',
    deliverAt,
    title: 'Open Steadyleaf',
    body: 'Your reminders pause here. Open the app to keep them coming.',
    channel: 'doses',
    route: '/',
  };
}

/**
 * Returns every notification that should exist at `now`. Reminders whose time has just passed are
 * included, because an inexact Android alarm may still be about to deliver them.
 */
export function planReminders(input: ReminderInput): PlannedReminder[] {
  const { now, settings } = input;
  // One slot each is reserved for the recheck and the refill reminder, so a low evicts nothing.
  const slotCount = MAX_PENDING_COUNT - 2;
  const reminders = [
    ...(settings.doseRemindersEnabled
      ? planDoseReminders(
          { ...input, showsDetails: settings.notificationDetailsEnabled },
          slotCount,
        )
      : []),
    ...(settings.tipRemindersEnabled ? planTips(input) : []),
  ].sort((first, second) => Date.parse(first.deliverAt) - Date.parse(second.deliverAt));

  const pastCount = reminders.filter(
    ({ deliverAt }) => Date.parse(deliverAt) <= now.getTime(),
  ).length;
  const keptReminders = reminders.slice(0, pastCount + slotCount);
  const lastReminder = keptReminders[keptReminders.length - 1];
  if (keptReminders.length === pastCount) return [...planRecheck(input), ...keptReminders];

  // The refill reminder takes the time of the first reminder that did not fit.
  const refillAt =
    reminders[keptReminders.length]?.deliverAt ??
    new Date(Date.parse(lastReminder.deliverAt) + DAY_MS).toISOString();
  return [...planRecheck(input), ...keptReminders, createRefillReminder(refillAt)];
}
