import { getChangedFields } from '../accounts/profileForm';
import { getTargetFormValues, getTargetPatch, type TargetName } from '../accounts/targets';
import type { Profile, SetMemberTargetsData } from '../api/generated';
import type { ParseResult } from '../input/parseNumber';
import { resolveWeightGoal } from '../vitals/weightGoal';
import { formatWeightValue, parseWeight } from '../vitals/weightUnits';

export type TargetsFormValues = Record<TargetName | 'coachGoalWeightKg', string>;
type TargetsPatch = NonNullable<SetMemberTargetsData['body']>;

export function getTargetsFormValues(profile: Profile): TargetsFormValues {
  const { coachGoalWeightKg, weightUnit } = profile;
  return {
    ...getTargetFormValues(profile),
    coachGoalWeightKg:
      coachGoalWeightKg === null ? '' : formatWeightValue(coachGoalWeightKg, weightUnit),
  };
}

/** `text` is in the member's unit. Empty text gives null, which selects the programme's goal. */
export function parseGoalWeight(text: string, profile: Profile): ParseResult<number | null> {
  if (text.trim() === '') return { isValid: true, value: null };
  const result = parseWeight(text, profile.weightUnit, profile.coachGoalWeightKg);
  if (!result.isValid || result.value === profile.coachGoalWeightKg) return result;
  const goal = resolveWeightGoal({ ...profile, coachGoalWeightKg: result.value });
  if (goal?.kind === 'keep_steady' && goal.reason === 'low_bmi') {
    return { isValid: false, message: 'That is a BMI under 20. Enter a higher goal.' };
  }
  return result;
}

/** Keeps only what differs from `profile`, so that a member's own concurrent change survives. */
export function getChangedTargets(values: TargetsFormValues, profile: Profile): TargetsPatch {
  const patch: TargetsPatch = getChangedFields(getTargetPatch(values), {
    stepGoal: profile.stepGoal,
    dailyCarbG: profile.dailyCarbG,
    weeklyActivityMinutes: profile.weeklyActivityMinutes,
  });
  const goalWeight = parseGoalWeight(values.coachGoalWeightKg, profile);
  return goalWeight.isValid && goalWeight.value !== profile.coachGoalWeightKg
    ? { ...patch, coachGoalWeightKg: goalWeight.value }
    : patch;
}
