import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { syncSteps } from '../../lib/vitals/syncSteps';
import type { TestPhone } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';
import { pressButton } from '../../test/pressButton';
import { pressButtonTwice } from '../../test/pressButtonTwice';
import { pickDateTime, renderApp } from '../../test/renderApp';
import { createVital } from '../../test/vitalFactories';

const WEIGHT_FORM = '/vitals/new?type=weight';

async function saveFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressButton('Save');
}

function savePressure(systolic: string, diastolic: string) {
  return saveFields({ 'Top number (systolic)': systolic, 'Bottom number (diastolic)': diastolic });
}

function listVitals(phone: TestPhone) {
  return phone.getAccount().store.getRecords('vitals');
}

describe('weight', () => {
  it('check 4: shows 50% to a goal of 93.0 kg after logging 96.5 kg', async () => {
    await renderApp();
    await pressButton('Log weight');

    await saveFields({ 'Your weight': '96.5' });
    await pressButton('Done');

    expect(await screen.findByLabelText('Weight goal: 50%, to 93.0 kg')).toBeOnTheScreen();
  });

  it('check 10: shows a pending badge for a weight logged offline', async () => {
    await renderApp({ route: '/vitals?tab=weight', isOnline: false });
    await pressButton('Add');

    await saveFields({ 'Your weight': '99.5' });

    expect(await screen.findByLabelText('99.5 kg, Today · 10:00 am, Pending')).toBeOnTheScreen();
  });

  it('check 10: uploads the weight when the connection returns', async () => {
    const { services, server } = await renderApp({ route: WEIGHT_FORM, isOnline: false });
    await saveFields({ 'Your weight': '99.5' });

    await act(async () => services.connectivity.setOnline(true));

    await waitFor(() =>
      expect(server.table.listRecords('vitals')).toMatchObject([{ value1: 99.5 }]),
    );
  });

  it('states the range in pounds and saves nothing', async () => {
    const phone = await renderApp({ route: WEIGHT_FORM, profile: { weightUnit: 'lb' } });

    await saveFields({ 'Your weight': '700' });

    expect(screen.getByText(/from 66.2 to 661.3 lb/)).toBeOnTheScreen();
    expect(listVitals(phone)).toEqual([]);
  });

  it('saves nothing when a change of over 10% is withdrawn', async () => {
    const phone = await renderApp({ route: WEIGHT_FORM });
    await saveFields({ 'Your weight': '69' });

    await pressButton('Change it');

    expect(listVitals(phone)).toEqual([]);
  });

  it('saves a change of over 10% once it is confirmed', async () => {
    const phone = await renderApp({ route: WEIGHT_FORM });
    await saveFields({ 'Your weight': '112' });

    await pressButton('Yes, save it');

    expect(listVitals(phone)).toMatchObject([{ value1: 112 }]);
  });

  it('changes no field when a record is saved unchanged in another unit and zone', async () => {
    const weight = createVital('weight', 96.5, 1, { id: 'original' });
    const phone = await renderApp({
      route: '/vitals/original',
      profile: { weightUnit: 'lb' },
      timeZone: 'America/Los_Angeles',
      records: { vitals: [weight] },
    });

    await saveFields({});

    expect(await screen.findByText('Saved 212.7 lb')).toBeOnTheScreen();
    expect(listVitals(phone)).toMatchObject([weight]);
  });

  it('keeps the date and offset when the time is corrected after travel', async () => {
    const phone = await renderApp({
      route: '/vitals/original',
      timeZone: 'America/Los_Angeles',
      records: { vitals: [createVital('weight', 96.5, 1, { id: 'original' })] },
    });
    await pressButton(/When, time/);
    await pickDateTime('2027-01-11T07:30');

    await saveFields({});

    expect(listVitals(phone)).toMatchObject([
      { recordedAt: '2027-01-10T23:30:00.000Z', localDate: '2027-01-11', utcOffsetMinutes: 480 },
    ]);
  });

  it('saves one record on a double tap', async () => {
    const phone = await renderApp({ route: WEIGHT_FORM });
    fireEvent.changeText(await screen.findByLabelText('Your weight'), '99.5');

    await pressButtonTwice('Save');

    expect(listVitals(phone)).toHaveLength(1);
  });

  it('moves the start weight with a correction of the onboarding weigh-in', async () => {
    const { getAccount } = await renderApp({
      route: '/vitals/weight:start',
      records: { vitals: [createVital('weight', 100, 1, { id: 'weight:start' })] },
    });

    await saveFields({ 'Your weight': '91' });

    expect(getAccount().profileStore.getProfile().startWeightKg).toBe(91);
  });

  it('refuses a time in the future', async () => {
    await renderApp({ route: WEIGHT_FORM });
    await pressButton(/When, time/);
    await pickDateTime('2027-01-12T18:00');

    await saveFields({ 'Your weight': '99' });

    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
  });

  it('keeps the typed text and shows an error when storage fails', async () => {
    const phone = await renderApp({ route: WEIGHT_FORM });
    jest.spyOn(phone.getAccount().store, 'saveRecord').mockRejectedValue(new Error('Disk full'));

    await saveFields({ 'Your weight': '99.5' });

    expect(screen.getByText(/could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('99.5');
  });

  it('celebrates a new milestone', async () => {
    await renderApp({ route: WEIGHT_FORM, records: { vitals: [createVital('weight', 95.4, 3)] } });

    await saveFields({ 'Your weight': '94.9' });

    expect(await screen.findByText('You are 5% lighter')).toBeOnTheScreen();
  });

  it('does not celebrate a milestone that an unloaded month had reached', async () => {
    await renderApp({
      route: WEIGHT_FORM,
      profile: { enrolment: { startDate: '2026-09-01', currentWeek: 16 } },
      records: { vitals: [createVital('weight', 94.8, 90), createVital('weight', 95.4, 3)] },
      prepare: (phone) => phone.restartSession(),
    });

    await saveFields({ 'Your weight': '94.9' });

    expect(await screen.findByText('Saved 94.9 kg')).toBeOnTheScreen();
  });

  it('does not celebrate a loss beside a very high reading', async () => {
    await renderApp({
      route: WEIGHT_FORM,
      records: { glucose: [createGlucoseReading(290, -600)] },
    });

    await saveFields({ 'Your weight': '94.9' });

    expect(await screen.findByText('Saved 94.9 kg')).toBeOnTheScreen();
    expect(screen.queryByText(/lighter/)).toBeNull();
  });
});

describe('blood pressure', () => {
  const route = '/vitals/new?type=bp';

  it('saves nothing when the numbers are swapped', async () => {
    const phone = await renderApp({ route });

    await savePressure('80', '120');

    expect(screen.getByText(/smaller than the top number/)).toBeOnTheScreen();
    expect(listVitals(phone)).toEqual([]);
  });

  it("shows the crisis guidance with the country's emergency number", async () => {
    await renderApp({ route });

    await savePressure('180', '95');

    expect(await screen.findByText('Your blood pressure is very high')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 995' })).toBeOnTheScreen();
  });

  it('saves the repeat reading as a second record', async () => {
    const phone = await renderApp({ route });
    await savePressure('184', '95');
    await pressButton('Log my repeat reading');

    await savePressure('150', '90');

    expect(listVitals(phone).map(({ value1 }) => value1)).toEqual([184, 150]);
  });

  it('advises getting help for a value above the input limit', async () => {
    await renderApp({ route });

    await savePressure('270', '130');

    expect(screen.getByText(/get medical help straight away/)).toBeOnTheScreen();
  });
});

it('stores an HbA1c typed in mmol/mol as percent', async () => {
  const phone = await renderApp({
    route: '/vitals/new?type=hba1c',
    profile: { hba1cUnit: 'mmolmol' },
  });

  await saveFields({ 'Your HbA1c result': '48' });

  expect(listVitals(phone)).toMatchObject([{ value1: expect.closeTo(6.54, 2) }]);
});

it("replaces the day's device count with typed steps", async () => {
  const phone = await renderApp({
    route: '/vitals/new?type=steps',
    records: { vitals: [createVital('steps', 9000)] },
  });

  await saveFields({ 'Total for the day': '7,000' });

  expect(listVitals(phone)).toMatchObject([{ value1: 7000, source: 'manual' }]);
});

it('says that a missing record has been deleted', async () => {
  await renderApp({ route: '/vitals/missing' });

  expect(await screen.findByText('This entry has been deleted.')).toBeOnTheScreen();
});

describe('activity', () => {
  const route = '/vitals/activity';

  it('saves one record on a double tap', async () => {
    const { getAccount } = await renderApp({ route });

    await pressButtonTwice('Save');

    expect(getAccount().store.getRecords('activities')).toHaveLength(1);
  });

  it('warns of lows for a member who is starting insulin and has listed none', async () => {
    await renderApp({ route, profile: { condition: 'insulin_start' } });

    expect(await screen.findByText(/can cause a low/)).toBeOnTheScreen();
  });
});

it('restores the device count when a manual total is deleted before the next step sync', async () => {
  const { getAccount } = await renderApp({
    route: '/vitals/new?type=steps',
    prepare: ({ services }) => {
      services.stepCounter.setPermissionStatus('granted');
      services.stepCounter.setStepCount(9000);
    },
  });
  const account = getAccount();
  await saveFields({ 'Total for the day': '300' });
  await act(() => account.store.deleteRecord('vitals', 'steps:2027-01-12'));
  await act(() => account.sync.syncNow());

  await act(() => syncSteps(account));

  expect(account.store.getRecords('vitals')).toMatchObject([{ value1: 9000 }]);
});

it('takes an HbA1c result in the unit chosen on the form', async () => {
  await renderApp({ route: '/vitals/new?type=hba1c' });
  fireEvent.press(await screen.findByRole('radio', { name: 'mmol/mol' }));

  await saveFields({ 'Your HbA1c result': '43' });

  expect(await screen.findByText('Saved 43 mmol/mol')).toBeOnTheScreen();
});
