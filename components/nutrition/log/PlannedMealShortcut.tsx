import type { ReactElement } from 'react';

import { useContent } from '../../../lib/accounts/useAccount';
import type { Meal, Recipe } from '../../../lib/api/generated';
import { RECIPE_SOURCE } from '../../../lib/nutrition/contentSources';
import { convertRecipe, RECIPE_SERVING_LABEL } from '../../../lib/nutrition/loggableFoods';
import { isMealLogged } from '../../../lib/nutrition/mealPlanner';
import { useDayLogs } from '../../../lib/nutrition/useDayLogs';
import { useMealPlan } from '../../../lib/nutrition/useMealPlan';
import type { LocalDate } from '../../../lib/time/localDate';
import { SectionLabel } from '../../ui/SectionLabel';
import { RecipeCard } from '../plan/RecipeCard';
import { RecipeRow } from '../plan/RecipeRow';

import type { FoodSelection } from './FoodSheet';

const NO_RECIPES: Recipe[] = [];

interface PlannedMealShortcutProps {
  localDate: LocalDate;
  meal: Meal;
  onSelect: (selection: FoodSelection) => void;
}

/** Offers the slot's planned meal until it is logged. */
export function PlannedMealShortcut({
  localDate,
  meal,
  onSelect,
}: PlannedMealShortcutProps): ReactElement | null {
  const recipes = useContent(RECIPE_SOURCE).content?.recipes ?? NO_RECIPES;
  const { meals } = useMealPlan(recipes, { startDate: localDate, endDate: localDate });
  const logs = useDayLogs(localDate);
  const plannedMeal = meals.find((candidate) => candidate.meal === meal);
  if (!plannedMeal || isMealLogged(plannedMeal, logs)) return null;
  const { recipe, servings } = plannedMeal;
  const initialAmount = { servingLabel: RECIPE_SERVING_LABEL, servings };
  return (
    <>
      <SectionLabel>From your plan</SectionLabel>
      <RecipeCard>
        <RecipeRow
          recipe={recipe}
          servings={servings}
          onPress={() => onSelect({ food: convertRecipe(recipe), initialAmount })}
        />
      </RecipeCard>
    </>
  );
}
