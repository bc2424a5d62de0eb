import { act, fireEvent, screen } from 'expo-router/testing-library';

import { WEEKS } from '../../lib/lessons/programme';
import { createLessonHandlers, createProgress } from '../../test/lessonFactories';
import { renderApp } from '../../test/renderApp';

function renderLessons(startDate: string, completedWeeks: number[] = []) {
  return renderApp({
    route: '/lessons',
    profile: { enrolment: { startDate, currentWeek: 1 } },
    records: { progress: completedWeeks.map((week) => createProgress({ week })) },
    handlers: createLessonHandlers(),
  });
}

it('check 5: unlocks weeks 1 and 2 and locks week 3 eight days after enrolment', async () => {
  await renderLessons('2027-01-04');

  expect(await screen.findAllByRole('button', { name: /^Week [12]\..*Unlocked/ })).toHaveLength(2);
  expect(
    screen.getByRole('button', { name: 'Week 3. Title 3. Locked. Opens 18 January' }),
  ).toBeOnTheScreen();
});

it('unlocks a lesson at local midnight while the screen is open', async () => {
  const { services } = await renderLessons('2027-01-06');
  await screen.findByRole('button', { name: /^Week 2\..*Opens tomorrow/ });

  await act(async () => services.clock.setNow(new Date('2027-01-12T16:00:00.000Z')));

  expect(screen.getByRole('button', { name: /^Week 2\..*Unlocked/ })).toBeOnTheScreen();
});

it("shows the last lesson's action until the next one opens", async () => {
  await renderLessons('2027-01-10', [1]);

  expect(await screen.findByText('Action 1')).toBeOnTheScreen();
});

it.each([
  { name: 'every lesson is completed', completedWeeks: WEEKS },
  { name: 'week 16 has ended with lessons left', completedWeeks: [1] },
])('offers the summary when $name', async ({ completedWeeks }) => {
  await renderLessons('2026-09-22', completedWeeks);

  expect(await screen.findByRole('button', { name: 'See my 16 weeks' })).toBeOnTheScreen();
});

it('loads the lessons on retry after a failed download', async () => {
  const { server } = await renderApp({ route: '/lessons' });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  Object.assign(server.handlers, createLessonHandlers());

  await act(async () => fireEvent.press(retryButton));

  expect(await screen.findByRole('button', { name: 'Start lesson' })).toBeOnTheScreen();
});
