import { parse } from 'papaparse';

import { listReports } from '../lib/api/generated';
import { buildReportHtml } from '../lib/reports/buildReportHtml';
import { A4_PAPER, LETTER_PAPER } from '../lib/reports/formatReport';
import { summarizeReport, type ReportRecords } from '../lib/reports/summarizeReport';
import type { PaperSize } from '../lib/services/DocumentExporter';
import { addLocalDays, getTrailingRange } from '../lib/time/localDate';
import { getLocalDate } from '../lib/time/timeZone';
import { createProfile, TEST_NOW, TEST_TIME_ZONE } from '../test/createProfile';
import { createDenseHistory } from '../test/reportFactories';

import { createMember, expect, openApp, test } from './support/fixtures';
import { printPages, receiveSharedFile } from './support/reports';

/** The pixels to a point at which WebKit prints. Chromium's pages hold more. */
const WEBKIT_PIXELS_PER_POINT = 1.25;

function buildHtml(records: ReportRecords, paperSize: PaperSize, memberName = 'Mei Lin') {
  const scope = {
    profile: createProfile({ glucoseUnit: 'mmol' }),
    range: getTrailingRange('2027-01-12', 90),
    now: new Date(TEST_NOW),
    timeZone: TEST_TIME_ZONE,
  };
  return buildReportHtml(summarizeReport(records, scope), {
    memberName,
    questions: '',
    paperSize,
    isHistoryIncomplete: false,
  });
}

function createHistoryWithNotes(getNote: (index: number) => string) {
  const history = createDenseHistory(90);
  return {
    ...history,
    glucose: history.glucose.map((reading, index) => ({ ...reading, note: getNote(index) })),
  };
}

test('check 11: 30 days of data make a PDF that reaches the share sheet', async ({
  page,
  context,
}) => {
  const yesterday = addLocalDays(getLocalDate(new Date(), TEST_TIME_ZONE), -1);
  const user = await createMember({ displayName: 'Mei Lin' }, createDenseHistory(30, yesterday));
  await openApp(page, { user, route: '/reports' });
  await page.getByLabel('Questions for your doctor').fill('Is <b>7</b> too high?');
  await expect(page.getByText(/does not have all your older entries/)).toBeHidden();

  const { fileName, content } = await receiveSharedFile(page, 'Create and share PDF');

  const { pageTexts } = await printPages(await context.newPage(), content, A4_PAPER);
  expect(fileName).toMatch(/^Steadyleaf-report-Mei-Lin-[\d-]+-to-[\d-]+\.pdf/);
  expect(pageTexts[0]).toContain('116 readings on 29 days');
  expect(pageTexts[0]).toContain('Is <b>7</b> too high?');
  await expect
    .poll(async () => (await listReports({ client: user.api })).data.results)
    .toHaveLength(1);
});

for (const [paperName, paperSize] of Object.entries({ A4: A4_PAPER, Letter: LETTER_PAPER })) {
  test(`every reading prints once on ${paperName}`, async ({ page }) => {
    const records = createHistoryWithNotes((index) => `R${index}R`);

    const { pageTexts } = await printPages(page, buildHtml(records, paperSize), paperSize);

    expect(pageTexts.join().match(/R\d+R/g)).toEqual(records.glucose.map(({ note }) => note));
  });

  test(`every ${paperName} page starts with the name and its true page number`, async ({
    page,
  }) => {
    const { pageTexts } = await printPages(
      page,
      buildHtml(createDenseHistory(90), paperSize),
      paperSize,
    );

    expect(pageTexts.map((text) => text.match(/^\s*Mei Lin .* (Page \d+ of \d+)/)?.[1])).toEqual(
      pageTexts.map((_, index) => `Page ${index + 1} of ${pageTexts.length}`),
    );
  });
}

test('pages with long notes stay within the height that WebKit prints', async ({ page }) => {
  const notes = [
    'W'.repeat(500),
    '餐'.repeat(500),
    'Shaky after a LONG walk, so I had juice. '.repeat(12),
    'சாப்பாடு '.repeat(50),
    '',
    '',
    '',
  ];
  const records = createHistoryWithNotes((index) => notes[index % notes.length]);

  const { pageHeightsPx } = await printPages(
    page,
    buildHtml(records, LETTER_PAPER, 'W'.repeat(80)),
    LETTER_PAPER,
  );

  expect(Math.max(...pageHeightsPx)).toBeLessThan(LETTER_PAPER.height * WEBKIT_PIXELS_PER_POINT);
});

test('the CSV export holds records from years ago', async ({ page }) => {
  const glucose = [
    { valueMgdl: 126, context: 'fasting', takenAt: '2022-03-01T00:00:00.000Z', note: '=1+1' },
  ];
  await openApp(page, { user: await createMember({}, { glucose }), route: '/reports/export' });
  await expect(page.getByText('What is in the file')).toBeVisible();
  await expect(page.getByText(/does not have all your older entries/)).toBeHidden();

  const { content } = await receiveSharedFile(page, 'Export as CSV');

  expect(parse(content, { header: true }).data).toMatchObject([
    {
      recordType: 'glucose',
      localDate: '2022-03-01',
      localTime: '08:00',
      value: '126',
      note: "'=1+1",
    },
    { recordType: 'profile' },
  ]);
  await expect(page.getByText(/Coach messages are left out/)).toBeHidden();
});
