import type { Account } from '../accounts/Account';
import type { LocalValue } from '../store/openLocalState';
import { getUtcOffsetMinutes } from '../time/timeZone';
import { moveScheduleToZone } from './scheduleEdits';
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

/** The phone's zone for which the member chose to keep home time. */
export const HOME_TIME_KEPT_IN: LocalValue<string | null> = {
  name: 'medications.homeTimeKeptIn',
  defaultValue: null,
};

export async function moveSchedulesToLocalTime({ store, services }: Account): Promise<void> {
  const now = services.clock.getNow();
  const timeZone = services.clock.getTimeZone();
  const context = { now, doseLogs: store.getRecords('doseLogs') };
  for (const medication of listOtherZoneMedications(
    store.getRecords('medications'),
    now,
    timeZone,
  )) {
    await store.saveRecord('medications', moveScheduleToZone(medication, timeZone, context));
  }
}
