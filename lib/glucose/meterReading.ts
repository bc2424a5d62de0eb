import type { GlucoseFeedback, GlucoseUnit, OffScaleDisplay } from '../api/generated';
import type { StoredRecord } from '../store/records';
import { MINUTE_MS } from '../time/localDate';

import { classifyGlucose, isLowGlucose } from './classifyGlucose';
import { GLUCOSE_CONTEXT_LABELS, type GlucoseReading } from './glucoseReading';
import { formatGlucose, formatGlucoseValue } from './glucoseUnits';

/** A result outside the meter's measuring range. The meter displays LO or HI and no value. */
export type OffScaleReading = StoredRecord<'offScaleReadings'>;
export type MeterReading = GlucoseReading | OffScaleReading;

/** Allows for a displayed `now` that lags the clock, and for drift between two phones. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export const OFF_SCALE_LABELS: Record<OffScaleDisplay, string> = { lo: 'LO', hi: 'HI' };

const OFF_SCALE_DESCRIPTIONS: Record<OffScaleDisplay, string> = {
  lo: 'Too low to read',
  hi: 'Too high to read',
};

export function isOffScale(reading: MeterReading): reading is OffScaleReading {
  return 'display' in reading;
}

export function isMeasured(reading: MeterReading): reading is GlucoseReading {
  return !isOffScale(reading);
}

export function getReadingCollection(reading: MeterReading): 'glucose' | 'offScaleReadings' {
  return isOffScale(reading) ? 'offScaleReadings' : 'glucose';
}

/** For comparison with a threshold or another reading only: LO and HI are infinite. */
export function getComparableMgdl(reading: MeterReading): number {
  if (isMeasured(reading)) return reading.valueMgdl;
  return reading.display === 'lo' ? -Infinity : Infinity;
}

/** Ascending, with LO first and HI last. */
export function compareReadingValues(first: MeterReading, second: MeterReading): number {
  const [firstMgdl, secondMgdl] = [getComparableMgdl(first), getComparableMgdl(second)];
  return Number(firstMgdl > secondMgdl) - Number(firstMgdl < secondMgdl);
}

export function isLowReading(reading: MeterReading): boolean {
  return isLowGlucose(getComparableMgdl(reading));
}

export function classifyReading(reading: MeterReading): GlucoseFeedback {
  if (isMeasured(reading)) return classifyGlucose(reading.valueMgdl, reading.context);
  return reading.display === 'lo' ? 'severe_low' : 'very_high';
}

/** Returns `126`, `7.0` or `LO`. */
export function formatReadingValue(reading: MeterReading, unit: GlucoseUnit): string {
  return isOffScale(reading)
    ? OFF_SCALE_LABELS[reading.display]
    : formatGlucoseValue(reading.valueMgdl, unit);
}

/** Returns `126 mg/dL`, `7.0 mmol/L` or `LO`. */
export function formatReading(reading: MeterReading, unit: GlucoseUnit): string {
  return isOffScale(reading)
    ? OFF_SCALE_LABELS[reading.display]
    : formatGlucose(reading.valueMgdl, unit);
}

/** An off-scale reading has no context, so its label explains the display instead. */
export function getContextLabel(reading: MeterReading): string {
  return isOffScale(reading)
    ? OFF_SCALE_DESCRIPTIONS[reading.display]
    : GLUCOSE_CONTEXT_LABELS[reading.context];
}

/** Returns a copy, oldest first. Of simultaneous readings the lowest is last, so it is never masked. */
export function sortReadings(readings: readonly MeterReading[]): MeterReading[] {
  return readings
    .map((reading) => ({ reading, takenAtMs: Date.parse(reading.takenAt) }))
    .sort(
      (first, second) =>
        first.takenAtMs - second.takenAtMs || compareReadingValues(second.reading, first.reading),
    )
    .map(({ reading }) => reading);
}

/** Ignores readings dated after `now`, which only a wrong clock produces. */
export function findLatestReading(
  readings: readonly MeterReading[],
  now: Date,
): MeterReading | undefined {
  const limitMs = now.getTime() + CLOCK_TOLERANCE_MS;
  let latest: MeterReading | undefined;
  let latestMs = -Infinity;
  for (const reading of readings) {
    const takenAtMs = Date.parse(reading.takenAt);
    if (takenAtMs > limitMs || takenAtMs < latestMs) continue;
    if (latest && takenAtMs === latestMs && compareReadingValues(reading, latest) >= 0) continue;
    latest = reading;
    latestMs = takenAtMs;
  }
  return latest;
}
