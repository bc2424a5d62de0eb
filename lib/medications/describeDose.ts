import { formatClockTime, formatRelativeDate, formatTimeOfDay } from '../time/formatTime';
import type { LocalDate } from '../time/localDate';
import { getLocalStamp, getTimeOfDay, getUtcOffsetMinutes } from '../time/timeZone';
import type { DoseItem } from './doseHistory';
import type { DoseOccurrence } from './doseOccurrences';
import type { DoseWarning, DoseEntry } from './doseSafety';
import type { TakenDose } from './takenDoses';
import { formatDoseAmount, formatInstant, formatZoneName } from './formatMedication';
import type { Medication, MedicationKind } from './types';

export interface Viewpoint {
  now: Date;
  today: LocalDate;
  timeZone: string;
}

/** The time on the phone's clock, with the day unless it is today, and the schedule's if it differs. */
function describeDueTime(
  { scheduledAtMs, schedule, time }: DoseOccurrence,
  { today, timeZone }: Viewpoint,
): { localText: string; zoneText: string } {
  const scheduledAt = new Date(scheduledAtMs);
  const { localDate, utcOffsetMinutes } = getLocalStamp(scheduledAt, timeZone);
  const localTime = getTimeOfDay(scheduledAt, utcOffsetMinutes);
  const dayText = localDate === today ? '' : `${formatRelativeDate(localDate, today)}, `;
  const isOtherZone = localTime !== time && schedule.timeZone !== timeZone;
  return {
    localText: dayText + formatTimeOfDay(localTime),
    zoneText: isOtherZone ? `${formatTimeOfDay(time)} in ${formatZoneName(schedule.timeZone)}` : '',
  };
}

/** `2:00 am (9:00 pm in New York)`. */
export function formatDueTime(occurrence: DoseOccurrence, viewpoint: Viewpoint): string {
  const { localText, zoneText } = describeDueTime(occurrence, viewpoint);
  return zoneText ? `${localText} (${zoneText})` : localText;
}

export interface DoseDescription {
  name: string;
  kind: MedicationKind;
  amountText: string;
  /** The schedule's wall-clock time, or the time of an unscheduled dose. */
  timeText: string;
  /** `Unscheduled`, or the schedule's own time if it follows another zone than the phone. */
  noteText: string;
  /** When a scheduled dose was really taken, if that differs from its time. */
  takenText: string;
}

/**
 * A log's own copy of the name and amount wins, so later edits never change a marked dose. Times
 * are on the clock of `viewpoint`, or without one as they were logged.
 */
export function describeDoseItem(
  { occurrence, log }: DoseItem,
  viewpoint?: Viewpoint,
): DoseDescription {
  const scheduledAmountText = occurrence
    ? formatDoseAmount(occurrence.schedule.doseAmount, occurrence.schedule.doseUnit)
    : '';
  const scheduleTime = occurrence?.time ?? log?.scheduleTime;
  const loggedScheduleText = scheduleTime ? formatTimeOfDay(scheduleTime) : '';
  const dueTime = occurrence && viewpoint && describeDueTime(occurrence, viewpoint);
  const scheduleText = dueTime?.localText ?? loggedScheduleText;
  const takenAtText = log?.takenAt
    ? formatClockTime(
        log.takenAt,
        viewpoint
          ? getUtcOffsetMinutes(new Date(log.takenAt), viewpoint.timeZone)
          : log.utcOffsetMinutes,
      )
    : '';
  return {
    name: log?.medicationName ?? occurrence?.medication.name ?? '',
    kind: log?.kind ?? occurrence?.medication.kind ?? 'other',
    amountText:
      log?.amount != null ? formatDoseAmount(log.amount, log.doseUnit) : scheduledAmountText,
    timeText: scheduleText || takenAtText,
    noteText: scheduleText ? (dueTime?.zoneText ?? '') : 'Unscheduled',
    takenText:
      scheduleText && takenAtText && takenAtText !== scheduleText ? `Taken at ${takenAtText}` : '',
  };
}

/** `Last taken yesterday at 9:05 pm`, with the other entry's name if it was logged under one. */
export function formatLastTaken(
  { log, takenAtMs }: TakenDose,
  medication: Medication,
  { now, timeZone }: Omit<Viewpoint, 'today'>,
): string {
  const nameText = log.medicationName === medication.name ? '' : ` (${log.medicationName})`;
  return `Last taken ${formatInstant(takenAtMs, now, timeZone)}${nameText}`;
}

export function describeDoseWarning(
  warning: DoseWarning,
  { medication, amount }: DoseEntry,
  { now, timeZone }: Omit<Viewpoint, 'today'>,
): { title: string; message: string } {
  if (warning.type === 'large_amount') {
    const [amountText, usualText] = [amount, warning.usualAmount].map((units) =>
      formatDoseAmount(units, 'units'),
    );
    return {
      title: `Is ${amountText} right?`,
      message: `That is at least double your usual ${usualText} of ${medication.name}. If you took more than you meant to, call your doctor now.`,
    };
  }
  const { log, takenAtMs } = warning.dose;
  const amountText = log.amount === null ? 'a dose' : formatDoseAmount(log.amount, log.doseUnit);
  return {
    title: `Already taken ${formatInstant(takenAtMs, now, timeZone)}`,
    message: `You logged ${amountText} of ${log.medicationName} then. Record this only if you really took a second dose. If that was by mistake, call your pharmacist or doctor now.`,
  };
}
