import type { FoodLog } from '../api/generated';
import type { LocalDate } from '../time/localDate';

export interface NutritionTotals {
  /** What counts towards the carb target: everything except sugar taken to treat a low. */
  carbsG: number;
  lowTreatmentCarbsG: number;
  /** The sum of the known figures. */
  kcal: number;
  /** Some log has no energy figure, so `kcal` is a lower bound. */
  hasUnknownKcal: boolean;
  fiberG: number;
  hasUnknownFiber: boolean;
  logCount: number;
}

export interface DailyTotals extends NutritionTotals {
  localDate: LocalDate;
}

type CountedLog = Pick<FoodLog, 'servings' | 'carbsG' | 'kcal' | 'fiberG' | 'isLowTreatment'>;

export function sumFoodLogs(logs: readonly CountedLog[]): NutritionTotals {
  const sumField = (items: readonly CountedLog[], field: 'carbsG' | 'kcal' | 'fiberG'): number =>
    items.reduce((total, log) => total + (log[field] ?? 0) * log.servings, 0);
  const mealLogs = logs.filter((log) => !log.isLowTreatment);
  const lowTreatmentLogs = logs.filter((log) => log.isLowTreatment);
  return {
    carbsG: sumField(mealLogs, 'carbsG'),
    lowTreatmentCarbsG: sumField(lowTreatmentLogs, 'carbsG'),
    kcal: sumField(logs, 'kcal'),
    hasUnknownKcal: logs.some((log) => log.kcal === null),
    fiberG: sumField(logs, 'fiberG'),
    hasUnknownFiber: mealLogs.some((log) => log.fiberG === null),
    logCount: logs.length,
  };
}

/** Returns one entry for each date that has a log, oldest first. */
export function listDailyTotals(
  logs: readonly (CountedLog & { localDate: LocalDate })[],
): DailyTotals[] {
  const logsByDate = new Map<LocalDate, CountedLog[]>();
  for (const log of logs) {
    logsByDate.set(log.localDate, [...(logsByDate.get(log.localDate) ?? []), log]);
  }
  return [...logsByDate]
    .map(([localDate, dayLogs]) => ({ localDate, ...sumFoodLogs(dayLogs) }))
    .sort((first, second) => first.localDate.localeCompare(second.localDate));
}
