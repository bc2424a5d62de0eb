import { createGlucoseReading } from '../../test/glucoseFactories';
import { createTestInsulin } from '../../test/medicationFactories';
import { addRecords, createMember, navigateTo, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const PAGE_NAMES = [
  'profile',
  'targets',
  'units',
  'region',
  'reminders',
  'sync',
  'devices',
  'privacy',
  'delete',
];

test('Settings', async ({ page, context }) => {
  await openApp(page, { user: await createMember({ displayName: 'Mei Lin' }), route: '/settings' });
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await captureScreen(page, 'settings/index');
  for (const name of PAGE_NAMES) {
    await navigateTo(page, `/settings/${name}`);
    await captureScreen(page, `settings/${name}`);
  }
  await context.setOffline(true);
  await captureScreen(page, 'settings/delete-offline');
  await navigateTo(page, '/settings/devices');
  await captureScreen(page, 'settings/devices-offline');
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
