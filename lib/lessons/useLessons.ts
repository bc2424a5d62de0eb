import { useMemo } from 'react';

import { useContent, useMemberProfile, type ContentResult } from '../accounts/useAccount';
import { useRecords } from '../accounts/useRecords';
import type { Guide, GuideCatalog, Tip } from '../api/generated';
import { useToday } from '../time/useClock';

import bundledGuides from './bundledGuides.json';
import { GUIDES_SOURCE, LESSONS_SOURCE, TIPS_SOURCE } from './contentSources';
import { selectTip } from './dailyTip';
import { personalizeGuide, personalizeLesson, type PersonalLesson } from './personalize';
import { listWeekStates, type WeekState } from './programme';
import { useAudience } from './useAudience';

type LoadState = Omit<ContentResult<unknown>, 'content'>;

export function useWeekStates(): WeekState[] {
  const { startDate } = useMemberProfile().enrolment;
  const today = useToday();
  const progressRecords = useRecords('progress');
  return useMemo(
    () => listWeekStates(startDate, today, progressRecords),
    [startDate, today, progressRecords],
  );
}

/** `lesson` is undefined until the lessons have loaded, and for a `week` that has none. */
export function useLesson(
  week: number | undefined,
): LoadState & { lesson: PersonalLesson | undefined } {
  const profile = useMemberProfile();
  const audience = useAudience();
  const { content, ...loadState } = useContent(LESSONS_SOURCE);
  const lesson = useMemo(() => {
    const storedLesson = content?.lessons.find((candidate) => candidate.week === week);
    return storedLesson && personalizeLesson(storedLesson, profile, audience);
  }, [content, week, profile, audience]);
  return { lesson, ...loadState };
}

/** Falls back to the copy in the app's bundle, so that a guide never waits for a download. */
export function useGuides(): Guide[] {
  return (useContent(GUIDES_SOURCE).content ?? (bundledGuides as GuideCatalog)).guides;
}

export function useGuide(slug: string): Guide | undefined {
  const profile = useMemberProfile();
  const audience = useAudience();
  const guide = useGuides().find((candidate) => candidate.slug === slug);
  return useMemo(
    () => guide && personalizeGuide(guide, profile, audience),
    [guide, profile, audience],
  );
}

export function useDailyTip(): LoadState & { tip: Tip | null } {
  const { startDate } = useMemberProfile().enrolment;
  const audience = useAudience();
  const today = useToday();
  const { content, ...loadState } = useContent(TIPS_SOURCE);
  return { tip: selectTip(content?.tips ?? [], audience, startDate, today), ...loadState };
}
