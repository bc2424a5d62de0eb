import type { Page } from '@playwright/test';

import { listRecipes } from '../../../lib/api/generated';
import {
  UNKNOWN_ID,
  type PathContext,
  type RouteGroup,
  type ScreenState,
} from '../../support/routeDeclaration';

const CUSTOM_FOOD = {
  id: '5b0c1f0e-7a52-4c0b-9a53-0d6f4a1c2e77',
  name: 'Oat porridge with egg',
  servingLabel: '1 bowl',
  servingG: 280,
  carbsG: 31,
};

async function getRecipePath({ state, user }: PathContext) {
  const { recipes } = (await listRecipes({ client: user.api })).data;
  return `/nutrition/recipes/${state === 'empty' ? UNKNOWN_ID : recipes[0].id}`;
}

/** Recent days are in memory from start-up, so only an older week can be loading or unreadable. */
async function openOlderWeek(page: Page, state: ScreenState) {
  if (state !== 'loading' && state !== 'error') return;
  for (let weekCount = 0; weekCount < 10; weekCount += 1) {
    await page.getByRole('button', { name: 'Previous week' }).click();
  }
}

async function searchForLaksa(page: Page, state: ScreenState) {
  await page.getByLabel('Search foods').fill(state === 'empty' ? 'zyxquv' : 'laksa');
}

async function saveCustomFood(page: Page, state: ScreenState) {
  if (state === 'empty') return;
  await page.getByLabel('Name', { exact: true }).fill('Wheat rusk');
  await page.getByLabel('Serving weight').fill('20');
  await page.getByLabel('Total carbs').fill('15');
  if (state === 'loading' || state === 'error')
    await page.getByRole('button', { name: 'Save food' }).click();
}

async function planWeek(page: Page, state: ScreenState) {
  if (state !== 'filled' && state !== 'offline') return;
  await page.getByRole('button', { name: /^Plan my week/ }).click();
  await page.getByText('The whole week').waitFor();
}

export const NUTRITION_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'member',
    records: { customFoods: [CUSTOM_FOOD] },
    routes: [
      {
        name: 'diary',
        file: '(member)/nutrition/diary',
        path: '/nutrition/diary',
        prepareScreen: openOlderWeek,
      },
      { name: 'log', file: '(member)/nutrition/log', path: '/nutrition/log' },
      {
        name: 'search',
        file: '(member)/nutrition/log',
        path: '/nutrition/log?meal=dinner',
        prepareScreen: searchForLaksa,
      },
      {
        name: 'edit-log',
        file: '(member)/nutrition/logs/[id]',
        path: ({ findRecordId }) => `/nutrition/logs/${findRecordId('foodLogs')}`,
      },
      {
        name: 'edit-food',
        file: '(member)/nutrition/foods/[id]',
        path: ({ findRecordId }) => `/nutrition/foods/${findRecordId('customFoods')}`,
      },
      {
        name: 'meals',
        file: '(member)/nutrition/meals',
        path: '/nutrition/meals',
        prepareScreen: planWeek,
      },
      { name: 'recipe', file: '(member)/nutrition/recipes/[recipeId]', path: getRecipePath },
      { name: 'responses', file: '(member)/nutrition/responses', path: '/nutrition/responses' },
      { name: 'swaps', file: '(member)/nutrition/swaps', path: '/nutrition/swaps' },
      // Last, because leaving a form with unsaved text opens a dialog.
      {
        name: 'new-food',
        file: '(member)/nutrition/foods/new',
        path: '/nutrition/foods/new',
        prepareScreen: saveCustomFood,
      },
    ],
  },
];
