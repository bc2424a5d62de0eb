import { screen } from 'expo-router/testing-library';

import {
  createScheduledLog,
  createTestInsulin,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { renderApp } from '../../test/renderApp';

const glargine = createTestInsulin({ addedAt: '2027-01-10T06:00:00Z' });

function renderHistory(isReadOnly) {
  return renderApp({
    route: '/medications/history',
    now: '2027-01-12T10:00:00Z',
    timeZone: 'UTC',
    records: {
      medications: [glargine],
      doseLogs: [createScheduledLog(listOccurrencesOn(glargine, '2027-01-11')[0])],
    },
    prepare: (phone) => Object.assign(phone.getAccount(), { isReadOnly }),
  });
}

it("shows a day's insulin total", async () => {
  await renderHistory(false);

  expect(await screen.findByText(/^Basal 10\sunits$/)).toBeOnTheScreen();
});

it('offers a read-only account no dose to open', async () => {
  await renderHistory(true);

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Insulin glargine/ })).toBeNull();
});

it('counts only the outcomes that occurred', async () => {
  await renderHistory(false);

  expect(await screen.findByText('1 taken, 1 missed')).toBeOnTheScreen();
});

it('offers to add a medication when there is none', async () => {
  await renderApp({ route: '/medications/history' });

  expect(await screen.findByRole('button', { name: 'Add a medication' })).toBeOnTheScreen();
});
