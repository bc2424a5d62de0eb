import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  createUnscheduledLog,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { listTodayDoseItems } from './doseHistory';
import { editMedication, stopMedication } from './scheduleEdits';

function listTodayStatuses(medication, instant, doseLogs = []) {
  return listTodayDoseItems([medication], doseLogs, new Date(instant), 'UTC').map(
    ({ status }) => status,
  );
}

describe('a medication stopped at 08:30', () => {
  const stopped = stopMedication(createTestMedication(), new Date('2027-01-12T08:30:00Z'));

  it('does not prompt for its 08:00 dose', () => {
    expect(listTodayStatuses(stopped, '2027-01-12T08:31:00Z')).toEqual([]);
  });

  it('keeps its taken 08:00 dose', () => {
    const log = createScheduledLog(listOccurrencesOn(stopped, '2027-01-12')[0]);
    expect(listTodayStatuses(stopped, '2027-01-12T08:31:00Z', [log])).toEqual(['taken']);
  });
});

describe('a weekly dose missed on Monday at 08:00', () => {
  const weekly = createTestMedication({ name: 'Ozempic', kind: 'other', weekdays: [1] });

  it.each([
    ['2027-01-12T09:00:00Z', ['missed']],
    ['2027-01-14T07:59:00Z', ['missed']],
    ['2027-01-14T08:00:00Z', []],
  ])('at %s is listed as %j', (instant, expectedStatuses) => {
    expect(listTodayStatuses(weekly, instant)).toEqual(expectedStatuses);
  });

  it('is not listed after an unscheduled dose in its place', () => {
    const log = createUnscheduledLog(weekly, '2027-01-10T20:00:00Z');
    expect(listTodayStatuses(weekly, '2027-01-12T09:00:00Z', [log])).toEqual([]);
  });

  it('is not listed beside the dose of a new weekday', () => {
    const context = { now: new Date('2027-01-12T07:00:00Z'), doseLogs: [] };
    const edited = editMedication(weekly, { ...weekly, weekdays: [2] }, context);
    expect(listTodayStatuses(edited, '2027-01-12T09:00:00Z')).toEqual(['due']);
  });
});

it.each([
  ['2027-01-12T08:59:00Z', ['missed', 'upcoming']],
  ['2027-01-12T09:00:00Z', ['upcoming']],
])('at %s, lists an unmarked 21:00 basal insulin as %j', (instant, expectedStatuses) => {
  expect(listTodayStatuses(createTestInsulin(), instant)).toEqual(expectedStatuses);
});
