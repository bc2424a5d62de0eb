import type { Food, FoodLog } from '../api/generated';
import { parseNumber, type NumberRules, type ParseResult } from '../input/parseNumber';

/** What a log copies from a food: its name, one serving, and the nutrients of that serving. */
export type FoodServing = Pick<
  FoodLog,
  | 'foodId'
  | 'name'
  | 'servingLabel'
  | 'servingG'
  | 'kcal'
  | 'carbsG'
  | 'proteinG'
  | 'fatG'
  | 'fiberG'
  | 'isEstimate'
>;

export type Nutrients = Pick<FoodServing, 'kcal' | 'carbsG' | 'proteinG' | 'fatG' | 'fiberG'>;

export type Portion = NonNullable<Food['portions']>[number];

/** A weighed amount is logged as a multiple of this portion. */
export const WEIGHED_PORTION: Portion = { label: '100 g', grams: 100 };

const SERVING_RULES: NumberRules = { minimum: 0.1, maximum: 50, unitLabel: 'servings' };
const GRAM_RULES: NumberRules = { minimum: 1, maximum: 5000, unitLabel: 'g' };
const SERVING_STEP = 0.5;
const SMALL_SERVING_STEP = 0.25;
const GRAM_STEP = 10;

const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Drops every other field of a food or log. */
export function pickServing(source: FoodServing): FoodServing {
  const { foodId, name, servingLabel, servingG, isEstimate } = source;
  return { foodId, name, servingLabel, servingG, isEstimate, ...scaleNutrients(source, 1) };
}

export function isWeighed({
  servingLabel,
  servingG,
}: Pick<FoodServing, 'servingLabel' | 'servingG'>): boolean {
  return servingLabel === WEIGHED_PORTION.label && servingG === WEIGHED_PORTION.grams;
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaleValue = (value: number | null): number | null =>
    value === null ? null : value * factor;
  return {
    kcal: scaleValue(nutrients.kcal),
    carbsG: nutrients.carbsG * factor,
    proteinG: scaleValue(nutrients.proteinG),
    fatG: scaleValue(nutrients.fatG),
    fiberG: scaleValue(nutrients.fiberG),
  };
}

/** Returns `serving` restated for `portion`. */
export function applyPortion(serving: FoodServing, portion: Portion): FoodServing {
  if (serving.servingG === null) {
    throw new Error(`servingG of ${serving.name} is null, so no portion applies to it`);
  }
  return {
    ...serving,
    ...scaleNutrients(serving, portion.grams / serving.servingG),
    servingLabel: portion.label,
    servingG: portion.grams,
  };
}

/** Returns the number that the member sees and types: grams if weighed, else servings. */
export function getAmount(serving: FoodServing, servings: number): number {
  return roundTo(isWeighed(serving) ? servings * WEIGHED_PORTION.grams : servings, 2);
}

/** Parses a typed amount into servings. Servings may be fractions: `1/2`, `1 1/2`, `1½`. */
export function parseServings(text: string, serving: FoodServing): ParseResult {
  if (isWeighed(serving)) {
    const result = parseNumber(text, GRAM_RULES);
    return result.isValid ? { ...result, value: result.value / WEIGHED_PORTION.grams } : result;
  }
  const spacedText = text.replace(/[¼-¾⅐-⅞]/, ' $&').normalize('NFKC');
  const fraction = FRACTION_PATTERN.exec(spacedText.trim());
  if (!fraction) return parseNumber(text, SERVING_RULES);
  const [, whole = 0, numerator, denominator] = fraction;
  const value = Number(whole) + Number(numerator) / Number(denominator);
  return parseNumber(value.toFixed(2), SERVING_RULES);
}

/** Returns the amount after a tap on plus (1) or minus (-1), or `amount` itself at a limit. */
export function stepAmount(amount: number, direction: 1 | -1, serving: FoodServing): number {
  const isBelowOne = direction === 1 ? amount < 1 : amount <= 1;
  const servingStep = isBelowOne ? SMALL_SERVING_STEP : SERVING_STEP;
  const step = isWeighed(serving) ? GRAM_STEP : servingStep;
  const stepCount = direction === 1 ? Math.floor(amount / step) : Math.ceil(amount / step);
  const nextAmount = (stepCount + direction) * step;
  const { minimum, maximum } = isWeighed(serving) ? GRAM_RULES : SERVING_RULES;
  return nextAmount >= minimum && nextAmount <= maximum ? nextAmount : amount;
}
