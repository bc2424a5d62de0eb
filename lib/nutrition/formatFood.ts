import { formatNumber } from '../input/parseNumber';

import { roundTo, type FoodServing } from './portions';
import type { NutritionTotals } from './totals';

const FRACTION_GLYPHS: Record<number, string | undefined> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Serving words whose plural is regular, and those that take none. */
const REGULAR_UNITS = new Set(
  `bagel bar biscuit bottle bowl can clove cookie cracker cup date egg fillet fruit glass grape
  handful katori mug packet piece plate portion pot roll sandwich scoop serving slice stick
  tortilla tumbler wrap`.split(/\s+/),
);
const INVARIANT_UNITS = new Set(['small', 'medium', 'large', 'tsp', 'tbsp', 'oz']);

const SERVING_LABEL_PATTERN =
  /^(\d+)(?:\/([1-9]))? ((?:small|medium|large) (?=[a-z]))?([a-z]+)(.*)$/;

interface ServingLabelParts {
  count: number;
  /** `large `, with its space, or empty. */
  size: string;
  /** Singular. */
  unit: string;
  remainder: string;
}

/** Splits `2 large eggs, boiled`. Returns undefined for a label that does not start with a count. */
export function splitServingLabel(servingLabel: string): ServingLabelParts | undefined {
  const match = SERVING_LABEL_PATTERN.exec(servingLabel);
  if (!match) return undefined;
  const [, numerator, denominator = 1, size = '', word, remainder] = match;
  const singulars = [word.replace(/s$/, ''), word.replace(/es$/, '')];
  const unit = singulars.find((singular) => REGULAR_UNITS.has(singular)) ?? word;
  return { count: Number(numerator) / Number(denominator), size, unit, remainder };
}

/** Whole grams from 10 up, and one decimal below. */
export function roundGrams(grams: number): number {
  return roundTo(grams, grams < 10 ? 1 : 0);
}

/** The space does not break. */
export function formatGrams(grams: number): string {
  return `${grams < 10 ? roundGrams(grams) : formatNumber(grams)}\u00a0g`;
}

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)}\u00a0kcal`;
}

/** `1.5` becomes `1½`. */
export function formatQuantity(quantity: number): string {
  const glyph = FRACTION_GLYPHS[quantity % 1];
  return glyph ? `${Math.floor(quantity) || ''}${glyph}` : String(roundTo(quantity, 2));
}

function pluralizeUnit(unit: string): string {
  if (INVARIANT_UNITS.has(unit)) return unit;
  return unit + (/(ss|ch)$/.test(unit) ? 'es' : 's');
}

/** 1½ servings of `2 biscuits` is `3 biscuits`. A label with another unit reads `2 × drink`. */
export function formatServingCount(servingLabel: string, servings: number): string {
  if (servings === 1) return servingLabel;
  const { count = 1, size = '', unit = '', remainder = '' } = splitServingLabel(servingLabel) ?? {};
  // A remainder with a number describes one serving, so `1 bowl (7 pieces)` is not pluralised.
  if (
    !(REGULAR_UNITS.has(unit) || INVARIANT_UNITS.has(unit)) ||
    /\d|\b(and|with)\b/.test(remainder)
  ) {
    return `${formatQuantity(servings)} × ${servingLabel.replace(/^1 (?=[a-z])/i, '')}`;
  }
  const total = roundTo(count * servings, 2);
  return `${formatQuantity(total)} ${size}${total > 1 ? pluralizeUnit(unit) : unit}${remainder}`;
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

/** Joins the parts that are present with a middle dot, which never starts a line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

/** A plus sign marks a sum that leaves out foods whose figure is unknown. */
export function formatTotalKcal({ kcal, hasUnknownKcal }: NutritionTotals): string {
  return hasUnknownKcal ? `${formatNumber(kcal)}+\u00a0kcal` : formatKcal(kcal);
}
