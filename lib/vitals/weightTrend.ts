import { DAY_MS } from '../time/localDate';

const TREND_TIME_CONSTANT_MS = 7 * DAY_MS;

export interface WeightSample {
  timeMs: number;
  weightKg: number;
}

/**
 * Returns one trend value for each of `samples`, which must be in time order: the mean of that
 * sample and all earlier ones, weighted by exponential decay in elapsed time. Daily fluctuation is
 * damped, and after a long gap the trend follows the new sample.
 */
export function calculateWeightTrend(samples: WeightSample[]): WeightSample[] {
  let weightedSumKg = 0;
  let coefficientSum = 0;
  return samples.map(({ timeMs, weightKg }, index) => {
    const elapsedMs = index === 0 ? 0 : timeMs - samples[index - 1].timeMs;
    const decay = Math.exp(-elapsedMs / TREND_TIME_CONSTANT_MS);
    weightedSumKg = weightedSumKg * decay + weightKg;
    coefficientSum = coefficientSum * decay + 1;
    return { timeMs, weightKg: weightedSumKg / coefficientSum };
  });
}
