import { parseNumber, type ParseResult } from '../input/parseNumber';
import type { StoredRecord } from '../store/records';
import {
  countDaysBetween,
  getWeekRange,
  isDateInRange,
  listDatesInRange,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

export type Activity = StoredRecord<'activities'>;
export type ActivityKind = Activity['kind'];

export const ACTIVITY_LABELS: Record<ActivityKind, string> = {
  walk: 'Walk',
  cycle: 'Cycle',
  swim: 'Swim',
  run: 'Run',
  yoga: 'Yoga',
  tai_chi: 'Tai chi',
  dance: 'Dance',
  strength: 'Strength',
  gardening: 'Gardening',
  sport: 'Sport',
  other: 'Other',
};

export interface ActivityWeek {
  /** Monday to Sunday. */
  days: { localDate: LocalDate; minutes: number }[];
  totalMinutes: number;
  remainingMinutes: number;
  /** From 0 to 100. It is 100 only when the goal is reached. */
  percent: number;
}

export function parseActivityMinutes(text: string): ParseResult {
  return parseNumber(text, { minimum: 1, maximum: 600, isInteger: true, unitLabel: 'minutes' });
}

export function sumActivityMinutes(activities: readonly Activity[], range: DateRange): number {
  return activities
    .filter((activity) => isDateInRange(activity.localDate, range))
    .reduce((sum, activity) => sum + activity.minutes, 0);
}

export function sumMinutesByDate(activities: readonly Activity[]): Map<LocalDate, number> {
  const minutesByDate = new Map<LocalDate, number>();
  for (const { localDate, minutes } of activities) {
    minutesByDate.set(localDate, (minutesByDate.get(localDate) ?? 0) + minutes);
  }
  return minutesByDate;
}

/** Days before both `enrolmentDate` and the first activity are not counted. The period is at least a week. */
export function calculateWeeklyMeanMinutes(
  activities: readonly Activity[],
  range: DateRange,
  enrolmentDate: LocalDate = range.startDate,
): number {
  const [firstDate] = [enrolmentDate, ...activities.map(({ localDate }) => localDate)].sort();
  const startDate = firstDate > range.startDate ? firstDate : range.startDate;
  const weekCount = Math.max(1, (countDaysBetween(startDate, range.endDate) + 1) / 7);
  return Math.round(sumActivityMinutes(activities, range) / weekCount);
}

export function summarizeActivityWeek(
  activities: readonly Activity[],
  today: LocalDate,
  goalMinutes: number,
): ActivityWeek {
  const weekRange = getWeekRange(today);
  const minutesByDate = sumMinutesByDate(activities);
  const totalMinutes = sumActivityMinutes(activities, weekRange);
  return {
    days: listDatesInRange(weekRange).map((localDate) => ({
      localDate,
      minutes: minutesByDate.get(localDate) ?? 0,
    })),
    totalMinutes,
    remainingMinutes: Math.max(0, goalMinutes - totalMinutes),
    percent: Math.min(100, Math.floor((100 * totalMinutes) / goalMinutes)),
  };
}
