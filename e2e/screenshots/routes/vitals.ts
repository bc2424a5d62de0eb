import type { Page } from '@playwright/test';

import type { RouteGroup, ScreenState } from '../../support/routeDeclaration';

/** A form reads nothing, so its loading and error states are those of a save. */
async function saveForm(page: Page, state: ScreenState) {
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
        name: 'edit',
        file: '(member)/vitals/[id]',
        path: ({ findRecordId }) =>
          `/vitals/${findRecordId('vitals', ({ type }) => type === 'weight')}`,
      },
      {
        name: 'edit-activity',
        file: '(member)/vitals/activity',
        path: ({ findRecordId }) => `/vitals/activity?id=${findRecordId('activities')}`,
      },
      {
        name: 'new-activity',
        file: '(member)/vitals/activity',
        path: '/vitals/activity',
        prepareScreen: saveForm,
      },
      // Last, because leaving a form with typed text opens the discard dialog.
      {
        name: 'new',
        file: '(member)/vitals/new',
        path: '/vitals/new?type=hba1c',
        prepareScreen: async (page, state) => {
          if (state !== 'empty') await page.getByRole('textbox').fill('6.8');
          await saveForm(page, state);
        },
      },
    ],
  },
];
