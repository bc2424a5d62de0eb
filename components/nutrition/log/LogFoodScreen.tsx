import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useRecordsInRange } from '../../../lib/accounts/useRecords';
import {
  listDayMeals,
  listRepeatableMeals,
  type LoggedMeal,
} from '../../../lib/nutrition/foodLogs';
import { convertCatalogFood } from '../../../lib/nutrition/loggableFoods';
import { MEAL_LABELS, parseMeal } from '../../../lib/nutrition/meals';
import { parsePastDate } from '../../../lib/nutrition/routeParameters';
import { MAX_QUERY_LENGTH } from '../../../lib/nutrition/search/searchFoods';
import { useDayLogs } from '../../../lib/nutrition/useDayLogs';
import { useFoodCatalog, useFoodIndex } from '../../../lib/nutrition/useFoodCatalog';
import { useMealTime } from '../../../lib/nutrition/useMealTime';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { formatRelativeDate } from '../../../lib/time/formatTime';
import { addLocalDays, getTrailingRange, type LocalDate } from '../../../lib/time/localDate';
import { useToday } from '../../../lib/time/useClock';
import { ActionButton } from '../../ui/ActionButton';
import { ListCard } from '../../ui/ListCard';
import { PageContainer } from '../../ui/PageContainer';
import { navigateBack } from '../../ui/PageHeader';
import { Row } from '../../ui/Row';
import { SearchInput } from '../../ui/SearchInput';
import { SectionLabel } from '../../ui/SectionLabel';
import { DailyTotalsCard } from '../DailyTotalsCard';
import { FoodLogRow } from '../FoodLogRow';
import { SwapSuggestions } from '../insights/SwapSuggestions';
import { LoggedMealRow } from '../LoggedMealRow';

import { FoodSearchResults } from './FoodSearchResults';
import { FoodSheet, type FoodSelection } from './FoodSheet';
import { QuickCarbsSheet } from './QuickCarbsSheet';
import { RepeatMealSheet } from './RepeatMealSheet';
import { SavedFoods, type SavedListName } from './SavedFoods';

const RECENT_DAY_COUNT = 30;

type OpenSheet =
  | { kind: 'food'; selection: FoodSelection }
  | { kind: 'repeat'; loggedMeal: LoggedMeal }
  | { kind: 'quickCarbs' };

/** Route parameters, unvalidated. Without them the slot follows the clock, on today's date. */
export type LogFoodParameters = { meal?: string; date?: string };

function formatMealTitle({ localDate, meal }: LoggedMeal, today: LocalDate): string {
  return localDate === addLocalDays(today, -1)
    ? `Yesterday’s ${meal}`
    : `${MEAL_LABELS[meal]}, ${formatRelativeDate(localDate, today)}`;
}

export function LogFoodScreen({ meal, date }: LogFoodParameters): ReactElement {
  const today = useToday();
  const { isNarrow, fontScale } = useTheme();
  const mealTime = useMealTime({ meal: parseMeal(meal), localDate: parsePastDate(date, today) });
  const { localDate } = mealTime;
  const catalog = useFoodCatalog();
  const index = useFoodIndex(catalog.content);
  const recentLogs = useRecordsInRange(
    'foodLogs',
    getTrailingRange(today, RECENT_DAY_COUNT),
  ).records;
  const dayMeals = listDayMeals(useDayLogs(localDate), localDate);
  const mealLogs = dayMeals.find((dayMeal) => dayMeal.meal === mealTime.meal)?.logs ?? [];
  const repeatableMeals = listRepeatableMeals(recentLogs, localDate);

  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [listName, setListName] = useState<SavedListName>('recent');
  const [sheet, setSheet] = useState<OpenSheet>();
  const [hasLogged, setHasLogged] = useState(false);

  const selectFood = useCallback((selection: FoodSelection) => {
    Keyboard.dismiss();
    setSheet({ kind: 'food', selection });
  }, []);

  function addCustomFood(): void {
    setListName('custom');
    router.push('/nutrition/foods/new');
  }

  const sheetHandlers = {
    onClose: () => setSheet(undefined),
    onLogged() {
      setSheet(undefined);
      setQuery('');
      setHasLogged(true);
    },
  };

  const totalsCard = <DailyTotalsCard localDate={localDate} />;
  const shortcuts = (
    <>
      <Row stacksWhenNarrow>
        <ActionButton
          flex
          isCompact
          label="Quick carbs"
          icon={fontScale > 1 ? undefined : 'flash-outline'}
          variant="secondary"
          onPress={() => setSheet({ kind: 'quickCarbs' })}
        />
        <ActionButton
          flex
          isCompact
          label="New food"
          icon={fontScale > 1 ? undefined : 'add'}
          variant="secondary"
          onPress={addCustomFood}
        />
      </Row>
      {mealLogs.length > 0 && (
        <>
          <SectionLabel>{`In this ${mealTime.meal}`}</SectionLabel>
          <ListCard>
            {mealLogs.map((log) => (
              <FoodLogRow key={log.id} log={log} />
            ))}
          </ListCard>
        </>
      )}
      {repeatableMeals.length > 0 && (
        <>
          <SectionLabel>Repeat a meal</SectionLabel>
          <ListCard>
            {repeatableMeals.map((loggedMeal) => (
              <LoggedMealRow
                key={loggedMeal.meal}
                title={formatMealTitle(loggedMeal, today)}
                icon="repeat"
                logs={loggedMeal.logs}
                onPress={() => setSheet({ kind: 'repeat', loggedMeal })}
              />
            ))}
          </ListCard>
        </>
      )}
      <SavedFoods
        listName={listName}
        recentLogs={recentLogs}
        foodsById={catalog.foodsById}
        onListChange={setListName}
        onSelect={selectFood}
      />
    </>
  );

  return (
    <PageContainer
      title={`Log ${mealTime.meal}`}
      rightAction={
        (hasLogged || mealLogs.length > 0) && (
          <ActionButton label="Done" isCompact onPress={navigateBack} />
        )
      }
    >
      {!isNarrow && totalsCard}
      <SearchInput
        label="Search foods"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setQuery}
      />
      {/* At large text, the card would push the results under the keyboard. */}
      {isNarrow && deferredQuery === '' && totalsCard}
      {deferredQuery === '' ? (
        shortcuts
      ) : (
        <FoodSearchResults
          query={deferredQuery}
          index={index}
          hasCatalogError={catalog.hasError}
          retryCatalog={catalog.retry}
          onSelect={selectFood}
        />
      )}
      {sheet?.kind === 'food' && (
        <FoodSheet
          key={sheet.selection.food.foodId}
          {...sheet.selection}
          {...sheetHandlers}
          mealTime={mealTime}
          suggestions={
            <SwapSuggestions
              foodId={sheet.selection.food.foodId}
              foodsById={catalog.foodsById}
              onSelect={(food) => selectFood({ food: convertCatalogFood(food) })}
            />
          }
        />
      )}
      {sheet?.kind === 'quickCarbs' && <QuickCarbsSheet mealTime={mealTime} {...sheetHandlers} />}
      {sheet?.kind === 'repeat' && (
        <RepeatMealSheet loggedMeal={sheet.loggedMeal} localDate={localDate} {...sheetHandlers} />
      )}
    </PageContainer>
  );
}
