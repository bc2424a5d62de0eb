import { useMemo } from 'react';

import { useMemberProfile } from '../accounts/useAccount';
import { useRecords } from '../accounts/useRecords';
import { classifyReading } from '../glucose/meterReading';
import { useMeterReadingsInRange } from '../glucose/useGlucose';
import { getTrailingRange } from '../time/localDate';
import { useToday } from '../time/useClock';
import { findLatestVital, type Vital } from './vitalRecords';
import { resolveWeightGoal, type WeightGoal } from './weightGoal';

const VERY_HIGH_LOOKBACK_DAY_COUNT = 14;

export interface WeightStatus {
  goal: WeightGoal;
  /** The latest weigh-in, or the start weight before the first. */
  currentWeightKg: number;
  latestWeighIn: Vital | undefined;
}

export function useWeightStatus(): WeightStatus {
  const profile = useMemberProfile();
  const vitals = useRecords('vitals');
  const latestWeighIn = useMemo(() => findLatestVital(vitals, 'weight'), [vitals]);
  const goal = resolveWeightGoal(profile);
  if (!goal) throw new Error(`User ${profile.id} has no startWeightKg or heightCm`);
  return { goal, latestWeighIn, currentWeightKg: latestWeighIn?.value1 ?? profile.startWeightKg };
}

/** Weight loss beside very high readings can be a symptom, so it is never celebrated. */
export function useHasRecentVeryHighGlucose(): boolean {
  const range = getTrailingRange(useToday(), VERY_HIGH_LOOKBACK_DAY_COUNT);
  const { records } = useMeterReadingsInRange(range);
  return records.some((reading) => classifyReading(reading) === 'very_high');
}
