import { createFakeChat } from '../../test/createFakeChat';
import { createErrorReply } from '../../test/createFakeServer';
import { createTestPhone } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';
import { createTestMedication } from '../../test/medicationFactories';
import { createSession } from '../accounts/createSession';

import { runBackgroundJobs } from './runBackgroundJobs';

async function createSignedInPhone() {
  const phone = createTestPhone({ records: { medications: [createTestMedication()] } });
  createFakeChat(phone);
  phone.services.notifier.permission = 'granted';
  await phone.signIn();
  return phone;
}

it('uploads pending records', async () => {
  const { server, services, getAccount } = await createSignedInPhone();
  const reading = createGlucoseReading(100);
  await getAccount().store.saveRecord('glucose', reading);

  await runBackgroundJobs(createSession(services));

  expect(server.table.listRecords('glucose')).toEqual([reading]);
});

it('uploads the steps counted while the app was closed', async () => {
  const { server, services } = await createSignedInPhone();
  services.stepCounter.setPermissionStatus('granted');
  services.stepCounter.setStepCount(4200);

  await runBackgroundJobs(createSession(services));

  expect(server.table.listRecords('vitals')).toMatchObject([{ value1: 4200, source: 'device' }]);
});

it('syncs before it rejects with the failure of another job', async () => {
  const { server, services, getAccount } = await createSignedInPhone();
  await getAccount().store.saveRecord('glucose', createGlucoseReading(100));
  jest.spyOn(services.notifier, 'scheduleNotification').mockRejectedValue(new Error('refused'));

  await expect(runBackgroundJobs(createSession(services))).rejects.toThrow('job failed');

  expect(server.table.listRecords('glucose')).toHaveLength(1);
});

it('schedules reminders again after a sign-in that replaces an unreadable token', async () => {
  const phone = await createSignedInPhone();
  jest.spyOn(phone.services.tokenStorage, 'loadToken').mockRejectedValueOnce(new Error('keystore'));
  await phone.restartSession();
  await phone.signIn();

  await runBackgroundJobs(phone.session);

  expect(await phone.services.notifier.listScheduledNotifications()).toContainEqual(
    expect.objectContaining({ channel: 'doses' }),
  );
});

it('leaves no reminder and no data when the sync finds the account deleted', async () => {
  const { server, services, storedValues } = await createSignedInPhone();
  server.handlers['GET /me'] = () => createErrorReply(401, 'account_deleted');

  await runBackgroundJobs(createSession(services));

  expect(await services.notifier.listScheduledNotifications()).toEqual([]);
  expect([...storedValues.keys()]).toEqual([]);
});
