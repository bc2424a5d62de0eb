import { addLocalDays, type LocalDate } from '../lib/time/localDate';
import type { Activity } from '../lib/vitals/activity';
import type { Vital, VitalType } from '../lib/vitals/vitalRecords';

import { TEST_NOW } from './createProfile';

const TEST_TODAY = TEST_NOW.slice(0, 10);

/** Records are dated 08:00 in Singapore, which is midnight UTC. */
function getTimeFields(daysAgo: number, today: LocalDate) {
  const localDate = addLocalDays(today, -daysAgo);
  return { instant: `${localDate}T00:00:00.000Z`, localDate, utcOffsetMinutes: 480 };
}

export function createVital(
  type: VitalType,
  value1: number,
  daysAgo = 0,
  overrides: Partial<Vital> = {},
  today = TEST_TODAY,
): Vital {
  const { instant, ...stamp } = getTimeFields(daysAgo, today);
  const source = type === 'steps' ? 'device' : 'manual';
  return {
    id: `${type}:${stamp.localDate}`,
    type,
    value1,
    value2: null,
    source,
    recordedAt: instant,
    ...stamp,
    ...overrides,
  };
}

export function createActivity(
  minutes: number,
  daysAgo = 0,
  overrides: Partial<Activity> = {},
  today = TEST_TODAY,
): Activity {
  const { instant, ...stamp } = getTimeFields(daysAgo, today);
  return {
    id: `activity:${stamp.localDate}`,
    kind: 'walk',
    minutes,
    performedAt: instant,
    ...stamp,
    ...overrides,
  };
}

/** Every type on every day, except HbA1c, which has a result every 80 days. */
export function createVitalHistory(dayCount: number, today = TEST_TODAY) {
  const days = Array.from({ length: dayCount }, (_, daysAgo) => daysAgo);
  return {
    vitals: days.flatMap((daysAgo) => {
      const noise = Math.sin(daysAgo * 12.9898) * Math.cos(daysAgo * 3.1);
      const age = Math.min(daysAgo / 90, 1);
      return [
        createVital('weight', Math.round(960 + 40 * age + 6 * noise) / 10, daysAgo, {}, today),
        createVital(
          'bp',
          Math.round(126 + 12 * age + 9 * noise),
          daysAgo,
          { value2: Math.round(80 + 7 * age + 5 * noise) },
          today,
        ),
        createVital('steps', Math.round(7200 - 1800 * age + 3200 * noise), daysAgo, {}, today),
        ...(daysAgo % 80 === 3
          ? [
              createVital(
                'hba1c',
                Math.min(69 + Math.round(daysAgo / 20), 95) / 10,
                daysAgo,
                {},
                today,
              ),
            ]
          : []),
      ];
    }),
    activities: days.map((daysAgo) =>
      createActivity(10 + ((daysAgo * 35) % 30), daysAgo, {}, today),
    ),
  };
}
