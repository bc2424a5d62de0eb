import type { Meal } from '../api/generated';
import { addLocalDays, HOUR_MS, type LocalDate, type TimeOfDay } from '../time/localDate';
import { getLocalDate, getZonedInstant, getZonedTimeOfDay } from '../time/timeZone';

/** In the order of a day. */
export const MEALS: Meal[] = ['breakfast', 'lunch', 'snack', 'dinner'];

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  snack: 'Snack',
  dinner: 'Dinner',
};

const BREAKFAST_START_TIME: TimeOfDay = '04:00';

const MEAL_START_TIMES: [startTime: TimeOfDay, meal: Meal][] = [
  ['22:00', 'snack'],
  ['17:30', 'dinner'],
  ['15:00', 'snack'],
  ['11:00', 'lunch'],
  [BREAKFAST_START_TIME, 'breakfast'],
];

const USUAL_MEAL_TIMES: Record<Meal, TimeOfDay> = {
  breakfast: '08:00',
  lunch: '13:00',
  snack: '16:00',
  dinner: '19:00',
};

export function parseMeal(text: string | undefined): Meal | undefined {
  return MEALS.find((meal) => meal === text);
}

export function suggestMeal(now: Date, timeZone: string): Meal {
  const timeOfDay = getZonedTimeOfDay(now, timeZone);
  return MEAL_START_TIMES.find(([startTime]) => timeOfDay >= startTime)?.[1] ?? 'snack';
}

/** Returns today, or yesterday for a lunch or dinner logged between midnight and breakfast. */
export function suggestMealDate(meal: Meal, now: Date, timeZone: string): LocalDate {
  const isBeforeBreakfast = getZonedTimeOfDay(now, timeZone) < BREAKFAST_START_TIME;
  const isYesterday = isBeforeBreakfast && (meal === 'lunch' || meal === 'dinner');
  return addLocalDays(getLocalDate(now, timeZone), isYesterday ? -1 : 0);
}

/** Returns `now` for a meal being eaten, the usual hour for an earlier one, and never the future. */
export function suggestMealTime(
  meal: Meal,
  localDate: LocalDate,
  now: Date,
  timeZone: string,
): Date {
  const isToday = localDate === getLocalDate(now, timeZone);
  // The hour's grace keeps a breakfast begun at 10:59 from jumping back to 08:00 at 11:00.
  const currentMeals = [now, new Date(now.getTime() - HOUR_MS)].map((instant) =>
    suggestMeal(instant, timeZone),
  );
  if (isToday && (meal === 'snack' || currentMeals.includes(meal))) return now;
  const usualTime = getZonedInstant(localDate, USUAL_MEAL_TIMES[meal], timeZone);
  return usualTime < now ? usualTime : now;
}
