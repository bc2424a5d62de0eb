import { createFood } from '../../test/nutritionFactories';

import { listRegionSwaps, listSwaps } from './swaps';

const laksa = createFood({ id: 'laksa', carbsG: 60, swapIds: ['pork-soup', 'tofu-soup'] });
const porkSoup = createFood({ id: 'pork-soup', carbsG: 10 });
const tofuSoup = createFood({ id: 'tofu-soup', carbsG: 25, diets: ['halal'] });

function indexFoods(...foods) {
  return new Map(foods.map((food) => [food.id, food]));
}

it('states the carbs that each swap saves', () => {
  const swaps = listSwaps(laksa, indexFoods(porkSoup, tofuSoup), 'none');
  expect(swaps.map((swap) => swap.savedCarbsG)).toEqual([50, 35]);
});

it('states the difference between the rounded figures', () => {
  const swaps = listSwaps(
    { ...laksa, carbsG: 35.4 },
    indexFoods({ ...porkSoup, carbsG: 16.6 }),
    'none',
  );
  expect(swaps[0].savedCarbsG).toBe(18);
});

it('omits a swap that breaks the diet', () => {
  const swaps = listSwaps(laksa, indexFoods(porkSoup, tofuSoup), 'halal');
  expect(swaps.map((swap) => swap.replacement.id)).toEqual(['tofu-soup']);
});

it('omits a swap that a correction left with more carbs', () => {
  expect(listSwaps(laksa, indexFoods({ ...porkSoup, carbsG: 70 }), 'none')).toEqual([]);
});

it('lists no pork dish for a halal member to swap from', () => {
  const porkNoodles = createFood({ isEstimate: true, swapIds: ['tofu-soup'] });
  expect(listRegionSwaps(indexFoods(porkNoodles, tofuSoup), 'singapore', 'halal')).toEqual([]);
});
