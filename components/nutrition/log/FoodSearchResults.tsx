import { router } from 'expo-router';
import { Fragment, memo, useMemo, type ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import { useRecords } from '../../../lib/accounts/useRecords';
import type { Food } from '../../../lib/api/generated';
import { convertCatalogFood, convertCustomFood } from '../../../lib/nutrition/loggableFoods';
import { REGION_LABELS } from '../../../lib/nutrition/regions';
import { buildFoodIndex, type FoodIndex } from '../../../lib/nutrition/search/foodIndex';
import { searchFoods } from '../../../lib/nutrition/search/searchFoods';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { SectionLabel } from '../../ui/SectionLabel';
import { StyledText } from '../../ui/StyledText';
import { ContentStatus } from '../ContentStatus';
import { FoodRow } from '../FoodRow';

import type { FoodSelection } from './FoodSheet';

interface FoodSearchResultsProps {
  query: string;
  /** Undefined while the catalog is missing or being indexed. */
  index: FoodIndex<Food> | undefined;
  hasCatalogError: boolean;
  retryCatalog: () => void;
  onSelect: (selection: FoodSelection) => void;
}

/** Memoized, so that a keystroke paints before the deferred query renders these rows. */
export const FoodSearchResults = memo(function FoodSearchResults({
  query,
  index,
  hasCatalogError,
  retryCatalog,
  onSelect,
}: FoodSearchResultsProps): ReactElement {
  const { region } = useProfile();
  const customFoods = useRecords('customFoods');
  const customIndex = useMemo(
    () => buildFoodIndex([...customFoods], region),
    [customFoods, region],
  );
  const customResult = searchFoods(customIndex, query);
  const catalogResult = index && searchFoods(index, query);

  const sections = [
    ...(customResult.isApproximate ? [] : customResult.sections).map(({ foods }) => ({
      title: 'My foods',
      foods: foods.map(convertCustomFood),
    })),
    ...(catalogResult?.sections ?? []).map(({ isLocal, foods }) => ({
      title: isLocal ? REGION_LABELS[region] : 'Other regions',
      foods: foods.map(convertCatalogFood),
    })),
  ];
  const addAction = {
    label: 'Add my own food',
    icon: 'add',
    onPress: () => router.push({ pathname: '/nutrition/foods/new', params: { name: query } }),
  } as const;

  if (index && sections.length === 0) {
    return (
      <EmptyState
        drawing="search"
        title="No match"
        message={`We could not find “${query}”. Try another name, or add it from its label.`}
        action={addAction}
      />
    );
  }
  return (
    <>
      {catalogResult?.isApproximate && (
        <StyledText color="textSecondary">
          Our list has nothing with all those words. These come closest.
        </StyledText>
      )}
      {sections.map(({ title, foods }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListCard>
            {foods.map((food) => (
              <FoodRow key={food.foodId} food={food} onPress={() => onSelect({ food })} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {!index && (
        <ContentStatus contentName="food list" hasError={hasCatalogError} retry={retryCatalog} />
      )}
      <ActionButton variant="secondary" {...addAction} />
    </>
  );
});
