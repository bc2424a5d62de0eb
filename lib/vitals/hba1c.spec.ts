import { getParsedValue } from '../input/parseNumber';

import { formatHba1c, formatHba1cValue, parseHba1c } from './hba1c';

describe('formatHba1c', () => {
  it.each([
    [5.7, '39 mmol/mol'],
    [6.5, '48 mmol/mol'],
    [7, '53 mmol/mol'],
    [9, '75 mmol/mol'],
  ])('converts %d%% to %s', (percent, expectedText) => {
    expect(formatHba1c(percent, 'mmolmol')).toBe(expectedText);
  });

  it('displays percent to one decimal', () => {
    expect(formatHba1c(7, 'percent')).toBe('7.0%');
  });
});

describe('parseHba1c', () => {
  it('displays every valid mmol/mol value as it was typed', () => {
    const texts = Array.from({ length: 186 }, (_, index) => String(index + 10));

    const displayedTexts = texts.map((text) =>
      formatHba1cValue(getParsedValue(parseHba1c(text, 'mmolmol')), 'mmolmol'),
    );

    expect(displayedTexts).toEqual(texts);
  });

  it.each(['9', '196'])('rejects %s mmol/mol with the range in that unit', (text) => {
    expect(parseHba1c(text, 'mmolmol')).toEqual({
      isValid: false,
      message: expect.stringContaining('from 10 to 195 mmol/mol'),
    });
  });

  it('keeps the stored percent when its text in mmol/mol is unchanged', () => {
    expect(getParsedValue(parseHba1c('48', 'mmolmol', 6.5))).toBe(6.5);
  });
});
