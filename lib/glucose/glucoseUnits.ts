import type { GlucoseUnit } from '../api/generated';
import { parseNumber, type NumberRules, type ParseResult } from '../input/parseNumber';

const MGDL_PER_MMOL = 18;

export const GLUCOSE_UNIT_LABELS: Record<GlucoseUnit, string> = { mgdl: 'mg/dL', mmol: 'mmol/L' };

export const GLUCOSE_INPUT_RULES: Record<GlucoseUnit, NumberRules> = {
  mgdl: { minimum: 20, maximum: 600, isInteger: true, unitLabel: GLUCOSE_UNIT_LABELS.mgdl },
  mmol: { minimum: 1.1, maximum: 33.3, unitLabel: GLUCOSE_UNIT_LABELS.mmol },
};

/** Returns the integer that is stored and classified. */
function convertToMgdl(value: number, unit: GlucoseUnit): number {
  return Math.round(unit === 'mmol' ? value * MGDL_PER_MMOL : value);
}

/** Returns the unrounded value in `unit`. */
export function convertFromMgdl(valueMgdl: number, unit: GlucoseUnit): number {
  return unit === 'mmol' ? valueMgdl / MGDL_PER_MMOL : valueMgdl;
}

/** Returns `126` or `7.0`. */
export function formatGlucoseValue(valueMgdl: number, unit: GlucoseUnit): string {
  return convertFromMgdl(valueMgdl, unit).toFixed(unit === 'mmol' ? 1 : 0);
}

/** Returns `126 mg/dL` or `7.0 mmol/L`. */
export function formatGlucose(valueMgdl: number, unit: GlucoseUnit): string {
  return `${formatGlucoseValue(valueMgdl, unit)} ${GLUCOSE_UNIT_LABELS[unit]}`;
}

/**
 * Parses typed text to mg/dL. Text that equals the displayed form of `storedMgdl` returns
 * `storedMgdl`, because converting a rounded mmol/L value back can change it by 1 mg/dL.
 */
export function parseGlucose(text: string, unit: GlucoseUnit, storedMgdl?: number): ParseResult {
  const result = parseNumber(text, GLUCOSE_INPUT_RULES[unit]);
  if (!result.isValid) return result;
  if (storedMgdl !== undefined && result.value === Number(formatGlucoseValue(storedMgdl, unit))) {
    return { isValid: true, value: storedMgdl };
  }
  return { isValid: true, value: convertToMgdl(result.value, unit) };
}
