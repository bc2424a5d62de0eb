import { createGlucoseReading, createOffScaleReading } from '../../test/glucoseFactories';

import {
  calculateGlucoseStatistics,
  calculateStatisticsByContext,
  calculateStatisticsByDayPeriod,
  formatReadingPercent,
} from './glucoseStatistics';

function createReadings(values, context = 'fasting') {
  return values.map((valueMgdl) => ({ valueMgdl, context }));
}

function createSequence(count) {
  return createReadings(Array.from({ length: count }, (_, index) => 101 + index));
}

it('returns null without readings', () => {
  expect(calculateGlucoseStatistics([])).toBeNull();
});

it('calculates the mean, median and extremes', () => {
  expect(calculateGlucoseStatistics(createReadings([200, 90, 100, 110]))).toMatchObject({
    readingCount: 4,
    meanMgdl: 125,
    medianMgdl: 105,
    minimumMgdl: 90,
    maximumMgdl: 200,
  });
});

it('withholds variability at 29 readings', () => {
  expect(calculateGlucoseStatistics(createSequence(29))).toMatchObject({
    standardDeviationMgdl: null,
    cvPercent: null,
  });
});

it('calculates the sample standard deviation and CV from 30 readings', () => {
  // The sample variance of n consecutive integers is n(n + 1) / 12.
  const expectedDeviation = Math.sqrt((30 * 31) / 12);

  expect(calculateGlucoseStatistics(createSequence(30))).toMatchObject({
    standardDeviationMgdl: expect.closeTo(expectedDeviation, 10),
    cvPercent: expect.closeTo((100 * expectedDeviation) / 115.5, 10),
  });
});

it('counts a reading as in range by its own context', () => {
  const readings = [...createReadings([150]), ...createReadings([150], 'after_meal')];

  expect(calculateGlucoseStatistics(readings).percentInRange).toBe(50);
});

it('calculates cumulative flat-band shares with inclusive limits at 70 and 180', () => {
  const readings = createReadings([53, 54, 69, 70, 180, 181, 250, 251]);

  expect(calculateGlucoseStatistics(readings).flatBandPercents).toEqual({
    below54: 12.5,
    below70: 37.5,
    from70To180: 25,
    above180: 37.5,
    above250: 12.5,
  });
});

it('separates fasting from after-meal readings', () => {
  const readings = [
    ...createReadings([100, 110, 120]),
    ...createReadings([200, 220], 'after_meal'),
  ];

  expect(calculateStatisticsByContext(readings)).toMatchObject([
    { key: 'fasting', statistics: { meanMgdl: 110, readingCount: 3 } },
    { key: 'after_meal', statistics: { meanMgdl: 210, readingCount: 2 } },
  ]);
});

it('groups by the wall-clock time at which each reading was logged', () => {
  const readings = [
    createGlucoseReading(100),
    createGlucoseReading(140, 0, { utcOffsetMinutes: -480 }),
  ];

  expect(calculateStatisticsByDayPeriod(readings).map(({ key }) => key)).toEqual([
    'morning',
    'evening',
  ]);
});

it.each([
  [0, '0%'],
  [0.1, '1%'],
  [83.3, '83%'],
  [99.7, '99%'],
  [100, '100%'],
])('formats a share of %d as %s', (percent, expectedText) => {
  expect(formatReadingPercent(percent)).toBe(expectedText);
});

describe('with LO and HI', () => {
  const OFF_SCALE_READINGS = [createOffScaleReading('lo'), createOffScaleReading('hi')];
  const READINGS = [...createReadings([100, 120]), ...OFF_SCALE_READINGS];

  it('leaves them out of the mean, median and extremes', () => {
    expect(calculateGlucoseStatistics(READINGS)).toMatchObject({
      meanMgdl: 110,
      medianMgdl: 110,
      minimumMgdl: 100,
      maximumMgdl: 120,
    });
  });

  it('counts them as out of range', () => {
    expect(calculateGlucoseStatistics(READINGS)).toMatchObject({
      readingCount: 4,
      percentInRange: 50,
      feedbackCounts: { severe_low: 1, very_high: 1 },
      flatBandPercents: { below54: 25, from70To180: 50, above250: 25 },
    });
  });

  it('does not count them towards the 30 values of the standard deviation', () => {
    const statistics = calculateGlucoseStatistics([...createSequence(29), ...OFF_SCALE_READINGS]);

    expect(statistics.standardDeviationMgdl).toBeNull();
  });

  it('returns null without a measured value', () => {
    expect(calculateGlucoseStatistics(OFF_SCALE_READINGS)).toBeNull();
  });
});
