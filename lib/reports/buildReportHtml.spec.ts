import { createProfile, TEST_NOW, TEST_TIME_ZONE } from '../../test/createProfile';
import { createGlucoseReading, createOffScaleReading } from '../../test/glucoseFactories';
import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { createLog } from '../../test/nutritionFactories';
import { createDenseHistory, NO_REPORT_RECORDS } from '../../test/reportFactories';
import { createVital } from '../../test/vitalFactories';
import type { Profile } from '../api/generated';
import {
  archiveMedication,
  editMedication,
  moveScheduleToZone,
} from '../medications/scheduleEdits';
import { getTrailingRange } from '../time/localDate';
import { buildReportHtml, type ReportOptions } from './buildReportHtml';
import { LETTER_PAPER } from './formatReport';
import { summarizeReport, type ReportRecords } from './summarizeReport';

const DAY_MINUTES = 24 * 60;

function buildHtml(
  records: Partial<ReportRecords>,
  profile: Partial<Profile> = {},
  options: Partial<ReportOptions> = {},
) {
  const summary = summarizeReport(
    { ...NO_REPORT_RECORDS, ...records },
    {
      profile: createProfile(profile),
      range: getTrailingRange('2027-01-12', 90),
      now: new Date(TEST_NOW),
      timeZone: TEST_TIME_ZONE,
    },
  );
  return buildReportHtml(summary, {
    memberName: 'Mei Lin',
    questions: '',
    paperSize: LETTER_PAPER,
    isHistoryIncomplete: false,
    ...options,
  });
}

