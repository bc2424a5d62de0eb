import { router } from 'expo-router';
import { Fragment, useMemo, useState, type ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import { convertCatalogFood, type LoggableFood } from '../../../lib/nutrition/loggableFoods';
import { REGION_LABELS } from '../../../lib/nutrition/regions';
import { groupSwaps, listRegionSwaps } from '../../../lib/nutrition/swaps';
import { useFamiliarFoodIds, useRecentLogs } from '../../../lib/nutrition/useFamiliarFoods';
import { useFoodCatalog } from '../../../lib/nutrition/useFoodCatalog';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { PageContainer } from '../../ui/PageContainer';
import { SectionLabel } from '../../ui/SectionLabel';
import { StyledText } from '../../ui/StyledText';
import { CarbCutCaution } from '../CarbCutCaution';
import { ContentStatus } from '../ContentStatus';
import { StandaloneFoodSheet } from '../log/StandaloneFoodSheet';

import { SwapRow } from './SwapRow';

function SwapList(): ReactElement {
  const { region, diet } = useProfile();
  const { content, foodsById, hasError, retry } = useFoodCatalog();
  const swaps = useMemo(() => listRegionSwaps(foodsById, region, diet), [foodsById, region, diet]);
  const familiarFoodIds = useFamiliarFoodIds(useRecentLogs().records);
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
  const { familiar, regional, staples } = groupSwaps(swaps, region, familiarFoodIds);
  const sections = [
    { title: 'For foods you eat', sectionSwaps: familiar },
    { title: REGION_LABELS[region], sectionSwaps: regional },
    { title: 'Everyday foods', sectionSwaps: staples },
  ].filter(({ sectionSwaps }) => sectionSwaps.length > 0);
  return (
    <>
      <StyledText color="textSecondary">
        See how many carbs a serving saves. Tap a swap to log it.
      </StyledText>
      <CarbCutCaution />
      {sections.map(({ title, sectionSwaps }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListCard>
            {sectionSwaps.map((swap) => (
              <SwapRow
                key={swap.food.id}
                swap={swap}
                overline={`Instead of ${swap.food.name}`}
                onPress={() => setSelectedFood(convertCatalogFood(swap.replacement))}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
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
