import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PersonalLesson } from '../../lib/lessons/personalize';
import type { WeekState } from '../../lib/lessons/programme';
import { useLesson, useWeekStates } from '../../lib/lessons/useLessons';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { useToday } from '../../lib/time/useClock';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { Skeleton } from '../ui/Skeleton';
import { StyledText } from '../ui/StyledText';

import { LessonCover } from './artwork/LessonCover';
import { describeWeekStatus } from './lessonLabels';

export function returnToLessons(): void {
  router.dismissTo('/lessons');
}

export function LessonsDownloadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const isOnline = useIsOnline();
  const message = isOnline
    ? 'We could not download your lessons. Please try again.'
    : 'Connect once to download your lessons. After that, they work offline.';
  return <ErrorState isOffline={!isOnline} message={message} onRetry={onRetry} />;
}

interface LessonGuardProps {
  week: number;
  renderLesson: (lesson: PersonalLesson, weekState: WeekState) => ReactElement;
}

/** Shows a page of its own while the week's lesson is loading, missing or locked. */
export function LessonGuard({ week, renderLesson }: LessonGuardProps): ReactElement {
  const { lesson, isLoading, hasError, retry } = useLesson(week);
  const weekState = useWeekStates().find((state) => state.week === week);
  const today = useToday();

  if (!lesson || !weekState) {
    return (
      <PageContainer title={weekState ? `Week ${week}` : 'Lesson'}>
        {isLoading && <Skeleton variant="card" count={3} />}
        {hasError && <LessonsDownloadError onRetry={retry} />}
        {!isLoading && !hasError && (
          <EmptyState
            drawing="lesson"
            message="We could not find that lesson."
            action={{ label: 'See all lessons', onPress: returnToLessons }}
          />
        )}
      </PageContainer>
    );
  }
  if (weekState.status === 'locked') {
    return (
      <PageContainer
        title={`Week ${week}`}
        footer={
          <ActionButton label="See all lessons" variant="secondary" onPress={returnToLessons} />
        }
      >
        <LessonCover week={week} />
        <StyledText variant="heading" role="heading">
          {lesson.title}
        </StyledText>
        <StyledText color="textSecondary">{lesson.summary}</StyledText>
        <Notice
          icon="lock-closed"
          title={describeWeekStatus(weekState, today)}
          message="One lesson a week gives each habit time to settle."
        />
      </PageContainer>
    );
  }
  return renderLesson(lesson, weekState);
}
