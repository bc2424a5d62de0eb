export const fontFamilies = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' } as const;

/** `maxScale` limits the large variants, so that a measurement fits on one line at 320 pt. */
const TEXT_VARIANTS = {
  overline: { fontSize: 14, lineHeight: 20, letterSpacing: 0.4, isBold: true, maxScale: 2 },
  caption: { fontSize: 14, lineHeight: 20, letterSpacing: 0, isBold: false, maxScale: 2.4 },
  body: { fontSize: 17, lineHeight: 24, letterSpacing: 0, isBold: false, maxScale: 2 },
  subtitle: { fontSize: 20, lineHeight: 26, letterSpacing: 0, isBold: true, maxScale: 1.7 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.2, isBold: true, maxScale: 1.5 },
  heading: { fontSize: 30, lineHeight: 36, letterSpacing: -0.5, isBold: true, maxScale: 1.3 },
  display: { fontSize: 36, lineHeight: 42, letterSpacing: -0.7, isBold: true, maxScale: 1.3 },
  hero: { fontSize: 52, lineHeight: 60, letterSpacing: -1.5, isBold: true, maxScale: 1.3 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface TextMetrics {
  font: { fontFamily: string; fontSize: number; letterSpacing: number };
  lineHeight: number;
  /** Limit for the system font scale, which the platform applies on top of `font.fontSize`. */
  maxFontSizeMultiplier: number;
}

export interface TextOptions {
  isBold?: boolean;
  /** Overrides the variant's limit on the combined app and system scale. */
  maxScale?: number;
}

export function getTextMetrics(
  variant: TextVariant,
  appScale: number,
  options: TextOptions = {},
): TextMetrics {
  const definition = TEXT_VARIANTS[variant];
  const { isBold = definition.isBold, maxScale = definition.maxScale } = options;
  const scale = Math.min(appScale, maxScale);
  return {
    font: {
      fontFamily: isBold ? fontFamilies.bold : fontFamilies.regular,
      fontSize: Math.round(definition.fontSize * scale),
      letterSpacing: definition.letterSpacing,
    },
    lineHeight: Math.round(definition.lineHeight * scale),
    maxFontSizeMultiplier: maxScale / scale,
  };
}
