import { useAccount, useLocalValue } from '../accounts/useAccount';
import type { QuizQuestion } from '../api/generated';
import type { LocalValue } from '../store/openLocalState';

import type { PersonalLesson } from './personalize';

/** The text of each checked answer of an unfinished attempt, by week. */
const QUIZ_DRAFTS: LocalValue<Record<number, string[] | undefined>> = {
  name: 'lessons.quizDrafts',
  defaultValue: {},
};

export interface QuizDraft {
  /** The chosen option index of each question answered so far. */
  answers: number[];
  saveAnswers: (answers: readonly number[]) => void;
}

/**
 * Returns the option indexes of `answerTexts`, up to the first that a content update has removed.
 * At least the last question stays unanswered, because answering it stores the score.
 */
export function restoreAnswers(
  questions: readonly QuizQuestion[],
  answerTexts: readonly string[],
): number[] {
  const answers = questions.map(({ options }, index) => options.indexOf(answerTexts[index]));
  return answers.slice(0, answers.indexOf(-1));
}

export function useQuizDraft(lesson: PersonalLesson | undefined): QuizDraft {
  const { localState } = useAccount();
  const [drafts, setDrafts] = useLocalValue(QUIZ_DRAFTS);

  function saveAnswers(answers: readonly number[]): void {
    if (!lesson) return;
    const answerTexts = answers.map((answer, index) => lesson.quiz[index].options[answer]);
    // After a failed write, the draft still lasts until the app restarts.
    setDrafts({ ...localState.getValue(QUIZ_DRAFTS), [lesson.week]: answerTexts }).catch(
      () => undefined,
    );
  }

  const answers = lesson ? restoreAnswers(lesson.quiz, drafts[lesson.week] ?? []) : [];
  return { answers, saveAnswers };
}
