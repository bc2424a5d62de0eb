import type { LocalValue } from '../store/openLocalState';
import { getUtcOffsetMinutes } from '../time/timeZone';
import { listSchedules } from './doseOccurrences';
import { isInsulinKind } from './drugClasses';
import { formatZoneName } from './formatMedication';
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

/** Returns the medication whose timing matters most: a long-acting insulin, any insulin, or the first. */
export function selectExampleMedication(medications: readonly Medication[]): Medication {
  return (
    medications.find(({ kind }) => kind === 'insulin_basal') ??
    medications.find(({ kind }) => isInsulinKind(kind)) ??
    medications[0]
  );
}

/** Home is the zone in which `medication` was added, so the labels also hold on the way back. */
export function getZoneChoiceLabels(
  medication: Medication,
  timeZone: string,
): { keepLabel: string; moveLabel: string } {
  const homeZone = listSchedules(medication)[0].timeZone;
  const keptName = medication.timeZone === homeZone ? 'home' : formatZoneName(medication.timeZone);
  return {
    keepLabel: `Keep ${keptName} time`,
    moveLabel: timeZone === homeZone ? 'Move back to home time' : 'Move to local time',
  };
}
