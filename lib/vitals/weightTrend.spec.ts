import { DAY_MS } from '../time/localDate';

import { calculateWeightTrend } from './weightTrend';

function createDailySamples(weightsKg: number[]) {
  return weightsKg.map((weightKg, index) => ({ timeMs: index * DAY_MS, weightKg }));
}

describe('calculateWeightTrend', () => {
  it('starts at the first sample', () => {
    expect(calculateWeightTrend(createDailySamples([80, 82]))[0].weightKg).toBe(80);
  });

  it('damps a one-day increase of 2 kg to under 0.5 kg', () => {
    const trend = calculateWeightTrend(createDailySamples([80, 80, 80, 80, 80, 80, 80, 82]));

    expect(trend[7].weightKg).toBeLessThan(80.5);
  });

  it('follows the new sample after a gap of two months', () => {
    const trend = calculateWeightTrend([
      { timeMs: 0, weightKg: 90 },
      { timeMs: 60 * DAY_MS, weightKg: 85 },
    ]);

    expect(trend[1].weightKg).toBeCloseTo(85, 1);
  });
});
