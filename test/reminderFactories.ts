import type { PlannedReminder } from '../lib/reminders/plannedReminder';
import {
  planReminders,
  type ReminderInput,
  type ReminderSettings,
} from '../lib/reminders/planReminders';

type ReminderOverrides = Partial<
  Omit<ReminderInput, 'settings'> & { settings: Partial<ReminderSettings> }
>;

/** Tuesday 12 January 2027 at 06:00 UTC, with dose reminders on and tips off. */
export function createReminderInput(overrides: ReminderOverrides = {}): ReminderInput {
  return {
    now: new Date('2027-01-12T06:00:00Z'),
    timeZone: 'UTC',
    medications: [],
    doseLogs: [],
    snoozes: {},
    recheckAt: null,
    getTipText: (date) => `Tip for ${date}`,
    ...overrides,
    settings: {
      doseRemindersEnabled: true,
      tipRemindersEnabled: false,
      tipTime: '09:00',
      notificationDetailsEnabled: false,
      ...overrides.settings,
    },
  };
}

export function listPendingReminders(overrides: ReminderOverrides): PlannedReminder[] {
  const input = createReminderInput(overrides);
  return planReminders(input).filter(({ deliverAt }) => new Date(deliverAt) > input.now);
}
