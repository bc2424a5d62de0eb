import accounts from '../../dev/accounts.json';
import { createReading, runCoaching } from '../support/coaching';
import { createMember, expect, openApp, signInUser, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('the demo member’s automatic messages', async ({ page }) => {
  await openApp(page, { user: await signInUser(accounts.member.email), route: '/coach' });
  await expect(page.getByText('Automatic · Your week').first()).toBeVisible();
  await captureScreen(page, 'coaching/messages');
});

test('a safety message', async ({ page }) => {
  const glucose = [createReading(49, 26), createReading(110, 2)];
  const user = await createMember({ condition: 'insulin_start' }, { glucose });
  await runCoaching(user);
  await openApp(page, { user });
  await expect(page.getByText('Automatic · A serious low')).toBeVisible();
  await captureScreen(page, 'coaching/today');
  await page.getByRole('tab', { name: /Coach/ }).click();
  await expect(page.getByText('Automatic · Welcome')).toBeVisible();
  await captureScreen(page, 'coaching/safety');
});
