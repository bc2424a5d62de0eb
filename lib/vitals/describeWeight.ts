import type { WeightUnit } from '../api/generated';
import { formatRelativeDate } from '../time/formatTime';
import { countDaysBetween, type LocalDate } from '../time/localDate';

import type { Vital } from './vitalRecords';
import { calculateWeightProgress, type LossGoal } from './weightGoal';
import { formatWeightDifference } from './weightUnits';

/** Says what the current weight is: the latest weigh-in, or the start weight before the first. */
export function describeWeighInDate(latestWeighIn: Vital | undefined, today: LocalDate): string {
  if (!latestWeighIn) return 'Start weight';
  const dayCount = countDaysBetween(latestWeighIn.localDate, today);
  const dateText =
    dayCount > 1 ? `${dayCount} days ago` : formatRelativeDate(latestWeighIn.localDate, today);
  return `Weight · ${dateText}`;
}

export function describeRemainingWeight(
  goal: LossGoal,
  weightKg: number,
  unit: WeightUnit,
): string {
  if (calculateWeightProgress(goal, weightKg).isReached) return 'Goal reached';
  return `${formatWeightDifference(weightKg, goal.goalWeightKg, unit)} to go`;
}

/** Returns null unless `weightKg` is below the start weight. */
export function describeLostWeight(
  goal: LossGoal,
  weightKg: number,
  unit: WeightUnit,
): string | null {
  if (calculateWeightProgress(goal, weightKg).percent === 0) return null;
  return `${formatWeightDifference(goal.startWeightKg, weightKg, unit)} down`;
}
