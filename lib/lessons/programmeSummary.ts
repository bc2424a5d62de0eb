import { calculateGlucoseStatistics, countFeedback } from '../glucose/glucoseStatistics';
import type { MeterReading } from '../glucose/meterReading';
import type { StoredRecord } from '../store/records';
import {
  addLocalDays,
  countDaysBetween,
  getTrailingRange,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

import { getLastProgrammeDate } from './programme';

const COMPARISON_DAY_COUNT = 28;
const MIN_COMPARISON_READING_COUNT = 10;
const MIN_VERY_HIGH_COUNT = 2;

/** Each list holds only records within the summary's range. */
export interface SummaryRecords {
  activities: readonly StoredRecord<'activities'>[];
  foodLogs: readonly StoredRecord<'foodLogs'>[];
  glucose: readonly MeterReading[];
  vitals: readonly StoredRecord<'vitals'>[];
}

export interface GlucoseSummary {
  readingCount: number;
  percentInRange: number;
  /** Null unless the first and the last four weeks are separate and each has enough readings. */
  comparison: { firstPercent: number; lastPercent: number } | null;
  /** The last four weeks hold repeated very high readings, which can themselves cause weight loss. */
  hasRecentVeryHighs: boolean;
}

export interface ProgrammeSummary {
  /** One total for each programme week that has begun. */
  weeklyActivityMinutes: number[];
  stepCount: number;
  foodDayCount: number;
  /** Null if no weight was logged after the first day. */
  lastWeightKg: number | null;
  /** Null with fewer than two results. */
  hba1c: { firstPercent: number; lastPercent: number } | null;
  glucose: GlucoseSummary | null;
}

/** Runs from enrolment to `today`, and stops at the end of week 16. */
export function getSummaryRange(startDate: LocalDate, today: LocalDate): DateRange {
  const lastDate = getLastProgrammeDate(startDate);
  if (today < startDate) return { startDate, endDate: startDate };
  return { startDate, endDate: today < lastDate ? today : lastDate };
}

function sumWeeklyMinutes(
  activities: SummaryRecords['activities'],
  { startDate, endDate }: DateRange,
): number[] {
  const getWeekIndex = (localDate: LocalDate): number =>
    Math.floor(countDaysBetween(startDate, localDate) / 7);
  const totals = new Array<number>(getWeekIndex(endDate) + 1).fill(0);
  for (const { localDate, minutes } of activities) totals[getWeekIndex(localDate)] += minutes;
  return totals;
}

function summarizeGlucose(
  readings: SummaryRecords['glucose'],
  { startDate, endDate }: DateRange,
): GlucoseSummary | null {
  const statistics = calculateGlucoseStatistics(readings);
  if (!statistics) return null;

  const firstRange = { startDate, endDate: addLocalDays(startDate, COMPARISON_DAY_COUNT - 1) };
  const lastRange = getTrailingRange(endDate, COMPARISON_DAY_COUNT);
  const [firstReadings, lastReadings] = [firstRange, lastRange].map((range) =>
    readings.filter(({ localDate }) => isDateInRange(localDate, range)),
  );
  const first = calculateGlucoseStatistics(firstReadings);
  const last = calculateGlucoseStatistics(lastReadings);
  const canCompare =
    firstRange.endDate < lastRange.startDate &&
    Math.min(firstReadings.length, lastReadings.length) >= MIN_COMPARISON_READING_COUNT;
  return {
    readingCount: statistics.readingCount,
    percentInRange: statistics.percentInRange,
    comparison:
      canCompare && first && last
        ? { firstPercent: first.percentInRange, lastPercent: last.percentInRange }
        : null,
    hasRecentVeryHighs: countFeedback(lastReadings).very_high >= MIN_VERY_HIGH_COUNT,
  };
}

export function summarizeProgramme(
  { activities, foodLogs, glucose, vitals }: SummaryRecords,
  range: DateRange,
): ProgrammeSummary {
  const listVitals = (type: StoredRecord<'vitals'>['type']): StoredRecord<'vitals'>[] =>
    vitals
      .filter((vital) => vital.type === type)
      .sort((left, right) => left.recordedAt.localeCompare(right.recordedAt));
  const lastWeight = listVitals('weight').at(-1);
  const hba1cPercents = listVitals('hba1c').map(({ value1 }) => value1);
  return {
    weeklyActivityMinutes: sumWeeklyMinutes(activities, range),
    stepCount: listVitals('steps').reduce((sum, { value1 }) => sum + value1, 0),
    foodDayCount: new Set(foodLogs.map(({ localDate }) => localDate)).size,
    lastWeightKg: lastWeight && lastWeight.localDate > range.startDate ? lastWeight.value1 : null,
    hba1c:
      hba1cPercents.length < 2
        ? null
        : { firstPercent: hba1cPercents[0], lastPercent: hba1cPercents[hba1cPercents.length - 1] },
    glucose: summarizeGlucose(glucose, range),
  };
}
