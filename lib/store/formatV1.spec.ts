import { createTestPhone } from '../../test/createTestPhone';
import snapshot from '../../test/fixtures/phone-storage-v1.json';
import { refreshReminders } from '../reminders/refreshReminders';
import { REPORT_QUESTIONS } from '../reports/reportActions';

// The snapshot is what a phone of format v1 stored. Never regenerate it: a later format migrates it.
async function openSnapshot() {
  const phone = createTestPhone();
  Object.entries(snapshot).forEach(([key, value]) => phone.storedValues.set(key, value));
  await phone.services.tokenStorage.saveToken('token');
  phone.services.connectivity.setOnline(false);
  await phone.restartSession();
  await phone.restartSession();
  return phone.getAccount();
}

it.each([
  ['medications', { name: 'Insulin glargine', doseAmount: 10, times: ['21:00'] }],
  ['doseLogs', { status: 'taken', amount: 10 }],
  ['vitals', { type: 'weight', value1: 96.5 }],
  ['activities', { kind: 'walk', minutes: 30 }],
  ['foodLogs', { name: 'Banana, raw', carbsG: 26.95 }],
  ['customFoods', { name: 'Oat slice', carbsG: 22 }],
  ['favouriteFoods', { foodId: 'usda:09040' }],
  ['mealPlan', { recipeId: 'thunder-tea-rice', servings: 1.25 }],
  ['progress', { week: 1, quizScore: 4 }],
  ['reports', { rangeEnd: '2026-01-12' }],
] as const)('opens %s', async (collection, expectedFields) => {
  const { store } = await openSnapshot();

  expect(await store.loadAllRecords(collection)).toMatchObject([expectedFields]);
});

it('opens confirmed and pending readings, without the deleted one', async () => {
  const { store } = await openSnapshot();

  const readings = await store.loadAllRecords('glucose');

  expect(new Set(readings.map(({ valueMgdl }) => valueMgdl))).toEqual(new Set([98, 104, 110, 187]));
});

it('keeps both pending records in the outbox', async () => {
  const { store } = await openSnapshot();

  expect([...store.state.getState().outbox.keys()]).toEqual([
    'glucose/pending-1',
    'glucose/pending-2',
  ]);
});

it('opens an onboarded profile with its pending patch', async () => {
  const { profileStore } = await openSnapshot();

  expect(profileStore.getProfile()).toMatchObject({
    isOnboarded: true,
    displayName: 'Mei',
    stepGoal: 8000,
  });
});

it('opens local values', async () => {
  const { localState } = await openSnapshot();

  expect(localState.getValue(REPORT_QUESTIONS)).toBe('Is my morning reading too high?');
});

it('schedules the stored medication’s reminders', async () => {
  const account = await openSnapshot();

  await refreshReminders(account);

  expect(await account.services.notifier.listScheduledNotifications()).toContainEqual(
    expect.objectContaining({ channel: 'doses', deliverAt: '2027-01-12T13:00:00.000Z' }),
  );
});
