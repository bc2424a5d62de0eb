import type { Page } from '@playwright/test';

import { answerBodyStep, answerConditionStep, continueToStep } from '../../support/onboarding';
import type { RouteGroup, ScreenState } from '../../support/routeDeclaration';

async function requestSignInCode(page: Page, state: ScreenState) {
  if (state === 'empty') return;
  await page.getByLabel('Your e-mail').fill('mei.lin@example.com');
  if (state !== 'filled') await page.getByRole('button', { name: 'Send me a code' }).click();
}

/** Only the last step needs storage and the API, so the states with a fault submit it. */
async function answerOnboarding(page: Page, state: ScreenState) {
  if (state === 'empty') return;
  await answerConditionStep(page);
  if (state === 'filled') return;
  await continueToStep(page, 2);
  await answerBodyStep(page);
  for (const stepNumber of [3, 4, 5]) await continueToStep(page, stepNumber);
  await page.getByRole('button', { name: 'See my plan' }).click();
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
        prepareScreen: answerOnboarding,
      },
    ],
  },
];
