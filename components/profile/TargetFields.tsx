import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { getTargetRules, TARGET_LABELS, type TargetName } from '../../lib/accounts/targets';
import { useProfile } from '../../lib/accounts/useAccount';
import { getValidationResult, parseNumber } from '../../lib/input/parseNumber';
import { FormNumberInput } from '../ui/FormFields';

const TARGET_NAMES = Object.keys(TARGET_LABELS) as TargetName[];

const TARGET_HINTS: Record<TargetName, string> = {
  stepGoal: 'A little more than a usual day works best.',
  dailyCarbG: 'The food diary and the meal plan aim for this.',
  weeklyActivityMinutes: '150 minutes is half an hour on five days.',
};

export function TargetFields(): ReactElement[] {
  const { control } = useFormContext<Record<TargetName, string>>();
  const rules = getTargetRules(useProfile().maternityStatus);
  return TARGET_NAMES.map((name) => (
    <FormNumberInput
      key={name}
      control={control}
      name={name}
      rules={{ validate: (text) => getValidationResult(parseNumber(text, rules[name])) }}
      label={TARGET_LABELS[name]}
      hint={TARGET_HINTS[name]}
      unit={rules[name].unitLabel}
      isInteger
    />
  ));
}
