import type { LocalValue } from '../store/openLocalState';
import { formatRelativeDate, formatTimeOfDay } from '../time/formatTime';
import { HOUR_MS } from '../time/localDate';
import { getLocalDate, getUtcOffsetMinutes, getZonedTimeOfDay } from '../time/timeZone';
import type { DoseItem } from './doseHistory';
import { getScheduledAtMs, listSchedules } from './doseOccurrences';
import { isInsulinKind } from './drugClasses';
import { formatZoneName, joinWithAnd } from './formatMedication';
import { moveScheduleToZone, type EditContext } from './scheduleEdits';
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

export interface ZoneChoice {
  label: string;
  /** The first dose time of the medication under this choice, on the phone's clock. */
  timeText: string;
  isHome: boolean;
}

/** Home is the zone in which `medication` was added, so the labels also hold on the way back. */
export function describeZoneChoices(
  medication: Medication,
  timeZone: string,
  context: EditContext,
): { keep: ZoneChoice; move: ZoneChoice; gapText: string } {
  const homeZone = listSchedules(medication)[0].timeZone;
  const today = getLocalDate(context.now, timeZone);
  const [time] = medication.times;
  const { startDate } = moveScheduleToZone(medication, timeZone, context);
  const keptAtMs = getScheduledAtMs(startDate, time, medication.timeZone);
  const shiftHours = (getScheduledAtMs(startDate, time, timeZone) - keptAtMs) / HOUR_MS;
  const startText = formatRelativeDate(startDate, today).replace('Tomorrow', 'tomorrow');
  const isKeptAtHome = medication.timeZone === homeZone;
  return {
    keep: {
      label: `Keep ${isKeptAtHome ? 'home' : formatZoneName(medication.timeZone)} time`,
      timeText: `${formatTimeOfDay(getZonedTimeOfDay(new Date(keptAtMs), timeZone))} here`,
      isHome: isKeptAtHome,
    },
    move: {
      label: timeZone === homeZone ? 'Move back to home time' : 'Move to local time',
      timeText: `${formatTimeOfDay(time)} here${startDate > today ? `, from ${startText}` : ''}`,
      isHome: timeZone === homeZone,
    },
    gapText: `${Math.abs(shiftHours)} ${Math.abs(shiftHours) === 1 ? 'hour' : 'hours'} ${shiftHours < 0 ? 'shorter' : 'longer'}`,
  };
}

/** Returns a sentence about the open doses of `items` whose medication has left their zone. */
export function describePendingMove(items: readonly DoseItem[]): string | null {
  const occurrences = items
    .flatMap(({ occurrence, status }) =>
      occurrence && (status === 'due' || status === 'upcoming') ? [occurrence] : [],
    )
    .filter(({ schedule, medication }) => schedule.timeZone !== medication.timeZone);
  if (occurrences.length === 0) return null;
  const [{ schedule, medication }] = occurrences;
  const names = [...new Set(occurrences.map((occurrence) => occurrence.medication.name))];
  return `Today’s doses of ${joinWithAnd(names)} stay on ${formatZoneName(schedule.timeZone)} time. ${formatZoneName(medication.timeZone)} time starts after them.`;
}
