import type { ReactElement } from 'react';

import { formatGrams, formatServing } from '../../../lib/nutrition/formatFood';
import type { FoodSwap } from '../../../lib/nutrition/swaps';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { ListItem, type ListItemProps } from '../../ui/ListItem';
import { StyledText } from '../../ui/StyledText';

interface SwapRowProps extends Pick<ListItemProps, 'overline' | 'onPress'> {
  swap: FoodSwap;
}

export function SwapRow({ swap, ...itemProps }: SwapRowProps): ReactElement {
  const { isNarrow } = useTheme();
  const { replacement, savedCarbsG } = swap;
  return (
    <ListItem
      title={replacement.name}
      hasChevron={!isNarrow}
      subtitle={
        <>
          <StyledText variant="caption">
            {formatServing(replacement)} · {formatGrams(replacement.carbsG)} carbs
          </StyledText>
          <StyledText variant="caption" isBold color="success">
            {formatGrams(savedCarbsG)} fewer carbs a serving
          </StyledText>
        </>
      }
      {...itemProps}
    />
  );
}
