import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { Recipe } from '../../../lib/api/generated';
import { formatGrams, formatServingCount, joinDetails } from '../../../lib/nutrition/formatFood';
import { RECIPE_SERVING_LABEL } from '../../../lib/nutrition/loggableFoods';
import type { PlannedMeal } from '../../../lib/nutrition/mealPlanner';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { ListItem, type ListItemProps } from '../../ui/ListItem';
import { StyledText } from '../../ui/StyledText';

import { RecipePlate } from './RecipePlate';

export function openPlannedMeal({ recipe, date, meal, servings }: PlannedMeal): void {
  router.push({ pathname: `/nutrition/recipes/${recipe.id}`, params: { date, meal, servings } });
}

interface RecipeRowProps extends Pick<ListItemProps, 'overline' | 'action' | 'onPress'> {
  recipe: Recipe;
  servings?: number;
  status?: ReactNode;
}

export function RecipeRow({
  recipe,
  servings = 1,
  status,
  ...itemProps
}: RecipeRowProps): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <ListItem
      title={recipe.title}
      leading={!isNarrow && <RecipePlate recipe={recipe} />}
      hasChevron={false}
      subtitle={
        <>
          <StyledText variant="caption">
            {joinDetails(
              `${formatGrams(recipe.carbsG * servings)} carbs`,
              `${recipe.minutes}\u00a0min`,
              servings !== 1 && formatServingCount(RECIPE_SERVING_LABEL, servings),
            )}
          </StyledText>
          {status}
        </>
      }
      {...itemProps}
    />
  );
}
