import {
  listFoods,
  listRecipes,
  type FoodCatalog,
  type RecipeCollection,
  type Region,
} from '../api/generated';
import type { ContentSource } from '../sync/createContentCache';

export const RECIPE_SOURCE: ContentSource<RecipeCollection> = {
  name: 'recipes',
  fetchContent: listRecipes,
};

export function createCatalogSource(region: Region): ContentSource<FoodCatalog> {
  return {
    name: 'foods',
    variant: region,
    fetchContent: (options) => listFoods({ ...options, query: { region } }),
  };
}
