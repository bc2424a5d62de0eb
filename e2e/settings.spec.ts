import { getErrorCode } from '../lib/api/apiFailure';
import { getProfile, getRecentRecords } from '../lib/api/generated';

import { createMember, expect, navigateTo, openApp, signInUser, test } from './support/fixtures';

function createRecords() {
  const now = new Date().toISOString();
  return {
    glucose: [{ valueMgdl: 126, context: 'fasting', takenAt: now }],
    vitals: [{ type: 'weight', value1: 96.5, recordedAt: now, source: 'manual' }],
  };
}

test('a unit change converts Today and changes no stored value', async ({ page }) => {
  const user = await createMember({}, createRecords());
  const { data: recordsBefore } = await getRecentRecords({ client: user.api });
  await openApp(page, { user, route: '/settings/units' });

  await page.getByLabel('Glucose', { exact: true }).selectOption({ label: 'mmol/L' });
  await page.getByLabel('Weight', { exact: true }).selectOption({ label: 'lb' });
  await navigateTo(page, '/');

  await expect(page.getByText('7.0', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('205.0 lb').filter({ visible: true })).toBeVisible();
  await expect
    .poll(async () => (await getProfile({ client: user.api })).data.weightUnit)
    .toBe('lb');
  expect((await getRecentRecords({ client: user.api })).data).toEqual(recordsBefore);
});

test('signing out another device ends its session', async ({ page }) => {
  const otherPhone = await createMember();
  await openApp(page, {
    user: await signInUser(otherPhone.profile.email),
    route: '/settings/devices',
  });

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByRole('button', { name: 'Sign it out' }).click();

  await expect
    .poll(() => getProfile({ client: otherPhone.api }).catch(getErrorCode))
    .toBe('not_authenticated');
});

test('deleting the account clears both of the member’s phones', async ({ page, browser }) => {
  const user = await createMember({}, createRecords());
  const otherPage = await browser.newPage();
  await openApp(otherPage, { user: await signInUser(user.profile.email) });
  await expect(otherPage.getByRole('button', { name: 'Log glucose' })).toBeVisible();
  await openApp(page, { user, route: '/settings/delete' });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  for (const phonePage of [page, otherPage]) {
    await expect(phonePage.getByText('Your account is deleted')).toBeVisible();
    await expect
      .poll(() => phonePage.evaluate(() => steadyleaf.services.storage.getAllKeys()))
      .toEqual([]);
  }
  await otherPage.close();
});
