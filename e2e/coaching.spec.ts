import { createReading, runCoaching } from './support/coaching';
import { createMember, expect, openApp, test } from './support/fixtures';

test('two lows reach Today and the Coach tab, and the action opens the report', async ({
  page,
}) => {
  const lowAndRecheck = [createReading(63, 50), createReading(67, 49.75)];
  const user = await createMember(
    { glucoseUnit: 'mmol' },
    { glucose: [...lowAndRecheck, createReading(65, 26), createReading(110, 2)] },
  );
  const message = page
    .getByText(/You have had 2 lows in 7 days, down to 3\.5\smmol\/L/)
    .filter({ visible: true });
  await openApp(page, { user });
  await expect(page.getByRole('tab', { name: 'Coach', exact: true })).toBeVisible();

  await runCoaching(user);
  await runCoaching(user);

  await expect(message).toBeVisible();
  // The lows and the welcome, once each.
  await page.getByRole('tab', { name: 'Coach, 2 new' }).click();
  await expect(page.getByText('Automatic · Welcome')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Coach', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Make a report for my doctor' }).click();
  await expect(page).toHaveURL(/\/reports$/);
  await expect(page.getByRole('heading', { name: /report/i }).first()).toBeVisible();
});
