import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import { listCarbCutCautions } from '../../lib/nutrition/carbCutCautions';
import { Notice } from '../ui/Notice';

/** Goes beside any suggestion to eat fewer carbs. Renders nothing if no medicine is affected. */
export function CarbCutCaution(): ReactElement | null {
  const drugClasses = new Set(useActiveDrugClasses());
  // A member who is starting insulin may not have added it to the medication list yet.
  if (useProfile().condition === 'insulin_start') drugClasses.add('insulin');
  const cautions = listCarbCutCautions(drugClasses);
  if (cautions.length === 0) return null;
  return <Notice tone="warning" icon="warning" message={cautions.join(' ')} />;
}
