import { createActivity } from '../../test/vitalFactories';
import { getTrailingRange } from '../time/localDate';
import { calculateWeeklyMeanMinutes, summarizeActivityWeek } from './activity';

const TUESDAY = '2027-01-12';

describe('summarizeActivityWeek', () => {
  it('counts from Monday', () => {
    const activities = [createActivity(30), createActivity(20, 1), createActivity(60, 2)];

    expect(summarizeActivityWeek(activities, TUESDAY, 150)).toMatchObject({
      totalMinutes: 50,
      remainingMinutes: 100,
    });
  });

  it.each([
    [299, 99],
    [300, 100],
    [400, 100],
  ])('reports %d of 300 minutes as %d%%', (minutes, expectedPercent) => {
    expect(summarizeActivityWeek([createActivity(minutes)], TUESDAY, 300).percent).toBe(
      expectedPercent,
    );
  });
});

it('averages minutes over the weeks of a range', () => {
  expect(
    calculateWeeklyMeanMinutes(
      [createActivity(300), createActivity(300, 29)],
      getTrailingRange(TUESDAY, 30),
    ),
  ).toBe(140);
});

it('averages from the enrolment date of a member who joined during the range', () => {
  expect(
    calculateWeeklyMeanMinutes([createActivity(300)], getTrailingRange(TUESDAY, 90), '2026-12-30'),
  ).toBe(150);
});

it('does not extrapolate a first day to a week', () => {
  expect(
    calculateWeeklyMeanMinutes([createActivity(30)], getTrailingRange(TUESDAY, 90), TUESDAY),
  ).toBe(30);
});
