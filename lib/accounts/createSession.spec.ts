import { createErrorReply } from '../../test/createFakeServer';
import { createProfile } from '../../test/createProfile';
import { createTestPhone, type TestPhone } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';

import { createSession } from './createSession';

const pendingReadings = [-4, -3, -2, -1, 0].map((offset) => createGlucoseReading(100, offset));

async function createPhoneWithPendingReadings() {
  const phone = createTestPhone();
  const { store } = await phone.signIn();
  for (const reading of pendingReadings) await store.saveRecord('glucose', reading);
  await phone.services.notifier.scheduleNotification({
    id: 'dose',
    deliverAt: '2099-01-01T00:00:00Z',
    title: '',
    body: '',
    channel: 'doses',
    route: '/',
  });
  return phone;
}

async function refuseToken(phone: TestPhone, code: string) {
  const profileHandler = phone.server.handlers['GET /me'];
  phone.server.handlers['GET /me'] = () => createErrorReply(401, code);
  await phone.getAccount().sync.syncNow();
  // Queued behind the sign-out that the 401 starts.
  await phone.session.restoreSession();
  phone.server.handlers['GET /me'] = profileHandler;
}

describe('after a 401', () => {
  it('uploads the pending records when the same member signs in', async () => {
    const phone = await createPhoneWithPendingReadings();
    await refuseToken(phone, 'not_authenticated');

    await phone.signIn();

    expect(phone.server.table.listRecords('glucose')).toEqual(pendingReadings);
  });

  it('neither shows nor uploads them for another member', async () => {
    const phone = await createPhoneWithPendingReadings();
    await refuseToken(phone, 'not_authenticated');
    phone.server.profile = createProfile({ id: 'member-2' });

    const { store } = await phone.signIn();

    expect([...store.getRecords('glucose'), ...phone.server.table.listRecords('glucose')]).toEqual(
      [],
    );
  });

  it('keeps the reminders', async () => {
    const phone = await createPhoneWithPendingReadings();

    await refuseToken(phone, 'not_authenticated');

    expect(await phone.services.notifier.listScheduledNotifications()).toHaveLength(1);
  });

  it('clears the phone if the account is deleted', async () => {
    const phone = await createPhoneWithPendingReadings();

    await refuseToken(phone, 'account_deleted');

    expect([...phone.storedValues.keys()]).toEqual([]);
  });
});

describe('sign-out', () => {
  it('clears the phone while offline', async () => {
    const phone = await createPhoneWithPendingReadings();
    phone.services.connectivity.setOnline(false);

    await phone.session.signOut();

    expect([...phone.storedValues.keys()]).toEqual([]);
    expect(await phone.services.tokenStorage.loadToken()).toBeNull();
  });

  it('cancels the reminders', async () => {
    const phone = await createPhoneWithPendingReadings();

    await phone.session.signOut();

    expect(await phone.services.notifier.listScheduledNotifications()).toEqual([]);
  });

  it('finishes at the next launch if it was interrupted', async () => {
    const phone = await createPhoneWithPendingReadings();
    jest.spyOn(phone.services.storage, 'removeItem').mockRejectedValueOnce(new Error('killed'));
    await phone.session.signOut().catch(() => undefined);

    await phone.restartSession();

    expect([...phone.storedValues.keys()]).toEqual([]);
  });
});

describe('launch', () => {
  it('opens the stored account while offline', async () => {
    const phone = await createPhoneWithPendingReadings();
    phone.services.connectivity.setOnline(false);

    await phone.restartSession();

    expect(phone.getAccount().store.getRecords('glucose')).toHaveLength(5);
  });

  it('asks for sign-in when the token cannot be decrypted', async () => {
    const phone = await createPhoneWithPendingReadings();
    jest.spyOn(phone.services.tokenStorage, 'loadToken').mockRejectedValue(new Error('keystore'));

    await phone.restartSession();

    expect(phone.session.state.getState().status).toBe('signedOut');
  });

  it('ignores a token that outlived a reinstall', async () => {
    const phone = await createPhoneWithPendingReadings();
    phone.storedValues.clear();

    await phone.restartSession();

    expect(phone.session.state.getState().status).toBe('signedOut');
  });

  it('makes a write wait for a slow hydration', async () => {
    const { services } = await createPhoneWithPendingReadings();
    const { getAllKeys } = services.storage;
    services.storage.getAllKeys = () =>
      new Promise((resolve) => setTimeout(() => resolve(getAllKeys()), 500));
    const session = createSession(services);
    void session.restoreSession();

    await session.restoreSession();
    const { store } = session.state.getState().account!;
    await store.saveRecord('glucose', createGlucoseReading(90, -10));

    expect(store.state.getState().outbox.size).toBe(6);
  });
});

describe('sign-in', () => {
  it('does not verify a code again when the profile request fails after it', async () => {
    const { server, session, signIn } = createTestPhone();
    jest.spyOn(server.handlers, 'GET /me').mockReturnValueOnce({ status: 503 });
    await expect(signIn()).rejects.toThrow('503');
    server.handlers['POST /auth/verify'] = () => createErrorReply(400, 'invalid_code');

    await signIn();

    expect(session.state.getState().status).toBe('signedIn');
  });

  it('finishes an interrupted sign-out of another member', async () => {
    const phone = await createPhoneWithPendingReadings();
    jest.spyOn(phone.services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('busy'));
    await expect(phone.session.signOut()).rejects.toThrow('busy');
    phone.server.profile = createProfile({ id: 'member-2' });

    await phone.signIn();

    expect([...phone.storedValues.keys()].filter((key) => key.includes('member-1'))).toEqual([]);
  });

  it('deletes the exported files of a member whose session expired', async () => {
    const phone = await createPhoneWithPendingReadings();
    await refuseToken(phone, 'not_authenticated');
    const deleteFiles = jest.spyOn(phone.services.documentExporter, 'deleteFiles');
    phone.server.profile = createProfile({ id: 'member-2' });

    await phone.signIn();

    expect(deleteFiles).toHaveBeenCalled();
  });
});
