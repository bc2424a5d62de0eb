import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import type { GuideKind } from '../../lib/api/generated';
import { useGuides } from '../../lib/lessons/useLessons';
import type { IconName } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';

import { GUIDE_TONES } from './guideTones';

const GROUP_LABELS: Record<GuideKind, string> = {
  health: 'Staying safe',
  tutorial: 'Using Steadyleaf',
};

export function GuidesScreen(): ReactElement {
  const guides = useGuides();
  return (
    <PageContainer title="Guides" subtitle="Always open, even offline">
      {Object.entries(GROUP_LABELS).map(([kind, label]) => (
        <Fragment key={kind}>
          <SectionLabel>{label}</SectionLabel>
          <ListCard>
            {guides
              .filter((guide) => guide.kind === kind)
              .map(({ slug, title, summary, icon }) => (
                <ListItem
                  key={slug}
                  title={title}
                  subtitle={summary}
                  icon={icon as IconName}
                  tone={GUIDE_TONES[slug]}
                  onPress={() => router.push(`/guides/${slug}`)}
                />
              ))}
          </ListCard>
        </Fragment>
      ))}
    </PageContainer>
  );
}
