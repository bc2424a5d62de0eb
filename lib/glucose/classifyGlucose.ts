import type { GlucoseContext, GlucoseFeedback } from '../api/generated';

/** Values below this are `severe_low`. */
export const SEVERE_LOW_THRESHOLD_MGDL = 54;
/** Values below this are low. It is the inclusive minimum of every target range. */
export const LOW_THRESHOLD_MGDL = 70;
/** Inclusive maximum for fasting and before-meal readings. */
export const PRE_MEAL_MAXIMUM_MGDL = 130;
/** Inclusive maximum for every other context. */
export const GENERAL_MAXIMUM_MGDL = 180;
/** Values above this are `very_high`. */
export const VERY_HIGH_THRESHOLD_MGDL = 250;

export function getTargetMaximumMgdl(context: GlucoseContext): number {
  return context === 'fasting' || context === 'before_meal'
    ? PRE_MEAL_MAXIMUM_MGDL
    : GENERAL_MAXIMUM_MGDL;
}

export function isLowGlucose(valueMgdl: number): boolean {
  return valueMgdl < LOW_THRESHOLD_MGDL;
}

/** `valueMgdl` is the stored integer. */
export function classifyGlucose(valueMgdl: number, context: GlucoseContext): GlucoseFeedback {
  if (valueMgdl < SEVERE_LOW_THRESHOLD_MGDL) return 'severe_low';
  if (isLowGlucose(valueMgdl)) return 'low';
  if (valueMgdl <= getTargetMaximumMgdl(context)) return 'in_range';
  return valueMgdl <= VERY_HIGH_THRESHOLD_MGDL ? 'high' : 'very_high';
}
