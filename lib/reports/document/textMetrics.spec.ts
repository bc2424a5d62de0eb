import { estimateLineCount } from './textMetrics';

describe('estimateLineCount', () => {
  it.each([
    ['empty text', '', 1],
    ['a short phrase', 'After lunch', 1],
    ['words that wrap', 'Felt shaky after a long walk before dinner', 3],
    ['one word wider than the box', 'W'.repeat(30), 4],
    ['Chinese text without spaces', '餐'.repeat(20), 3],
  ])('estimates %s in 110 px', (_description, text, expectedLineCount) => {
    expect(estimateLineCount(text, 110)).toBe(expectedLineCount);
  });
});
