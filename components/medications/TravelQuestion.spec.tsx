import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';

import { moveScheduleToZone } from '../../lib/medications/scheduleEdits';
import {
  createTestInsulin,
  createTestMedication,
  createUnscheduledLog,
} from '../../test/medicationFactories';
import { pressControl } from '../../test/pressControl';
import { pickDateTime, renderApp } from '../../test/renderApp';

const HOME_ZONE = 'America/New_York';
const insulin = createTestInsulin({ timeZone: HOME_ZONE });
const metformin = createTestMedication({ timeZone: HOME_ZONE, times: ['08:00', '18:00'] });

async function renderInLondon(medications = [insulin], doseLogs = []) {
  const phone = await renderApp({
    now: '2027-01-12T10:00:00Z',
    timeZone: HOME_ZONE,
    records: { medications, doseLogs },
  });
  await act(async () => phone.services.clock.setTimeZone('Europe/London'));
  return () =>
    phone
      .getAccount()
      .store.getRecords('medications')
      .map(({ timeZone }) => timeZone);
}

it.each([
  ['Keep home time', '2:00 am here'],
  ['Move to local time', '9:00 pm here'],
])('offers "%s" as %s', async (name, expectedText) => {
  await renderInLondon();

  expect(within(screen.getByRole('button', { name })).getByText(expectedText)).toBeOnTheScreen();
});

it('shows when the dose was last taken', async () => {
  await renderInLondon([metformin], [createUnscheduledLog(metformin, '2027-01-11T23:05:00Z')]);

  expect(screen.getByText('Last taken yesterday at 11:05 pm')).toBeOnTheScreen();
});

it('uses insulin as the only example among several medications', async () => {
  await renderInLondon([metformin, insulin]);

  expect(screen.getByText('Insulin glargine, 9:00 pm')).toBeOnTheScreen();
  expect(screen.getAllByText(/ here$/)).toHaveLength(2);
});

it.each([
  [/Keep home time/, HOME_ZONE],
  [/Move to local time/, 'Europe/London'],
])('%s stores %s for every medication and ends the question', async (label, expectedZone) => {
  const listZones = await renderInLondon([metformin, insulin]);

  await pressControl(label);

  expect(listZones()).toEqual([expectedZone, expectedZone]);
  expect(screen.queryByText('Your time zone changed')).toBeNull();
});

it('undoes a move to local time', async () => {
  const listZones = await renderInLondon();
  await pressControl(/Move to local time/);

  await pressControl('Undo');

  expect(listZones()).toEqual([HOME_ZONE]);
});

it('does not call the zone of the trip home time after the return', async () => {
  const context = { now: new Date('2027-01-05T10:00:00Z'), doseLogs: [] };
  const medications = [moveScheduleToZone(insulin, 'Europe/London', context)];

  await renderApp({ now: '2027-01-12T15:00:00Z', timeZone: HOME_ZONE, records: { medications } });

  expect(screen.getByText('Keep London time')).toBeOnTheScreen();
  expect(screen.getByText('Move back to home time')).toBeOnTheScreen();
});

it('says how a move changes the gap between doses', async () => {
  await renderInLondon();

  expect(screen.getByText(/one gap between doses 5 hours shorter/)).toBeOnTheScreen();
});

it('names the zone of a schedule that keeps home time', async () => {
  await renderInLondon();

  await act(async () => router.push('/medications'));

  expect(screen.getByText(/every day, 9:00\spm in New York$/)).toBeOnTheScreen();
});

it('links to the emergency number', async () => {
  await renderInLondon();

  await pressControl('Check my emergency number');

  expect(screen).toHavePathname('/settings/region');
});

describe('when a dose of today is already due in the old zone', () => {
  async function renderAfterReturn() {
    const medications = [createTestInsulin({ timeZone: 'Europe/London' })];
    await renderApp({ now: '2027-01-12T21:30:00Z', timeZone: HOME_ZONE, records: { medications } });
  }

  it('offers the move from tomorrow', async () => {
    await renderAfterReturn();

    expect(screen.getByText('9:00 pm here, from tomorrow')).toBeOnTheScreen();
  });

  it('says after the move that the dose keeps its time', async () => {
    await renderAfterReturn();

    await pressControl(/Move to local time/);

    expect(screen.getByText(/doses of Insulin glargine stay on London time/)).toBeOnTheScreen();
  });
});

describe('a dose from a trip', () => {
  const tripInsulin = createTestInsulin({ timeZone: 'Europe/London', times: [] });

  it('is edited on the clock where it was logged', async () => {
    const phone = await renderApp({
      route: '/medications/history',
      now: '2027-01-12T15:00:00Z',
      timeZone: HOME_ZONE,
      records: {
        medications: [tripInsulin],
        doseLogs: [createUnscheduledLog(tripInsulin, '2027-01-10T02:00:00Z')],
      },
    });
    await pressControl(/^Insulin glargine.*Taken/);
    await pressControl(/^Taken at, time/);
    await pickDateTime('2027-01-10T02:30');

    await pressControl('Save changes');

    expect(phone.getAccount().store.getRecords('doseLogs')).toMatchObject([
      { takenAt: '2027-01-10T02:30:00.000Z', localDate: '2027-01-10', utcOffsetMinutes: 0 },
    ]);
  });
});
