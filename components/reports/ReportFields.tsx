import type { ReactElement } from 'react';

import { useLocalValue, useProfile } from '../../lib/accounts/useAccount';
import {
  MAX_NAME_LENGTH,
  MAX_QUESTIONS_LENGTH,
  REPORT_NAME,
  REPORT_QUESTIONS,
} from '../../lib/reports/reportActions';
import { TextInputField } from '../ui/TextInputField';
import { useToast } from '../ui/ToastHost';

/** Both fields are kept on the phone as they are typed, so questions can be collected over weeks. */
export function ReportFields(): ReactElement {
  const { displayName } = useProfile();
  const showToast = useToast();
  const [name, setName] = useLocalValue(REPORT_NAME);
  const [questions, setQuestions] = useLocalValue(REPORT_QUESTIONS);

  function showSaveError(): void {
    showToast({
      kind: 'error',
      message: 'We could not keep that for later. It is still on this report.',
    });
  }

  return (
    <>
      <TextInputField
        label="Questions for your doctor"
        hint={`They go at the top of page one. ${MAX_QUESTIONS_LENGTH - questions.length} characters left.`}
        placeholder="Optional"
        multiline
        maxLength={MAX_QUESTIONS_LENGTH}
        value={questions}
        onChangeText={(text) => setQuestions(text).catch(showSaveError)}
      />
      <TextInputField
        label="Name on the report"
        hint={
          (name ?? displayName).trim() === ''
            ? 'Without one, it shows your e-mail address.'
            : undefined
        }
        placeholder="Optional"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={name ?? displayName}
        onChangeText={(text) => setName(text).catch(showSaveError)}
      />
    </>
  );
}
