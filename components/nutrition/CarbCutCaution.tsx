import type { ReactElement } from 'react';

import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import { listCarbCutCautions } from '../../lib/nutrition/carbCutCautions';
import { Notice } from '../ui/Notice';

/** Goes beside any suggestion to eat fewer carbs. Renders nothing if no medicine is affected. */
export function CarbCutCaution(): ReactElement | null {
  const cautions = listCarbCutCautions(useActiveDrugClasses());
  if (cautions.length === 0) return null;
  return <Notice tone="warning" icon="warning" message={cautions.join(' ')} />;
}
