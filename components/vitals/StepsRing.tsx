import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { formatNumber } from '../../lib/input/parseNumber';
import { useTodaySteps } from '../../lib/vitals/useTodaySteps';
import { RingSummary } from '../ui/RingSummary';

import { openVitalsTab } from './vitalRoutes';

export function StepsRing(): ReactElement {
  const { stepGoal } = useProfile();
  const { record, isCountingOff } = useTodaySteps();
  const stepCount = record?.value1 ?? 0;
  const isOff = isCountingOff && !record;
  return (
    <RingSummary
      label="Steps today"
      tone="activity"
      icon="footsteps"
      progress={stepCount / stepGoal}
      value={isOff ? 'Steps off' : formatNumber(stepCount)}
      caption={isOff ? 'Tap to set up' : `of ${formatNumber(stepGoal)} steps`}
      onPress={() => openVitalsTab('steps')}
    />
  );
}
