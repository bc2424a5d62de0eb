import { createTestPhone, type PhoneOptions } from '../../test/createTestPhone';
import { createVital } from '../../test/vitalFactories';
import { enableStepCounting, STEP_SYNC_STATUS, syncSteps } from './syncSteps';

async function createCountingPhone(options?: PhoneOptions) {
  const phone = createTestPhone(options);
  const account = await phone.signIn();
  const { stepCounter, clock } = phone.services;
  stepCounter.setPermissionStatus('granted');
  const getCountsByDate = () =>
    Object.fromEntries(
      account.store.getRecords('vitals').map((vital) => [vital.localDate, vital.value1]),
    );
  return { account, stepCounter, clock, getCountsByDate };
}

describe('syncSteps', () => {
  it('keeps one record for the day over repeated syncs', async () => {
    const { account, stepCounter } = await createCountingPhone();
    stepCounter.setStepCount(4000);
    await syncSteps(account);

    stepCounter.setStepCount(4200);
    await Promise.all([syncSteps(account), syncSteps(account)]);

    expect(account.store.getRecords('vitals')).toMatchObject([
      { id: 'steps:2027-01-12', value1: 4200, source: 'device' },
    ]);
  });

  it('back-fills seven days and leaves days without data as gaps', async () => {
    const { account, stepCounter, getCountsByDate } = await createCountingPhone();
    stepCounter.setStepCount(100, '2027-01-05');
    stepCounter.setStepCount(6000, '2027-01-06');
    stepCounter.setStepCount(8000, '2027-01-11');

    await syncSteps(account);

    expect(getCountsByDate()).toEqual({ '2027-01-06': 6000, '2027-01-11': 8000 });
  });

  it('queries 23 hours on the day that daylight saving starts', async () => {
    const { account, stepCounter } = await createCountingPhone({
      now: '2027-03-14T20:00:00Z',
      timeZone: 'America/New_York',
    });
    const countSteps = jest.spyOn(stepCounter, 'countSteps');

    await syncSteps(account);

    expect(countSteps).toHaveBeenLastCalledWith(
      new Date('2027-03-14T05:00:00Z'),
      new Date('2027-03-15T04:00:00Z'),
    );
  });

  it("keeps a second phone's greater count", async () => {
    const { account, stepCounter, getCountsByDate } = await createCountingPhone({
      records: { vitals: [createVital('steps', 9000)] },
    });
    stepCounter.setStepCount(200);

    await syncSteps(account);

    expect(getCountsByDate()).toEqual({ '2027-01-12': 9000 });
  });

  it('keeps a manual entry', async () => {
    const vitals = [createVital('steps', 3000, 0, { source: 'manual' })];
    const { account, stepCounter, getCountsByDate } = await createCountingPhone({
      records: { vitals },
    });
    stepCounter.setStepCount(9000);

    await syncSteps(account);

    expect(getCountsByDate()).toEqual({ '2027-01-12': 3000 });
  });

  it('restores the device count after a manual entry is deleted', async () => {
    const vitals = [createVital('steps', 3000, 0, { source: 'manual' })];
    const { account, stepCounter, getCountsByDate } = await createCountingPhone({
      records: { vitals },
    });
    stepCounter.setStepCount(9000);
    await syncSteps(account);
    await account.store.deleteRecord('vitals', 'steps:2027-01-12');
    await account.sync.syncNow();

    await syncSteps(account);

    expect(getCountsByDate()).toEqual({ '2027-01-12': 9000 });
  });

  it('keeps an unsent deletion, without which the server would keep the manual entry', async () => {
    const vitals = [createVital('steps', 3000, 0, { source: 'manual' })];
    const { account, stepCounter } = await createCountingPhone({ records: { vitals } });
    stepCounter.setStepCount(9000);
    await account.store.deleteRecord('vitals', 'steps:2027-01-12');

    await syncSteps(account);

    expect([...account.store.state.getState().outbox.values()]).toMatchObject([
      { data: undefined },
    ]);
  });

  it('resolves when the status cannot be stored', async () => {
    const { account } = await createCountingPhone();
    await account.storage.close();

    await expect(syncSteps(account)).resolves.toBeUndefined();
  });

  it('does not restore a deleted device count', async () => {
    const { account, stepCounter, getCountsByDate } = await createCountingPhone();
    stepCounter.setStepCount(8000, '2027-01-11');
    await syncSteps(account);
    await account.store.deleteRecord('vitals', 'steps:2027-01-11');

    await syncSteps(account);

    expect(getCountsByDate()).toEqual({});
  });

  it('does not recount a finished day in another time zone', async () => {
    const { account, stepCounter, clock, getCountsByDate } = await createCountingPhone({
      records: { vitals: [createVital('steps', 5000, 2)] },
    });
    clock.setTimeZone('Europe/London');
    stepCounter.setStepCount(8000, '2027-01-10');

    await syncSteps(account);

    expect(getCountsByDate()).toEqual({ '2027-01-10': 5000 });
  });

  it("caps a count at the server's limit", async () => {
    const { account, stepCounter, getCountsByDate } = await createCountingPhone();
    stepCounter.setStepCount(250_000);

    await syncSteps(account);

    expect(getCountsByDate()).toEqual({ '2027-01-12': 100_000 });
  });

  it.each(['denied', 'undetermined', 'unavailable'] as const)(
    'stores nothing while the permission is %s',
    async (status) => {
      const { account, stepCounter, getCountsByDate } = await createCountingPhone();
      stepCounter.setStepCount(4000);
      stepCounter.setPermissionStatus(status);

      await syncSteps(account);

      expect(getCountsByDate()).toEqual({});
    },
  );

  it('stores nothing for a coach', async () => {
    const { account, stepCounter, getCountsByDate } = await createCountingPhone({
      profile: { role: 'coach' },
    });
    stepCounter.setStepCount(4000);

    await syncSteps(account);

    expect(getCountsByDate()).toEqual({});
  });

  it('records a failed query in the status', async () => {
    const { account, stepCounter } = await createCountingPhone();
    jest.spyOn(stepCounter, 'countSteps').mockRejectedValue(new Error('Query failed'));

    await syncSteps(account);

    expect(account.localState.getValue(STEP_SYNC_STATUS)).toEqual({
      permission: 'granted',
      hasFailed: true,
    });
  });
});

describe('enableStepCounting', () => {
  it('opens the settings after a denial that Health Connect reports as undetermined', async () => {
    const { account, stepCounter } = await createCountingPhone();
    stepCounter.setPermissionStatus('undetermined');
    jest.spyOn(stepCounter, 'requestPermission').mockResolvedValue('denied');
    const openSettings = jest.spyOn(stepCounter, 'openSettings');
    await enableStepCounting(account);

    await enableStepCounting(account);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
