import { parseNumber, type ParseResult } from '../input/parseNumber';
import { formatTimeOfDay } from '../time/formatTime';
import type { DoseOccurrence } from './doseOccurrences';
import { getCycleMs } from './doseSafety';
import { isInsulinKind, resolveDrugClasses } from './drugClasses';
import { DOSE_UNIT_LABELS } from './formatMedication';
import type { DoseUnit, MedicationKind } from './types';

// The server applies the same limits; both sides run `server/contracts/medication_cases.json`.
export const MAX_NAME_LENGTH = 100;
export const MAX_TIME_COUNT = 8;
const INSULIN_LIMITS = { minimum: 0.5, maximum: 100 };
const AMOUNT_LIMITS: Record<DoseUnit, typeof INSULIN_LIMITS> = {
  mg: { minimum: 0.001, maximum: 10_000 },
  tablet: { minimum: 0.25, maximum: 20 },
  units: { minimum: 0.5, maximum: 100_000 },
};

/** Text that still shows `storedAmount` keeps it, even if it could be read two ways (`1.125`). */
export function parseDoseAmount(
  text: string,
  kind: MedicationKind,
  doseUnit: DoseUnit,
  storedAmount?: number,
): ParseResult {
  if (text.trim() === '') return { isValid: false, message: 'Enter the amount.' };
  const limits = isInsulinKind(kind) ? INSULIN_LIMITS : AMOUNT_LIMITS[doseUnit];
  if (
    storedAmount !== undefined &&
    text === String(storedAmount) &&
    storedAmount >= limits.minimum &&
    storedAmount <= limits.maximum
  ) {
    return { isValid: true, value: storedAmount };
  }
  return parseNumber(text, { ...limits, unitLabel: DOSE_UNIT_LABELS[doseUnit] });
}

export function validateName(name: string): true | string {
  if (name.trim() === '') return 'Enter the name on the box or label.';
  return name.trim().length <= MAX_NAME_LENGTH || `Use ${MAX_NAME_LENGTH} characters or fewer.`;
}

/** An insulin saved under another kind would escape the insulin limits and confirmations. */
export function validateKind(kind: MedicationKind, name: string): true | string {
  return (
    isInsulinKind(kind) ||
    !resolveDrugClasses(name, kind).includes('insulin') ||
    'This is an insulin. Choose which type of insulin it is.'
  );
}

export function validateTimes(times: readonly string[]): true | string {
  if (times.length > MAX_TIME_COUNT) return `Use ${MAX_TIME_COUNT} times a day or fewer.`;
  const repeatedTime = times.find((time, index) => times.indexOf(time) !== index);
  return (
    repeatedTime === undefined ||
    `${formatTimeOfDay(repeatedTime)} is there twice. Change or remove one.`
  );
}

export function validateWeekdays(weekdays: readonly number[]): true | string {
  return weekdays.length > 0 || 'Choose at least one day.';
}

/** A scheduled dose can be recorded up to a day from its time, or a week if it is not daily. */
export function validateTakenAt(
  takenAtMs: number,
  now: Date,
  occurrence?: DoseOccurrence,
): true | string {
  if (takenAtMs > now.getTime()) return 'That time is in the future. Check the date and time.';
  if (!occurrence) return true;
  return (
    Math.abs(takenAtMs - occurrence.scheduledAtMs) < getCycleMs(occurrence.schedule) ||
    'That is too far from when this dose was due. Check the date.'
  );
}
