import type { ReactElement } from 'react';

import { formatGrams } from '../../lib/nutrition/formatFood';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

interface CarbAmountProps {
  carbsG: number;
  /** Shows the figure as a reduction: in green, with a minus sign. */
  isReduction?: boolean;
}

/** The figure at the end of a food row. */
export function CarbAmount({ carbsG, isReduction = false }: CarbAmountProps): ReactElement {
  const { isNarrow } = useTheme();
  const color = isReduction ? 'success' : 'food';
  const amount = `${isReduction ? '−' : ''}${formatGrams(carbsG)}`;
  if (isNarrow) {
    return (
      <StyledText isBold color={color}>
        {amount} carbs
      </StyledText>
    );
  }
  return (
    <Stack gap="none" align="end">
      <StyledText isBold color={color}>
        {amount}
      </StyledText>
      <StyledText variant="caption">carbs</StyledText>
    </Stack>
  );
}
