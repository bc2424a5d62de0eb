import type { Profile } from '../api/generated';
import type { GlucoseReading } from '../glucose/glucoseReading';
import { calculateGlucoseStatistics, type GlucoseStatistics } from '../glucose/glucoseStatistics';
import { listLowEpisodes, type LowEpisode } from '../glucose/lowEpisodes';
import type { MeterReading, OffScaleReading } from '../glucose/meterReading';
import { calculateAdherence, type Adherence } from '../medications/adherence';
import { listMedicationsInUse } from '../medications/scheduleChanges';
import type { DoseLog, Medication } from '../medications/types';
import type { FoodLogRecord } from '../nutrition/foodLogs';
import { isDateInRange, type DateRange, type LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import { calculateWeeklyMeanMinutes, type Activity } from '../vitals/activity';
import { findLatestVital, selectVitals, type Vital } from '../vitals/vitalRecords';
import {
  calculateBloodPressureStatistics,
  calculateChangeStatistics,
  calculateStepStatistics,
  type BloodPressureStatistics,
  type ChangeStatistics,
  type StepStatistics,
} from '../vitals/vitalStatistics';

export interface ReportRecords {
  glucose: readonly GlucoseReading[];
  offScaleReadings: readonly OffScaleReading[];
  vitals: readonly Vital[];
  activities: readonly Activity[];
  medications: readonly Medication[];
  doseLogs: readonly DoseLog[];
  foodLogs: readonly FoodLogRecord[];
}

export interface ReportScope {
  profile: Profile;
  range: DateRange;
  now: Date;
  timeZone: string;
}

/** The figures that the preview and the PDF share. */
export interface ReportSummary extends ReportScope {
  today: LocalDate;
  /** The records of `range`, and the medications in use during it. */
  records: ReportRecords;
  /** The measured and off-scale readings of `range`. */
  readings: MeterReading[];
  isEmpty: boolean;
  glucose: GlucoseStatistics | null;
  lowEpisodes: LowEpisode[];
  /** The latest by the end of `range`, however old. */
  latestHba1c: Vital | undefined;
  latestWeight: Vital | undefined;
  weight: ChangeStatistics | null;
  bloodPressure: BloodPressureStatistics | null;
  steps: StepStatistics | null;
  /** Null when no activity was logged. */
  weeklyActivityMinutes: number | null;
  adherence: Adherence;
}

/** `allRecords` may extend beyond `scope.range`. */
export function summarizeReport(allRecords: ReportRecords, scope: ReportScope): ReportSummary {
  const { profile, range, now, timeZone } = scope;
  const selectInRange = <Item extends { localDate: LocalDate }>(items: readonly Item[]): Item[] =>
    items.filter((item) => isDateInRange(item.localDate, range));
  const records = {
    glucose: selectInRange(allRecords.glucose),
    offScaleReadings: selectInRange(allRecords.offScaleReadings),
    vitals: selectInRange(allRecords.vitals),
    activities: selectInRange(allRecords.activities),
    doseLogs: selectInRange(allRecords.doseLogs),
    foodLogs: selectInRange(allRecords.foodLogs),
    medications: listMedicationsInUse(allRecords.medications, range),
  };
  const { vitals, activities, doseLogs, foodLogs, medications } = records;
  const readings = [...records.glucose, ...records.offScaleReadings];
  const vitalsByEndDate = allRecords.vitals.filter((vital) => vital.localDate <= range.endDate);
  const today = getLocalDate(now, timeZone);

  return {
    ...scope,
    today,
    records,
    readings,
    isEmpty: [readings, vitals, activities, doseLogs, foodLogs].every(
      (items) => items.length === 0,
    ),
    glucose: calculateGlucoseStatistics(readings),
    lowEpisodes: listLowEpisodes(readings),
    latestHba1c: findLatestVital(vitalsByEndDate, 'hba1c'),
    latestWeight: findLatestVital(vitalsByEndDate, 'weight'),
    weight: calculateChangeStatistics(selectVitals(vitals, 'weight')),
    bloodPressure: calculateBloodPressureStatistics(selectVitals(vitals, 'bp')),
    steps: calculateStepStatistics(selectVitals(vitals, 'steps'), profile.stepGoal, today),
    weeklyActivityMinutes:
      activities.length > 0
        ? calculateWeeklyMeanMinutes(activities, range, profile.enrolment?.startDate)
        : null,
    adherence: calculateAdherence(medications, doseLogs, range, now),
  };
}
