import { calculateContrastRatio } from '../lib/theme/contrast';
import { palettes, TONES, type ColorName } from '../lib/theme/palettes';

type ColorPair = [foreground: ColorName, background: ColorName];

/** WCAG 2.2: AA for text (1.4.3), AAA in the high-contrast palettes (1.4.6), and non-text (1.4.11). */
const MINIMUM_RATIOS = { text: 4.5, highContrastText: 7, graphic: 3 };

function combineColors(
  foregrounds: readonly ColorName[],
  backgrounds: readonly ColorName[],
): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TINTS = TONES.map((tone) => `${tone}Tint` as const);

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(
    ['textPrimary', 'textSecondary', 'brand'],
    ['canvas', 'card', 'cardMuted', ...TINTS],
  ),
  ...combineColors(TONES, ['canvas', 'card']),
  ...TONES.map((tone): ColorPair => [tone, `${tone}Tint`]),
  ...combineColors(['onBrand'], ['brand', 'brandGradientEnd', 'danger']),
  ...combineColors(['onInverse', 'inverseAccent'], ['inverse']),
  ['textPrimary', 'raised'],
];

const GRAPHIC_PAIRS: ColorPair[] = [
  ...combineColors(['outline'], ['canvas', 'card']),
  ...combineColors(
    ['severeLowFill', 'lowFill', 'inRangeFill', 'highFill', 'veryHighFill'],
    ['card'],
  ),
];

for (const [paletteName, palette] of Object.entries(palettes)) {
  const textMinimum =
    MINIMUM_RATIOS[paletteName.endsWith('HighContrast') ? 'highContrastText' : 'text'];
  const checks = [
    ...TEXT_PAIRS.map((pair) => ({ pair, minimumRatio: textMinimum })),
    ...GRAPHIC_PAIRS.map((pair) => ({ pair, minimumRatio: MINIMUM_RATIOS.graphic })),
  ];
  let failureCount = 0;
  for (const {
    pair: [foreground, background],
    minimumRatio,
  } of checks) {
    const ratio = calculateContrastRatio(palette[foreground], palette[background]);
    if (ratio >= minimumRatio) continue;
    console.error(
      `${paletteName}: ${foreground} on ${background} is ${ratio.toFixed(2)}:1, expected at least ${minimumRatio}:1`,
    );
    failureCount += 1;
    process.exitCode = 1;
  }
  console.log(
    `${paletteName}: ${checks.length - failureCount} of ${checks.length} colour pairs pass`,
  );
}
