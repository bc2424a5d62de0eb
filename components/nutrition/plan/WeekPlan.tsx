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
  const dates = listDatesInRange(getWeekRange(selectedDate));

  function getPlannedCarbs(date: LocalDate): number | undefined {
    const day = plan.meals.filter((meal) => meal.date === date);
    return day.length > 0 ? sumPlannedCarbs(day) : undefined;
  }

  /** Past days keep their plan, and so does today once one of its meals is logged. */
  function planWeek(): void {
    const hasStartedToday = plan.meals.some((meal) => isMealLogged(meal, todaysLogs));
    const firstOpenDate = hasStartedToday ? addLocalDays(today, 1) : today;
    const openDates = dates.filter(
      (date) => date >= firstOpenDate || getPlannedCarbs(date) === undefined,
    );
    const preferences = { ...profile, minDailyKcal: getMinDailyKcal(profile) };
    void savePlan(planMeals(recipes, preferences, openDates, Math.random), 'Your week is planned');
  }

  if (isSaving) return <Skeleton variant="card" count={4} />;
  if (plan.meals.length === 0) {
    return (
      <>
        <EmptyState
          drawing="food"
          title="Let’s plan your week"
          message={`Three meals and a snack each day, from your region and close to your ${formatGrams(profile.dailyCarbG)} of carbs.`}
          action={{ label: 'Plan my week', icon: 'calendar-outline', onPress: planWeek }}
        />
        <CarbCutCaution />
      </>
    );
  }
  return (
    <>
      <WeekStrip selectedDate={selectedDate} getCarbsG={getPlannedCarbs} onSelect={onSelectDate} />
      <PlannedDay date={selectedDate} plan={plan} recipes={recipes} />
      <ActionButton
        label="Plan my week again"
        icon="refresh"
        variant="secondary"
        onPress={planWeek}
      />
      <CarbCutCaution />
      <SectionLabel>The whole week</SectionLabel>
      <WeekGrid dates={dates} meals={plan.meals} />
    </>
  );
}
