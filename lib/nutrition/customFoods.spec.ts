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
