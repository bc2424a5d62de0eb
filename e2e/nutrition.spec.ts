import type { Page } from '@playwright/test';

import { listFoodLogs, listFoods, listMealPlan, listRecipes } from '../lib/api/generated';
import { planMeals, sumPlannedCarbs } from '../lib/nutrition/mealPlanner';
import { buildFoodIndex } from '../lib/nutrition/search/foodIndex';
import { searchFoods } from '../lib/nutrition/search/searchFoods';
import { listDatesInRange } from '../lib/time/localDate';
import { createSeededRandom } from '../test/nutritionFactories';

import { createMember, expect, openApp, test } from './support/fixtures';

const REGIONS = ['us', 'intl', 'south_asia', 'singapore'] as const;
const DIETS = ['none', 'vegetarian', 'vegan', 'halal'] as const;
const CARB_TARGETS = [50, 75, 100, 130, 160, 180, 200, 250, 300, 400];

async function searchFor(page: Page, query: string) {
  await page.getByLabel('Search foods').fill(query);
}

test('check 8: Singaporean chicken rice comes first, and 2 servings add double the carbs', async ({
  page,
}) => {
  const user = await createMember({ region: 'singapore', dailyCarbG: 160 });
  const { foods } = (await listFoods({ client: user.api, query: { region: 'singapore' } })).data;
  await openApp(page, { user, route: '/nutrition/log' });

  await searchFor(page, 'chicken rice');
  const firstResult = page.getByRole('button', { name: /carbs, .*kcal/ }).first();
  const label = await firstResult.getAttribute('aria-label');
  const food = foods.find(({ name }) => label?.startsWith(`${name}, `))!;
  expect(food).toMatchObject({ region: 'singapore', name: expect.stringMatching(/chicken rice/i) });

  await firstResult.click();
  await page.getByLabel('Servings', { exact: true }).fill('2');
  await page.getByRole('button', { name: /^Add to (breakfast|lunch|dinner|snack)/ }).click();

  await expect(page.getByText(`${(2 * food.carbsG).toFixed(0)} of 160 g carbs`)).toBeVisible();
  await expect
    .poll(async () => (await listFoodLogs({ client: user.api })).data.results)
    .toMatchObject([{ foodId: food.id, servings: 2, carbsG: food.carbsG }]);
});

test('search works offline from the stored catalog', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/nutrition/log' });
  await searchFor(page, 'laksa');
  await expect(page.getByRole('button', { name: /^Laksa/ }).first()).toBeVisible();

  await page.route('**/foods?*', (route) => route.abort());
  await page.reload();
  await searchFor(page, 'kaya tost');

  await expect(page.getByRole('button', { name: /^Kaya toast/ }).first()).toBeVisible();
});

test('a generated week reaches the server', async ({ page }) => {
  const user = await createMember();
  await openApp(page, { user, route: '/nutrition/meals' });

  await page.getByRole('button', { name: 'Next week', exact: true }).click();
  await page.getByRole('button', { name: 'Plan my week' }).click();

  await expect
    .poll(async () => (await listMealPlan({ client: user.api })).data.results.length)
    .toBe(28);
});

test('the plain banana outranks banana bread in the US catalog', async () => {
  const { api } = await createMember();
  const { foods } = (await listFoods({ client: api, query: { region: 'us' } })).data;

  const { sections } = searchFoods(buildFoodIndex(foods, 'us'), 'banana');

  expect(sections[0].foods[0].name).toMatch(/^Bananas?, raw/);
});

test('plans from the served recipes meet the target and the diet in every region', async () => {
  const { api } = await createMember();
  const { recipes } = (await listRecipes({ client: api })).data;
  const dates = listDatesInRange({ startDate: '2027-01-11', endDate: '2027-01-17' });
  const cases = REGIONS.flatMap((region) =>
    DIETS.flatMap((diet) => CARB_TARGETS.map((dailyCarbG) => ({ region, diet, dailyCarbG }))),
  );

  const failures = cases.filter((preferences) => {
    const { diet, dailyCarbG } = preferences;
    const plan = planMeals(recipes, preferences, dates, createSeededRandom());
    const totals = dates.map((date) => sumPlannedCarbs(plan.filter((meal) => meal.date === date)));
    return (
      totals.some((total) => Math.abs(total - dailyCarbG) > 0.1 * dailyCarbG) ||
      plan.some(({ recipe }) => diet !== 'none' && !recipe.diets.includes(diet))
    );
  });

  expect(failures).toEqual([]);
});