/** Returns each page's text, with one line for each row. */
function buildPages(...parameters: Parameters<typeof buildHtml>) {
  return buildHtml(...parameters)
    .split('<section class="page">')
    .slice(1)
    .map((page) =>
      page
        .replace(/<div class="row/g, '\n$&')
        .replace(/<[^>]+>/g, ' ')
        .replace(/[^\S\n]+/g, ' '),
    );
}

describe('page one', () => {
  it('says that an empty range has no entries', () => {
    expect(buildPages({})).toEqual([expect.stringContaining('Nothing was logged in these dates.')]);
  });

  it('separates the means of each context', () => {
    const glucose = [
      ...[100, 110, 120].map((value, index) => createGlucoseReading(value, -index)),
      ...[200, 220].map((value, index) =>
        createGlucoseReading(value, -10 - index, { context: 'after_meal' }),
      ),
    ];

    expect(buildPages({ glucose })[0]).toMatch(
      /Fasting 3 110 100–120 .*\n After meal 2 210 200–220/,
    );
  });

  it('lists consecutive lows as one episode with the lowest value and the start time', () => {
    const glucose = [createGlucoseReading(64, -30), createGlucoseReading(51, -15)];

    expect(buildPages({ glucose })[0]).toMatch(/1 low episode .*\n 51 12 Jan, 9:30 am/);
  });

  it('lists episodes beyond the fifteenth under a later heading', () => {
    const glucose = Array.from({ length: 16 }, (_, index) =>
      createGlucoseReading(60, -index * DAY_MINUTES),
    );

    expect(buildPages({ glucose }).join()).toMatch(/Earlier low episodes \n 60 28 Dec, 10:00 am/);
  });

  it('omits SD and CV under 30 readings', () => {
    expect(buildPages({ glucose: [createGlucoseReading(100)] })[0]).toContain(
      'SD and CV need 30 readings',
    );
  });

  it('shows an HbA1c that is older than the range', () => {
    expect(buildPages({ vitals: [createVital('hba1c', 7.2, 200)] })[0]).toContain(
      '7.2% 26 Jun 2026 (before these dates)',
    );
  });

  it('shows the weight against the goal', () => {
    expect(buildPages({ vitals: [createVital('weight', 96.5)] })[0]).toContain(
      'goal 93.0 kg (50% of the way)',
    );
  });

  it('shows no weight-loss goal in pregnancy', () => {
    const [page] = buildPages(
      { vitals: [createVital('weight', 96.5)] },
      { maternityStatus: 'pregnant' },
    );

    expect(page).toContain('no weight-loss goal');
  });

  it('lists the change and stop dates of a deleted medication', () => {
    const insulin = createTestInsulin();
    const edited = editMedication(
      insulin,
      { ...insulin, doseAmount: 12 },
      { now: new Date('2027-01-04T09:00:00Z'), doseLogs: [] },
    );
    const medications = [archiveMedication(edited, new Date('2027-01-06T09:00:00Z'))];

    expect(buildPages({ medications })[0]).toMatch(
      /4 Jan 2027 Changed from 10 units to 12 units \n 6 Jan 2027 Stopped/,
    );
  });

  it('shows adherence with its counts', () => {
    const medication = createTestMedication({ addedAt: '2027-01-10T00:00:00Z' });
    const doseLogs = listOccurrencesOn(medication, '2027-01-10').map((dose) =>
      createScheduledLog(dose),
    );

    expect(buildPages({ medications: [medication], doseLogs })[0]).toContain(
      '50%: 1 of 2, 0 skipped, 1 missed',
    );
  });

  it('holds the whole summary of a dense 90 days on Letter paper', () => {
    const [page] = buildPages(
      createDenseHistory(90),
      {},
      { questions: 'First question?\nSecond question?' },
    );

    expect(page).toMatch(/Second question\?[^]*low episodes[^]*Blood pressure[^]*Metformin/);
  });

  it('warns when the history is incomplete', () => {
    expect(buildPages({}, {}, { isHistoryIncomplete: true })[0]).toContain('may be incomplete');
  });

  it("converts every figure to the member's units", () => {
    const records = {
      glucose: [createGlucoseReading(126)],
      vitals: [createVital('weight', 96.5), createVital('hba1c', 6.5)],
    };

    const [page] = buildPages(records, {
      glucoseUnit: 'mmol',
      weightUnit: 'lb',
      hba1cUnit: 'mmolmol',
    });

    expect(page).toMatch(/7\.0 mean, mmol\/L[^]*48 mmol\/mol[^]*212\.7 lb/);
    expect(page).not.toMatch(/mg\/dL|kg|126/);
  });
});

describe('logbook', () => {
  it('puts a reading, a meal and a dose of the same hour on one row', () => {
    const insulin = createTestInsulin({ times: ['09:15'], timeZone: TEST_TIME_ZONE });
    const records = {
      glucose: [createGlucoseReading(110, -60)],
      foodLogs: [
        createLog({
          meal: 'breakfast',
          servings: 2,
          carbsG: 20,
          loggedAt: '2027-01-12T01:20:00.000Z',
        }),
      ],
      doseLogs: listOccurrencesOn(insulin, '2027-01-12').map((dose) => createScheduledLog(dose)),
    };

    expect(buildPages(records)[1]).toContain(
      '9:00 am 110 Fasting 9:20 am 40 Breakfast 9:15 am 10 Insulin glargine',
    );
  });

  it('puts entries that are hours apart on separate rows in time order', () => {
    const records = {
      glucose: [createGlucoseReading(110)],
      foodLogs: [createLog({ loggedAt: '2027-01-11T22:00:00.000Z' })],
    };

    expect(buildPages(records)[1]).toContain('6:00 am 68 Lunch \n 10:00 am 110 Fasting');
  });

  it('names the date of a dose taken after midnight', () => {
    const [dose] = listOccurrencesOn(createTestInsulin({ times: ['23:00'] }), '2027-01-04');
    const doseLogs = [createScheduledLog(dose, '2027-01-05T00:20:00Z')];

    expect(buildPages({ doseLogs })[1]).toMatch(
      /Monday 4 Jan 2027.*\n 12:20 am 10 Insulin glargine \(taken on 5 Jan\)/,
    );
  });

  it('totals sugar for a low apart from meals', () => {
    const foodLogs = [createLog(), createLog({ carbsG: 15, isLowTreatment: true })];

    expect(buildPages({ foodLogs })[1]).toContain('68 g + 15 g for lows');
  });

  it('excludes a reading from the day before the range', () => {
    const glucose = [
      createGlucoseReading(111, -89 * DAY_MINUTES),
      createGlucoseReading(222, -90 * DAY_MINUTES),
    ];

    expect(buildPages({ glucose })[1].match(/\d+ Fasting/g)).toEqual(['111 Fasting']);
  });

  it('starts every page with the name and the page number', () => {
    const pages = buildPages(createDenseHistory(90));

    expect(
      pages.map(
        (page) =>
          page
            .trim()
            .split('\n')[0]
            .match(/^Mei Lin .* (Page \d+ of \d+)/)?.[1],
      ),
    ).toEqual(pages.map((_, index) => `Page ${index + 1} of ${pages.length}`));
  });
});

it('escapes markup in every text that a member types', () => {
  const text = '<img src=x>';
  const insulin = createTestInsulin({ name: text });
  const records = {
    glucose: [createGlucoseReading(110, 0, { note: text })],
    medications: [insulin],
    doseLogs: listOccurrencesOn(insulin, '2027-01-04').map((dose) => createScheduledLog(dose)),
  };

  expect(buildHtml(records, {}, { memberName: text, questions: text })).not.toContain('<img');
});

describe('with LO and HI', () => {
  const offScaleReadings = [
    createOffScaleReading('lo', -60),
    createOffScaleReading('hi', -DAY_MINUTES),
  ];
  const glucose = [createGlucoseReading(50, -45), createGlucoseReading(110, -30)];

  it('gives LO as the lowest value of its episode', () => {
    expect(buildPages({ glucose, offScaleReadings })[0]).toContain('LO 12 Jan, 9:00 am');
  });

  it('leaves them out of the mean', () => {
    expect(buildPages({ glucose, offScaleReadings })[0]).toContain('80 mean, mg/dL');
  });

  it('lists them in the logbook', () => {
    expect(buildPages({ glucose, offScaleReadings })[1]).toMatch(
      /HI Too high to read[^]*LO Too low to read/,
    );
  });

  it('reports them when no reading has a value', () => {
    expect(buildPages({ offScaleReadings })[0]).toContain('The meter showed LO once and HI once');
  });
});

it('repeats the column labels on every page of the logbook', () => {
  const [, ...logbookPages] = buildPages(createDenseHistory(90));

  expect(logbookPages.length).toBeGreaterThan(1);
  expect(logbookPages.filter((text) => !text.includes('Glucose, mg/dL'))).toEqual([]);
});

describe('without a meter', () => {
  const { vitals, foodLogs } = createDenseHistory(14);

  it('has no glucose or insulin part', () => {
    const text = buildPages({ vitals, foodLogs }, { hasMeter: false }).join();

    expect(text).not.toMatch(/Glucose|Insulin/);
  });

  it('plots the weigh-ins', () => {
    expect(buildHtml({ vitals }, { hasMeter: false })).toContain('Every weigh-in by date, in kg.');
  });
});

it.each([
  ['insulin', createTestInsulin(), true],
  ['a tablet', createTestMedication(), false],
])('lists a move to another time zone for insulin only: %s', (_name, medication, isListed) => {
  const editContext = { now: new Date('2027-01-11T04:00:00Z'), doseLogs: [] };
  const moved = moveScheduleToZone(medication, 'Asia/Tokyo', editContext);

  expect(buildPages({ medications: [moved] })[0].includes('Moved to Tokyo time')).toBe(isListed);
});
