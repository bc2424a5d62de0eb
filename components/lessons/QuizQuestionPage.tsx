import { use, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { QuizQuestion } from '../../lib/api/generated';
import { ActionButton } from '../ui/ActionButton';
import { playSuccessHaptic } from '../ui/haptics';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { RevealFieldContext } from '../ui/PageScrollView';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { useAnnouncement } from '../ui/useAnnouncement';

import { QuizOption, type OptionState } from './QuizOption';

function AnswerFeedback({
  isCorrect,
  explanation,
}: {
  isCorrect: boolean;
  explanation: string;
}): ReactElement {
  const revealField = use(RevealFieldContext);
  const viewRef = useRef<View>(null);
  const title = isCorrect ? 'That is right' : 'Not quite';
  useAnnouncement(`${title}. ${explanation}`);
  return (
    <View ref={viewRef} onLayout={() => viewRef.current && revealField?.(viewRef.current)}>
      <Notice
        tone={isCorrect ? 'success' : 'warning'}
        icon={isCorrect ? 'checkmark-circle' : 'bulb'}
        title={title}
        message={explanation}
      />
    </View>
  );
}

interface QuizQuestionPageProps {
  question: QuizQuestion;
  /** From 1. */
  questionNumber: number;
  questionCount: number;
  isSaving: boolean;
  onCheck: (chosenIndex: number) => void;
  onContinue: (chosenIndex: number) => void;
}

export function QuizQuestionPage({
  question,
  questionNumber,
  questionCount,
  isSaving,
  onCheck,
  onContinue,
}: QuizQuestionPageProps): ReactElement {
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [isChecked, setIsChecked] = useState(false);
  const isCorrect = chosenIndex === question.correctIndex;

  function getOptionState(index: number): OptionState {
    if (isChecked && index === question.correctIndex) return 'correct';
    if (index !== chosenIndex) return 'idle';
    return isChecked ? 'incorrect' : 'selected';
  }

  function checkAnswer(): void {
    if (chosenIndex === null) return;
    if (isCorrect) playSuccessHaptic();
    setIsChecked(true);
    onCheck(chosenIndex);
  }

  const footer =
    isChecked && chosenIndex !== null ? (
      <ActionButton
        label={questionNumber === questionCount ? 'See my score' : 'Next question'}
        isLoading={isSaving}
        onPress={() => onContinue(chosenIndex)}
      />
    ) : (
      <ActionButton label="Check answer" isDisabled={chosenIndex === null} onPress={checkAnswer} />
    );

  return (
    <PageContainer title={`Question ${questionNumber} of ${questionCount}`} footer={footer}>
      <Stack gap="md">
        <ProgressBar label="Quiz progress" progress={questionNumber / questionCount} />
        <StyledText variant="title" role="heading">
          {question.prompt}
        </StyledText>
        <Stack role="radiogroup" aria-label={question.prompt}>
          {question.options.map((option, index) => (
            <QuizOption
              key={option}
              label={option}
              state={getOptionState(index)}
              isChosen={index === chosenIndex}
              isDisabled={isChecked}
              onPress={() => setChosenIndex(index)}
            />
          ))}
        </Stack>
      </Stack>
      {isChecked && <AnswerFeedback isCorrect={isCorrect} explanation={question.explanation} />}
    </PageContainer>
  );
}
