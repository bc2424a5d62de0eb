import { useState, type ReactElement } from 'react';

import { prepareWeightChart, TREND_LOOKBACK_DAY_COUNT } from '../../lib/vitals/charts/weightChart';

import { WeightGoalCard } from './WeightGoalCard';
import { VitalChart } from './VitalChart';
import { VitalHistory } from './VitalHistory';

export function WeightPanel(): ReactElement {
  const [dayCount, setDayCount] = useState(30);
  return (
    <VitalHistory
      type="weight"
      dayCount={dayCount}
      summary={<WeightGoalCard />}
      chart={
        <VitalChart
          type="weight"
          prepareChart={prepareWeightChart}
          dayCount={dayCount}
          onDayCountChange={setDayCount}
          lookbackDayCount={TREND_LOOKBACK_DAY_COUNT}
        />
      }
    />
  );
}
