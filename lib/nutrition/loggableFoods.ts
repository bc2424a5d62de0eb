import type { Food, Recipe } from '../api/generated';
import type { StoredRecord } from '../store/records';

import type { FoodEntry } from './foodLogs';
import {
  applyPortion,
  pickServing,
  WEIGHED_PORTION,
  type FoodServing,
  type Portion,
} from './portions';

/** A catalog food, custom food, recipe or earlier log, in the one shape that the log form takes. */
export interface LoggableFood extends FoodServing {
  /** Absent where only a log's copy of the food remains. */
  source?: string;
  portions?: Portion[];
}

export interface InitialAmount {
  servings: number;
  servingLabel: string;
}

export const RECIPE_ID_PREFIX = 'recipe:';
export const RECIPE_SERVING_LABEL = '1 serving';
const QUICK_CARBS_NAME = 'Quick carbs';
/** Catalog foods that are eaten only to treat a low. */
export const LOW_TREATMENT_FOOD_IDS = ['dish:glucose_tablet_4_g', 'dish:glucose_gel'];

export function convertCatalogFood(food: Food): LoggableFood {
  return {
    ...pickServing({ ...food, foodId: food.id, isEstimate: food.isEstimate ?? false }),
    source: food.source,
    portions: food.portions,
  };
}

export function convertCustomFood(food: StoredRecord<'customFoods'>): LoggableFood {
  return {
    ...pickServing({ ...food, foodId: food.id, isEstimate: false }),
    source: 'your own entry',
  };
}

export function convertRecipe(recipe: Recipe): LoggableFood {
  return {
    ...pickServing({
      ...recipe,
      foodId: RECIPE_ID_PREFIX + recipe.id,
      name: recipe.title,
      servingLabel: RECIPE_SERVING_LABEL,
      isEstimate: true,
    }),
    source: 'our recipe, with USDA ingredients weighed before cooking',
  };
}

export function createQuickCarbs(name: string, carbsG: number): FoodServing {
  return {
    foodId: '',
    name: name.trim() || QUICK_CARBS_NAME,
    servingLabel: '',
    servingG: null,
    kcal: null,
    carbsG,
    proteinG: null,
    fatG: null,
    fiberG: null,
    isEstimate: false,
  };
}

/** Returns the default serving, the food's other portions, and weighing, without duplicates. */
export function listPortions(food: LoggableFood): Portion[] {
  if (food.servingG === null) return [];
  const portions = [
    { label: food.servingLabel, grams: food.servingG },
    ...(food.portions ?? []),
    // A recipe's weight is that of its raw ingredients, so weighing the cooked dish would mislead.
    ...(food.foodId.startsWith(RECIPE_ID_PREFIX) ? [] : [WEIGHED_PORTION]),
  ];
  return portions.filter(
    (portion, index) =>
      index ===
      portions.findIndex((other) => other.label === portion.label && other.grams === portion.grams),
  );
}

export function getPortionServing(food: LoggableFood, portionIndex: number): FoodServing {
  return portionIndex === 0 ? food : applyPortion(food, listPortions(food)[portionIndex]);
}

/** Applies an earlier amount, or one default serving if `food` no longer has that portion. */
export function resolveAmount(
  food: LoggableFood,
  amount: InitialAmount | undefined,
): { portionIndex: number; serving: FoodServing; servings: number } {
  const portionIndex = listPortions(food).findIndex(({ label }) => label === amount?.servingLabel);
  if (!amount || portionIndex < 0) return { portionIndex: 0, serving: food, servings: 1 };
  return {
    portionIndex,
    serving: getPortionServing(food, portionIndex),
    servings: amount.servings,
  };
}

/** Returns `entry` with the nutrients of `food`, or unchanged if `food` or its portion is gone. */
export function refreshEntry(entry: FoodEntry, food: LoggableFood | undefined): FoodEntry {
  if (!food) return entry;
  const { serving } = resolveAmount(food, entry);
  return serving.servingLabel === entry.servingLabel
    ? { ...entry, ...pickServing(serving) }
    : entry;
}
