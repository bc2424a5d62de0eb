import type { StoredRecord } from '../store/records';
import { addLocalDays, type LocalDate } from '../time/localDate';

export const WEEK_COUNT = 16;
export const PROGRAMME_DAY_COUNT = WEEK_COUNT * 7;
export const WEEKS = Array.from({ length: WEEK_COUNT }, (_, index) => index + 1);

export type LessonProgress = StoredRecord<'progress'>;

export interface WeekState {
  week: number;
  status: 'locked' | 'unlocked' | 'completed';
  unlockDate: LocalDate;
  /** The best attempt, if the quiz was taken. */
  progress: LessonProgress | undefined;
}

/** `server/contracts/lesson_cases.json` holds the cases that the server's copy of this rule shares. */
export function calculateUnlockDate(startDate: LocalDate, week: number): LocalDate {
  return addLocalDays(startDate, 7 * (week - 1));
}

export function isLessonUnlocked(startDate: LocalDate, week: number, today: LocalDate): boolean {
  // Westward travel on the first day can put `today` before `startDate`.
  return week === 1 || today >= calculateUnlockDate(startDate, week);
}

export function getLastProgrammeDate(startDate: LocalDate): LocalDate {
  return addLocalDays(startDate, PROGRAMME_DAY_COUNT - 1);
}

export function listWeekStates(
  startDate: LocalDate,
  today: LocalDate,
  progressRecords: readonly LessonProgress[],
): WeekState[] {
  return WEEKS.map((week) => {
    const progress = progressRecords.find((record) => record.week === week);
    const unlockedStatus = progress?.status ?? 'unlocked';
    const status = isLessonUnlocked(startDate, week, today) ? unlockedStatus : 'locked';
    return { week, status, progress, unlockDate: calculateUnlockDate(startDate, week) };
  });
}

/** Returns the earliest open lesson, else the next to unlock. Undefined once all are completed. */
export function findNextWeek(weekStates: readonly WeekState[]): WeekState | undefined {
  return weekStates.find(({ status }) => status !== 'completed');
}

export function countCompletedWeeks(weekStates: readonly WeekState[]): number {
  return weekStates.filter(({ status }) => status === 'completed').length;
}
