import type { ReactElement } from 'react';

import type { WeightMilestone } from '../../lib/vitals/weightGoal';
import { Celebration } from '../ui/Celebration';

import { WeightGoalCard } from './WeightGoalCard';

export function MilestoneCelebration({ milestone }: { milestone: WeightMilestone }): ReactElement {
  return (
    <>
      <Celebration
        title={
          milestone.isGoal ? 'You reached your goal' : `You are ${milestone.lossPercent}% lighter`
        }
        message={
          milestone.isGoal
            ? 'That took real work. Keep the habits that got you here.'
            : 'Small changes are adding up. Keep going at your own pace.'
        }
      />
      <WeightGoalCard />
    </>
  );
}
