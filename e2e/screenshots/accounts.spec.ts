import { createEmail, openApp, signInUser, test } from '../support/fixtures';
import { answerBodyStep, answerConditionStep, continueToStep } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await page.getByLabel('Your e-mail').fill(createEmail());
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await captureScreen(page, 'accounts/code');
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByText(/That code is wrong/).waitFor();
  await captureScreen(page, 'accounts/code-refused');
});

test('onboarding', async ({ page }) => {
  await openApp(page, { user: await signInUser(createEmail()) });
  await answerConditionStep(page);
  await continueToStep(page, 2);
  await answerBodyStep(page);
  await captureScreen(page, 'onboarding/2-body');
  await page.getByRole('tab', { name: 'ft and in' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'onboarding/2-body-invalid');
  await page.getByRole('tab', { name: 'cm' }).click();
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
