import { useState } from 'react';

import type { Meal } from '../api/generated';
import { useServices } from '../services/ServicesContext';
import type { LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import { useNow, useTimeZone } from '../time/useClock';

import type { MealTime } from './foodLogs';
import { suggestMeal, suggestMealTime } from './meals';

export interface MealTimeDefaults {
  meal?: Meal;
  localDate?: LocalDate;
  eatenAt?: Date;
}

export interface MealTimeState extends MealTime {
  localDate: LocalDate;
  isEdited: boolean;
  error: string | undefined;
  setMeal: (meal: Meal) => void;
  setEatenAt: (eatenAt: Date) => void;
  /** Reads the clock afresh, for saving. Returns null if the member chose a future time. */
  resolveMealTime: () => MealTime | null;
}

/** Until the member picks a time, it follows the meal slot and the clock. */
export function useMealTime(defaults: MealTimeDefaults): MealTimeState {
  const { clock } = useServices();
  const now = useNow();
  const timeZone = useTimeZone();
  const [initialMeal] = useState(() => defaults.meal ?? suggestMeal(now, timeZone));
  const [meal, setMeal] = useState(initialMeal);
  const [chosenTime, setChosenTime] = useState<Date>();

  const getEatenAt = (currentTime: Date): Date =>
    chosenTime ??
    defaults.eatenAt ??
    suggestMealTime(
      meal,
      defaults.localDate ?? getLocalDate(currentTime, timeZone),
      currentTime,
      timeZone,
    );
  const eatenAt = getEatenAt(now);
  const isInFuture = chosenTime !== undefined && chosenTime > clock.getNow();

  return {
    meal,
    eatenAt,
    localDate: getLocalDate(eatenAt, timeZone),
    isEdited: chosenTime !== undefined || meal !== initialMeal,
    error: isInFuture ? 'That time has not come yet. Choose when you ate.' : undefined,
    setMeal,
    setEatenAt: setChosenTime,
    resolveMealTime: () => (isInFuture ? null : { meal, eatenAt: getEatenAt(clock.getNow()) }),
  };
}
