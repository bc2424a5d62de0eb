import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { REGION_LABELS } from '../../../lib/nutrition/regions';
import { useMemberProfile } from '../../../lib/accounts/useAccount';
import type { Meal, Recipe, Region } from '../../../lib/api/generated';
import { formatGrams, joinDetails } from '../../../lib/nutrition/formatFood';
import { MEAL_LABELS, MEALS } from '../../../lib/nutrition/meals';
import { RECIPE_TAG_LABELS, recommendRecipes } from '../../../lib/nutrition/recipes';
import { OptionChips } from '../../ui/OptionChips';
import { SectionLabel } from '../../ui/SectionLabel';
import { SelectInput } from '../../ui/SelectInput';

import { RecipeCard } from './RecipeCard';
import { RecipeRow } from './RecipeRow';

const MEAL_OPTIONS = [
  { value: 'all', label: 'All' },
  ...MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] })),
] as const;

const REGION_OPTIONS = Object.entries(REGION_LABELS).map(([value, label]) => ({
  value: value as Region,
  label,
}));

export function RecipeBrowser({ recipes }: { recipes: Recipe[] }): ReactElement {
  const profile = useMemberProfile();
  const [region, setRegion] = useState(profile.region);
  const [mealFilter, setMealFilter] = useState<Meal | 'all'>('all');
  const meal = mealFilter === 'all' ? undefined : mealFilter;
  return (
    <>
      <OptionChips
        label="Meal"
        isLabelHidden
        layout="scroll"
        options={MEAL_OPTIONS}
        value={mealFilter}
        onChange={setMealFilter}
      />
      <SelectInput
        label="Recipes from"
        isLabelHidden
        options={REGION_OPTIONS}
        value={region}
        onChange={setRegion}
      />
      <SectionLabel>{`Best for ${formatGrams(profile.dailyCarbG)} of carbs a day`}</SectionLabel>
      {recommendRecipes(recipes, { ...profile, region }, meal).map((recipe) => (
        <RecipeCard key={recipe.id}>
          <RecipeRow
            recipe={recipe}
            overline={joinDetails(
              [MEAL_LABELS[recipe.meals[0]], ...recipe.meals.slice(1)].join(' or '),
              recipe.tags.length > 0 && RECIPE_TAG_LABELS[recipe.tags[0]],
            )}
            onPress={() => router.push(`/nutrition/recipes/${recipe.id}`)}
          />
        </RecipeCard>
      ))}
    </>
  );
}
