import type { WeightUnit } from '../api/generated';
import {
  formatNumber,
  parseNumber,
  type NumberRules,
  type ParseResult,
} from '../input/parseNumber';
import { formatSignedNumber } from './formatSignedNumber';

const MIN_WEIGHT_KG = 30;
const MAX_WEIGHT_KG = 300;
const KG_PER_LB = 0.45359237;
const LARGE_CHANGE_RATIO = 0.1;

/** The limits in pounds are the nearest tenths inside the limits in kilograms. */
const WEIGHT_RULES: Record<WeightUnit, NumberRules> = {
  kg: { minimum: MIN_WEIGHT_KG, maximum: MAX_WEIGHT_KG, unitLabel: 'kg' },
  lb: { minimum: 66.2, maximum: 661.3, unitLabel: 'lb' },
};

export function convertWeightFromKg(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
}

/** Returns the number alone, to one decimal: `93.0`. It is also the text that prefills a form. */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  return formatNumber(convertWeightFromKg(weightKg, unit), 1);
}

/** Returns `93.0 kg`. */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${formatWeightValue(weightKg, unit)} ${unit}`;
}

/** Subtracts the displayed values, so that the three figures on a screen add up. */
export function formatWeightDifference(
  higherKg: number,
  lowerKg: number,
  unit: WeightUnit,
): string {
  const [higher, lower] = [higherKg, lowerKg].map((weightKg) =>
    Number(formatWeightValue(weightKg, unit)),
  );
  return `${formatNumber(higher - lower, 1)} ${unit}`;
}

/** Returns `+0.4`, `−1.2`, or `0.0` for a change that rounds to nothing. */
export function formatWeightChange(changeKg: number, unit: WeightUnit): string {
  return formatSignedNumber(convertWeightFromKg(changeKg, unit), 1);
}

/**
 * Parses `text` in `unit` and returns kilograms. Text that equals the display of `storedWeightKg`
 * returns that value, so that saving a form unchanged never applies the display's rounding.
 */
export function parseWeight(
  text: string,
  unit: WeightUnit,
  storedWeightKg?: number | null,
): ParseResult {
  if (storedWeightKg && text.trim() === formatWeightValue(storedWeightKg, unit)) {
    return { isValid: true, value: storedWeightKg };
  }
  const result = parseNumber(text, WEIGHT_RULES[unit]);
  if (!result.isValid || unit === 'kg') return result;
  return { isValid: true, value: result.value * KG_PER_LB };
}

/** A change of more than 10% is more often a typing or unit error than a real change. */
export function isLargeWeightChange(weightKg: number, previousWeightKg: number): boolean {
  const changeRatio = Math.abs(weightKg - previousWeightKg) / previousWeightKg;
  return Number(changeRatio.toFixed(6)) > LARGE_CHANGE_RATIO;
}
