import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import { convertCatalogFood, type LoggableFood } from '../../../lib/nutrition/loggableFoods';
import { listRegionSwaps } from '../../../lib/nutrition/swaps';
import { useFoodCatalog } from '../../../lib/nutrition/useFoodCatalog';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { PageContainer } from '../../ui/PageContainer';
import { StyledText } from '../../ui/StyledText';
import { CarbCutCaution } from '../CarbCutCaution';
import { ContentStatus } from '../ContentStatus';
import { StandaloneFoodSheet } from '../log/StandaloneFoodSheet';

import { SwapRow } from './SwapRow';

function SwapList(): ReactElement {
  const { region, diet } = useProfile();
  const { content, foodsById, hasError, retry } = useFoodCatalog();
  const swaps = useMemo(() => listRegionSwaps(foodsById, region, diet), [foodsById, region, diet]);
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
  return (
    <>
      <StyledText color="textSecondary">
        Lighter choices for when you want one. Tap to log it.
      </StyledText>
      <CarbCutCaution />
      <ListCard>
        {swaps.map((swap) => (
          <SwapRow
            key={swap.food.id}
            swap={swap}
            overline={`Instead of ${swap.food.name}`}
            onPress={() => setSelectedFood(convertCatalogFood(swap.replacement))}
          />
        ))}
      </ListCard>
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
