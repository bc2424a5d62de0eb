import { act, screen, within } from 'expo-router/testing-library';

import { moveScheduleToZone } from '../../lib/medications/scheduleEdits';
import {
  createTestInsulin,
  createTestMedication,
  createUnscheduledLog,
} from '../../test/medicationFactories';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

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
