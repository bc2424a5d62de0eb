import { createGlucoseReading } from '../../test/glucoseFactories';
import { createTestInsulin } from '../../test/medicationFactories';
import { addRecords, createMember, navigateTo, openApp, test } from '../support/fixtures';
import { createReadingInput } from '../support/glucose';
import { captureScreen } from '../support/screenshots';

test('a picker with a long label at large text', async ({ page }) => {
  const user = await createMember({ country: 'AE', region: 'intl' });
  await openApp(page, { user, route: '/settings/region' });
  await page.getByLabel('Country').waitFor();
  await captureScreen(page, 'settings/long-labels');
  await page.evaluate(() => (steadyleaf.services.deviceInfo.fontScale = 2));
  await page.setViewportSize({ width: 320, height: 844 });
  await page.getByRole('button', { name: 'Diet' }).click();
  await page.getByRole('radio', { name: 'Halal' }).waitFor();
  await page.screenshot({ path: '.screenshots/settings/picker.large.png', animations: 'disabled' });
});

test('a screen that throws', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/settings' });
  await page.getByText('Everything is saved').waitFor();
  await page.evaluate(() => {
    steadyleaf.services.clock.subscribe = () => {
      throw new Error('Simulated clock failure');
    };
  });
  await navigateTo(page, '/settings/sync');
  await page.getByText(/This screen stopped working/).waitFor();
  await captureScreen(page, 'settings/crash');
});

test('confirmations', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/settings/delete' });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'settings/delete-confirmation');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByText('Your account is deleted').waitFor();
  await captureScreen(page, 'settings/account-deleted');
});

test('entries that need attention', async ({ page }) => {
  const user = await createMember();
  await openApp(page, { user, route: '/settings/sync' });
  await page.getByText(/Last synced/).waitFor();
  await addRecords(user, { medications: [createTestInsulin({ doseAmount: 12 })] });
  await page.evaluate(
    async ({ insulin, reading }) => {
      const { store } = steadyleaf.session.state.getState().account!;
      await store.saveRecord('medications', insulin);
      await store.saveRecord('glucose', reading);
    },
    {
      insulin: createTestInsulin(),
      reading: createGlucoseReading(110, 0, {
        takenAt: '2099-01-01T00:00:00.000Z',
        localDate: '2099-01-01',
      }),
    },
  );
  await page.getByText('2 entries need attention').last().waitFor();
  await captureScreen(page, 'settings/sync-needs-attention');
});

test('a toast with Undo', async ({ page }) => {
  const user = await createMember({}, { glucose: [createReadingInput(110, 30)] });
  await openApp(page, { user, route: '/vitals' });
  await page.getByRole('button', { name: /^110 mg\/dL/ }).click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen(page, 'settings/undo-toast');
});
