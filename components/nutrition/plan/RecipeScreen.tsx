import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useContent } from '../../../lib/accounts/useAccount';
import { RECIPE_SOURCE } from '../../../lib/nutrition/contentSources';
import {
  convertRecipe,
  RECIPE_ID_PREFIX,
  RECIPE_SERVING_LABEL,
} from '../../../lib/nutrition/loggableFoods';
import { parseMeal } from '../../../lib/nutrition/meals';
import { parsePastDate, parsePlannedServings } from '../../../lib/nutrition/routeParameters';
import { useToday } from '../../../lib/time/useClock';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { PageContainer } from '../../ui/PageContainer';
import { ContentStatus } from '../ContentStatus';
import { FavouriteButton } from '../log/FavouriteButton';
import { StandaloneFoodSheet } from '../log/StandaloneFoodSheet';

import { RecipeDetails } from './RecipeDetails';

/** Route parameters, unvalidated. The optional ones describe a slot of the meal plan. */
export type RecipeParameters = {
  recipeId: string;
  date?: string;
  meal?: string;
  servings?: string;
};

export function RecipeScreen({ recipeId, date, meal, servings }: RecipeParameters): ReactElement {
  const today = useToday();
  const { content, hasError, retry } = useContent(RECIPE_SOURCE);
  const [isLogging, setIsLogging] = useState(false);
  const recipe = content?.recipes.find(({ id }) => id === recipeId);
  const plannedServings = parsePlannedServings(servings);

  if (!recipe) {
    return (
      <PageContainer title="Recipe">
        {content ? (
          <EmptyState
            drawing="search"
            message="We no longer have this recipe."
            action={{ label: 'See recipes', onPress: () => router.dismissTo('/nutrition/meals') }}
          />
        ) : (
          <ContentStatus contentName="recipes" hasError={hasError} retry={retry} />
        )}
      </PageContainer>
    );
  }
  return (
    <PageContainer
      title="Recipe"
      rightAction={<FavouriteButton foodId={RECIPE_ID_PREFIX + recipe.id} />}
      footer={<ActionButton label="Log this meal" icon="add" onPress={() => setIsLogging(true)} />}
    >
      <RecipeDetails recipe={recipe} plannedServings={plannedServings} />
      {isLogging && (
        <StandaloneFoodSheet
          food={convertRecipe(recipe)}
          initialAmount={{ servingLabel: RECIPE_SERVING_LABEL, servings: plannedServings ?? 1 }}
          meal={parseMeal(meal)}
          localDate={parsePastDate(date, today)}
          onClose={() => setIsLogging(false)}
        />
      )}
    </PageContainer>
  );
}
