import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import type { Food } from '../../../lib/api/generated';
import { convertCatalogFood, type LoggableFood } from '../../../lib/nutrition/loggableFoods';
import { REGION_LABELS } from '../../../lib/nutrition/regions';
import { MAX_QUERY_LENGTH } from '../../../lib/nutrition/search/searchFoods';
import { groupSwaps, listRegionSwaps, searchSwaps } from '../../../lib/nutrition/swaps';
import { useFamiliarFoodIds, useRecentLogs } from '../../../lib/nutrition/useFamiliarFoods';
import { useFoodCatalog } from '../../../lib/nutrition/useFoodCatalog';
import { EmptyState } from '../../ui/EmptyState';
import { PageContainer } from '../../ui/PageContainer';
import { SearchInput } from '../../ui/SearchInput';
import { StyledText } from '../../ui/StyledText';
import { CarbCutCaution } from '../CarbCutCaution';
import { ContentStatus } from '../ContentStatus';
import { StandaloneFoodSheet } from '../log/StandaloneFoodSheet';

import { SwapSection } from './SwapSection';

function SwapList(): ReactElement {
  const { region, diet } = useProfile();
  const { content, foodsById, hasError, retry } = useFoodCatalog();
  const swaps = useMemo(() => listRegionSwaps(foodsById, region, diet), [foodsById, region, diet]);
  const familiarFoodIds = useFamiliarFoodIds(useRecentLogs().records);
  const [query, setQuery] = useState('');
  const [selectedFood, setSelectedFood] = useState<LoggableFood>();
  if (!content) return <ContentStatus contentName="food list" hasError={hasError} retry={retry} />;
  if (swaps.length === 0) {
    return (
      <EmptyState
        drawing="food"
        message="We have no swaps for your region and diet, but we do have recipes."
        action={{ label: 'See recipes', onPress: () => router.push('/nutrition/meals') }}
      />
    );
  }
  const isSearching = query.trim() !== '';
  const matchingSwaps = isSearching ? searchSwaps(swaps, region, query) : [];
  const { familiar, regional, staples } = groupSwaps(swaps, region, familiarFoodIds);
  const selectFood = (food: Food): void => setSelectedFood(convertCatalogFood(food));
  return (
    <>
      <SearchInput
        label="Find a dish"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setQuery}
      />
      <CarbCutCaution />
      {isSearching ? (
        <SwapSection title="Matches" swaps={matchingSwaps} onSelect={selectFood} />
      ) : (
        <>
          <SwapSection title="For foods you eat" swaps={familiar} onSelect={selectFood} />
          <SwapSection title={REGION_LABELS[region]} swaps={regional} onSelect={selectFood} />
          <SwapSection title="Everyday foods" swaps={staples} onSelect={selectFood} />
        </>
      )}
      {isSearching && matchingSwaps.length === 0 ? (
        <EmptyState
          drawing="search"
          message="We have no swap for that dish. A smaller portion has fewer carbs too."
        />
      ) : (
        <StyledText variant="caption">
          Green figures are the carbs that one serving saves. Tap a swap to log it.
        </StyledText>
      )}
      {diet !== 'none' && (
        <StyledText variant="caption">
          Our recipes for these suit your diet. Stalls and brands differ, so ask what goes in.
        </StyledText>
      )}
      {selectedFood && (
        <StandaloneFoodSheet food={selectedFood} onClose={() => setSelectedFood(undefined)} />
      )}
    </>
  );
}

export function SwapsScreen(): ReactElement {
  return (
    <PageContainer title="Lower-carb swaps">
      <SwapList />
    </PageContainer>
  );
}
