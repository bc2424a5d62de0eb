import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, HOUR_MS, MINUTE_MS, type LocalDate, type TimeOfDay } from './localDate';
import { getTimeOfDay } from './timeZone';

const RELATIVE_DAY_NAMES: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** `19:05` becomes `7:05 pm`, with a no-break space so that the two parts never wrap. */
export function formatTimeOfDay(timeOfDay: TimeOfDay): string {
  const hour = Number(timeOfDay.slice(0, 2));
  return `${hour % 12 || 12}:${timeOfDay.slice(3, 5)}\u00A0${hour < 12 ? 'am' : 'pm'}`;
}

/** Formats the time that clocks showed where the record was logged. */
export function formatClockTime(instant: Date | string, utcOffsetMinutes: number): string {
  return formatTimeOfDay(getTimeOfDay(instant, utcOffsetMinutes));
}

/** `pattern` is a date-fns pattern. The default gives `10 January`. */
export function formatLocalDate(localDate: LocalDate, pattern = 'd MMMM'): string {
  return format(parseISO(localDate), pattern);
}

/** Returns `Today`, `Yesterday`, `Tomorrow`, `Fri 8 January` or, in another year, `8 January 2025`. */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, localDate)] ??
    formatLocalDate(localDate, isSameYear ? 'EEE d MMMM' : 'd MMMM yyyy')
  );
}

/** Returns whole minutes under an hour, whole hours under two days, and whole days from there. */
export function formatDuration(durationMs: number): string {
  const hourCount = Math.floor(durationMs / HOUR_MS);
  if (hourCount < 1) return `${Math.max(0, Math.floor(durationMs / MINUTE_MS))} min`;
  return hourCount < 48 ? `${hourCount} h` : `${Math.floor(hourCount / 24)} days`;
}
