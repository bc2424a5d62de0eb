import { act, screen, waitFor } from 'expo-router/testing-library';

import { createGlucoseReading, getTestInstant } from '../../test/glucoseFactories';
import { listRecheckTimes, submitReading } from '../../test/glucoseScreen';
import { pressControl } from '../../test/pressControl';
import { pickDateTime, renderApp } from '../../test/renderApp';

async function openGuidance(label, options = {}) {
  const phone = await renderApp({ route: '/glucose/new', isOnline: false, ...options });
  await pressControl(`My meter says ${label}`);
  return phone;
}

async function saveLo(options = {}) {
  const phone = await openGuidance('LO', options);
  await pressControl('Save LO and start timer');
  return phone;
}

async function saveLoAt(dateTime) {
  const phone = await renderApp({ route: '/glucose/new' });
  await pressControl(/Change the time/);
  await pressControl('Taken at, time');
  await pickDateTime(dateTime);
  await pressControl('My meter says LO');
  await pressControl('Save LO');
  return phone;
}

async function submitRecheck({ services }, valueText) {
  await act(async () => services.clock.setNow(getTestInstant(15)));
  await pressControl('Log my recheck');
  await submitReading(valueText);
}

function listOffScaleReadings({ getAccount }) {
  return getAccount().store.getRecords('offScaleReadings');
}

describe('before saving', () => {
  it('shows the 15-15 steps for LO', async () => {
    await openGuidance('LO');

    expect(screen.getByText('Have 15 g of fast sugar')).toBeOnTheScreen();
  });

  it.each(['LO', 'HI'])('creates no record for %s', async (label) => {
    const phone = await openGuidance(label);

    expect(listOffScaleReadings(phone)).toEqual([]);
  });

  it('returns to the form with the typed text', async () => {
    await renderApp({ route: '/glucose/new' });
    await submitReading('18');
    await pressControl('See what to do');

    await pressControl('Back');

    expect(screen.getByLabelText('The number on your meter')).toHaveDisplayValue('18');
  });
});

describe('saving', () => {
  it('stores LO offline', async () => {
    const phone = await saveLo();

    expect(listOffScaleReadings(phone)).toMatchObject([
      { display: 'lo', takenAt: getTestInstant(0).toISOString() },
    ]);
  });

  it('stores no measured reading', async () => {
    const { getAccount } = await saveLo();

    expect(getAccount().store.getRecords('glucose')).toEqual([]);
  });

  it('keeps the urgent advice for HI', async () => {
    await openGuidance('HI');

    await pressControl('Save HI');

    expect(screen.getByText('Reading saved')).toBeOnTheScreen();
    expect(screen.getByText('Contact your doctor now')).toBeOnTheScreen();
  });

  it('schedules the recheck notification', async () => {
    const phone = await saveLo();

    await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([getTestInstant(15)]));
  });

  it('schedules the recheck from the advice for an entry below the range', async () => {
    const phone = await renderApp({ route: '/glucose/new' });
    await submitReading('18');
    await pressControl('See what to do');

    await pressControl('Save LO and start timer');

    await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([getTestInstant(15)]));
  });

  it('words a back-dated LO in the past tense', async () => {
    await saveLoAt('2027-01-12T03:00');

    expect(screen.getByText('Your blood sugar was very low')).toBeOnTheScreen();
  });

  it('refuses a future time', async () => {
    const phone = await saveLoAt('2027-01-12T10:30');

    expect(screen.getByText(/has not happened yet/)).toBeOnTheScreen();
    expect(listOffScaleReadings(phone)).toEqual([]);
  });

  it('keeps the steps on screen when the write fails', async () => {
    const { getAccount } = await openGuidance('LO');
    jest.spyOn(getAccount().store, 'saveRecord').mockRejectedValue(new Error('Disk full'));

    await pressControl('Save LO and start timer');

    expect(screen.getByText(/could not save your reading/)).toBeOnTheScreen();
    expect(screen.getByText('Have 15 g of fast sugar')).toBeOnTheScreen();
  });
});

describe('after saving LO', () => {
  it('replaces the latest reading on Today', async () => {
    await saveLo({ records: { glucose: [createGlucoseReading(110, -120)] } });

    await pressControl('Back');

    expect(
      screen.getByLabelText(/^Latest glucose, LO, Very low, .*10:00.am, Pending$/),
    ).toBeOnTheScreen();
  });

  it('keeps the countdown when the guidance is reopened', async () => {
    const { services } = await saveLo();
    await pressControl('Back');
    await act(async () => services.clock.setNow(getTestInstant(5)));

    await pressControl('Get help now');

    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  it('cancels the recheck notification on deletion', async () => {
    const phone = await saveLo();
    await pressControl('Edit reading');

    await pressControl('Delete reading');

    await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([]));
  });

  it('restores the recheck notification on undo', async () => {
    const phone = await saveLo();
    await pressControl('Edit reading');
    await pressControl('Delete reading');

    await pressControl('Undo');

    await waitFor(async () => expect(await listRecheckTimes(phone)).toEqual([getTestInstant(15)]));
  });

  it('keeps the emergency call for a recheck that is still low', async () => {
    const phone = await saveLo();

    await submitRecheck(phone, '60');

    expect(screen.getByText('Get help now')).toBeOnTheScreen();
  });

  it('gives the recovery advice for a recheck in range', async () => {
    const phone = await saveLo();

    await submitRecheck(phone, '95');

    expect(screen.getByText('Wait 45 minutes before you drive')).toBeOnTheScreen();
  });

  it('stores the likely cause on the LO', async () => {
    const phone = await saveLo();
    await submitRecheck(phone, '95');

    await pressControl('Alcohol', 'radio');

    expect(listOffScaleReadings(phone)).toMatchObject([{ lowCause: 'alcohol' }]);
  });
});
