import accounts from '../../dev/accounts.json';
import { listGuides } from '../../lib/api/generated';
import { WEEKS } from '../../lib/lessons/programme';
import {
  addRecords,
  createMember,
  navigateTo,
  openApp,
  signInUser,
  test,
} from '../support/fixtures';
import { answerQuiz, backdateEnrolment, fetchQuiz } from '../support/lessons';
import { captureScreen } from '../support/screenshots';

test('lesson list, reader and guides', async ({ page }) => {
  await openApp(page, { user: await signInUser(accounts.member.email), route: '/lessons' });
  await page.getByRole('button', { name: 'Start lesson' }).waitFor();
  await captureScreen(page, 'lessons/list');
  await page.getByRole('button', { name: 'Start lesson' }).click();
  await captureScreen(page, 'lessons/reader');
  await navigateTo(page, '/lessons/4');
  await captureScreen(page, 'lessons/locked');
  await navigateTo(page, '/guides');
  await captureScreen(page, 'lessons/guides');
});

test('every lesson', async ({ page }) => {
  const user = await createMember();
  await backdateEnrolment(user, 120);
  await openApp(page, { user, route: '/lessons' });
  await page.getByRole('button', { name: 'Start lesson' }).waitFor();
  for (const week of WEEKS) {
    await navigateTo(page, `/lessons/${week}`);
    await captureScreen(page, `lessons/week-${week}`);
  }
});

test('every guide', async ({ page }) => {
  const user = await createMember({ condition: 'insulin_start' });
  const { guides } = (await listGuides({ client: user.api })).data;
  await openApp(page, { user, route: '/guides' });
  await page.getByText(guides[0].title).waitFor();
  for (const { slug } of guides) {
    await navigateTo(page, `/guides/${slug}`);
    await captureScreen(page, `lessons/guide-${slug}`);
  }
});

test('quiz', async ({ page }) => {
  const user = await createMember();
  const quiz = await fetchQuiz(user, 1);
  await openApp(page, { user, route: '/lessons/1/quiz' });
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'lessons/quiz-question');
  await page.getByRole('button', { name: 'Check answer' }).click();
  await captureScreen(page, 'lessons/quiz-explanation');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Lessons' }).click();
  await captureScreen(page, 'lessons/list-quiz-unfinished');
  await page.getByRole('button', { name: 'Continue the quiz' }).click();
  await answerQuiz(page, quiz.slice(1), 2);
  await captureScreen(page, 'lessons/quiz-retry');
  await page.getByRole('button', { name: 'Try again' }).click();
  await answerQuiz(page, quiz, 4);
  await captureScreen(page, 'lessons/quiz-complete');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'lessons/list-between-lessons');
});

test('summary', async ({ page }) => {
  await openApp(page, {
    user: await signInUser(accounts.premium.email),
    route: '/lessons/summary',
  });
  await page.getByRole('heading', { name: 'Movement' }).waitFor();
  await captureScreen(page, 'lessons/summary');
});

test('finished programme', async ({ page }) => {
  const user = await createMember({ condition: 'insulin_start', region: 'south_asia' });
  await backdateEnrolment(user, 120);
  const progress = WEEKS.map((week) => ({
    id: `lesson:${week}`,
    week,
    quizScore: 4,
    questionCount: 4,
  }));
  await addRecords(user, { progress });
  await openApp(page, { user, route: '/lessons' });
  await page.getByRole('button', { name: 'See my 16 weeks' }).waitFor();
  await captureScreen(page, 'lessons/list-finished');
  await page.getByRole('button', { name: 'See my 16 weeks' }).click();
  await captureScreen(page, 'lessons/summary-empty');
  await navigateTo(page, '/lessons/4');
  await captureScreen(page, 'lessons/reader-insulin');
});

test('lessons before the first download', async ({ page }) => {
  await page.route(/\/(lessons|tips)$/, (route) => route.abort());
  await openApp(page, { user: await createMember() });
  await page.getByRole('tab', { name: 'Lessons' }).click();
  await page.evaluate(() => steadyleaf.services.connectivity.setOnline(false));
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'lessons/list-offline');
});
