import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import type { Condition, Region } from '../../lib/api/generated';
import { estimateReadingMinutes, type PersonalLesson } from '../../lib/lessons/personalize';
import { WEEK_COUNT, type WeekState } from '../../lib/lessons/programme';
import { calculatePassingScore } from '../../lib/lessons/quiz';
import { useQuizDraft } from '../../lib/lessons/quizDraft';
import { ActionButton } from '../ui/ActionButton';
import { HeroCard } from '../ui/HeroCard';
import { PageContainer } from '../ui/PageContainer';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatusBadge } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { COVER_MOTIFS } from './artwork/coverMotifs';
import { LessonCover } from './artwork/LessonCover';
import { LessonGuard } from './LessonGuard';
import { LessonVideo } from './LessonVideo';
import { openContentLink } from './openContentLink';
import { SectionCard } from './SectionCard';
import { SourceList } from './SourceList';

const REGION_HEADINGS: Record<Region, string> = {
  us: 'In American life',
  intl: 'In everyday life',
  south_asia: 'In South Asian life',
  singapore: 'In Singapore',
};

const CONDITION_HEADINGS: Record<Condition, string> = {
  prediabetes: 'For you, with prediabetes',
  type2: 'For you, with type 2',
  insulin_start: 'For you, on insulin',
};

interface LessonReaderProps {
  lesson: PersonalLesson;
  weekState: WeekState;
}

function QuizInvitation({ lesson, weekState: { progress } }: LessonReaderProps): ReactElement {
  const { week, quiz } = lesson;
  const answerCount = useQuizDraft(lesson).answers.length;

  function getInvitation(): { message: string; label: string } {
    if (answerCount > 0) {
      return {
        message: `You have answered ${answerCount} of ${quiz.length} questions.`,
        label: 'Continue the quiz',
      };
    }
    return {
      message:
        progress?.status === 'completed'
          ? `Your best score is ${progress.quizScore} of ${progress.questionCount}. It stays, however you do this time.`
          : `${quiz.length} quick questions. Get ${calculatePassingScore(quiz.length)} right to complete the lesson.`,
      label: progress ? 'Take the quiz again' : 'Take the quiz',
    };
  }

  const { message, label } = getInvitation();
  return (
    <SurfaceCard>
      <StyledText variant="subtitle" role="heading">
        Check what you learned
      </StyledText>
      <StyledText color="textSecondary">{message}</StyledText>
      <ActionButton label={label} onPress={() => router.push(`/lessons/${week}/quiz`)} />
    </SurfaceCard>
  );
}

function LessonReader({ lesson, weekState }: LessonReaderProps): ReactElement {
  const { region, condition } = useMemberProfile();
  const { week, action } = lesson;
  const { tone } = COVER_MOTIFS[week - 1];
  return (
    <PageContainer title={`Week ${week} of ${WEEK_COUNT}`}>
      <LessonCover week={week} />
      <Stack gap="xs">
        <StyledText variant="heading" role="heading">
          {lesson.title}
        </StyledText>
        <StyledText color="textSecondary">{lesson.summary}</StyledText>
      </Stack>
      <Row wraps gap="xs">
        <StatusBadge icon="time" tone="neutral" label={`${estimateReadingMinutes(lesson)} min`} />
        {weekState.status === 'completed' && (
          <StatusBadge icon="checkmark-circle" tone="success" label="Completed" />
        )}
      </Row>
      {lesson.videoId && <LessonVideo week={week} title={lesson.title} />}
      {lesson.sections.map((section) => (
        <SectionCard key={section.heading} {...section} tone={tone} />
      ))}
      <SectionCard
        heading={REGION_HEADINGS[region]}
        icon="location"
        tone={tone}
        blocks={lesson.regionExample.map((text) => ({ text }))}
      />
      <SectionCard
        heading={CONDITION_HEADINGS[condition]}
        icon="person"
        tone={tone}
        blocks={lesson.conditionPassage.map((text) => ({ text }))}
      />
      <HeroCard>
        <StyledText variant="overline" role="heading" color="onBrand">
          Your action this week
        </StyledText>
        <StyledText color="onBrand">{action.text}</StyledText>
        <ActionButton
          variant="inverse"
          label={action.button}
          onPress={() => openContentLink(action.link)}
        />
      </HeroCard>
      <QuizInvitation lesson={lesson} weekState={weekState} />
      <SourceList sources={lesson.sources} />
    </PageContainer>
  );
}

export function LessonScreen({ week }: { week: number }): ReactElement {
  return (
    <LessonGuard
      week={week}
      renderLesson={(lesson, weekState) => <LessonReader lesson={lesson} weekState={weekState} />}
    />
  );
}
