import { useState, type ReactElement } from 'react';

import type { Food } from '../../../lib/api/generated';
import type { FoodSwap } from '../../../lib/nutrition/swaps';
import { ActionButton } from '../../ui/ActionButton';
import { ListCard } from '../../ui/ListCard';
import { SectionLabel } from '../../ui/SectionLabel';

import { SwapRow } from './SwapRow';

const COLLAPSED_SWAP_COUNT = 4;

interface SwapSectionProps {
  title: string;
  swaps: FoodSwap[];
  onSelect: (replacement: Food) => void;
}

export function SwapSection({ title, swaps, onSelect }: SwapSectionProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (swaps.length === 0) return null;
  const shownSwaps = isExpanded ? swaps : swaps.slice(0, COLLAPSED_SWAP_COUNT);
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {shownSwaps.map((swap) => (
          <SwapRow
            key={swap.food.id}
            swap={swap}
            overline={`Instead of ${swap.food.name}`}
            onPress={() => onSelect(swap.replacement)}
          />
        ))}
        {shownSwaps.length < swaps.length && (
          <ActionButton
            label={`Show all ${swaps.length}`}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  );
}
