import { screen } from 'expo-router/testing-library';

import { createLog, createRecipe } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { openChickenRice, renderNutrition } from '../../../test/renderNutrition';

const route = '/nutrition/log';

it('opens a recent food at its last amount', async () => {
  const foodLogs = [createLog({ servings: 1.5, localDate: '2027-01-11' })];
  await renderNutrition({ route, records: { foodLogs } });
  await pressControl(/^Steamed chicken rice, 102/);
  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('1.5');
});

it('lists a favourite', async () => {
  await renderNutrition({ route });
  await openChickenRice();
  await pressControl('Add to favourites');
  await pressControl('Close');
  await pressControl('Clear search');
  await pressControl('Favourites', 'tab');
  expect(screen.getByRole('button', { name: /^Steamed chicken rice/ })).toBeOnTheScreen();
});

it("logs the slot's planned meal at its planned portion", async () => {
  const recipes = [createRecipe({ id: 'tofu-bowl', title: 'Tofu bowl', carbsG: 50 })];
  const date = '2027-01-12';
  const mealPlan = [
    {
      id: `${date}:breakfast`,
      date,
      localDate: date,
      utcOffsetMinutes: 480,
      meal: 'breakfast',
      recipeId: 'tofu-bowl',
      servings: 1.5,
    },
  ];
  await renderNutrition({
    route,
    records: { mealPlan },
    handlers: { 'GET /recipes': () => ({ data: { recipes } }) },
  });
  await pressControl(/^Tofu bowl/);
  await pressControl('Add to breakfast');
  expect(screen.getByText('75 of 160 g carbs')).toBeOnTheScreen();
});

it('explains that favourites need the catalog, and does not call the list empty', async () => {
  const favouriteFoods = [{ id: 'dish:chicken-rice', foodId: 'dish:chicken-rice' }];
  await renderNutrition({
    route,
    records: { favouriteFoods },
    handlers: { 'GET /foods': () => ({ status: 500 }) },
  });
  await pressControl('Favourites', 'tab');
  expect(await screen.findByText('We could not download the food list.')).toBeOnTheScreen();
});
