import { createTestMedication } from '../../test/medicationFactories';
import { createMember, expect, navigateTo, openApp, test } from '../support/fixtures';
import { createReadingInput, submitReading } from '../support/glucose';
import { captureScreen } from '../support/screenshots';

/** Three readings a day: fasting, after a meal and at bedtime, with a low every 17th reading. */
function createHistory(dayCount: number) {
  return Array.from({ length: dayCount * 3 }, (_, index) => {
    const baseMgdl = [112, 166, 138][index % 3] + Math.round(26 * Math.sin(index * 1.7));
    const valueMgdl = index % 17 === 9 ? 62 : baseMgdl + (index % 40 === 25 ? 95 : 0);
    return createReadingInput(
      valueMgdl,
      90 + index * 480,
      ['fasting', 'after_meal', 'bedtime'][index % 3],
    );
  });
}

test('glucose form', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/glucose/new' });
  await page.getByRole('textbox').fill('142');
  await captureScreen(page, 'glucose/form');
  await submitReading(page, '700');
  await captureScreen(page, 'glucose/form-error');
  await submitReading(page, '25');
  await captureScreen(page, 'glucose/unit-check');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'glucose/discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'My meter says HI' }).click();
  await captureScreen(page, 'glucose/meter-hi');
});

test('low flow', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/glucose/new' });
  await submitReading(page, '65', 'Fasting');
  await expect(page.getByText('Do this now')).toBeVisible();
  await captureScreen(page, 'glucose/low');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'glucose/today-low');
  await page.getByRole('button', { name: 'Log my recheck' }).click();
  await submitReading(page, '48');
  await expect(page.getByText('If you are helping someone')).toBeVisible();
  await captureScreen(page, 'glucose/severe-low');
  await page.getByRole('button', { name: 'Log my recheck' }).click();
  await submitReading(page, '96');
  await expect(page.getByText('Have a small snack')).toBeVisible();
  await captureScreen(page, 'glucose/recovered');
});

test('meter LO with acarbose and a sulfonylurea', async ({ page }) => {
  const origin = { timeZone: 'Asia/Singapore', times: [] };
  const medications = [
    createTestMedication({ ...origin, id: 'acarbose', name: 'Acarbose', doseAmount: 50 }),
    createTestMedication({ ...origin, id: 'glimepiride', name: 'Glimepiride', doseAmount: 2 }),
  ];
  await openApp(page, { user: await createMember({}, { medications }), route: '/glucose/new' });
  await page.getByRole('button', { name: 'My meter says LO' }).click();
  await captureScreen(page, 'glucose/meter-lo');
  await page.getByRole('button', { name: 'Save LO and start timer' }).click();
  await page.getByText('Reading saved').waitFor();
  await captureScreen(page, 'glucose/meter-lo-saved');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'glucose/today-meter-lo');
});

test('a low that lasts, and one that is past', async ({ page }) => {
  const glucose = [64, 62, 63].map((valueMgdl, index) =>
    createReadingInput(valueMgdl, 45 - 15 * index, 'random'),
  );
  await openApp(page, { user: await createMember({}, { glucose }) });
  await page.getByRole('button', { name: /^Latest glucose/ }).click();
  await page.getByText('Have you checked since?').waitFor();
  await captureScreen(page, 'glucose/past-low');
  await page.getByRole('button', { name: 'Log a new reading' }).click();
  await submitReading(page, '61');
  await page.getByText('Call for help now').waitFor();
  await page.evaluate(() => {
    const { clock } = steadyleaf.services;
    clock.setNow(new Date(clock.getNow().getTime() + 16 * 60_000));
  });
  await page.getByText('Your 15 minutes are up.').last().waitFor();
  await captureScreen(page, 'glucose/persistent-low');
});

test('LO and HI in the history', async ({ page }) => {
  const { takenAt } = createReadingInput(0, 200);
  const records = {
    glucose: createHistory(1),
    offScaleReadings: [{ display: 'lo', takenAt, lowCause: 'late_meal' }],
  };
  await openApp(page, { user: await createMember({}, records), route: '/vitals' });
  await page.getByText('The meter showed LO once').waitFor();
  await navigateTo(page, '/glucose/new');
  await page.getByRole('button', { name: 'My meter says HI' }).click();
  await page.getByRole('button', { name: 'Save HI' }).click();
  await page.getByText('Reading saved').waitFor();
  await captureScreen(page, 'glucose/meter-hi-saved');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('The meter showed LO once and HI once').waitFor();
  await captureScreen(page, 'glucose/history-off-scale');
  await page.getByRole('button', { name: /^LO, Very low/ }).click();
  await captureScreen(page, 'glucose/edit-off-scale');
});

test('feedback in mmol/L', async ({ page }) => {
  await openApp(page, { user: await createMember({ glucoseUnit: 'mmol' }) });
  for (const [name, valueText] of [
    ['in-range', '6.2'],
    ['very-high', '17.5'],
    ['high', '10.4'],
  ]) {
    await page.getByRole('tab', { name: 'Today' }).waitFor();
    await navigateTo(page, '/glucose/new');
    await submitReading(page, valueText, 'After meal');
    await page.getByRole('button', { name: 'Done' }).waitFor();
    await captureScreen(page, `glucose/${name}`);
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await captureScreen(page, 'glucose/today');
});

test('glucose history', async ({ page }) => {
  await openApp(page, {
    user: await createMember({}, { glucose: createHistory(90) }),
    route: '/vitals',
  });
  await page.getByRole('img', { name: /Glucose chart/ }).click();
  await captureScreen(page, 'glucose/history-7-days');
  await page.getByRole('tab', { name: '90 days' }).click();
  await captureScreen(page, 'glucose/history-90-days');
  await page.getByRole('button', { name: 'See patterns' }).click();
  await captureScreen(page, 'glucose/patterns');
  await page.getByRole('button', { name: 'Close' }).click();
  await page
    .getByRole('button', { name: /^112 mg/ })
    .first()
    .click();
  await captureScreen(page, 'glucose/edit');
});

test('glucose history with two readings and with none', async ({ page }) => {
  const glucose = [createReadingInput(112, 60), createReadingInput(158, 1500, 'after_meal')];
  await openApp(page, { user: await createMember({}, { glucose }), route: '/vitals' });
  await page.getByRole('img', { name: /Glucose chart/ }).waitFor();
  await captureScreen(page, 'glucose/history-2-readings');
  for (const name of [/^112 mg/, /^158 mg/]) {
    await page.getByRole('button', { name }).click();
    await page.getByRole('button', { name: 'Delete reading' }).click();
  }
  await page.getByText('No readings yet').waitFor();
  await captureScreen(page, 'glucose/history-empty');
});
