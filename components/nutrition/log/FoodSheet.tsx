import { useState, type ReactElement, type ReactNode } from 'react';

import { useActiveLow } from '../../../lib/glucose/useGlucose';
import {
  LOW_TREATMENT_FOOD_IDS,
  type InitialAmount,
  type LoggableFood,
} from '../../../lib/nutrition/loggableFoods';
import { useFoodAmount } from '../../../lib/nutrition/useFoodAmount';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';
import { MealResponseNotice } from '../insights/MealResponseNotice';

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

  function submitFood(): void {
    setIsSubmitted(true);
    if (servings.isValid) void logFoods([{ ...serving, servings: servings.value, isLowTreatment }]);
  }

  const treatmentToggle = (
    <LowTreatmentToggle value={isLowTreatment} onChange={setIsLowTreatment} />
  );
  const details = (
    <>
      <Divider />
      <Stack gap="none">
        <Row wraps justify="between" gap="none">
          <FavouriteButton foodId={food.foodId} hasLabel />
          {!isLowTreatment && !isLowActive && suggestions}
        </Row>
        {!isLikelyTreatment && treatmentToggle}
      </Stack>
      <StyledText variant="caption">
        {food.isEstimate && 'An estimate: recipes and portions vary. '}
        Source: {food.source ?? 'your earlier entry'}.
      </StyledText>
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
