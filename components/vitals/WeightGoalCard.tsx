import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useTheme } from '../../lib/theme/ThemeProvider';
import guidance from '../../lib/vitals/guidance.json';
import { useHasRecentVeryHighGlucose, useWeightStatus } from '../../lib/vitals/useWeightStatus';
import {
  calculateWeightProgress,
  listWeightMilestones,
  type KeepSteadyGoal,
  type LossGoal,
} from '../../lib/vitals/weightGoal';
import { formatWeight } from '../../lib/vitals/weightUnits';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { ProgressRing } from '../ui/ProgressRing';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { WeightMilestones } from './WeightMilestones';

/** A smaller loss from the start weight is within daily fluctuation. */
const NOTABLE_LOSS_RATIO = 0.01;

interface GoalProps<Goal> {
  goal: Goal;
  currentWeightKg: number;
}

function LossGoalCard({ goal, currentWeightKg }: GoalProps<LossGoal>): ReactElement {
  const { isNarrow } = useTheme();
  const { weightUnit } = useProfile();
  const { percent, lostKg, remainingKg, isReached } = calculateWeightProgress(
    goal,
    currentWeightKg,
  );

  function describeProgress(): string {
    if (isReached) return 'Goal reached. Holding it is the next step.';
    if (percent === 0) return `${formatWeight(remainingKg, weightUnit)} to go, one week at a time.`;
    const separator = isNarrow ? '\n' : ', ';
    return `${formatWeight(lostKg, weightUnit)} down${separator}${formatWeight(remainingKg, weightUnit)} to go`;
  }

  return (
    <SurfaceCard>
      <Row stacksWhenNarrow gap="md">
        <ProgressRing
          size="lg"
          tone="weight"
          progress={percent / 100}
          text={`${percent}%`}
          label="Progress to goal weight"
        />
        <Stack flex={!isNarrow} gap="xxs">
          <StyledText variant="caption">
            {goal.isSetByCoach ? 'Goal set by coach' : 'The 7% goal'}
          </StyledText>
          <StyledText variant="heading" isBold numberOfLines={1} adjustsFontSizeToFit>
            {formatWeight(goal.goalWeightKg, weightUnit)}
          </StyledText>
          <StyledText variant="caption">{describeProgress()}</StyledText>
        </Stack>
      </Row>
      <Divider />
      <WeightMilestones
        milestones={listWeightMilestones(goal, currentWeightKg)}
        unit={weightUnit}
      />
    </SurfaceCard>
  );
}

function KeepSteadyCard({ goal, currentWeightKg }: GoalProps<KeepSteadyGoal>): ReactElement {
  const { isNarrow } = useTheme();
  const { weightUnit } = useProfile();
  return (
    <SurfaceCard>
      <Row stacksWhenNarrow gap="md">
        <IconTile icon="leaf" tone="weight" size="lg" />
        <Stack flex={!isNarrow} gap="xxs">
          <StyledText variant="title">Keep steady</StyledText>
          <StyledText variant="caption">
            {`Now ${formatWeight(currentWeightKg, weightUnit)} · started at ${formatWeight(goal.startWeightKg, weightUnit)}`}
          </StyledText>
        </Stack>
      </Row>
      <StyledText>{guidance.keepSteady[goal.reason]}</StyledText>
    </SurfaceCard>
  );
}

export function WeightGoalCard(): ReactElement {
  const { goal, currentWeightKg } = useWeightStatus();
  const hasVeryHighGlucose = useHasRecentVeryHighGlucose();
  const hasLostWeight = currentWeightKg <= goal.startWeightKg * (1 - NOTABLE_LOSS_RATIO);
  return (
    <>
      {hasVeryHighGlucose && hasLostWeight && (
        <Notice tone="warning" {...guidance.weightLossWithHighGlucose} />
      )}
      {goal.kind === 'lose' ? (
        <LossGoalCard goal={goal} currentWeightKg={currentWeightKg} />
      ) : (
        <KeepSteadyCard goal={goal} currentWeightKg={currentWeightKg} />
      )}
    </>
  );
}
