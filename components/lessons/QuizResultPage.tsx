import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { QuizQuestion } from '../../lib/api/generated';
import type { PersonalLesson } from '../../lib/lessons/personalize';
import { WEEK_COUNT, type LessonProgress } from '../../lib/lessons/programme';
import { calculatePassingScore, countCorrectAnswers, isPassingScore } from '../../lib/lessons/quiz';
import { ActionButton } from '../ui/ActionButton';
import { Celebration } from '../ui/Celebration';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { ProgressRing } from '../ui/ProgressRing';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { StatusBadge } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useAnnouncement } from '../ui/useAnnouncement';

import { returnToLessons } from './LessonGuard';

function AnswerReview({
  question,
  chosenIndex,
}: {
  question: QuizQuestion;
  chosenIndex: number;
}): ReactElement {
  const { prompt, options, correctIndex, explanation } = question;
  const isCorrect = chosenIndex === correctIndex;
  return (
    <SurfaceCard gap="xs">
      {isCorrect ? (
        <StatusBadge icon="checkmark-circle" tone="success" label="Right" />
      ) : (
        <StatusBadge icon="close-circle" tone="warning" label="Not quite" />
      )}
      <StyledText isBold>{prompt}</StyledText>
      {!isCorrect && (
        <StyledText color="textSecondary">You said: {options[chosenIndex]}</StyledText>
      )}
      <StyledText color="success">Answer: {options[correctIndex]}</StyledText>
      <StyledText variant="caption">{explanation}</StyledText>
    </SurfaceCard>
  );
}

interface QuizResultPageProps {
  lesson: PersonalLesson;
  answers: number[];
  /** Includes this attempt. */
  bestAttempt: LessonProgress | undefined;
  onRetry: () => void;
}

export function QuizResultPage({
  lesson,
  answers,
  bestAttempt,
  onRetry,
}: QuizResultPageProps): ReactElement {
  const { week, quiz, action } = lesson;
  const quizScore = countCorrectAnswers(quiz, answers);
  const isPassing = isPassingScore(quizScore, quiz.length);
  const scoreText = `You got ${quizScore} of ${quiz.length}`;
  useAnnouncement(scoreText);

  const finishButton =
    week === WEEK_COUNT ? (
      <ActionButton label="See my 16 weeks" onPress={() => router.replace('/lessons/summary')} />
    ) : (
      <ActionButton label="Done" onPress={returnToLessons} />
    );

  return (
    <PageContainer
      title={`Week ${week} quiz`}
      footer={
        isPassing ? (
          finishButton
        ) : (
          <ActionButton label="Try again" icon="refresh" onPress={onRetry} />
        )
      }
    >
      {isPassing ? (
        <Celebration title="Lesson complete" message={scoreText} />
      ) : (
        <Stack align="center" padding="md" gap="xs">
          <ProgressRing
            size="lg"
            label="Score"
            text={`${quizScore}/${quiz.length}`}
            progress={quizScore / quiz.length}
          />
          <StyledText variant="title" role="heading" align="center">
            {scoreText}
          </StyledText>
          <StyledText color="textSecondary" align="center">
            {bestAttempt?.status === 'completed'
              ? 'This lesson is still complete.'
              : `${calculatePassingScore(quiz.length)} right answers complete the lesson. Have another go when you are ready.`}
          </StyledText>
        </Stack>
      )}
      {bestAttempt && bestAttempt.quizScore > quizScore && (
        <Notice
          tone="success"
          icon="ribbon"
          message={`Your best score stays at ${bestAttempt.quizScore} of ${bestAttempt.questionCount}.`}
        />
      )}
      {isPassing && <Notice icon="flag" title="Your action this week" message={action.text} />}
      <SectionLabel>Your answers</SectionLabel>
      {quiz.map((question, index) => (
        <AnswerReview key={question.prompt} question={question} chosenIndex={answers[index]} />
      ))}
      {!isPassing && (
        <ActionButton
          label="Read the lesson again"
          variant="secondary"
          onPress={() => router.dismissTo(`/lessons/${week}`)}
        />
      )}
      {isPassing && quizScore < quiz.length && (
        <ActionButton label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
      )}
    </PageContainer>
  );
}
