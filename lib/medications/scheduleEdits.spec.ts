import scheduleEditCases from '../../server/contracts/schedule_edit_cases.json';
import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { listDoseItems } from './doseHistory';
import { listDoseOccurrences } from './doseOccurrences';
import { listMedicationChanges, listMedicationsInUse } from './scheduleChanges';
import {
  ALL_WEEKDAYS,
  archiveMedication,
  editMedication,
  moveScheduleToZone,
  resumeMedication,
  stopMedication,
} from './scheduleEdits';
import { listOtherZoneMedications } from './travel';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const createContext = (instant, doseLogs = []) => ({ now: new Date(instant), doseLogs });
const listTimes = (medication, date) => listOccurrencesOn(medication, date).map(({ time }) => time);

describe('10 units on days 1-3, 12 from day 4, deleted on day 6', () => {
  const original = createTestInsulin();
  const logs = listDoseOccurrences([original], {
    startDate: '2027-01-01',
    endDate: '2027-01-03',
  }).map((occurrence) => createScheduledLog(occurrence));
  const edited = editMedication(
    original,
    { ...original, doseAmount: 12 },
    createContext('2027-01-04T12:00:00Z', logs),
  );
  const deleted = archiveMedication(edited, new Date('2027-01-06T12:00:00Z'));

  it('keeps the status and amount of every past day', () => {
    const items = listDoseItems([deleted], logs, JANUARY, new Date('2027-01-31'));
    expect(items.map(({ status, occurrence }) => [status, occurrence.schedule.doseAmount])).toEqual(
      [
        ['taken', 10],
        ['taken', 10],
        ['taken', 10],
        ['missed', 12],
        ['missed', 12],
      ],
    );
  });

  it('lists the change date and the stop date', () => {
    expect(listMedicationChanges(deleted).map(({ date, type }) => [date, type])).toEqual([
      ['2027-01-01', 'added'],
      ['2027-01-04', 'changed'],
      ['2027-01-06', 'stopped'],
    ]);
  });

  it.each([
    ['2027-01-05', 1],
    ['2027-01-07', 0],
  ])('in a report from %s counts %d times', (startDate, expectedCount) => {
    expect(listMedicationsInUse([deleted], { ...JANUARY, startDate })).toHaveLength(expectedCount);
  });
});

describe('editMedication', () => {
  const medication = createTestMedication({ times: ['08:00', '20:00'] });

  it('starts today when no dose of today is marked', () => {
    const edited = editMedication(
      medication,
      { ...medication, times: ['08:00', '21:00'] },
      createContext('2027-01-12T09:00:00Z'),
    );
    expect(listTimes(edited, '2027-01-12')).toEqual(['08:00', '21:00']);
  });

  it('starts tomorrow when a dose of today is marked', () => {
    const log = createScheduledLog(listOccurrencesOn(medication, '2027-01-12')[0]);
    const edited = editMedication(
      medication,
      { ...medication, times: ['10:00'] },
      createContext('2027-01-12T09:00:00Z', [log]),
    );
    expect([listTimes(edited, '2027-01-12'), listTimes(edited, '2027-01-13')]).toEqual([
      ['08:00', '20:00'],
      ['10:00'],
    ]);
  });

  it('adds no dose at a new time that has passed', () => {
    const edited = editMedication(
      medication,
      { ...medication, times: ['06:00', '20:00'] },
      createContext('2027-01-12T09:00:00Z'),
    );
    expect(listTimes(edited, '2027-01-12')).toEqual(['20:00']);
  });

  it('keeps the dose of today when it moves to a time that has just passed', () => {
    const edited = editMedication(
      medication,
      { ...medication, times: ['08:00', '19:00'] },
      createContext('2027-01-12T19:30:00Z'),
    );
    expect(listTimes(edited, '2027-01-12')).toEqual(['08:00', '19:00']);
  });

  it('adds no extra dose at a time that has just passed', () => {
    const edited = editMedication(
      medication,
      { ...medication, times: ['08:00', '13:00', '20:00'] },
      createContext('2027-01-12T13:30:00Z'),
    );
    expect(listTimes(edited, '2027-01-12')).toEqual(['08:00', '20:00']);
  });

  it('adds no schedule when only the name changes', () => {
    const edited = editMedication(
      medication,
      { ...medication, name: 'Glucophage' },
      createContext('2027-01-12T09:00:00Z'),
    );
    expect(edited).toEqual({ ...medication, name: 'Glucophage' });
  });
});

