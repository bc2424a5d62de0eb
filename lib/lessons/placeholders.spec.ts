import { createProfile } from '../../test/createProfile';
import type { MemberProfile } from '../accounts/useAccount';
import type { Profile } from '../api/generated';

import { fillContent, fillText } from './placeholders';

function createMemberProfile(overrides: Partial<Profile> = {}) {
  return createProfile(overrides) as MemberProfile;
}

it.each<[string, Partial<Profile>, string]>([
  ['<glucose 70>', {}, '70 mg/dL'],
  ['<glucose 70>', { glucoseUnit: 'mmol' }, '3.9 mmol/L'],
  ['<glucose 70-130>', { glucoseUnit: 'mmol' }, '3.9–7.2 mmol/L'],
  ['<weight 0.5>', {}, '0.5 kg'],
  ['<weight 0.5>', { weightUnit: 'lb' }, '1 lb'],
  ['<hba1c 7>', { hba1cUnit: 'mmolmol' }, '53 mmol/mol'],
  ['<goal weight>', {}, '93.0 kg'],
  ['<goal weight>', { coachGoalWeightKg: 95 }, '95.0 kg'],
  ['<weight to lose>', { weightUnit: 'lb' }, '15.4 lb'],
  ['<daily carbs>', {}, '160 g'],
  ['<meal carbs>', {}, '50 g'],
  ['<step goal>', {}, '7,000 steps'],
  ['<activity goal>', { weeklyActivityMinutes: 90 }, '90 minutes'],
  ['<emergency number>', { country: 'US' }, '911'],
])('fills %s for %j as %s', (placeholder, overrides, expected) => {
  expect(fillText(placeholder, createMemberProfile(overrides))).toBe(
    expected.replace(' ', '\u00a0'),
  );
});

it('fills nested strings', () => {
  const content = { steps: ['Call <emergency number>.'], value: 3 };

  expect(fillContent(content, createMemberProfile())).toEqual({ steps: ['Call 995.'], value: 3 });
});

it('keeps a unit symbol on the line of its number', () => {
  expect(fillText('15 g, or 4 glucose tablets', createMemberProfile())).toBe(
    '15\u00a0g, or 4 glucose tablets',
  );
});
