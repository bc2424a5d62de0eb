import { act, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { MEALS } from '../../../lib/nutrition/meals';
import { createRecipe } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { renderNutrition } from '../../../test/renderNutrition';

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

it('plans every slot from today, a Tuesday, to Sunday', async () => {
  const { store } = await renderNutrition({ route });
  await pressControl('Plan my week');
  await screen.findByText('The whole week');
  expect(store.getRecords('mealPlan')).toHaveLength(24);
});

it('offers next week on a Sunday', async () => {
  await renderNutrition({ route, now: '2027-01-17T02:00:00.000Z' });
  await pressControl('Go to next week');
  expect(screen.getByText('Next week')).toBeOnTheScreen();
});

it('swaps a meal in its slot', async () => {
  const { store } = await renderNutrition({ route, ...plannedLunch });
  await pressControl('Swap lunch');
  await pressControl(/Tofu bowl/);
  expect(store.getRecords('mealPlan')).toMatchObject([
    { id: '2027-01-12:lunch', recipeId: 'tofu-bowl' },
  ]);
});

it('marks a swap made offline as pending', async () => {
  const { services } = await renderNutrition({ route, ...plannedLunch });
  await pressControl('Swap lunch');
  await act(async () => services.connectivity.setOnline(false));
  await pressControl(/Tofu bowl/);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('undoes a swap', async () => {
  const { store } = await renderNutrition({ route, ...plannedLunch });
  await pressControl('Swap lunch');
  await pressControl(/Tofu bowl/);
  await pressControl('Undo');
  expect(store.getRecords('mealPlan')).toMatchObject([{ recipeId: 'pork-soup', servings: 1.5 }]);
});

it('logs a planned meal at its planned portion', async () => {
  const { store } = await renderNutrition({ route, ...plannedLunch });
  await pressControl('Log lunch');
  await pressControl('Add to lunch');
  expect(store.getRecords('foodLogs')).toMatchObject([
    { foodId: 'recipe:pork-soup', meal: 'lunch', servings: 1.5, carbsG: 40 },
  ]);
});

it('keeps a logged meal when the week is planned again', async () => {
  const { store } = await renderNutrition({ route });
  await pressControl('Plan my week');
  await pressControl('Log breakfast');
  await pressControl('Add to breakfast');
  const saveRecord = jest.spyOn(store, 'saveRecord');
  await pressControl('Plan my week again');
  expect(saveRecord.mock.calls.map(([, { id }]) => id)).not.toContain('2027-01-12:breakfast');
});

it('moves to the new day at midnight', async () => {
  const { services } = await renderNutrition({ route, ...plannedLunch });
  await screen.findByText('The whole week');
  await act(async () => services.clock.setNow('2027-01-12T16:01:00.000Z'));
  expect(screen.getByRole('tab', { name: /^Wednesday/ })).toBeSelected();
});

it('flags a 1,350 kcal day for a pregnant member', async () => {
  const mealPlan = MEALS.map((meal) => ({
    ...plannedLunch.records.mealPlan[0],
    id: `2027-01-12:${meal}`,
    meal,
    servings: 0.75,
  }));
  const profile = { maternityStatus: 'pregnant' };
  await renderNutrition({ route, ...plannedLunch, profile, records: { mealPlan } });
  expect(await screen.findByText(/light on energy/)).toBeOnTheScreen();
});

it('hides a planned meal that a new diet excludes', async () => {
  await renderNutrition({ route, ...plannedLunch, profile: { diet: 'halal' } });
  await screen.findByRole('button', { name: 'Plan my week' });
  expect(screen.queryByText('Pork soup')).toBeNull();
});

it('recommends only recipes that suit the diet', async () => {
  await renderNutrition({ route, ...plannedLunch, profile: { diet: 'vegan' } });
  await pressControl('Recipes', 'tab');
  expect(await screen.findAllByRole('button', { name: /g carbs/ })).toHaveLength(1);
});

it('logs a recipe as food', async () => {
  const { store } = await renderNutrition({
    ...plannedLunch,
    route: '/nutrition/recipes/tofu-bowl',
  });
  await pressControl('Log this meal');
  await pressControl('Add to breakfast');
  expect(store.getRecords('foodLogs')).toMatchObject([
    { name: 'Tofu bowl', servings: 1, isEstimate: true },
  ]);
});

it('scales the ingredients to the servings being cooked', async () => {
  await renderNutrition({ ...plannedLunch, route: '/nutrition/recipes/tofu-bowl' });
  await pressControl('Increase servings to cook');
  expect(screen.getByText('325 g')).toBeOnTheScreen();
});

it('ticks off a shopping item', async () => {
  await renderNutrition({ route, ...plannedLunch });
  await pressControl('Shopping', 'tab');
  await pressControl(/^Firm tofu/, 'checkbox');
  expect(screen.getByText('1 of 1 ticked off')).toBeOnTheScreen();
});

it('shares the shopping list as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderNutrition({ route, ...plannedLunch });
  await pressControl('Shopping', 'tab');
  await pressControl('Share what is left');
  expect(share).toHaveBeenCalledWith({ message: 'Chilled and frozen\n- Firm tofu: 200\u00a0g' });
});

it('offers a retry when the recipes cannot be downloaded', async () => {
  await renderNutrition({ route, handlers: { 'GET /recipes': () => ({ status: 500 }) } });
  expect(await screen.findByRole('button', { name: /Try again/ })).toBeOnTheScreen();
});
