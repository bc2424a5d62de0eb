import type { Page } from '@playwright/test';

import { submitReading } from '../../support/glucose';
import { UNKNOWN_ID, type RouteGroup, type ScreenState } from '../../support/routeDeclaration';

const NEW_READING_ROUTE = { file: '(member)/glucose/new', path: '/glucose/new' };

/** In these states a save cannot complete, and an id outside memory is searched for in storage. */
function isStorageBlocked(state: ScreenState): boolean {
  return state === 'loading' || state === 'error';
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
}

export const GLUCOSE_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      { name: 'panel', file: '(member)/(tabs)/vitals', path: '/vitals?tab=glucose' },
      {
        name: 'panel-90-days',
        file: '(member)/(tabs)/vitals',
        path: '/vitals?tab=glucose',
        async prepareScreen(page, state) {
          if (state !== 'empty') await page.getByRole('tab', { name: '90 days' }).click();
        },
      },
      {
        name: 'edit',
        file: '(member)/glucose/[id]',
        path: ({ findRecordId, state }) =>
          `/glucose/${isStorageBlocked(state) ? UNKNOWN_ID : findRecordId('glucose')}`,
      },
      {
        name: 'result',
        file: '(member)/glucose/result',
        path: ({ findRecordId, state }) =>
          `/glucose/result?id=${isStorageBlocked(state) ? UNKNOWN_ID : findRecordId('glucose')}`,
      },
      {
        name: 'meter-hi',
        ...NEW_READING_ROUTE,
        prepareScreen: (page) => pressButton(page, 'My meter says HI'),
      },
      {
        name: 'meter-lo',
        ...NEW_READING_ROUTE,
        async prepareScreen(page, state) {
          await pressButton(page, 'My meter says LO');
          if (isStorageBlocked(state)) await pressButton(page, 'Save LO and start timer');
        },
      },
      // Last, because its typed text blocks navigation.
      {
        name: 'new',
        ...NEW_READING_ROUTE,
        async prepareScreen(page, state) {
          if (isStorageBlocked(state)) await submitReading(page, '62');
        },
      },
    ],
  },
];
