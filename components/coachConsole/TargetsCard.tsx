import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TARGET_LABELS } from '../../lib/accounts/targets';
import { useProfile } from '../../lib/accounts/useAccount';
import { formatNumber } from '../../lib/input/parseNumber';
import { useWeightStatus } from '../../lib/vitals/useWeightStatus';
import { formatWeight } from '../../lib/vitals/weightUnits';
import { ActionButton } from '../ui/ActionButton';
import { SurfaceCard } from '../ui/SurfaceCard';

import { FactRow } from './FactRow';

export function TargetsCard(): ReactElement {
  const { id, stepGoal, dailyCarbG, weeklyActivityMinutes, weightUnit } = useProfile();
  const { goal } = useWeightStatus();
  return (
    <SurfaceCard>
      <FactRow label={TARGET_LABELS.stepGoal} value={formatNumber(stepGoal)} />
      <FactRow label={TARGET_LABELS.dailyCarbG} value={`${dailyCarbG} g`} />
      <FactRow label={TARGET_LABELS.weeklyActivityMinutes} value={String(weeklyActivityMinutes)} />
      <FactRow
        label="Goal weight"
        value={goal.kind === 'lose' ? formatWeight(goal.goalWeightKg, weightUnit) : 'Keep steady'}
      />
      <ActionButton
        label="Edit targets"
        icon="flag"
        variant="secondary"
        isCompact
        onPress={() => router.push(`/members/${id}/targets`)}
      />
    </SurfaceCard>
  );
}
