import { listDoseOccurrences } from '../../lib/medications/doseOccurrences';
import { addLocalDays, getTrailingRange, listDatesInRange } from '../../lib/time/localDate';
import { createScheduledLog, createTestMedication } from '../../test/medicationFactories';

import type { RecordInputs } from './fixtures';

const getRandomInteger = (minimum: number, maximum: number) =>
  minimum + Math.floor(Math.random() * (maximum - minimum + 1));

/** Returns 16.5 random records a day for the `dayCount` days before today: 30,000 in five years. */
export function createHistory(dayCount: number): RecordInputs {
  const range = getTrailingRange(addLocalDays(new Date().toISOString().slice(0, 10), -1), dayCount);
  const dates = listDatesInRange(range);
  const listInstants = (hours: string[]) =>
    dates.flatMap((date) => hours.map((hour) => `${date}T${hour}:00:00+08:00`));
  const medications = ['Metformin', 'Gliclazide'].map((name) =>
    createTestMedication({
      id: name,
      name,
      times: ['08:00', '19:00'],
      addedAt: `${addLocalDays(range.startDate, -1)}T16:00:00Z`,
      timeZone: 'Asia/Singapore',
    }),
  );
  return {
    medications,
    doseLogs: listDoseOccurrences(medications, range).map((dose) => createScheduledLog(dose)),
    glucose: listInstants(['07', '10', '14', '18', '22']).map((takenAt) => ({
      takenAt,
      valueMgdl: getRandomInteger(75, 220),
      context: 'random',
    })),
    foodLogs: listInstants(['08', '08', '12', '13', '16', '19']).map((loggedAt) => ({
      loggedAt,
      foodId: '',
      name: 'Quick carbs',
      servings: 1,
      servingLabel: '',
      carbsG: getRandomInteger(5, 60),
      meal: 'lunch',
    })),
    vitals: [
      ...listInstants(['00']).map((recordedAt) => ({
        id: `steps:${recordedAt.slice(0, 10)}`,
        recordedAt,
        type: 'steps',
        value1: getRandomInteger(2000, 12_000),
        source: 'device',
      })),
      ...listInstants(['07'])
        .filter((_, index) => index % 2 === 0)
        .map((recordedAt) => ({
          recordedAt,
          type: 'weight',
          value1: getRandomInteger(94, 99),
          source: 'manual',
        })),
    ],
  };
}
