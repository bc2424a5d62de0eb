import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../../lib/theme/ThemeProvider';
import { spacing } from '../../../lib/theme/tokens';
import { SurfaceCard } from '../../ui/SurfaceCard';

/** Frames one `RecipeRow`, with the plate an even distance from the card's edges. */
export function RecipeCard({ children }: { children: ReactNode }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <SurfaceCard padding={isNarrow ? 'md' : 'sm'} gap="none" style={styles.card}>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.none },
});
