import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createGlucoseReading, getTestInstant } from '../../test/glucoseFactories';
import { listRecheckTimes, submitReading } from '../../test/glucoseScreen';
import { createTestMedication } from '../../test/medicationFactories';
import { pressControl } from '../../test/pressControl';
import { pickDateTime, renderApp } from '../../test/renderApp';

async function logReading(valueText, options = {}) {
  const phone = await renderApp({ route: '/glucose/new', ...options });
  await submitReading(valueText, 'Fasting');
  return phone;
}

it('check 1: shows the low banner for a fasting 65 and schedules the recheck', async () => {
  const phone = await logReading('65');

  expect(screen.getByText('Your blood sugar is low')).toBeOnTheScreen();
  await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([getTestInstant(15)]));
});

it('cancels the recheck notification after a newer reading', async () => {
  const phone = await logReading('65', { isOnline: false });
  await waitFor(async () => expect(await listRecheckTimes(phone)).toHaveLength(1));
  await act(async () => phone.services.clock.setNow(getTestInstant(10)));
  await pressControl('Log my recheck');

  await submitReading('90');

  await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([]));
});

it('dismisses the delivered recheck notification after the recheck', async () => {
  const { services } = await logReading('65');
  await act(async () => services.clock.setNow(getTestInstant(16)));
  await pressControl('Log my recheck');

  await submitReading('90');

  await waitFor(async () =>
    expect(await services.notifier.listDeliveredNotifications()).toEqual([]),
  );
});

it.each([
  ['50', 'Your blood sugar is very low'],
  ['110', 'Your blood sugar is in range'],
  ['131', 'Your blood sugar is high'],
  ['251', 'Your blood sugar is very high'],
])('shows the feedback for a fasting %s', async (valueText, expectedHeadline) => {
  await logReading(valueText);

  expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
});

it('words a low in the past tense once it is back-dated beyond its recheck', async () => {
  const phone = await logReading('65');
  await pressControl('Edit reading');
  await pressControl('Taken at, time');
  await pickDateTime('2027-01-12T09:30');

  await pressControl('Save reading');

  expect(screen.getByText('Your blood sugar was low')).toBeOnTheScreen();
  await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([]));
});

it('warns of a late reminder on a phone with an exact-alarm setting', async () => {
  await logReading('62', {
    prepare: ({ services }) => Object.assign(services.notifier, { hasExactAlarmSetting: true }),
  });

  expect(await screen.findByText(/late/)).toBeOnTheScreen();
});

it('counts down to the recheck', async () => {
  const { services } = await logReading('65');

  await act(async () => services.clock.setNow(getTestInstant(1)));

  expect(screen.getByText('14:00')).toBeOnTheScreen();
});

it('continues the countdown on Today', async () => {
  await logReading('65');

  await pressControl('Back');

  expect(screen).toHavePathname('/');
  expect(screen.getByText('Recheck at 10:15 am')).toBeOnTheScreen();
});

it('shows the emergency call after three rounds', async () => {
  await logReading('66', {
    records: { glucose: [-45, -30, -15].map((minute) => createGlucoseReading(62, minute)) },
  });

  expect(screen.getByRole('button', { name: 'Call 995' })).toBeOnTheScreen();
});

it('shows the bystander steps for a severe low', async () => {
  await logReading('50');

  expect(screen.getByText('Nothing by mouth')).toBeOnTheScreen();
});

it('says glucose and not table sugar with acarbose', async () => {
  await logReading('65', {
    records: { medications: [createTestMedication({ name: 'Acarbose' })] },
  });

  expect(screen.getByText(/not table sugar/)).toBeOnTheScreen();
});

it('stores the cause of a low on the first reading of its episode', async () => {
  const low = createGlucoseReading(62, -15);
  const { getAccount } = await logReading('95', { records: { glucose: [low] } });

  fireEvent.press(screen.getByRole('radio', { name: 'Alcohol' }));

  await waitFor(() =>
    expect(getAccount().store.getRecords('glucose')).toContainEqual(
      expect.objectContaining({ id: low.id, lowCause: 'alcohol' }),
    ),
  );
});

it('words a low that arrived by sync in the past tense and schedules nothing', async () => {
  const low = createGlucoseReading(62, -5);

  const phone = await renderApp({
    route: `/glucose/result?id=${low.id}`,
    records: { glucose: [low] },
  });

  expect(await screen.findByText('Your blood sugar was low')).toBeOnTheScreen();
  expect(await listRecheckTimes(phone)).toEqual([]);
});

it('announces the value, unit, status and time of the latest reading', async () => {
  await renderApp({
    profile: { glucoseUnit: 'mmol' },
    records: { glucose: [createGlucoseReading(61, -170)] },
  });

  expect(
    await screen.findByLabelText('Latest glucose, 3.4 mmol/L, Low, Fasting · 7:10 am'),
  ).toBeOnTheScreen();
});

it('opens the food log for the treatment of a low', async () => {
  await renderApp({ route: '/glucose/new' });
  await submitReading('62');

  await pressControl('Log the sugar I had');

  expect(screen).toHavePathname('/nutrition/log');
});

it('opens the history from the count of the last 7 days', async () => {
  await renderApp({ records: { glucose: [createGlucoseReading(190, -600)] } });
  await pressControl('Log glucose');
  await submitReading('112');

  await pressControl(/1 of 2 readings in range/);

  expect(screen).toHavePathname('/vitals');
});
