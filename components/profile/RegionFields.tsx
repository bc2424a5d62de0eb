import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { getCountry } from '../../lib/accounts/countries';
import { validateEmergencyNumber, type ProfileFormValues } from '../../lib/accounts/profileForm';
import { FormNumberInput, FormSelectInput } from '../ui/FormFields';
import { SelectInput } from '../ui/SelectInput';

import { COUNTRY_OPTIONS, DIET_OPTIONS, REGION_OPTIONS } from './profileOptions';

export function RegionFields(): ReactElement {
  const { control, setValue } = useFormContext<ProfileFormValues>();
  const country = useWatch({ control, name: 'country' });

  function selectCountry(code: string): void {
    setValue('country', code, { shouldDirty: true });
    setValue('emergencyNumber', getCountry(code).emergencyNumber, { shouldValidate: true });
  }

  return (
    <>
      <FormSelectInput
        control={control}
        name="region"
        label="Food region"
        hint="Its dishes come first when you search."
        options={REGION_OPTIONS}
      />
      <FormSelectInput control={control} name="diet" label="Diet" options={DIET_OPTIONS} />
      <SelectInput
        label="Country"
        options={COUNTRY_OPTIONS}
        value={country}
        onChange={selectCountry}
      />
      <FormNumberInput
        control={control}
        name="emergencyNumber"
        rules={{ validate: validateEmergencyNumber }}
        label="Emergency number"
        hint="Please check it. We show it if you ever need an ambulance."
        isInteger
      />
    </>
  );
}
