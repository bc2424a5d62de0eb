import { formatNumber, parseNumber } from './parseNumber';

const decimalRules = { minimum: 0.5, maximum: 3000, unitLabel: 'mg' };
const integerRules = { minimum: 0, maximum: 100_000, isInteger: true };

describe('parseNumber', () => {
  it.each([
    ['6.4', 6.4],
    ['6,4', 6.4],
    ['  6,4 ', 6.4],
    [',5', 0.5],
    ['7.', 7],
    ['１２', 12],
    ['96.500', 96.5],
    ['0.625', 0.625],
  ])('reads %j in a decimal field as %d', (text, value) => {
    expect(parseNumber(text, decimalRules)).toEqual({ isValid: true, value });
  });

  it.each(['7000', '7,000', '7.000', '7 000'])('reads %j in a whole-number field', (text) => {
    expect(parseNumber(text, integerRules)).toEqual({ isValid: true, value: 7000 });
  });

  it.each(['', '12abc', '6,4,1', '1e3', '0x10', '.', 'NaN', '1 2'])('rejects %j', (text) => {
    expect(parseNumber(text, decimalRules).isValid).toBe(false);
  });

  it.each(['1,000', '1.000'])('explains how to type the ambiguous %j', (text) => {
    expect(parseNumber(text, decimalRules)).toEqual({
      isValid: false,
      message: `“${text}” can be read two ways. Type 1000 or 1.`,
    });
  });

  it('rejects a fraction in a whole-number field', () => {
    expect(parseNumber('7,5', integerRules).isValid).toBe(false);
  });

  it('names the range and unit for a value above the maximum', () => {
    expect(parseNumber('3001', decimalRules)).toEqual({
      isValid: false,
      message: 'That looks too high. Enter a number from 0.5 to 3000 mg.',
    });
  });
});

describe('formatNumber', () => {
  it.each([
    [7000, 0, '7,000'],
    [93, 1, '93.0'],
    [1234567.891, 2, '1,234,567.89'],
  ])('formats %d with %d decimals', (value, decimalCount, expectedText) => {
    expect(formatNumber(value, decimalCount)).toBe(expectedText);
  });
});
