import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useProfile } from '../../../lib/accounts/useAccount';
import type { Food } from '../../../lib/api/generated';
import { listSwaps } from '../../../lib/nutrition/swaps';
import { ActionButton } from '../../ui/ActionButton';
import { SectionLabel } from '../../ui/SectionLabel';
import { Stack } from '../../ui/Stack';
import { CarbCutCaution } from '../CarbCutCaution';

import { SwapRow } from './SwapRow';

const MAX_SUGGESTION_COUNT = 2;

interface SwapSuggestionsProps {
  foodId: string;
  foodsById: ReadonlyMap<string, Food>;
  onSelect: (food: Food) => void;
}

export function SwapSuggestions({
  foodId,
  foodsById,
  onSelect,
}: SwapSuggestionsProps): ReactElement | null {
  const { diet } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const food = foodsById.get(foodId);
  const swaps = food ? listSwaps(food, foodsById, diet).slice(0, MAX_SUGGESTION_COUNT) : [];
  if (swaps.length === 0) return null;
  if (!isExpanded) {
    return (
      <ActionButton
        label="Lower-carb swaps"
        aria-label="See lower-carb swaps"
        icon="swap-horizontal"
        variant="text"
        isCompact
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Stack gap="none" style={styles.list}>
      <SectionLabel>Lower-carb swaps</SectionLabel>
      {swaps.map((swap) => (
        <SwapRow key={swap.replacement.id} swap={swap} onPress={() => onSelect(swap.replacement)} />
      ))}
      <CarbCutCaution />
    </Stack>
  );
}

const styles = StyleSheet.create({ list: { width: '100%' } });
