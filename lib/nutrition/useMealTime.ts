import { useState } from 'react';

import type { Meal } from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { HOUR_MS, type LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import { useNow, useTimeZone } from '../time/useClock';

import type { MealTime } from './foodLogs';
import { suggestMeal, suggestMealDate, suggestMealTime } from './meals';

/** A screen left open this long is being used for another meal. */
const SELECTION_TIMEOUT_MS = 2 * HOUR_MS;

interface MealSelection {
  startedAt: Date;
  meal?: Meal;
  eatenAt?: Date;
}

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
  const [selection, setSelection] = useState<MealSelection>({ startedAt: now });
  const isExpired = now.getTime() - selection.startedAt.getTime() > SELECTION_TIMEOUT_MS;
  // The form for an existing log keeps its edits.
  if (isExpired && !defaults.eatenAt) setSelection({ startedAt: now });

  const initialMeal = defaults.meal ?? suggestMeal(selection.startedAt, timeZone);
  const { meal = initialMeal, eatenAt: chosenTime } = selection;

  const getEatenAt = (currentTime: Date): Date =>
    chosenTime ??
    defaults.eatenAt ??
    suggestMealTime(
      meal,
      defaults.localDate ?? suggestMealDate(meal, currentTime, timeZone),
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
    setMeal: (nextMeal) => setSelection({ ...selection, meal: nextMeal }),
    setEatenAt: (nextTime) => setSelection({ ...selection, eatenAt: nextTime }),
    resolveMealTime: () => (isInFuture ? null : { meal, eatenAt: getEatenAt(clock.getNow()) }),
  };
}
