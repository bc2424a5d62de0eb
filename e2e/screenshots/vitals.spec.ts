import type { Page } from '@playwright/test';

import { getLocalDate } from '../../lib/time/timeZone';
import { TEST_TIME_ZONE } from '../../test/createProfile';
import { createActivity, createVital, createVitalHistory } from '../../test/vitalFactories';
import { createMember, expect, navigateTo, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const TABS = {
  weight: 'Weight',
  hba1c: 'HbA1c',
  bp: 'Blood pressure',
  steps: 'Steps',
  activity: 'Activity',
};
const today = getLocalDate(new Date(), TEST_TIME_ZONE);

async function captureTabs(page: Page, stateName: string, rangeName?: string) {
  for (const [tab, label] of Object.entries(TABS)) {
    await page.getByRole('radio', { name: label }).click();
    if (rangeName && tab !== 'hba1c') await page.getByRole('tab', { name: rangeName }).click();
    if (stateName !== 'empty')
      await expect(page.getByRole('img', { name: `${label} chart` })).toBeVisible();
    await captureScreen(page, `vitals/${tab}-${stateName}`);
  }
}

test('tabs without records', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/vitals?tab=weight' });
  await captureTabs(page, 'empty');
});

test('charts at two points', async ({ page }) => {
  const vitals = [1, 4].flatMap((daysAgo) => [
    createVital('weight', 96 + daysAgo / 2, daysAgo, {}, today),
    createVital('hba1c', 6.8 + daysAgo / 5, daysAgo * 30, {}, today),
    createVital('bp', 124 + 2 * daysAgo, daysAgo, { value2: 79 + daysAgo }, today),
    createVital('steps', 8600 - 900 * daysAgo, daysAgo, {}, today),
  ]);
  const activities = [1, 4].map((daysAgo) => createActivity(10 + 10 * daysAgo, daysAgo, {}, today));
  await openApp(page, {
    user: await createMember({}, { vitals, activities }),
    route: '/vitals?tab=weight',
  });
  await captureTabs(page, 'two-points');
});

test('charts at their fullest', async ({ page }) => {
  const user = await createMember({ weightUnit: 'lb' }, createVitalHistory(420, today));
  await openApp(page, { user, route: '/vitals?tab=weight' });
  await captureTabs(page, 'full', '90 days');
});

test('forms', async ({ page }) => {
  await openApp(page, {
    user: await createMember({}, { vitals: [createVital('weight', 97.2, 3, {}, today)] }),
  });
  await expect(page.getByText('Steps off')).toBeVisible();
  for (const type of ['weight', 'hba1c', 'bp', 'steps']) {
    await navigateTo(page, `/vitals/new?type=${type}`);
    await captureScreen(page, `vitals/form-${type}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await navigateTo(page, '/vitals/activity');
  await captureScreen(page, 'vitals/form-activity');
});

test('blood pressure error and crisis guidance', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/vitals/new?type=bp' });
  await page.getByLabel('Top number (systolic)').fill('270');
  await page.getByLabel('Bottom number (diastolic)').fill('110');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'vitals/form-bp-error');

  await page.getByLabel('Top number (systolic)').fill('186');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Your blood pressure is very high')).toBeVisible();
  await captureScreen(page, 'vitals/bp-crisis');
});

test('weight milestone', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/vitals/new?type=weight' });
  await page.getByLabel('Your weight').fill('96.5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('You are 3% lighter')).toBeVisible();
  await captureScreen(page, 'vitals/weight-milestone');
});

test('keep steady goal', async ({ page }) => {
  const vitals = [1, 9, 16].map((daysAgo) =>
    createVital('weight', 59.6 + daysAgo / 20, daysAgo, {}, today),
  );
  await openApp(page, {
    user: await createMember({ startWeightKg: 60 }, { vitals }),
    route: '/vitals?tab=weight',
  });
  await expect(page.getByText('Keep steady', { exact: true })).toBeVisible();
  await captureScreen(page, 'vitals/weight-keep-steady');
  await navigateTo(page, '/');
  await captureScreen(page, 'vitals/today-keep-steady');
});
