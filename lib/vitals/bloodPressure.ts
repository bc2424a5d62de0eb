import { parseNumber, type NumberRules, type ParseResult } from '../input/parseNumber';

export const CRISIS_SYSTOLIC_MMHG = 180;
export const CRISIS_DIASTOLIC_MMHG = 120;
const MAX_MONITOR_MMHG = 300;

const SYSTOLIC_RULES: NumberRules = {
  minimum: 60,
  maximum: 260,
  isInteger: true,
  unitLabel: 'mmHg',
};
const DIASTOLIC_RULES: NumberRules = {
  minimum: 30,
  maximum: 160,
  isInteger: true,
  unitLabel: 'mmHg',
};

export interface BloodPressure {
  systolic: number;
  diastolic: number;
}

export function parseSystolic(text: string): ParseResult {
  return parseNumber(text, SYSTOLIC_RULES);
}

/** Also rejects a value that is not below a valid `systolicText`. */
export function parseDiastolic(text: string, systolicText: string): ParseResult {
  const diastolic = parseNumber(text, DIASTOLIC_RULES);
  const systolic = parseSystolic(systolicText);
  if (diastolic.isValid && systolic.isValid && diastolic.value >= systolic.value) {
    return {
      isValid: false,
      message: 'The bottom number must be smaller than the top number. Are they swapped?',
    };
  }
  return diastolic;
}

export function isBloodPressureCrisis({ systolic, diastolic }: BloodPressure): boolean {
  return systolic >= CRISIS_SYSTOLIC_MMHG || diastolic >= CRISIS_DIASTOLIC_MMHG;
}

/** Returns `128/82`. */
export function formatBloodPressure({ systolic, diastolic }: BloodPressure): string {
  return `${Math.round(systolic)}/${Math.round(diastolic)}`;
}

/** True for a value that is too high to save but that a monitor can display. */
export function isAboveInputLimits(systolicText: string, diastolicText: string): boolean {
  const isAboveLimit = (text: string, { maximum }: NumberRules): boolean =>
    parseNumber(text, { minimum: maximum + 1, maximum: MAX_MONITOR_MMHG }).isValid;
  return isAboveLimit(systolicText, SYSTOLIC_RULES) || isAboveLimit(diastolicText, DIASTOLIC_RULES);
}
