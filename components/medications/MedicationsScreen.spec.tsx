import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listDoseOccurrences } from '../../lib/medications/doseOccurrences';
import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  createUnscheduledLog,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { pressControl } from '../../test/pressControl';
import { pickDateTime, renderApp } from '../../test/renderApp';

const metformin = createTestMedication();
const amlodipine = createTestMedication({ id: 'amlodipine', name: 'Amlodipine', doseAmount: 5 });
const glargine = createTestInsulin();
const bolus = createTestInsulin({
  id: 'aspart',
  name: 'NovoRapid',
  kind: 'insulin_bolus',
  doseAmount: 6,
  times: [],
});

async function renderMedications(time, medications, doseLogs = [], route = '/medications') {
  const phone = await renderApp({
    route,
    now: `2027-01-12T${time}:00Z`,
    timeZone: 'UTC',
    records: { medications, doseLogs },
  });
  return { ...phone, listLogs: () => phone.getAccount().store.getRecords('doseLogs') };
}

describe('dose status', () => {
  it.each([
    ['07:59', 'Upcoming'],
    ['09:59', 'Due'],
    ['10:00', 'Missed'],
    ['10:05', 'Missed'],
  ])('check 7: at %s the 08:00 dose shows as %s', async (time, expectedLabel) => {
    await renderMedications(time, [metformin]);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('says once not to double up after missed doses', async () => {
    await renderMedications('10:05', [metformin, amlodipine]);

    expect(
      await screen.findByText(/Do not double up. Ask your pharmacist or doctor/),
    ).toBeOnTheScreen();
  });

  it('shows a recent dose of the same drug beside a missed one', async () => {
    const doseLogs = [createUnscheduledLog(metformin, '2027-01-12T09:30:00Z')];

    await renderMedications('10:05', [metformin], doseLogs);

    expect(await screen.findByText('Last taken at 9:30 am')).toBeOnTheScreen();
  });

  it('does not count the dose of last night as taken today', async () => {
    const doseLogs = [createScheduledLog(listOccurrencesOn(glargine, '2027-01-11')[0])];

    await renderMedications('00:30', [glargine], doseLogs, '/');

    expect(await screen.findByText('0 of 1 taken')).toBeOnTheScreen();
  });

  it('does not count an upcoming dose as one more to mark', async () => {
    const medications = ['Amlodipine', 'Losartan', 'Aspirin'].map((name) =>
      createTestMedication({ id: name, name }),
    );

    await renderMedications(
      '08:05',
      [...medications, createTestMedication({ times: ['20:00'] })],
      [],
      '/',
    );

    expect(await screen.findByText('Today’s doses')).toBeOnTheScreen();
  });

  it('labels adherence as self-reported', async () => {
    const occurrences = listDoseOccurrences([metformin], {
      startDate: '2027-01-01',
      endDate: '2027-01-10',
    });
    await renderMedications(
      '08:05',
      [metformin],
      occurrences.map((dose) => createScheduledLog(dose)),
    );

    expect(await screen.findByText('10 of 11 doses taken')).toBeOnTheScreen();
    expect(screen.getByText(/self-reported/)).toBeOnTheScreen();
  });
});

describe('marking a dose', () => {
  it('takes one tap', async () => {
    const { listLogs } = await renderMedications('08:05', [metformin]);

    await pressControl(/^Mark taken/);

    expect(listLogs()).toMatchObject([
      { id: 'metformin:2027-01-12:08:00', amount: 500, takenAt: '2027-01-12T08:05:00.000Z' },
    ]);
  });

  it('can be undone', async () => {
    await renderMedications('08:05', [metformin]);
    await pressControl(/^Mark taken/);

    await pressControl('Undo');

    expect(await screen.findByText('Due')).toBeOnTheScreen();
  });

  it('does not mark the next row on a double tap', async () => {
    const { listLogs } = await renderMedications('08:05', [metformin, amlodipine]);
    await pressControl(/^Mark taken: Amlodipine/);

    await pressControl(/^Mark taken: Metformin/);

    expect(listLogs()).toHaveLength(1);
  });

  it('marks all due tablets at once and leaves insulin', async () => {
    const { listLogs } = await renderMedications('08:05', [
      metformin,
      amlodipine,
      createTestInsulin({ times: ['08:00'] }),
    ]);

    await pressControl('Mark all due tablets taken');

    expect(listLogs().map(({ medicationId }) => medicationId)).toEqual(['amlodipine', 'metformin']);
  });

  it('marks all due tablets from Today', async () => {
    const { listLogs } = await renderMedications('08:05', [metformin, amlodipine], [], '/');

    await pressControl('Mark all due tablets taken');

    expect(listLogs()).toHaveLength(2);
  });

  it('records a skip', async () => {
    await renderMedications('08:05', [metformin]);

    await pressControl(/^Skip:/);

    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  });

  it('shows a failed write and keeps the dose due', async () => {
    const { services } = await renderMedications('08:05', [metformin]);
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressControl(/^Mark taken/);

    expect(await screen.findByText(/We could not save that/)).toBeOnTheScreen();
    expect(screen.getByText('Due')).toBeOnTheScreen();
  });

  it('requires a time for a missed dose', async () => {
    const { listLogs } = await renderMedications('11:00', [metformin]);
    await pressControl(/^Mark taken:/);

    await pressControl('Mark taken');

    expect(await screen.findByText('Choose when you took it.')).toBeOnTheScreen();
    expect(listLogs()).toEqual([]);
  });

  it.each([
    ['09:15', [{ takenAt: '2027-01-12T09:15:00.000Z' }]],
    ['11:30', []],
  ])('at 11:00, a missed dose taken at %s saves %j', async (time, expectedLogs) => {
    const { listLogs } = await renderMedications('11:00', [metformin]);
    await pressControl(/^Mark taken:/);
    await pressControl('Other', 'radio');
    await pressControl(/^Taken at, time/);
    await pickDateTime(`2027-01-12T${time}`);

    await pressControl('Mark taken');

    expect(listLogs()).toMatchObject(expectedLogs);
  });

  it('closes the sheet when another phone marks the dose', async () => {
    const { server, getAccount } = await renderMedications('11:00', [metformin]);
    await pressControl(/^Mark taken:/);
    server.table.addRecords({
      doseLogs: [createScheduledLog(listOccurrencesOn(metformin, '2027-01-12')[0])],
    });

    await act(() => getAccount().sync.syncNow());

    expect(screen.queryByText('When did you take it?')).toBeNull();
  });

  it('corrects an earlier day from the history', async () => {
    const medication = createTestMedication({ addedAt: '2027-01-11T06:00:00Z' });
    const { listLogs } = await renderMedications('07:00', [medication], [], '/medications/history');
    await pressControl(/Missed/);
    await pressControl('On time', 'radio');

    await pressControl('Mark taken');

    expect(listLogs()).toMatchObject([
      { localDate: '2027-01-11', takenAt: '2027-01-11T08:00:00.000Z' },
    ]);
  });
});

describe('insulin', () => {
  async function submitBolus(amountText) {
    await pressControl('Log dose: NovoRapid');
    fireEvent.changeText(screen.getByLabelText('Amount you took'), amountText);
    await pressControl('Mark taken');
  }

  it('shows when it was last taken', async () => {
    await renderMedications(
      '12:00',
      [bolus],
      [createUnscheduledLog(bolus, '2027-01-11T21:05:00Z')],
    );

    expect(await screen.findByText('Last taken yesterday at 9:05 pm')).toBeOnTheScreen();
  });

  it('adds an unscheduled dose to the daily total', async () => {
    await renderMedications(
      '12:00',
      [bolus],
      [createUnscheduledLog(bolus, '2027-01-12T07:00:00Z')],
    );

    await submitBolus('4,5');

    expect(await screen.findByLabelText('10.5 units Mealtime today')).toBeOnTheScreen();
  });

  it('counts a dose taken after midnight in the total of that day', async () => {
    const [occurrence] = listOccurrencesOn(glargine, '2027-01-11');

    await renderMedications(
      '08:00',
      [glargine],
      [createScheduledLog(occurrence, '2027-01-12T00:20:00Z')],
    );

    expect(await screen.findByLabelText('10 units Basal today')).toBeOnTheScreen();
  });

  it('shows the unmarked basal dose of last night on Today', async () => {
    await renderMedications('08:00', [glargine], [], '/');

    expect(
      await screen.findByRole('button', { name: /Yesterday, 9:00\spm, Missed/ }),
    ).toBeOnTheScreen();
  });

  it.each(['0.4', '101'])('refuses %s units', async (amountText) => {
    const { listLogs } = await renderMedications('12:00', [bolus]);

    await submitBolus(amountText);

    expect(await screen.findByText(/from 0.5 to 100 units/)).toBeOnTheScreen();
    expect(listLogs()).toEqual([]);
  });

  it('records a doubled amount after confirmation', async () => {
    const { listLogs } = await renderMedications('12:00', [bolus]);
    await submitBolus('12');

    await pressControl('Yes, record it');

    expect(listLogs()).toMatchObject([{ amount: 12 }]);
  });

  it('records no second entry when the member goes back', async () => {
    const { listLogs } = await renderMedications(
      '12:00',
      [bolus],
      [createUnscheduledLog(bolus, '2027-01-12T11:30:00Z')],
    );
    await submitBolus('6');
    expect(await screen.findByText('Already taken at 11:30 am')).toBeOnTheScreen();

    await pressControl('Go back');

    expect(listLogs()).toHaveLength(1);
  });

  it('counts an unscheduled dose as the nearby scheduled one', async () => {
    const { listLogs } = await renderMedications('19:00', [glargine]);
    await pressControl('Log dose: Insulin glargine');
    expect(screen.getByRole('checkbox', { name: /scheduled dose: 9:00 pm/ })).toBeChecked();
    fireEvent.changeText(screen.getByLabelText('Amount you took'), '10');

    await pressControl('Mark taken');

    expect(listLogs()).toMatchObject([{ id: 'glargine:2027-01-12:21:00' }]);
  });

  it('warns on a due dose after a recent one', async () => {
    await renderMedications(
      '21:05',
      [glargine],
      [createUnscheduledLog(glargine, '2027-01-12T19:00:00Z')],
    );

    expect(await screen.findByText(/That is close to this dose/)).toBeOnTheScreen();
  });

  it('shows the last injection site', async () => {
    await renderMedications(
      '12:00',
      [bolus],
      [{ ...createUnscheduledLog(bolus, '2027-01-11T19:00:00Z'), injectionSite: 'thigh_left' }],
    );

    await pressControl('Log dose: NovoRapid');

    expect(screen.getByText('Last time: left thigh')).toBeOnTheScreen();
  });
});

describe('a weekly injection due on Friday', () => {
  const ozempic = createTestMedication({
    id: 'ozempic',
    name: 'Ozempic',
    kind: 'other',
    doseAmount: 0.5,
    weekdays: [5],
  });
  const earlyLog = createScheduledLog(
    listOccurrencesOn(ozempic, '2027-01-15')[0],
    '2027-01-12T09:00:00Z',
  );

  it.each([
    ['unmarked', [], 'Next on Fri 15 January at 8:00 am'],
    ['taken early', [earlyLog], 'Next on Fri 22 January at 8:00 am'],
  ])('shows its next dose when %s', async (_, doseLogs, expectedText) => {
    await renderMedications('12:00', [ozempic], doseLogs);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a dose taken three days early as the last one', async () => {
    await renderMedications('12:00', [ozempic], [earlyLog], '/medications/log');

    expect(await screen.findByText('Last taken at 9:00 am')).toBeOnTheScreen();
  });
});
