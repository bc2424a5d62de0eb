import { useState, type ReactElement, type ReactNode } from 'react';

import { getProfileFormValues, getProfilePatch } from '../../lib/accounts/profileForm';
import { useProfile } from '../../lib/accounts/useAccount';
import { useToday } from '../../lib/time/useClock';
import { BodyFields } from '../profile/BodyFields';
import { ConditionFields } from '../profile/ConditionFields';
import { RegionFields } from '../profile/RegionFields';

import { SettingsForm } from './SettingsForm';

function ProfileForm({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const [initialProfile] = useState(useProfile());
  const currentYear = Number(useToday().slice(0, 4));
  return (
    <SettingsForm
      title={title}
      initialValues={getProfileFormValues(initialProfile)}
      getPatch={(values) => getProfilePatch(values, currentYear, initialProfile)}
    >
      {children}
    </SettingsForm>
  );
}

export function ProfileScreen(): ReactElement {
  return (
    <ProfileForm title="Your profile">
      <ConditionFields />
      <BodyFields />
    </ProfileForm>
  );
}

export function RegionScreen(): ReactElement {
  return (
    <ProfileForm title="Region and diet">
      <RegionFields />
    </ProfileForm>
  );
}
