import type { Page } from '@playwright/test';

import type { RouteGroup, ScreenState } from '../../support/routeDeclaration';

async function saveStepGoal(page: Page, state: ScreenState) {
  if (state !== 'loading' && state !== 'error') return;
  await page.getByLabel('Steps a day').fill('8000');
  await page.getByRole('button', { name: 'Save changes' }).click();
}

export const SETTINGS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'member',
    routes: [
      { name: 'more', file: '(member)/(tabs)/more', path: '/more' },
      { name: 'index', file: '(member)/settings/index', path: '/settings' },
      { name: 'profile', file: '(member)/settings/profile', path: '/settings/profile' },
      { name: 'units', file: '(member)/settings/units', path: '/settings/units' },
      { name: 'region', file: '(member)/settings/region', path: '/settings/region' },
      { name: 'reminders', file: '(member)/settings/reminders', path: '/settings/reminders' },
      { name: 'sync', file: '(member)/settings/sync', path: '/settings/sync' },
      { name: 'devices', file: '(member)/settings/devices', path: '/settings/devices' },
      { name: 'privacy', file: '(member)/settings/privacy', path: '/settings/privacy' },
      { name: 'delete', file: '(member)/settings/delete', path: '/settings/delete' },
      { name: 'not-found', file: '+not-found', path: '/unknown' },
      // Last, because a form with unsaved changes asks before it closes.
      {
        name: 'targets',
        file: '(member)/settings/targets',
        path: '/settings/targets',
        prepareScreen: saveStepGoal,
      },
    ],
  },
];
