import { useState, type ReactElement } from 'react';

import { useContent } from '../../../lib/accounts/useAccount';
import type { Recipe } from '../../../lib/api/generated';
import { RECIPE_SOURCE } from '../../../lib/nutrition/contentSources';
import { useMealPlan } from '../../../lib/nutrition/useMealPlan';
import { addLocalDays, getWeekRange, type LocalDate } from '../../../lib/time/localDate';
import { useToday } from '../../../lib/time/useClock';
import { PageContainer } from '../../ui/PageContainer';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ContentStatus } from '../ContentStatus';
import { WeekSwitcher } from '../WeekSwitcher';

import { RecipeBrowser } from './RecipeBrowser';
import { ShoppingList } from './ShoppingList';
import { WeekPlan } from './WeekPlan';

const TAB_OPTIONS = [
  { value: 'week', label: 'My week' },
  { value: 'recipes', label: 'Recipes' },
  { value: 'shopping', label: 'Shopping' },
] as const;

type TabName = (typeof TAB_OPTIONS)[number]['value'];

interface MealsTabProps {
  tabName: TabName;
  recipes: Recipe[];
  onOpenPlan: () => void;
}

function MealsTab({ tabName, recipes, onOpenPlan }: MealsTabProps): ReactElement {
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const selectedDate =
    chosenDate && chosenDate >= getWeekRange(today).startDate ? chosenDate : today;
  // Today stays unpinned, so that the plan rolls over at midnight.
  const selectDate = (date: LocalDate): void => setChosenDate(date === today ? undefined : date);
  const week = getWeekRange(selectedDate);
  const plan = useMealPlan(recipes, week);
  if (tabName === 'recipes') return <RecipeBrowser recipes={recipes} />;
  return (
    <>
      <WeekSwitcher
        selectedDate={selectedDate}
        minimumDate={today}
        maximumDate={addLocalDays(today, 7)}
        onSelect={selectDate}
      />
      {tabName === 'week' ? (
        <WeekPlan
          plan={plan}
          recipes={recipes}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
        />
      ) : (
        <ShoppingList meals={plan.meals} weekStartDate={week.startDate} onOpenPlan={onOpenPlan} />
      )}
    </>
  );
}

export function MealsScreen(): ReactElement {
  const { content, isLoading, retry } = useContent(RECIPE_SOURCE);
  const [tabName, setTabName] = useState<TabName>('week');
  return (
    <PageContainer title="Meals & recipes">
      <SegmentedControl label="View" options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
      {content && content.recipes.length > 0 ? (
        <MealsTab
          tabName={tabName}
          recipes={content.recipes}
          onOpenPlan={() => setTabName('week')}
        />
      ) : (
        <ContentStatus contentName="recipes" hasError={!isLoading} retry={retry} />
      )}
    </PageContainer>
  );
}
