import accounts from '../../dev/accounts.json';
import { getLocalDate } from '../../lib/time/timeZone';
import { TEST_TIME_ZONE } from '../../test/createProfile';
import { createActivity, createVital } from '../../test/vitalFactories';
import { createMember, navigateTo, openApp, signInUser, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('Today for a new member', async ({ page, context }) => {
  await openApp(page, { user: await createMember() });
  await page.getByRole('button', { name: 'Log glucose' }).first().waitFor();
  await captureScreen(page, 'today/empty');
  await context.setOffline(true);
  await captureScreen(page, 'today/offline');
  await page.getByRole('button', { name: 'Add an entry' }).click();
  await captureScreen(page, 'today/log-menu');
});

test('Today without a meter', async ({ page }) => {
  await openApp(page, { user: await createMember({ hasMeter: false, condition: 'prediabetes' }) });
  await page.getByRole('button', { name: 'Log weight' }).first().waitFor();
  await captureScreen(page, 'today/no-meter');
  await navigateTo(page, '/more');
  await captureScreen(page, 'today/more');
  await navigateTo(page, '/unknown');
  await captureScreen(page, 'today/not-found');
});

for (const { name, profile, daysAgo } of [
  { name: 'no-meter-filled', profile: {}, daysAgo: 1 },
  { name: 'no-meter-large-text', profile: { largeText: true }, daysAgo: 9 },
]) {
  test(`Today without a meter: ${name}`, async ({ page }) => {
    const today = getLocalDate(new Date(), TEST_TIME_ZONE);
    const user = await createMember(
      { hasMeter: false, condition: 'prediabetes', ...profile },
      {
        vitals: [
          createVital('weight', 97.4, daysAgo, {}, today),
          createVital('steps', 4320, 0, {}, today),
        ],
        activities: [createActivity(45, 0, {}, today)],
      },
    );
    await openApp(page, { user });
    await page.getByText('2.6 kg down').waitFor();
    await captureScreen(page, `today/${name}`);
  });
}

test('Today on a new phone', async ({ page }) => {
  await page.route('**/sync*', () => undefined);
  await openApp(page, { user: await createMember() });
  await page.getByText('Getting your records').waitFor();
  await captureScreen(page, 'today/loading');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'today/error');
});

for (const name of ['member', 'premium'] as const) {
  test.describe(() => {
    test.use({ timezoneId: accounts[name].profile.timeZone });
    test(`Today for the demo ${name}`, async ({ page }) => {
      await openApp(page, { user: await signInUser(accounts[name].email) });
      await page.getByRole('button', { name: 'Log glucose' }).first().waitFor();
      await page.waitForLoadState('networkidle');
      await captureScreen(page, `today/${name}`);
    });
  });
}
