import { useState, type ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import type { Recipe } from '../../../lib/api/generated';
import { formatNumber } from '../../../lib/input/parseNumber';
import { formatGrams, formatServingCount } from '../../../lib/nutrition/formatFood';
import {
  convertRecipe,
  RECIPE_ID_PREFIX,
  RECIPE_SERVING_LABEL,
} from '../../../lib/nutrition/loggableFoods';
import { stepAmount } from '../../../lib/nutrition/portions';
import { RECIPE_TAG_LABELS } from '../../../lib/nutrition/recipes';
import { formatCookingAmount, scaleIngredients } from '../../../lib/nutrition/shoppingList';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { StatusBadge } from '../../ui/StatusBadge';
import { StatValue } from '../../ui/StatValue';
import { Stepper } from '../../ui/Stepper';
import { StyledText } from '../../ui/StyledText';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { CarbCutCaution } from '../CarbCutCaution';
import { MealResponseNotice } from '../insights/MealResponseNotice';
import { NumberedSteps } from '../NumberedSteps';
import { NutrientTiles } from '../NutrientTiles';

import { RecipePlate } from './RecipePlate';

interface RecipeDetailsProps {
  recipe: Recipe;
  /** The member's portion, if the recipe was opened from the plan. */
  plannedServings?: number;
}

export function RecipeDetails({ recipe, plannedServings }: RecipeDetailsProps): ReactElement {
  const { diet } = useProfile();
  const { isNarrow } = useTheme();
  const [servings, setServings] = useState(plannedServings ?? recipe.servings);
  const changeServings = (direction: 1 | -1): void =>
    setServings(stepAmount(servings, direction, convertRecipe(recipe)));

  return (
    <>
      <RecipePlate recipe={recipe} isBanner />
      <StyledText variant="title" role="heading">
        {recipe.title}
      </StyledText>
      {recipe.tags.length > 0 && (
        <Row wraps gap="xs">
          {recipe.tags.map((tag) => (
            <StatusBadge key={tag} label={RECIPE_TAG_LABELS[tag]} icon="checkmark" tone="brand" />
          ))}
        </Row>
      )}
      <SurfaceCard>
        <Row wraps justify="around">
          <StatValue value={formatGrams(recipe.carbsG)} label="carbs" color="food" />
          <StatValue value={formatNumber(recipe.kcal)} label="kcal" />
          <StatValue value={String(recipe.minutes)} label="minutes" />
        </Row>
        <NutrientTiles
          gramsByLabel={{ Fibre: recipe.fiberG, Protein: recipe.proteinG, Fat: recipe.fatG }}
        />
        <StyledText variant="caption" align="center">
          One serving, estimated from USDA data
        </StyledText>
      </SurfaceCard>
      <MealResponseNotice foodId={RECIPE_ID_PREFIX + recipe.id} />
      {recipe.tags.includes('low_carb') && <CarbCutCaution />}

      <SectionLabel>Ingredients</SectionLabel>
      <SurfaceCard>
        <Stepper
          label="servings to cook"
          valueText={formatServingCount(RECIPE_SERVING_LABEL, servings)}
          caption={`${formatGrams(recipe.carbsG * servings)} carbs in all`}
          onDecrement={() => changeServings(-1)}
          onIncrement={() => changeServings(1)}
        />
        <Divider />
        {scaleIngredients(recipe, servings).map((ingredient) => (
          <Row
            key={ingredient.key}
            stacksWhenNarrow
            align="start"
            gap={isNarrow ? 'none' : 'xs'}
            accessible
          >
            <StyledText flex={!isNarrow}>{ingredient.name}</StyledText>
            <StyledText color="textSecondary">{formatCookingAmount(ingredient)}</StyledText>
          </Row>
        ))}
        {diet === 'halal' && (
          <StyledText variant="caption">Choose halal-certified meat, cheese and sauces.</StyledText>
        )}
        {diet === 'vegetarian' &&
          recipe.ingredientAmounts.some(({ aisle }) => aisle === 'dairy') && (
            <StyledText variant="caption">
              Check that any cheese is made without animal rennet.
            </StyledText>
          )}
      </SurfaceCard>

      <SectionLabel>Method</SectionLabel>
      <NumberedSteps steps={recipe.steps} />
    </>
  );
}
