import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { listDayMeals } from '../../lib/nutrition/foodLogs';
import { MEAL_LABELS } from '../../lib/nutrition/meals';
import { useDayLogs } from '../../lib/nutrition/useDayLogs';
import { useToday } from '../../lib/time/useClock';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';

import { LoggedMealRow } from './LoggedMealRow';
import { MEAL_ICONS } from './mealIcons';

export function TodayMealsCard(): ReactElement {
  const today = useToday();
  const mealLogs = useDayLogs(today).filter((log) => !log.isLowTreatment);
  const meals = listDayMeals(mealLogs, today).filter(({ logs }) => logs.length > 0);
  return (
    <Stack>
      <SectionLabel>Meals today</SectionLabel>
      <ListCard>
        {meals.map(({ meal, logs }) => (
          <LoggedMealRow
            key={meal}
            title={MEAL_LABELS[meal]}
            icon={MEAL_ICONS[meal]}
            logs={logs}
            onPress={() => router.push('/nutrition/diary')}
          />
        ))}
        <ListItem
          title="Log a meal"
          subtitle={meals.length === 0 ? 'Nothing logged yet today' : undefined}
          icon="add"
          tone="food"
          onPress={() => router.push('/nutrition/log')}
        />
      </ListCard>
    </Stack>
  );
}
