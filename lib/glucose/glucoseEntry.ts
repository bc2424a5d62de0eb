import type { GlucoseContext, GlucoseUnit } from '../api/generated';
import { parseNumber } from '../input/parseNumber';
import { HOUR_MS, MINUTE_MS, type TimeOfDay } from '../time/localDate';

import { LOW_THRESHOLD_MGDL } from './classifyGlucose';
import { GLUCOSE_INPUT_RULES } from './glucoseUnits';

export const MAX_NOTE_LENGTH = 500;

const AFTER_MEAL_START_MS = 15 * MINUTE_MS;
const AFTER_MEAL_END_MS = 3 * HOUR_MS;
const FASTING_DURATION_MS = 8 * HOUR_MS;

export type EntryWarning =
  { kind: 'ambiguousUnit' } | { kind: 'belowRange' | 'aboveRange'; fitsOtherUnit: boolean };

/** Returns the safety warning that typed text raises, whether or not it is a valid reading. */
export function findEntryWarning(text: string, unit: GlucoseUnit): EntryWarning | null {
  const result = parseNumber(text, { minimum: 0, maximum: Infinity });
  if (!result.isValid) return null;
  const { value } = result;
  const { mgdl, mmol } = GLUCOSE_INPUT_RULES;

  // In this interval the number is low as mg/dL and very high as mmol/L.
  const isAmbiguous =
    value >= mgdl.minimum && (unit === 'mgdl' ? value <= mmol.maximum : value < LOW_THRESHOLD_MGDL);
  if (isAmbiguous) return { kind: 'ambiguousUnit' };

  const [rules, otherRules] = unit === 'mgdl' ? [mgdl, mmol] : [mmol, mgdl];
  if (value >= rules.minimum && value <= rules.maximum) return null;
  return {
    kind: value < rules.minimum ? 'belowRange' : 'aboveRange',
    fitsOtherUnit: value >= otherRules.minimum && value <= otherRules.maximum,
  };
}

export function validateTakenAt(takenAt: Date, now: Date): true | string {
  return takenAt <= now || 'That time has not happened yet. Choose now or earlier.';
}

export interface ContextInput {
  timeOfDay: TimeOfDay;
  /** Null when no meal is logged. */
  sinceLastMealMs: number | null;
  hasFastingReadingToday: boolean;
  isRecheck: boolean;
}

/** Returns the context to preselect. The member can always change it. */
export function suggestContext({
  timeOfDay,
  sinceLastMealMs,
  hasFastingReadingToday,
  isRecheck,
}: ContextInput): GlucoseContext {
  const elapsedMs = sinceLastMealMs ?? Infinity;
  const isBetween = (start: TimeOfDay, end: TimeOfDay): boolean =>
    timeOfDay >= start && timeOfDay < end;
  if (isRecheck) return 'random';
  if (elapsedMs < AFTER_MEAL_START_MS) return 'before_meal';
  if (elapsedMs <= AFTER_MEAL_END_MS) return 'after_meal';
  if (isBetween('04:00', '10:00') && !hasFastingReadingToday && elapsedMs >= FASTING_DURATION_MS)
    return 'fasting';
  if (timeOfDay >= '21:00' || timeOfDay < '01:00') return 'bedtime';
  if (isBetween('11:00', '13:00') || isBetween('17:00', '19:00')) return 'before_meal';
  if (isBetween('13:00', '15:30') || isBetween('19:00', '21:00')) return 'after_meal';
  return 'random';
}
