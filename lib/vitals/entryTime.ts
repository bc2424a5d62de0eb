import { getLocalStamp, type LocalStamp } from '../time/timeZone';

/** Adapts the rule against future times to react-hook-form's `validate`. */
export function validateEntryTime(instant: Date, now: Date): true | string {
  return instant <= now || 'That time is in the future. Choose an earlier one.';
}

/** An edit that leaves the time alone keeps the date and offset at which the record was logged. */
export function getEntryStamp(
  instant: Date,
  timeZone: string,
  original?: LocalStamp & { instant: string },
): LocalStamp {
  if (original && Date.parse(original.instant) === instant.getTime()) {
    return { localDate: original.localDate, utcOffsetMinutes: original.utcOffsetMinutes };
  }
  return getLocalStamp(instant, timeZone);
}
