import { useState, type ReactElement, type ReactNode } from 'react';

import { useActiveLow } from '../../../lib/glucose/useGlucose';
import {
  LOW_TREATMENT_FOOD_IDS,
  type InitialAmount,
  type LoggableFood,
} from '../../../lib/nutrition/loggableFoods';
import { scaleNutrients } from '../../../lib/nutrition/portions';
import { useFoodAmount } from '../../../lib/nutrition/useFoodAmount';
import { Row } from '../../ui/Row';
import { StyledText } from '../../ui/StyledText';
import { MealResponseNotice } from '../insights/MealResponseNotice';
import { NutrientTiles } from '../NutrientTiles';

import { AmountFields } from './AmountFields';
import { FavouriteButton } from './FavouriteButton';
import { LogSheet, type SheetProps } from './LogSheet';
import { LowTreatmentToggle } from './LowTreatmentToggle';
import { useLogFoods } from './useLogFoods';

export interface FoodSelection {
  food: LoggableFood;
  initialAmount?: InitialAmount;
}

interface FoodSheetProps extends SheetProps, FoodSelection {
  /** Lower-carb suggestions. They are hidden during a low, and for a food that treats one. */
  suggestions?: ReactNode;
}

export function FoodSheet({
  food,
  initialAmount,
  suggestions,
  mealTime,
  onClose,
  onLogged,
}: FoodSheetProps): ReactElement {
  const amount = useFoodAmount(food, initialAmount);
  const logFoods = useLogFoods(mealTime, onLogged);
  const isLowActive = useActiveLow() !== null;
  const [isLikelyTreatment] = useState(isLowActive || LOW_TREATMENT_FOOD_IDS.includes(food.foodId));
  const [isLowTreatment, setIsLowTreatment] = useState(isLikelyTreatment);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { serving, servings } = amount;
  const nutrients = scaleNutrients(serving, servings.isValid ? servings.value : 0);

  function submitFood(): void {
    setIsSubmitted(true);
    if (servings.isValid) void logFoods([{ ...serving, servings: servings.value, isLowTreatment }]);
  }

  const treatmentToggle = (
    <LowTreatmentToggle value={isLowTreatment} onChange={setIsLowTreatment} />
  );
  const details = (
    <>
      {!isLowTreatment && !isLowActive && suggestions}
      {servings.isValid && (
        <NutrientTiles
          gramsByLabel={{
            Weight: (serving.servingG ?? 0) * servings.value,
            Fibre: nutrients.fiberG,
            Protein: nutrients.proteinG,
            Fat: nutrients.fatG,
          }}
        />
      )}
      <Row>
        <StyledText flex variant="caption">
          {food.isEstimate && 'An estimate: recipes and portions vary. '}
          Source: {food.source ?? 'your earlier entry'}.
        </StyledText>
        <FavouriteButton foodId={food.foodId} />
      </Row>
      {!isLikelyTreatment && treatmentToggle}
    </>
  );

  return (
    <LogSheet
      title={food.name}
      mealTime={mealTime}
      details={details}
      onClose={onClose}
      onSubmit={submitFood}
    >
      <AmountFields amount={amount} isSubmitted={isSubmitted} />
      {isLikelyTreatment && treatmentToggle}
      <MealResponseNotice foodId={food.foodId} />
    </LogSheet>
  );
}
