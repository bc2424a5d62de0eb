/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// `Date.parse` reads `YYYY-MM-DD` as UTC midnight, so the device's zone never affects this arithmetic.

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(localDate: LocalDate): number {
  return new Date(localDate).getUTCDay() || 7;
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addLocalDays(endDate, 1 - dayCount), endDate };
}

/** Returns Monday through Sunday of the week that contains `localDate`. */
export function getWeekRange(localDate: LocalDate): DateRange {
  const startDate = addLocalDays(localDate, 1 - getIsoWeekday(localDate));
  return { startDate, endDate: addLocalDays(startDate, 6) };
}

export function listDatesInRange({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(startDate, index));
}

export function isDateInRange(localDate: LocalDate, range: DateRange): boolean {
  return localDate >= range.startDate && localDate <= range.endDate;
}
