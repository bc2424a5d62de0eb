import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { createRecipe } from '../../../test/nutritionFactories';
import { pressButton, renderNutrition } from '../../../test/renderNutrition';

const route = '/nutrition/meals';

const porkSoup = createRecipe({ id: 'pork-soup', title: 'Pork soup', diets: [], carbsG: 40 });
const tofuBowl = createRecipe({ id: 'tofu-bowl', title: 'Tofu bowl', carbsG: 50 });
const plannedLunch = {
  handlers: { 'GET /recipes': () => ({ data: { recipes: [porkSoup, tofuBowl] } }) },
  records: {
    mealPlan: [
      {
        id: '2027-01-12:lunch',
        date: '2027-01-12',
        localDate: '2027-01-12',
        utcOffsetMinutes: 480,
        meal: 'lunch',
        recipeId: 'pork-soup',
        servings: 1.5,
      },
    ],
  },
};

it('plans every slot of the week', async () => {
  const { store } = await renderNutrition({ route });
  await pressButton('Plan my week');
  await screen.findByText('The whole week');
  expect(store.getRecords('mealPlan')).toHaveLength(28);
});

it('swaps a meal in its slot', async () => {
  const { store } = await renderNutrition({ route, ...plannedLunch });
  await pressButton('Swap lunch');
  await pressButton(/Tofu bowl/);
  expect(store.getRecords('mealPlan')).toMatchObject([
    { id: '2027-01-12:lunch', recipeId: 'tofu-bowl' },
  ]);
});

it('undoes a swap', async () => {
  const { store } = await renderNutrition({ route, ...plannedLunch });
  await pressButton('Swap lunch');
  await pressButton(/Tofu bowl/);
  await pressButton('Undo');
  expect(store.getRecords('mealPlan')).toMatchObject([{ recipeId: 'pork-soup', servings: 1.5 }]);
});

it('logs a planned meal at its planned portion', async () => {
  const { store } = await renderNutrition({ route, ...plannedLunch });
  await pressButton('Log lunch');
  await pressButton('Add to lunch');
  expect(store.getRecords('foodLogs')).toMatchObject([
    { foodId: 'recipe:pork-soup', meal: 'lunch', servings: 1.5, carbsG: 40 },
  ]);
});

it('hides a planned meal that a new diet excludes', async () => {
  await renderNutrition({ route, ...plannedLunch, profile: { diet: 'halal' } });
  await screen.findByRole('button', { name: 'Plan my week' });
  expect(screen.queryByText('Pork soup')).toBeNull();
});

it('recommends only recipes that suit the diet', async () => {
  await renderNutrition({ route, ...plannedLunch, profile: { diet: 'vegan' } });
  await pressButton('Recipes', 'tab');
  expect(await screen.findAllByRole('button', { name: /g carbs/ })).toHaveLength(1);
});

it('logs a recipe as food', async () => {
  const { store } = await renderNutrition({
    ...plannedLunch,
    route: '/nutrition/recipes/tofu-bowl',
  });
  await pressButton('Log this meal');
  await pressButton('Add to breakfast');
  expect(store.getRecords('foodLogs')).toMatchObject([
    { name: 'Tofu bowl', servings: 1, isEstimate: true },
  ]);
});

it('scales the ingredients to the servings being cooked', async () => {
  await renderNutrition({ ...plannedLunch, route: '/nutrition/recipes/tofu-bowl' });
  await pressButton('Increase servings to cook');
  expect(screen.getByText('325 g')).toBeOnTheScreen();
});

it('ticks off a shopping item', async () => {
  await renderNutrition({ route, ...plannedLunch });
  await pressButton('Shopping', 'tab');
  await pressButton(/^Firm tofu/, 'checkbox');
  expect(screen.getByText('1 of 1 ticked off')).toBeOnTheScreen();
});

it('shares the shopping list as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderNutrition({ route, ...plannedLunch });
  await pressButton('Shopping', 'tab');
  await pressButton('Share what is left');
  expect(share).toHaveBeenCalledWith({ message: 'Chilled and frozen\n- Firm tofu: 195\u00a0g' });
});

it('offers a retry when the recipes cannot be downloaded', async () => {
  await renderNutrition({ route, handlers: { 'GET /recipes': () => ({ status: 500 }) } });
  expect(await screen.findByRole('button', { name: /Try again/ })).toBeOnTheScreen();
});
