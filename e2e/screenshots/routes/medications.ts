import type { Page } from '@playwright/test';

import type { RouteGroup, ScreenState } from '../../support/routeDeclaration';

/** The form reads nothing, so its loading and error states are those of a save. */
async function submitMedicationForm(page: Page, state: ScreenState): Promise<void> {
  if (state === 'loading' || state === 'error')
    await page.getByRole('button', { name: 'Save medication' }).click();
}

async function fillMedicationForm(page: Page, state: ScreenState): Promise<void> {
  if (state === 'empty') return;
  await page.getByLabel('Name').fill('Jardiance');
  await page.getByRole('button', { name: /^Jardiance Empagliflozin$/ }).click();
  await page.getByLabel('Amount each time').fill('10');
  await submitMedicationForm(page, state);
}

/** The last 7 days are always in memory, so only a longer period can be loading or fail. */
async function selectLongPeriod(page: Page, state: ScreenState): Promise<void> {
  if (state === 'loading' || state === 'error')
    await page.getByRole('tab', { name: '90 days' }).click();
}

export const MEDICATIONS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      { name: 'index', file: '(member)/medications/index', path: '/medications' },
      {
        name: 'history',
        file: '(member)/medications/history',
        path: '/medications/history',
        prepareScreen: selectLongPeriod,
      },
      { name: 'log', file: '(member)/medications/log', path: '/medications/log' },
      {
        name: 'detail',
        file: '(member)/medications/[id]',
        path: ({ findRecordId }) => `/medications/${findRecordId('medications')}`,
        prepareScreen: submitMedicationForm,
      },
      {
        name: 'new',
        file: '(member)/medications/new',
        path: '/medications/new',
        prepareScreen: fillMedicationForm,
      },
    ],
  },
];
