import type { WeightUnit } from '../api/generated';
import { formatRelativeDate } from '../time/formatTime';
import type { LocalDate } from '../time/localDate';

import type { Vital } from './vitalRecords';
import type { WeightProgress } from './weightGoal';
import { formatWeight } from './weightUnits';

/** Says what the current weight is: the latest weigh-in, or the start weight before the first. */
export function describeWeighInDate(latestWeighIn: Vital | undefined, today: LocalDate): string {
  if (!latestWeighIn) return 'Start weight';
  return `Weight · ${formatRelativeDate(latestWeighIn.localDate, today)}`;
}

export function describeRemainingWeight(
  { isReached, remainingKg }: WeightProgress,
  unit: WeightUnit,
): string {
  return isReached ? 'Goal reached' : `${formatWeight(remainingKg, unit)} to go`;
}

/** Returns null unless the weight is below the start weight. */
export function describeLostWeight(
  { lostKg, percent }: WeightProgress,
  unit: WeightUnit,
): string | null {
  return percent > 0 ? `${formatWeight(lostKg, unit)} down` : null;
}
