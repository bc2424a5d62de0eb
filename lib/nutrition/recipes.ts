import type { Diet, Food, Meal, Recipe, RecipeTag, Region } from '../api/generated';

export interface FoodPreferences {
  region: Region;
  diet: Diet;
  dailyCarbG: number;
}

export const RECIPE_TAG_LABELS: Record<RecipeTag, string> = {
  vegan: 'Vegan',
  vegetarian: 'Vegetarian',
  quick: 'Quick',
  high_fibre: 'High fibre',
  low_carb: 'Low carb',
};

/** The share of the day's carbs that a plan aims to give each meal. */
const CARB_SHARES: Record<Meal, number> = {
  breakfast: 0.26,
  lunch: 0.31,
  snack: 0.12,
  dinner: 0.31,
};

export function getMealCarbTarget(meal: Meal, dailyCarbG: number): number {
  return CARB_SHARES[meal] * dailyCarbG;
}

export function matchesDiet(item: { diets?: Diet[] }, diet: Diet): boolean {
  return diet === 'none' || (item.diets?.includes(diet) ?? false);
}

/** `/foods` omits an empty `diets`. A dish without it suits no diet; a USDA food may be unclassified. */
export function violatesDiet(food: Food, diet: Diet): boolean {
  const isUnclassified = !food.diets && !food.isEstimate;
  return !isUnclassified && !matchesDiet(food, diet);
}

/** Returns the region's recipes that suit the diet, closest to their meal's carb share first. */
export function recommendRecipes(
  recipes: readonly Recipe[],
  { region, diet, dailyCarbG }: FoodPreferences,
  meal?: Meal,
): Recipe[] {
  const getCarbError = (recipe: Recipe): number =>
    Math.abs(recipe.carbsG / getMealCarbTarget(meal ?? recipe.meals[0], dailyCarbG) - 1);
  return recipes
    .filter((recipe) => recipe.region === region && matchesDiet(recipe, diet))
    .filter((recipe) => meal === undefined || recipe.meals.includes(meal))
    .sort((first, second) => getCarbError(first) - getCarbError(second));
}
