import type { Diet, Food, Region } from '../api/generated';

import { roundGrams } from './formatFood';
import { violatesDiet, matchesDiet } from './recipes';
import { buildFoodIndex } from './search/foodIndex';
import { searchFoods } from './search/searchFoods';

export interface FoodSwap {
  food: Food;
  replacement: Food;
  /** Between the two default servings, as their rounded figures show it. */
  savedCarbsG: number;
}

type FoodsById = ReadonlyMap<string, Food>;

/** Returns the lower-carb replacements for `food` that suit `diet`, best first. */
export function listSwaps(food: Food, foodsById: FoodsById, diet: Diet): FoodSwap[] {
  return (food.swapIds ?? [])
    .flatMap((id) => foodsById.get(id) ?? [])
    .filter((replacement) => matchesDiet(replacement, diet))
    .map((replacement) => ({
      food,
      replacement,
      savedCarbsG: roundGrams(food.carbsG) - roundGrams(replacement.carbsG),
    }))
    .filter(({ savedCarbsG }) => savedCarbsG > 0);
}

/** Returns the best swap for each of the region's dishes that the member might eat. */
export function listRegionSwaps(foodsById: FoodsById, region: Region, diet: Diet): FoodSwap[] {
  return [...foodsById.values()]
    .filter((food) => food.swapIds && (food.region === region || food.everydayRank === 0))
    .filter((food) => !violatesDiet(food, diet))
    .flatMap((food) => listSwaps(food, foodsById, diet).slice(0, 1))
    .sort((first, second) => first.food.name.localeCompare(second.food.name));
}

/** Groups `swaps` under the member's own foods, the region's dishes and the staples of every region. */
export function groupSwaps(
  swaps: FoodSwap[],
  region: Region,
  familiarFoodIds: ReadonlySet<string>,
): Record<'familiar' | 'regional' | 'staples', FoodSwap[]> {
  const otherSwaps = swaps.filter(({ food }) => !familiarFoodIds.has(food.id));
  return {
    familiar: swaps.filter(({ food }) => familiarFoodIds.has(food.id)),
    regional: otherSwaps.filter(({ food }) => food.region === region),
    staples: otherSwaps.filter(({ food }) => food.region !== region),
  };
}

/** Returns the swaps whose original dish matches `query`, best match first. */
export function searchSwaps(swaps: FoodSwap[], region: Region, query: string): FoodSwap[] {
  const index = buildFoodIndex(
    swaps.map((swap) => ({ ...swap.food, swap })),
    region,
  );
  return searchFoods(index, query).sections.flatMap(({ foods }) => foods.map(({ swap }) => swap));
}
