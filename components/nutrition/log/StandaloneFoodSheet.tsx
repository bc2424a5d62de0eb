import type { ReactElement } from 'react';

import { useMealTime, type MealTimeDefaults } from '../../../lib/nutrition/useMealTime';

import { FoodSheet, type FoodSelection } from './FoodSheet';

interface StandaloneFoodSheetProps extends FoodSelection, MealTimeDefaults {
  onClose: () => void;
}

/** Logs one food from outside the log screen, with its own meal and time. */
export function StandaloneFoodSheet({
  food,
  initialAmount,
  onClose,
  ...defaults
}: StandaloneFoodSheetProps): ReactElement {
  const mealTime = useMealTime(defaults);
  return (
    <FoodSheet
      food={food}
      initialAmount={initialAmount}
      mealTime={mealTime}
      onClose={onClose}
      onLogged={onClose}
    />
  );
}
