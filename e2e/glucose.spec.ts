import { listGlucose, listOffScaleReadings } from '../lib/api/generated';

import { createMember, expect, openApp, test, type TestUser } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import { createReadingInput, submitReading } from './support/glucose';

async function listServerReadings({ api }: TestUser) {
  return (await listGlucose({ client: api })).data.results;
}

test('check 1: a fasting 65 shows the low banner and schedules the recheck', async ({ page }) => {
  const user = await createMember();
  await openApp(page, { user, route: '/glucose/new' });

  await submitReading(page, '65', 'Fasting');

  await expect(page.getByRole('heading', { name: 'Your blood sugar is low' })).toBeVisible();
  await expect.poll(() => listServerReadings(user)).toHaveLength(1);
  const [{ takenAt }] = await listServerReadings(user);
  const deliverAt = new Date(Date.parse(takenAt) + 15 * 60_000).toISOString();
  await expect
    .poll(() => page.evaluate(() => steadyleaf.services.notifier.listScheduledNotifications()))
    .toContainEqual(expect.objectContaining({ channel: 'recheck', deliverAt }));
});

test('check 2: 7.0 mmol/L is stored as 126 mg/dL and is in range', async ({ page }) => {
  const user = await createMember({ glucoseUnit: 'mmol' });
  await openApp(page, { user, route: '/glucose/new' });

  await submitReading(page, '7.0', 'Fasting');

  await expect(page.getByRole('heading', { name: 'Your blood sugar is in range' })).toBeVisible();
  await expect
    .poll(() => listServerReadings(user))
    .toMatchObject([{ valueMgdl: 126, feedback: 'in_range' }]);
});

test('check 3: 700 shows an error and saves nothing', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/glucose/new' });

  await submitReading(page, '700');

  await expect(page.getByText('Enter a number from 20 to 600')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Add your first reading')).toBeVisible();
});

test('check 10: an offline reading, logged with its digits and two taps, is pending until it syncs', async ({
  page,
}) => {
  const user = await createMember();
  await openApp(page, { user });
  await page.getByText('Add your first reading').waitFor();
  await page.evaluate(() => steadyleaf.services.connectivity.setOnline(false));

  await page.getByRole('button', { name: 'Log glucose' }).click();
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('112');
  await page.getByRole('button', { name: 'Save reading' }).click();

  const pendingLabel = page.getByText('Pending', { exact: true }).filter({ visible: true });
  await expect(pendingLabel).toBeVisible();
  expect(await listServerReadings(user)).toEqual([]);
  await page.evaluate(() => steadyleaf.services.connectivity.setOnline(true));
  await expect(pendingLabel).toBeHidden();
  expect(await listServerReadings(user)).toMatchObject([{ valueMgdl: 112 }]);
});

test('a swipe reveals Delete, which removes the reading from the server', async ({ page }) => {
  const user = await createMember({}, { glucose: [createReadingInput(112, 30)] });
  await openApp(page, { user, route: '/vitals' });
  const row = page.getByRole('button', { name: /^112 mg/ });

  await swipeLeft(row);
  await page.getByText('Delete', { exact: true }).click();

  await expect.poll(() => listServerReadings(user)).toEqual([]);
});

test('a LO saved offline reaches the server, and a swipe deletes it', async ({ page }) => {
  const user = await createMember();
  const listServerRecords = async () =>
    (await listOffScaleReadings({ client: user.api })).data.results;
  await openApp(page, { user, route: '/vitals' });
  await page.getByText('No readings yet').waitFor();
  await page.evaluate(() => steadyleaf.services.connectivity.setOnline(false));
  await page.getByRole('button', { name: 'Log glucose' }).first().click();
  await page.getByRole('button', { name: 'My meter says LO' }).click();
  await page.getByRole('button', { name: 'Save LO and start timer' }).click();
  await page.getByText('Reading saved').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.evaluate(() => steadyleaf.services.connectivity.setOnline(true));
  await expect.poll(listServerRecords).toMatchObject([{ display: 'lo' }]);

  await swipeLeft(page.getByRole('button', { name: /^LO, Very low/ }));
  await page.getByText('Delete', { exact: true }).click();
  await expect.poll(listServerRecords).toEqual([]);
});

test('Save and the low guidance are reachable at 320 pt and 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { user: await createMember(), route: '/glucose/new', fontScale: 2 });
  await submitReading(page, '62');
  const firstStep = page.getByText('Have 15 g of fast sugar');

  await firstStep.scrollIntoViewIfNeeded();

  await expect(firstStep).toBeInViewport({ ratio: 1 });
});

test('a reading stays on one line at 320 pt and 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const user = await createMember({ glucoseUnit: 'mmol' });
  await openApp(page, { user, route: '/glucose/new', fontScale: 2 });

  await submitReading(page, '10.4', 'After meal');

  const value = page.getByText('10.4', { exact: true }).filter({ visible: true });
  await expect(value).toHaveCSS('white-space', 'nowrap');
  expect(await value.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});
