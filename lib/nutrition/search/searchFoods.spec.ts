import { createFood } from '../../../test/nutritionFactories';

import { buildFoodIndex, buildFoodIndexAsync } from './foodIndex';
import { createPersonalRanking } from './personalRanking';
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
  createFood({ name: 'Tea with milk and sugar' }),
  createFood({ name: 'Tea with milk, no sugar' }),
  createFood({ name: 'Soya drink, sweetened' }),
  createFood({ name: 'Moong dal' }),
  createFood({ name: 'Moong sprouts' }),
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
  ['two missing spaces', 'friedbeehoon', 'Fried bee hoon'],
  ['a trailing measure', 'banana bread slice', 'Banana bread'],
  ['an extra space', 'corn flakes', 'Cornflakes'],
  ['a leading count', '2 roti', 'Chapati'],
  ['a leading measure', '1/2 cup of blueberries', 'Blueberries, raw'],
  ['a name that starts like an amount', '100 plus', '100 Plus'],
  ['a trailing amount', 'cornflakes 2 bowls', 'Cornflakes'],
  ['a Hindi count', 'ek katori dal', 'Moong dal'],
  ['a Hindi connecting word', 'moong ki dal', 'Moong dal'],
  ['a brand of several words', 'tian tian famous chicken rice', 'Steamed chicken rice'],
  ['an unknown omission', 'chicken rice no skin', 'Steamed chicken rice'],
  ['a side dish', 'chapati with pickle and curd', 'Chapati'],
  ['several unknown words', 'crepe de marisco', 'Crêpe'],
  ['another romanisation', 'mung dal', 'Moong dal'],
  ['a misspelt dish after an unknown word', 'garam chapathi', 'Chapati'],
  ['slang', 'chix rice', 'Steamed chicken rice'],
  ['a participle', 'sprouted moong', 'Moong sprouts'],
  ['a connecting word', 'chicken with rice', 'Steamed chicken rice'],
])('ranks the right food first despite %s', (_variation, query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it.each([
  [
    'a powder',
    'decaf',
    { name: 'Coffee, decaf, powder' },
    { name: 'Coffee, decaf, brewed, black' },
  ],
  [
    'the reverse word order',
    'chocolate milk',
    { name: 'Milk chocolate' },
    { name: 'Chocolate milk' },
  ],
  ['a side dish of that name', 'milk', { name: 'Tea with milk' }, { name: 'Fresh whole milk' }],
  [
    'a prefix of an alias',
    'corn',
    { name: 'Corn flakes', aliases: ['cornflakes'] },
    { name: 'Corn, boiled' },
  ],
  ['another one-letter typo', 'piza', { name: 'Pita' }, { name: 'Cheese pizza' }],
  [
    'a match on a descriptive word',
    'cabbage sabzi dry',
    { name: 'Sabzi, dry' },
    { name: 'Cabbage sabzi', everydayRank: 2 },
  ],
  ['a respelt descriptive word', 'soaked almonds', { name: 'Coated almonds' }, { name: 'Almonds' }],
])('ranks the expected food above %s', (_description, query, otherFood, expectedFood) => {
  const index = buildFoodIndex([otherFood, expectedFood].map(createFood), 'singapore');
  expect(searchFoods(index, query).sections[0].foods[0].name).toBe(expectedFood.name);
});

it('does not take a dry dish for an unprepared food', () => {
  const foods = ['Wanton mee, dry', 'Wanton mee, soup'].map((name) =>
    createFood({ name, isEstimate: true }),
  );
  const { sections } = searchFoods(buildFoodIndex(foods, 'singapore'), 'wanton mee');
  expect(sections[0].foods[0].name).toBe('Wanton mee, dry');
});

it.each([
  ['singapore', ['Steamed chicken rice', 'Chicken and rice soup']],
  ['us', ['Chicken and rice soup', 'Steamed chicken rice']],
])('lists the foods of region %s first', (region, expectedNames) => {
  expect(searchNames('chicken rice', region)).toEqual(expectedNames);
});

it.each([
  'tea without sugar',
  'sugarless tea',
  'sugar-free tea',
  'unsweetened tea',
  'tea w/o sugar',
])('finds only the unsweetened drink for "%s"', (query) => {
  expect(searchNames(query)).toEqual(['Tea with milk, no sugar']);
});

it('marks a match on a misspelling alone as approximate', () => {
  expect(searchFoods(buildFoodIndex(FOODS, 'us'), 'bannana').isApproximate).toBe(true);
});

it('ranks a dish without the typed food below one with it', () => {
  const foods = ['Fish soup, no rice', 'Sliced fish soup with steamed rice'].map((name) =>
    createFood({ name }),
  );
  const { sections } = searchFoods(buildFoodIndex(foods, 'singapore'), 'fish soup with rice');
  expect(sections[0].foods[0].name).toBe('Sliced fish soup with steamed rice');
});

it('never takes sweetened for a misspelling of unsweetened', () => {
  const result = searchFoods(buildFoodIndex(FOODS, 'singapore'), 'soya drink unsweetened');
  expect(result.isApproximate).toBe(true);
});

it("ranks a dish that breaks the member's diet lower", () => {
  const foods = [
    createFood({ name: 'Mutton curry', isEstimate: true }),
    createFood({ name: 'Potato curry', diets: ['vegetarian'] }),
  ];
  const ranking = createPersonalRanking(new Set(), 'vegetarian');
  const { sections } = searchFoods(buildFoodIndex(foods, 'singapore'), 'curry', ranking);
  expect(sections[0].foods[0].name).toBe('Potato curry');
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

it.each(['', '   ', '?!', 'steamed zzqx', '.*', 'zzqx', 'constructor', 'x'.repeat(10_000)])(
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
