import { getDateAtOffset, getLocalStamp, getUtcOffsetMinutes, type LocalStamp } from './timeZone';

/** When and where a stored record was logged. */
export interface LoggedTime extends LocalStamp {
  instant: string;
}

/** Adapts the rule against future times to react-hook-form's `validate`. */
export function validateEntryTime(instant: Date, now: Date): true | string {
  return instant <= now || 'That time is in the future. Choose an earlier one.';
}

/** Returns the UTC offset at which a record was logged, if `timeZone` had another at that instant. */
export function findForeignOffsetMinutes(
  { instant, utcOffsetMinutes }: LoggedTime,
  timeZone: string,
): number | undefined {
  const isLocal = getUtcOffsetMinutes(new Date(instant), timeZone) === utcOffsetMinutes;
  return isLocal ? undefined : utcOffsetMinutes;
}

/** An edit stays on the clock where `original` was logged, so travel never moves history. */
export function getEntryStamp(instant: Date, timeZone: string, original?: LoggedTime): LocalStamp {
  if (original && Date.parse(original.instant) === instant.getTime()) {
    return { localDate: original.localDate, utcOffsetMinutes: original.utcOffsetMinutes };
  }
  const utcOffsetMinutes = original && findForeignOffsetMinutes(original, timeZone);
  if (utcOffsetMinutes === undefined) return getLocalStamp(instant, timeZone);
  return { localDate: getDateAtOffset(instant, utcOffsetMinutes), utcOffsetMinutes };
}
