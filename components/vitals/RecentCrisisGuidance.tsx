import type { ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { useRecords } from '../../lib/accounts/useRecords';
import { DAY_MS } from '../../lib/time/localDate';
import { useNow } from '../../lib/time/useClock';
import { isBloodPressureCrisis } from '../../lib/vitals/bloodPressure';
import { findLatestVital, getBloodPressure } from '../../lib/vitals/vitalRecords';

import { CrisisGuidance } from './CrisisGuidance';

/** Keeps the guidance on the tab for a day, or until a newer reading is below the threshold. */
export function RecentCrisisGuidance(): ReactElement | null {
  const { isReadOnly } = useAccount();
  const now = useNow();
  const latest = findLatestVital(useRecords('vitals'), 'bp');
  if (isReadOnly || !latest || !isBloodPressureCrisis(getBloodPressure(latest))) return null;
  return now.getTime() - Date.parse(latest.recordedAt) < DAY_MS ? (
    <CrisisGuidance vital={latest} />
  ) : null;
}
