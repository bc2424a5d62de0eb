import type { Hba1cUnit } from '../api/generated';
import {
  formatNumber,
  parseNumber,
  type NumberRules,
  type ParseResult,
} from '../input/parseNumber';
import { formatSignedNumber } from './formatSignedNumber';

export const HBA1C_UNIT_LABELS: Record<Hba1cUnit, string> = { percent: '%', mmolmol: 'mmol/mol' };

// The IFCC-NGSP master equation: mmol/mol = 10.93 × % − 23.5.
const IFCC_SLOPE = 10.93;
const IFCC_OFFSET = 23.5;

/** The limits in mmol/mol are the nearest whole numbers inside 3 to 20%. */
const HBA1C_RULES: Record<Hba1cUnit, NumberRules> = {
  percent: { minimum: 3, maximum: 20, unitLabel: '%' },
  mmolmol: { minimum: 10, maximum: 195, isInteger: true, unitLabel: 'mmol/mol' },
};

export function convertHba1cFromPercent(percent: number, unit: Hba1cUnit): number {
  return unit === 'percent' ? percent : IFCC_SLOPE * percent - IFCC_OFFSET;
}

function getHba1cDecimalCount(unit: Hba1cUnit): number {
  return unit === 'percent' ? 1 : 0;
}

/** Returns the number alone: `6.5` or `48`. It is also the text that prefills a form. */
export function formatHba1cValue(percent: number, unit: Hba1cUnit): string {
  return formatNumber(convertHba1cFromPercent(percent, unit), getHba1cDecimalCount(unit));
}

/** Returns `6.5%` or `48 mmol/mol`. */
export function formatHba1c(percent: number, unit: Hba1cUnit): string {
  return `${formatHba1cValue(percent, unit)}${unit === 'percent' ? '%' : ' mmol/mol'}`;
}

/**
 * Parses `text` in `unit` and returns percent. Text that equals the display of `storedPercent`
 * returns that value, so that saving a form unchanged never applies the display's rounding.
 */
export function parseHba1c(text: string, unit: Hba1cUnit, storedPercent?: number): ParseResult {
  if (storedPercent && text.trim() === formatHba1cValue(storedPercent, unit)) {
    return { isValid: true, value: storedPercent };
  }
  const result = parseNumber(text, HBA1C_RULES[unit]);
  if (!result.isValid || unit === 'percent') return result;
  return { isValid: true, value: (result.value + IFCC_OFFSET) / IFCC_SLOPE };
}

/** Returns the difference of the two displayed values: `+0.3`, `−5` or `0.0`. */
export function formatHba1cChange(fromPercent: number, toPercent: number, unit: Hba1cUnit): string {
  const change =
    Number(formatHba1cValue(toPercent, unit)) - Number(formatHba1cValue(fromPercent, unit));
  return formatSignedNumber(change, getHba1cDecimalCount(unit));
}
