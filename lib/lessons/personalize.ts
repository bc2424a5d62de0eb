import type { MemberProfile } from '../accounts/useAccount';
import type { ContentSection, Guide, Lesson } from '../api/generated';

import { matchesAudience, type Audience } from './audience';
import { fillContent } from './placeholders';

/** An unhurried pace for small screens, which leaves time for the quiz. */
const WORDS_PER_MINUTE = 110;

/** A lesson as one member reads it. */
export interface PersonalLesson extends Omit<Lesson, 'examples' | 'conditions'> {
  regionExample: string[];
  conditionPassage: string[];
}

function selectSections(sections: ContentSection[], audience: Audience): ContentSection[] {
  return sections
    .filter((section) => matchesAudience(section, audience))
    .map((section) => ({
      ...section,
      blocks: section.blocks.filter((block) => matchesAudience(block, audience)),
    }));
}

export function personalizeLesson(
  lesson: Lesson,
  profile: MemberProfile,
  audience: Audience,
): PersonalLesson {
  const { examples, conditions, sections, ...commonFields } = lesson;
  return fillContent(
    {
      ...commonFields,
      sections: selectSections(sections, audience),
      regionExample: examples[profile.region],
      conditionPassage: conditions[profile.condition],
    },
    profile,
  );
}

export function personalizeGuide(guide: Guide, profile: MemberProfile, audience: Audience): Guide {
  return fillContent({ ...guide, sections: selectSections(guide.sections, audience) }, profile);
}

export function estimateReadingMinutes({
  sections,
  regionExample,
  conditionPassage,
  action,
}: PersonalLesson): number {
  const wordCount = JSON.stringify([sections, regionExample, conditionPassage, action]).split(
    ' ',
  ).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
