import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useRecords } from '../../lib/accounts/useRecords';
import { getWeekRange } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { sumActivityMinutes } from '../../lib/vitals/activity';
import { RingSummary } from '../ui/RingSummary';

import { openVitalsTab } from './vitalRoutes';

export function ActivityRing(): ReactElement {
  const { weeklyActivityMinutes } = useProfile();
  const totalMinutes = sumActivityMinutes(useRecords('activities'), getWeekRange(useToday()));
  return (
    <RingSummary
      label="Active minutes"
      tone="brand"
      icon="walk"
      progress={totalMinutes / weeklyActivityMinutes}
      value={`${totalMinutes} min`}
      caption={`of ${weeklyActivityMinutes} a week`}
      onPress={() => openVitalsTab('activity')}
    />
  );
}
