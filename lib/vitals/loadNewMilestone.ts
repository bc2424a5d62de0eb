import type { Account } from '../accounts/Account';
import { getToday } from '../time/useClock';

import { selectVitals, type Vital } from './vitalRecords';
import { findNewMilestone, resolveWeightGoal, type WeightMilestone } from './weightGoal';

/**
 * Returns the milestone that the saved `weighIn` is the first since enrolment to reach. Returns
 * undefined for a back-dated `weighIn`, and while the earlier ones cannot all be read.
 */
export async function loadNewMilestone(
  { profileStore, services, store }: Account,
  weighIn: Vital,
): Promise<WeightMilestone | undefined> {
  const profile = profileStore.getProfile();
  const goal = resolveWeightGoal(profile);
  if (goal?.kind !== 'lose' || !profile.enrolment) return undefined;
  if (!store.state.getState().position.hasFullHistory) return undefined;

  const range = { startDate: profile.enrolment.startDate, endDate: getToday(services.clock) };
  const vitals = await store.loadRecordsInRange('vitals', range).catch(() => []);
  const weighIns = selectVitals(vitals, 'weight');
  if (weighIns.at(-1)?.id !== weighIn.id) return undefined;
  const earlierWeightsKg = weighIns.slice(0, -1).map(({ value1 }) => value1);
  return findNewMilestone(goal, weighIn.value1, Math.min(goal.startWeightKg, ...earlierWeightsKg));
}
