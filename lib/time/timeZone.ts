import { DAY_MS, MINUTE_MS, type LocalDate, type TimeOfDay } from './localDate';

/** The fields that pin a record to the date and offset at which it was logged. */
export interface LocalStamp {
  localDate: LocalDate;
  utcOffsetMinutes: number;
}

const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns minutes east of UTC. It reads numeric date fields because Hermes does not implement
 * `timeZoneName: 'longOffset'` on every platform.
 */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const parts = getZoneFormatter(timeZone).formatToParts(instant);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    // With `hour12: false`, midnight is hour 24 in `en-US`.
    getField('hour') % 24,
    getField('minute'),
  );
  return wallClockMs / MINUTE_MS - Math.floor(instant.getTime() / MINUTE_MS);
}

function formatWallClock(instant: Date | string, utcOffsetMinutes: number): string {
  return new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
}

export function getDateAtOffset(instant: Date | string, utcOffsetMinutes: number): LocalDate {
  return formatWallClock(instant, utcOffsetMinutes).slice(0, 10);
}

export function getLocalStamp(instant: Date, timeZone: string): LocalStamp {
  const utcOffsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  return { localDate: getDateAtOffset(instant, utcOffsetMinutes), utcOffsetMinutes };
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return getLocalStamp(instant, timeZone).localDate;
}

export function getTimeOfDay(instant: Date | string, utcOffsetMinutes: number): TimeOfDay {
  return formatWallClock(instant, utcOffsetMinutes).slice(11, 16);
}

export function getZonedTimeOfDay(instant: Date, timeZone: string): TimeOfDay {
  return getTimeOfDay(instant, getUtcOffsetMinutes(instant, timeZone));
}

/**
 * Returns the instant at which clocks in `timeZone` show `timeOfDay` on `localDate`. A repeated
 * time resolves to its first occurrence, and a skipped time to the end of the gap.
 */
export function getZonedInstant(
  localDate: LocalDate,
  timeOfDay: TimeOfDay,
  timeZone: string,
): Date {
  const wallClockMs = Date.parse(`${localDate}T${timeOfDay}:00Z`);
  const getOffsetAt = (instantMs: number): number =>
    getUtcOffsetMinutes(new Date(instantMs), timeZone);
  const offsetBefore = getOffsetAt(wallClockMs - DAY_MS);
  const candidateMs = wallClockMs - offsetBefore * MINUTE_MS;
  const offsetAfter = getOffsetAt(candidateMs);
  if (offsetAfter === offsetBefore) return new Date(candidateMs);

  let instantMs = wallClockMs - offsetAfter * MINUTE_MS;
  while (getOffsetAt(instantMs) !== offsetAfter) instantMs += MINUTE_MS;
  return new Date(instantMs);
}
