import type { Page } from '@playwright/test';

import { listLessons, type QuizQuestion } from '../../lib/api/generated';

import type { TestUser } from './fixtures';

export async function backdateEnrolment({ api, profile }: TestUser, dayCount: number) {
  await api.post({
    url: '/dev/enrolment',
    body: { email: profile.email, dayCount },
    throwOnError: true,
  });
}

export async function fetchQuiz({ api }: TestUser, week: number) {
  return (await listLessons({ client: api })).data.lessons[week - 1].quiz;
}

/** Answers the first `correctCount` questions correctly and the rest wrongly. */
export async function answerQuiz(page: Page, quiz: QuizQuestion[], correctCount: number) {
  for (const [index, { correctIndex, options }] of quiz.entries()) {
    const chosenIndex = index < correctCount ? correctIndex : (correctIndex + 1) % options.length;
    await page.getByRole('radio').nth(chosenIndex).click();
    await page.getByRole('button', { name: 'Check answer' }).click();
    await page.getByRole('button', { name: /Next question|See my score/ }).click();
  }
}
