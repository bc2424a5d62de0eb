import type { ReactElement } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { formatNumber } from '../../lib/input/parseNumber';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { useTodaySteps } from '../../lib/vitals/useTodaySteps';
import { ProgressBar } from '../ui/ProgressBar';
import { ProgressRing } from '../ui/ProgressRing';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { StepCounterNotice } from './StepCounterNotice';

function describeStepProgress(stepCount: number, stepGoal: number): string {
  if (stepCount === 0) return `The goal is ${formatNumber(stepGoal)}`;
  if (stepCount >= stepGoal) return 'Goal reached';
  return `${formatNumber(stepGoal - stepCount)} to go`;
}

export function StepsTodayCard(): ReactElement {
  const { isNarrow } = useTheme();
  const { isReadOnly, services } = useAccount();
  const { stepGoal } = useProfile();
  const { record, isCountingOff } = useTodaySteps();
  if (!record && (isCountingOff || isReadOnly)) return <StepCounterNotice />;

  const stepCount = record?.value1 ?? 0;
  const progressProps = {
    tone: 'activity',
    progress: stepCount / stepGoal,
    label: 'Progress to the step goal',
  } as const;
  return (
    <>
      <StepCounterNotice />
      <SurfaceCard>
        <Row stacksWhenNarrow gap="md">
          {!isNarrow && <ProgressRing size="lg" icon="footsteps" {...progressProps} />}
          <Stack flex={!isNarrow} gap="xxs">
            <StyledText variant="caption">Today</StyledText>
            <StatValue
              variant="heading"
              align="start"
              value={formatNumber(stepCount)}
              unit="steps"
            />
            <StyledText variant="caption">{describeStepProgress(stepCount, stepGoal)}</StyledText>
          </Stack>
        </Row>
        {isNarrow && <ProgressBar {...progressProps} />}
        {!record && (
          <StyledText variant="caption">
            {`Steps come from ${services.stepCounter.sourceName}. It has none for today yet.`}
          </StyledText>
        )}
      </SurfaceCard>
    </>
  );
}
