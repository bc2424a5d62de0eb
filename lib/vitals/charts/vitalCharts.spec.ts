import { createProfile } from '../../../test/createProfile';
import { createActivity, createVital } from '../../../test/vitalFactories';
import type { Profile } from '../../api/generated';
import { getTrailingRange } from '../../time/localDate';
import type { Vital } from '../vitalRecords';
import { prepareActivityChart } from './activityChart';
import { prepareBloodPressureChart } from './bloodPressureChart';
import { ALL_HISTORY_DAY_COUNT, prepareHba1cChart } from './hba1cChart';
import { prepareStepsChart } from './stepsChart';
import { prepareWeightChart } from './weightChart';

function createInput(vitals: Vital[], dayCount = 7, profile: Partial<Profile> = {}) {
  return {
    vitals,
    range: getTrailingRange('2027-01-12', dayCount),
    profile: createProfile(profile),
  };
}

describe('prepareWeightChart', () => {
  const weights = [createVital('weight', 80, 3), createVital('weight', 79.2)];

  it('speaks both weights and the goal', () => {
    expect(prepareWeightChart(createInput(weights)).summary).toBe(
      'Weight chart, 2 weigh-ins: from 80.0 kg on 9 January 2027 to 79.2 kg on 12 January 2027. Goal 93.0 kg.',
    );
  });

  it('draws the goal line in pounds', () => {
    expect(
      prepareWeightChart(createInput(weights, 7, { weightUnit: 'lb' })).data.referenceLines,
    ).toMatchObject([{ value: expect.closeTo(205.03, 2), label: 'Goal 205.0 lb' }]);
  });

  it('draws no goal line in pregnancy', () => {
    expect(
      prepareWeightChart(createInput(weights, 7, { maternityStatus: 'pregnant' })).data
        .referenceLines,
    ).toEqual([]);
  });

  it('starts the trend from weights before the range', () => {
    const { series } = prepareWeightChart(
      createInput([createVital('weight', 84, 8), ...weights]),
    ).data;

    expect(series[1].points[0].value).toBeGreaterThan(80);
  });

  it('plots no weight from before the range', () => {
    const { series } = prepareWeightChart(
      createInput([createVital('weight', 84, 7), ...weights]),
    ).data;

    expect(series.map(({ points }) => points.length)).toEqual([2, 2]);
  });
});

describe('prepareHba1cChart', () => {
  const results = [createVital('hba1c', 8.1, 400), createVital('hba1c', 7.2, 10)];

  it('starts the axis of the whole history at the first result', () => {
    expect(
      prepareHba1cChart(createInput(results, ALL_HISTORY_DAY_COUNT)).data.range.startDate,
    ).toBe('2025-12-08');
  });

  it('shows the change in mmol/mol', () => {
    const { figures } = prepareHba1cChart(
      createInput(results, ALL_HISTORY_DAY_COUNT, { hba1cUnit: 'mmolmol' }),
    );

    expect(figures.map(({ value }) => value)).toEqual(['55', '−10', '2']);
  });
});

it('speaks the average, the latest and the very high count of blood pressure', () => {
  const readings = [
    createVital('bp', 184, 1, { value2: 100 }),
    createVital('bp', 130, 0, { value2: 80 }),
  ];

  expect(prepareBloodPressureChart(createInput(readings)).summary).toBe(
    'Blood pressure chart, 2 readings: average 157/90, latest 130/80 mmHg on 12 January 2027. 1 very high.',
  );
});

it('leaves the unfinished day and days without data out of the step average', () => {
  const days = [
    createVital('steps', 6000, 4),
    createVital('steps', 8000, 1),
    createVital('steps', 200),
  ];

  expect(prepareStepsChart(createInput(days)).figures[0]).toEqual({
    value: '7,000',
    label: 'daily average',
  });
});

it("sums a day's activities into one bar", () => {
  const activities = [createActivity(10), createActivity(25, 0, { id: 'second' })];

  expect(
    prepareActivityChart(activities, getTrailingRange('2027-01-12', 7)).data.series[0].points,
  ).toMatchObject([{ value: 35 }]);
});
