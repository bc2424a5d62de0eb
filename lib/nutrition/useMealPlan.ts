import { useMemo } from 'react';

import { useAccount, useMemberProfile } from '../accounts/useAccount';
import { useRecordsInRange } from '../accounts/useRecords';
import type { Recipe } from '../api/generated';
import type { DateRange } from '../time/localDate';
import { getUtcOffsetMinutes } from '../time/timeZone';

import { getPlannedMealId, type PlannedMeal } from './mealPlanner';
import { MEALS } from './meals';
import { matchesDiet } from './recipes';

export interface MealPlan {
  /** By date and slot. A meal that no longer suits the member's diet is left out. */
  meals: PlannedMeal[];
  /** Rejects if a slot cannot be written. Each slot has one id, so a retry is harmless. */
  saveMeals: (meals: PlannedMeal[]) => Promise<void>;
}

export function useMealPlan(recipes: readonly Recipe[], range: DateRange): MealPlan {
  const { store, services } = useAccount();
  const { diet } = useMemberProfile();
  // The store always holds the last 7 days and everything later, so there is nothing to load.
  const { records } = useRecordsInRange('mealPlan', range);

  const meals = useMemo(
    () =>
      records
        .flatMap(({ date, meal, recipeId, servings }) => {
          const recipe = recipes.find(({ id }) => id === recipeId);
          return recipe && matchesDiet(recipe, diet) ? [{ date, meal, recipe, servings }] : [];
        })
        .sort(
          (first, second) =>
            first.date.localeCompare(second.date) ||
            MEALS.indexOf(first.meal) - MEALS.indexOf(second.meal),
        ),
    [records, recipes, diet],
  );

  async function saveMeals(plannedMeals: PlannedMeal[]): Promise<void> {
    const { clock } = services;
    const utcOffsetMinutes = getUtcOffsetMinutes(clock.getNow(), clock.getTimeZone());
    for (const { date, meal, recipe, servings } of plannedMeals) {
      await store.saveRecord('mealPlan', {
        id: getPlannedMealId({ date, meal }),
        date,
        meal,
        recipeId: recipe.id,
        servings,
        localDate: date,
        utcOffsetMinutes,
      });
    }
  }

  return { meals, saveMeals };
}
