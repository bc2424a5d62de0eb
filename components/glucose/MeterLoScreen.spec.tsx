import { act, screen, waitFor } from 'expo-router/testing-library';

import { createGlucoseReading, getTestInstant } from '../../test/glucoseFactories';
import { listRecheckTimes, submitReading } from '../../test/glucoseScreen';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

async function reportMeterLo(options = {}) {
  const phone = await renderApp({ route: '/glucose/new', isOnline: false, ...options });
  await pressControl('My meter says LO');
  return phone;
}

async function submitRecheck({ services }, valueText) {
  await act(async () => services.clock.setNow(getTestInstant(15)));
  await pressControl('Log my recheck');
  await submitReading(valueText);
}

it('opens the 15-15 steps', async () => {
  await reportMeterLo();

  expect(screen.getByText('Have 15 g of fast sugar')).toBeOnTheScreen();
});

it('saves no reading', async () => {
  const { getAccount } = await reportMeterLo();

  expect(getAccount().store.getRecords('glucose')).toEqual([]);
});

it('schedules the recheck notification', async () => {
  const phone = await reportMeterLo();

  await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([getTestInstant(15)]));
});

it('schedules the recheck notification from the advice for an entry below the range', async () => {
  const phone = await renderApp({ route: '/glucose/new' });
  await submitReading('18');

  await pressControl('See what to do');

  await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([getTestInstant(15)]));
});

it('replaces the latest reading on Today', async () => {
  await reportMeterLo({ records: { glucose: [createGlucoseReading(110, -120)] } });

  await pressControl('Back');

  expect(screen.getByLabelText('Latest glucose, LO, Very low, 10:00 am')).toBeOnTheScreen();
});

it('keeps the countdown when the guidance is reopened', async () => {
  const { services } = await reportMeterLo();
  await pressControl('Back');
  await act(async () => services.clock.setNow(getTestInstant(5)));

  await pressControl('Get help now');

  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

it('cancels the recheck notification when the member withdraws it', async () => {
  const phone = await reportMeterLo();

  await pressControl('My meter did not say LO');

  await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([]));
});

it('keeps the emergency call for a recheck that is still low', async () => {
  const phone = await reportMeterLo();

  await submitRecheck(phone, '60');

  expect(screen.getByText('Get help now')).toBeOnTheScreen();
});

it('gives the recovery advice for a recheck in range', async () => {
  const phone = await reportMeterLo();

  await submitRecheck(phone, '95');

  expect(screen.getByText('Wait 45 minutes before you drive')).toBeOnTheScreen();
});
