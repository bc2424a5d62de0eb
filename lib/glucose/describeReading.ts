import { formatClockTime, formatRelativeDate } from '../time/formatTime';
import type { LocalDate } from '../time/localDate';

import { GLUCOSE_CONTEXT_LABELS, type GlucoseReading } from './glucoseReading';

/** Returns `Fasting · 7:10 am`, with the day in front of the time unless it is `omittedDate`. */
export function describeReadingTime(
  reading: GlucoseReading,
  today: LocalDate,
  omittedDate: LocalDate | null = today,
): string {
  const day =
    reading.localDate === omittedDate ? '' : `${formatRelativeDate(reading.localDate, today)}, `;
  return `${GLUCOSE_CONTEXT_LABELS[reading.context]} · ${day}${formatClockTime(reading.takenAt, reading.utcOffsetMinutes)}`;
}
