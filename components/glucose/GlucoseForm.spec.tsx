import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createGlucoseReading, getTestInstant } from '../../test/glucoseFactories';
import { submitReading } from '../../test/glucoseScreen';
import { pressControl } from '../../test/pressControl';
import { pickDateTime, renderApp } from '../../test/renderApp';

const VALUE_LABEL = 'The number on your meter';

it('saves a reading from Today with its digits and two taps', async () => {
  const { getAccount } = await renderApp();

  await pressControl('Log glucose');
  await submitReading('112');

  expect(getAccount().store.getRecords('glucose')).toMatchObject([{ valueMgdl: 112 }]);
});

it('check 2: stores 7.0 mmol/L as 126 mg/dL and shows it in range', async () => {
  const { getAccount } = await renderApp({
    route: '/glucose/new',
    profile: { glucoseUnit: 'mmol' },
  });

  await submitReading('7.0', 'Fasting');

  expect(await screen.findByText('Your blood sugar is in range')).toBeOnTheScreen();
  expect(getAccount().store.getRecords('glucose')).toMatchObject([
    { valueMgdl: 126, feedback: 'in_range' },
  ]);
});

it('check 3: refuses 700, keeps the text and saves nothing', async () => {
  const { getAccount } = await renderApp({ route: '/glucose/new' });

  await submitReading('700');

  expect(
    screen.getByText('That looks too high. Enter a number from 20 to 600 mg/dL.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(VALUE_LABEL)).toHaveDisplayValue('700');
  expect(getAccount().store.getRecords('glucose')).toEqual([]);
});

it('check 10: marks an offline reading as pending until it syncs', async () => {
  const { services } = await renderApp({ route: '/glucose/new', isOnline: false });
  await submitReading('112');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await act(async () => services.connectivity.setOnline(true));

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
});

it('gives very-high advice with an entry above the range', async () => {
  await renderApp({ route: '/glucose/new' });

  await submitReading('700');

  expect(screen.getByText(/contact your doctor now/)).toBeOnTheScreen();
});

it('opens the urgent advice for HI', async () => {
  await renderApp({ route: '/glucose/new' });

  await pressControl('My meter says HI');

  expect(screen.getByText('Contact your doctor now')).toBeOnTheScreen();
});

it('preselects fasting early in the morning', async () => {
  await renderApp({ route: '/glucose/new', now: getTestInstant(-180).toISOString() });

  expect(screen.getByRole('radio', { name: 'Fasting' })).toBeChecked();
});

it('refuses a future time', async () => {
  await renderApp({ route: '/glucose/new' });
  await pressControl(/Change the time/);
  await pressControl('Taken at, time');
  await pickDateTime('2027-01-12T10:30');

  await submitReading('112');

  expect(screen.getByText(/has not happened yet/)).toBeOnTheScreen();
});

it('saves 25 as mmol/L when the member confirms that unit', async () => {
  const { getAccount } = await renderApp({ route: '/glucose/new' });
  await submitReading('25');

  await pressControl('Save as 25 mmol/L');

  expect(getAccount().store.getRecords('glucose')).toMatchObject([{ valueMgdl: 450 }]);
});

it('saves one reading when the unit confirmation is pressed twice', async () => {
  const { getAccount } = await renderApp({ route: '/glucose/new' });
  await submitReading('25');
  const button = screen.getByRole('button', { name: 'Save as 25 mg/dL' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(getAccount().store.getRecords('glucose')).toHaveLength(1);
});

it('gives guidance for both units with a refused 55 mmol/L', async () => {
  await renderApp({ route: '/glucose/new', profile: { glucoseUnit: 'mmol' } });

  await submitReading('55');

  expect(screen.getByText('In mg/dL, this is low')).toBeOnTheScreen();
  expect(screen.getByText('In mmol/L, this is very high')).toBeOnTheScreen();
});

it('keeps the stored value when only the time is edited in mmol/L', async () => {
  const reading = createGlucoseReading(127, -60);
  const { getAccount } = await renderApp({
    route: `/glucose/${reading.id}`,
    profile: { glucoseUnit: 'mmol' },
    records: { glucose: [reading] },
  });
  await pressControl('Taken at, time');
  await pickDateTime('2027-01-12T08:00');

  await pressControl('Save reading');

  expect(getAccount().store.getRecords('glucose')).toMatchObject([
    { valueMgdl: 127, takenAt: getTestInstant(-120).toISOString() },
  ]);
});

it('keeps the local date of a reading that is edited after travel', async () => {
  const reading = createGlucoseReading(110, -60);
  const { getAccount } = await renderApp({
    route: `/glucose/${reading.id}`,
    timeZone: 'America/Los_Angeles',
    records: { glucose: [reading] },
  });

  await submitReading('115');

  expect(getAccount().store.getRecords('glucose')).toMatchObject([
    { valueMgdl: 115, localDate: '2027-01-12', utcOffsetMinutes: 480 },
  ]);
});

it('edits the time of a reading on the clock where it was logged', async () => {
  const reading = createGlucoseReading(110, -60);
  const { getAccount } = await renderApp({
    route: `/glucose/${reading.id}`,
    timeZone: 'America/Los_Angeles',
    records: { glucose: [reading] },
  });
  await pressControl('Taken at, time');
  await pickDateTime('2027-01-12T08:00');

  await pressControl('Save reading');

  expect(getAccount().store.getRecords('glucose')).toMatchObject([
    { takenAt: getTestInstant(-120).toISOString(), localDate: '2027-01-12', utcOffsetMinutes: 480 },
  ]);
});

it('gives the treatment for a low that cannot be saved', async () => {
  const { services } = await renderApp({ route: '/glucose/new' });
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await submitReading('58');

  expect(screen.getByText(/Have 15 g of fast sugar now/)).toBeOnTheScreen();
});

it('shows a failed save and keeps the text', async () => {
  const { getAccount } = await renderApp({ route: '/glucose/new' });
  jest.spyOn(getAccount().store, 'saveRecord').mockRejectedValue(new Error('Disk full'));

  await submitReading('112');

  expect(screen.getByText(/could not save your reading/)).toBeOnTheScreen();
  expect(screen.getByLabelText(VALUE_LABEL)).toHaveDisplayValue('112');
});

it('asks before a typed value is discarded', async () => {
  await renderApp({ route: '/glucose/new' });
  fireEvent.changeText(screen.getByLabelText(VALUE_LABEL), '112');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('leaves the form when the member confirms the discard', async () => {
  await renderApp({ route: '/glucose/new' });
  fireEvent.changeText(screen.getByLabelText(VALUE_LABEL), '112');
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen).toHavePathname('/');
});
