import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useGuide } from '../../lib/lessons/useLessons';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { PageContainer } from '../ui/PageContainer';

import { GUIDE_TONES } from './guideTones';
import { openContentLink } from './openContentLink';
import { SectionCard } from './SectionCard';
import { SourceList } from './SourceList';

/** Has no cover, so that urgent steps are on the first screen. */
export function GuideScreen({ slug }: { slug: string }): ReactElement {
  const guide = useGuide(slug);
  const { hasMeter } = useProfile();
  if (!guide) {
    return (
      <PageContainer title="Guide">
        <EmptyState
          drawing="lesson"
          message="We could not find that guide."
          action={{ label: 'See all guides', onPress: () => router.replace('/guides') }}
        />
      </PageContainer>
    );
  }
  const { button, link } = guide.action;
  return (
    <PageContainer title={guide.title}>
      {guide.sections.map((section) => (
        <SectionCard key={section.heading} {...section} tone={GUIDE_TONES[slug]} />
      ))}
      {(hasMeter || link !== 'log-glucose') && (
        <ActionButton label={button} onPress={() => openContentLink(link)} />
      )}
      {guide.sources.length > 0 && <SourceList sources={guide.sources} />}
    </PageContainer>
  );
}
