import type { ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import { describeGlucoseChange, describeMainFood } from '../../../lib/nutrition/formatResponse';
import { useMealResponses } from '../../../lib/nutrition/useMealResponses';
import { Notice } from '../../ui/Notice';

/** Renders nothing until the food has enough before-and-after readings. */
export function MealResponseNotice({ foodId }: { foodId: string }): ReactElement | null {
  const { glucoseUnit } = useProfile();
  const response = useMealResponses().responses.find((candidate) => candidate.foodId === foodId);
  if (!response) return null;
  const change = describeGlucoseChange(response.medianRiseMgdl, glucoseUnit);
  const mainFoodText = response.mainFoodName ? ` ${describeMainFood(response.mainFoodName)}.` : '';
  return (
    <Notice
      tone="brand"
      icon="analytics"
      message={`Across ${response.pairCount} meals with this food, your glucose ${change}.${mainFoodText}`}
    />
  );
}
