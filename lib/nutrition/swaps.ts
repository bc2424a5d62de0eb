import type { Diet, Food, Region } from '../api/generated';

import { suitsDiet } from './recipes';

export interface FoodSwap {
  food: Food;
  replacement: Food;
  /** Between the two default servings. */
  savedCarbsG: number;
}

type FoodsById = ReadonlyMap<string, Food>;

/** Returns the lower-carb replacements for `food` that suit `diet`, best first. */
export function listSwaps(food: Food, foodsById: FoodsById, diet: Diet): FoodSwap[] {
  return (food.swapIds ?? [])
    .flatMap((id) => foodsById.get(id) ?? [])
    .filter((replacement) => suitsDiet(replacement, diet) && replacement.carbsG < food.carbsG)
    .map((replacement) => ({ food, replacement, savedCarbsG: food.carbsG - replacement.carbsG }));
}

/** Returns the best swap for each of the region's dishes that the member might eat. */
export function listRegionSwaps(foodsById: FoodsById, region: Region, diet: Diet): FoodSwap[] {
  // `/foods` omits an empty `diets`. A dish without it suits no diet; a USDA food may be unclassified.
  const isUnclassified = (food: Food): boolean => !food.diets && !food.isEstimate;
  return [...foodsById.values()]
    .filter((food) => food.swapIds && (food.region === region || food.everydayRank === 0))
    .filter((food) => isUnclassified(food) || suitsDiet(food, diet))
    .flatMap((food) => listSwaps(food, foodsById, diet).slice(0, 1))
    .sort((first, second) => first.food.name.localeCompare(second.food.name));
}
