import type { Recipe, RecipeIngredient } from '../api/generated';

import { formatGrams, formatQuantity, formatServingCount } from './formatFood';
import type { PlannedMeal } from './mealPlanner';
import { roundTo } from './portions';

export interface ShoppingSection {
  title: string;
  items: RecipeIngredient[];
}

/** In the order of a walk through a shop. */
const AISLE_TITLES: Record<RecipeIngredient['aisle'], string> = {
  produce: 'Vegetables and herbs',
  fruit: 'Fruit',
  bakery: 'Bread',
  meat: 'Meat',
  fish: 'Fish',
  dairy: 'Dairy and eggs',
  chilled: 'Chilled and frozen',
  grains: 'Grains and noodles',
  pulses: 'Beans and lentils',
  nuts: 'Nuts and seeds',
  pantry: 'Cupboard',
  spices: 'Spices',
};

const UNSOLD_INGREDIENT_KEYS = ['water'];
const SHOPPING_STEPS_G = [
  { belowG: 50, stepG: 5 },
  { belowG: 200, stepG: 10 },
];
const MAX_SHOPPING_STEP_G = 25;
const COUNTED_UNITS = ['piece', 'slice', 'clove'];

/** Returns the ingredients for `servings` servings of `recipe`. */
export function scaleIngredients(recipe: Recipe, servings: number): RecipeIngredient[] {
  return recipe.ingredientAmounts.map((ingredient) => ({
    ...ingredient,
    grams: (ingredient.grams * servings) / recipe.servings,
  }));
}

export function buildShoppingList(meals: readonly PlannedMeal[]): ShoppingSection[] {
  const itemsByKey = new Map<string, RecipeIngredient>();
  for (const item of meals.flatMap(({ recipe, servings }) => scaleIngredients(recipe, servings))) {
    const grams = item.grams + (itemsByKey.get(item.key)?.grams ?? 0);
    itemsByKey.set(item.key, { ...item, grams });
  }
  const items = [...itemsByKey.values()]
    .filter((item) => !UNSOLD_INGREDIENT_KEYS.includes(item.key))
    .sort((first, second) => first.name.localeCompare(second.name));
  return Object.entries(AISLE_TITLES)
    .map(([aisle, title]) => ({ title, items: items.filter((item) => item.aisle === aisle) }))
    .filter((section) => section.items.length > 0);
}

function formatMeasure(count: number, unit: string, grams: number): string {
  if (count === 0) return formatGrams(grams);
  const measure = ['slice', 'clove', 'cup'].includes(unit)
    ? formatServingCount(`1 ${unit}`, count)
    : `${formatQuantity(count)} ${unit === 'piece' ? '' : unit}`.trim();
  return `${measure} (${formatGrams(grams)})`;
}

/** For cooking: the household measure to the nearest quarter, with the exact weight. */
export function formatCookingAmount({ grams, measure }: RecipeIngredient): string {
  if (!measure) return formatGrams(grams);
  return formatMeasure(Math.round((4 * grams) / measure.grams) / 4, measure.unit, grams);
}

function roundUpGrams(grams: number): number {
  const stepG = SHOPPING_STEPS_G.find(({ belowG }) => grams < belowG)?.stepG ?? MAX_SHOPPING_STEP_G;
  return Math.ceil(roundTo(grams / stepG, 6)) * stepG;
}

/** For buying: a whole count of what is sold by the piece, and a weight rounded up. */
export function formatShoppingAmount({ grams, measure }: RecipeIngredient): string {
  if (!measure || !COUNTED_UNITS.includes(measure.unit)) return formatGrams(roundUpGrams(grams));
  const count = Math.ceil(roundTo(grams / measure.grams, 6));
  return formatMeasure(count, measure.unit, roundUpGrams(count * measure.grams));
}

export function formatShoppingList(sections: ShoppingSection[]): string {
  return sections
    .map(({ title, items }) =>
      [title, ...items.map((item) => `- ${item.name}: ${formatShoppingAmount(item)}`)].join('\n'),
    )
    .join('\n\n');
}
