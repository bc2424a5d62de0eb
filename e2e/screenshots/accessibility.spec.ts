import { getLocalDate } from '../../lib/time/timeZone';
import { TEST_TIME_ZONE } from '../../test/createProfile';
import { createVital } from '../../test/vitalFactories';
import { createMember, navigateTo, openApp, test } from '../support/fixtures';
import { createReadingInput } from '../support/glucose';
import { captureScreen } from '../support/screenshots';

test('large text with high contrast', async ({ page }) => {
  const glucose = [112, 190, 138, 64, 121].map((valueMgdl, index) =>
    createReadingInput(valueMgdl, 90 + index * 600, 'random'),
  );
  const today = getLocalDate(new Date(), TEST_TIME_ZONE);
  const vitals = [
    createVital('hba1c', 7.4, 100, {}, today),
    createVital('hba1c', 6.9, 5, {}, today),
  ];
  await openApp(page, { user: await createMember({ largeText: true }, { glucose, vitals }) });
  await page.getByRole('button', { name: 'Add an entry' }).waitFor();
  await captureScreen(page, 'accessibility/today');
  for (const tab of ['glucose', 'hba1c']) {
    await navigateTo(page, `/vitals?tab=${tab}`);
    await captureScreen(page, `accessibility/${tab}`);
  }
  await navigateTo(page, '/nutrition/log');
  await page.getByLabel('Search foods').fill('chicken rice steamed');
  await page
    .getByRole('button', { name: /^Chicken rice, steamed, \d/ })
    .first()
    .click();
  await captureScreen(page, 'accessibility/stepper');
});
