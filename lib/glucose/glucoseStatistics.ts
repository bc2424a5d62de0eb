import type { GlucoseContext, GlucoseFeedback } from '../api/generated';
import { HOUR_MS, MINUTE_MS } from '../time/localDate';

import {
  GENERAL_MAXIMUM_MGDL,
  isLowGlucose,
  SEVERE_LOW_THRESHOLD_MGDL,
  VERY_HIGH_THRESHOLD_MGDL,
} from './classifyGlucose';
import { GLUCOSE_CONTEXTS } from './glucoseReading';
import { classifyReading, getComparableMgdl, isMeasured, type MeterReading } from './meterReading';

export const MINIMUM_VARIABILITY_COUNT = 30;

/** Six-hour periods from local midnight. */
const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

/**
 * Counts and percentages include LO and HI. Every `…Mgdl` figure and the CV use measured values only.
 * Percentages run from 0 to 100 and are not rounded.
 */
export interface GlucoseStatistics {
  readingCount: number;
  meanMgdl: number;
  medianMgdl: number;
  minimumMgdl: number;
  maximumMgdl: number;
  /** Sample (n − 1) standard deviation. Null under `MINIMUM_VARIABILITY_COUNT` values. */
  standardDeviationMgdl: number | null;
  /** Coefficient of variation. Null under `MINIMUM_VARIABILITY_COUNT` values. */
  cvPercent: number | null;
  /** Share of readings within the target range of their own context. */
  percentInRange: number;
  feedbackCounts: Record<GlucoseFeedback, number>;
  /** Cumulative shares that ignore context. A screen that shows one must name the flat band. */
  flatBandPercents: Record<'below54' | 'below70' | 'from70To180' | 'above180' | 'above250', number>;
}

export interface GroupStatistics<Key> {
  key: Key;
  statistics: GlucoseStatistics;
}

export function countFeedback(readings: readonly MeterReading[]): Record<GlucoseFeedback, number> {
  const counts = { severe_low: 0, low: 0, in_range: 0, high: 0, very_high: 0 };
  for (const reading of readings) counts[classifyReading(reading)] += 1;
  return counts;
}

/** Returns null when no reading has a measured value. */
export function calculateGlucoseStatistics(
  readings: readonly MeterReading[],
): GlucoseStatistics | null {
  const readingCount = readings.length;
  const comparableValues = Float64Array.from(readings, getComparableMgdl).sort();
  const values = comparableValues.filter(Number.isFinite);
  const valueCount = values.length;
  if (valueCount === 0) return null;

  const meanMgdl = values.reduce((sum, value) => sum + value, 0) / valueCount;
  const squaredDeviationSum = values.reduce((sum, value) => sum + (value - meanMgdl) ** 2, 0);
  const standardDeviationMgdl =
    valueCount < MINIMUM_VARIABILITY_COUNT
      ? null
      : Math.sqrt(squaredDeviationSum / (valueCount - 1));
  const feedbackCounts = countFeedback(readings);
  const getPercent = (matches: (value: number) => boolean): number =>
    (100 * comparableValues.filter(matches).length) / readingCount;

  return {
    readingCount,
    meanMgdl,
    medianMgdl: (values[Math.floor((valueCount - 1) / 2)] + values[Math.floor(valueCount / 2)]) / 2,
    minimumMgdl: values[0],
    maximumMgdl: values[valueCount - 1],
    standardDeviationMgdl,
    cvPercent: standardDeviationMgdl === null ? null : (100 * standardDeviationMgdl) / meanMgdl,
    percentInRange: (100 * feedbackCounts.in_range) / readingCount,
    feedbackCounts,
    flatBandPercents: {
      below54: getPercent((value) => value < SEVERE_LOW_THRESHOLD_MGDL),
      below70: getPercent(isLowGlucose),
      from70To180: getPercent((value) => !isLowGlucose(value) && value <= GENERAL_MAXIMUM_MGDL),
      above180: getPercent((value) => value > GENERAL_MAXIMUM_MGDL),
      above250: getPercent((value) => value > VERY_HIGH_THRESHOLD_MGDL),
    },
  };
}

function calculateGroupStatistics<Reading extends MeterReading, Key>(
  readings: readonly Reading[],
  keys: readonly Key[],
  getKey: (reading: Reading) => Key,
): GroupStatistics<Key>[] {
  const readingKeys = readings.map(getKey);
  return keys.flatMap((key) => {
    const statistics = calculateGlucoseStatistics(
      readings.filter((_, index) => readingKeys[index] === key),
    );
    return statistics ? [{ key, statistics }] : [];
  });
}

/** Omits LO and HI, which have no context, and contexts without readings. */
export function calculateStatisticsByContext(
  readings: readonly MeterReading[],
): GroupStatistics<GlucoseContext>[] {
  return calculateGroupStatistics(
    readings.filter(isMeasured),
    GLUCOSE_CONTEXTS,
    (reading) => reading.context,
  );
}

/** Uses the wall-clock time at which each reading was logged. Omits periods without a measured value. */
export function calculateStatisticsByDayPeriod(
  readings: readonly MeterReading[],
): GroupStatistics<DayPeriod>[] {
  return calculateGroupStatistics(readings, DAY_PERIODS, ({ takenAt, utcOffsetMinutes }) => {
    const hour = ((Date.parse(takenAt) + utcOffsetMinutes * MINUTE_MS) / HOUR_MS) % 24;
    return DAY_PERIODS[Math.floor(hour / 6)];
  });
}

/** Rounds to a whole percentage, but never to 0% or 100% unless the share is exactly that. */
export function formatReadingPercent(percent: number): string {
  const isExtreme = percent === 0 || percent === 100;
  return `${isExtreme ? percent : Math.min(Math.max(Math.round(percent), 1), 99)}%`;
}
