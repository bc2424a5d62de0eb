import { Fragment, type ReactElement } from 'react';

import { formatGrams } from '../../../lib/nutrition/formatFood';
import { sumPlannedCarbs, type PlannedMeal } from '../../../lib/nutrition/mealPlanner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Divider } from '../../ui/Divider';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';

import { RecipeRow } from './RecipeRow';

interface SwapMealSheetProps {
  title: string;
  alternatives: PlannedMeal[];
  /** The day's meals without the one being replaced. */
  otherMeals: PlannedMeal[];
  onSelect: (meal: PlannedMeal) => void;
  onClose: () => void;
}

export function SwapMealSheet({
  title,
  alternatives,
  otherMeals,
  onSelect,
  onClose,
}: SwapMealSheetProps): ReactElement {
  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      <StyledText color="textSecondary">Portions fit the rest of your day.</StyledText>
      <Stack gap="none">
        {alternatives.map((alternative) => (
          <Fragment key={alternative.recipe.id}>
            <Divider />
            <RecipeRow
              recipe={alternative.recipe}
              servings={alternative.servings}
              status={
                <StyledText variant="caption" color="food" isBold>
                  Day total {formatGrams(sumPlannedCarbs([...otherMeals, alternative]))}
                </StyledText>
              }
              onPress={() => onSelect(alternative)}
            />
          </Fragment>
        ))}
      </Stack>
    </BottomSheet>
  );
}
