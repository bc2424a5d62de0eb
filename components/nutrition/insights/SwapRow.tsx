import type { ReactElement } from 'react';

import { formatGrams, formatServing, joinDetails } from '../../../lib/nutrition/formatFood';
import type { FoodSwap } from '../../../lib/nutrition/swaps';
import { ListItem, type ListItemProps } from '../../ui/ListItem';
import { CarbAmount } from '../CarbAmount';

interface SwapRowProps extends Pick<ListItemProps, 'overline' | 'onPress'> {
  swap: FoodSwap;
}

export function SwapRow({ swap, overline, onPress }: SwapRowProps): ReactElement {
  const { replacement, savedCarbsG } = swap;
  const details = joinDetails(
    formatServing(replacement),
    `${formatGrams(replacement.carbsG)}\u00a0carbs`,
  );
  const saving = `${formatGrams(savedCarbsG)} fewer carbs a serving`;
  return (
    <ListItem
      overline={overline}
      title={replacement.name}
      subtitle={details}
      aria-label={[overline, replacement.name, details, saving].filter(Boolean).join(', ')}
      trailing={<CarbAmount carbsG={savedCarbsG} isReduction />}
      onPress={onPress}
    />
  );
}
