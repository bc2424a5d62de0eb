import { listProgress } from '../lib/api/generated';

import { createMember, expect, navigateTo, openApp, test, type TestUser } from './support/fixtures';
import { answerQuiz, backdateEnrolment, fetchQuiz } from './support/lessons';

async function fetchProgress({ api }: TestUser) {
  return (await listProgress({ client: api })).data.results;
}

test('check 5: eight days after enrolment, weeks 1 and 2 are unlocked and week 3 is locked', async ({
  page,
}) => {
  const user = await createMember();
  await backdateEnrolment(user, 8);

  await openApp(page, { user });
  await page.getByRole('tab', { name: 'Lessons' }).click();

  await expect(page.getByRole('button', { name: /^Week 1\..*Unlocked/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Week 2\..*Unlocked/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Week 3\..*Locked\. Opens/ })).toBeVisible();
});

test('check 6: 2 of 5 offers a retry, and 3 of 5 completes the lesson', async ({ page }) => {
  const user = await createMember();
  const quiz = await fetchQuiz(user, 1);
  await openApp(page, { user, route: '/lessons/1' });
  await page.getByRole('button', { name: 'Take the quiz' }).click();

  await answerQuiz(page, quiz, 2);
  await expect(page.getByRole('heading', { name: 'You got 2 of 5' })).toBeVisible();
  await expect
    .poll(() => fetchProgress(user))
    .toMatchObject([{ quizScore: 2, status: 'unlocked' }]);

  await page.getByRole('button', { name: 'Try again' }).click();
  await answerQuiz(page, quiz, 3);
  await expect(page.getByRole('heading', { name: 'Lesson complete' })).toBeVisible();
  await expect
    .poll(() => fetchProgress(user))
    .toMatchObject([{ quizScore: 3, status: 'completed' }]);

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(
    page.getByRole('button', { name: /^Week 1\..*Completed\. Quiz 3 of 5/ }),
  ).toBeVisible();
});

test('a lesson can be read and completed offline', async ({ page }) => {
  const user = await createMember({ weightUnit: 'lb' });
  const quiz = await fetchQuiz(user, 1);
  await openApp(page, { user, route: '/lessons' });
  await page.getByRole('button', { name: 'Start lesson' }).waitFor();
  await page.evaluate(() => steadyleaf.services.connectivity.setOnline(false));

  await page.getByRole('button', { name: 'Start lesson' }).click();
  await expect(page.getByText(/Your goal is 205\.0.lb/)).toBeVisible();
  await page.getByRole('button', { name: 'Take the quiz' }).click();
  await answerQuiz(page, quiz, 5);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /^Week 1\..*Pending/ })).toBeVisible();

  await page.evaluate(() => steadyleaf.services.connectivity.setOnline(true));
  await expect.poll(() => fetchProgress(user)).toMatchObject([{ quizScore: 5 }]);
});

test('the lesson video is served in byte ranges', async ({ page }) => {
  const user = await createMember();
  await backdateEnrolment(user, 14);
  await openApp(page, { user, route: '/lessons/3' });

  const videoResponse = page.waitForResponse(/lesson-videos/);
  await page.getByRole('button', { name: 'Watch the video' }).click();

  expect((await videoResponse).status()).toBe(206);
});

test('a guide opens although no content was ever downloaded', async ({ page }) => {
  const user = await createMember({ glucoseUnit: 'mmol' });
  await page.route(/\/(guides|lessons|tips)$/, (route) => route.abort());
  await openApp(page, { user });
  await page.getByRole('tab', { name: 'Lessons' }).waitFor();

  await navigateTo(page, '/guides/lows');

  await expect(page.getByText(/A low is a reading under 3\.9.mmol\/L/)).toBeVisible();
});
