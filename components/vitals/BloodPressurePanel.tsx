import { useState, type ReactElement } from 'react';

import { prepareBloodPressureChart } from '../../lib/vitals/charts/bloodPressureChart';

import { RecentCrisisGuidance } from './RecentCrisisGuidance';
import { VitalChart } from './VitalChart';
import { VitalHistory } from './VitalHistory';

export function BloodPressurePanel(): ReactElement {
  const [dayCount, setDayCount] = useState(30);
  return (
    <VitalHistory
      type="bp"
      dayCount={dayCount}
      summary={<RecentCrisisGuidance />}
      chart={
        <VitalChart
          type="bp"
          prepareChart={prepareBloodPressureChart}
          dayCount={dayCount}
          onDayCountChange={setDayCount}
        />
      }
    />
  );
}
