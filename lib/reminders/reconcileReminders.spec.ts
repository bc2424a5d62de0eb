import { createFakeNotifier } from '../../dev/services/createFakeNotifier';
import {
  createScheduledLog,
  createTestMedication,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { createReminderInput } from '../../test/reminderFactories';
import { planReminders } from './planReminders';
import { reconcileReminders } from './reconcileReminders';

const medications = [createTestMedication()];
const [todayDose] = listOccurrencesOn(medications[0], '2027-01-12');
let now;
let notifier;

beforeEach(() => {
  now = new Date('2027-01-12T06:00:00Z');
  notifier = createFakeNotifier({ clock: { getNow: () => now } });
});

function applyPlan(doseLogs = [], reschedulesAll = false) {
  const plan = planReminders(createReminderInput({ now, medications, doseLogs }));
  return reconcileReminders(notifier, plan, {
    now,
    reschedulesAll,
    isDoseUnanswered: (key) => !doseLogs.some(({ id }) => id === key),
  });
}

async function listPendingTypes() {
  const notifications = await notifier.listScheduledNotifications();
  return notifications
    .filter(({ doseKeys }) => doseKeys?.includes(todayDose.key))
    .map(({ id }) => id.split(':')[0]);
}

it('leaves one reminder and one follow-up for a dose after six launches', async () => {
  for (let launchIndex = 0; launchIndex < 6; launchIndex++) await applyPlan([], true);
  expect(await listPendingTypes()).toEqual(['dose', 'follow-up']);
});

it('schedules nothing when the plan is unchanged', async () => {
  await applyPlan();
  const scheduleSpy = jest.spyOn(notifier, 'scheduleNotification');
  await applyPlan();
  expect(scheduleSpy).not.toHaveBeenCalled();
});

it('cancels the reminders of a marked dose', async () => {
  await applyPlan();
  await applyPlan([createScheduledLog(todayDose)]);
  expect(await listPendingTypes()).toEqual([]);
});

it('dismisses the delivered reminder of a marked dose', async () => {
  await applyPlan();
  now = new Date('2027-01-12T08:05:00Z');
  await applyPlan([createScheduledLog(todayDose)]);
  expect(await notifier.listDeliveredNotifications()).toEqual([]);
});

it('does not deliver a past reminder on a first launch', async () => {
  now = new Date('2027-01-12T08:05:00Z');
  await applyPlan();
  expect(await notifier.listDeliveredNotifications()).toEqual([]);
});

it('keeps a reminder that an inexact alarm has not delivered yet', async () => {
  await applyPlan();
  const pendingNotifications = await notifier.listScheduledNotifications();
  jest.spyOn(notifier, 'listScheduledNotifications').mockResolvedValue(pendingNotifications);
  const cancelSpy = jest.spyOn(notifier, 'cancelNotification');
  now = new Date('2027-01-12T08:05:00Z');
  await applyPlan();
  expect(cancelSpy).not.toHaveBeenCalled();
});

it('leaves notifications that it did not plan', async () => {
  const reply = {
    id: 'reply:1',
    deliverAt: '2027-01-12T07:00:00.000Z',
    title: 'Reply',
    body: '',
    channel: 'messages',
    route: '/coach',
  };
  await notifier.scheduleNotification(reply);
  await applyPlan();
  expect(await notifier.listScheduledNotifications()).toContainEqual(reply);
});
