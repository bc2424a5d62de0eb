import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';

import type { ProfileFormValues } from '../../lib/accounts/profileForm';
import { useAccount } from '../../lib/accounts/useAccount';
import { describeApiError } from '../../lib/api/apiFailure';
import { completeOnboarding } from '../../lib/onboarding/completeOnboarding';
import { createOnboardingDraft, ONBOARDING_DRAFT } from '../../lib/onboarding/onboardingDraft';
import { useSignOut } from '../accounts/useSignOut';
import { useHardwareBack } from '../app/useHardwareBack';
import { MedicationSetupList } from '../medications/MedicationSetupList';
import { BodyFields } from '../profile/BodyFields';
import { GLUCOSE_UNIT_OPTIONS } from '../profile/profileOptions';
import { RegionFields } from '../profile/RegionFields';
import { ActionButton } from '../ui/ActionButton';
import { FormOptionCards } from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { ConditionStep } from './ConditionStep';

import { PermissionsStep } from './PermissionsStep';

function UnitsStep(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <>
      <FormOptionCards
        control={control}
        name="glucoseUnit"
        label="How does your meter or lab report show glucose?"
        options={GLUCOSE_UNIT_OPTIONS}
      />
      <RegionFields />
    </>
  );
}

const STEPS = [
  {
    title: 'Welcome',
    introduction: 'Five short steps, and your plan is ready.',
    content: <ConditionStep />,
  },
  {
    title: 'About you',
    introduction: 'These set your goals. Only you and your coach see them.',
    content: <BodyFields isOnboarding />,
  },
  {
    title: 'Units and food',
    introduction: 'You can change any of these later.',
    content: <UnitsStep />,
  },
  {
    title: 'Your medications',
    introduction: 'We remind you at each dose. If you take none, just continue.',
    content: <MedicationSetupList />,
  },
  {
    title: 'A little help',
    introduction: 'Both are up to you. The app works without them.',
    content: <PermissionsStep />,
  },
];

export function OnboardingSteps(): ReactElement {
  const account = useAccount();
  const { localState, profileStore, services } = account;
  const signOut = useSignOut();
  const [initialDraft] = useState(
    () =>
      localState.getValue(ONBOARDING_DRAFT) ??
      createOnboardingDraft(profileStore.getProfile(), services.deviceInfo.countryCode),
  );
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const form = useForm({ defaultValues: initialDraft.values });
  const { getValues, subscribe, formState } = form;
  const submitError = formState.errors.root?.message;
  const isLastStep = stepIndex === STEPS.length - 1;
  const { title, introduction, content } = STEPS[stepIndex];

  useEffect(() => {
    function saveDraft(): void {
      // The answers stay on screen if this fails, and finishing reports a failing disk.
      localState
        .setValue(ONBOARDING_DRAFT, { stepIndex, values: getValues() })
        .catch(() => undefined);
    }
    saveDraft();
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [getValues, localState, stepIndex, subscribe]);

  // Validation covers the mounted fields, which are those of the current step.
  const submitStep = form.handleSubmit(async (values) => {
    if (!isLastStep) return setStepIndex(stepIndex + 1);
    await completeOnboarding(account, values).catch((error: unknown) =>
      form.setError('root', { message: describeApiError(error) }),
    );
  });

  function openPreviousStep(): void {
    form.clearErrors();
    setStepIndex(stepIndex - 1);
  }
  useHardwareBack(stepIndex > 0 ? openPreviousStep : undefined);

  const progressLabel = `Step ${stepIndex + 1} of ${STEPS.length}`;
  return (
    <FormProvider {...form}>
      <PageContainer
        key={stepIndex}
        overline={progressLabel}
        title={title}
        onBack={stepIndex > 0 ? openPreviousStep : signOut}
        footer={
          <>
            {submitError && <Notice tone="danger" message={submitError} />}
            <ActionButton
              label={isLastStep ? 'See my plan' : 'Continue'}
              isLoading={isLastStep && formState.isSubmitting}
              onPress={submitStep}
            />
          </>
        }
      >
        <ProgressBar label={progressLabel} progress={(stepIndex + 1) / STEPS.length} />
        <Stack gap="md">
          <StyledText color="textSecondary">{introduction}</StyledText>
          {content}
        </Stack>
      </PageContainer>
    </FormProvider>
  );
}
