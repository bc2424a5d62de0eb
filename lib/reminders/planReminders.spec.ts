import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  createUnscheduledLog,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { createReminderInput, listPendingReminders } from '../../test/reminderFactories';
import { createSkippedLog } from '../medications/doseLogs';
import { stopMedication } from '../medications/scheduleEdits';
import { planReminders } from './planReminders';

const metformin = createTestMedication();
const [todayDose] = listOccurrencesOn(metformin, '2027-01-12');
const listTimesForDose = (reminders, key) =>
  reminders
    .filter(({ doseKeys }) => doseKeys?.includes(key))
    .map(({ deliverAt }) => deliverAt.slice(11, 16));

describe('dose reminders', () => {
  it('plans a reminder and one follow-up for a dose', () => {
    expect(
      listTimesForDose(listPendingReminders({ medications: [metformin] }), todayDose.key),
    ).toEqual(['08:00', '08:30']);
  });

  it('groups doses that share a time', () => {
    const [reminder] = listPendingReminders({
      medications: [metformin, createTestInsulin({ times: ['08:00'] })],
    });
    expect(reminder.doseKeys).toEqual([todayDose.key, 'glargine:2027-01-12:08:00']);
  });

  it.each([
    ['taken', createScheduledLog(todayDose)],
    ['skipped', createSkippedLog(todayDose, 'UTC')],
  ])('plans nothing for a %s dose', (_, log) => {
    expect(
      listTimesForDose(
        listPendingReminders({ medications: [metformin], doseLogs: [log] }),
        todayDose.key,
      ),
    ).toEqual([]);
  });

  it('plans no follow-up once the medication is stopped', () => {
    const now = new Date('2027-01-12T08:10:00Z');
    expect(listPendingReminders({ medications: [stopMedication(metformin, now)], now })).toEqual(
      [],
    );
  });

  it('replaces the follow-up with a snooze', () => {
    const reminders = listPendingReminders({
      medications: [metformin],
      now: new Date('2027-01-12T08:05:00Z'),
      snoozes: { [todayDose.key]: '2027-01-12T08:20:00.000Z' },
    });
    expect(listTimesForDose(reminders, todayDose.key)).toEqual(['08:20']);
  });

  it('reminds a weekly drug once a week', () => {
    const reminders = listPendingReminders({
      medications: [createTestMedication({ name: 'Ozempic', weekdays: [3] })],
    });
    expect(
      reminders
        .filter(({ id }) => id.startsWith('dose:'))
        .map(({ deliverAt }) => deliverAt.slice(0, 10)),
    ).toEqual(['2027-01-13', '2027-01-20', '2027-01-27', '2027-02-03', '2027-02-10']);
  });

  it("still reminds on Tuesday after Monday's 23:00 dose is taken at 00:20", () => {
    const medication = createTestMedication({ times: ['23:00'] });
    const log = createScheduledLog(
      listOccurrencesOn(medication, '2027-01-11')[0],
      '2027-01-12T00:20:00Z',
    );
    const [reminder] = listPendingReminders({ medications: [medication], doseLogs: [log] });
    expect(reminder).toMatchObject({
      deliverAt: '2027-01-12T23:00:00.000Z',
      body: 'You have 1 item on your schedule. Tap to mark.',
    });
  });

  it.each([
    ['02:30', '2027-03-14', '07:00'],
    ['01:30', '2027-11-07', '05:30'],
  ])('reminds once for %s on the daylight-saving day %s', (time, date, expectedTime) => {
    const medication = createTestMedication({ times: [time], timeZone: 'America/New_York' });
    const reminders = listPendingReminders({
      medications: [medication],
      now: new Date(date),
    }).filter(({ id }) => id.startsWith('dose:'));
    expect(listTimesForDose(reminders, `metformin:${date}:${time}`)).toEqual([expectedTime]);
  });

  it('keeps home time on a phone in another zone', () => {
    const [reminder] = listPendingReminders({
      medications: [createTestInsulin({ timeZone: 'America/New_York' })],
      timeZone: 'Europe/London',
    });
    expect(reminder.deliverAt).toBe('2027-01-13T02:00:00.000Z');
  });

  it('plans none when dose reminders are off', () => {
    expect(
      listPendingReminders({ medications: [metformin], settings: { doseRemindersEnabled: false } }),
    ).toEqual([]);
  });
});

