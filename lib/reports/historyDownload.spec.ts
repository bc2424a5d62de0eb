import { VALID_CODE } from '../../test/createFakeServer';
import { createTestPhone } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';

import { exportData } from './exportData';
import { printReport } from './reportActions';

const range = { startDate: '2026-12-14', endDate: '2027-01-12' };

async function signInWithoutSync() {
  const glucose = [createGlucoseReading(110, 0, { note: 'from the old phone' })];
  const phone = createTestPhone({ records: { glucose } });
  await phone.session.signIn(phone.server.profile.email, VALID_CODE);
  return { account: phone.getAccount(), ...phone.services };
}

it('downloads the history before it prints a report', async () => {
  const { account, documentExporter } = await signInWithoutSync();
  const createPdf = jest.spyOn(documentExporter, 'createPdf');

  await printReport(account, range, '');

  expect(createPdf.mock.lastCall?.[1]).toContain('from the old phone');
});

it('downloads the history before it exports', async () => {
  const { account, documentExporter } = await signInWithoutSync();
  const createCsv = jest.spyOn(documentExporter, 'createCsv');

  await exportData(account);

  expect(createCsv.mock.lastCall?.[1]).toContain('from the old phone');
});

it('tells the doctor that doses may count as missed when it cannot download', async () => {
  const { account, connectivity, documentExporter } = await signInWithoutSync();
  const createPdf = jest.spyOn(documentExporter, 'createPdf');
  connectivity.setOnline(false);

  await printReport(account, range, '');

  expect(createPdf.mock.lastCall?.[1]).toContain('count as missed');
});
