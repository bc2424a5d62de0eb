import { act, screen, waitFor } from 'expo-router/testing-library';

import { createFood, createLog } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { renderNutrition, typeText } from '../../../test/renderNutrition';

const route = '/nutrition/log';

it("check 8: lists the region's dish first, with its serving, energy and carbs", async () => {
  await renderNutrition({ route });
  await typeText('Search foods', 'chicken rice');
  const results = await screen.findAllByRole('button', { name: /kcal/ });
  expect(results[0]).toHaveAccessibleName(
    'Steamed chicken rice, 68 g carbs, 1 plate (380 g) · 560 kcal',
  );
});

it('offers a custom food named after a query with no result', async () => {
  await renderNutrition({ route });
  await typeText('Search foods', 'zyxquv');
  await screen.findByText('No match');
  await pressControl('Add my own food');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('zyxquv');
});

it('says to connect once when the phone has no catalog', async () => {
  await renderNutrition({ route, isOnline: false });
  await typeText('Search foods', 'rice');
  expect(await screen.findByText(/Connect once to download the food list/)).toBeOnTheScreen();
});

it('leaves the catalog unloaded on Today', async () => {
  const { getAccount } = await renderNutrition({ route: '/' });
  await screen.findByText('Nothing logged yet today');
  expect(getAccount().content.state.getState().foods).toBeUndefined();
});

it('opens a food at the amount typed with its name', async () => {
  await renderNutrition({ route });
  await typeText('Search foods', '2 plates of chicken rice');
  await pressControl(/^Steamed chicken rice, 136/);
  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('2');
});

it('ranks a food that the member has logged above its equal', async () => {
  const foods = ['Kopi O', 'Kopi C'].map((name) => createFood({ id: name, name }));
  await renderNutrition({
    route,
    records: { foodLogs: [createLog({ foodId: 'Kopi C', localDate: '2027-01-11' })] },
    handlers: { 'GET /foods': () => ({ data: { foods } }) },
  });
  await typeText('Search foods', 'kopi');
  const results = await screen.findAllByRole('button', { name: /^Kopi/ });
  expect(results[0]).toHaveAccessibleName(/^Kopi C/);
});

it('logs the carbs alone while the phone has no catalog', async () => {
  await renderNutrition({ route, isOnline: false });
  await typeText('Search foods', 'rice');
  await pressControl('Log the carbs only');
  await typeText('Carbs', '45');
  await pressControl('Add to breakfast');
  expect(screen.getByText('45 of 160 g carbs')).toBeOnTheScreen();
});

it('downloads a catalog that failed once a sync succeeds', async () => {
  const serveFoods = jest.fn().mockReturnValue({ status: 503 });
  const { getAccount } = await renderNutrition({
    route: '/',
    handlers: { 'GET /foods': serveFoods },
  });
  await screen.findByText('Nothing logged yet today');
  serveFoods.mockClear().mockReturnValue({ data: { foods: [] } });
  await act(() => getAccount().sync.syncNow());
  await waitFor(() => expect(serveFoods).toHaveBeenCalledTimes(1));
});
