import type { Page } from '@playwright/test';

import { listDoseLogs, listMedications } from '../lib/api/generated';
import { addLocalDays } from '../lib/time/localDate';
import { createTestMedication } from '../test/medicationFactories';
import { createMember, expect, navigateTo, openApp, test } from './support/fixtures';

// In the past, because the server refuses doses taken after its own time.
const DATE = addLocalDays(new Date().toISOString().slice(0, 10), -2);
const getInstant = (time: string) => `${DATE}T${time}:00+08:00`;
const metformin = createTestMedication({
  addedAt: getInstant('06:00'),
  timeZone: 'Asia/Singapore',
});

function setClock(page: Page, time: string) {
  return page.evaluate((now) => steadyleaf.services.clock.setNow(now), getInstant(time));
}

function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate((value) => steadyleaf.services.connectivity.setOnline(value), isOnline);
}

function listScheduledNotifications(page: Page) {
  return page.evaluate(() => steadyleaf.services.notifier.listScheduledNotifications());
}

test('check 7: an unmarked 08:00 dose is due at 09:59 and missed from 10:00', async ({ page }) => {
  const user = await createMember();
  await openApp(page, { user, route: '/medications', now: getInstant('07:00') });
  await page.getByRole('button', { name: 'Add a medication' }).click();
  await page.getByLabel('Name').fill('metfromin');
  await page.getByRole('button', { name: /^Metformin Tablet/ }).click();
  await page.getByLabel('Amount each time').fill('500');
  await page.getByRole('button', { name: 'Save medication' }).click();
  await expect(page.getByRole('button', { name: /8:00\sam, Upcoming/ })).toBeVisible();

  await setClock(page, '09:59');
  await expect(page.getByRole('button', { name: /8:00\sam, Due/ })).toBeVisible();
  await setClock(page, '10:00');
  await expect(page.getByRole('button', { name: /8:00\sam, Missed/ })).toBeVisible();
  await expect
    .poll(async () => (await listMedications({ client: user.api })).data.results)
    .toMatchObject([{ name: 'Metformin', drugClasses: ['biguanide'], times: ['08:00'] }]);
});

test('check 7: Today shows the dose as missed when the app opens at 10:05', async ({ page }) => {
  const user = await createMember({}, { medications: [metformin] });

  await openApp(page, { user, now: getInstant('10:05') });

  await expect(page.getByRole('button', { name: /^Metformin.*8:00\sam, Missed/ })).toBeVisible();
});

test('marking a dose cancels its follow-up', async ({ page }) => {
  const user = await createMember({}, { medications: [metformin] });
  const countReminders = async () =>
    (await listScheduledNotifications(page)).filter(({ doseKeys }) =>
      doseKeys?.includes(`metformin:${DATE}:08:00`),
    ).length;
  await openApp(page, { user, route: '/medications', now: getInstant('08:05') });
  await expect.poll(countReminders).toBe(1);

  await page.getByRole('button', { name: /^Mark taken/ }).click();

  await expect.poll(countReminders).toBe(0);
});

test('the same dose marked on two offline phones is one record', async ({ page, browser }) => {
  const user = await createMember({}, { medications: [metformin] });
  const secondContext = await browser.newContext();
  const phones = [page, await secondContext.newPage()];
  for (const [index, phone] of phones.entries()) {
    await openApp(phone, { user, now: getInstant(`08:1${index}`) });
    await expect(phone.getByRole('button', { name: /8:00\sam, Due/ })).toBeVisible();
    await setOnline(phone, false);
    await navigateTo(phone, '/medications');
    await phone.getByRole('button', { name: /^Mark taken/ }).click();
    await expect(phone.getByRole('button', { name: /Taken at .*Pending$/ })).toBeVisible();
  }

  for (const phone of phones) {
    await setOnline(phone, true);
    await expect(phone.getByRole('button', { name: /Taken at \d+:\d+\sam$/ })).toBeVisible();
  }

  expect((await listDoseLogs({ client: user.api })).data.results).toHaveLength(1);
  await secondContext.close();
});
