import type { Meal, Recipe } from '../api/generated';
import type { LocalDate } from '../time/localDate';
import { resolveWeightGoal, type WeightGoalProfile } from '../vitals/weightGoal';

import type { FoodLogRecord } from './foodLogs';
import { RECIPE_ID_PREFIX } from './loggableFoods';
import { MEALS } from './meals';
import { getMealCarbTarget, recommendRecipes, type FoodPreferences } from './recipes';

export interface PlannedMeal {
  date: LocalDate;
  meal: Meal;
  recipe: Recipe;
  servings: number;
}

interface PlanPreferences extends FoodPreferences {
  minDailyKcal?: number;
}

const CARB_TOLERANCE_RATIO = 0.1;
const MIN_DAILY_KCAL = { lose: 1200, keep_steady: 1800 };

/** Medicines that lower glucose are timed to meals, so no main meal may be nearly free of carbs. */
const MIN_MAIN_MEAL_CARB_RATIO = 0.5;

/** Servings are adjusted until the day is this close, so that most stay whole. */
const FIT_TOLERANCE_RATIO = 0.04;
const SERVING_STEP = 0.25;
const MIN_SERVINGS = 0.5;
const MAX_SERVINGS = 2.5;
const CANDIDATE_DAY_COUNT = 80;
/** The preferred energy of a day, as margins above the member's minimum. */
const PREFERRED_KCAL_MARGINS = { lower: 100, upper: 600 };
/** A high carb target raises the preferred maximum: at 8 kcal/g, carbs are half of the energy. */
const KCAL_PER_TARGET_CARB_G = 8;

const COST_WEIGHTS = {
  missedTarget: 1000,
  lowCarbMainMeal: 30,
  sameDayRepeat: 30,
  previousDayRepeat: 4,
  weekRepeat: 2,
  unevenCarbs: 3,
  unusualServings: 1,
  carbError: 20,
  per100KcalOutsideRange: 6,
};

/** A lighter day is flagged. A member who is to keep steady must not get a weight-loss plan. */
export function getMinDailyKcal(profile: WeightGoalProfile): number {
  return MIN_DAILY_KCAL[resolveWeightGoal(profile)?.kind ?? 'lose'];
}

export function getPlannedMealId({ date, meal }: Pick<PlannedMeal, 'date' | 'meal'>): string {
  return `${date}:${meal}`;
}

export function isMealLogged(
  { date, meal, recipe }: PlannedMeal,
  logs: readonly FoodLogRecord[],
): boolean {
  const foodId = RECIPE_ID_PREFIX + recipe.id;
  return logs.some((log) => log.localDate === date && log.meal === meal && log.foodId === foodId);
}

export function sumPlannedCarbs(meals: readonly PlannedMeal[]): number {
  return meals.reduce((total, { recipe, servings }) => total + recipe.carbsG * servings, 0);
}

export function sumPlannedKcal(meals: readonly PlannedMeal[]): number {
  return meals.reduce((total, { recipe, servings }) => total + recipe.kcal * servings, 0);
}

function getCarbErrorRatio(meals: readonly PlannedMeal[], dailyCarbG: number): number {
  return Math.abs(sumPlannedCarbs(meals) / dailyCarbG - 1);
}

export function meetsCarbTarget(meals: readonly PlannedMeal[], dailyCarbG: number): boolean {
  return getCarbErrorRatio(meals, dailyCarbG) <= CARB_TOLERANCE_RATIO;
}

function getMinCarbsG(meal: Meal, dailyCarbG: number): number {
  return meal === 'snack' ? 0 : MIN_MAIN_MEAL_CARB_RATIO * getMealCarbTarget(meal, dailyCarbG);
}

/** Whether a breakfast, lunch or dinner has under half of its share of the day's carbs. */
function isLowCarbMainMeal({ meal, recipe, servings }: PlannedMeal, dailyCarbG: number): boolean {
  return recipe.carbsG * servings < getMinCarbsG(meal, dailyCarbG);
}

function roundServings(servings: number): number {
  const roundedServings = Math.round(servings / SERVING_STEP) * SERVING_STEP;
  return Math.min(Math.max(roundedServings, MIN_SERVINGS), MAX_SERVINGS);
}

function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** Rounds `servings` to a step, and up as far as a main meal needs to reach its minimum carbs. */
function resizeMeal(meal: PlannedMeal, servings: number, dailyCarbG: number): PlannedMeal {
  const minStepCount = Math.ceil(
    getMinCarbsG(meal.meal, dailyCarbG) / meal.recipe.carbsG / SERVING_STEP,
  );
  return { ...meal, servings: roundServings(Math.max(servings, minStepCount * SERVING_STEP)) };
}

/** Scales all meals alike, then moves one meal a step at a time towards the target. */
function fitServings(meals: PlannedMeal[], dailyCarbG: number): PlannedMeal[] {
  const getError = (day: PlannedMeal[]): number => getCarbErrorRatio(day, dailyCarbG);
  const servings = dailyCarbG / sumPlannedCarbs(meals);
  let day = meals.map((meal) => resizeMeal(meal, servings, dailyCarbG));
  while (getError(day) > FIT_TOLERANCE_RATIO) {
    const currentDay = day;
    const step = sumPlannedCarbs(day) < dailyCarbG ? SERVING_STEP : -SERVING_STEP;
    const adjustedDays = currentDay.map((adjustedMeal) =>
      currentDay.map((meal) =>
        meal === adjustedMeal ? resizeMeal(meal, meal.servings + step, dailyCarbG) : meal,
      ),
    );
    day = findMinimum([currentDay, ...adjustedDays], getError);
    if (day === currentDay) break;
  }
  return day;
}

