import {
  addLocalDays,
  DAY_MS,
  HOUR_MS,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import {
  getDoseStatus,
  indexDoseLogs,
  isMarked,
  listDoseOccurrences,
  type DoseOccurrence,
  type DoseStatus,
} from './doseOccurrences';
import { isInsulinKind } from './drugClasses';
import { isSameRegimen } from './scheduleEdits';
import { findLastDose, indexTakenDoses } from './takenDoses';
import type { DoseLog, Medication } from './types';

/** A late-evening dose stays on the Today list this long, so it can be marked after midnight. */
const CARRY_OVER_MS = 6 * HOUR_MS;
/** An unmarked weekly dose stays this long, which is less than half of its interval. */
const WEEKLY_CARRY_OVER_DAY_COUNT = 3;
/** An unmarked bedtime basal dose stays until the morning, which is half of its interval. */
const BASAL_CARRY_OVER_MS = 12 * HOUR_MS;
/** Doses further from now than this skip the slow zone conversion. */
const MAX_DAY_LENGTH_MS = 25 * HOUR_MS;

interface DoseItemBase {
  key: string;
  date: LocalDate;
  atMs: number;
  status: DoseStatus;
}

/** A row of a dose list: a scheduled dose with or without its log, or a log with no schedule. */
export type DoseItem = DoseItemBase &
  ({ occurrence: DoseOccurrence; log?: DoseLog } | { occurrence?: undefined; log: DoseLog });

/** Returns the doses with a date in `range`, earliest first. */
export function listDoseItems(
  medications: readonly Medication[],
  doseLogs: readonly DoseLog[],
  range: DateRange,
  now: Date,
): DoseItem[] {
  const logsInRange = doseLogs.filter(
    (log) => isDateInRange(log.localDate, range) && isMarked(log),
  );
  const logsByKey = indexDoseLogs(logsInRange);
  const unmatchedLogs = new Set(logsInRange);
  const items = listDoseOccurrences(medications, range).map((occurrence): DoseItem => {
    const { key, date, scheduledAtMs } = occurrence;
    const log = logsByKey.get(key);
    if (log) unmatchedLogs.delete(log);
    return {
      key,
      date,
      atMs: scheduledAtMs,
      status: getDoseStatus(scheduledAtMs, log, now),
      occurrence,
      log,
    };
  });
  for (const log of unmatchedLogs) {
    const atMs = Date.parse(log.takenAt ?? log.scheduledAt);
    items.push({ key: log.id, date: log.localDate, atMs, status: log.status, log });
  }
  return items.sort((first, second) => first.atMs - second.atMs);
}

/** Returns 0 for a dose that needs no longer carry-over than any other. */
function getOverdueWindowMs({ medication, schedule }: DoseOccurrence): number {
  if (schedule.times.length !== 1) return 0;
  if (schedule.weekdays.length === 1) return WEEKLY_CARRY_OVER_DAY_COUNT * DAY_MS;
  return medication.kind === 'insulin_basal' ? BASAL_CARRY_OVER_MS : 0;
}

/** True for a recent weekly or once-daily basal dose, with no other dose taken in its place. */
function isOverdueDose(
  occurrence: DoseOccurrence,
  doseLogs: readonly DoseLog[],
  now: Date,
): boolean {
  const { medication, schedule, scheduledAtMs } = occurrence;
  const windowMs = getOverdueWindowMs(occurrence);
  const elapsedMs = now.getTime() - scheduledAtMs;
  if (elapsedMs < 0 || elapsedMs >= windowMs || !isSameRegimen(schedule, medication)) return false;
  const lastDose = findLastDose(indexTakenDoses(doseLogs), medication);
  return !lastDose || lastDose.takenAtMs < scheduledAtMs - windowMs;
}

/**
 * Returns the doses of today's date, those of other dates that fall on today (a schedule kept on
 * home time) or came due in the last hours, and overdue doses. An unmarked dose of a
 * stopped medication is left out, so that nothing prompts for it.
 */
export function listTodayDoseItems(
  medications: readonly Medication[],
  doseLogs: readonly DoseLog[],
  now: Date,
  timeZone: string,
): DoseItem[] {
  const today = getLocalDate(now, timeZone);
  const range = {
    startDate: addLocalDays(today, -WEEKLY_CARRY_OVER_DAY_COUNT - 1),
    endDate: addLocalDays(today, 1),
  };
  return listDoseItems(medications, doseLogs, range, now).filter(
    ({ date, atMs, occurrence, log }) => {
      if (occurrence && !log) {
        if (!occurrence.medication.active) return false;
        if (isOverdueDose(occurrence, doseLogs, now)) return true;
      }
      const elapsedMs = now.getTime() - atMs;
      return (
        date === today ||
        (elapsedMs >= 0 && elapsedMs < CARRY_OVER_MS) ||
        (Math.abs(elapsedMs) <= MAX_DAY_LENGTH_MS &&
          getLocalDate(new Date(atMs), timeZone) === today)
      );
    },
  );
}

export interface InsulinTotals {
  basalUnits: number;
  mealtimeUnits: number;
  premixedUnits: number;
}

const TOTAL_FIELDS = {
  insulin_basal: 'basalUnits',
  insulin_bolus: 'mealtimeUnits',
  insulin_premixed: 'premixedUnits',
} as const;

/** Returns the units taken on each date that has an insulin dose. */
export function sumInsulinByDate(doseLogs: readonly DoseLog[]): Map<LocalDate, InsulinTotals> {
  const totalsByDate = new Map<LocalDate, InsulinTotals>();
  for (const { kind, status, amount, localDate } of doseLogs) {
    if (!isInsulinKind(kind) || status !== 'taken' || amount === null) continue;
    const totals = totalsByDate.get(localDate) ?? {
      basalUnits: 0,
      mealtimeUnits: 0,
      premixedUnits: 0,
    };
    const field = TOTAL_FIELDS[kind];
    totals[field] = Math.round((totals[field] + amount) * 100) / 100;
    totalsByDate.set(localDate, totals);
  }
  return totalsByDate;
}

/** Counts by the time of the injection, so that it agrees with "last taken" after midnight or a flight. */
export function sumInsulinTakenOn(
  date: LocalDate,
  doseLogs: readonly DoseLog[],
  timeZone: string,
): InsulinTotals | undefined {
  const logs = doseLogs.filter(
    ({ kind, takenAt }) =>
      isInsulinKind(kind) &&
      takenAt !== null &&
      Math.abs(Date.parse(takenAt) - Date.parse(date)) < 2 * DAY_MS &&
      getLocalDate(new Date(takenAt), timeZone) === date,
  );
  return sumInsulinByDate(logs.map((log) => ({ ...log, localDate: date }))).get(date);
}

export interface DoseDay {
  date: LocalDate;
  items: DoseItem[];
  insulinTotals?: InsulinTotals;
}

/** Returns the dates that have a past or marked dose, latest first. */
export function listDoseDays(
  medications: readonly Medication[],
  doseLogs: readonly DoseLog[],
  range: DateRange,
  now: Date,
): DoseDay[] {
  const insulinByDate = sumInsulinByDate(doseLogs);
  const daysByDate = new Map<LocalDate, DoseDay>();
  for (const item of listDoseItems(medications, doseLogs, range, now)) {
    if (item.status === 'upcoming') continue;
    const { date } = item;
    const day = daysByDate.get(date) ?? { date, items: [], insulinTotals: insulinByDate.get(date) };
    day.items.push(item);
    daysByDate.set(date, day);
  }
  return [...daysByDate.values()].sort((first, second) => second.date.localeCompare(first.date));
}
