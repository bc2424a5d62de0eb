import type { ReactElement } from 'react';

import { MEAL_LABELS, MEALS } from '../../../lib/nutrition/meals';
import type { MealTimeState } from '../../../lib/nutrition/useMealTime';
import type { LoggedTime } from '../../../lib/time/entryStamp';
import { EntryTimeInput } from '../../records/EntryTimeInput';
import { SelectInput } from '../../ui/SelectInput';

const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

interface MealTimeFieldsProps {
  mealTime: MealTimeState;
  /** The time of the log that is being edited. */
  original?: LoggedTime;
}

export function MealTimeFields({ mealTime, original }: MealTimeFieldsProps): ReactElement {
  return (
    <>
      <SelectInput
        label="Meal"
        options={MEAL_OPTIONS}
        value={mealTime.meal}
        onChange={mealTime.setMeal}
      />
      <EntryTimeInput
        label="When you ate"
        original={original}
        value={mealTime.eatenAt}
        error={mealTime.error}
        onChange={mealTime.setEatenAt}
      />
    </>
  );
}
