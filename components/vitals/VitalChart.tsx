import { useMemo, type ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useRecordsInRange } from '../../lib/accounts/useRecords';
import { addLocalDays, getTrailingRange } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import type { ChartInput, PreparedChart } from '../../lib/vitals/charts/preparedChart';
import { selectVitals, type VitalType } from '../../lib/vitals/vitalRecords';
import { ChartCard, DAY_RANGE_OPTIONS } from '../charts/ChartCard';
import type { Option } from '../ui/option';

import { VITAL_APPEARANCES } from './vitalAppearances';

export interface VitalChartProps {
  type: VitalType;
  /** Must keep its identity between renders. */
  prepareChart: (input: ChartInput) => PreparedChart;
  /** The number of days to show, ending today. */
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
  rangeOptions?: readonly Option<number>[];
  /** Days before the range whose records `prepareChart` also needs. */
  lookbackDayCount?: number;
}

export function VitalChart({
  type,
  prepareChart,
  dayCount,
  onDayCountChange,
  rangeOptions = DAY_RANGE_OPTIONS,
  lookbackDayCount = 0,
}: VitalChartProps): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const range = useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]);
  const startDate = addLocalDays(range.startDate, -lookbackDayCount);
  const { records, isLoading, hasError, retry } = useRecordsInRange('vitals', {
    startDate,
    endDate: today,
  });
  const chart = useMemo(
    () => prepareChart({ vitals: selectVitals(records, type), range, profile }),
    [prepareChart, records, type, range, profile],
  );
  return (
    <ChartCard
      {...chart}
      rangeOptions={rangeOptions}
      range={dayCount}
      onRangeChange={onDayCountChange}
      drawing={VITAL_APPEARANCES[type].drawing}
      isLoading={isLoading}
      hasError={hasError}
      onRetry={retry}
    />
  );
}
