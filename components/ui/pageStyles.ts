import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../lib/theme/tokens';

const column = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.md,
} as const;

export const pageStyles = StyleSheet.create({
  /** Page margins, for content outside a scroll view. */
  column,
  /** `contentContainerStyle` for a list in a `PageContainer` with `mode="list"`. */
  listContent: { ...column, flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
