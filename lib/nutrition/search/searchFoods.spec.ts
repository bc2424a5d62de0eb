import { createFood } from '../../../test/nutritionFactories';

import { buildFoodIndex, buildFoodIndexAsync } from './foodIndex';
import { searchFoods } from './searchFoods';

const FOODS = [
  createFood({ name: 'Banana bread', region: 'us', everydayRank: 1 }),
  createFood({ name: 'Bananas, raw', region: 'us', everydayRank: 0 }),
  createFood({ name: 'Chicken and rice soup', region: 'us' }),
  createFood({ name: 'Rotisserie chicken', region: 'us' }),
  createFood({ name: 'Chocolate chip cookies', region: 'us' }),
  createFood({ name: 'Blueberries, raw', region: 'us' }),
  createFood({ name: 'Cornflakes', region: 'us' }),
  createFood({ name: 'Crêpe', region: 'intl' }),
  createFood({ name: "Shepherd's pie", region: 'intl' }),
  createFood({ name: 'Chapati', region: 'south_asia', aliases: ['roti', 'phulka'] }),
  createFood({ name: 'Steamed chicken rice', aliases: ['鸡饭'] }),
  createFood({ name: 'Fried bee hoon' }),
  createFood({ name: '100 Plus' }),
];

function searchNames(query, region = 'singapore') {
  const { sections } = searchFoods(buildFoodIndex(FOODS, region), query);
  return sections.flatMap((section) => section.foods.map((food) => food.name));
}

it.each([
  ['word order', 'rice chicken', 'Steamed chicken rice'],
  ['case and spacing', '  CHICKEN   Rice ', 'Steamed chicken rice'],
  ['a missing accent', 'crepe', 'Crêpe'],
  ['an added accent', 'chapatí', 'Chapati'],
  ['a missing apostrophe', 'shepherds pie', "Shepherd's pie"],
  ['an alias', 'phulka', 'Chapati'],
  ['a non-Latin alias', '鸡饭', 'Steamed chicken rice'],
  ['an extra letter', 'bannana', 'Bananas, raw'],
  ['swapped letters', 'chicken rcie', 'Steamed chicken rice'],
  ['a singular for a plural', 'blueberry', 'Blueberries, raw'],
  ['a half-typed plural', 'blueberri', 'Blueberries, raw'],
  ['half-typed words', 'choc chip cook', 'Chocolate chip cookies'],
  ['a missing space', 'fried beehoon', 'Fried bee hoon'],
  ['an extra space', 'corn flakes', 'Cornflakes'],
  ['a leading count', '2 roti', 'Chapati'],
  ['a leading measure', '1/2 cup of blueberries', 'Blueberries, raw'],
  ['a name that starts like an amount', '100 plus', '100 Plus'],
  ['a connecting word', 'chicken with rice', 'Steamed chicken rice'],
])('ranks the right food first despite %s', (_variation, query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it.each([
  ['singapore', ['Steamed chicken rice', 'Chicken and rice soup']],
  ['us', ['Chicken and rice soup', 'Steamed chicken rice']],
])('lists the foods of region %s first', (region, expectedNames) => {
  expect(searchNames('chicken rice', region)).toEqual(expectedNames);
});

it('ranks the plain food above a product made from it', () => {
  expect(searchNames('banana', 'us')).toEqual(['Bananas, raw', 'Banana bread']);
});

it("ranks another region's whole word above a local prefix", () => {
  expect(searchNames('roti', 'us')).toEqual(['Chapati', 'Rotisserie chicken']);
});

it('marks results that lack one of the words as approximate', () => {
  const result = searchFoods(buildFoodIndex(FOODS, 'us'), 'grandmother chapati');
  expect(result).toMatchObject({
    isApproximate: true,
    sections: [{ foods: [{ name: 'Chapati' }] }],
  });
});

it.each(['', '   ', '?!', '.*', 'zzqx', 'constructor', 'x'.repeat(10_000)])(
  'finds nothing for query %#',
  (query) => {
    expect(searchNames(query)).toEqual([]);
  },
);

it('finds a food in the last batch of an index built asynchronously', async () => {
  const fillers = Array.from({ length: 450 }, () => createFood());
  const index = await buildFoodIndexAsync([...fillers, createFood({ name: 'Laksa' })], 'singapore');
  expect(searchFoods(index, 'laksa').sections[0].foods).toMatchObject([{ name: 'Laksa' }]);
});
