import { useState, type ReactElement } from 'react';

import { useMemberProfile } from '../../../lib/accounts/useAccount';
import type { Meal, Recipe } from '../../../lib/api/generated';
import { formatGrams, formatKcal, joinDetails } from '../../../lib/nutrition/formatFood';
import { convertRecipe, RECIPE_SERVING_LABEL } from '../../../lib/nutrition/loggableFoods';
import {
  getMinDailyKcal,
  getPlannedMealId,
  isMealLogged,
  listMealAlternatives,
  meetsCarbTarget,
  sumPlannedCarbs,
  sumPlannedKcal,
  type PlannedMeal,
} from '../../../lib/nutrition/mealPlanner';
import { MEAL_LABELS, MEALS } from '../../../lib/nutrition/meals';
import { useDayLogs } from '../../../lib/nutrition/useDayLogs';
import type { MealPlan } from '../../../lib/nutrition/useMealPlan';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import type { LocalDate } from '../../../lib/time/localDate';
import { useToday } from '../../../lib/time/useClock';
import { ActionButton } from '../../ui/ActionButton';
import { IconButton } from '../../ui/IconButton';
import { ListCard } from '../../ui/ListCard';
import { ListItem } from '../../ui/ListItem';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StatusBadge } from '../../ui/StatusBadge';
import { StyledText } from '../../ui/StyledText';
import { StandaloneFoodSheet } from '../log/StandaloneFoodSheet';
import { MEAL_ICONS } from '../mealIcons';
import { RecordSyncLabel } from '../RecordSyncLabel';

import { RecipeCard } from './RecipeCard';
import { openPlannedMeal, RecipeRow } from './RecipeRow';
import { SwapMealSheet } from './SwapMealSheet';
import { useSavePlan } from './useSavePlan';

interface PlannedDayProps {
  date: LocalDate;
  plan: MealPlan;
  recipes: Recipe[];
}

function DaySummary({ day }: { day: PlannedMeal[] }): ReactElement {
  const profile = useMemberProfile();
  const { dailyCarbG } = profile;
  const kcal = sumPlannedKcal(day);
  const isComplete = day.length === MEALS.length;
  return (
    <>
      <StyledText variant="caption" align="center">
        {joinDetails(`${formatGrams(sumPlannedCarbs(day))} carbs planned`, formatKcal(kcal))}
      </StyledText>
      {isComplete && !meetsCarbTarget(day, dailyCarbG) && (
        <Notice
          icon="information-circle"
          message="This day is more than 10% from your carb target. Plan your week again to match it."
        />
      )}
      {isComplete && kcal < getMinDailyKcal(profile) && (
        <Notice
          tone="warning"
          icon="warning"
          message="This day is light on energy. Add foods with few carbs, such as nuts, tofu or salad, and ask your care team how much you need."
        />
      )}
    </>
  );
}

export function PlannedDay({ date, plan, recipes }: PlannedDayProps): ReactElement {
  const profile = useMemberProfile();
  const today = useToday();
  const { isNarrow } = useTheme();
  const logs = useDayLogs(date);
  const { savePlan } = useSavePlan(plan);
  const [swappedSlot, setSwappedSlot] = useState<Meal>();
  const [mealToLog, setMealToLog] = useState<PlannedMeal>();
  const day = plan.meals.filter((plannedMeal) => plannedMeal.date === date);

  function renderSlot(meal: Meal): ReactElement {
    const plannedMeal = day.find((candidate) => candidate.meal === meal);
    if (!plannedMeal) {
      return (
        <ListCard key={meal}>
          <ListItem
            overline={MEAL_LABELS[meal]}
            title="Choose a recipe"
            icon={MEAL_ICONS[meal]}
            tone="food"
            onPress={() => setSwappedSlot(meal)}
          />
        </ListCard>
      );
    }
    const { recipe, servings } = plannedMeal;
    const isLogged = isMealLogged(plannedMeal, logs);
    const actions = [
      {
        verb: 'Swap',
        icon: 'swap-horizontal',
        isAvailable: true,
        onPress: () => setSwappedSlot(meal),
      },
      {
        verb: 'Log',
        icon: 'add-circle-outline',
        isAvailable: date <= today,
        onPress: () => setMealToLog(plannedMeal),
      },
    ] as const;
    const buttons = actions
      .filter(({ isAvailable }) => isAvailable && !isLogged)
      .map(({ verb, icon, onPress }) =>
        isNarrow ? (
          <ActionButton
            key={verb}
            variant="text"
            isCompact
            icon={icon}
            label={verb}
            aria-label={`${verb} ${meal}`}
            onPress={onPress}
          />
        ) : (
          <IconButton key={verb} icon={icon} label={`${verb} ${meal}`} onPress={onPress} />
        ),
      );
    return (
      <RecipeCard key={meal}>
        <RecipeRow
          recipe={recipe}
          servings={servings}
          overline={MEAL_LABELS[meal]}
          status={
            isLogged ? (
              <Stack align="start">
                <StatusBadge label="Logged" icon="checkmark-circle" tone="success" />
              </Stack>
            ) : (
              <RecordSyncLabel collection="mealPlan" id={getPlannedMealId(plannedMeal)} />
            )
          }
          action={!isNarrow && <Stack gap="none">{buttons}</Stack>}
          onPress={() => openPlannedMeal(plannedMeal)}
        />
        {isNarrow && (
          <Row wraps justify="between">
            {buttons}
          </Row>
        )}
      </RecipeCard>
    );
  }

  return (
    <>
      {MEALS.map(renderSlot)}
      {day.length > 0 && <DaySummary day={day} />}
      {swappedSlot && (
        <SwapMealSheet
          title={`Choose another ${swappedSlot}`}
          alternatives={listMealAlternatives(recipes, profile, day, { date, meal: swappedSlot })}
          otherMeals={day.filter(({ meal }) => meal !== swappedSlot)}
          onClose={() => setSwappedSlot(undefined)}
          onSelect={(replacement) => {
            setSwappedSlot(undefined);
            void savePlan([replacement], `${MEAL_LABELS[swappedSlot]} changed`);
          }}
        />
      )}
      {mealToLog && (
        <StandaloneFoodSheet
          food={convertRecipe(mealToLog.recipe)}
          initialAmount={{ servingLabel: RECIPE_SERVING_LABEL, servings: mealToLog.servings }}
          meal={mealToLog.meal}
          localDate={date}
          onClose={() => setMealToLog(undefined)}
        />
      )}
    </>
  );
}
