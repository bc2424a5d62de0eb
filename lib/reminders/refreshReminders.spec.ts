import { createTestPhone } from '../../test/createTestPhone';
import { createTestMedication } from '../../test/medicationFactories';
import { runBackgroundJobs } from '../background/runBackgroundJobs';
import { stopMedication } from '../medications/scheduleEdits';
import { enableNotifications, NOTIFICATION_PERMISSION } from './notificationPermission';
import { refreshReminders } from './refreshReminders';

function createPhone() {
  return createTestPhone({
    now: '2027-01-12T07:00:00Z',
    timeZone: 'UTC',
    records: { medications: [createTestMedication()] },
  });
}

it('refills reminders from the background task, offline and a month later', async () => {
  const phone = createPhone();
  await phone.signIn();
  await phone.restartSession();
  phone.services.connectivity.setOnline(false);
  phone.services.clock.setNow('2027-02-12T07:00:00Z');

  // The jobs that need the network fail, which must not stop the refill.
  await runBackgroundJobs(phone.session).catch(() => undefined);

  expect(await phone.services.notifier.listScheduledNotifications()).toContainEqual(
    expect.objectContaining({ deliverAt: '2027-02-12T08:00:00.000Z' }),
  );
});

it('dismisses the delivered reminder of a stopped medication', async () => {
  const phone = createPhone();
  const { clock, notifier } = phone.services;
  const account = await phone.signIn();
  await refreshReminders(account);
  clock.setNow('2027-01-12T08:05:00Z');
  await account.store.saveRecord(
    'medications',
    stopMedication(createTestMedication(), clock.getNow()),
  );

  await refreshReminders(account);

  expect(await notifier.listDeliveredNotifications()).toEqual([]);
});

it('stops scheduling when it is aborted midway', async () => {
  const phone = createPhone();
  const abortController = new AbortController();
  const scheduleSpy = jest
    .spyOn(phone.services.notifier, 'scheduleNotification')
    .mockImplementation(async () => abortController.abort());

  await refreshReminders(await phone.signIn(), { signal: abortController.signal });

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

it('keeps a denial across a restart although Android would ask again', async () => {
  const phone = createPhone();
  const { notifier } = phone.services;
  Object.assign(notifier, { permission: 'undetermined', promptResult: 'denied' });
  await enableNotifications(await phone.signIn());
  notifier.permission = 'undetermined';
  await phone.restartSession();

  await refreshReminders(phone.getAccount());

  expect(phone.getAccount().localState.getValue(NOTIFICATION_PERMISSION)).toBe('denied');
});

it('schedules reminders while a content download is pending', async () => {
  const phone = createPhone();
  const account = await phone.signIn();
  jest.spyOn(account.content, 'loadContent').mockReturnValue(new Promise(() => undefined));

  await refreshReminders(account);

  expect(await phone.services.notifier.listScheduledNotifications()).not.toEqual([]);
});
