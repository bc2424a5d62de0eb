import type { Food, Recipe } from '../lib/api/generated';
import type { FoodLogRecord } from '../lib/nutrition/foodLogs';

const CHICKEN_RICE = {
  name: 'Steamed chicken rice',
  servingLabel: '1 plate',
  servingG: 380,
  kcal: 560,
  carbsG: 68,
  proteinG: 28,
  fatG: 19,
  fiberG: 2,
};

let nextId = 1;

export function createFood(fields: Partial<Food> = {}): Food {
  return {
    id: `dish:${nextId++}`,
    region: 'singapore',
    ...CHICKEN_RICE,
    source: 'Test table',
    everydayRank: 1,
    ...fields,
  };
}

export function createLog(fields: Partial<FoodLogRecord> = {}): FoodLogRecord {
  return {
    id: `log-${nextId++}`,
    foodId: 'dish:chicken-rice',
    ...CHICKEN_RICE,
    isEstimate: true,
    isLowTreatment: false,
    servings: 1,
    meal: 'lunch',
    loggedAt: '2027-01-12T04:30:00.000Z',
    localDate: '2027-01-12',
    utcOffsetMinutes: 480,
    ...fields,
  };
}

export function createRecipe(fields: Partial<Recipe> = {}): Recipe {
  return {
    id: `recipe-${nextId++}`,
    title: 'Tofu and kai lan',
    region: 'singapore',
    meals: ['lunch', 'dinner'],
    diets: ['vegetarian', 'vegan', 'halal'],
    tags: [],
    minutes: 20,
    servings: 2,
    servingG: 400,
    kcal: 450,
    carbsG: 50,
    proteinG: 25,
    fatG: 16,
    fiberG: 8,
    ingredients: ['Firm tofu, 260 g'],
    ingredientAmounts: [
      { key: 'tofu_firm', name: 'Firm tofu', aisle: 'chilled', grams: 260, measure: null },
    ],
    steps: ['Brown the tofu.'],
    ...fields,
  };
}

/** Enough vegan Singaporean recipes to plan a week, and one pork dish. */
export function createRecipeBook(): Recipe[] {
  const createMany = (title: string, meals: Recipe['meals'], carbs: number[], kcal: number) =>
    carbs.map((carbsG, index) =>
      createRecipe({ title: `${title} ${index + 1}`, meals, carbsG, kcal }),
    );
  return [
    ...createMany('Porridge', ['breakfast'], [10, 38, 42, 45, 47], 360),
    ...createMany('Rice bowl', ['lunch', 'dinner'], [12, 14, 45, 47, 48, 50, 51, 52, 56], 440),
    ...createMany('Fruit plate', ['snack'], [5, 18, 20, 22], 150),
    createRecipe({ title: 'Pork soup', diets: [] }),
  ];
}

/** A repeatable stand-in for `Math.random` (Park and Miller's generator). */
export function createSeededRandom(): () => number {
  let state = 1;
  return () => (state = (state * 16807) % 2147483647) / 2147483647;
}
