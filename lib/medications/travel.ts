import { getUtcOffsetMinutes } from '../time/timeZone';
import type { Medication } from './types';

/** Returns the scheduled medications whose clock differs from the phone's at `now`. */
export function listOtherZoneMedications(
  medications: readonly Medication[],
  now: Date,
  timeZone: string,
): Medication[] {
  return medications.filter(
    (medication) =>
      medication.active &&
      medication.times.length > 0 &&
      medication.timeZone !== timeZone &&
      getUtcOffsetMinutes(now, medication.timeZone) !== getUtcOffsetMinutes(now, timeZone),
  );
}
