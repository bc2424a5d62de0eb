import type { Page } from '@playwright/test';

import { listVitals } from '../lib/api/generated';

import { createMember, expect, openApp, test, type TestUser } from './support/fixtures';

async function listServerValues({ api }: TestUser) {
  return (await listVitals({ client: api })).data.results.map(({ value1 }) => value1);
}

async function syncDeviceSteps(page: Page, stepCount: number) {
  await page.evaluate((count) => {
    const { fakeStepCounter, clock } = steadyleaf.services;
    fakeStepCounter?.setPermissionStatus('granted');
    fakeStepCounter?.setStepCount(count);
    clock.emitChange();
  }, stepCount);
}

async function setOnline(page: Page, isOnline: boolean) {
  await page.context().setOffline(!isOnline);
  await page.evaluate((value) => steadyleaf.services.connectivity.setOnline(value), isOnline);
}

test('check 10: a weight logged offline is pending, then syncs', async ({ page }) => {
  const user = await createMember();
  await openApp(page, { user, route: '/vitals?tab=weight' });
  await page.getByRole('button', { name: 'Log weight' }).click();
  await setOnline(page, false);

  await page.getByRole('textbox', { name: 'Your weight' }).fill('99,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^99\.5 kg.*Pending$/ })).toBeVisible();
  expect(await listServerValues(user)).toEqual([]);

  await setOnline(page, true);
  await expect(page.getByRole('button', { name: /^99\.5 kg.*m$/ })).toBeVisible();
  expect(await listServerValues(user)).toEqual([99.5]);
});

test('repeated step syncs on two phones keep one record with the greater count', async ({
  page,
  context,
}) => {
  const user = await createMember();
  const secondContext = await context.browser()!.newContext();
  const secondPage = await secondContext.newPage();
  await Promise.all([page, secondPage].map((phone) => openApp(phone, { user })));
  await expect(secondPage.getByText('Steps off')).toBeVisible();
  await expect(page.getByText('Steps off')).toBeVisible();
  await setOnline(secondPage, false);

  await syncDeviceSteps(page, 4000);
  await expect.poll(() => listServerValues(user)).toEqual([4000]);
  await syncDeviceSteps(page, 4200);
  await expect.poll(() => listServerValues(user)).toEqual([4200]);
  await syncDeviceSteps(secondPage, 1500);
  await expect(secondPage.getByText('1,500')).toBeVisible();
  await setOnline(secondPage, true);

  await expect(secondPage.getByText('4,200')).toBeVisible();
  expect(await listServerValues(user)).toEqual([4200]);
  await secondContext.close();
});

test('undo restores a deleted entry on the server', async ({ page }) => {
  const vitals = [{ type: 'bp', value1: 128, value2: 82, recordedAt: new Date().toISOString() }];
  const user = await createMember({}, { vitals });
  await openApp(page, { user, route: '/vitals?tab=bp' });
  await page.getByRole('button', { name: /^128\/82 mmHg/ }).click();
  await page.getByRole('button', { name: 'Delete entry' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^128\/82 mmHg.*m$/ })).toBeVisible();
  expect(await listServerValues(user)).toEqual([128]);
});
