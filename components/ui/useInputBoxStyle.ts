import type { ViewStyle } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius, sizes, spacing } from '../../lib/theme/tokens';

/** Outline shared by text inputs, selects and picker buttons. */
export function useInputBoxStyle({
  hasError = false,
  isFocused = false,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}): ViewStyle {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.brand : colors.outline;
  const borderColor = hasError ? colors.danger : restingColor;
  return {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: borderWidths.thin,
    borderColor,
    backgroundColor: colors.card,
    // A shadow thickens the outline without moving the content.
    boxShadow: hasError || isFocused ? `0 0 0 1px ${borderColor}` : undefined,
  };
}
