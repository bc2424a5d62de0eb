import { getEntryStamp, type LoggedTime } from '../time/entryStamp';
import { MINUTE_MS } from '../time/localDate';
import { getLocalStamp, getUtcOffsetMinutes } from '../time/timeZone';
import { getScheduleDay, type DoseOccurrence } from './doseOccurrences';
import type { DoseEntry } from './doseSafety';
import type { DoseLog, Medication, Schedule } from './types';

/** Returns the schedule in force today, which differs from the latest while an edit is pending. */
export function getScheduleInForce(medication: Medication, now: Date): Schedule {
  const { localDate } = getLocalStamp(now, medication.timeZone);
  return getScheduleDay(medication, localDate)?.schedule ?? medication;
}

/** The log belongs to the schedule date, so Monday's 23:00 dose taken at 00:20 is Monday's. */
export function createSkippedLog(occurrence: DoseOccurrence, timeZone: string): DoseLog {
  const scheduledAt = new Date(occurrence.scheduledAtMs);
  return {
    id: occurrence.key,
    medicationId: occurrence.medication.id,
    medicationName: occurrence.medication.name,
    kind: occurrence.medication.kind,
    scheduledAt: scheduledAt.toISOString(),
    scheduleTime: occurrence.time,
    status: 'skipped',
    takenAt: null,
    amount: null,
    doseUnit: occurrence.schedule.doseUnit,
    injectionSite: '',
    localDate: occurrence.date,
    utcOffsetMinutes: getUtcOffsetMinutes(scheduledAt, timeZone),
  };
}

export function getLoggedTime(log: DoseLog | undefined): LoggedTime | undefined {
  if (!log?.takenAt) return undefined;
  return { instant: log.takenAt, localDate: log.localDate, utcOffsetMinutes: log.utcOffsetMinutes };
}

export function createTakenLog(
  { medication, occurrence, existingLog, amount, takenAtMs }: DoseEntry,
  injectionSite: DoseLog['injectionSite'],
  { timeZone, createId }: { timeZone: string; createId: () => string },
): DoseLog {
  const takenAt = new Date(takenAtMs);
  const takenFields = {
    status: 'taken' as const,
    takenAt: takenAt.toISOString(),
    amount,
    injectionSite,
  };
  const isSameMinute =
    existingLog?.takenAt != null &&
    Math.abs(Date.parse(existingLog.takenAt) - takenAtMs) < MINUTE_MS;
  if (existingLog && isSameMinute) return { ...existingLog, ...takenFields };

  // A dose marked "on time" after a trip shows its schedule's time, not that of the phone's new zone.
  const entryZone =
    takenAtMs === occurrence?.scheduledAtMs ? occurrence.schedule.timeZone : timeZone;
  const stamp = getEntryStamp(takenAt, entryZone, getLoggedTime(existingLog));
  const scheduledLog = existingLog?.scheduleTime
    ? existingLog
    : occurrence && createSkippedLog(occurrence, timeZone);
  if (scheduledLog)
    return { ...scheduledLog, ...takenFields, utcOffsetMinutes: stamp.utcOffsetMinutes };
  if (existingLog)
    return { ...existingLog, ...takenFields, ...stamp, scheduledAt: takenFields.takenAt };
  return {
    id: createId(),
    medicationId: medication.id,
    medicationName: medication.name,
    kind: medication.kind,
    scheduledAt: takenFields.takenAt,
    scheduleTime: null,
    doseUnit: getScheduleInForce(medication, takenAt).doseUnit,
    ...takenFields,
    ...stamp,
  };
}
