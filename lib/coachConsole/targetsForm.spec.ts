import { createProfile } from '../../test/createProfile';

import { getChangedTargets, getTargetsFormValues, parseGoalWeight } from './targetsForm';

it('sends nothing for an unchanged form, whatever the rounding of pounds', () => {
  const profile = createProfile({ weightUnit: 'lb', coachGoalWeightKg: 90 });

  expect(getChangedTargets(getTargetsFormValues(profile), profile)).toEqual({});
});

it('sends only the changed target', () => {
  const profile = createProfile();
  const values = { ...getTargetsFormValues(profile), stepGoal: '8,000' };

  expect(getChangedTargets(values, profile)).toEqual({ stepGoal: 8000 });
});

it('converts a goal in pounds to kilograms', () => {
  const profile = createProfile({ weightUnit: 'lb' });
  const values = { ...getTargetsFormValues(profile), coachGoalWeightKg: '200' };

  expect(getChangedTargets(values, profile).coachGoalWeightKg).toBeCloseTo(90.718, 3);
});

it('sends null for an emptied goal weight', () => {
  const profile = createProfile({ coachGoalWeightKg: 90 });
  const values = { ...getTargetsFormValues(profile), coachGoalWeightKg: ' ' };

  expect(getChangedTargets(values, profile)).toEqual({ coachGoalWeightKg: null });
});

it.each([
  ['57.7', false],
  ['57,8', true],
  ['90kg!', false],
])('at 170 cm, gives a goal of %s isValid %s', (text, expected) => {
  expect(parseGoalWeight(text, createProfile({ heightCm: 170 })).isValid).toBe(expected);
});
