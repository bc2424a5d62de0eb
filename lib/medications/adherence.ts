import { addLocalDays, getIsoWeekday, listDatesInRange, type DateRange } from '../time/localDate';
import { getDoseStatus, getScheduleDay, getScheduledAtMs, isMarked } from './doseOccurrences';
import type { DoseLog, Medication } from './types';

export interface Adherence {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** Taken, skipped and missed doses. Doses that are still due or upcoming are not counted. */
  totalCount: number;
  /** Null without counted doses. It is 100 only if every dose was taken. */
  percent: number | null;
}

/** Self-reported adherence over the scheduled doses of `medications` with a date in `range`. */
export function calculateAdherence(
  medications: readonly Medication[],
  doseLogs: readonly DoseLog[],
  range: DateRange,
  now: Date,
): Adherence {
  const markedSlotsById = new Map(medications.map(({ id }) => [id, new Set<string>()]));
  let takenCount = 0;
  let skippedCount = 0;
  for (const log of doseLogs) {
    if (log.localDate < range.startDate || log.localDate > range.endDate) continue;
    const markedSlots = markedSlotsById.get(log.medicationId);
    if (!markedSlots || log.scheduleTime === null || !isMarked(log)) continue;
    const slot = log.localDate + log.scheduleTime;
    if (markedSlots.has(slot)) continue;
    markedSlots.add(slot);
    if (log.status === 'taken') takenCount++;
    else skippedCount++;
  }

  // An unmarked dose before this date is missed in every zone, so it needs no zone conversion.
  const settledDate = addLocalDays(now.toISOString().slice(0, 10), -1);
  let missedCount = 0;
  for (const date of listDatesInRange(range)) {
    const weekday = getIsoWeekday(date);
    for (const medication of medications) {
      const day = getScheduleDay(medication, date, weekday);
      if (!day) continue;
      const markedSlots = markedSlotsById.get(medication.id);
      for (const time of day.times) {
        if (markedSlots?.has(date + time)) continue;
        const isMissed =
          date < settledDate ||
          getDoseStatus(getScheduledAtMs(date, time, day.schedule.timeZone), undefined, now) ===
            'missed';
        if (isMissed) missedCount++;
      }
    }
  }

  const totalCount = takenCount + skippedCount + missedCount;
  const maxPercent = takenCount === totalCount ? 100 : 99;
  const percent =
    totalCount > 0 ? Math.min(maxPercent, Math.round((100 * takenCount) / totalCount)) : null;
  return { takenCount, skippedCount, missedCount, totalCount, percent };
}
