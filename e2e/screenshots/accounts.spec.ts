import { createEmail, openApp, signInUser, test } from '../support/fixtures';
import { answerBodyStep, answerConditionStep, continueToStep } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ page, context }) => {
  await openApp(page);
  await page.getByLabel('Your e-mail').waitFor();
  await captureScreen(page, 'accounts/welcome');

  await page.getByLabel('Your e-mail').fill(createEmail());
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'accounts/welcome-offline');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByText(/That code is wrong/).waitFor();
  await captureScreen(page, 'accounts/code-refused');
});

test('onboarding', async ({ page }) => {
  await openApp(page, { user: await signInUser(createEmail()) });
  await answerConditionStep(page);
  await captureScreen(page, 'onboarding/1-condition');
  await continueToStep(page, 2);
  await answerBodyStep(page);
  await captureScreen(page, 'onboarding/2-body');
  for (const [stepNumber, name] of [
    [3, 'units'],
    [4, 'medications'],
    [5, 'permissions'],
  ] as const) {
    await continueToStep(page, stepNumber);
    await captureScreen(page, `onboarding/${stepNumber}-${name}`);
  }
  await page.getByRole('button', { name: 'See my plan' }).click();
  await page.getByText('93.0 kg').waitFor();
  await captureScreen(page, 'onboarding/6-plan');
});
