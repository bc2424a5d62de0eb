import { suggestMeal, suggestMealTime } from './meals';

it.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['10:59', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:00', 'snack'],
  ['17:30', 'dinner'],
  ['22:00', 'snack'],
])('suggests the meal for %s local time', (timeOfDay, expectedMeal) => {
  const now = new Date(`2027-01-12T${timeOfDay}:00+08:00`);
  expect(suggestMeal(now, 'Asia/Singapore')).toBe(expectedMeal);
});

it.each([
  ['the current meal at the present time', 'lunch', '2027-01-12', '2027-01-12T12:20:00.000Z'],
  ['an earlier meal at its usual hour', 'breakfast', '2027-01-12', '2027-01-12T08:00:00.000Z'],
  ['a later meal no later than now', 'dinner', '2027-01-12', '2027-01-12T12:20:00.000Z'],
  ["an earlier day's meal on that day", 'dinner', '2027-01-10', '2027-01-10T19:00:00.000Z'],
])('times %s', (_case, meal, localDate, expectedInstant) => {
  const now = new Date('2027-01-12T12:20:00Z');
  expect(suggestMealTime(meal, localDate, now, 'UTC').toISOString()).toBe(expectedInstant);
});

it('keeps the present time for a meal whose slot has just ended', () => {
  const now = new Date('2027-01-12T11:02:00Z');
  expect(suggestMealTime('breakfast', '2027-01-12', now, 'UTC')).toEqual(now);
});
