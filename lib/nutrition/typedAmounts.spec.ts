import { createFood } from '../../test/nutritionFactories';

import { convertCatalogFood } from './loggableFoods';
import { splitAmount } from './search/splitAmount';
import { convertTypedAmount } from './typedAmounts';

function convertQuery(query: string, name: string, servingLabel: string) {
  const { amount } = splitAmount(query);
  return (
    amount && convertTypedAmount(amount, convertCatalogFood(createFood({ name, servingLabel })))
  );
}

it.each([
  ['3 roti', 'Chapati', '1 medium', 3],
  ['do roti', 'Chapati', '1 medium', 2],
  ['idli 4 nos', 'Idli', '2 pieces', 2],
  ['thepla 2', 'Thepla', '1 piece', 2],
  ['weetabix x2', 'Weetabix biscuit', '2 biscuits', 1],
  ['3 eggs', 'Scrambled eggs', '2 large eggs', 1.5],
  ['sushi 3 pcs', 'Sushi', '6 pieces', 0.5],
  ['half a cup of rice', 'Rice', '1 cup', 0.5],
  ['1 1/2 cups oats', 'Oats', '1/2 cup', 3],
  ['2 glasses milk', 'Milk', '1 glass', 2],
  ['steak 6 oz', 'Steak', '3 oz', 2],
])('reads "%s" of %s in %s as %d servings', (query, name, servingLabel, servings) => {
  expect(convertQuery(query, name, servingLabel)).toEqual({ servingLabel, servings });
});

it.each(['150g rice', 'rice 150 gms'])('reads "%s" as a weight', (query) => {
  expect(convertQuery(query, 'Rice', '1 cup')).toEqual({ servingLabel: '100 g', servings: 1.5 });
});

it.each([
  ['a count of a measured food', '10 almonds', 'Almonds', '1 oz'],
  ['another unit', '2 bowls rice', 'Rice', '1 cup'],
  ["a number in the food's name", '12 grain bread', 'Bread, 12 grain', '1 slice'],
  ['half in a dish name', 'half boiled egg', 'Egg, boiled', '1 large'],
  ['a number that ends a dish name', 'chicken 65', 'Chicken 65', '6 pieces'],
  ['a percentage', '2% cheese', 'Cheese', '1 slice'],
  ['a count above the limit', '60 roti', 'Chapati', '1 medium'],
  ['zero', '0 roti', 'Chapati', '1 medium'],
])('ignores %s', (_reason, query, name, servingLabel) => {
  expect(convertQuery(query, name, servingLabel)).toBeUndefined();
});
