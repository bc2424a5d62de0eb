import { useState, type ReactElement } from 'react';

import { ALL_HISTORY_DAY_COUNT, prepareHba1cChart } from '../../lib/vitals/charts/hba1cChart';
import { DAY_RANGE_OPTIONS } from '../charts/ChartCard';

import { LatestHba1cCard } from './LatestHba1cCard';
import { VitalChart } from './VitalChart';
import { VitalHistory } from './VitalHistory';

const RANGE_OPTIONS = [...DAY_RANGE_OPTIONS, { value: ALL_HISTORY_DAY_COUNT, label: 'All' }];

/** Starts on the whole history, because tests are months apart. */
export function Hba1cPanel(): ReactElement {
  const [dayCount, setDayCount] = useState(ALL_HISTORY_DAY_COUNT);
  return (
    <VitalHistory
      type="hba1c"
      dayCount={ALL_HISTORY_DAY_COUNT}
      summary={<LatestHba1cCard />}
      chart={
        <VitalChart
          type="hba1c"
          prepareChart={prepareHba1cChart}
          rangeOptions={RANGE_OPTIONS}
          dayCount={dayCount}
          onDayCountChange={setDayCount}
        />
      }
    />
  );
}
