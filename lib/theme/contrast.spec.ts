import { calculateContrastRatio } from './contrast';

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#0E6B6B', '#0E6B6B', 1],
])('calculates the contrast of %s on %s as %d', (foreground, background, expectedRatio) => {
  expect(calculateContrastRatio(foreground, background)).toBeCloseTo(expectedRatio, 2);
});

it('refuses a translucent colour', () => {
  expect(() => calculateContrastRatio('rgba(0, 0, 0, 0.5)', '#FFFFFF')).toThrow('#RRGGBB');
});
