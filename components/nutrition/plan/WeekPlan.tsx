import type { ReactElement } from 'react';

import { useMemberProfile } from '../../../lib/accounts/useAccount';
import type { Recipe } from '../../../lib/api/generated';
import { formatGrams } from '../../../lib/nutrition/formatFood';
import {
  getMinDailyKcal,
  isMealLogged,
  planMeals,
  sumPlannedCarbs,
} from '../../../lib/nutrition/mealPlanner';
import { useDayLogs } from '../../../lib/nutrition/useDayLogs';
import type { MealPlan } from '../../../lib/nutrition/useMealPlan';
import {
  addLocalDays,
  getWeekRange,
  listDatesInRange,
  type LocalDate,
} from '../../../lib/time/localDate';
import { useToday } from '../../../lib/time/useClock';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { SectionLabel } from '../../ui/SectionLabel';
import { Skeleton } from '../../ui/Skeleton';
import { CarbCutCaution } from '../CarbCutCaution';
import { WeekStrip } from '../WeekStrip';

import { PlannedDay } from './PlannedDay';
import { useSavePlan } from './useSavePlan';
import { WeekGrid } from './WeekGrid';

const WEEKEND_DAY_COUNT = 2;

interface WeekPlanProps {
  plan: MealPlan;
  recipes: Recipe[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function WeekPlan({
  plan,
  recipes,
  selectedDate,
  onSelectDate,
}: WeekPlanProps): ReactElement {
  const profile = useMemberProfile();
  const today = useToday();
  const todaysLogs = useDayLogs(today);
  const { savePlan, isSaving } = useSavePlan(plan);
  const week = getWeekRange(selectedDate);
  const dates = listDatesInRange(week);

  function getPlannedCarbs(date: LocalDate): number | undefined {
    const day = plan.meals.filter((meal) => meal.date === date);
    return day.length > 0 ? sumPlannedCarbs(day) : undefined;
  }

  // Past days are left as they are, and so is today once one of its meals is logged.
  const hasStartedToday = plan.meals.some((meal) => isMealLogged(meal, todaysLogs));
  const openDates = dates.filter((date) => (hasStartedToday ? date > today : date >= today));
  const isWeekEnding = openDates.length <= WEEKEND_DAY_COUNT;

  function planWeek(): void {
    const preferences = { ...profile, minDailyKcal: getMinDailyKcal(profile) };
    void savePlan(planMeals(recipes, preferences, openDates, Math.random), 'Your week is planned');
  }

  const nextWeekButton = isWeekEnding && (
    <ActionButton
      label="Go to next week"
      icon="arrow-forward"
      variant="text"
      onPress={() => onSelectDate(addLocalDays(week.endDate, 1))}
    />
  );

  if (isSaving) return <Skeleton variant="card" count={4} />;
  if (plan.meals.length === 0) {
    return (
      <>
        <EmptyState
          drawing="food"
          title="Let’s plan your week"
          message={`Three meals and a snack each day until Sunday, from your region and close to your ${formatGrams(profile.dailyCarbG)} of carbs.`}
          action={{ label: 'Plan my week', icon: 'calendar-outline', onPress: planWeek }}
        />
        {nextWeekButton}
        <CarbCutCaution />
      </>
    );
  }
  return (
    <>
      <WeekStrip
        selectedDate={selectedDate}
        minimumDate={plan.meals[0].date < today ? plan.meals[0].date : today}
        getCarbsG={getPlannedCarbs}
        onSelect={onSelectDate}
      />
      <PlannedDay date={selectedDate} plan={plan} recipes={recipes} />
      {openDates.length > 0 && (
        <ActionButton
          label="Plan my week again"
          icon="refresh"
          variant="secondary"
          onPress={planWeek}
        />
      )}
      {nextWeekButton}
      <CarbCutCaution />
      <SectionLabel>The whole week</SectionLabel>
      <WeekGrid
        dates={dates.filter((date) => getPlannedCarbs(date) !== undefined)}
        meals={plan.meals}
      />
    </>
  );
}
