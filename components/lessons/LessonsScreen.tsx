import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { useContent, useMemberProfile } from '../../lib/accounts/useAccount';
import type { Lesson } from '../../lib/api/generated';
import { LESSONS_SOURCE } from '../../lib/lessons/contentSources';
import { findNextWeek, getLastProgrammeDate, type WeekState } from '../../lib/lessons/programme';
import { useWeekStates } from '../../lib/lessons/useLessons';
import { useToday } from '../../lib/time/useClock';
import { ActionButton } from '../ui/ActionButton';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';
import { Skeleton } from '../ui/Skeleton';

import { LessonsDownloadError } from './LessonGuard';
import { LessonRow } from './LessonRow';
import { ProgrammeHero } from './ProgrammeHero';

const PART_TITLES = ['Getting started', 'Building habits', 'Real life', 'Making it last'];
const WEEKS_PER_PART = 4;

function openSummary(): void {
  router.push('/lessons/summary');
}

function LessonList({
  lessons,
  weekStates,
}: {
  lessons: Lesson[];
  weekStates: WeekState[];
}): ReactElement[] {
  const today = useToday();
  return PART_TITLES.map((partTitle, index) => (
    <Fragment key={partTitle}>
      <SectionLabel>{partTitle}</SectionLabel>
      <ListCard>
        {lessons
          .slice(index * WEEKS_PER_PART, (index + 1) * WEEKS_PER_PART)
          .map(({ week, title }) => (
            <LessonRow key={week} title={title} weekState={weekStates[week - 1]} today={today} />
          ))}
      </ListCard>
    </Fragment>
  ));
}

export function LessonsScreen(): ReactElement {
  const { content, isLoading, hasError, retry } = useContent(LESSONS_SOURCE);
  const { startDate } = useMemberProfile().enrolment;
  const weekStates = useWeekStates();
  const hasProgrammeEnded = useToday() > getLastProgrammeDate(startDate);
  return (
    <PageContainer
      header="tab"
      title="Lessons"
      rightAction={
        <ActionButton
          label="Guides"
          icon="help-buoy"
          variant="text"
          isCompact
          onPress={() => router.push('/guides')}
        />
      }
    >
      {isLoading && (
        <>
          <Skeleton variant="card" />
          <Skeleton count={4} />
        </>
      )}
      {hasError && <LessonsDownloadError onRetry={retry} />}
      {content && (
        <>
          <ProgrammeHero weekStates={weekStates} />
          {hasProgrammeEnded && findNextWeek(weekStates) && (
            <Notice
              icon="ribbon"
              title="You have reached the end of week 16"
              message="Every lesson stays open, so finish at your own pace."
              action={{ label: 'See my 16 weeks', onPress: openSummary }}
            />
          )}
          <LessonList lessons={content.lessons} weekStates={weekStates} />
          <ListCard>
            <ListItem
              icon="ribbon"
              title="Your 16 weeks"
              subtitle="See how far you have come"
              onPress={openSummary}
            />
          </ListCard>
        </>
      )}
    </PageContainer>
  );
}
