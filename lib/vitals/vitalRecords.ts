import type { StoredRecord } from '../store/records';
import type { BloodPressure } from './bloodPressure';

export type Vital = StoredRecord<'vitals'>;
export type VitalType = Vital['type'];

export const VITAL_LABELS: Record<VitalType, string> = {
  weight: 'Weight',
  hba1c: 'HbA1c',
  bp: 'Blood pressure',
  steps: 'Steps',
};

export function isVitalType(value: unknown): value is VitalType {
  return typeof value === 'string' && Object.keys(VITAL_LABELS).includes(value);
}

/** Returns the records of `type`, oldest first. */
export function selectVitals(vitals: readonly Vital[], type: VitalType): Vital[] {
  return vitals
    .filter((vital) => vital.type === type)
    .map((vital) => ({ vital, timeMs: Date.parse(vital.recordedAt) }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ vital }) => vital);
}

export function findLatestVital(vitals: readonly Vital[], type: VitalType): Vital | undefined {
  let latest: Vital | undefined;
  for (const vital of vitals) {
    // Every writer uses the format of `toISOString`, in which string order is time order.
    if (vital.type === type && (!latest || vital.recordedAt >= latest.recordedAt)) latest = vital;
  }
  return latest;
}

export function getBloodPressure({ id, value1, value2 }: Vital): BloodPressure {
  if (value2 === null) throw new Error(`Vital ${id} has no diastolic value: value2 is null`);
  return { systolic: value1, diastolic: value2 };
}
