import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import { MAX_DISPLAY_NAME_LENGTH, type ProfileFormValues } from '../../lib/accounts/profileForm';
import { FormOptionCards, FormTextInput } from '../ui/FormFields';
import { OptionChips } from '../ui/OptionChips';

import { CONDITION_OPTIONS, METER_OPTIONS } from './profileOptions';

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
      <Controller
        control={control}
        name="hasMeter"
        rules={{ validate: (hasMeter) => hasMeter !== null || 'Choose yes or no.' }}
        render={({ field, fieldState }) => (
          <OptionChips
            label="Do you have a glucose meter?"
            hint="The programme works without one too."
            layout="fill"
            options={METER_OPTIONS}
            value={field.value === null ? null : field.value ? 'yes' : 'no'}
            error={fieldState.error?.message}
            onChange={(answer) => field.onChange(answer === 'yes')}
          />
        )}
      />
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
