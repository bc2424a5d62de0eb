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
const MAX_PENDING_COUNT = 62;
/** Later follow-ups and tips get only the slots that dose reminders leave free. */
const FULL_PLAN_MS = 3 * DAY_MS;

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

function hasPriority({ id, deliverAt }: PlannedReminder, now: Date): boolean {
  return id.startsWith('dose:') || Date.parse(deliverAt) - now.getTime() < FULL_PLAN_MS;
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

  const isPast = ({ deliverAt }: PlannedReminder): boolean =>
    Date.parse(deliverAt) <= now.getTime();
  const futureReminders = reminders.filter((reminder) => !isPast(reminder));
  if (futureReminders.length === 0) return [...planRecheck(input), ...reminders];

  const priorityReminders = futureReminders.filter((reminder) => hasPriority(reminder, now));
  const selectedReminders = new Set(
    [...new Set([...priorityReminders, ...futureReminders])].slice(0, slotCount),
  );
  const keptReminders = reminders.filter(
    (reminder) => isPast(reminder) || selectedReminders.has(reminder),
  );
  // The refill reminder takes the time of the first priority reminder that did not fit.
  const refillAt =
    priorityReminders[slotCount]?.deliverAt ??
    new Date(Date.parse(keptReminders[keptReminders.length - 1].deliverAt) + DAY_MS).toISOString();
  return [...planRecheck(input), ...keptReminders, createRefillReminder(refillAt)];
}
