import { listRecipes } from '../../../lib/api/generated';
import { UNKNOWN_ID, type PathContext, type RouteGroup } from '../../support/routeDeclaration';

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

export const NUTRITION_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'member',
    records: { customFoods: [CUSTOM_FOOD] },
    routes: [
      { name: 'diary', file: '(member)/nutrition/diary', path: '/nutrition/diary' },
      { name: 'log', file: '(member)/nutrition/log', path: '/nutrition/log' },
      {
        name: 'edit-log',
        file: '(member)/nutrition/logs/[id]',
        path: ({ findRecordId }) => `/nutrition/logs/${findRecordId('foodLogs')}`,
      },
      { name: 'new-food', file: '(member)/nutrition/foods/new', path: '/nutrition/foods/new' },
      {
        name: 'edit-food',
        file: '(member)/nutrition/foods/[id]',
        path: ({ findRecordId }) => `/nutrition/foods/${findRecordId('customFoods')}`,
      },
      { name: 'meals', file: '(member)/nutrition/meals', path: '/nutrition/meals' },
      { name: 'recipe', file: '(member)/nutrition/recipes/[recipeId]', path: getRecipePath },
      { name: 'responses', file: '(member)/nutrition/responses', path: '/nutrition/responses' },
      { name: 'swaps', file: '(member)/nutrition/swaps', path: '/nutrition/swaps' },
    ],
  },
];
