import lessonCases from '../../server/contracts/lesson_cases.json';
import { createLesson, createProgress } from '../../test/lessonFactories';

import { applyQuizAttempt, countCorrectAnswers, isPassingScore } from './quiz';

const NOW = new Date('2027-01-12T02:00:00.000Z');

it.each(lessonCases.score)('passes $quizScore of $questionCount: $isPassing', (scoreCase) => {
  expect(isPassingScore(scoreCase.quizScore, scoreCase.questionCount)).toBe(scoreCase.isPassing);
});

it('counts the answers that equal correctIndex', () => {
  expect(countCorrectAnswers(createLesson().quiz, [1, 0, 1, 2, 1])).toBe(3);
});

describe('applyQuizAttempt', () => {
  it('records a failed first attempt without completing the lesson', () => {
    const progress = applyQuizAttempt(undefined, { week: 1, quizScore: 0, questionCount: 5 }, NOW);

    expect(progress).toMatchObject({ id: 'lesson:1', status: 'unlocked', completedAt: null });
  });

  it('completes the lesson at the first passing attempt', () => {
    const best = createProgress({ quizScore: 2, status: 'unlocked', completedAt: null });

    const progress = applyQuizAttempt(best, { week: 1, quizScore: 3, questionCount: 5 }, NOW);

    expect(progress).toMatchObject({ status: 'completed', completedAt: NOW.toISOString() });
  });

  it('keeps the first completion time after a better retake', () => {
    const best = createProgress({ quizScore: 3 });

    const progress = applyQuizAttempt(best, { week: 1, quizScore: 5, questionCount: 5 }, NOW);

    expect(progress).toMatchObject({ quizScore: 5, completedAt: best.completedAt });
  });

  it.each([1, 4])('stores nothing for %i after a best score of 4', (quizScore) => {
    const best = createProgress({ quizScore: 4 });

    expect(applyQuizAttempt(best, { week: 1, quizScore, questionCount: 5 }, NOW)).toBeNull();
  });
});
