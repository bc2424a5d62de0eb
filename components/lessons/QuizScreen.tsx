import { useState, type ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { describeApiError } from '../../lib/api/apiFailure';
import type { PersonalLesson } from '../../lib/lessons/personalize';
import type { LessonProgress } from '../../lib/lessons/programme';
import { countCorrectAnswers, saveQuizAttempt } from '../../lib/lessons/quiz';
import { useQuizDraft } from '../../lib/lessons/quizDraft';
import { useToast } from '../ui/ToastHost';

import { LessonGuard } from './LessonGuard';
import { QuizQuestionPage } from './QuizQuestionPage';
import { QuizResultPage } from './QuizResultPage';

function Quiz({
  lesson,
  bestAttempt,
}: {
  lesson: PersonalLesson;
  bestAttempt: LessonProgress | undefined;
}): ReactElement {
  const account = useAccount();
  const showToast = useToast();
  const draft = useQuizDraft(lesson);
  const [answers, setAnswers] = useState(draft.answers);
  const [isSaving, setIsSaving] = useState(false);
  const { week, quiz } = lesson;

  async function saveScore(allAnswers: number[]): Promise<void> {
    const quizScore = countCorrectAnswers(quiz, allAnswers);
    await saveQuizAttempt(account, { week, quizScore, questionCount: quiz.length });
    draft.saveAnswers([]);
  }

  /** A member can leave once an answer is marked. `submitAnswer` reports a failed score write. */
  function checkAnswer(chosenIndex: number): void {
    const nextAnswers = [...answers, chosenIndex];
    if (nextAnswers.length < quiz.length) draft.saveAnswers(nextAnswers);
    else saveScore(nextAnswers).catch(() => undefined);
  }

  /** The last answer leads to the result only once the score is stored. */
  async function submitAnswer(chosenIndex: number): Promise<void> {
    const nextAnswers = [...answers, chosenIndex];
    if (nextAnswers.length < quiz.length) return setAnswers(nextAnswers);
    setIsSaving(true);
    try {
      await saveScore(nextAnswers);
      setAnswers(nextAnswers);
    } catch (error) {
      showToast({ kind: 'error', message: describeApiError(error) });
    }
    setIsSaving(false);
  }

  if (answers.length >= quiz.length) {
    return (
      <QuizResultPage
        lesson={lesson}
        answers={answers}
        bestAttempt={bestAttempt}
        onRetry={() => setAnswers([])}
      />
    );
  }
  return (
    <QuizQuestionPage
      key={answers.length}
      question={quiz[answers.length]}
      questionNumber={answers.length + 1}
      questionCount={quiz.length}
      isSaving={isSaving}
      onCheck={checkAnswer}
      onContinue={submitAnswer}
    />
  );
}

export function QuizScreen({ week }: { week: number }): ReactElement {
  return (
    <LessonGuard
      week={week}
      renderLesson={(lesson, { progress }) => <Quiz lesson={lesson} bestAttempt={progress} />}
    />
  );
}
