import type { Page } from '@playwright/test';

import type { RouteGroup, ScreenState } from '../../support/routeDeclaration';

/** A form reads nothing, so its loading and error states are those of a save. */
async function submitForm(page: Page, state: ScreenState, text: string) {
  if (state === 'empty') return;
  await page.getByRole('textbox').first().fill(text);
  if (state === 'loading' || state === 'error')
    await page.getByRole('button', { name: 'Save' }).click();
}

export const VITALS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      { name: 'weight', file: '(member)/(tabs)/vitals', path: '/vitals?tab=weight' },
      { name: 'hba1c', file: '(member)/(tabs)/vitals', path: '/vitals?tab=hba1c' },
      { name: 'bp', file: '(member)/(tabs)/vitals', path: '/vitals?tab=bp' },
      { name: 'steps', file: '(member)/(tabs)/vitals', path: '/vitals?tab=steps' },
      { name: 'activity', file: '(member)/(tabs)/vitals', path: '/vitals?tab=activity' },
      {
        name: 'new',
        file: '(member)/vitals/new',
        path: '/vitals/new?type=hba1c',
        prepareScreen: (page, state) => submitForm(page, state, '6.8'),
      },
      {
        name: 'edit',
        file: '(member)/vitals/[id]',
        path: ({ findRecordId }) =>
          `/vitals/${findRecordId('vitals', ({ type }) => type === 'weight')}`,
      },
      {
        name: 'new-activity',
        file: '(member)/vitals/activity',
        path: '/vitals/activity',
        prepareScreen: (page, state) => submitForm(page, state, '25'),
      },
      {
        name: 'edit-activity',
        file: '(member)/vitals/activity',
        path: ({ findRecordId }) => `/vitals/activity?id=${findRecordId('activities')}`,
      },
    ],
  },
];
