import { screen } from 'expo-router/testing-library';

import bundledGuides from '../../lib/lessons/bundledGuides.json';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

it.each(bundledGuides.guides)(
  'opens $slug offline before any download',
  async ({ slug, sections }) => {
    await renderApp({ route: `/guides/${slug}`, isOnline: false });

    expect(await screen.findByRole('heading', { name: sections[0].heading })).toBeOnTheScreen();
  },
);

it("offers a call to the member's emergency number", async () => {
  await renderApp({ route: '/guides/lows', profile: { country: 'IN' } });

  expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
});

it("prefers the server's text to the bundled copy", async () => {
  const guides = [{ ...bundledGuides.guides[0], title: 'Revised title' }];

  await renderApp({
    route: '/guides/lows',
    handlers: { 'GET /guides': () => ({ data: { guides } }) },
  });

  expect(await screen.findByRole('heading', { name: 'Revised title' })).toBeOnTheScreen();
});

it('does not ask a member without a meter to log a reading', async () => {
  await renderApp({ route: '/guides/lows', profile: { hasMeter: false } });
  await screen.findByRole('heading', { name: 'Do this now' });

  expect(screen.queryByRole('button', { name: 'Log a reading' })).toBeNull();
});

it('leads from an unknown slug to the list of guides', async () => {
  await renderApp({ route: '/guides/unknown' });

  await pressControl('See all guides');

  expect(await screen.findByText('Sick days')).toBeOnTheScreen();
});
