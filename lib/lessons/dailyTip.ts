import type { Account } from '../accounts/Account';
import type { Tip } from '../api/generated';
import { getActiveDrugClasses } from '../medications/drugClasses';
import { countDaysBetween, type LocalDate } from '../time/localDate';

import { matchesAudience, resolveAudience, type Audience } from './audience';
import { TIPS_SOURCE } from './contentSources';
import { PROGRAMME_DAY_COUNT } from './programme';

export type TipLookup = (localDate: LocalDate) => Tip | null;

/** Every tip belongs to one programme day, so a change of profile never brings one back early. */
export function selectTip(
  tips: readonly Tip[],
  audience: Audience,
  startDate: LocalDate,
  localDate: LocalDate,
): Tip | null {
  const day = (Math.max(0, countDaysBetween(startDate, localDate)) % PROGRAMME_DAY_COUNT) + 1;
  return tips.find((tip) => tip.day === day && matchesAudience(tip, audience)) ?? null;
}

/** For code outside React. The lookup returns null until the tips have been downloaded once. */
export async function loadTipLookup({ content, profileStore, store }: Account): Promise<TipLookup> {
  const tips = (await content.loadContent(TIPS_SOURCE))?.tips ?? [];
  const { profile } = profileStore.state.getState();
  const audience = resolveAudience(profile, getActiveDrugClasses(store.getRecords('medications')));
  return (localDate) =>
    profile.enrolment && selectTip(tips, audience, profile.enrolment.startDate, localDate);
}
