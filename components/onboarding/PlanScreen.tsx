import type { ReactElement } from 'react';

import { useLocalValue, useMemberProfile } from '../../lib/accounts/useAccount';
import { IS_PLAN_OPEN } from '../../lib/accounts/useAppArea';
import { formatNumber } from '../../lib/input/parseNumber';
import { resolveWeightGoal } from '../../lib/vitals/weightGoal';
import { formatWeight } from '../../lib/vitals/weightUnits';
import { useSaveAction } from '../app/useSaveAction';
import { ActionButton } from '../ui/ActionButton';
import { Celebration } from '../ui/Celebration';
import { HeroCard } from '../ui/HeroCard';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { StyledText } from '../ui/StyledText';

export function PlanScreen(): ReactElement {
  const profile = useMemberProfile();
  const [, setIsPlanOpen] = useLocalValue(IS_PLAN_OPEN);
  const runSave = useSaveAction();
  const { displayName, weightUnit } = profile;
  const goal = resolveWeightGoal(profile);
  const lossGoal = goal?.kind === 'lose' ? goal : null;

  return (
    <PageContainer
      header="none"
      footer={
        <ActionButton
          label="Let’s begin"
          onPress={() => void runSave(() => setIsPlanOpen(false))}
        />
      }
    >
      <Celebration
        icon="leaf"
        title={displayName ? `Your plan is ready, ${displayName}` : 'Your plan is ready'}
      />
      <HeroCard>
        <StyledText variant="overline" color="onBrand">
          Your weight goal
        </StyledText>
        <StyledText variant="display" color="onBrand" maxScale={1.3}>
          {lossGoal ? formatWeight(lossGoal.goalWeightKg, weightUnit) : 'Keep steady'}
        </StyledText>
        <StyledText color="onBrand">
          {lossGoal
            ? `That is 7%, or ${formatWeight(lossGoal.startWeightKg - lossGoal.goalWeightKg, weightUnit)}. Slow and steady is the way.`
            : 'Losing weight is not a goal for you now. We will work on food and movement.'}
        </StyledText>
      </HeroCard>
      <ListCard>
        <ListItem
          icon="restaurant"
          tone="food"
          title={`${profile.dailyCarbG} g of carbs a day`}
          subtitle="A starting point that you can change"
        />
        <ListItem
          icon="footsteps"
          tone="activity"
          title={`${formatNumber(profile.stepGoal)} steps a day`}
          subtitle={`And ${profile.weeklyActivityMinutes} active minutes a week`}
        />
        <ListItem
          icon="book"
          tone="brand"
          title="Week 1 is open"
          subtitle="One short lesson a week, for 16 weeks"
        />
      </ListCard>
      <StyledText variant="caption" align="center">
        Steadyleaf does not replace your doctor, and never changes a dose.
      </StyledText>
    </PageContainer>
  );
}
