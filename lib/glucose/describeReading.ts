import { formatClockTime, formatRelativeDate } from '../time/formatTime';
import type { LocalDate } from '../time/localDate';

import { getContextLabel, isOffScale, OFF_SCALE_LABELS, type MeterReading } from './meterReading';

/** Returns `Fasting · 7:10 am`, with the day in front of the time unless it is `omittedDate`. */
export function describeReadingTime(
  reading: MeterReading,
  today: LocalDate,
  omittedDate: LocalDate | null = today,
): string {
  const day =
    reading.localDate === omittedDate ? '' : `${formatRelativeDate(reading.localDate, today)}, `;
  return `${getContextLabel(reading)} · ${day}${formatClockTime(reading.takenAt, reading.utcOffsetMinutes)}`;
}

/** Returns `LO once and HI 3 times`, or null when every reading has a value. */
export function describeOffScaleCounts(readings: readonly MeterReading[]): string | null {
  const displays = readings.filter(isOffScale).map(({ display }) => display);
  const phrases = (['lo', 'hi'] as const).flatMap((display) => {
    const count = displays.filter((candidate) => candidate === display).length;
    if (count === 0) return [];
    return [`${OFF_SCALE_LABELS[display]} ${count === 1 ? 'once' : `${count} times`}`];
  });
  return phrases.join(' and ') || null;
}
