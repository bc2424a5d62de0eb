import { useMemo } from 'react';

import { useRecords, useRecordsInRange } from '../accounts/useRecords';
import { getTrailingRange } from '../time/localDate';
import { useToday } from '../time/useClock';

import type { FoodLogRecord } from './foodLogs';

const RECENT_DAY_COUNT = 30;

export function useRecentLogs(): ReturnType<typeof useRecordsInRange<'foodLogs'>> {
  return useRecordsInRange('foodLogs', getTrailingRange(useToday(), RECENT_DAY_COUNT));
}

/** The ids of the member's favourites, and of the foods in `recentLogs`. */
export function useFamiliarFoodIds(recentLogs: readonly FoodLogRecord[]): ReadonlySet<string> {
  const favourites = useRecords('favouriteFoods');
  return useMemo(
    () => new Set([...recentLogs, ...favourites].map(({ foodId }) => foodId)),
    [recentLogs, favourites],
  );
}
