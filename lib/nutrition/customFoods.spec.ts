import cases from '../../server/contracts/custom_food_cases.json';

import { formatCustomFoodText, parseCustomFood } from './customFoods';

const TEXT = formatCustomFoodText({ name: 'Oat bar', servingG: 40, carbsG: 22 });

it.each(cases)('$name', ({ isValid, ...food }) => {
  expect(parseCustomFood(formatCustomFoodText(food)).food !== null).toBe(isValid);
});

it('stores a figure left blank as unknown, not zero', () => {
  expect(parseCustomFood(TEXT).food).toMatchObject({ fiberG: null, kcal: null });
});

it('reads a decimal comma', () => {
  expect(parseCustomFood({ ...TEXT, carbsG: '21,5' }).food.carbsG).toBe(21.5);
});

it.each([
  ['name', '   '],
  ['servingG', ''],
  ['carbsG', ''],
  ['carbsG', '41'],
  ['fatG', 'some'],
  ['kcal', '700'],
])('puts the error on %s for "%s"', (field, text) => {
  expect(Object.keys(parseCustomFood({ ...TEXT, [field]: text }).errors)).toEqual([field]);
});

it('converts figures per 100 g to the serving', () => {
  const text = { ...TEXT, nutrientBasis: 'per100g', carbsG: '67.5', kcal: '450' };
  expect(parseCustomFood(text).food).toMatchObject({ carbsG: 27, kcal: 180, fiberG: null });
});

it('refuses figures per 100 g that cannot fit in 100 g', () => {
  const text = { ...TEXT, nutrientBasis: 'per100g', carbsG: '80', fatG: '30' };
  expect(parseCustomFood(text).errors.carbsG).toContain('cannot fit in 100\u00a0g');
});
