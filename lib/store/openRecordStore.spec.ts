import { createTestPhone, type TestPhone } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';

const DAY_MINUTES = 24 * 60;
const todayReading = createGlucoseReading(100);
const oldReading = createGlucoseReading(120, -200 * DAY_MINUTES);
const JANUARY_KEY = 'v1/member-1/records/glucose/2027-01';

async function createSyncedPhone(glucose = [oldReading, todayReading]) {
  const phone = createTestPhone({ records: { glucose } });
  await phone.signIn();
  await phone.restartSession();
  return phone;
}

function listLoadedIds(phone: TestPhone) {
  return phone
    .getAccount()
    .store.getRecords('glucose')
    .map(({ id }) => id)
    .sort();
}

describe('start-up', () => {
  it('leaves old months on disk', async () => {
    expect(listLoadedIds(await createSyncedPhone())).toEqual([todayReading.id]);
  });

  it('loads the latest record however old it is', async () => {
    expect(listLoadedIds(await createSyncedPhone([oldReading]))).toEqual([oldReading.id]);
  });

  it('loads 20,000 records on request', async () => {
    const readings = Array.from({ length: 20_000 }, (_, index) =>
      createGlucoseReading(100, -index * 120),
    );
    const phone = await createSyncedPhone(readings);

    expect(await phone.getAccount().store.loadAllRecords('glucose')).toHaveLength(20_000);
  });
});

describe('saving', () => {
  it('writes one value', async () => {
    const phone = await createSyncedPhone();
    const setItem = jest.spyOn(phone.services.storage, 'setItem');

    await phone.getAccount().store.saveRecord('glucose', createGlucoseReading(90, -5));

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('keeps a pending record across a restart', async () => {
    const phone = await createSyncedPhone([]);
    await phone.getAccount().store.saveRecord('glucose', todayReading);

    await phone.restartSession();

    expect(phone.getAccount().store.getRecords('glucose')).toEqual([todayReading]);
  });

  it('rejects and shows nothing new when the disk is full', async () => {
    const phone = await createSyncedPhone();
    jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    const save = phone.getAccount().store.saveRecord('glucose', createGlucoseReading(90, -5));

    await expect(save).rejects.toThrow('disk is full');
    expect(listLoadedIds(phone)).toEqual([todayReading.id]);
  });

  it('shows the previous record once the latest is deleted', async () => {
    const phone = await createSyncedPhone();

    await phone.getAccount().store.deleteRecord('glucose', todayReading.id);

    expect(listLoadedIds(phone)).toEqual([oldReading.id]);
  });

  it('leaves one copy on disk after an edit moves a record to another month', async () => {
    const phone = await createSyncedPhone([todayReading]);
    const { store, sync } = phone.getAccount();

    await store.saveRecord('glucose', { ...oldReading, id: todayReading.id });
    await sync.syncNow();

    expect(
      [...phone.storedValues.values()].filter((text) => text.includes(todayReading.id)),
    ).toHaveLength(1);
  });

  it('keeps the identity of other collections’ records', async () => {
    const { store } = (await createSyncedPhone()).getAccount();
    await store.saveRecord('favouriteFoods', { id: 'usda:1', foodId: 'usda:1' });
    const favourites = store.getRecords('favouriteFoods');

    await store.saveRecord('glucose', createGlucoseReading(90, -5));

    expect(store.getRecords('favouriteFoods')).toBe(favourites);
  });
});

describe('a corrupt month', () => {
  async function createCorruptedPhone() {
    const phone = await createSyncedPhone();
    phone.storedValues.set(JANUARY_KEY, '{"value":[{"id"');
    await phone.restartSession();
    return phone;
  }

  it('is reported', async () => {
    const { store } = (await createCorruptedPhone()).getAccount();

    expect(store.state.getState().unreadableNames).toEqual(['records/glucose/2027-01']);
  });

  it('is not overwritten with an empty value', async () => {
    const phone = await createCorruptedPhone();

    await phone.getAccount().store.saveRecord('glucose', createGlucoseReading(90, -5));

    expect(phone.storedValues.get(JANUARY_KEY)).toBe('{"value":[{"id"');
  });

  it('leaves other months intact', async () => {
    expect(listLoadedIds(await createCorruptedPhone())).toEqual([oldReading.id]);
  });

  it('downloads again', async () => {
    const phone = await createCorruptedPhone();

    await phone.getAccount().sync.syncNow();

    expect(listLoadedIds(phone)).toContain(todayReading.id);
  });
});
