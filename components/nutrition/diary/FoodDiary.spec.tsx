import { screen } from 'expo-router/testing-library';

import { createLog } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { pickDateTime } from '../../../test/renderApp';
import { renderNutrition, typeText } from '../../../test/renderNutrition';

const route = '/nutrition/diary';
const breakfast = createLog({ meal: 'breakfast', loggedAt: '2027-01-11T23:30:00.000Z' });
const records = { foodLogs: [breakfast] };

it('prompts for a first entry', async () => {
  await renderNutrition({ route });
  expect(await screen.findByRole('button', { name: 'Log a meal' })).toBeOnTheScreen();
});

it('updates the total after an edit', async () => {
  await renderNutrition({ route, records });
  await pressControl(/^Steamed chicken rice/);
  await typeText('Servings', '0,5');
  await pressControl('Save changes');
  expect(await screen.findByText('34 of 160 g carbs')).toBeOnTheScreen();
});

it('changes nothing when a log is opened and saved', async () => {
  const log = { ...breakfast, servings: 0.123456 };
  const { store } = await renderNutrition({ route, records: { foodLogs: [log] } });
  await pressControl(/^Steamed chicken rice/);
  await pressControl('Save changes');
  expect(store.getRecords('foodLogs')).toMatchObject([log]);
});

it('restores a deleted log under its id', async () => {
  const { store } = await renderNutrition({ route, records });
  await pressControl(/^Steamed chicken rice/);
  await pressControl('Delete entry');
  await pressControl('Undo');
  expect(store.getRecords('foodLogs')).toMatchObject([{ id: breakfast.id }]);
});

it('keeps a meal on its date after travel west', async () => {
  await renderNutrition({ route, records, timeZone: 'America/Los_Angeles' });
  await pressControl(/^Tuesday 12 January/, 'tab');
  expect(screen.getByText('68 of 160 g carbs')).toBeOnTheScreen();
});

it('keeps a meal on its date when its time is corrected after travel', async () => {
  const { store } = await renderNutrition({
    route: `/nutrition/logs/${breakfast.id}`,
    records,
    timeZone: 'America/Los_Angeles',
  });
  await pressControl(/^When you ate, time/);
  await pickDateTime('2027-01-12T07:45');
  await pressControl('Save changes');
  expect(store.getRecords('foodLogs')).toMatchObject([
    { loggedAt: '2027-01-11T23:45:00.000Z', localDate: '2027-01-12', utcOffsetMinutes: 480 },
  ]);
});

it('logs to the earlier day that is open', async () => {
  const { store } = await renderNutrition({ route });
  await pressControl(/^Monday 11 January/, 'tab');
  await pressControl('Log a meal');
  await pressControl('Quick carbs');
  await typeText('Carbs', '30');
  await pressControl('Add to breakfast');
  expect(store.getRecords('foodLogs')).toMatchObject([{ localDate: '2027-01-11', carbsG: 30 }]);
});

it('marks a log saved offline as pending', async () => {
  await renderNutrition({ route, records, isOnline: false });
  await pressControl(/^Steamed chicken rice/);
  await pressControl('Increase amount');
  await pressControl('Save changes');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('offers a read-only account no way to add or edit', async () => {
  await renderNutrition({
    route,
    records,
    prepare: (phone) => (phone.getAccount().isReadOnly = true),
  });
  await screen.findByText('Steamed chicken rice');
  expect(screen.queryByRole('button', { name: /Add food|Steamed chicken rice/ })).toBeNull();
});

it("shows the day's meals on Today", async () => {
  await renderNutrition({ route: '/', records });
  expect(await screen.findByRole('button', { name: /^Breakfast, 68 g carbs/ })).toBeOnTheScreen();
});
