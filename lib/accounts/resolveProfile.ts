import type { Profile } from '../api/generated';
import type { ProfilePatch } from '../store/openProfileStore';
import { calculateGoalWeightKg } from '../vitals/weightGoal';

import { getTargetRules } from './targets';

/** Applies `pendingPatch` and the fields that the server derives from it, so that both hold offline. */
export function resolveProfile(confirmedProfile: Profile, pendingPatch: ProfilePatch): Profile {
  const profile = { ...confirmedProfile, ...pendingPatch };
  const { startWeightKg, maternityStatus } = pendingPatch;
  if (startWeightKg) profile.goalWeightKg = calculateGoalWeightKg(startWeightKg);
  if (maternityStatus) {
    const { minimum } = getTargetRules(maternityStatus).dailyCarbG;
    profile.dailyCarbG = Math.max(profile.dailyCarbG, minimum);
  }
  return profile;
}
