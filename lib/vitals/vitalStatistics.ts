import type { LocalDate } from '../time/localDate';
import { isBloodPressureCrisis, type BloodPressure } from './bloodPressure';
import { getBloodPressure, type Vital } from './vitalRecords';

// Each function takes the records of one type, oldest first, and returns null for none.

export interface ChangeStatistics {
  count: number;
  first: Vital;
  latest: Vital;
  /** Latest minus first, in the stored unit. Null with one record. */
  change: number | null;
}

export interface BloodPressureStatistics {
  count: number;
  latest: Vital;
  mean: BloodPressure;
  crisisCount: number;
}

export interface StepStatistics {
  dayCount: number;
  /** Over the days that have a record. Today is unfinished, so it counts only when it is alone. */
  dailyMean: number;
  maxStepCount: number;
  goalDayCount: number;
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function calculateChangeStatistics(vitals: readonly Vital[]): ChangeStatistics | null {
  if (vitals.length === 0) return null;
  const first = vitals[0];
  const latest = vitals[vitals.length - 1];
  const change = vitals.length > 1 ? latest.value1 - first.value1 : null;
  return { count: vitals.length, first, latest, change };
}

export function calculateBloodPressureStatistics(
  vitals: readonly Vital[],
): BloodPressureStatistics | null {
  if (vitals.length === 0) return null;
  const pressures = vitals.map(getBloodPressure);
  return {
    count: vitals.length,
    latest: vitals[vitals.length - 1],
    mean: {
      systolic: calculateMean(pressures.map(({ systolic }) => systolic)),
      diastolic: calculateMean(pressures.map(({ diastolic }) => diastolic)),
    },
    crisisCount: pressures.filter(isBloodPressureCrisis).length,
  };
}

export function calculateStepStatistics(
  vitals: readonly Vital[],
  stepGoal: number,
  today: LocalDate,
): StepStatistics | null {
  if (vitals.length === 0) return null;
  const finishedDays = vitals.filter((vital) => vital.localDate !== today);
  const averagedDays = finishedDays.length > 0 ? finishedDays : vitals;
  return {
    dayCount: vitals.length,
    dailyMean: Math.round(calculateMean(averagedDays.map((vital) => vital.value1))),
    maxStepCount: Math.max(...vitals.map((vital) => vital.value1)),
    goalDayCount: vitals.filter((vital) => vital.value1 >= stepGoal).length,
  };
}
