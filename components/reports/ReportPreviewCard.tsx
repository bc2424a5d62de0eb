import type { ReactElement } from 'react';

import { formatNonBreakingPeriod } from '../../lib/reports/formatReport';
import { useReportSummary } from '../../lib/reports/useReportSummary';
import type { DateRange } from '../../lib/time/localDate';
import { ErrorState } from '../ui/ErrorState';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { ReportPreview } from './ReportPreview';

const RANGE_OPTIONS = [30, 90].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

interface ReportPreviewCardProps {
  range: DateRange;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

export function ReportPreviewCard({
  range,
  dayCount,
  onDayCountChange,
}: ReportPreviewCardProps): ReactElement {
  const { summary, hasError, retry } = useReportSummary(range);
  return (
    <SurfaceCard>
      <SegmentedControl
        label="Report range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={onDayCountChange}
      />
      <StyledText variant="caption" align="center">
        {formatNonBreakingPeriod(range)}
      </StyledText>
      {hasError && <ErrorState message="We could not open your entries." onRetry={retry} />}
      {!hasError &&
        (summary ? (
          <ReportPreview summary={summary} />
        ) : (
          <Skeleton variant="card" count={2} isFlat />
        ))}
    </SurfaceCard>
  );
}
