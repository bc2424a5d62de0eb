import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { listDayMeals, type LoggedMeal } from '../../../lib/nutrition/foodLogs';
import { convertCatalogFood } from '../../../lib/nutrition/loggableFoods';
import { parseMeal } from '../../../lib/nutrition/meals';
import { parsePastDate } from '../../../lib/nutrition/routeParameters';
import { MAX_QUERY_LENGTH } from '../../../lib/nutrition/search/searchFoods';
import { useDayLogs } from '../../../lib/nutrition/useDayLogs';
import { useRecentLogs } from '../../../lib/nutrition/useFamiliarFoods';
import { useFoodCatalog, useFoodIndex } from '../../../lib/nutrition/useFoodCatalog';
import { useMealTime } from '../../../lib/nutrition/useMealTime';
import { useTheme } from '../../../lib/theme/ThemeProvider';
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

import { FoodSearchResults } from './FoodSearchResults';
import { FoodSheet, type FoodSelection } from './FoodSheet';
import { PlannedMealShortcut } from './PlannedMealShortcut';
import { QuickCarbsSheet } from './QuickCarbsSheet';
import { RepeatableMeals } from './RepeatableMeals';
import { RepeatMealSheet } from './RepeatMealSheet';
import { SavedFoods, type SavedListName } from './SavedFoods';

type OpenSheet =
  | { kind: 'food'; selection: FoodSelection }
  | { kind: 'repeat'; loggedMeal: LoggedMeal }
  | { kind: 'quickCarbs' };

/** Route parameters, unvalidated. Without them the slot follows the clock, on today's date. */
export type LogFoodParameters = { meal?: string; date?: string };

export function LogFoodScreen({ meal, date }: LogFoodParameters): ReactElement {
  const today = useToday();
  const { isNarrow, fontScale } = useTheme();
  const mealTime = useMealTime({ meal: parseMeal(meal), localDate: parsePastDate(date, today) });
  const { localDate } = mealTime;
  const catalog = useFoodCatalog();
  const index = useFoodIndex(catalog.content);
  const recentLogs = useRecentLogs().records;
  const dayMeals = listDayMeals(useDayLogs(localDate), localDate);
  const mealLogs = dayMeals.find((dayMeal) => dayMeal.meal === mealTime.meal)?.logs ?? [];

  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [listName, setListName] = useState<SavedListName>('recent');
  const [sheet, setSheet] = useState<OpenSheet>();
  const [hasLogged, setHasLogged] = useState(false);

  const selectFood = useCallback(
    (selection: FoodSelection) => {
      Keyboard.dismiss();
      setSheet({ kind: 'food', selection });
    },
    [setSheet],
  );

  const openQuickCarbs = useCallback(() => setSheet({ kind: 'quickCarbs' }), [setSheet]);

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
          onPress={openQuickCarbs}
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
      <PlannedMealShortcut localDate={localDate} meal={mealTime.meal} onSelect={selectFood} />
      <RepeatableMeals
        recentLogs={recentLogs}
        localDate={localDate}
        meal={mealTime.meal}
        onSelect={(loggedMeal) => setSheet({ kind: 'repeat', loggedMeal })}
      />
      <SavedFoods
        listName={listName}
        catalog={catalog}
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
          recentLogs={recentLogs}
          onQuickCarbs={openQuickCarbs}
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
