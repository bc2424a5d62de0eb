import { useEffect, useMemo, useState } from 'react';

import { useContent, useProfile, type ContentResult } from '../accounts/useAccount';
import type { Food, FoodCatalog, Region } from '../api/generated';

import { createCatalogSource } from './contentSources';
import { buildFoodIndexAsync, type FoodIndex } from './search/foodIndex';

export interface FoodCatalogResult extends ContentResult<FoodCatalog> {
  foodsById: ReadonlyMap<string, Food>;
}

/** Outlives the log screen, so that a catalog is indexed once a session. */
const indexCache = new WeakMap<FoodCatalog, { region: Region; index: Promise<FoodIndex<Food>> }>();

function loadFoodIndex(catalog: FoodCatalog, region: Region): Promise<FoodIndex<Food>> {
  const cachedEntry = indexCache.get(catalog);
  if (cachedEntry?.region === region) return cachedEntry.index;
  const index = buildFoodIndexAsync(catalog.foods, region);
  indexCache.set(catalog, { region, index });
  return index;
}

/** Reads the catalog from storage, so only food screens call it, never Today. */
export function useFoodCatalog(): FoodCatalogResult {
  const { region } = useProfile();
  const result = useContent(useMemo(() => createCatalogSource(region), [region]));
  const foods = result.content?.foods;
  const foodsById = useMemo(() => new Map(foods?.map((food) => [food.id, food])), [foods]);
  return { ...result, foodsById };
}

/** Returns undefined until the first index is built, and the previous index during an update. */
export function useFoodIndex(catalog: FoodCatalog | undefined): FoodIndex<Food> | undefined {
  const { region } = useProfile();
  const [index, setIndex] = useState<FoodIndex<Food>>();
  useEffect(() => {
    if (!catalog) return;
    let isCurrent = true;
    void loadFoodIndex(catalog, region).then((builtIndex) => isCurrent && setIndex(builtIndex));
    return () => {
      isCurrent = false;
    };
  }, [catalog, region]);
  return index;
}
