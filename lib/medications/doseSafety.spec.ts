import {
  createTestInsulin,
  createTestMedication,
  createUnscheduledLog,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { HOUR_MS } from '../time/localDate';
import {
  findNearbyOccurrence,
  findRecentDose,
  getDosingIntervalMs,
  listDoseWarnings,
} from './doseSafety';
import { indexTakenDoses } from './takenDoses';

describe('getDosingIntervalMs', () => {
  it.each([
    [{ times: ['08:00'] }, 24],
    [{ times: ['08:00', '18:00'] }, 14],
    [{ times: ['08:00'], weekdays: [2] }, 168],
    [{ times: ['08:00'], weekdays: [2, 5] }, 96],
  ])('measures back from the first Tuesday dose of %j', (overrides, expectedHours) => {
    const medication = createTestMedication(overrides);
    expect(getDosingIntervalMs(listOccurrencesOn(medication, '2027-01-12')[0], [medication])).toBe(
      expectedHours * HOUR_MS,
    );
  });

  it('counts the morning entry of a split regimen', () => {
    const evening = createTestMedication({ id: 'evening', times: ['18:00'] });
    expect(
      getDosingIntervalMs(listOccurrencesOn(evening, '2027-01-12')[0], [
        createTestMedication(),
        evening,
      ]),
    ).toBe(10 * HOUR_MS);
  });
});

describe('findRecentDose', () => {
  const insulin = createTestInsulin();
  const [occurrence] = listOccurrencesOn(insulin, '2027-01-12');

  it.each([
    ['09:00', false],
    ['09:01', true],
  ])('for a 21:00 daily dose last taken at %s is %s', (time, expectedResult) => {
    const index = indexTakenDoses([createUnscheduledLog(insulin, `2027-01-12T${time}:00Z`)]);
    expect(
      findRecentDose(occurrence, occurrence.scheduledAtMs, index, [insulin]) !== undefined,
    ).toBe(expectedResult);
  });

  it('finds a dose logged before the kind was corrected', () => {
    const log = createUnscheduledLog(
      { ...insulin, kind: 'insulin_premixed' },
      '2027-01-12T20:00:00Z',
    );
    expect(
      findRecentDose(occurrence, occurrence.scheduledAtMs, indexTakenDoses([log]), [insulin])?.log,
    ).toBe(log);
  });

  it('finds a dose logged before the drug was re-added under a brand name', () => {
    const log = createUnscheduledLog(
      createTestInsulin({ id: 'deleted', name: 'Lantus' }),
      '2027-01-12T20:00:00Z',
    );
    expect(
      findRecentDose(occurrence, occurrence.scheduledAtMs, indexTakenDoses([log]), [insulin]).log,
    ).toBe(log);
  });
});

describe('listDoseWarnings', () => {
  const bolus = createTestInsulin({
    id: 'aspart',
    name: 'NovoRapid',
    kind: 'insulin_bolus',
    doseAmount: 6,
    times: [],
  });
  const listWarningTypes = (logs, time, amount, existingLog) =>
    listDoseWarnings(
      { medication: bolus, amount, takenAtMs: Date.parse(`2027-01-12T${time}:00Z`), existingLog },
      indexTakenDoses(logs),
      [bolus],
    ).map(({ type }) => type);
  const noonLog = createUnscheduledLog(bolus, '2027-01-12T12:00:00Z');

  it.each([
    ['13:59', ['recent_dose']],
    ['14:00', []],
    ['11:00', ['recent_dose']],
  ])('for mealtime insulin at %s after one at 12:00 is %j', (time, expectedTypes) => {
    expect(listWarningTypes([noonLog], time, 6)).toEqual(expectedTypes);
  });

  it.each([
    [11.5, []],
    [12, ['large_amount']],
  ])('for %d units against a usual 6 is %j', (amount, expectedTypes) => {
    expect(listWarningTypes([], '12:00', amount)).toEqual(expectedTypes);
  });

  it('takes the usual amount from the latest doses', () => {
    const logs = ['09', '10', '11'].map((day) =>
      createUnscheduledLog(bolus, `2027-01-${day}T12:00:00Z`, 3),
    );
    expect(listWarningTypes(logs, '12:00', 6)).toEqual(['large_amount']);
  });

  it('accepts a breakfast amount that is usual for breakfast', () => {
    const logs = ['09', '10', '11'].flatMap((day) =>
      [
        ['08', 14],
        ['13', 4],
        ['19', 4],
      ].map(([hour, amount]) =>
        createUnscheduledLog(bolus, `2027-01-${day}T${hour}:00:00Z`, amount),
      ),
    );
    expect(listWarningTypes(logs, '08:30', 14)).toEqual([]);
  });

  it('flags an unscheduled dose within half the interval of a daily insulin', () => {
    const basal = createTestInsulin();
    const index = indexTakenDoses([createUnscheduledLog(basal, '2027-01-11T21:00:00Z')]);
    const entry = { medication: basal, amount: 10, takenAtMs: Date.parse('2027-01-12T07:00:00Z') };
    expect(listDoseWarnings(entry, index, [basal])).toMatchObject([{ type: 'recent_dose' }]);
  });

  it('does not compare a corrected entry with itself', () => {
    expect(listWarningTypes([noonLog], '12:05', 6, noonLog)).toEqual([]);
  });

  it('does not count basal insulin as a mealtime duplicate', () => {
    expect(
      listWarningTypes(
        [createUnscheduledLog(createTestInsulin(), '2027-01-12T12:00:00Z')],
        '12:00',
        6,
      ),
    ).toEqual([]);
  });
});

describe('findNearbyOccurrence', () => {
  const medication = createTestMedication({ times: ['08:00', '20:00'] });
  const [morning, evening] = listOccurrencesOn(medication, '2027-01-12');

  it('returns the closest unmarked dose', () => {
    const entry = { medication, takenAtMs: Date.parse('2027-01-12T18:30:00Z') };
    expect(findNearbyOccurrence(entry, [morning, evening], [medication])).toBe(evening);
  });

  it('returns nothing half an interval away', () => {
    const entry = { medication, takenAtMs: Date.parse('2027-01-12T14:00:00Z') };
    expect(findNearbyOccurrence(entry, [evening], [medication])).toBeUndefined();
  });
});
