import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { useToday } from '../../lib/time/useClock';
import {
  describeLostWeight,
  describeRemainingWeight,
  describeWeighInDate,
} from '../../lib/vitals/describeWeight';
import guidance from '../../lib/vitals/guidance.json';
import { useWeightStatus } from '../../lib/vitals/useWeightStatus';
import {
  calculateWeightProgress,
  listWeightMilestones,
  type KeepSteadyGoal,
  type LossGoal,
} from '../../lib/vitals/weightGoal';
import { formatWeight, formatWeightValue } from '../../lib/vitals/weightUnits';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { ProgressRing } from '../ui/ProgressRing';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { WeightLossWarning } from './WeightLossWarning';
import { WeightMilestones } from './WeightMilestones';

function CurrentWeight({ caption }: { caption: string }): ReactElement {
  const { isNarrow } = useTheme();
  const { weightUnit } = useProfile();
  const { currentWeightKg, latestWeighIn } = useWeightStatus();
  const today = useToday();
  return (
    <Stack flex={!isNarrow} gap="xxs">
      <StyledText variant="caption">{describeWeighInDate(latestWeighIn, today)}</StyledText>
      <StatValue
        variant="heading"
        align="start"
        value={formatWeightValue(currentWeightKg, weightUnit)}
        unit={weightUnit}
      />
      <StyledText variant="caption">{caption}</StyledText>
    </Stack>
  );
}

function LossGoalCard({ goal }: { goal: LossGoal }): ReactElement {
  const { isNarrow } = useTheme();
  const { weightUnit } = useProfile();
  const { currentWeightKg } = useWeightStatus();
  const { percent } = calculateWeightProgress(goal, currentWeightKg);
  const progressProps = {
    tone: 'weight',
    progress: percent / 100,
    label: 'Progress to goal weight',
  } as const;
  const goalLabel = goal.isSetByCoach ? 'Coach’s goal' : 'Goal';
  return (
    <SurfaceCard>
      <Row stacksWhenNarrow gap="md">
        {!isNarrow && <ProgressRing size="lg" text={`${percent}%`} {...progressProps} />}
        <CurrentWeight
          caption={describeLostWeight(goal, currentWeightKg, weightUnit) ?? 'One week at a time'}
        />
      </Row>
      {isNarrow ? <ProgressBar {...progressProps} /> : <Divider />}
      <Row wraps justify="between" align="baseline" gap="xs">
        <StyledText
          isBold
        >{`${goalLabel}: ${formatWeight(goal.goalWeightKg, weightUnit)}`}</StyledText>
        <StyledText variant="caption">
          {describeRemainingWeight(goal, currentWeightKg, weightUnit)}
        </StyledText>
      </Row>
      <WeightMilestones
        milestones={listWeightMilestones(goal, currentWeightKg)}
        unit={weightUnit}
      />
    </SurfaceCard>
  );
}

function KeepSteadyCard({ goal }: { goal: KeepSteadyGoal }): ReactElement {
  const { isNarrow } = useTheme();
  const { weightUnit } = useProfile();
  return (
    <SurfaceCard>
      <Row stacksWhenNarrow gap="md">
        {!isNarrow && <IconTile icon="leaf" tone="weight" size="lg" />}
        <CurrentWeight caption={`Started at ${formatWeight(goal.startWeightKg, weightUnit)}`} />
      </Row>
      <Divider />
      <Stack gap="xxs">
        <StyledText isBold>Keep steady</StyledText>
        <StyledText color="textSecondary">{guidance.keepSteady[goal.reason]}</StyledText>
      </Stack>
    </SurfaceCard>
  );
}

export function WeightGoalCard(): ReactElement {
  const { goal } = useWeightStatus();
  return (
    <>
      <WeightLossWarning />
      {goal.kind === 'lose' ? <LossGoalCard goal={goal} /> : <KeepSteadyCard goal={goal} />}
    </>
  );
}
