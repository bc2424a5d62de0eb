import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useWeightStatus } from '../../lib/vitals/useWeightStatus';
import { calculateWeightProgress } from '../../lib/vitals/weightGoal';
import { formatWeight } from '../../lib/vitals/weightUnits';
import { RingSummary } from '../ui/RingSummary';

import { openVitalsTab } from './vitalRoutes';

export function WeightRing(): ReactElement {
  const { weightUnit } = useProfile();
  const { goal, currentWeightKg } = useWeightStatus();
  const ringProps = {
    label: 'Weight goal',
    tone: 'weight',
    icon: 'scale',
    onPress: () => openVitalsTab('weight'),
  } as const;

  if (goal.kind === 'keep_steady') {
    return (
      <RingSummary
        {...ringProps}
        progress={0}
        value={formatWeight(currentWeightKg, weightUnit)}
        caption="keep steady"
      />
    );
  }
  const { percent } = calculateWeightProgress(goal, currentWeightKg);
  return (
    <RingSummary
      {...ringProps}
      progress={percent / 100}
      value={`${percent}%`}
      caption={`to ${formatWeight(goal.goalWeightKg, weightUnit)}`}
    />
  );
}
