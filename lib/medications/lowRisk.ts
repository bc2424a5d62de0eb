import type { Profile } from '../api/generated';

import type { DrugClass } from './types';

const LOW_RISK_CLASSES: DrugClass[] = ['insulin', 'sulfonylurea', 'meglitinide'];

/** A member who is starting insulin may not have added it to the medication list yet. */
export function hasLowRisk(
  { condition }: Pick<Profile, 'condition'>,
  activeDrugClasses: ReadonlySet<DrugClass>,
): boolean {
  return (
    condition === 'insulin_start' || LOW_RISK_CLASSES.some((name) => activeDrugClasses.has(name))
  );
}
