import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { ToggleRow } from '../ui/ToggleRow';

import { useUpdateProfile } from './useUpdateProfile';

export function LargeTextToggle(): ReactElement {
  const updateProfile = useUpdateProfile();
  return (
    <ToggleRow
      icon="text"
      title="Large text"
      subtitle="Bigger words and stronger contrast"
      value={useProfile().largeText}
      onChange={(largeText) => void updateProfile({ largeText })}
    />
  );
}
