import type { ReactElement } from 'react';

import { formatGrams } from '../../lib/nutrition/formatFood';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

/** The figure at the end of a food row. */
export function CarbAmount({ carbsG }: { carbsG: number }): ReactElement {
  const { isNarrow } = useTheme();
  if (isNarrow) {
    return (
      <StyledText isBold color="food">
        {formatGrams(carbsG)} carbs
      </StyledText>
    );
  }
  return (
    <Stack gap="none" align="end">
      <StyledText isBold color="food">
        {formatGrams(carbsG)}
      </StyledText>
      <StyledText variant="caption">carbs</StyledText>
    </Stack>
  );
}
