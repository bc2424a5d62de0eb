import type { Page } from '@playwright/test';

import { listDoseOccurrences } from '../../lib/medications/doseOccurrences';
import { editMedication, stopMedication } from '../../lib/medications/scheduleEdits';
import { addLocalDays, getIsoWeekday } from '../../lib/time/localDate';
import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  createUnscheduledLog,
} from '../../test/medicationFactories';
import { createMember, expect, navigateTo, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const DATE = addLocalDays(new Date().toISOString().slice(0, 10), -2);
const getInstant = (dayOffset: number, time: string) =>
  `${addLocalDays(DATE, dayOffset)}T${time}:00+08:00`;
const NOW = getInstant(0, '21:10');

function createRecords() {
  const origin = { addedAt: getInstant(-20, '06:00'), timeZone: 'Asia/Singapore' };
  const basal = createTestInsulin({ ...origin, doseAmount: 8 });
  const bolus = createTestInsulin({
    ...origin,
    id: 'aspart',
    name: 'NovoRapid',
    kind: 'insulin_bolus',
    doseAmount: 4,
    times: [],
  });
  const medications = [
    createTestMedication({ ...origin, times: ['08:00', '18:00'] }),
    editMedication(
      basal,
      { ...basal, doseAmount: 10 },
      { now: new Date(getInstant(-6, '12:00')), doseLogs: [] },
    ),
    bolus,
    createTestMedication({
      ...origin,
      id: 'ozempic',
      name: 'Ozempic',
      kind: 'other',
      doseAmount: 0.5,
      weekdays: [getIsoWeekday(addLocalDays(DATE, 2))],
    }),
    stopMedication(
      createTestMedication({ ...origin, id: 'gliclazide', name: 'Gliclazide', doseAmount: 30 }),
      new Date(getInstant(-15, '12:00')),
    ),
  ];
  const doseLogs = listDoseOccurrences(medications, {
    startDate: addLocalDays(DATE, -20),
    endDate: DATE,
  })
    .filter(
      ({ scheduledAtMs }, index) =>
        index % 19 !== 7 && scheduledAtMs < Date.parse(getInstant(0, '12:00')),
    )
    .map((occurrence) =>
      createScheduledLog(occurrence, new Date(occurrence.scheduledAtMs + 300_000).toISOString()),
    );
  const bolusLog = {
    ...createUnscheduledLog(bolus, getInstant(0, '19:40')),
    id: 'dinner',
    injectionSite: 'thigh_left',
  };
  return { medications, doseLogs: [...doseLogs, bolusLog] };
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openMedications(page: Page) {
  await openApp(page, {
    user: await createMember({}, createRecords()),
    route: '/medications',
    now: NOW,
  });
  await expect(page.getByText('My medications')).toBeVisible();
}

test('medication form', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/medications', now: NOW });
  await expect(page.getByText('No medications yet')).toBeVisible();
  await captureScreen(page, 'medications/empty');
  await clickButton(page, 'Add a medication');
  await page.getByLabel('Name').fill('ozempik');
  await captureScreen(page, 'medications/form-suggestions');
  await clickButton(page, /^Ozempic/);
  await clickButton(page, 'Save medication');
  await captureScreen(page, 'medications/form-weekly-error');
  await page.getByLabel('Amount each time').fill('0.25');
  await captureScreen(page, 'medications/form-weekly');
  await page.getByLabel('Name').fill('Sugarex');
  await captureScreen(page, 'medications/form-unknown-name');
  await page.getByLabel('Name').fill('Sugarex M');
  await page.getByRole('checkbox', { name: 'Glimepiride' }).click();
  await captureScreen(page, 'medications/form-ingredients');
});

test('doses', async ({ page }) => {
  await openMedications(page);
  await captureScreen(page, 'medications/list');
  await clickButton(page, /^Mark taken: Metformin/);
  await captureScreen(page, 'medications/late-dose');
  await clickButton(page, 'Close');
  await clickButton(page, 'Log dose: Insulin glargine');
  await captureScreen(page, 'medications/insulin-dose');
  await page.getByLabel('Amount you took').fill('10');
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Mark taken');
  await captureScreen(page, 'medications/last-taken');
  await clickButton(page, /^Mark taken: Insulin/);
  await captureScreen(page, 'medications/insulin-duplicate');
});

test('history and details', async ({ page }) => {
  await openMedications(page);
  await navigateTo(page, '/');
  await captureScreen(page, 'medications/today');
  for (const route of ['history', 'glargine', 'gliclazide']) {
    await navigateTo(page, `/medications/${route}`);
    await captureScreen(page, `medications/${route}`);
  }
});

test('travel, offline and notification warnings', async ({ page }) => {
  await openMedications(page);
  await page.evaluate(() => {
    const { clock, connectivity, notifier } = steadyleaf.services;
    connectivity.setOnline(false);
    Object.assign(notifier, { permission: 'denied' });
    clock.setTimeZone('Europe/London');
  });
  await clickButton(page, /^Mark taken: Insulin/);
  await captureScreen(page, 'medications/travel-offline-denied');
  await navigateTo(page, '/');
  await captureScreen(page, 'medications/today-travel');
});

test('a move to local time after a dose is due', async ({ page }) => {
  await openMedications(page);
  await navigateTo(page, '/medications/log');
  await page.evaluate(() => steadyleaf.services.clock.setTimeZone('Europe/London'));
  await clickButton(page, /^Move to local time/);
  await captureScreen(page, 'medications/travel-pending-move');
});

test('muted channels and inexact alarms', async ({ page }) => {
  await openMedications(page);
  await page.evaluate(() => {
    const { clock, notifier } = steadyleaf.services;
    Object.assign(notifier, {
      channelStatuses: { doses: 'blocked', recheck: 'silent' },
      hasExactAlarmSetting: true,
    });
    clock.emitChange();
  });
  await navigateTo(page, '/settings/reminders');
  await captureScreen(page, 'medications/reminders-muted');
});
