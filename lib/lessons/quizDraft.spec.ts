import { restoreAnswers } from './quizDraft';

const QUESTIONS = [
  ['Rice', 'Beans'],
  ['Walk', 'Sit'],
  ['Water', 'Juice'],
].map((options) => ({ prompt: 'Prompt', options, correctIndex: 0, explanation: 'Explanation' }));

it.each([
  ['no answer from an empty draft', [], []],
  ['each stored answer', ['Beans', 'Walk'], [1, 0]],
  ['nothing from the first removed option on', ['Beans', 'Run', 'Water'], [1]],
  ['all but the last answer of a full draft', ['Beans', 'Walk', 'Juice'], [1, 0]],
])('restores %s', (_, answerTexts, expectedAnswers) => {
  expect(restoreAnswers(QUESTIONS, answerTexts)).toEqual(expectedAnswers);
});
