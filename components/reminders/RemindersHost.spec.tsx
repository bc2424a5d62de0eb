import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { saveGlucoseReading } from '../../lib/glucose/glucoseActions';
import { createTestMedication } from '../../test/medicationFactories';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

const DOSE_KEY = 'metformin:2027-01-12:08:00';
const DOSE_REMINDER_ID = `dose:${Date.parse('2027-01-12T08:00:00Z')}`;

async function renderWithMetformin(route, notifierState = {}) {
  const phone = await renderApp({
    route,
    now: '2027-01-12T07:00:00Z',
    timeZone: 'UTC',
    records: { medications: [createTestMedication()] },
    prepare: ({ services }) => Object.assign(services.notifier, notifierState),
  });
  const { notifier, clock } = phone.services;
  const listReminderTimes = async () =>
    (await notifier.listScheduledNotifications())
      .filter(({ doseKeys }) => doseKeys?.includes(DOSE_KEY))
      .map(({ deliverAt }) => deliverAt.slice(11, 16));
  return { ...phone, notifier, clock, listReminderTimes };
}

it('schedules reminders at launch', async () => {
  const { listReminderTimes } = await renderWithMetformin('/');

  expect(await listReminderTimes()).toEqual(['08:00', '08:30']);
});

it('opens the doses to mark when a reminder is tapped', async () => {
  const { notifier } = await renderWithMetformin('/');

  await act(async () => notifier.respondToNotification(DOSE_REMINDER_ID, 'open'));

  expect(screen).toHavePathname('/medications/log');
});

it('opens the doses to mark when a tap launched the app', async () => {
  const subscribeToResponses = jest
    .fn(() => () => undefined)
    .mockImplementationOnce((listener) => {
      listener({ action: 'open', notification: { route: '/medications/log' } });
      return () => undefined;
    });

  await renderWithMetformin('/', { subscribeToResponses });

  expect(screen).toHavePathname('/medications/log');
});

it('returns to the mounted tabs when a tip is tapped above them', async () => {
  const { notifier } = await renderWithMetformin('/');
  await act(async () => router.push('/medications'));

  await act(async () => notifier.respondToNotification('tip:2027-01-13', 'open'));

  expect(router.canDismiss()).toBe(false);
});

it('reminds again 15 minutes after Snooze', async () => {
  const { notifier, clock, listReminderTimes } = await renderWithMetformin('/');
  await act(async () => clock.setNow('2027-01-12T08:02:00Z'));

  await act(async () => notifier.respondToNotification(DOSE_REMINDER_ID, 'snooze'));

  expect(await listReminderTimes()).toEqual(['08:17']);
});

it('opens the doses instead of snoozing one that is already missed', async () => {
  const { notifier, clock } = await renderWithMetformin('/');
  await act(async () => clock.setNow('2027-01-12T15:00:00Z'));

  await act(async () => notifier.respondToNotification(DOSE_REMINDER_ID, 'snooze'));

  expect(screen).toHavePathname('/medications/log');
});

it('sends a test reminder from Settings', async () => {
  const { notifier } = await renderWithMetformin('/settings/reminders');

  await pressControl('Send a test reminder');

  expect(await notifier.listScheduledNotifications()).toContainEqual(
    expect.objectContaining({ id: 'test' }),
  );
});

it('cancels dose reminders when their toggle is turned off', async () => {
  const { getAccount, listReminderTimes } = await renderWithMetformin('/');

  await act(() => getAccount().profileStore.updateProfile({ doseRemindersEnabled: false }));

  expect(await listReminderTimes()).toEqual([]);
});

it('leaves no reminder after sign-out', async () => {
  const { session, notifier } = await renderWithMetformin('/');

  await act(() => session.signOut());

  expect(await notifier.listScheduledNotifications()).toEqual([]);
});

it('says so when the phone refuses a reminder', async () => {
  await renderWithMetformin('/', {
    scheduleNotification: () => Promise.reject(new Error('Refused')),
  });

  expect(await screen.findByText(/We could not update your reminders/)).toBeOnTheScreen();
});

