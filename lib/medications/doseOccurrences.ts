import {
  addLocalDays,
  getIsoWeekday,
  HOUR_MS,
  listDatesInRange,
  type DateRange,
  type LocalDate,
  type TimeOfDay,
} from '../time/localDate';
import { getZonedInstant } from '../time/timeZone';
import type { DoseLog, Medication, Schedule } from './types';

export const MISSED_AFTER_MS = 2 * HOUR_MS;

export type DoseStatus = 'upcoming' | 'due' | 'taken' | 'skipped' | 'missed';

/** One scheduled dose. It is derived from the schedule history and never stored. */
export interface DoseOccurrence {
  /** Medication, schedule date and time. It is also the id of the dose's log. */
  key: string;
  medication: Medication;
  /** The schedule that was in force on `date`. */
  schedule: Schedule;
  date: LocalDate;
  time: TimeOfDay;
  scheduledAtMs: number;
}

function getDoseKey(medicationId: string, date: LocalDate, time: TimeOfDay): string {
  return `${medicationId}:${date}:${time}`;
}

/** Returns the schedule history, oldest first. A medication's own fields are its latest schedule. */
export function listSchedules(medication: Medication): Schedule[] {
  return [...medication.previousSchedules, medication];
}

const MAX_CACHED_INSTANT_COUNT = 10_000;
const instantsByWallClock = new Map<string, number>();

/** Memoised, because each zone conversion makes several slow `Intl` calls. */
export function getScheduledAtMs(date: LocalDate, time: TimeOfDay, timeZone: string): number {
  const cacheKey = date + time + timeZone;
  let instantMs = instantsByWallClock.get(cacheKey);
  if (instantMs === undefined) {
    if (instantsByWallClock.size >= MAX_CACHED_INSTANT_COUNT) instantsByWallClock.clear();
    instantMs = getZonedInstant(date, time, timeZone).getTime();
    instantsByWallClock.set(cacheKey, instantMs);
  }
  return instantMs;
}

/** The doses of one medication on one schedule date. */
export interface ScheduleDay {
  schedule: Schedule;
  times: TimeOfDay[];
}

/**
 * The latest schedule that has started governs the whole date, so an edit or a zone change can
 * neither repeat nor drop a dose. A stop also ends the schedules before it, at its instant.
 */
export function getScheduleDay(
  medication: Medication,
  date: LocalDate,
  weekday = getIsoWeekday(date),
): ScheduleDay | null {
  let schedule: Schedule | undefined = medication;
  let stoppedAt = medication.stoppedAt;
  for (let index = medication.previousSchedules.length - 1; schedule.startDate > date; index--) {
    schedule = medication.previousSchedules[index];
    if (!schedule) return null;
    stoppedAt = schedule.stoppedAt ?? stoppedAt;
  }
  if (!schedule.weekdays.includes(weekday)) return { schedule, times: [] };

  const times = date === schedule.startDate ? schedule.firstDayTimes : schedule.times;
  // A schedule date is within one day of the UTC date, so only nearby dates need instants.
  if (stoppedAt === null || date < addLocalDays(stoppedAt.slice(0, 10), -1))
    return { schedule, times };
  const { timeZone } = schedule;
  const stoppedAtMs = Date.parse(stoppedAt);
  if (Date.parse(date) - stoppedAtMs > 24 * HOUR_MS) return { schedule, times: [] };
  return {
    schedule,
    times: times.filter((time) => getScheduledAtMs(date, time, timeZone) <= stoppedAtMs),
  };
}

/** Returns the doses whose schedule date is in `range`, earliest first. */
export function listDoseOccurrences(
  medications: readonly Medication[],
  range: DateRange,
): DoseOccurrence[] {
  const occurrences: DoseOccurrence[] = [];
  for (const date of listDatesInRange(range)) {
    const weekday = getIsoWeekday(date);
    for (const medication of medications) {
      const day = getScheduleDay(medication, date, weekday);
      if (!day) continue;
      for (const time of day.times) {
        occurrences.push({
          key: getDoseKey(medication.id, date, time),
          medication,
          schedule: day.schedule,
          date,
          time,
          scheduledAtMs: getScheduledAtMs(date, time, day.schedule.timeZone),
        });
      }
    }
  }
  return occurrences.sort((first, second) => first.scheduledAtMs - second.scheduledAtMs);
}

/** The API accepts the statuses `due` and `missed`, but only the clock decides those. */
export function isMarked(log: DoseLog): boolean {
  return log.status === 'taken' || log.status === 'skipped';
}

/** Returns the taken and skipped logs of scheduled doses, by dose key. */
export function indexDoseLogs(doseLogs: readonly DoseLog[]): Map<string, DoseLog> {
  const logsByKey = new Map<string, DoseLog>();
  for (const log of doseLogs) {
    if (log.scheduleTime !== null && isMarked(log)) {
      logsByKey.set(getDoseKey(log.medicationId, log.localDate, log.scheduleTime), log);
    }
  }
  return logsByKey;
}

export function getDoseStatus(
  scheduledAtMs: number,
  log: DoseLog | undefined,
  now: Date,
): DoseStatus {
  if (log) return log.status;
  const elapsedMs = now.getTime() - scheduledAtMs;
  if (elapsedMs < 0) return 'upcoming';
  return elapsedMs < MISSED_AFTER_MS ? 'due' : 'missed';
}
