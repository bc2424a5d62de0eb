import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ReactElement } from 'react';

import { MEAL_LABELS, MEALS } from '../../../lib/nutrition/meals';
import type { MealTimeState } from '../../../lib/nutrition/useMealTime';
import { useNow } from '../../../lib/time/useClock';
import { DateTimeInput } from '../../ui/DateTimeInput';
import { SelectInput } from '../../ui/SelectInput';

const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

interface MealTimeFieldsProps {
  mealTime: MealTimeState;
  /** Shows the time on a clock this far ahead of the phone's, for a log made in another zone. */
  clockShiftMs?: number;
}

export function MealTimeFields({ mealTime, clockShiftMs = 0 }: MealTimeFieldsProps): ReactElement {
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
        hint={clockShiftMs === 0 ? undefined : 'In the local time of where you ate'}
        value={addMilliseconds(mealTime.eatenAt, clockShiftMs)}
        maximumDate={addMilliseconds(now, clockShiftMs)}
        error={mealTime.error}
        onChange={(shownTime) => mealTime.setEatenAt(addMilliseconds(shownTime, -clockShiftMs))}
      />
    </>
  );
}