describe('permission', () => {
  it('schedules reminders once it is granted', async () => {
    const { listReminderTimes } = await renderWithMetformin('/medications', {
      permission: 'undetermined',
    });

    await pressControl('Turn on notifications');

    expect(await listReminderTimes()).toEqual(['08:00', '08:30']);
  });

  it('is requested on Today on a phone that has never been asked', async () => {
    const { listReminderTimes } = await renderWithMetformin('/', { permission: 'undetermined' });

    await pressControl('Turn on notifications');

    expect(await listReminderTimes()).toEqual(['08:00', '08:30']);
  });

  it('is not requested on Today after a denial', async () => {
    await renderWithMetformin('/', { permission: 'denied' });

    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  it('links to the system settings after a denial', async () => {
    const { notifier } = await renderWithMetformin('/medications', { permission: 'denied' });

    await pressControl('Turn on notifications');

    expect(notifier.openedSettings).toEqual(['notifications']);
  });

  it('is not needed to mark a dose', async () => {
    await renderWithMetformin('/medications', { permission: 'denied' });

    await pressControl(/^Mark taken/);

    expect(await screen.findByText('Taken')).toBeOnTheScreen();
  });
});

describe('a muted Android channel', () => {
  it.each([
    ['/', { doses: 'blocked' }, 'Dose reminders are off'],
    ['/medications', { doses: 'silent' }, 'Dose reminders are silent'],
    ['/settings/reminders', { recheck: 'blocked' }, 'Recheck reminders are off'],
  ])('on %s, %j shows "%s"', async (route, channelStatuses, expectedTitle) => {
    await renderWithMetformin(route, { channelStatuses });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('is named beside the recheck countdown', async () => {
    const { getAccount, clock } = await renderWithMetformin('/', {
      channelStatuses: { recheck: 'silent' },
    });
    const reading = { id: 'low', valueMgdl: 62, context: 'random', note: '' };
    await act(() => saveGlucoseReading(getAccount(), { ...reading, takenAt: clock.getNow() }));

    await act(async () => router.push('/glucose/result?id=low'));

    expect(await screen.findByText('Recheck reminders are silent')).toBeOnTheScreen();
  });

  it('links to the settings of that channel', async () => {
    const { notifier } = await renderWithMetformin('/', { channelStatuses: { doses: 'blocked' } });

    await pressControl('Open phone settings');

    expect(notifier.openedSettings).toEqual(['doses']);
  });

  it('stops warning when the member returns with it switched on', async () => {
    const { notifier, clock } = await renderWithMetformin('/', {
      channelStatuses: { doses: 'blocked' },
    });
    await screen.findByText('Dose reminders are off');
    notifier.channelStatuses = {};

    await act(async () => clock.emitChange());

    expect(screen.queryByText('Dose reminders are off')).toBeNull();
  });
});

describe('without exact alarms', () => {
  it('still schedules the recheck 15 minutes after a low', async () => {
    const { getAccount, notifier, clock } = await renderWithMetformin('/', {
      hasExactAlarmSetting: true,
    });

    await act(() =>
      saveGlucoseReading(getAccount(), {
        id: 'low',
        valueMgdl: 62,
        context: 'random',
        note: '',
        takenAt: clock.getNow(),
      }),
    );

    expect(await notifier.listScheduledNotifications()).toContainEqual(
      expect.objectContaining({ id: 'recheck', deliverAt: '2027-01-12T07:15:00.000Z' }),
    );
  });

  it('links the delay warning to the system setting', async () => {
    const { notifier } = await renderWithMetformin('/medications', { hasExactAlarmSetting: true });

    await pressControl('Open phone settings');

    expect(notifier.openedSettings).toEqual(['exactAlarms']);
  });

  it('hides the warning once the member confirms the setting', async () => {
    await renderWithMetformin('/medications', { hasExactAlarmSetting: true });
    await pressControl('Open phone settings');

    await pressControl('Yes, it is on');

    expect(screen.queryByText('Reminders may be late')).toBeNull();
  });
});
