import { useMemo } from 'react';

import { useRecordsInRange } from '../accounts/useRecords';
import { getTrailingRange } from '../time/localDate';
import { useToday } from '../time/useClock';

import { listMealResponses, MEAL_RESPONSE_DAY_COUNT, type MealResponse } from './mealResponse';

interface MealResponsesResult {
  responses: MealResponse[];
  isLoading: boolean;
  hasError: boolean;
  retry: () => void;
}

/** `responses` is empty until both collections are loaded: a median of some pairs would mislead. */
export function useMealResponses(): MealResponsesResult {
  const range = getTrailingRange(useToday(), MEAL_RESPONSE_DAY_COUNT);
  const logs = useRecordsInRange('foodLogs', range);
  const readings = useRecordsInRange('glucose', range);
  const isLoading = logs.isLoading || readings.isLoading;
  const hasError = logs.hasError || readings.hasError;
  const responses = useMemo(
    () => (isLoading || hasError ? [] : listMealResponses(logs.records, readings.records)),
    [isLoading, hasError, logs.records, readings.records],
  );
  return { responses, isLoading, hasError, retry: logs.hasError ? logs.retry : readings.retry };
}
