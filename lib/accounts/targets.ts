import type { MaternityStatus, Profile } from '../api/generated';
import { getParsedValue, parseNumber, type NumberRules } from '../input/parseNumber';

const MIN_DAILY_CARB_G: Record<MaternityStatus, number> = {
  none: 50,
  pregnant: 175,
  breastfeeding: 210,
};

export type TargetName = 'stepGoal' | 'dailyCarbG' | 'weeklyActivityMinutes';

export const TARGET_LABELS: Record<TargetName, string> = {
  stepGoal: 'Steps a day',
  dailyCarbG: 'Carbs a day',
  weeklyActivityMinutes: 'Active minutes a week',
};

/** The limits are the same whether the member or the coach sets a target. */
export function getTargetRules(maternityStatus: MaternityStatus): Record<TargetName, NumberRules> {
  return {
    stepGoal: { minimum: 1000, maximum: 30_000, isInteger: true, unitLabel: 'steps' },
    dailyCarbG: {
      minimum: MIN_DAILY_CARB_G[maternityStatus],
      maximum: 400,
      isInteger: true,
      unitLabel: 'g',
    },
    weeklyActivityMinutes: { minimum: 30, maximum: 900, isInteger: true, unitLabel: 'min' },
  };
}

export function getTargetFormValues(profile: Profile): Record<TargetName, string> {
  return {
    stepGoal: String(profile.stepGoal),
    dailyCarbG: String(profile.dailyCarbG),
    weeklyActivityMinutes: String(profile.weeklyActivityMinutes),
  };
}

/** Converts values that have passed validation. */
export function getTargetPatch(values: Record<TargetName, string>): Record<TargetName, number> {
  const parseTarget = (name: TargetName): number =>
    getParsedValue(parseNumber(values[name], getTargetRules('none')[name]));
  return {
    stepGoal: parseTarget('stepGoal'),
    dailyCarbG: parseTarget('dailyCarbG'),
    weeklyActivityMinutes: parseTarget('weeklyActivityMinutes'),
  };
}
