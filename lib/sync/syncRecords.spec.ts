import { createErrorReply } from '../../test/createFakeServer';
import { createTestPhone, type PhoneOptions } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';
import { createTestInsulin } from '../../test/medicationFactories';
import type { RecordStore } from '../store/RecordStore';

import { getRetryDelayMs } from './createSyncController';

const reading = createGlucoseReading(100);

async function signIn(options?: PhoneOptions) {
  const phone = createTestPhone(options);
  return { ...phone, ...(await phone.signIn()), services: phone.services };
}

const listEntries = (store: RecordStore) => [...store.state.getState().outbox.values()];

describe('push', () => {
  it('keeps an edit that is made during the request', async () => {
    const { server, store, sync } = await signIn();
    const pushHandler = server.handlers['POST /sync'];
    server.handlers['POST /sync'] = async (request) => {
      server.handlers['POST /sync'] = pushHandler;
      await store.saveRecord('glucose', { ...reading, valueMgdl: 110 });
      return pushHandler(request);
    };
    await store.saveRecord('glucose', reading);

    await sync.syncNow();

    expect(server.table.listRecords('glucose')).toMatchObject([{ valueMgdl: 110 }]);
  });

  it('sends at most 500 operations a request', async () => {
    const { server, store, sync } = await signIn();
    await Promise.all(
      Array.from({ length: 501 }, (_, index) =>
        store.saveRecord('glucose', createGlucoseReading(100, -index)),
      ),
    );

    await sync.syncNow();

    const batches = server.requests.flatMap(({ body }) => body?.operations?.length ?? []);
    expect(batches).toEqual([500, 1]);
  });

  it('holds back only the refused record', async () => {
    const { server, store, sync } = await signIn();
    server.table.getRefusal = ({ id }) => (id === reading.id ? 'Not allowed.' : undefined);
    await store.saveRecord('glucose', reading);
    await store.saveRecord('glucose', createGlucoseReading(90, -5));

    await sync.syncNow();

    expect(listEntries(store)).toMatchObject([
      { id: reading.id, refusal: { message: 'Not allowed.' } },
    ]);
  });

  it.each([408, 429, 500, 503])('keeps a record pending after status %d', async (status) => {
    const { server, store, sync } = await signIn();
    server.handlers['POST /sync'] = () => createErrorReply(status, 'error');
    await store.saveRecord('glucose', reading);

    await sync.syncNow();

    expect(listEntries(store).map(({ refusal }) => refusal)).toEqual([undefined]);
  });
});

describe('a medication changed on another phone', () => {
  const insulin = createTestInsulin();

  async function createConflict() {
    const phone = await signIn({ records: { medications: [insulin] } });
    phone.server.table.addRecords({ medications: [{ ...insulin, doseAmount: 12 }] });
    await phone.store.saveRecord('medications', { ...insulin, name: 'Lantus' });
    await phone.sync.syncNow();
    return phone;
  }

  it('is refused as a conflict', async () => {
    const { store } = await createConflict();

    expect(listEntries(store)).toMatchObject([{ refusal: { code: 'conflict' } }]);
  });

  it('takes this phone’s version after a retry', async () => {
    const { server, store, sync } = await createConflict();

    await store.retryOperation(listEntries(store)[0]);
    await sync.syncNow();

    expect(server.table.listRecords('medications')).toMatchObject([{ name: 'Lantus' }]);
  });

  it('shows the other phone’s version after a discard', async () => {
    const { store } = await createConflict();

    await store.discardOperation(listEntries(store)[0]);

    expect(store.getRecords('medications')).toMatchObject([{ doseAmount: 12 }]);
  });

  it('is a conflict when it arrives while the edit form is open', async () => {
    const { server, store, sync } = await signIn({ records: { medications: [insulin] } });
    const baseVersion = store.getRecordVersion('medications', insulin.id);
    server.table.addRecords({ medications: [{ ...insulin, doseAmount: 12 }] });
    await sync.syncNow();

    await store.saveRecord('medications', { ...insulin, name: 'Lantus' }, { baseVersion });
    await sync.syncNow();

    expect(server.table.listRecords('medications')).toMatchObject([{ doseAmount: 12 }]);
  });
});

describe('a new phone', () => {
  it('has its recent records before the second page of history', async () => {
    const glucose = [-3, -2, -1, 0].map((minuteOffset) => createGlucoseReading(100, minuteOffset));
    const phone = createTestPhone({ records: { glucose } });
    phone.server.table.pageSize = 1;
    const pullHandler = phone.server.handlers['GET /sync'];
    phone.server.handlers['GET /sync'] = (request) =>
      request.query.cursor ? { status: 503 } : pullHandler(request);

    const { store } = await phone.signIn();

    expect(store.state.getState().position).toMatchObject({
      hasRecentRecords: true,
      hasFullHistory: false,
    });
    expect(store.getRecords('glucose')).toContainEqual(expect.objectContaining({ id: reading.id }));
  });
});

describe('after a database restore', () => {
  it('uploads a record that the backup lacks', async () => {
    const { server, store, sync } = await signIn();
    const restoreBackup = server.table.createBackup();
    await store.saveRecord('glucose', reading);
    await sync.syncNow();
    restoreBackup();

    await sync.syncNow();

    expect(server.table.listRecords('glucose')).toEqual([reading]);
  });

  it('deletes a record that the backup brought back', async () => {
    const { server, store, sync } = await signIn({ records: { glucose: [reading] } });
    const restoreBackup = server.table.createBackup();
    await store.deleteRecord('glucose', reading.id);
    await sync.syncNow();
    restoreBackup();

    await sync.syncNow();

    expect(server.table.listRecords('glucose')).toEqual([]);
  });
});

describe('the profile', () => {
  it('keeps a coach’s target that was set while another field was edited offline', async () => {
    const { profileStore, server, sync } = await signIn();
    await profileStore.updateProfile({ weightUnit: 'lb' });
    server.profile.stepGoal = 9000;

    await sync.syncNow();

    expect(profileStore.getProfile()).toMatchObject({ weightUnit: 'lb', stepGoal: 9000 });
  });

  it('uploads the other fields when one is refused', async () => {
    const { profileStore, server, sync } = await signIn();
    const patchHandler = server.handlers['PATCH /me'];
    server.handlers['PATCH /me'] = (request) =>
      request.body.stepGoal
        ? createErrorReply(400, 'invalid', 'Invalid', { stepGoal: 'Too low.' })
        : patchHandler(request);
    await profileStore.updateProfile({ weightUnit: 'lb', stepGoal: 1 });

    await sync.syncNow();

    expect(profileStore.state.getState()).toMatchObject({
      profile: { weightUnit: 'lb', stepGoal: 7000 },
      refusalMessage: 'Too low.',
    });
  });
});

describe('retries', () => {
  it.each([
    [1, 0, 1000],
    [1, 1, 2000],
    [4, 1, 16_000],
    [50, 1, 300_000],
  ])('after %d failures with jitter %d wait %d ms', (failureCount, jitter, expectedDelayMs) => {
    expect(getRetryDelayMs(failureCount, jitter)).toBe(expectedDelayMs);
  });

  it('upload a pending record once the server recovers', async () => {
    jest.useFakeTimers();
    const { server, store, sync } = await signIn();
    server.isReachable = () => false;
    sync.start();
    await store.saveRecord('glucose', reading);
    await jest.advanceTimersByTimeAsync(0);
    server.isReachable = () => true;

    await jest.advanceTimersByTimeAsync(4000);

    sync.stop();
    jest.useRealTimers();
    expect(server.table.listRecords('glucose')).toEqual([reading]);
  });
});
