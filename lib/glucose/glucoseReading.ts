import type { GlucoseContext, GlucoseFeedback } from '../api/generated';
import type { StoredRecord } from '../store/records';
import { MINUTE_MS } from '../time/localDate';

export type GlucoseReading = StoredRecord<'glucose'>;
export type LowCause = Exclude<GlucoseReading['lowCause'], ''>;

/** The fields that the time-based rules read. */
export type TimedReading = Pick<GlucoseReading, 'valueMgdl' | 'takenAt'>;

/** A saved reading or a meter's LO result, as the low flow sees it. */
export type FlowReading = TimedReading & Pick<GlucoseReading, 'id'>;

/** Allows for a displayed `now` that lags the clock, and for drift between two phones. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export const GLUCOSE_CONTEXTS: readonly GlucoseContext[] = [
  'fasting',
  'before_meal',
  'after_meal',
  'bedtime',
  'random',
];

export const GLUCOSE_CONTEXT_LABELS: Record<GlucoseContext, string> = {
  fasting: 'Fasting',
  before_meal: 'Before meal',
  after_meal: 'After meal',
  bedtime: 'Bedtime',
  random: 'Random',
};

export const GLUCOSE_FEEDBACK_LABELS: Record<GlucoseFeedback, string> = {
  severe_low: 'Very low',
  low: 'Low',
  in_range: 'In range',
  high: 'High',
  very_high: 'Very high',
};

export const LOW_CAUSE_LABELS: Record<LowCause, string> = {
  late_meal: 'Late or small meal',
  activity: 'More active',
  medicine: 'Medicine',
  alcohol: 'Alcohol',
  illness: 'Feeling ill',
  unsure: 'Not sure',
};

/** Returns a copy, oldest first. Of simultaneous readings the lowest is last, so it is never masked. */
export function sortReadings<Reading extends TimedReading>(
  readings: readonly Reading[],
): Reading[] {
  return readings
    .map((reading) => ({ reading, takenAtMs: Date.parse(reading.takenAt) }))
    .sort(
      (first, second) =>
        first.takenAtMs - second.takenAtMs || second.reading.valueMgdl - first.reading.valueMgdl,
    )
    .map(({ reading }) => reading);
}

/** Ignores readings dated after `now`, which only a wrong clock produces. */
export function findLatestReading<Reading extends TimedReading>(
  readings: readonly Reading[],
  now: Date,
): Reading | undefined {
  const limitMs = now.getTime() + CLOCK_TOLERANCE_MS;
  let latest: Reading | undefined;
  let latestMs = -Infinity;
  for (const reading of readings) {
    const takenAtMs = Date.parse(reading.takenAt);
    if (takenAtMs > limitMs || takenAtMs < latestMs) continue;
    if (latest && takenAtMs === latestMs && reading.valueMgdl >= latest.valueMgdl) continue;
    latest = reading;
    latestMs = takenAtMs;
  }
  return latest;
}
