import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';

import { getChangedFields } from '../../lib/accounts/profileForm';
import type { ProfilePatch } from '../../lib/store/openProfileStore';
import { useSingleSubmit } from '../app/useSingleSubmit';
import { ActionButton } from '../ui/ActionButton';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { Stack } from '../ui/Stack';
import { useToast } from '../ui/ToastHost';
import { useDiscardGuard } from '../ui/useDiscardGuard';

import { useUpdateProfile } from './useUpdateProfile';

interface SettingsFormProps<Values> {
  title: string;
  /** Read once, when the form opens. */
  initialValues: Values;
  getPatch: (values: Values) => ProfilePatch;
  children: ReactNode;
}

/** A page of profile fields that saves only what the member changed. */
export function SettingsForm<Values extends FieldValues>(
  props: SettingsFormProps<Values>,
): ReactElement {
  const { title, initialValues, getPatch, children } = props;
  const form = useForm<Values>({ defaultValues: initialValues as DefaultValues<Values> });
  const { isDirty, isSubmitting, defaultValues } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);
  const updateProfile = useUpdateProfile();
  const showToast = useToast();

  const saveChanges = useSingleSubmit(
    form.handleSubmit(async (values) => {
      const patch = getChangedFields(getPatch(values), getPatch(defaultValues as Values));
      if (!(await updateProfile(patch))) return;
      showToast({ message: 'Changes saved' });
      allowLeave();
      navigateBack();
    }),
  );

  return (
    <FormProvider {...form}>
      <PageContainer
        title={title}
        footer={
          <ActionButton label="Save changes" isLoading={isSubmitting} onPress={saveChanges} />
        }
      >
        <Stack gap="md">{children}</Stack>
      </PageContainer>
    </FormProvider>
  );
}
