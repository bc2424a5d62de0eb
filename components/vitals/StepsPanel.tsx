import { useState, type ReactElement } from 'react';

import { prepareStepsChart } from '../../lib/vitals/charts/stepsChart';

import { StepsTodayCard } from './StepsTodayCard';
import { VitalChart } from './VitalChart';
import { VitalHistory } from './VitalHistory';

export function StepsPanel(): ReactElement {
  const [dayCount, setDayCount] = useState(7);
  return (
    <VitalHistory
      type="steps"
      dayCount={dayCount}
      summary={<StepsTodayCard />}
      chart={
        <VitalChart
          type="steps"
          prepareChart={prepareStepsChart}
          dayCount={dayCount}
          onDayCountChange={setDayCount}
        />
      }
    />
  );
}
