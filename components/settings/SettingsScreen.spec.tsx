import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getChatSession } from '../../lib/chat/chatSession';
import { createGlucoseReading } from '../../test/glucoseFactories';
import { pressButton } from '../../test/pressButton';
import { pickDateTime, renderApp } from '../../test/renderApp';
import { createVital } from '../../test/vitalFactories';

it('warns about five unsent records at sign-out', async () => {
  const { getAccount } = await renderApp({ route: '/settings', isOnline: false });
  const readings = [0, 1, 2, 3, 4].map((index) => createGlucoseReading(100, -index));
  await act(() =>
    Promise.all(readings.map((reading) => getAccount().store.saveRecord('glucose', reading))),
  );

  await pressButton('Sign out');

  expect(await screen.findByText('5 entries not synced yet')).toBeOnTheScreen();
});

it('warns about an unsent chat message at sign-out', async () => {
  await renderApp({
    route: '/settings',
    isOnline: false,
    prepare: ({ getAccount }) => {
      const { outbox } = getChatSession(getAccount()).getConversation('member-1');
      outbox.updateDraft({ text: 'Is brown rice better?' });
      return outbox.sendDraft();
    },
  });

  await pressButton('Sign out');

  expect(await screen.findByText('1 message not sent yet')).toBeOnTheScreen();
});

it('returns to Welcome after deleting the account', async () => {
  await renderApp({
    route: '/settings/delete',
    handlers: { 'DELETE /me': () => ({ status: 204 }) },
  });

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});

it('sends only the profile field that changed', async () => {
  const profile = {
    weightUnit: 'lb',
    heightUnit: 'ftin',
    startWeightKg: 68.51,
    heightCm: 171,
  } as const;
  const { server } = await renderApp({ route: '/settings/profile', profile });
  fireEvent.changeText(await screen.findByLabelText('Your name (optional)'), ' Mei ');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(server.requests.find(({ method }) => method === 'PATCH')?.body).toEqual({
      displayName: 'Mei',
    }),
  );
});

it('saves a profile whose stored limits round out of range in the display units', async () => {
  const { getAccount } = await renderApp({
    route: '/settings/profile',
    profile: { weightUnit: 'lb', heightUnit: 'ftin', startWeightKg: 300, heightCm: 100 },
  });
  fireEvent.changeText(await screen.findByLabelText('Your name (optional)'), 'Mei');

  await pressButton('Save changes');

  expect(getAccount().profileStore.getProfile().displayName).toBe('Mei');
});

it.each([
  [6, 80],
  [7, 100],
])(
  'leaves a first weigh-in of %d days ago at %d kg for a start weight of 80',
  async (dayCount, expectedKg) => {
    const { getAccount } = await renderApp({
      route: '/settings/profile',
      records: { vitals: [createVital('weight', 100, dayCount, { id: 'weight:start' })] },
    });
    fireEvent.changeText(await screen.findByLabelText('Starting weight'), '80');

    await pressButton('Save changes');

    expect(getAccount().store.getRecords('vitals')).toMatchObject([{ value1: expectedKg }]);
  },
);

it('saves a target while offline', async () => {
  const { getAccount } = await renderApp({ route: '/settings/targets', isOnline: false });
  fireEvent.changeText(await screen.findByLabelText('Steps a day'), '9,000');

  await pressButton('Save changes');

  await waitFor(() => expect(getAccount().profileStore.getProfile().stepGoal).toBe(9000));
});

it('refuses a carb target under the minimum for pregnancy', async () => {
  await renderApp({
    route: '/settings/targets',
    profile: { maternityStatus: 'pregnant', dailyCarbG: 175 },
  });
  fireEvent.changeText(await screen.findByLabelText('Carbs a day'), '150');

  await pressButton('Save changes');

  expect(await screen.findByText(/from 175 to 400 g/)).toBeOnTheScreen();
});

it('shows a failed write', async () => {
  const { services } = await renderApp({ route: '/settings/targets' });
  fireEvent.changeText(await screen.findByLabelText('Steps a day'), '9000');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await pressButton('Save changes');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

it('gives the reason for a refused record', async () => {
  await renderApp({
    route: '/settings/sync',
    prepare: ({ server, getAccount }) => {
      server.table.getRefusal = () => 'That time is in the future.';
      return getAccount().store.saveRecord('glucose', createGlucoseReading(100));
    },
  });

  expect(await screen.findByText('That time is in the future.')).toBeOnTheScreen();
});

it('offers a retry when the devices cannot be loaded', async () => {
  await renderApp({ route: '/settings/devices', isOnline: false });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('moves the tip notification to the chosen time', async () => {
  const { services } = await renderApp({ route: '/settings/reminders' });
  await pressButton('Daily tip at');

  await pickDateTime('2027-01-12T18:30');

  await waitFor(async () => {
    const notifications = await services.notifier.listScheduledNotifications();
    expect(notifications.find(({ id }) => id.startsWith('tip:'))?.deliverAt).toMatch('T10:30');
  });
});

it('reports a delayed sync although no entry is waiting', async () => {
  const { server } = await renderApp({ route: '/settings/sync' });
  server.handlers['GET /me'] = () => ({ status: 500 });

  await pressButton('Sync now');

  expect(await screen.findByText('Sync is delayed')).toBeOnTheScreen();
});
