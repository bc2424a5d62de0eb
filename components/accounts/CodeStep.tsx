import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { CODE_LENGTH, normalizeCode, validateCode } from '../../lib/accounts/signInInput';
import { useSession } from '../../lib/accounts/useSession';
import { describeApiError, getErrorCode } from '../../lib/api/apiFailure';
import { useServices } from '../../lib/services/ServicesContext';
import { useNow } from '../../lib/time/useClock';
import { useHardwareBack } from '../app/useHardwareBack';
import { ActionButton } from '../ui/ActionButton';
import { Drawing } from '../ui/Drawing';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { TextInputField } from '../ui/TextInputField';
import { useToast } from '../ui/ToastHost';

const RESEND_DELAY_SECONDS = 30;
/** An address has no spaces to wrap at. */
const MAX_EMAIL_SCALE = 1.3;
const INVALID_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or ask for a new one.';

function ResendButton({ email }: { email: string }): ReactElement {
  const { clock } = useServices();
  const session = useSession();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(() => clock.getNow());
  const elapsedSeconds = Math.max(0, useNow(1000).getTime() - sentAt.getTime()) / 1000;
  const remainingSeconds = Math.ceil(RESEND_DELAY_SECONDS - elapsedSeconds);

  function resendCode(): void {
    setSentAt(clock.getNow());
    session.requestCode(email).then(
      () => showToast({ message: 'A new code is on its way.' }),
      (error: unknown) => showToast({ kind: 'error', message: describeApiError(error) }),
    );
  }

  if (remainingSeconds > 0) {
    return (
      <StyledText variant="caption" align="center">
        The code works for 10 minutes. Nothing yet? Look in your spam folder, or ask for a new one
        in {remainingSeconds}&nbsp;s.
      </StyledText>
    );
  }
  return <ActionButton variant="text" label="Send a new code" onPress={resendCode} />;
}

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const session = useSession();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { code: '' } });
  const requestError = formState.errors.root?.message;
  useHardwareBack(onBack);

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      await session.signIn(email, normalizeCode(code));
    } catch (error) {
      if (getErrorCode(error) === 'invalid_code')
        setError('code', { message: INVALID_CODE_MESSAGE });
      else setError('root', { message: describeApiError(error) });
    }
  });

  return (
    <PageContainer
      title="Check your e-mail"
      onBack={onBack}
      footer={
        <>
          {requestError && <Notice tone="danger" message={requestError} />}
          <ActionButton
            label={requestError ? 'Try again' : 'Sign in'}
            isLoading={formState.isSubmitting}
            onPress={submitCode}
          />
        </>
      }
    >
      <Stack gap="md">
        <Stack align="center">
          <Drawing name="mail" />
        </Stack>
        <Stack gap="none">
          <StyledText color="textSecondary" align="center">
            We sent a code to
          </StyledText>
          <StyledText isBold align="center" maxScale={MAX_EMAIL_SCALE}>
            {email}
          </StyledText>
        </Stack>
        <Controller
          control={control}
          name="code"
          rules={{ validate: validateCode }}
          render={({ field, fieldState }) => (
            <TextInputField
              label="6-digit code"
              isCode
              value={field.value}
              error={fieldState.error?.message}
              inputMode="numeric"
              autoComplete="one-time-code"
              textContentType="oneTimeCode"
              autoFocus
              onChangeText={(text) => {
                field.onChange(text);
                if (normalizeCode(text).length === CODE_LENGTH && !formState.isSubmitting) {
                  void submitCode();
                }
              }}
            />
          )}
        />
        <ResendButton email={email} />
      </Stack>
    </PageContainer>
  );
}
