import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { LessonProgress } from '../../lib/lessons/programme';
import { createLessonHandlers, createProgress } from '../../test/lessonFactories';
import { pressControl } from '../../test/pressControl';
import { renderApp, renderPhone } from '../../test/renderApp';

function renderQuiz(progress: LessonProgress[] = []) {
  return renderApp({
    route: '/lessons/1/quiz',
    records: { progress },
    handlers: createLessonHandlers(),
  });
}

async function checkAnswer(option: string) {
  fireEvent.press(await screen.findByRole('radio', { name: option }));
  await pressControl('Check answer');
}

async function answerQuiz(correctCount: number, questionCount = 5) {
  for (let index = 0; index < questionCount; index += 1) {
    await checkAnswer(index < correctCount ? 'Correct' : 'Wrong');
    await pressControl(/Next question|See my score/);
  }
}

it('check 6: leaves the lesson open and offers a retry at 2 of 5', async () => {
  const { getAccount } = await renderQuiz();

  await answerQuiz(2);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(getAccount().store.getRecords('progress')).toMatchObject([
    { quizScore: 2, status: 'unlocked' },
  ]);
});

it('check 6: completes the lesson at 3 of 5 on the retry', async () => {
  const { getAccount } = await renderQuiz();
  await answerQuiz(2);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await answerQuiz(3);

  expect(await screen.findByText('Lesson complete')).toBeOnTheScreen();
  expect(getAccount().store.getRecords('progress')).toMatchObject([
    { quizScore: 3, status: 'completed' },
  ]);
});

it('stores the score when the last answer is checked', async () => {
  const { getAccount } = await renderQuiz();
  await answerQuiz(4, 4);

  await checkAnswer('Correct');

  expect(getAccount().store.getRecords('progress')).toMatchObject([{ quizScore: 5 }]);
});

it('resumes after the last checked answer when the app restarts', async () => {
  const phone = await renderQuiz();
  await answerQuiz(1, 1);
  await checkAnswer('Wrong');

  screen.unmount();
  await phone.restartSession();
  await renderPhone(phone, '/lessons/1/quiz');

  expect(await screen.findByText('Question 3 of 5')).toBeOnTheScreen();
});

it('counts the answers given before the member left', async () => {
  await renderQuiz();
  await answerQuiz(1, 2);
  await pressControl('Back');

  await pressControl(/Quiz: 2 of 5 answered/);
  await answerQuiz(3, 3);

  expect(await screen.findByText('You got 4 of 5')).toBeOnTheScreen();
});

it('starts from the first question after a finished attempt', async () => {
  await renderQuiz();
  await answerQuiz(1);

  act(() => router.replace('/lessons/1'));
  await pressControl('Take the quiz again');

  expect(await screen.findByText('Question 1 of 5')).toBeOnTheScreen();
});

it('marks the right answer and explains it after a wrong one', async () => {
  await renderQuiz();

  await checkAnswer('Wrong');

  expect(screen.getByRole('radio', { name: 'Correct. Right answer' })).toBeOnTheScreen();
  expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
});

it('locks the options once the answer is checked', async () => {
  await renderQuiz();

  await checkAnswer('Wrong');

  expect(screen.getByRole('radio', { name: 'Correct. Right answer' })).toBeDisabled();
});

it('keeps the best score after a worse retake', async () => {
  await renderQuiz([createProgress({ quizScore: 5 })]);

  await answerQuiz(1);

  expect(await screen.findByText('Your best score stays at 5 of 5.')).toBeOnTheScreen();
});

it('stays on the last question when the score cannot be stored', async () => {
  const { getAccount } = await renderQuiz();
  jest.spyOn(getAccount().store, 'saveRecord').mockRejectedValue(new Error('storage is full'));

  await answerQuiz(5);

  expect(await screen.findByText(/We could not save that/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See my score' })).toBeEnabled();
});
