import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProfile } from '../../lib/accounts/useAccount';
import type { WeightUnit } from '../../lib/api/generated';
import { countDaysBetween } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { describeLostWeight, describeWeighInDate } from '../../lib/vitals/describeWeight';
import { useHasRecentVeryHighGlucose, useWeightStatus } from '../../lib/vitals/useWeightStatus';
import { calculateWeightProgress, type LossGoal } from '../../lib/vitals/weightGoal';
import { formatWeight, formatWeightValue } from '../../lib/vitals/weightUnits';
import { ActionButton } from '../ui/ActionButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatusBadge, type StatusBadgeProps } from '../ui/StatusBadge';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { Touchable } from '../ui/Touchable';

import { openNewEntry, openVitalsTab } from './vitalRoutes';

const WEIGH_IN_INTERVAL_DAY_COUNT = 7;
const GOAL_REACHED_BADGE = { label: 'Goal reached', icon: 'trophy', tone: 'success' } as const;
const KEEP_STEADY_BADGE = { label: 'Keep steady', icon: 'leaf', tone: 'weight' } as const;

function getProgressBadge(
  goal: LossGoal,
  weightKg: number,
  unit: WeightUnit,
): StatusBadgeProps | null {
  if (calculateWeightProgress(goal, weightKg).isReached) return GOAL_REACHED_BADGE;
  const label = describeLostWeight(goal, weightKg, unit);
  return label ? { label, icon: 'trending-down', tone: 'success' } : null;
}

/** Leads Today for a member without a meter. */
export function LatestWeightCard(): ReactElement {
  const { weightUnit } = useProfile();
  const { goal, currentWeightKg, latestWeighIn } = useWeightStatus();
  const hasVeryHighGlucose = useHasRecentVeryHighGlucose();
  const today = useToday();
  const scale = goal.kind === 'lose' && {
    percent: calculateWeightProgress(goal, currentWeightKg).percent,
    labels: [
      `Start ${formatWeight(goal.startWeightKg, weightUnit)}`,
      `Goal ${formatWeight(goal.goalWeightKg, weightUnit)}`,
    ],
  };

  function getBadge(): StatusBadgeProps | null {
    if (goal.kind !== 'lose') return KEEP_STEADY_BADGE;
    return hasVeryHighGlucose ? null : getProgressBadge(goal, currentWeightKg, weightUnit);
  }

  const badge = getBadge();
  const dateText = describeWeighInDate(latestWeighIn, today);
  const accessibleName = [
    dateText,
    formatWeight(currentWeightKg, weightUnit),
    badge?.label,
    ...(scale ? scale.labels : []),
  ];
  const isWeighInDue =
    scale &&
    latestWeighIn &&
    countDaysBetween(latestWeighIn.localDate, today) >= WEIGH_IN_INTERVAL_DAY_COUNT;

  return (
    <SurfaceCard>
      <Touchable
        aria-label={accessibleName.filter(Boolean).join(', ')}
        onPress={() => openVitalsTab('weight')}
      >
        <Stack gap="xs">
          <Row wraps justify="between" gap="xs">
            <StyledText variant="caption">{dateText}</StyledText>
            {badge && <StatusBadge {...badge} />}
          </Row>
          <StatValue
            variant="hero"
            align="start"
            value={formatWeightValue(currentWeightKg, weightUnit)}
            unit={weightUnit}
          />
          {scale && (
            <>
              <View aria-hidden>
                <ProgressBar
                  tone="weight"
                  progress={scale.percent / 100}
                  label="Progress to goal weight"
                />
              </View>
              <Row wraps justify="between" gap="xs">
                {scale.labels.map((label) => (
                  <StyledText key={label} variant="caption">
                    {label}
                  </StyledText>
                ))}
              </Row>
            </>
          )}
        </Stack>
      </Touchable>
      {isWeighInDue && (
        <ActionButton
          label="Weigh in this week"
          icon="scale"
          variant="secondary"
          isCompact
          onPress={() => openNewEntry('weight')}
        />
      )}
    </SurfaceCard>
  );
}
