import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, spacing } from '../../lib/theme/tokens';

/** Brand gradient card. Text on it takes `color="onBrand"`, and buttons `variant="inverse"`. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.md, gap: spacing.sm },
});
