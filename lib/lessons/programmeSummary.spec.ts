import { getSummaryRange, summarizeProgramme, type SummaryRecords } from './programmeSummary';

const RANGE = { startDate: '2027-01-01', endDate: '2027-04-22' };

function summarizeRecords(records: Partial<Record<keyof SummaryRecords, object[]>>, range = RANGE) {
  const emptyRecords = { activities: [], foodLogs: [], glucose: [], vitals: [] };
  return summarizeProgramme({ ...emptyRecords, ...records } as SummaryRecords, range);
}

function createVital(type: string, localDate: string, value1: number) {
  return { type, localDate, value1, recordedAt: `${localDate}T08:00:00.000Z` };
}

function createReadings(count: number, localDate: string, valueMgdl: number) {
  return Array.from({ length: count }, () => ({ localDate, valueMgdl, context: 'fasting' }));
}

it.each([
  ['2026-12-31', '2027-01-01'],
  ['2027-02-01', '2027-02-01'],
  ['2030-01-01', '2027-04-22'],
])('ends the range for %s on %s', (today, expectedEndDate) => {
  expect(getSummaryRange(RANGE.startDate, today).endDate).toBe(expectedEndDate);
});

it('sums activity minutes by programme week', () => {
  const activities = [
    { localDate: '2027-01-01', minutes: 10 },
    { localDate: '2027-01-07', minutes: 20 },
    { localDate: '2027-01-08', minutes: 40 },
  ];

  const summary = summarizeRecords({ activities }, { ...RANGE, endDate: '2027-01-15' });

  expect(summary.weeklyActivityMinutes).toEqual([30, 40, 0]);
});

it('counts a day with several food logs once', () => {
  const foodLogs = [
    { localDate: '2027-01-02' },
    { localDate: '2027-01-02' },
    { localDate: '2027-01-03' },
  ];

  expect(summarizeRecords({ foodLogs }).foodDayCount).toBe(2);
});

it('takes the latest weight whatever the order of the records', () => {
  const vitals = [createVital('weight', '2027-03-01', 95), createVital('weight', '2027-02-01', 97)];

  expect(summarizeRecords({ vitals }).lastWeightKg).toBe(95);
});

it('reports no weight when only the start weight exists', () => {
  expect(
    summarizeRecords({ vitals: [createVital('weight', RANGE.startDate, 100)] }).lastWeightKg,
  ).toBeNull();
});

it('reports no HbA1c change from one result', () => {
  expect(summarizeRecords({ vitals: [createVital('hba1c', '2027-02-01', 7)] }).hba1c).toBeNull();
});

it('compares the first four weeks of readings with the last four', () => {
  const glucose = [
    ...createReadings(10, '2027-01-28', 150),
    ...createReadings(10, '2027-03-26', 110),
  ];

  expect(summarizeRecords({ glucose }).glucose?.comparison).toEqual({
    firstPercent: 0,
    lastPercent: 100,
  });
});

it('makes no comparison from nine readings', () => {
  const glucose = [
    ...createReadings(9, '2027-01-28', 150),
    ...createReadings(10, '2027-03-26', 110),
  ];

  expect(summarizeRecords({ glucose }).glucose?.comparison).toBeNull();
});

it('makes no comparison while the two periods overlap', () => {
  const glucose = createReadings(20, '2027-01-28', 110);

  expect(
    summarizeRecords({ glucose }, { ...RANGE, endDate: '2027-02-24' }).glucose?.comparison,
  ).toBeNull();
});

it.each([
  [1, false],
  [2, true],
])('flags %i recent very high readings: %s', (count, expected) => {
  const glucose = createReadings(count, '2027-04-01', 251);

  expect(summarizeRecords({ glucose }).glucose?.hasRecentVeryHighs).toBe(expected);
});
