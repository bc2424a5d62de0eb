import { createLog } from '../../test/nutritionFactories';

import { formatServing } from './formatFood';
import { applyPortion, parseServings, stepAmount, WEIGHED_PORTION } from './portions';

const plate = createLog({ servingG: 400, carbsG: 68, fiberG: null });
const weighedPlate = applyPortion(plate, WEIGHED_PORTION);

it('restates carbs for another portion', () => {
  expect(weighedPlate.carbsG).toBe(17);
});

it('keeps unknown fibre unknown in another portion', () => {
  expect(weighedPlate.fiberG).toBeNull();
});

it.each([
  ['2', 2],
  [' 1,5 ', 1.5],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1/3', 0.33],
])('reads "%s" as %d servings', (text, expectedServings) => {
  expect(parseServings(text, plate)).toEqual({ isValid: true, value: expectedServings });
});

it.each(['0', '-1', '', '1/0', '0/2', '2abc', '51'])(
  'refuses "%s" servings with the range',
  (text) => {
    expect(parseServings(text, plate)).toEqual({
      isValid: false,
      message: expect.stringContaining('from 0.1 to 50 servings'),
    });
  },
);

it('reads grams as a multiple of 100 g', () => {
  expect(parseServings('150', weighedPlate)).toEqual({ isValid: true, value: 1.5 });
});

it.each([
  [1, 1, 1.5],
  [1, -1, 0.75],
  [0.75, 1, 1],
  [1.3, -1, 1],
  [0.25, -1, 0.25],
  [50, 1, 50],
])('steps %d servings in direction %d to %d', (amount, direction, expectedAmount) => {
  expect(stepAmount(amount, direction, plate)).toBe(expectedAmount);
});

it.each([
  ['1 plate', 380, 1, '1 plate (380\u00a0g)'],
  ['1 plate', 380, 2, '2 plates (760\u00a0g)'],
  ['1 glass', 200, 1.5, '1½ glasses (300\u00a0g)'],
  ['1 cup, sliced', 150, 0.5, '½ cup, sliced (75\u00a0g)'],
  ['1 tbsp', 15, 2, '2 tbsp (30\u00a0g)'],
  ['1 bowl (7 pieces)', 500, 2, '2 × bowl (7 pieces), 1,000\u00a0g'],
  ['3 oz', 85, 2, '6 oz (170\u00a0g)'],
  ['1 medium', 40, 3, '3 medium (120\u00a0g)'],
  ['2 biscuits', 12, 1.5, '3 biscuits (18\u00a0g)'],
  ['2 large eggs', 100, 0.5, '1 large egg (50\u00a0g)'],
  ['1/2 cup', 60, 3, '1½ cups (180\u00a0g)'],
  ['2 slices with butter', 70, 2, '2 × 2 slices with butter (140\u00a0g)'],
  ['1 quesadilla', 180, 2, '2 × quesadilla (360\u00a0g)'],
  ['100 g', 100, 1.5, '150\u00a0g'],
  ['', null, 1, ''],
])('formats "%s" of %d g times %d', (servingLabel, servingG, servings, expectedText) => {
  expect(formatServing({ servingLabel, servingG }, servings)).toBe(expectedText);
});
