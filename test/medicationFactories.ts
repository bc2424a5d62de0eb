import { createTakenLog } from '../lib/medications/doseLogs';
import { listDoseOccurrences, type DoseOccurrence } from '../lib/medications/doseOccurrences';
import {
  ALL_WEEKDAYS,
  createMedication,
  type MedicationInput,
} from '../lib/medications/scheduleEdits';
import type { DoseLog, Medication } from '../lib/medications/types';

type MedicationOverrides = Partial<
  MedicationInput & { id: string; addedAt: string; timeZone: string }
>;

/** Metformin 500 mg every day at 08:00 UTC, added on Friday 1 January 2027. */
export function createTestMedication(overrides: MedicationOverrides = {}): Medication {
  const {
    id = 'metformin',
    addedAt = '2027-01-01T00:00:00Z',
    timeZone = 'UTC',
    ...input
  } = overrides;
  const defaults: MedicationInput = {
    name: 'Metformin',
    kind: 'oral',
    doseAmount: 500,
    doseUnit: 'mg',
    times: ['08:00'],
    weekdays: ALL_WEEKDAYS,
  };
  return createMedication(id, { ...defaults, ...input }, new Date(addedAt), timeZone);
}

/** Insulin glargine 10 units every day at 21:00. */
export function createTestInsulin(overrides: MedicationOverrides = {}): Medication {
  return createTestMedication({
    id: 'glargine',
    name: 'Insulin glargine',
    kind: 'insulin_basal',
    doseAmount: 10,
    doseUnit: 'units',
    times: ['21:00'],
    ...overrides,
  });
}

export function listOccurrencesOn(medication: Medication, date: string): DoseOccurrence[] {
  return listDoseOccurrences([medication], { startDate: date, endDate: date });
}

/** Marks `occurrence` taken at its scheduled amount, by default on time. */
export function createScheduledLog(occurrence: DoseOccurrence, takenAt?: string): DoseLog {
  const { medication, schedule, scheduledAtMs } = occurrence;
  const takenAtMs = takenAt ? Date.parse(takenAt) : scheduledAtMs;
  return createTakenLog({ medication, occurrence, amount: schedule.doseAmount, takenAtMs }, '', {
    timeZone: schedule.timeZone,
    createId: () => occurrence.key,
  });
}

export function createUnscheduledLog(
  medication: Medication,
  takenAt: string,
  amount = medication.doseAmount,
): DoseLog {
  return createTakenLog({ medication, amount, takenAtMs: Date.parse(takenAt) }, '', {
    timeZone: medication.timeZone,
    createId: () => `${medication.id}:${takenAt}`,
  });
}
