import { createRecipe } from '../../test/nutritionFactories';

import { buildShoppingList, formatCookingAmount, formatShoppingAmount } from './shoppingList';

const eggs = {
  key: 'egg',
  name: 'Eggs',
  aisle: 'dairy',
  grams: 200,
  measure: { unit: 'piece', grams: 50 },
};
const water = { key: 'water', name: 'Water', aisle: 'pantry', grams: 240, measure: null };

it('adds up an ingredient across meals, scaled to the planned servings', () => {
  const recipe = createRecipe({ servings: 2, ingredientAmounts: [eggs] });
  const meals = [
    { recipe, servings: 1 },
    { recipe, servings: 1.5 },
  ];
  expect(buildShoppingList(meals)).toMatchObject([
    { title: 'Dairy and eggs', items: [{ name: 'Eggs', grams: 250 }] },
  ]);
});

it('leaves water off the list', () => {
  const recipe = createRecipe({ ingredientAmounts: [water] });
  expect(buildShoppingList([{ recipe, servings: 1 }])).toEqual([]);
});

it('rounds a count up for buying', () => {
  expect(formatShoppingAmount({ ...eggs, grams: 225 })).toBe('5 (250\u00a0g)');
});

it.each([
  [0.5, 5],
  [41, 45],
  [113, 120],
  [200, 200],
  [463, 475],
])('rounds %d g up to %d g for buying', (grams, expectedGrams) => {
  expect(formatShoppingAmount({ ...eggs, measure: null, grams })).toBe(`${expectedGrams}\u00a0g`);
});

it.each([
  [{ unit: 'tsp', grams: 4.5 }, 6.75, '1½ tsp (6.8\u00a0g)'],
  [{ unit: 'slice', grams: 32 }, 64, '2 slices (64\u00a0g)'],
  [{ unit: 'tsp', grams: 6 }, 0.4, '0.4\u00a0g'],
  [null, 260, '260\u00a0g'],
])('formats %j of %d g for cooking', (measure, grams, expectedText) => {
  expect(formatCookingAmount({ ...eggs, measure, grams })).toBe(expectedText);
});
