import {
  createScheduledLog,
  createTestInsulin,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { createTakenLog } from './doseLogs';

const medication = createTestInsulin({ timeZone: 'Europe/London' });
const [occurrence] = listOccurrencesOn(medication, '2027-01-10');
const NEW_YORK_CONTEXT = { timeZone: 'America/New_York', createId: () => 'id' };

it('keeps the offset of a scheduled dose whose time is corrected in another zone', () => {
  const existingLog = createScheduledLog(occurrence);
  const takenAtMs = Date.parse('2027-01-10T21:40:00Z');

  const log = createTakenLog(
    { medication, occurrence, existingLog, amount: 10, takenAtMs },
    '',
    NEW_YORK_CONTEXT,
  );

  expect(log.utcOffsetMinutes).toBe(0);
});

it.each([
  ['on time', '2027-01-10T21:00:00Z', 0],
  ['later', '2027-01-11T02:00:00Z', -300],
])('stamps a London dose marked %s in New York', (_, takenAt, expectedOffsetMinutes) => {
  const entry = { medication, occurrence, amount: 10, takenAtMs: Date.parse(takenAt) };

  expect(createTakenLog(entry, '', NEW_YORK_CONTEXT).utcOffsetMinutes).toBe(expectedOffsetMinutes);
});
