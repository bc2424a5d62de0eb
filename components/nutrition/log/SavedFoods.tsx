import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecords } from '../../../lib/accounts/useRecords';
import { listRecentFoods } from '../../../lib/nutrition/foodLogs';
import { convertCustomFood } from '../../../lib/nutrition/loggableFoods';
import { pickServing } from '../../../lib/nutrition/portions';
import { useRecentLogs } from '../../../lib/nutrition/useFamiliarFoods';
import type { FoodCatalogResult } from '../../../lib/nutrition/useFoodCatalog';
import { useFoodLookup } from '../../../lib/nutrition/useFoodLookup';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { ListCard } from '../../ui/ListCard';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Skeleton } from '../../ui/Skeleton';
import { ContentStatus } from '../ContentStatus';
import { RecordSyncLabel } from '../RecordSyncLabel';

import type { FoodSelection } from './FoodSheet';
import { SelectionRow } from './SelectionRow';

const LIST_OPTIONS = [
  { value: 'recent', label: 'Recent' },
  { value: 'favourites', label: 'Favourites' },
  { value: 'custom', label: 'My foods' },
] as const;

export type SavedListName = (typeof LIST_OPTIONS)[number]['value'];

const EMPTY_MESSAGES: Record<SavedListName, string> = {
  recent: 'Search above. Foods you log will wait here for next time.',
  favourites: 'Open any food and tap the heart to keep it here.',
  custom: 'Tap “New food” to add one from its label.',
};

interface SavedFoodsProps {
  listName: SavedListName;
  catalog: FoodCatalogResult;
  onListChange: (listName: SavedListName) => void;
  onSelect: (selection: FoodSelection) => void;
}

function sortByName(selections: FoodSelection[]): FoodSelection[] {
  return selections.sort((first, second) => first.food.name.localeCompare(second.food.name));
}

export function SavedFoods({
  listName,
  catalog,
  onListChange,
  onSelect,
}: SavedFoodsProps): ReactElement {
  const favourites = useRecords('favouriteFoods');
  const customFoods = useRecords('customFoods');
  const findFood = useFoodLookup(catalog.foodsById);
  const { records: recentLogs, isLoading, hasError, retry } = useRecentLogs();

  const listBuilders: Record<SavedListName, () => FoodSelection[]> = {
    recent: () =>
      listRecentFoods(recentLogs).map((log) => ({
        food: findFood(log.foodId) ?? pickServing(log),
        initialAmount: log,
      })),
    favourites: () =>
      sortByName(
        favourites
          .flatMap(
            ({ foodId }) =>
              findFood(foodId) ?? recentLogs.find((log) => log.foodId === foodId) ?? [],
          )
          .map((food) => ({ food })),
      ),
    custom: () => sortByName(customFoods.map((food) => ({ food: convertCustomFood(food) }))),
  };
  const selections = listBuilders[listName]();

  function renderPlaceholder(): ReactElement {
    if (listName === 'recent' && isLoading) return <Skeleton />;
    if (listName === 'recent' && hasError)
      return <ErrorState message="We could not open your recent foods." onRetry={retry} />;
    if (listName === 'favourites' && favourites.length > 0 && !catalog.content) {
      return (
        <ContentStatus contentName="food list" hasError={catalog.hasError} retry={catalog.retry} />
      );
    }
    return <EmptyState drawing="food" message={EMPTY_MESSAGES[listName]} />;
  }

  return (
    <>
      <SegmentedControl
        label="Saved foods"
        options={LIST_OPTIONS}
        value={listName}
        onChange={onListChange}
      />
      {selections.length === 0 ? (
        renderPlaceholder()
      ) : (
        <ListCard>
          {selections.map((selection) => {
            const { food } = selection;
            return (
              <SelectionRow
                key={food.foodId}
                selection={selection}
                status={
                  listName === 'custom' && (
                    <RecordSyncLabel collection="customFoods" id={food.foodId} />
                  )
                }
                onSelect={onSelect}
                action={
                  listName === 'custom' && (
                    <IconButton
                      icon="create-outline"
                      label={`Edit ${food.name}`}
                      onPress={() => router.push(`/nutrition/foods/${food.foodId}`)}
                    />
                  )
                }
              />
            );
          })}
        </ListCard>
      )}
    </>
  );
}
