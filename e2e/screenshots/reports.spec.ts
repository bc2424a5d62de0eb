import { addLocalDays } from '../../lib/time/localDate';
import { getLocalDate } from '../../lib/time/timeZone';
import { TEST_TIME_ZONE } from '../../test/createProfile';
import { createDenseHistory } from '../../test/reportFactories';
import { createMember, expect, openApp, test } from '../support/fixtures';
import { receiveSharedFile } from '../support/reports';
import { captureScreen } from '../support/screenshots';

test('reports with records, and the printed pages', async ({ page, context }) => {
  const yesterday = addLocalDays(getLocalDate(new Date(), TEST_TIME_ZONE), -1);
  const user = await createMember(
    { displayName: 'Mei Lin', glucoseUnit: 'mmol' },
    createDenseHistory(90, yesterday),
  );
  await openApp(page, { user, route: '/reports' });
  await page.getByRole('tab', { name: '90 days' }).click();
  await page.getByLabel('Questions for your doctor').fill('Why are my evening readings higher?');
  await expect(page.getByText(/does not have all your older entries/)).toBeHidden();
  const { content } = await receiveSharedFile(page, 'Create and share PDF');
  await captureScreen(page, 'reports/preview');

  const documentPage = await context.newPage();
  await documentPage.setContent(content);
  await documentPage.pdf({ path: '.screenshots/reports/report.pdf', format: 'A4' });
});

test('reports without records, and the export', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/reports' });
  await expect(page.getByText(/Nothing is logged in these dates/)).toBeVisible();
  await captureScreen(page, 'reports/empty');

  await page.getByRole('button', { name: /Export all my data/ }).click();
  await captureScreen(page, 'reports/export');
});
