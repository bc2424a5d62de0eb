import type { Meal } from '../api/generated';
import { parseNumber, type ParseResult } from '../input/parseNumber';
import type { StoredRecord } from '../store/records';
import { getEntryStamp, type LoggedTime } from '../time/entryStamp';
import type { LocalDate } from '../time/localDate';
import { getLocalStamp } from '../time/timeZone';

import { MEALS } from './meals';
import { pickServing, type FoodServing } from './portions';

export type FoodLogRecord = StoredRecord<'foodLogs'>;

/** What was eaten. An earlier log is one too, which is how a meal is repeated. */
export interface FoodEntry extends FoodServing {
  servings: number;
  isLowTreatment: boolean;
}

export interface MealTime {
  meal: Meal;
  eatenAt: Date;
}

export interface LoggedMeal {
  localDate: LocalDate;
  meal: Meal;
  logs: FoodLogRecord[];
}

const MAX_RECENT_FOOD_COUNT = 20;

export function parseQuickCarbs(text: string): ParseResult {
  return parseNumber(text, { minimum: 1, maximum: 300, unitLabel: 'g' });
}

export function createFoodLog(
  id: string,
  entry: FoodEntry,
  { meal, eatenAt }: MealTime,
  timeZone: string,
): FoodLogRecord {
  return {
    id,
    ...pickServing(entry),
    servings: entry.servings,
    isLowTreatment: entry.isLowTreatment,
    meal,
    loggedAt: eatenAt.toISOString(),
    ...getLocalStamp(eatenAt, timeZone),
  };
}

export function getFoodLogTime({
  loggedAt,
  localDate,
  utcOffsetMinutes,
}: FoodLogRecord): LoggedTime {
  return { instant: loggedAt, localDate, utcOffsetMinutes };
}

export function editFoodLog(
  log: FoodLogRecord,
  entry: FoodEntry,
  mealTime: MealTime,
  timeZone: string,
): FoodLogRecord {
  const isTimeUnchanged = mealTime.eatenAt.getTime() === Date.parse(log.loggedAt);
  return {
    ...createFoodLog(log.id, entry, mealTime, timeZone),
    ...getEntryStamp(mealTime.eatenAt, timeZone, getFoodLogTime(log)),
    ...(isTimeUnchanged && { loggedAt: log.loggedAt }),
  };
}

function sortOldestFirst(logs: readonly FoodLogRecord[]): FoodLogRecord[] {
  return [...logs].sort(
    (first, second) => Date.parse(first.loggedAt) - Date.parse(second.loggedAt),
  );
}

/** Returns every meal slot of `localDate`, empty ones too, in the order of a day. */
export function listDayMeals(logs: readonly FoodLogRecord[], localDate: LocalDate): LoggedMeal[] {
  const dayLogs = sortOldestFirst(logs.filter((log) => log.localDate === localDate));
  return MEALS.map((meal) => ({
    localDate,
    meal,
    logs: dayLogs.filter((log) => log.meal === meal),
  }));
}

/**
 * Returns the meals of the last logged day before `localDate`, without low treatments, and without
 * a meal whose foods are all in the same slot of `localDate` already.
 */
export function listRepeatableMeals(
  logs: readonly FoodLogRecord[],
  localDate: LocalDate,
): LoggedMeal[] {
  const earlierLogs = logs.filter((log) => log.localDate < localDate && !log.isLowTreatment);
  const lastDate = earlierLogs.reduce(
    (latestDate, log) => (log.localDate > latestDate ? log.localDate : latestDate),
    '',
  );
  const dayLogs = logs.filter((log) => log.localDate === localDate);
  const isRepeated = ({ meal, name }: FoodLogRecord): boolean =>
    dayLogs.some((log) => log.meal === meal && log.name === name);
  return listDayMeals(earlierLogs, lastDate).filter((meal) => !meal.logs.every(isRepeated));
}

/** Returns the latest log of each food, newest first. Quick carbs are not a food. */
export function listRecentFoods(logs: readonly FoodLogRecord[]): FoodLogRecord[] {
  const latestLogs = new Map<string, FoodLogRecord>();
  for (const log of sortOldestFirst(logs).reverse()) {
    if (log.foodId !== '' && !latestLogs.has(log.foodId)) latestLogs.set(log.foodId, log);
  }
  return [...latestLogs.values()].slice(0, MAX_RECENT_FOOD_COUNT);
}
