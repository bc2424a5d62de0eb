import type { WeekState } from '../../lib/lessons/programme';
import { formatLocalDate } from '../../lib/time/formatTime';
import { addLocalDays, type LocalDate } from '../../lib/time/localDate';

/** Returns `tomorrow` or `17 January`. */
export function formatUnlockDate(unlockDate: LocalDate, today: LocalDate): string {
  return unlockDate === addLocalDays(today, 1) ? 'tomorrow' : formatLocalDate(unlockDate);
}

export function describeWeekStatus(
  { status, progress, unlockDate }: WeekState,
  today: LocalDate,
): string {
  if (status === 'locked') return `Opens ${formatUnlockDate(unlockDate, today)}`;
  if (!progress) return 'Ready for you';
  const score = `${progress.quizScore} of ${progress.questionCount}`;
  return status === 'completed' ? `Quiz ${score}` : `Quiz ${score}, try again`;
}

export function describeQuizDraft(answerCount: number, questionCount: number): string {
  return `Quiz: ${answerCount} of ${questionCount} answered`;
}
