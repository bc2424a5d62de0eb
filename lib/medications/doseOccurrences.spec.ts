import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  createUnscheduledLog,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { calculateAdherence } from './adherence';
import { listDoseItems, listTodayDoseItems, sumInsulinByDate } from './doseHistory';
import { createSkippedLog } from './doseLogs';
import { getDoseStatus, listDoseOccurrences } from './doseOccurrences';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

describe('getDoseStatus', () => {
  it.each([
    ['07:59:59', 'upcoming'],
    ['08:00:00', 'due'],
    ['09:59:59', 'due'],
    ['10:00:00', 'missed'],
    ['10:05:00', 'missed'],
  ])('check 7: at %s an unmarked 08:00 dose is %s', (time, expectedStatus) => {
    const now = new Date(`2027-01-12T${time}Z`);
    expect(getDoseStatus(Date.parse('2027-01-12T08:00:00Z'), undefined, now)).toBe(expectedStatus);
  });
});

describe('listDoseOccurrences', () => {
  it.each([
    ['02:30', '2027-03-14', '2027-03-14T07:00:00Z'],
    ['01:30', '2027-11-07', '2027-11-07T05:30:00Z'],
  ])('yields one %s dose on the daylight-saving day %s', (time, date, expectedInstant) => {
    const medication = createTestMedication({ times: [time], timeZone: 'America/New_York' });
    expect(listOccurrencesOn(medication, date).map((dose) => dose.scheduledAtMs)).toEqual([
      Date.parse(expectedInstant),
    ]);
  });

  it('yields a weekly dose on its weekday only', () => {
    const occurrences = listDoseOccurrences([createTestMedication({ weekdays: [1] })], JANUARY);
    expect(occurrences.map(({ date }) => date)).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-01-18',
      '2027-01-25',
    ]);
  });

  it('yields nothing for an as-needed medication', () => {
    expect(listDoseOccurrences([createTestMedication({ times: [] })], JANUARY)).toEqual([]);
  });

  it('yields no dose before the medication was added', () => {
    const medication = createTestMedication({
      times: ['08:00', '20:00'],
      addedAt: '2027-01-12T10:00:00Z',
    });
    expect(listDoseOccurrences([medication], JANUARY)[0].key).toBe('metformin:2027-01-12:20:00');
  });
});

describe('a 23:00 dose after midnight', () => {
  const medication = createTestMedication({ times: ['23:00'] });
  const now = new Date('2027-01-12T00:20:00Z');

  it('is still due on the Today list', () => {
    const items = listTodayDoseItems([medication], [], now, 'UTC');
    expect(items.map(({ date, status }) => [date, status])).toEqual([
      ['2027-01-11', 'due'],
      ['2027-01-12', 'upcoming'],
    ]);
  });

  it('is logged on its schedule date with the real time', () => {
    const log = createScheduledLog(
      listOccurrencesOn(medication, '2027-01-11')[0],
      now.toISOString(),
    );
    expect(log).toMatchObject({
      id: 'metformin:2027-01-11:23:00',
      localDate: '2027-01-11',
      takenAt: now.toISOString(),
    });
  });
});

describe('listDoseItems', () => {
  it('keeps a log whose medication no longer exists', () => {
    const log = createScheduledLog(listOccurrencesOn(createTestInsulin(), '2027-01-02')[0]);
    expect(listDoseItems([], [log], JANUARY, new Date('2027-01-12'))).toMatchObject([
      { status: 'taken', log },
    ]);
  });
});

describe('calculateAdherence', () => {
  const medication = createTestMedication();
  const occurrences = listDoseOccurrences([medication], JANUARY);

  it('divides taken by taken, skipped and missed', () => {
    const logs = [
      createScheduledLog(occurrences[0]),
      createScheduledLog(occurrences[1]),
      createSkippedLog(occurrences[2], 'UTC'),
    ];
    expect(
      calculateAdherence([medication], logs, JANUARY, new Date('2027-01-05T09:59:00Z')),
    ).toEqual({ takenCount: 2, skippedCount: 1, missedCount: 1, totalCount: 4, percent: 50 });
  });

  it('ignores unscheduled doses', () => {
    const logs = [createUnscheduledLog(medication, '2027-01-01T15:00:00Z')];
    expect(
      calculateAdherence([medication], logs, JANUARY, new Date('2027-01-01T16:00:00Z')).percent,
    ).toBe(0);
  });

  it('has no percentage before the first dose is missed or marked', () => {
    expect(
      calculateAdherence([medication], [], JANUARY, new Date('2027-01-01T09:00:00Z')).percent,
    ).toBeNull();
  });

  it('does not round up to 100 when a dose was missed', () => {
    const year = { startDate: '2027-01-01', endDate: '2027-12-31' };
    const logs = listDoseOccurrences([medication], year)
      .slice(1)
      .map((occurrence) => createScheduledLog(occurrence));
    expect(calculateAdherence([medication], logs, year, new Date('2028-01-02')).percent).toBe(99);
  });
});

describe('sumInsulinByDate', () => {
  it('totals basal and mealtime units separately', () => {
    const bolus = createTestInsulin({ id: 'aspart', name: 'NovoRapid', kind: 'insulin_bolus' });
    const logs = [
      createUnscheduledLog(bolus, '2027-01-02T08:00:00Z', 4.1),
      createUnscheduledLog(bolus, '2027-01-02T13:00:00Z', 4.3),
      createUnscheduledLog(createTestInsulin(), '2027-01-02T21:00:00Z', 10),
      createUnscheduledLog(createTestMedication(), '2027-01-02T08:00:00Z'),
    ];
    expect(sumInsulinByDate(logs).get('2027-01-02')).toEqual({
      basalUnits: 10,
      mealtimeUnits: 8.4,
      premixedUnits: 0,
    });
  });
});
