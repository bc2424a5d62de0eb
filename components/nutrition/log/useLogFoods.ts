import { useRef } from 'react';

import { useAccount } from '../../../lib/accounts/useAccount';
import { createFoodLog, type FoodEntry } from '../../../lib/nutrition/foodLogs';
import type { MealTimeState } from '../../../lib/nutrition/useMealTime';
import { useUndoToast } from '../../records/useUndoToast';
import { useToast } from '../../ui/ToastHost';

/**
 * Returns a function that saves one sheet's entries, offers an undo and calls `onLogged`. The sheet
 * keeps its log ids, so a double tap or a retry after a failed write adds nothing twice.
 */
export function useLogFoods(
  mealTime: MealTimeState,
  onLogged: () => void,
): (entries: FoodEntry[]) => Promise<void> {
  const { store, services } = useAccount();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const logIds = useRef<string[]>([]);

  async function deleteLogs(): Promise<void> {
    for (const id of logIds.current) await store.deleteRecord('foodLogs', id);
  }

  return async (entries) => {
    const resolvedTime = mealTime.resolveMealTime();
    if (!resolvedTime) return;
    const timeZone = services.clock.getTimeZone();
    try {
      for (const [index, entry] of entries.entries()) {
        const id = (logIds.current[index] ??= services.createId());
        await store.saveRecord('foodLogs', createFoodLog(id, entry, resolvedTime, timeZone));
      }
    } catch {
      showToast({ kind: 'error', message: 'We could not save that. Please try again.' });
      return;
    }
    showUndoToast(`Added to ${resolvedTime.meal}`, deleteLogs);
    onLogged();
  };
}
