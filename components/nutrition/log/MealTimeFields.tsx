import type { ReactElement } from 'react';

import { MEAL_LABELS, MEALS } from '../../../lib/nutrition/meals';
import type { MealTimeState } from '../../../lib/nutrition/useMealTime';
import { useNow } from '../../../lib/time/useClock';
import { DateTimeInput } from '../../ui/DateTimeInput';
import { SelectInput } from '../../ui/SelectInput';

const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

export function MealTimeFields({ mealTime }: { mealTime: MealTimeState }): ReactElement {
  const now = useNow();
  return (
    <>
      <SelectInput
        label="Meal"
        options={MEAL_OPTIONS}
        value={mealTime.meal}
        onChange={mealTime.setMeal}
      />
      <DateTimeInput
        label="When you ate"
        value={mealTime.eatenAt}
        maximumDate={now}
        error={mealTime.error}
        onChange={mealTime.setEatenAt}
      />
    </>
  );
}
