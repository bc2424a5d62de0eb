import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { useRecordsInRange } from '../../lib/accounts/useRecords';
import { getTrailingRange, type LocalDate } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { ACTIVITY_LABELS, type Activity, type ActivityKind } from '../../lib/vitals/activity';
import { prepareActivityChart } from '../../lib/vitals/charts/activityChart';
import { formatRowDate } from '../../lib/vitals/formatRowDate';
import { formatCount } from '../../lib/vitals/formatVital';
import { ChartCard, DAY_RANGE_OPTIONS } from '../charts/ChartCard';
import { HistoryList } from '../records/HistoryList';
import type { RecordDescription } from '../records/HistoryRow';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { SurfaceCard } from '../ui/SurfaceCard';

import { ActivityWeekSummary } from './ActivityWeekSummary';
import { openNewEntry } from './vitalRoutes';

const ACTIVITY_ICONS: Record<ActivityKind, IconName> = {
  walk: 'walk',
  cycle: 'bicycle',
  swim: 'water',
  run: 'stopwatch',
  yoga: 'body',
  tai_chi: 'accessibility',
  dance: 'musical-notes',
  strength: 'barbell',
  gardening: 'leaf',
  sport: 'tennisball',
  other: 'fitness',
};

const getPerformedAt = (activity: Activity): string => activity.performedAt;

function describeRow({ kind, minutes, localDate }: Activity, today: LocalDate): RecordDescription {
  return {
    title: formatCount(minutes, 'minute'),
    subtitle: `${ACTIVITY_LABELS[kind]} · ${formatRowDate(localDate, today)}`,
    icon: ACTIVITY_ICONS[kind],
    tone: 'activity',
  };
}

export function ActivityPanel(): ReactElement {
  const { isReadOnly } = useAccount();
  const enrolmentDate = useProfile().enrolment?.startDate;
  const today = useToday();
  const [dayCount, setDayCount] = useState(7);
  const range = useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]);
  const { records, isLoading, hasError, retry } = useRecordsInRange('activities', range);
  const chart = useMemo(
    () => prepareActivityChart(records, range, enrolmentDate),
    [records, range, enrolmentDate],
  );
  const weekCard = (
    <SurfaceCard>
      <ActivityWeekSummary />
    </SurfaceCard>
  );
  const addAction = {
    label: 'Log activity',
    icon: 'add',
    onPress: () => openNewEntry('activity'),
  } as const;

  return (
    <HistoryList
      collection="activities"
      startDate={range.startDate}
      getInstant={getPerformedAt}
      grouping="month"
      describeRecord={(activity) => describeRow(activity, today)}
      onEdit={({ id }) => router.push({ pathname: '/vitals/activity', params: { id } })}
      deletedMessage="Activity deleted"
      header={
        <>
          {weekCard}
          <ChartCard
            {...chart}
            rangeOptions={DAY_RANGE_OPTIONS}
            range={dayCount}
            onRangeChange={setDayCount}
            drawing="steps"
            isLoading={isLoading}
            hasError={hasError}
            onRetry={retry}
          />
        </>
      }
      hidesHeaderWhenEmpty
      emptyState={
        <Stack>
          {weekCard}
          <EmptyState
            drawing="steps"
            title="No activity yet"
            message={
              isReadOnly
                ? 'This member has logged none.'
                : 'A ten-minute walk counts. So does gardening.'
            }
            action={isReadOnly ? undefined : addAction}
          />
        </Stack>
      }
    />
  );
}
