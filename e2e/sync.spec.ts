import { createGlucoseReading } from '../test/glucoseFactories';
import { assertSyncProperty } from '../test/syncProperty';

import { API_URL } from './support/environment';
import { createMember, expect, navigateTo, openApp, test } from './support/fixtures';

test('two phones converge through the real server and lose no saved record', async () => {
  await assertSyncProperty({
    runCount: 40,
    createMember: async () => ({ apiUrl: API_URL, token: (await createMember()).token }),
    expect,
  });
});

test('a reading that the server refuses needs attention until it is discarded', async ({
  page,
}) => {
  await openApp(page, { user: await createMember() });
  await expect(page.getByRole('button', { name: 'Log glucose' })).toBeVisible();
  const futureReading = createGlucoseReading(110, 0, {
    takenAt: '2099-01-01T00:00:00.000Z',
    localDate: '2099-01-01',
  });
  await page.evaluate(
    (reading) => steadyleaf.session.state.getState().account?.store.saveRecord('glucose', reading),
    futureReading,
  );
  await expect(page.getByText('1 entry needs attention')).toBeVisible();

  await navigateTo(page, '/settings/sync');
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard change' }).click();

  await expect(page.getByText('Everything is saved')).toBeVisible();
});
