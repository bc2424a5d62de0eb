import type { GlucoseContext, GlucoseFeedback, GlucoseUnit } from '../api/generated';
import { getChartTime, type ChartData } from '../charts/chartData';
import type { ColorName } from '../theme/palettes';
import { HOUR_MS, type DateRange } from '../time/localDate';

import {
  classifyGlucose,
  getTargetMaximumMgdl,
  LOW_THRESHOLD_MGDL,
  PRE_MEAL_MAXIMUM_MGDL,
  VERY_HIGH_THRESHOLD_MGDL,
} from './classifyGlucose';
import { describeReadingTime } from './describeReading';
import { GLUCOSE_FEEDBACK_LABELS } from './glucoseReading';
import type { GlucoseStatistics } from './glucoseStatistics';
import { formatGlucose, formatGlucoseValue } from './glucoseUnits';
import { isMeasured, type MeterReading } from './meterReading';

/** A longer interval means a day without readings, which the line must not bridge. */
const MAX_LINE_GAP_MS = 36 * HOUR_MS;
/** Above this count, connecting lines hide the points. */
const MAX_CONNECTED_POINT_COUNT = 60;
const HIGH_AXIS_VALUES_MGDL = [VERY_HIGH_THRESHOLD_MGDL, 350, 450, 550];

const FEEDBACK_FILLS: Record<GlucoseFeedback, ColorName> = {
  severe_low: 'severeLowFill',
  low: 'lowFill',
  in_range: 'inRangeFill',
  high: 'highFill',
  very_high: 'veryHighFill',
};

/** Plots the measured values in mg/dL and labels the axis in `unit`. A null `context` draws the flat 70–180 band. */
export function buildGlucoseChart(
  readings: readonly MeterReading[],
  range: DateRange,
  unit: GlucoseUnit,
  context: GlucoseContext | null,
): ChartData {
  const maximumMgdl = getTargetMaximumMgdl(context ?? 'random');
  const bandLabel = `${formatGlucoseValue(LOW_THRESHOLD_MGDL, unit)}–${formatGlucose(maximumMgdl, unit)}`;
  const points = readings.filter(isMeasured).map((reading) => {
    const feedback = classifyGlucose(reading.valueMgdl, reading.context);
    return {
      timeMs: getChartTime(reading.takenAt, reading.utcOffsetMinutes),
      value: reading.valueMgdl,
      color: FEEDBACK_FILLS[feedback],
      describe: () =>
        `${formatGlucose(reading.valueMgdl, unit)} · ${GLUCOSE_FEEDBACK_LABELS[feedback]}\n${describeReadingTime(reading, range.endDate, null)}`,
    };
  });
  return {
    range,
    series: [
      {
        kind: points.length > MAX_CONNECTED_POINT_COUNT ? 'points' : 'connectedPoints',
        color: 'outline',
        points,
        maxGapMs: MAX_LINE_GAP_MS,
      },
    ],
    bands: [
      { minimum: LOW_THRESHOLD_MGDL, maximum: maximumMgdl, color: 'inRangeTint', label: bandLabel },
    ],
    referenceLines: context
      ? []
      : [{ value: PRE_MEAL_MAXIMUM_MGDL, color: 'inRangeFill', label: 'Before-meal limit' }],
    axisValues: [LOW_THRESHOLD_MGDL, maximumMgdl, PRE_MEAL_MAXIMUM_MGDL, ...HIGH_AXIS_VALUES_MGDL],
    formatAxisValue: (valueMgdl) => formatGlucoseValue(valueMgdl, unit),
  };
}

export function describeGlucoseChart(
  statistics: GlucoseStatistics,
  dayCount: number,
  unit: GlucoseUnit,
): string {
  const { readingCount, meanMgdl, minimumMgdl, maximumMgdl, feedbackCounts: counts } = statistics;
  return (
    `Glucose chart for the last ${dayCount} days. ${readingCount} readings from ${formatGlucoseValue(minimumMgdl, unit)} to ${formatGlucose(maximumMgdl, unit)}, ` +
    `average ${formatGlucoseValue(meanMgdl, unit)}. ${counts.severe_low + counts.low} low, ${counts.in_range} in range, ${counts.high + counts.very_high} high. Each reading is listed below.`
  );
}
