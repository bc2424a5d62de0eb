import { createProfile } from '../../test/createProfile';
import type { DrugClass, Profile } from '../api/generated';

import { matchesAudience, resolveAudience } from './audience';

it('describes a member by region, meter, goal and condition', () => {
  expect(resolveAudience(createProfile(), new Set())).toEqual(
    new Set(['singapore', 'meter', 'weight_loss', 'type2']),
  );
});

it.each<Partial<Profile>>([
  { maternityStatus: 'pregnant' },
  { maternityStatus: 'breastfeeding' },
  { startWeightKg: 58 },
])('gives no weight_loss tag for %j', (overrides) => {
  expect(resolveAudience(createProfile(overrides), new Set()).has('weight_loss')).toBe(false);
});

it.each<[DrugClass, boolean]>([
  ['insulin', true],
  ['sulfonylurea', true],
  ['meglitinide', true],
  ['biguanide', false],
])('gives low_risk for %s: %s', (drugClass, expected) => {
  expect(resolveAudience(createProfile(), new Set([drugClass])).has('low_risk')).toBe(expected);
});

it('gives low_risk to a member starting insulin whose medication list is empty', () => {
  expect(resolveAudience(createProfile({ condition: 'insulin_start' }), new Set())).toContain(
    'low_risk',
  );
});

it('gives sglt2 for an SGLT2 inhibitor', () => {
  expect(resolveAudience(createProfile(), new Set(['sglt2_inhibitor']))).toContain('sglt2');
});

it('requires every tag of an item', () => {
  expect(matchesAudience({ audience: ['type2', 'meter'] }, new Set(['type2']))).toBe(false);
});
