import type { ReactElement } from 'react';

import guidance from '../../lib/vitals/guidance.json';
import { useHasRecentVeryHighGlucose, useWeightStatus } from '../../lib/vitals/useWeightStatus';
import { Notice } from '../ui/Notice';

/** A smaller loss from the start weight is within daily fluctuation. */
const NOTABLE_LOSS_RATIO = 0.01;

/** Refers weight loss beside very high glucose readings to a doctor. */
export function WeightLossWarning(): ReactElement | null {
  const { goal, currentWeightKg } = useWeightStatus();
  const hasVeryHighGlucose = useHasRecentVeryHighGlucose();
  const hasLostWeight = currentWeightKg <= goal.startWeightKg * (1 - NOTABLE_LOSS_RATIO);
  if (!hasVeryHighGlucose || !hasLostWeight) return null;
  return <Notice tone="warning" {...guidance.weightLossWithHighGlucose} />;
}
