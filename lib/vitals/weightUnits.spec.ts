import { getParsedValue } from '../input/parseNumber';

import {
  formatWeight,
  formatWeightChange,
  formatWeightDifference,
  formatWeightValue,
  isLargeWeightChange,
  parseWeight,
} from './weightUnits';

describe('parseWeight', () => {
  it.each([
    ['30', 'kg', 30],
    ['300', 'kg', 300],
    [' 96,5 ', 'kg', 96.5],
    ['151', 'lb', 68.4924],
    ['66.2', 'lb', 30.0278],
    ['661.3', 'lb', 299.9606],
  ] as const)('parses "%s" %s as %d kg', (text, unit, expectedKg) => {
    expect(getParsedValue(parseWeight(text, unit))).toBeCloseTo(expectedKg, 4);
  });

  it.each([
    ['29.9', 'kg', 'from 30 to 300 kg'],
    ['300.1', 'kg', 'from 30 to 300 kg'],
    ['66.1', 'lb', 'from 66.2 to 661.3 lb'],
    ['661.4', 'lb', 'from 66.2 to 661.3 lb'],
    ['80kg', 'kg', 'from 30 to 300 kg'],
  ] as const)('rejects "%s" %s with the range in that unit', (text, unit, expectedRange) => {
    expect(parseWeight(text, unit)).toEqual({
      isValid: false,
      message: expect.stringContaining(expectedRange),
    });
  });

  it.each([96.5, 30, 300, 68.49244787])(
    'keeps %d kg when its text in pounds is unchanged',
    (kg) => {
      expect(getParsedValue(parseWeight(formatWeightValue(kg, 'lb'), 'lb', kg))).toBe(kg);
    },
  );
});

describe('formatWeight', () => {
  it('displays a weight in pounds as it was typed', () => {
    expect(formatWeight(getParsedValue(parseWeight('151', 'lb')), 'lb')).toBe('151.0 lb');
  });

  it('displays kilograms to one decimal', () => {
    expect(formatWeight(93, 'kg')).toBe('93.0 kg');
  });
});

describe('formatWeightChange', () => {
  it.each([
    [-1.24, '−1.2'],
    [0.4, '+0.4'],
    [-0.04, '0.0'],
  ])('formats %d kg as %s', (changeKg, expectedText) => {
    expect(formatWeightChange(changeKg, 'kg')).toBe(expectedText);
  });
});

describe('isLargeWeightChange', () => {
  it.each([
    [77, 70, false],
    [77.1, 70, true],
    [63, 70, false],
    [62.9, 70, true],
  ])('evaluates %d kg after %d kg as %s', (weightKg, previousWeightKg, expected) => {
    expect(isLargeWeightChange(weightKg, previousWeightKg)).toBe(expected);
  });
});

it('subtracts displayed weights: 213.0 lb less 205.0 lb is 8.0 lb', () => {
  expect(formatWeightDifference(96.6, 93, 'lb')).toBe('8.0 lb');
});
