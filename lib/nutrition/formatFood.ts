import { formatNumber } from '../input/parseNumber';

import { roundTo, type FoodServing, type Nutrients } from './portions';
import type { NutritionTotals } from './totals';

const FRACTION_GLYPHS: Record<number, string | undefined> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Serving words whose plural is regular. Any other label is multiplied: `2 × 3 oz`. */
const COUNTED_LABEL_PATTERN =
  /^1 ((?:(?:small|medium|large) )?(?:bar|bottle|bowl|can|clove|cup|egg|fillet|glass|katori|mug|packet|piece|plate|portion|pot|roll|sandwich|scoop|serving|slice|stick|wrap))\b(.*)$/;

/** Whole grams from 10 up, and one decimal below. The space does not break. */
export function formatGrams(grams: number): string {
  return `${grams < 10 ? roundTo(grams, 1) : formatNumber(grams)}\u00a0g`;
}

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)}\u00a0kcal`;
}

/** `1.5` becomes `1½`. */
export function formatQuantity(quantity: number): string {
  const glyph = FRACTION_GLYPHS[quantity % 1];
  return glyph ? `${Math.floor(quantity) || ''}${glyph}` : String(roundTo(quantity, 2));
}

export function formatServingCount(servingLabel: string, servings: number): string {
  if (servings === 1) return servingLabel;
  const quantity = formatQuantity(servings);
  const [, noun, remainder] = COUNTED_LABEL_PATTERN.exec(servingLabel) ?? [];
  // A remainder with a number describes one serving, so `1 bowl (7 pieces)` is not pluralised.
  if (!noun || /\d/.test(remainder))
    return `${quantity} × ${servingLabel.replace(/^1 (?=[a-z])/i, '')}`;
  const pluralSuffix = /(ss|ch)$/.test(noun) ? 'es' : 's';
  return `${quantity} ${noun}${servings > 1 ? pluralSuffix : ''}${remainder}`;
}

/** Returns `2 plates (760 g)`, `150 g` for a weight, and `''` for quick carbs. */
export function formatServing(
  { servingLabel, servingG }: Pick<FoodServing, 'servingLabel' | 'servingG'>,
  servings = 1,
): string {
  if (servingG === null) return '';
  const weight = formatGrams(servingG * servings);
  const isLabelledByWeight = /^[\d.]* ?g?$/.test(servingLabel);
  if (isLabelledByWeight) return weight;
  const count = formatServingCount(servingLabel, servings);
  return count.endsWith(')') ? `${count}, ${weight}` : `${count} (${weight})`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A plus sign marks a sum that leaves out foods whose figure is unknown. */
export function formatTotalKcal({ kcal, hasUnknownKcal }: NutritionTotals): string {
  return hasUnknownKcal ? `${formatNumber(kcal)}+\u00a0kcal` : formatKcal(kcal);
}

/** Lists fibre, protein and fat. An unknown figure is never shown as zero. */
export function formatMacronutrients({ fiberG, proteinG, fatG }: Nutrients): string {
  return joinDetails(
    fiberG === null ? 'Fibre not known' : `Fibre\u00a0${formatGrams(fiberG)}`,
    proteinG !== null && `Protein\u00a0${formatGrams(proteinG)}`,
    fatG !== null && `Fat\u00a0${formatGrams(fatG)}`,
  );
}
