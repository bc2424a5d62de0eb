import { useContent } from '../accounts/useAccount';
import { useRecords } from '../accounts/useRecords';
import type { Food } from '../api/generated';

import { RECIPE_SOURCE } from './contentSources';
import {
  convertCatalogFood,
  convertCustomFood,
  convertRecipe,
  RECIPE_ID_PREFIX,
  type LoggableFood,
} from './loggableFoods';

/** Returns a function that finds the current version of a catalog food, custom food or recipe. */
export function useFoodLookup(
  foodsById: ReadonlyMap<string, Food>,
): (foodId: string) => LoggableFood | undefined {
  const customFoods = useRecords('customFoods');
  const recipes = useContent(RECIPE_SOURCE).content?.recipes;
  return (foodId) => {
    const food = foodsById.get(foodId);
    if (food) return convertCatalogFood(food);
    const customFood = customFoods.find(({ id }) => id === foodId);
    if (customFood) return convertCustomFood(customFood);
    const recipe = recipes?.find(({ id }) => RECIPE_ID_PREFIX + id === foodId);
    return recipe && convertRecipe(recipe);
  };
}
