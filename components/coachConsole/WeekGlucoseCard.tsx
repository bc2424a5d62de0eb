import { useMemo, type ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import {
  useWeekRange,
  useWeekReadings,
  WEEK_DAY_COUNT,
} from '../../lib/coachConsole/useMemberWeek';
import { buildGlucoseChart, describeGlucoseChart } from '../../lib/glucose/glucoseChart';
import {
  calculateGlucoseStatistics,
  formatReadingPercent,
} from '../../lib/glucose/glucoseStatistics';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS } from '../../lib/glucose/glucoseUnits';
import { formatCount } from '../../lib/vitals/formatVital';
import { TimeChart } from '../charts/TimeChart';
import { FeedbackDistribution } from '../glucose/FeedbackDistribution';
import { OffScaleNote } from '../glucose/OffScaleNote';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { Row } from '../ui/Row';
import { StatValue } from '../ui/StatValue';
import { SurfaceCard } from '../ui/SurfaceCard';

export function WeekGlucoseCard(): ReactElement | null {
  const { glucoseUnit: unit, hasMeter } = useProfile();
  const range = useWeekRange();
  const readings = useWeekReadings();
  const statistics = calculateGlucoseStatistics(readings);
  const chartData = useMemo(
    () => buildGlucoseChart(readings, range, unit, null),
    [readings, range, unit],
  );

  // Only LO or HI, which the week's alerts already show.
  if (!statistics && readings.length > 0) return null;
  if (!statistics) {
    const title = hasMeter ? 'No readings this week' : 'Has no meter';
    return (
      <ListCard>
        <ListItem icon="water" tone="neutral" overline="Glucose" title={title} />
      </ListCard>
    );
  }
  return (
    <SurfaceCard>
      <Row wraps justify="between" align="end">
        <StatValue
          variant="display"
          align="start"
          value={formatReadingPercent(statistics.percentInRange)}
          label={`of ${formatCount(statistics.readingCount, 'reading')} in range`}
        />
        <StatValue
          align="start"
          value={formatGlucoseValue(statistics.meanMgdl, unit)}
          unit={GLUCOSE_UNIT_LABELS[unit]}
          label="average"
        />
      </Row>
      <FeedbackDistribution counts={statistics.feedbackCounts} />
      <TimeChart
        data={chartData}
        summary={describeGlucoseChart(statistics, WEEK_DAY_COUNT, unit)}
      />
      <OffScaleNote readings={readings} />
    </SurfaceCard>
  );
}
