import type { FoodLog, GlucoseReading } from '../api/generated';
import { MINUTE_MS } from '../time/localDate';

export interface MealResponse {
  foodId: string;
  name: string;
  /** Negative if glucose was lower after the meal. */
  medianRiseMgdl: number;
  pairCount: number;
  /** The food that brought the most carbs to most of those meals, if it was another one. */
  mainFoodName?: string;
}

type MealLog = Pick<
  FoodLog,
  'foodId' | 'name' | 'carbsG' | 'servings' | 'loggedAt' | 'isLowTreatment'
>;
type Reading = Pick<GlucoseReading, 'valueMgdl' | 'takenAt'>;

interface EatenMeal {
  startMs: number;
  endMs: number;
  logs: MealLog[];
}

interface MeasuredMeal {
  riseMgdl: number;
  mainFoodName: string;
}

interface TimedReading {
  takenAtMs: number;
  valueMgdl: number;
}

export const MIN_PAIR_COUNT = 3;
export const MEAL_RESPONSE_DAY_COUNT = 90;

/** Foods logged this soon after a meal's first food belong to that meal. */
const MEAL_DURATION_MS = 30 * MINUTE_MS;
const MAX_BEFORE_MS = 60 * MINUTE_MS;
const MIN_AFTER_MS = 60 * MINUTE_MS;
const PREFERRED_AFTER_MS = 120 * MINUTE_MS;
const MAX_AFTER_MS = 180 * MINUTE_MS;

function groupIntoMeals(logs: readonly MealLog[]): EatenMeal[] {
  const timedLogs = logs
    .map((log) => ({ log, loggedAtMs: Date.parse(log.loggedAt) }))
    .sort((first, second) => first.loggedAtMs - second.loggedAtMs);
  const meals: EatenMeal[] = [];
  for (const { log, loggedAtMs } of timedLogs) {
    const meal = meals.at(-1);
    if (meal && loggedAtMs - meal.startMs <= MEAL_DURATION_MS) {
      meal.logs.push(log);
      meal.endMs = loggedAtMs;
    } else {
      meals.push({ startMs: loggedAtMs, endMs: loggedAtMs, logs: [log] });
    }
  }
  return meals;
}

/** Returns the rise across the meal at `mealIndex`, or null without a reading on each side. */
function measureRise(
  meals: EatenMeal[],
  mealIndex: number,
  readings: TimedReading[],
): number | null {
  const { startMs } = meals[mealIndex];
  const previousMealEndMs = meals[mealIndex - 1]?.endMs ?? -Infinity;
  const nextMealStartMs = meals[mealIndex + 1]?.startMs ?? Infinity;
  const nearbyReadings = readings.filter(
    ({ takenAtMs }) =>
      takenAtMs >= startMs - MAX_BEFORE_MS &&
      takenAtMs <= startMs + MAX_AFTER_MS &&
      takenAtMs > previousMealEndMs &&
      takenAtMs <= nextMealStartMs,
  );
  const getDistanceMs = ({ takenAtMs }: TimedReading): number =>
    Math.abs(takenAtMs - startMs - PREFERRED_AFTER_MS);
  const readingBefore = nearbyReadings.filter(({ takenAtMs }) => takenAtMs <= startMs).at(-1);
  const readingAfter = nearbyReadings
    .filter(({ takenAtMs }) => takenAtMs >= startMs + MIN_AFTER_MS)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .at(0);
  return readingBefore && readingAfter ? readingAfter.valueMgdl - readingBefore.valueMgdl : null;
}

function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

function findMainFoodName({ logs }: EatenMeal): string {
  const getCarbsG = (log: MealLog): number => log.carbsG * log.servings;
  return logs.reduce((main, log) => (getCarbsG(log) > getCarbsG(main) ? log : main)).name;
}

function findMajority(names: string[]): string | undefined {
  return names.find((name) => 2 * names.filter((other) => other === name).length > names.length);
}

/** Returns the foods with at least `MIN_PAIR_COUNT` before-and-after pairs, largest rise first. */
export function listMealResponses(
  logs: readonly MealLog[],
  readings: readonly Reading[],
): MealResponse[] {
  const timedReadings = readings
    .map(({ takenAt, valueMgdl }) => ({ takenAtMs: Date.parse(takenAt), valueMgdl }))
    .sort((first, second) => first.takenAtMs - second.takenAtMs);
  const meals = groupIntoMeals(logs);
  const pairsByFoodId = new Map<string, { name: string; pairs: MeasuredMeal[] }>();

  meals.forEach((meal, mealIndex) => {
    if (meal.logs.some((log) => log.isLowTreatment)) return;
    const riseMgdl = measureRise(meals, mealIndex, timedReadings);
    if (riseMgdl === null) return;
    const pair = { riseMgdl, mainFoodName: findMainFoodName(meal) };
    const namesByFoodId = new Map(meal.logs.map((log) => [log.foodId, log.name]));
    for (const [foodId, name] of namesByFoodId) {
      pairsByFoodId.set(foodId, {
        name,
        pairs: [...(pairsByFoodId.get(foodId)?.pairs ?? []), pair],
      });
    }
  });

  return [...pairsByFoodId]
    .filter(([foodId, { pairs }]) => foodId !== '' && pairs.length >= MIN_PAIR_COUNT)
    .map(([foodId, { name, pairs }]) => {
      const mainFoodName = findMajority(pairs.map((pair) => pair.mainFoodName));
      return {
        foodId,
        name,
        medianRiseMgdl: calculateMedian(pairs.map((pair) => pair.riseMgdl)),
        pairCount: pairs.length,
        mainFoodName: mainFoodName === name ? undefined : mainFoodName,
      };
    })
    .sort((first, second) => second.medianRiseMgdl - first.medianRiseMgdl);
}
