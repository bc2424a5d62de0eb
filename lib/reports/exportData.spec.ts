import { parse } from 'papaparse';

import { createTestPhone, type TestPhone } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';
import { createActivity } from '../../test/vitalFactories';
import { exportData } from './exportData';

async function exportRows({ services, getAccount }: TestPhone) {
  await services.documentExporter.shareFile((await exportData(getAccount())).file);
  const [file] = services.documentExporter.listSharedFiles();
  return parse<Record<string, string>>(file.content, { header: true }).data;
}

it('exports records that start-up leaves on disk', async () => {
  const phone = createTestPhone({
    records: { activities: [createActivity(10, 900), createActivity(20, 500)] },
  });
  await phone.signIn();
  await phone.restartSession();

  expect(await exportRows(phone)).toMatchObject([
    { minutes: '10' },
    { minutes: '20' },
    { recordType: 'profile' },
  ]);
});

it('exports a pending record while offline', async () => {
  const phone = createTestPhone();
  const { store } = await phone.signIn();
  phone.services.connectivity.setOnline(false);
  await store.saveRecord('glucose', createGlucoseReading(123));

  expect((await exportRows(phone))[0]).toMatchObject({ recordType: 'glucose', value: '123' });
});

it('exports every page of messages', async () => {
  const pages = [
    { results: [{ text: 'First' }], next: 1 },
    { results: [{ text: 'Second' }], next: null },
  ];
  const phone = createTestPhone({
    handlers: { 'GET /messages': ({ query }) => ({ data: pages[Number(query.since)] }) },
  });
  await phone.signIn();

  expect(await exportRows(phone)).toMatchObject([
    { text: 'First' },
    { text: 'Second' },
    { recordType: 'profile' },
  ]);
});

it('reports that messages are missing when their download fails', async () => {
  const phone = createTestPhone({
    handlers: { 'GET /messages': () => ({ status: 503, data: {} }) },
  });

  expect((await exportData(await phone.signIn())).includesMessages).toBe(false);
});
