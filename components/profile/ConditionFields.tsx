import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { MAX_DISPLAY_NAME_LENGTH, type ProfileFormValues } from '../../lib/accounts/profileForm';
import { FormOptionCards, FormTextInput, FormToggleRow } from '../ui/FormFields';
import { ListCard } from '../ui/ListCard';

import { CONDITION_OPTIONS } from './profileOptions';

export function ConditionFields(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <>
      <FormOptionCards
        control={control}
        name="condition"
        rules={{ required: 'Choose the one that fits you best.' }}
        label="Which fits you best?"
        options={CONDITION_OPTIONS}
      />
      <ListCard>
        <FormToggleRow
          control={control}
          name="hasMeter"
          title="I have a glucose meter"
          subtitle="The programme works without one too"
        />
      </ListCard>
      <FormTextInput
        control={control}
        name="displayName"
        label="Your name (optional)"
        autoComplete="name"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
      />
    </>
  );
}
