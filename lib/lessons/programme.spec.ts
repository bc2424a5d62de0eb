import lessonCases from '../../server/contracts/lesson_cases.json';
import { createProgress } from '../../test/lessonFactories';

import {
  calculateUnlockDate,
  findNextWeek,
  isLessonUnlocked,
  listWeekStates,
  WEEKS,
} from './programme';

const START_DATE = '2027-01-02';

describe.each(lessonCases.unlock)('week $week from $startDate, on $localDate', (unlockCase) => {
  const { startDate, week, localDate } = unlockCase;

  it(`unlocks on ${unlockCase.unlockDate}`, () => {
    expect(calculateUnlockDate(startDate, week)).toBe(unlockCase.unlockDate);
  });

  it(`is ${unlockCase.isUnlocked ? 'unlocked' : 'locked'}`, () => {
    expect(isLessonUnlocked(startDate, week, localDate)).toBe(unlockCase.isUnlocked);
  });
});

it('keeps every lesson open after week 16', () => {
  const statuses = listWeekStates(START_DATE, '2030-01-01', []).map(({ status }) => status);

  expect(new Set(statuses)).toEqual(new Set(['unlocked']));
});

it('keeps a week locked although a wrong clock once allowed its quiz', () => {
  const weekStates = listWeekStates(START_DATE, START_DATE, [createProgress({ week: 2 })]);

  expect(weekStates[1].status).toBe('locked');
});

describe('findNextWeek', () => {
  it.each([
    { name: 'the earliest skipped lesson', completedWeeks: [2], expectedWeek: 1 },
    { name: 'the next lesson to unlock', completedWeeks: [1, 2], expectedWeek: 3 },
  ])('returns $name', ({ completedWeeks, expectedWeek }) => {
    const records = completedWeeks.map((week) => createProgress({ week }));

    expect(findNextWeek(listWeekStates(START_DATE, '2027-01-10', records))?.week).toBe(
      expectedWeek,
    );
  });

  it('returns undefined when every lesson is completed', () => {
    const records = WEEKS.map((week) => createProgress({ week }));

    expect(findNextWeek(listWeekStates(START_DATE, '2028-01-01', records))).toBeUndefined();
  });
});
