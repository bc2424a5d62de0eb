import { getTextMetrics } from './typography';

it('doubles body text at a scale of 2', () => {
  expect(getTextMetrics('body', 2).font.fontSize).toBe(34);
});

it('limits the product of the app and system scales for hero text', () => {
  const { font, maxFontSizeMultiplier } = getTextMetrics('hero', 1.2);

  expect(font.fontSize * maxFontSizeMultiplier).toBeCloseTo(52 * 1.3, 0);
});

it('never returns a multiplier under 1, which the platform would ignore', () => {
  expect(getTextMetrics('caption', 2, { maxScale: 1 }).maxFontSizeMultiplier).toBe(1);
});
