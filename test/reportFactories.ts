import { classifyGlucose } from '../lib/glucose/classifyGlucose';
import type { GlucoseReading } from '../lib/glucose/glucoseReading';
import { listDoseOccurrences } from '../lib/medications/doseOccurrences';
import { editMedication } from '../lib/medications/scheduleEdits';
import type { ReportRecords } from '../lib/reports/summarizeReport';
import {
  addLocalDays,
  getTrailingRange,
  listDatesInRange,
  MINUTE_MS,
  type LocalDate,
} from '../lib/time/localDate';

import { TEST_NOW, TEST_TIME_ZONE } from './createProfile';
import { createScheduledLog, createTestInsulin, createTestMedication } from './medicationFactories';
import { createLog } from './nutritionFactories';
import { createVitalHistory } from './vitalFactories';

const UTC_OFFSET_MINUTES = 480;
const READING_PATTERNS = [
  ['fasting', 7, 118],
  ['before_meal', 12, 116],
  ['after_meal', 20, 178],
  ['bedtime', 22, 148],
] as const;
const MEAL_PATTERNS = [
  ['breakfast', 8],
  ['lunch', 13],
  ['dinner', 19],
] as const;

export const NO_REPORT_RECORDS: ReportRecords = {
  glucose: [],
  offScaleReadings: [],
  vitals: [],
  activities: [],
  medications: [],
  doseLogs: [],
  foodLogs: [],
};

function getInstant(localDate: LocalDate, hour: number, minute: number): string {
  return new Date(
    Date.parse(localDate) + (hour * 60 + minute - UTC_OFFSET_MINUTES) * MINUTE_MS,
  ).toISOString();
}

function createDayReadings(localDate: LocalDate, dayIndex: number): GlucoseReading[] {
  return READING_PATTERNS.map(([context, hour, meanMgdl], slotIndex) => {
    const index = dayIndex * READING_PATTERNS.length + slotIndex;
    const isLow = index % 53 === 17;
    const valueMgdl = isLow
      ? 48 + (index % 21)
      : Math.round(meanMgdl * (1 + 0.38 * Math.sin(index * 12.9898) * Math.cos(index * 0.7)));
    return {
      id: `reading:${index}`,
      valueMgdl,
      context,
      takenAt: getInstant(localDate, hour, (index * 17) % 100),
      note: '',
      lowCause: isLow && index % 2 === 0 ? 'late_meal' : '',
      feedback: classifyGlucose(valueMgdl, context),
      localDate,
      utcOffsetMinutes: UTC_OFFSET_MINUTES,
    };
  });
}

function createMedications(startDate: LocalDate, endDate: LocalDate) {
  const shared = { addedAt: getInstant(startDate, 0, 0), timeZone: TEST_TIME_ZONE };
  const glargine = createTestInsulin(shared);
  const editContext = { now: new Date(getInstant(addLocalDays(endDate, -20), 9, 0)), doseLogs: [] };
  return [
    createTestMedication({ ...shared, times: ['08:00', '19:00'] }),
    editMedication(glargine, { ...glargine, doseAmount: 12 }, editContext),
    createTestInsulin({
      ...shared,
      id: 'aspart',
      name: 'Insulin aspart',
      kind: 'insulin_bolus',
      doseAmount: 6,
      times: ['08:00', '13:00', '19:00'],
    }),
  ];
}

/** Four readings, three meals, six doses and every vital on each of `dayCount` days, in Singapore. */
export function createDenseHistory(dayCount: number, endDate = TEST_NOW.slice(0, 10)) {
  const range = getTrailingRange(endDate, dayCount);
  const dates = listDatesInRange(range);
  const medications = createMedications(range.startDate, endDate);
  return {
    ...createVitalHistory(dayCount, endDate),
    glucose: dates.flatMap(createDayReadings),
    offScaleReadings: [],
    medications,
    doseLogs: listDoseOccurrences(medications, range)
      .filter((_, index) => index % 23 !== 5)
      .map((occurrence) => createScheduledLog(occurrence)),
    foodLogs: dates.flatMap((localDate, dayIndex) =>
      MEAL_PATTERNS.map(([meal, hour]) =>
        createLog({
          meal,
          localDate,
          loggedAt: getInstant(localDate, hour, 10),
          carbsG: 35 + ((dayIndex * hour) % 37),
        }),
      ),
    ),
  };
}
