import { router } from 'expo-router';
import { Fragment, memo, useMemo, type ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import { useRecords } from '../../../lib/accounts/useRecords';
import type { Food } from '../../../lib/api/generated';
import type { FoodLogRecord } from '../../../lib/nutrition/foodLogs';
import {
  convertCatalogFood,
  convertCustomFood,
  type LoggableFood,
} from '../../../lib/nutrition/loggableFoods';
import { REGION_LABELS } from '../../../lib/nutrition/regions';
import { buildFoodIndex, type FoodIndex } from '../../../lib/nutrition/search/foodIndex';
import { createPersonalRanking } from '../../../lib/nutrition/search/personalRanking';
import { searchFoods } from '../../../lib/nutrition/search/searchFoods';
import { splitAmount } from '../../../lib/nutrition/search/splitAmount';
import { convertTypedAmount } from '../../../lib/nutrition/typedAmounts';
import { useFamiliarFoodIds } from '../../../lib/nutrition/useFamiliarFoods';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { SectionLabel } from '../../ui/SectionLabel';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';
import { ContentStatus } from '../ContentStatus';

import type { FoodSelection } from './FoodSheet';
import { SelectionRow } from './SelectionRow';

interface FoodSearchResultsProps {
  query: string;
  /** Undefined while the catalog is missing or being indexed. */
  index: FoodIndex<Food> | undefined;
  recentLogs: readonly FoodLogRecord[];
  hasCatalogError: boolean;
  retryCatalog: () => void;
  onSelect: (selection: FoodSelection) => void;
  onQuickCarbs: () => void;
}

/** Memoized, so that a keystroke paints before the deferred query renders these rows. */
export const FoodSearchResults = memo(function FoodSearchResults({
  query,
  index,
  recentLogs,
  hasCatalogError,
  retryCatalog,
  onSelect,
  onQuickCarbs,
}: FoodSearchResultsProps): ReactElement {
  const { region, diet } = useProfile();
  const familiarFoodIds = useFamiliarFoodIds(recentLogs);
  const customFoods = useRecords('customFoods');
  const customIndex = useMemo(
    () => buildFoodIndex([...customFoods], region),
    [customFoods, region],
  );
  const customResult = searchFoods(customIndex, query);
  const catalogResult =
    index && searchFoods(index, query, createPersonalRanking(familiarFoodIds, diet));
  const isCustomMatchRankedLower =
    customResult.isApproximate &&
    catalogResult?.isApproximate === false &&
    catalogResult.sections.length > 0;
  const { amount } = splitAmount(query);

  function createSelection(food: LoggableFood, aliases?: string[]): FoodSelection {
    return { food, initialAmount: amount && convertTypedAmount(amount, food, aliases) };
  }

  const sections = [
    ...(isCustomMatchRankedLower ? [] : customResult.sections).map(({ foods }) => ({
      title: 'My foods',
      selections: foods.map((food) => createSelection(convertCustomFood(food))),
    })),
    ...(catalogResult?.sections ?? []).map(({ isLocal, foods }) => ({
      title: isLocal ? REGION_LABELS[region] : 'Other regions',
      selections: foods.map((food) => createSelection(convertCatalogFood(food), food.aliases)),
    })),
  ];
  const addAction = {
    label: 'Add my own food',
    icon: 'add',
    onPress: () => router.push({ pathname: '/nutrition/foods/new', params: { name: query } }),
  } as const;

  const quickCarbsButton = (
    <ActionButton
      label="Log the carbs only"
      icon="flash-outline"
      variant={index ? 'text' : 'secondary'}
      onPress={onQuickCarbs}
    />
  );

  if (index && sections.length === 0) {
    // The stack keeps the message at the top, above the keyboard.
    return (
      <Stack gap="none">
        <EmptyState
          drawing="search"
          title="No match"
          message={`We could not find “${query}”. Try another name, or add it from its label.`}
          action={addAction}
        />
        {quickCarbsButton}
      </Stack>
    );
  }
  return (
    <>
      {catalogResult?.isApproximate && (
        <StyledText color="textSecondary">No exact match. These come closest.</StyledText>
      )}
      {sections.map(({ title, selections }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListCard>
            {selections.map((selection) => (
              <SelectionRow key={selection.food.foodId} selection={selection} onSelect={onSelect} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {!index && (
        <Stack>
          <ContentStatus contentName="food list" hasError={hasCatalogError} retry={retryCatalog} />
          {quickCarbsButton}
        </Stack>
      )}
      <ActionButton variant="secondary" {...addAction} />
    </>
  );
});
