import type { Page } from '@playwright/test';

import { answerConditionStep } from '../../support/onboarding';
import type { RouteGroup, ScreenState } from '../../support/routeDeclaration';

async function requestSignInCode(page: Page, state: ScreenState) {
  if (state === 'empty') return;
  await page.getByLabel('Your e-mail').fill('mei.lin@example.com');
  if (state !== 'filled') await page.getByRole('button', { name: 'Send me a code' }).click();
}

export const ACCOUNTS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'signedOut',
    routes: [
      { name: 'welcome', file: 'welcome', path: '/welcome', prepareScreen: requestSignInCode },
    ],
  },
  {
    audience: 'newUser',
    routes: [
      {
        name: 'onboarding',
        file: 'onboarding',
        path: '/onboarding',
        prepareScreen: async (page, state) => {
          if (state !== 'empty') await answerConditionStep(page);
        },
      },
    ],
  },
];
