import { parseNumber, type ParseResult } from '../input/parseNumber';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const MIN_HEIGHT_CM = 100;
const MAX_HEIGHT_CM = 250;

export interface HeightText {
  heightCm: string;
  heightFeet: string;
  heightInches: string;
}

export function formatHeightText(heightCm: number | null): HeightText {
  if (heightCm === null) return { heightCm: '', heightFeet: '', heightInches: '' };
  const inchCount = Math.round(heightCm / CM_PER_INCH);
  return {
    heightCm: String(Math.round(heightCm)),
    heightFeet: String(Math.floor(inchCount / INCHES_PER_FOOT)),
    heightInches: String(inchCount % INCHES_PER_FOOT),
  };
}

export function parseHeightCm(text: string): ParseResult {
  return parseNumber(text, { minimum: MIN_HEIGHT_CM, maximum: MAX_HEIGHT_CM, unitLabel: 'cm' });
}

export function parseInches(text: string): ParseResult {
  return parseNumber(text.trim() || '0', { minimum: 0, maximum: 11.9, unitLabel: 'in' });
}

/**
 * Returns centimetres. Invalid inches count as 0 here, because their own field reports them. Text
 * that equals the display of `storedHeightCm` returns that value, which can round out of range.
 */
export function parseHeightFeet(
  feetText: string,
  inchesText: string,
  storedHeightCm: number | null = null,
): ParseResult {
  const { heightFeet, heightInches } = formatHeightText(storedHeightCm);
  if (storedHeightCm !== null && feetText === heightFeet && inchesText === heightInches) {
    return { isValid: true, value: storedHeightCm };
  }
  const feet = parseNumber(feetText, { minimum: 3, maximum: 8, isInteger: true, unitLabel: 'ft' });
  if (!feet.isValid) return feet;
  const inches = parseInches(inchesText);
  const value = (feet.value * INCHES_PER_FOOT + (inches.isValid ? inches.value : 0)) * CM_PER_INCH;
  if (value >= MIN_HEIGHT_CM && value <= MAX_HEIGHT_CM) return { isValid: true, value };
  return { isValid: false, message: 'Enter a height from 3 ft 4 in to 8 ft 2 in.' };
}
