import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../../lib/accounts/useAccount';
import { useHasFullHistory, useRecords, useRecordsInRange } from '../../../lib/accounts/useRecords';
import { listDayMeals } from '../../../lib/nutrition/foodLogs';
import { listDailyTotals } from '../../../lib/nutrition/totals';
import { getWeekRange, type LocalDate } from '../../../lib/time/localDate';
import { useToday } from '../../../lib/time/useClock';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';
import { DailyTotalsCard } from '../DailyTotalsCard';
import { WeekStrip } from '../WeekStrip';
import { WeekSwitcher } from '../WeekSwitcher';

import { DiaryMeal } from './DiaryMeal';

function DiaryDay({ localDate }: { localDate: LocalDate }): ReactElement {
  const { isReadOnly } = useAccount();
  const hasFullHistory = useHasFullHistory();
  const range = { startDate: localDate, endDate: localDate };
  const { records, isLoading, hasError, retry } = useRecordsInRange('foodLogs', range);
  if (hasError) return <ErrorState message="We could not open this day." onRetry={retry} />;
  if (isLoading) return <Skeleton />;
  if (records.length === 0) {
    const addAction = {
      label: 'Log a meal',
      icon: 'add',
      onPress: () => router.push({ pathname: '/nutrition/log', params: { date: localDate } }),
    } as const;
    return (
      <>
        <EmptyState
          drawing="food"
          message="Nothing is logged for this day."
          action={isReadOnly ? undefined : addAction}
        />
        {!hasFullHistory && !isReadOnly && (
          <StyledText variant="caption" align="center">
            Older entries are still downloading.
          </StyledText>
        )}
      </>
    );
  }
  return (
    <>
      <DailyTotalsCard localDate={localDate} isDetailed />
      {listDayMeals(records, localDate).map((loggedMeal) => (
        <DiaryMeal key={loggedMeal.meal} loggedMeal={loggedMeal} />
      ))}
    </>
  );
}

interface FoodDiaryProps {
  /** The earliest date that the account holds, where it holds only part of the history. */
  minimumDate?: LocalDate;
}

/** One day of food at a time, for a scrolling page. A read-only account gets no add or edit. */
export function FoodDiary({ minimumDate }: FoodDiaryProps): ReactElement {
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const selectedDate = chosenDate ?? today;
  const dailyTotals = listDailyTotals(
    useRecordsInRange('foodLogs', getWeekRange(selectedDate)).records,
  );
  // After travel west, a log can be dated later than today.
  const maximumDate = useRecords('foodLogs').reduce(
    (latestDate, log) => (log.localDate > latestDate ? log.localDate : latestDate),
    today,
  );
  // Today stays unpinned, so that the diary rolls over at midnight.
  const selectDate = (localDate: LocalDate): void =>
    setChosenDate(localDate === today ? undefined : localDate);

  return (
    <Stack>
      <Stack gap="none">
        <WeekSwitcher
          selectedDate={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
        />
        <WeekStrip
          selectedDate={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          getCarbsG={(date) => dailyTotals.find((totals) => totals.localDate === date)?.carbsG}
          onSelect={selectDate}
        />
      </Stack>
      <DiaryDay localDate={selectedDate} />
    </Stack>
  );
}
