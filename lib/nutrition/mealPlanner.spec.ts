import { createRecipe, createRecipeBook, createSeededRandom } from '../../test/nutritionFactories';
import { listDatesInRange } from '../time/localDate';

import { listMealAlternatives, planMeals, sumPlannedCarbs } from './mealPlanner';
import { getMealCarbTarget, recommendRecipes } from './recipes';

const DATES = listDatesInRange({ startDate: '2027-01-11', endDate: '2027-01-17' });
const RECIPES = createRecipeBook();
const PREFERENCES = { region: 'singapore', diet: 'vegan', dailyCarbG: 160 };

function planWeek(preferences = {}) {
  return planMeals(RECIPES, { ...PREFERENCES, ...preferences }, DATES, createSeededRandom());
}

function getDay(plan, date) {
  return plan.filter((meal) => meal.date === date);
}

it('fills four slots on each date', () => {
  expect(new Set(planWeek().map(({ date, meal }) => date + meal)).size).toBe(28);
});

it.each([50, 100, 160, 250, 400])('keeps every day within 10%% of %d g', (dailyCarbG) => {
  const plan = planWeek({ dailyCarbG });
  const errors = DATES.map((date) => Math.abs(sumPlannedCarbs(getDay(plan, date)) - dailyCarbG));
  expect(Math.max(...errors)).toBeLessThanOrEqual(dailyCarbG * 0.1);
});

it.each([100, 160])('gives every main meal half its share of %d g or more', (dailyCarbG) => {
  const mainMeals = planWeek({ dailyCarbG }).filter(({ meal }) => meal !== 'snack');
  const shareRatios = mainMeals.map(
    ({ meal, recipe, servings }) =>
      (recipe.carbsG * servings) / getMealCarbTarget(meal, dailyCarbG),
  );
  expect(Math.min(...shareRatios)).toBeGreaterThanOrEqual(0.5);
});

it('plans no recipe that breaks the diet', () => {
  expect(planWeek({ diet: 'halal' }).map(({ recipe }) => recipe.title)).not.toContain('Pork soup');
});

it('uses no recipe twice in one day', () => {
  expect(new Set(planWeek().map(({ date, recipe }) => date + recipe.id)).size).toBe(28);
});

it('names the meal for which no recipe suits', () => {
  expect(() => planWeek({ region: 'us' })).toThrow('no breakfast for region us and diet vegan');
});

describe('listMealAlternatives', () => {
  const day = getDay(planWeek(), DATES[0]);
  const alternatives = listMealAlternatives(RECIPES, PREFERENCES, day, day[1]);

  it('offers only meals that keep the day within 10% of the target', () => {
    const totals = alternatives.map((meal) => sumPlannedCarbs(day.with(1, meal)));
    expect(totals.length).toBeGreaterThan(0);
    expect(totals.filter((total) => Math.abs(total - 160) > 16)).toEqual([]);
  });

  it('offers nothing that the day already has', () => {
    const recipes = [...day, ...alternatives].map(({ recipe }) => recipe);
    expect(new Set(recipes).size).toBe(recipes.length);
  });
});

it("recommends the recipe nearest its meal's share of the target first", () => {
  const recipes = [createRecipe({ carbsG: 50 }), createRecipe({ carbsG: 20 })];
  expect(recommendRecipes(recipes, { ...PREFERENCES, dailyCarbG: 70 })[0].carbsG).toBe(20);
});