describe('within half an interval of a taken dose', () => {
  const reminders = listPendingReminders({
    medications: [metformin],
    doseLogs: [createUnscheduledLog(metformin, '2027-01-12T05:30:00Z')],
  });

  it('names the last dose instead of prompting', () => {
    expect(reminders[0].body).toBe('Last taken at 5:30\u00A0am. Open Steadyleaf and check first.');
  });

  it('plans no follow-up', () => {
    expect(listTimesForDose(reminders, todayDose.key)).toEqual(['08:00']);
  });
});

describe('privacy', () => {
  const overrides = { medications: [metformin], recheckAt: new Date('2027-01-12T06:15:00Z') };

  it('shows no drug, reading or tip text by default', () => {
    const reminders = listPendingReminders({
      ...overrides,
      settings: { tipRemindersEnabled: true },
    });
    expect(reminders.map(({ title, body }) => title + body).join()).not.toMatch(
      /metformin|500|\blow\b|sugar|Tip for/i,
    );
  });

  it('names the drug when details are on', () => {
    const reminders = listPendingReminders({
      medications: [metformin],
      settings: { notificationDetailsEnabled: true },
    });
    expect(reminders[0].body).toBe('Metformin 500\u00a0mg is on your schedule. Tap to mark.');
  });
});

describe('daily tip', () => {
  it('is planned once a day at the chosen local time', () => {
    const reminders = listPendingReminders({
      timeZone: 'Asia/Singapore',
      settings: { tipRemindersEnabled: true, notificationDetailsEnabled: true },
    });
    expect(reminders.slice(0, 2).map(({ deliverAt, body }) => [deliverAt, body])).toEqual([
      ['2027-01-13T01:00:00.000Z', 'Tip for 2027-01-13'],
      ['2027-01-14T01:00:00.000Z', 'Tip for 2027-01-14'],
    ]);
  });
});

describe('four daily reminders and a low reading', () => {
  const reminders = listPendingReminders({
    medications: [createTestMedication({ times: ['07:00', '12:00', '18:00', '22:00'] })],
    recheckAt: new Date('2027-01-12T06:15:00Z'),
    settings: { tipRemindersEnabled: true },
  });

  it('stays under the iOS limit', () => {
    expect(reminders).toHaveLength(62);
  });

  it('includes the recheck', () => {
    expect(reminders).toContainEqual(
      expect.objectContaining({ id: 'recheck', deliverAt: '2027-01-12T06:15:00.000Z' }),
    );
  });

  it('keeps follow-ups for three days only', () => {
    expect(reminders.filter(({ id }) => id.startsWith('follow-up:')).at(-1).deliverAt).toMatch(
      /^2027-01-14/,
    );
  });

  it('omits no dose reminder before the request to open the app', () => {
    // Four a day from 12 to 22 January, and the first of 23 January.
    expect(reminders.filter(({ id }) => id.startsWith('dose:'))).toHaveLength(45);
  });

  it('ends with a request to open the app at the first omitted dose', () => {
    expect(reminders.at(-1)).toMatchObject({
      title: 'Open Steadyleaf',
      deliverAt: '2027-01-23T12:00:00.000Z',
    });
  });
});

it('plans the recheck although every toggle is off', () => {
  const input = createReminderInput({
    recheckAt: new Date('2027-01-12T06:15:00Z'),
    settings: { doseRemindersEnabled: false },
  });
  expect(planReminders(input).map(({ id }) => id)).toEqual(['recheck']);
});
