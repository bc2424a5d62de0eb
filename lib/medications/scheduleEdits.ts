import { addLocalDays, MINUTE_MS, type LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import {
  getScheduleDay,
  getScheduledAtMs,
  isMarked,
  listDoseOccurrences,
  listSchedules,
  MISSED_AFTER_MS,
} from './doseOccurrences';
import { resolveDrugClasses } from './drugClasses';
import type { DoseLog, Medication, Schedule } from './types';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The amount and timing that a member enters. Empty `times` means as-needed. */
export type Regimen = Pick<Schedule, 'doseAmount' | 'doseUnit' | 'times' | 'weekdays'>;
export type MedicationInput = Regimen & Pick<Medication, 'name' | 'kind'>;

export interface EditContext {
  now: Date;
  /** Must include the logs of the last two days. */
  doseLogs: readonly DoseLog[];
}

function normalizeRegimen({ doseAmount, doseUnit, times, weekdays }: Regimen): Regimen {
  return {
    doseAmount,
    doseUnit,
    times: [...times].sort(),
    weekdays: times.length > 0 ? [...weekdays].sort() : ALL_WEEKDAYS,
  };
}

export function isSameRegimen(first: Regimen, second: Regimen): boolean {
  return JSON.stringify(normalizeRegimen(first)) === JSON.stringify(normalizeRegimen(second));
}

function copySchedule(schedule: Schedule): Schedule {
  const { timeZone, startDate, firstDayTimes, stoppedAt } = schedule;
  return { ...normalizeRegimen(schedule), timeZone, startDate, firstDayTimes, stoppedAt };
}

/**
 * A time that has passed yields a dose on the first day only if that day already had it, or if it
 * is still due and replaces a time that the day had, so that moving a dose earlier does not drop it.
 */
function createSchedule(
  regimen: Regimen,
  { startDate, timeZone }: Pick<Schedule, 'startDate' | 'timeZone'>,
  existingTimes: readonly string[],
  now: Date,
): Schedule {
  const normalizedRegimen = normalizeRegimen(regimen);
  const { times } = normalizedRegimen;
  const getElapsedMs = (time: string): number =>
    now.getTime() - getScheduledAtMs(startDate, time, timeZone);
  // Times have minute precision, so the current minute still counts as ahead.
  const keptTimes = times.filter(
    (time) => existingTimes.includes(time) || getElapsedMs(time) < MINUTE_MS,
  );
  const movedTimes = times
    .filter((time) => !keptTimes.includes(time) && getElapsedMs(time) < MISSED_AFTER_MS)
    .slice(0, Math.max(0, existingTimes.length - keptTimes.length));
  const firstDayTimes = [...keptTimes, ...movedTimes].sort();
  return { ...normalizedRegimen, timeZone, startDate, firstDayTimes, stoppedAt: null };
}

/** Drops the schedules that the new one replaces entirely, except those that record a stop. */
function appendSchedule(
  medication: Medication,
  regimen: Regimen,
  start: Pick<Schedule, 'startDate' | 'timeZone'>,
  now: Date,
): Medication {
  const existingTimes = getScheduleDay(medication, start.startDate)?.times ?? [];
  return {
    ...medication,
    ...createSchedule(regimen, start, existingTimes, now),
    previousSchedules: listSchedules(medication)
      .filter((schedule) => schedule.startDate < start.startDate || schedule.stoppedAt !== null)
      .map(copySchedule),
    active: true,
    isArchived: false,
  };
}

/** Returns today in the schedule's zone, or the first date of that zone if a move is pending. */
function getFirstEditableDate(medication: Medication, now: Date): LocalDate {
  const today = getLocalDate(now, medication.timeZone);
  const schedules = listSchedules(medication);
  const lastOtherZoneIndex = schedules
    .map(({ timeZone }) => timeZone !== medication.timeZone)
    .lastIndexOf(true);
  const zoneStartDate = schedules[lastOtherZoneIndex + 1].startDate;
  return zoneStartDate > today ? zoneStartDate : today;
}

/** Returns `date`, or the day after the latest marked dose if that is later. */
function skipMarkedDates(
  medicationId: string,
  date: LocalDate,
  doseLogs: readonly DoseLog[],
): LocalDate {
  return doseLogs
    .filter(
      (log) => log.medicationId === medicationId && log.scheduleTime !== null && isMarked(log),
    )
    .reduce(
      (first, log) => (log.localDate >= first ? addLocalDays(log.localDate, 1) : first),
      date,
    );
}

/** An edit starts today, or tomorrow if one of today's doses is already marked. */
function getEditStartDate(medication: Medication, { now, doseLogs }: EditContext): LocalDate {
  return skipMarkedDates(medication.id, getFirstEditableDate(medication, now), doseLogs);
}

function getIdentity({
  name,
  kind,
}: MedicationInput): Pick<Medication, 'name' | 'kind' | 'drugClasses'> {
  return { name, kind, drugClasses: resolveDrugClasses(name, kind) };
}

export function createMedication(
  id: string,
  input: MedicationInput,
  now: Date,
  timeZone: string,
): Medication {
  return {
    id,
    ...getIdentity(input),
    ...createSchedule(input, { startDate: getLocalDate(now, timeZone), timeZone }, [], now),
    ndc: '',
    previousSchedules: [],
    active: true,
    isArchived: false,
  };
}

export function editMedication(
  medication: Medication,
  input: MedicationInput,
  context: EditContext,
): Medication {
  const renamedMedication = { ...medication, ...getIdentity(input) };
  if (isSameRegimen(medication, input)) return renamedMedication;
  const start = { startDate: getEditStartDate(medication, context), timeZone: medication.timeZone };
  return appendSchedule(renamedMedication, input, start, context.now);
}

export function stopMedication(medication: Medication, now: Date): Medication {
  return { ...medication, active: false, stoppedAt: medication.stoppedAt ?? now.toISOString() };
}

/** Removes the medication from the member's list. Its past doses stay in history and reports. */
export function archiveMedication(medication: Medication, now: Date): Medication {
  return { ...stopMedication(medication, now), isArchived: true };
}

/**
 * Restarts the same regimen, without doses for the time since the stop. A stop of a schedule that
 * has not started yet is simply withdrawn.
 */
export function resumeMedication(medication: Medication, now: Date): Medication {
  const { timeZone } = medication;
  if (medication.startDate > getLocalDate(now, timeZone)) {
    return { ...medication, active: true, isArchived: false, stoppedAt: null };
  }
  return appendSchedule(
    medication,
    medication,
    { startDate: getLocalDate(now, timeZone), timeZone },
    now,
  );
}

/**
 * Moves the schedule to `timeZone` from the first date whose doses are all still ahead in both
 * zones, so that no dose jumps into the past or comes round again.
 */
export function moveScheduleToZone(
  medication: Medication,
  timeZone: string,
  context: EditContext,
): Medication {
  const hasDayStarted = (date: LocalDate): boolean => {
    const day = getScheduleDay(medication, date);
    const instants = [
      ...(day?.times ?? []).map((time) =>
        getScheduledAtMs(date, time, day?.schedule.timeZone ?? timeZone),
      ),
      ...medication.times.map((time) => getScheduledAtMs(date, time, timeZone)),
    ];
    return instants.some((instantMs) => instantMs <= context.now.getTime());
  };
  let startDate = getEditStartDate(medication, context);
  if (startDate < medication.startDate) startDate = medication.startDate;
  while (hasDayStarted(startDate)) startDate = addLocalDays(startDate, 1);
  return appendSchedule(medication, medication, { startDate, timeZone }, context.now);
}

/** False for an entry added today that has no past or logged dose, which can be erased outright. */
export function hasDoseHistory(medication: Medication, { now, doseLogs }: EditContext): boolean {
  const today = getLocalDate(now, medication.timeZone);
  return (
    listSchedules(medication)[0].startDate < today ||
    doseLogs.some((log) => log.medicationId === medication.id) ||
    listDoseOccurrences([medication], { startDate: today, endDate: today }).some(
      ({ scheduledAtMs }) => scheduledAtMs + MISSED_AFTER_MS <= now.getTime(),
    )
  );
}