describe('stopping and restarting', () => {
  const stopped = stopMedication(
    createTestMedication({ times: ['08:00', '20:00'] }),
    new Date('2027-01-12T12:00:00Z'),
  );

  it('keeps the doses before the stop', () => {
    expect(listTimes(stopped, '2027-01-12')).toEqual(['08:00']);
  });

  it('has no doses between a stop and a restart', () => {
    const resumed = resumeMedication(stopped, new Date('2027-01-15T12:00:00Z'));
    const occurrences = listDoseOccurrences([resumed], {
      startDate: '2027-01-13',
      endDate: '2027-01-15',
    });
    expect(occurrences.map(({ key }) => key)).toEqual(['metformin:2027-01-15:20:00']);
  });

  it('stops at once although an edit is waiting for tomorrow', () => {
    const medication = createTestMedication({ times: ['08:00', '20:00'] });
    const log = createScheduledLog(listOccurrencesOn(medication, '2027-01-12')[0]);
    const edited = editMedication(
      medication,
      { ...medication, doseAmount: 850 },
      createContext('2027-01-12T09:00:00Z', [log]),
    );
    expect(
      listTimes(stopMedication(edited, new Date('2027-01-12T12:00:00Z')), '2027-01-12'),
    ).toEqual(['08:00']);
  });
});

describe('21:00 New York insulin on a phone in London', () => {
  const medication = createTestInsulin({ timeZone: 'America/New_York' });
  const listInstants = (moved) =>
    listDoseOccurrences([moved], { startDate: '2027-01-12', endDate: '2027-01-13' }).map(
      ({ scheduledAtMs }) => new Date(scheduledAtMs).toISOString(),
    );

  it('is listed for the time-zone question', () => {
    expect(
      listOtherZoneMedications([medication], new Date('2027-01-12T10:00:00Z'), 'Europe/London'),
    ).toEqual([medication]);
  });

  it('is not listed in a zone with the same clock', () => {
    expect(
      listOtherZoneMedications([medication], new Date('2027-01-12T10:00:00Z'), 'America/Toronto'),
    ).toEqual([]);
  });

  it('moves today when 21:00 is still ahead in London', () => {
    const moved = moveScheduleToZone(
      medication,
      'Europe/London',
      createContext('2027-01-12T10:00:00Z'),
    );
    expect(listInstants(moved)).toEqual(['2027-01-12T21:00:00.000Z', '2027-01-13T21:00:00.000Z']);
  });

  it('keeps tonight on home time when 21:00 has passed in London', () => {
    const moved = moveScheduleToZone(
      medication,
      'Europe/London',
      createContext('2027-01-12T23:30:00Z'),
    );
    expect(listInstants(moved)).toEqual(['2027-01-13T02:00:00.000Z', '2027-01-13T21:00:00.000Z']);
  });
});

it.each(scheduleEditCases)('selects the first day times of an edit: $case', (editCase) => {
  const { storedTimes, storedWeekdays = ALL_WEEKDAYS, editedAt, times } = editCase;
  const stored = createTestInsulin({
    timeZone: 'America/New_York',
    times: storedTimes,
    weekdays: storedWeekdays,
  });

  const edited = editMedication(
    stored,
    { ...stored, times, weekdays: ALL_WEEKDAYS },
    createContext(`2027-01-12T${editedAt}:00-05:00`),
  );

  expect(edited.firstDayTimes).toEqual(editCase.expectedFirstDayTimes);
});
