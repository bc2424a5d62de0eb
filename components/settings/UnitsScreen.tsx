import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import {
  GLUCOSE_UNIT_OPTIONS,
  HBA1C_UNIT_OPTIONS,
  HEIGHT_UNIT_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from '../profile/profileOptions';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { SelectInput } from '../ui/SelectInput';
import { Stack } from '../ui/Stack';

import { UnitsPreview } from './UnitsPreview';
import { useUpdateProfile } from './useUpdateProfile';

const UNIT_FIELDS = [
  {
    name: 'glucoseUnit',
    label: 'Glucose',
    hint: 'Use the unit that your meter shows.',
    options: GLUCOSE_UNIT_OPTIONS,
  },
  { name: 'weightUnit', label: 'Weight', options: WEIGHT_UNIT_OPTIONS },
  { name: 'heightUnit', label: 'Height', options: HEIGHT_UNIT_OPTIONS },
  { name: 'hba1cUnit', label: 'HbA1c', options: HBA1C_UNIT_OPTIONS },
] as const;

export function UnitsScreen(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <PageContainer title="Units">
      <Stack gap="md">
        <UnitsPreview />
        {UNIT_FIELDS.map(({ name, ...field }) => (
          <SelectInput<string>
            key={name}
            {...field}
            value={profile[name]}
            onChange={(unit) => void updateProfile({ [name]: unit })}
          />
        ))}
        <Notice
          icon="swap-horizontal"
          message="Past entries convert by themselves. Nothing that you logged changes."
        />
      </Stack>
    </PageContainer>
  );
}
