import { act, screen } from 'expo-router/testing-library';

import { createLessonHandlers, createTip } from '../../test/lessonFactories';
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
