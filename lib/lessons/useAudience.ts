import { useMemo } from 'react';

import { useMemberProfile } from '../accounts/useAccount';
import { useActiveDrugClasses } from '../medications/useActiveDrugClasses';

import { resolveAudience, type Audience } from './audience';

export function useAudience(): Audience {
  const profile = useMemberProfile();
  const drugClasses = useActiveDrugClasses();
  return useMemo(() => resolveAudience(profile, drugClasses), [profile, drugClasses]);
}
