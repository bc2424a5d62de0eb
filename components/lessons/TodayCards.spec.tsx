import { act, screen } from 'expo-router/testing-library';

import { createLessonHandlers, createProgress, createTip } from '../../test/lessonFactories';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

const TIPS = [createTip({ day: 1, kind: 'tutorial', link: 'guide-lows' }), createTip({ day: 2 })];

function renderToday() {
  return renderApp({
    handlers: { ...createLessonHandlers(), 'GET /tips': () => ({ data: { tips: TIPS } }) },
  });
}

it('changes the daily tip at local midnight', async () => {
  const { services } = await renderToday();
  await screen.findByText('Tip 1');

  await act(async () => services.clock.setNow(new Date('2027-01-12T16:00:00.000Z')));

  expect(screen.getByText('Tip 2')).toBeOnTheScreen();
});

it("opens the tip's link", async () => {
  await renderToday();

  await pressControl('Show me how');

  expect(screen).toHavePathname('/guides/lows');
});

it('opens the next lesson', async () => {
  await renderToday();

  await pressControl(/Title 1/);

  expect(await screen.findByText('Body text')).toBeOnTheScreen();
});

it("leads to this week's action while the next lesson is locked", async () => {
  await renderApp({
    handlers: createLessonHandlers(),
    records: { progress: [createProgress({ quizScore: 5 })] },
  });

  await pressControl(/Title 2/);

  expect(await screen.findByText('Action 1')).toBeOnTheScreen();
});

it('downloads the tips again after the next successful sync', async () => {
  const fetchTips = jest.fn().mockReturnValue({ status: 503 });
  const { getAccount, services } = await renderApp({ handlers: { 'GET /tips': fetchTips } });
  fetchTips.mockReturnValue({ data: { tips: TIPS } });

  await act(async () => {
    services.clock.setNow('2027-01-12T02:05:00Z');
    await getAccount().sync.syncNow();
  });

  expect(await screen.findByText('Tip 1')).toBeOnTheScreen();
});
