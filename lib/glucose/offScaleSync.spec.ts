import { createTestPhone } from '../../test/createTestPhone';
import snapshot from '../../test/fixtures/phone-storage-v1.json';
import { createGlucoseReading, createOffScaleReading } from '../../test/glucoseFactories';

import { getActiveLow, saveGlucoseReading } from './glucoseActions';

const USER_ID = 'daaba091-9a0e-4462-ab28-ec7c4ec2f27e';
const SNAPSHOT_EPOCH = '11ba0708c5104ef78f96104e20efdba2';

/** Opens a phone that stored its records and cursor before `offScaleReadings` existed. */
async function openFormatV1Phone() {
  const phone = createTestPhone({ profile: { id: USER_ID } });
  phone.server.table.epoch = SNAPSHOT_EPOCH;
  Object.entries(snapshot).forEach(([key, value]) => phone.storedValues.set(key, value));
  await phone.services.tokenStorage.saveToken('token');
  await phone.restartSession();
  return phone;
}

it('downloads a LO from the stored cursor of a format v1 phone', async () => {
  const phone = await openFormatV1Phone();
  phone.server.table.addRecords({ offScaleReadings: [createOffScaleReading('lo')] });

  await phone.getAccount().sync.syncNow();

  expect(
    phone.server.requests.find(({ path, method }) => path === '/sync' && method === 'GET').query,
  ).toEqual({ cursor: `${SNAPSHOT_EPOCH}.14` });
  expect(phone.getAccount().store.getRecords('offScaleReadings')).toMatchObject([
    { display: 'lo' },
  ]);
});

it('uploads a LO that a format v1 phone saved offline before a restart', async () => {
  const phone = await openFormatV1Phone();
  const { connectivity, clock } = phone.services;
  connectivity.setOnline(false);
  await saveGlucoseReading(phone.getAccount(), {
    id: 'lo',
    display: 'lo',
    note: '',
    takenAt: clock.getNow(),
  });
  await phone.restartSession();
  connectivity.setOnline(true);

  await phone.getAccount().sync.syncNow();

  expect(phone.server.table.listRecords('offScaleReadings')).toMatchObject([{ display: 'lo' }]);
});

it('starts no low flow for a LO from another phone', async () => {
  const phone = createTestPhone({ records: { offScaleReadings: [createOffScaleReading('lo')] } });

  expect(getActiveLow(await phone.signIn())).toBeNull();
});

it('ends the low flow when a later reading arrives from another phone', async () => {
  const phone = createTestPhone();
  const account = await phone.signIn();
  await saveGlucoseReading(account, {
    id: 'lo',
    display: 'lo',
    note: '',
    takenAt: phone.services.clock.getNow(),
  });
  phone.server.table.addRecords({ glucose: [createGlucoseReading(95, 2)] });

  await account.sync.syncNow();

  expect(getActiveLow(account)).toBeNull();
});
