import type { ReactElement } from 'react';

import type { Meal } from '../../../lib/api/generated';
import {
  listRepeatableMeals,
  type FoodLogRecord,
  type LoggedMeal,
} from '../../../lib/nutrition/foodLogs';
import { MEAL_LABELS } from '../../../lib/nutrition/meals';
import { formatRelativeDate } from '../../../lib/time/formatTime';
import { addLocalDays, type LocalDate } from '../../../lib/time/localDate';
import { useToday } from '../../../lib/time/useClock';
import { ListCard } from '../../ui/ListCard';
import { SectionLabel } from '../../ui/SectionLabel';
import { LoggedMealRow } from '../LoggedMealRow';

function formatMealTitle({ localDate, meal }: LoggedMeal, today: LocalDate): string {
  return localDate === addLocalDays(today, -1)
    ? `Yesterday’s ${meal}`
    : `${MEAL_LABELS[meal]}, ${formatRelativeDate(localDate, today)}`;
}

interface RepeatableMealsProps {
  recentLogs: readonly FoodLogRecord[];
  /** The day and slot being logged. That slot's meal is listed first. */
  localDate: LocalDate;
  meal: Meal;
  onSelect: (loggedMeal: LoggedMeal) => void;
}

export function RepeatableMeals({
  recentLogs,
  localDate,
  meal,
  onSelect,
}: RepeatableMealsProps): ReactElement | null {
  const today = useToday();
  const loggedMeals = listRepeatableMeals(recentLogs, localDate).sort(
    (first, second) => Number(second.meal === meal) - Number(first.meal === meal),
  );
  if (loggedMeals.length === 0) return null;
  return (
    <>
      <SectionLabel>Repeat a meal</SectionLabel>
      <ListCard>
        {loggedMeals.map((loggedMeal) => (
          <LoggedMealRow
            key={loggedMeal.meal}
            title={formatMealTitle(loggedMeal, today)}
            icon="repeat"
            logs={loggedMeal.logs}
            onPress={() => onSelect(loggedMeal)}
          />
        ))}
      </ListCard>
    </>
  );
}
