import type { AudienceTag, DrugClass, Profile } from '../api/generated';
import { hasLowRisk } from '../medications/lowRisk';
import { resolveWeightGoal } from '../vitals/weightGoal';

export type Audience = ReadonlySet<AudienceTag>;

/** Returns the tags that describe the member. Content with an `audience` needs all of its tags. */
export function resolveAudience(profile: Profile, drugClasses: ReadonlySet<DrugClass>): Audience {
  const tags = new Set<AudienceTag>([
    profile.region,
    profile.hasMeter ? 'meter' : 'no_meter',
    resolveWeightGoal(profile)?.kind === 'lose' ? 'weight_loss' : 'keep_steady',
  ]);
  if (profile.condition) tags.add(profile.condition);
  if (hasLowRisk(profile, drugClasses)) tags.add('low_risk');
  if (drugClasses.has('sglt2_inhibitor')) tags.add('sglt2');
  if (profile.maternityStatus === 'pregnant') tags.add('pregnant');
  return tags;
}

export function matchesAudience(item: { audience?: AudienceTag[] }, audience: Audience): boolean {
  return (item.audience ?? []).every((tag) => audience.has(tag));
}
