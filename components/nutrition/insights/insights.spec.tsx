import { screen } from 'expo-router/testing-library';

import { createGlucoseReading } from '../../../test/glucoseFactories';
import { createTestInsulin } from '../../../test/medicationFactories';
import { createLog } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { openChickenRice, renderNutrition, typeText } from '../../../test/renderNutrition';

const route = '/nutrition/log';

it("shows the member's own response to the dish, in their unit", async () => {
  const mealMinutes = [-1440, -2880, -4320];
  const glucose = mealMinutes.flatMap((minute) => [
    createGlucoseReading(100, minute),
    createGlucoseReading(154, minute + 120),
  ]);
  const foodLogs = mealMinutes.map((minute) => {
    const { takenAt, localDate } = createGlucoseReading(100, minute);
    return createLog({ loggedAt: takenAt, localDate });
  });
  await renderNutrition({
    route,
    profile: { glucoseUnit: 'mmol' },
    records: { foodLogs, glucose },
  });
  await openChickenRice();
  expect(await screen.findByText(/Across 3 meals .* rose about 3.0 mmol\/L/)).toBeOnTheScreen();
});

it('logs a lower-carb swap in place of the dish', async () => {
  const { store } = await renderNutrition({ route });
  await openChickenRice();
  await pressControl('See lower-carb swaps');
  await pressControl(/60 g fewer carbs/);
  await pressControl('Add to breakfast');
  expect(store.getRecords('foodLogs')).toMatchObject([{ name: 'Sliced fish soup' }]);
});

it('warns a member on insulin about lows beside a swap', async () => {
  await renderNutrition({ route, records: { medications: [createTestInsulin()] } });
  await openChickenRice();
  await pressControl('See lower-carb swaps');
  expect(screen.getByText(/can cause a low/)).toBeOnTheScreen();
});

it('warns a member who is starting insulin and has not listed it', async () => {
  await renderNutrition({ route, profile: { condition: 'insulin_start' } });
  await openChickenRice();
  await pressControl('See lower-carb swaps');
  expect(screen.getByText(/can cause a low/)).toBeOnTheScreen();
});

it('suggests no swap for a food that treats a low', async () => {
  await renderNutrition({ route });
  await openChickenRice();
  await pressControl('I had this to treat a low', 'checkbox');
  expect(screen.queryByText('Lower-carb swaps')).toBeNull();
});

it('lists swaps for the foods that the member logs under their own heading', async () => {
  await renderNutrition({ route: '/nutrition/swaps', records: { foodLogs: [createLog()] } });
  expect(await screen.findByText('For foods you eat')).toBeOnTheScreen();
});

it('finds the swap for a dish by name', async () => {
  await renderNutrition({ route: '/nutrition/swaps' });
  await typeText('Find a dish', 'chiken rice');
  expect(screen.getByRole('button', { name: /Sliced fish soup/ })).toBeOnTheScreen();
});

it('says so when a dish has no swap', async () => {
  await renderNutrition({ route: '/nutrition/swaps' });
  await typeText('Find a dish', 'durian');
  expect(screen.getByText(/We have no swap for that dish/)).toBeOnTheScreen();
});
