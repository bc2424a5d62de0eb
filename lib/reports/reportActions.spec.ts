import { createTestPhone } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';
import { createVital } from '../../test/vitalFactories';
import { getTrailingRange } from '../time/localDate';
import { createReport, loadReportRecords } from './reportActions';

const RANGE = getTrailingRange('2027-01-12', 90);

async function openRestartedAccount(records: Parameters<typeof createTestPhone>[0]) {
  const phone = createTestPhone(records);
  await phone.signIn();
  await phone.restartSession();
  return phone.getAccount();
}

describe('loadReportRecords', () => {
  it('loads months that start-up leaves on disk', async () => {
    const glucose = [createGlucoseReading(100), createGlucoseReading(200, -80 * 24 * 60)];
    const { store } = await openRestartedAccount({ records: { glucose } });

    expect((await loadReportRecords(store, RANGE)).glucose).toHaveLength(2);
  });

  it('loads the HbA1c that preceded a past range', async () => {
    const vitals = [createVital('hba1c', 6.5), createVital('hba1c', 8.1, 400)];
    const { store } = await openRestartedAccount({ records: { vitals } });

    const records = await loadReportRecords(store, getTrailingRange('2026-12-01', 30));

    expect(records.vitals).toContainEqual(expect.objectContaining({ value1: 8.1 }));
  });
});

describe('createReport', () => {
  it('lists a range once however often it is created', async () => {
    const account = await createTestPhone().signIn();

    await createReport(account, RANGE, '');
    await createReport(account, RANGE, 'A new question');

    expect(account.store.getRecords('reports')).toMatchObject([{ questions: 'A new question' }]);
  });
});
