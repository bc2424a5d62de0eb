import type { Page } from '@playwright/test';

import { listFoods } from '../../lib/api/generated';
import { convertCatalogFood } from '../../lib/nutrition/loggableFoods';
import { addLocalDays } from '../../lib/time/localDate';
import { getLocalDate, getZonedInstant } from '../../lib/time/timeZone';
import { addRecords, createMember, expect, navigateTo, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const TIME_ZONE = 'Asia/Singapore';
/** The phone's "today" is the server's yesterday, so that every record is in the server's past. */
const TODAY = addLocalDays(getLocalDate(new Date(), TIME_ZONE), -1);

function getInstant(daysAgo: number, timeOfDay: string) {
  return getZonedInstant(addLocalDays(TODAY, -daysAgo), timeOfDay, TIME_ZONE);
}

async function createMemberWithMeals() {
  const user = await createMember({ dailyCarbG: 150 });
  const { foods } = (await listFoods({ client: user.api, query: { region: 'singapore' } })).data;
  const createLog = (name: string, meal: string, daysAgo: number, timeOfDay: string) => ({
    ...convertCatalogFood(foods.find((food) => food.name.startsWith(name))!),
    servings: 1,
    meal,
    loggedAt: getInstant(daysAgo, timeOfDay),
  });
  const createReading = (daysAgo: number, timeOfDay: string, valueMgdl: number) => ({
    valueMgdl,
    context: 'random',
    takenAt: getInstant(daysAgo, timeOfDay),
  });
  await addRecords(user, {
    foodLogs: [
      ...[0, 1, 2, 3].flatMap((daysAgo) => [
        createLog('Kaya toast', 'breakfast', daysAgo, '07:40'),
        createLog('Kopi C kosong', 'breakfast', daysAgo, '07:45'),
      ]),
      ...[1, 2, 3].flatMap((daysAgo) => [
        createLog('Chicken rice, steamed', 'lunch', daysAgo, '12:30'),
        createLog('Barley drink', 'lunch', daysAgo, '12:35'),
        createLog('Sliced fish soup', 'dinner', daysAgo, '19:00'),
      ]),
    ],
    glucose: [1, 2, 3].flatMap((daysAgo) => [
      createReading(daysAgo, '12:20', 110),
      createReading(daysAgo, '14:30', 160 + 6 * daysAgo),
      createReading(daysAgo, '18:50', 112),
      createReading(daysAgo, '21:00', 122 + daysAgo),
    ]),
  });
  return user;
}

async function pressControl(page: Page, name: string | RegExp, role: 'button' | 'tab' = 'button') {
  await page.getByRole(role, { name }).first().click();
}

test('logging food', async ({ page }) => {
  const user = await createMemberWithMeals();
  await openApp(page, { user, route: '/nutrition/log', now: getInstant(0, '12:40') });
  await expect(page.getByText('Repeat a meal')).toBeVisible();
  await captureScreen(page, 'nutrition/log');

  await pressControl(page, /^Yesterday’s lunch/);
  await captureScreen(page, 'nutrition/repeat');
  await pressControl(page, 'Close');
  await pressControl(page, 'Quick carbs');
  await pressControl(page, 'Add to lunch');
  await captureScreen(page, 'nutrition/quick-carbs-error');
  await pressControl(page, 'Close');

  await page.getByLabel('Search foods').fill('chicken rice steamed');
  await expect(page.getByRole('button', { name: /^Chicken rice, steamed/ }).first()).toBeVisible();
  await captureScreen(page, 'nutrition/results');
  await pressControl(page, /^Chicken rice, steamed, \d/);
  await captureScreen(page, 'nutrition/portion');
  await pressControl(page, 'See lower-carb swaps');
  await captureScreen(page, 'nutrition/portion-swaps');
  await page.getByLabel('Serving size').selectOption({ label: 'Grams' });
  await page.getByLabel('Grams', { exact: true }).fill('0');
  await pressControl(page, 'Add to lunch');
  await captureScreen(page, 'nutrition/portion-error');
  await page.getByLabel('Grams', { exact: true }).fill('250');
  await pressControl(page, 'Add to lunch');
  await expect(page.getByText('In this lunch')).toBeVisible();
  await captureScreen(page, 'nutrition/log-added');

  await page.getByLabel('Search foods').fill('zyxquv');
  await expect(page.getByText('No match')).toBeVisible();
  await pressControl(page, 'Add my own food');
  await page.getByLabel('Serving weight').fill('30');
  await page.getByLabel('Total carbs').fill('45');
  await pressControl(page, 'Save food');
  await captureScreen(page, 'nutrition/custom-food-error');
});

test('diary and insights', async ({ page }) => {
  const user = await createMemberWithMeals();
  await openApp(page, { user, route: '/nutrition/diary', now: getInstant(0, '12:40') });
  await expect(page.getByRole('button', { name: /^Kaya toast/ })).toBeVisible();
  await captureScreen(page, 'nutrition/diary');
  await pressControl(page, /^Kaya toast/);
  await captureScreen(page, 'nutrition/edit');
  await pressControl(page, 'Back');
  await pressControl(page, /^Meals and my glucose/);
  await expect(page.getByText(/rose about 62/).first()).toBeVisible();
  await captureScreen(page, 'nutrition/responses');
});

test('meals and recipes', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/nutrition/meals' });
  await expect(page.getByRole('button', { name: 'Plan my week' })).toBeVisible();
  await pressControl(page, 'Plan my week');
  await expect(page.getByText('The whole week')).toBeVisible();
  await pressControl(page, 'Log breakfast');
  await pressControl(page, 'Add to breakfast');
  await expect(page.getByText('Logged', { exact: true })).toBeVisible();
  await captureScreen(page, 'nutrition/plan');
  await pressControl(page, 'Swap lunch');
  await captureScreen(page, 'nutrition/plan-swap');
  await pressControl(page, 'Close');
  await pressControl(page, 'Shopping', 'tab');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'nutrition/shopping');
  await pressControl(page, 'Recipes', 'tab');
  await captureScreen(page, 'nutrition/recipes');
  await pressControl(page, /Thunder tea rice/);
  await captureScreen(page, 'nutrition/recipe');
  await navigateTo(page, '/nutrition/log?meal=lunch');
  await expect(page.getByText('From your plan')).toBeVisible();
  await captureScreen(page, 'nutrition/log-planned');
});
