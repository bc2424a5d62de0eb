import type { Page } from '@playwright/test';

import { addLocalDays } from '../../lib/time/localDate';
import { getLocalDate } from '../../lib/time/timeZone';
import { TEST_TIME_ZONE } from '../../test/createProfile';
import { createDenseHistory } from '../../test/reportFactories';
import { createMember, expect, openApp, test } from '../support/fixtures';
import { receiveSharedFile } from '../support/reports';
import { captureScreen } from '../support/screenshots';

const YESTERDAY = addLocalDays(getLocalDate(new Date(), TEST_TIME_ZONE), -1);

async function savePrintedReport(page: Page, name: string) {
  await expect(page.getByText(/does not have all your older entries/)).toBeHidden();
  const { content } = await receiveSharedFile(page, 'Create and share PDF');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(content);
  await documentPage.pdf({ path: `.screenshots/reports/${name}.pdf`, format: 'A4' });
  await documentPage.close();
}

test('reports with records, and the printed pages', async ({ page }) => {
  const offScaleReadings = [
    { display: 'lo', takenAt: `${addLocalDays(YESTERDAY, -3)}T19:10:00Z`, lowCause: 'activity' },
    { display: 'hi', takenAt: `${addLocalDays(YESTERDAY, -9)}T07:30:00Z`, note: 'Sticky fingers?' },
  ];
  const user = await createMember(
    { displayName: 'Mei Lin', glucoseUnit: 'mmol' },
    { ...createDenseHistory(90, YESTERDAY), offScaleReadings },
  );
  await openApp(page, { user, route: '/reports' });
  await page.getByRole('tab', { name: '90 days' }).click();
  await page.getByLabel('Questions for your doctor').fill('Why are my evening readings higher?');
  await savePrintedReport(page, 'report');
  await captureScreen(page, 'reports/preview');
});

test('the report of a member without a meter', async ({ page }) => {
  const { vitals, activities, foodLogs } = createDenseHistory(14, YESTERDAY);
  const user = await createMember(
    { displayName: 'Mei Lin', condition: 'prediabetes', hasMeter: false },
    { vitals, activities, foodLogs },
  );
  await openApp(page, { user, route: '/reports' });
  await savePrintedReport(page, 'report-without-meter');
  await captureScreen(page, 'reports/preview-without-meter');
});

test('reports without records, and the export', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/reports' });
  await expect(page.getByText(/Nothing is logged in these dates/)).toBeVisible();
  await captureScreen(page, 'reports/empty');
  await savePrintedReport(page, 'report-empty');

  await page.getByRole('button', { name: /Export all my data/ }).click();
  await captureScreen(page, 'reports/export');
});
