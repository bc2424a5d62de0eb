import type { Account } from '../accounts/Account';
import type { QuizQuestion } from '../api/generated';

import type { LessonProgress } from './programme';

const PASS_PERCENT = 60;

export type QuizAttempt = Pick<LessonProgress, 'week' | 'quizScore' | 'questionCount'>;

/** `answers` holds the chosen option index of each question. */
export function countCorrectAnswers(
  questions: readonly QuizQuestion[],
  answers: readonly number[],
): number {
  return questions.filter(({ correctIndex }, index) => answers[index] === correctIndex).length;
}

export function calculatePassingScore(questionCount: number): number {
  return Math.ceil((PASS_PERCENT * questionCount) / 100);
}

export function isPassingScore(quizScore: number, questionCount: number): boolean {
  return quizScore >= calculatePassingScore(questionCount);
}

export function getProgressId(week: number): string {
  return `lesson:${week}`;
}

/** Returns the record to store, or null if `attempt` is no better than `bestAttempt`. */
export function applyQuizAttempt(
  bestAttempt: LessonProgress | undefined,
  attempt: QuizAttempt,
  now: Date,
): LessonProgress | null {
  const { week, quizScore, questionCount } = attempt;
  if (bestAttempt && quizScore / questionCount <= bestAttempt.quizScore / bestAttempt.questionCount)
    return null;
  const isPassing = isPassingScore(quizScore, questionCount);
  return {
    id: getProgressId(week),
    ...attempt,
    status: isPassing ? 'completed' : 'unlocked',
    completedAt: isPassing ? (bestAttempt?.completedAt ?? now.toISOString()) : null,
  };
}

/** Rejects if the phone cannot store the result. */
export async function saveQuizAttempt(
  { store, services }: Account,
  attempt: QuizAttempt,
): Promise<void> {
  const bestAttempt = store.getRecords('progress').find(({ week }) => week === attempt.week);
  const progress = applyQuizAttempt(bestAttempt, attempt, services.clock.getNow());
  if (progress) await store.saveRecord('progress', progress);
}
