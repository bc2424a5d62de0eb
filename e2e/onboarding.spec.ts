import { createEmail, expect, openApp, signInUser, test } from './support/fixtures';
import { answerBodyStep, answerConditionStep, continueToStep } from './support/onboarding';

test.beforeEach(async ({ page }) => {
  await openApp(page, { user: await signInUser(createEmail()) });
  await answerConditionStep(page);
  await continueToStep(page, 2);
  await answerBodyStep(page);
  await continueToStep(page, 3);
});

test('check 4: onboarding at 100 kg sets a goal of 93.0 kg, and 96.5 kg is 50%', async ({
  page,
}) => {
  await continueToStep(page, 4);
  await continueToStep(page, 5);
  await page.getByRole('button', { name: 'See my plan' }).click();
  await expect(page.getByText('93.0 kg')).toBeVisible();

  await page.getByRole('button', { name: 'Let’s begin' }).click();
  await page.getByRole('button', { name: 'Log weight' }).click();
  await page.getByRole('textbox').first().fill('96.5');
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect(page.getByText('50%').filter({ visible: true }).first()).toBeVisible();
});

test('the draft survives a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('textbox', { name: 'Weight today' }).fill('88,5');
  await page.evaluate(() => steadyleaf.session.state.getState().account?.storage.close());

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Weight today' })).toHaveValue('88,5');
});

test('a medication added in step 4 reaches the server', async ({ page }) => {
  await continueToStep(page, 4);
  await page.getByRole('button', { name: /^Add/ }).click();
  await page.getByRole('textbox', { name: /name/i }).fill('Metformin');
  await page.getByRole('textbox', { name: /amount/i }).fill('500');

  const pushResponse = page.waitForResponse(
    (response) => response.url().endsWith('/sync') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: 'Save medication' }).click();

  expect((await (await pushResponse).json()).records.medications).toMatchObject([
    { name: 'Metformin', doseAmount: 500 },
  ]);
});
