import { receiveCode } from '../dev/devApi';

import { API_URL } from './support/environment';
import { createMember, expect, openApp, test } from './support/fixtures';

test('a returning member signs in with the mailed code and reaches Today', async ({ page }) => {
  const { profile } = await createMember();
  await openApp(page);

  await page.getByLabel('Your e-mail').fill(profile.email.toUpperCase());
  const code = await receiveCode(API_URL, profile.email, () =>
    page.getByRole('button', { name: 'Send me a code' }).click(),
  );
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('button', { name: 'Log glucose' })).toBeVisible();
});

test('a stored session opens Today', async ({ page }) => {
  await openApp(page, { user: await createMember() });

  await expect(page.getByRole('button', { name: 'Log glucose' })).toBeVisible();
});
