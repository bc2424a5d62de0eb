import { useMemo, useState, type ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import type { GlucoseContext } from '../../lib/api/generated';
import { buildGlucoseChart, describeGlucoseChart } from '../../lib/glucose/glucoseChart';
import {
  calculateGlucoseStatistics,
  formatReadingPercent,
} from '../../lib/glucose/glucoseStatistics';
import { formatGlucoseValue } from '../../lib/glucose/glucoseUnits';
import { isMeasured } from '../../lib/glucose/meterReading';
import { useMeterReadingsInRange } from '../../lib/glucose/useGlucose';
import { formatNumber } from '../../lib/input/parseNumber';
import type { DateRange } from '../../lib/time/localDate';
import { ChartCard, DAY_RANGE_OPTIONS } from '../charts/ChartCard';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';

import { FeedbackDistribution } from './FeedbackDistribution';
import { GlucosePatterns } from './GlucosePatterns';
import { OffScaleNote } from './OffScaleNote';

interface GlucoseOverviewProps {
  range: DateRange;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
  /** Null includes every context. */
  context: GlucoseContext | null;
}

export function GlucoseOverview({
  range,
  dayCount,
  onDayCountChange,
  context,
}: GlucoseOverviewProps): ReactElement {
  const { glucoseUnit: unit } = useProfile();
  const { records, isLoading, hasError, retry } = useMeterReadingsInRange(range);
  const [showsPatterns, setShowsPatterns] = useState(false);
  const { statistics, chartData } = useMemo(() => {
    const readings = context
      ? records.filter((reading) => isMeasured(reading) && reading.context === context)
      : records;
    return {
      statistics: calculateGlucoseStatistics(readings),
      chartData: buildGlucoseChart(readings, range, unit, context),
    };
  }, [context, range, records, unit]);

  const figures = statistics
    ? [
        {
          value: formatNumber(statistics.readingCount),
          label: statistics.readingCount === 1 ? 'reading' : 'readings',
        },
        { value: formatReadingPercent(statistics.percentInRange), label: 'of readings in range' },
        { value: formatGlucoseValue(statistics.meanMgdl, unit), label: 'average' },
      ]
    : [];

  return (
    <ChartCard
      rangeOptions={DAY_RANGE_OPTIONS}
      range={dayCount}
      onRangeChange={onDayCountChange}
      figures={figures}
      data={chartData}
      summary={statistics ? describeGlucoseChart(statistics, dayCount, unit) : ''}
      drawing="glucose"
      isLoading={isLoading}
      hasError={hasError}
      onRetry={retry}
    >
      {statistics && <FeedbackDistribution counts={statistics.feedbackCounts} />}
      {!context && <OffScaleNote readings={records} />}
      {statistics && (
        <>
          <ActionButton
            label="See patterns"
            icon="analytics"
            variant="text"
            isCompact
            onPress={() => setShowsPatterns(true)}
          />
          <BottomSheet
            title={`Patterns over ${dayCount} days`}
            isOpen={showsPatterns}
            onClose={() => setShowsPatterns(false)}
          >
            <GlucosePatterns readings={records} unit={unit} />
          </BottomSheet>
        </>
      )}
    </ChartCard>
  );
}
