import type { Page } from '@playwright/test';

import type { RouteGroup, ScreenState } from '../../support/routeDeclaration';

/** The thread downloads once the socket connects, which can be after the page goes offline. */
async function downloadThread(page: Page, state: ScreenState) {
  if (state !== 'offline') return;
  await page.context().setOffline(false);
  await page.getByText('You are offline').last().waitFor({ state: 'hidden' });
  await page
    .getByRole('heading', { name: /\d|Today|Yesterday/ })
    .last()
    .waitFor();
  await page.context().setOffline(true);
}

export const CHAT_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      {
        name: 'thread',
        file: '(member)/(tabs)/coach',
        path: '/coach',
        prepareScreen: downloadThread,
      },
      { name: 'subscription', file: '(member)/upgrade', path: '/upgrade' },
    ],
  },
  {
    audience: 'member',
    routes: [
      {
        name: 'free-tier',
        file: '(member)/(tabs)/coach',
        path: '/coach',
        prepareScreen: downloadThread,
      },
      { name: 'upgrade', file: '(member)/upgrade', path: '/upgrade' },
    ],
  },
];