function calculateDayCost(
  day: PlannedMeal[],
  earlierMeals: PlannedMeal[],
  { dailyCarbG, minDailyKcal = MIN_DAILY_KCAL.lose }: PlanPreferences,
): number {
  const previousDay = earlierMeals.slice(-MEALS.length);
  const kcal = sumPlannedKcal(day);
  const minKcal = minDailyKcal + PREFERRED_KCAL_MARGINS.lower;
  const maxKcal = Math.max(
    minDailyKcal + PREFERRED_KCAL_MARGINS.upper,
    KCAL_PER_TARGET_CARB_G * dailyCarbG,
  );
  const kcalOutsideRange = Math.max(minKcal - kcal, kcal - maxKcal, 0);
  let cost = meetsCarbTarget(day, dailyCarbG) ? 0 : COST_WEIGHTS.missedTarget;
  cost += COST_WEIGHTS.carbError * getCarbErrorRatio(day, dailyCarbG);
  cost += (COST_WEIGHTS.per100KcalOutsideRange * kcalOutsideRange) / 100;
  cost +=
    COST_WEIGHTS.lowCarbMainMeal * day.filter((meal) => isLowCarbMainMeal(meal, dailyCarbG)).length;
  for (const { meal, recipe, servings } of day) {
    const countUses = (meals: PlannedMeal[]): number =>
      meals.filter((other) => other.recipe.id === recipe.id).length;
    const carbRatio = (recipe.carbsG * servings) / getMealCarbTarget(meal, dailyCarbG);
    cost +=
      COST_WEIGHTS.sameDayRepeat * (countUses(day) - 1) +
      COST_WEIGHTS.previousDayRepeat * countUses(previousDay) +
      COST_WEIGHTS.weekRepeat * countUses(earlierMeals) +
      COST_WEIGHTS.unevenCarbs * Math.abs(carbRatio - 1) +
      COST_WEIGHTS.unusualServings * Math.abs(servings - 1);
  }
  return cost;
}

/**
 * Plans four meals for each of `dates` from the recipes that suit `preferences`.
 * `getRandom` returns a number in [0, 1).
 */
export function planMeals(
  recipes: readonly Recipe[],
  preferences: PlanPreferences,
  dates: LocalDate[],
  getRandom: () => number,
): PlannedMeal[] {
  const { region, diet, dailyCarbG } = preferences;
  const slots = MEALS.map((meal) => {
    const options = recommendRecipes(recipes, preferences, meal);
    if (options.length === 0) {
      throw new Error(`recipes has no ${meal} for region ${region} and diet ${diet}`);
    }
    return { meal, options };
  });

  const plan: PlannedMeal[] = [];
  for (const date of dates) {
    const candidateDays = Array.from({ length: CANDIDATE_DAY_COUNT }, (_, candidateIndex) => {
      // Options are sorted by carb fit. The first candidate takes the best of each, and later
      // ones draw from ever more of the list, so an extreme target still gets feasible days.
      const reach = Math.min((2 * candidateIndex) / CANDIDATE_DAY_COUNT, 1);
      const meals = slots.map(({ meal, options }) => {
        const recipe = options[Math.floor(getRandom() * reach * options.length)];
        return { date, meal, recipe, servings: 1 };
      });
      return fitServings(meals, dailyCarbG);
    });
    plan.push(...findMinimum(candidateDays, (day) => calculateDayCost(day, plan, preferences)));
  }
  return plan;
}

/**
 * Returns replacements for one slot of `day`, each sized to the carbs that the other meals leave.
 * It offers those that keep the day on target, or all of them if none can.
 */
export function listMealAlternatives(
  recipes: readonly Recipe[],
  preferences: FoodPreferences,
  day: readonly PlannedMeal[],
  { date, meal }: Pick<PlannedMeal, 'date' | 'meal'>,
): PlannedMeal[] {
  const { dailyCarbG } = preferences;
  const otherMeals = day.filter((other) => other.meal !== meal);
  const reservedCarbsG = MEALS.filter(
    (slot) => slot !== meal && !otherMeals.some((other) => other.meal === slot),
  ).reduce((total, slot) => total + getMealCarbTarget(slot, dailyCarbG), 0);
  const remainingCarbsG = dailyCarbG - sumPlannedCarbs(otherMeals) - reservedCarbsG;
  // A low-carb dish is not doubled just to fill the carb budget.
  const maxServings = roundServings(Math.max(...day.map((other) => other.servings), 1) + 0.5);

  const alternatives = recommendRecipes(recipes, preferences, meal)
    .filter((recipe) => !day.some((other) => other.recipe.id === recipe.id))
    .map((recipe) => {
      const servings = Math.min(roundServings(remainingCarbsG / recipe.carbsG), maxServings);
      return resizeMeal({ date, meal, recipe, servings }, servings, dailyCarbG);
    });
  const onTargetAlternatives = alternatives.filter((alternative) =>
    meetsCarbTarget([...otherMeals, alternative], dailyCarbG),
  );
  return onTargetAlternatives.length > 0 ? onTargetAlternatives : alternatives;
}
