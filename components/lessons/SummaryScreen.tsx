import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { useHasFullHistory } from '../../lib/accounts/useRecords';
import { countCompletedWeeks, getLastProgrammeDate, WEEK_COUNT } from '../../lib/lessons/programme';
import { getSummaryRange } from '../../lib/lessons/programmeSummary';
import { useWeekStates } from '../../lib/lessons/useLessons';
import { useProgrammeSummary } from '../../lib/lessons/useProgrammeSummary';
import { formatLocalDate } from '../../lib/time/formatTime';
import type { DateRange } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { ActionButton } from '../ui/ActionButton';
import { Celebration } from '../ui/Celebration';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { HeroCard } from '../ui/HeroCard';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { openContentLink } from './openContentLink';
import { WeekSegments } from './ProgrammeHero';
import {
  ActivitySummaryCard,
  FoodSummaryCard,
  GlucoseSummaryCard,
  Hba1cSummaryCard,
  WeightSummaryCard,
} from './SummaryCards';

function RecordSummaries({ range }: { range: DateRange }): ReactElement {
  const { summary, isLoading, hasError, retry } = useProgrammeSummary(range);
  if (hasError)
    return (
      <ErrorState message="We could not add up your entries. Please try again." onRetry={retry} />
    );
  if (isLoading) return <Skeleton variant="card" count={2} />;

  const { lastWeightKg, glucose, hba1c, foodDayCount } = summary;
  const hasActivity = summary.stepCount > 0 || summary.weeklyActivityMinutes.some(Boolean);
  if (!lastWeightKg && !hasActivity && !glucose && !hba1c && foodDayCount === 0) {
    return (
      <EmptyState
        drawing="steps"
        message="The walks, meals and weights that you log in your 16 weeks add up here."
        action={{ label: 'Go to Today', onPress: () => openContentLink('today') }}
      />
    );
  }
  return (
    <>
      {lastWeightKg !== null && (
        <WeightSummaryCard
          lastWeightKg={lastWeightKg}
          hasRecentVeryHighs={glucose?.hasRecentVeryHighs ?? false}
        />
      )}
      {hasActivity && <ActivitySummaryCard summary={summary} />}
      {glucose && <GlucoseSummaryCard glucose={glucose} />}
      {hba1c && <Hba1cSummaryCard {...hba1c} />}
      {foodDayCount > 0 && <FoodSummaryCard dayCount={foodDayCount} />}
      <ActionButton
        label="Report for my doctor"
        icon="document-text"
        variant="secondary"
        onPress={() => router.push('/reports')}
      />
    </>
  );
}

export function SummaryScreen(): ReactElement {
  const { startDate } = useMemberProfile().enrolment;
  const today = useToday();
  const weekStates = useWeekStates();
  const hasFullHistory = useHasFullHistory();
  const range = useMemo(() => getSummaryRange(startDate, today), [startDate, today]);
  const completedCount = countCompletedWeeks(weekStates);
  const isFinished = completedCount === WEEK_COUNT || today > getLastProgrammeDate(startDate);
  return (
    <PageContainer title="Your 16 weeks">
      {isFinished && completedCount > 0 && (
        <Celebration
          title="Look how far you came"
          message="Your lessons, logs and daily tips all carry on from here."
        />
      )}
      <HeroCard>
        <Stack gap="xs">
          <StyledText variant="overline" color="onBrand">
            {isFinished
              ? `${formatLocalDate(range.startDate)} to ${formatLocalDate(range.endDate)}`
              : `So far, since ${formatLocalDate(range.startDate)}`}
          </StyledText>
          <StyledText
            variant="title"
            color="onBrand"
          >{`${completedCount} of ${WEEK_COUNT} lessons completed`}</StyledText>
        </Stack>
        <WeekSegments weekStates={weekStates} />
      </HeroCard>
      {!hasFullHistory && (
        <Notice
          tone="neutral"
          icon="cloud-download"
          message="Older entries are still downloading, so these totals may grow."
        />
      )}
      <RecordSummaries range={range} />
    </PageContainer>
  );
}
