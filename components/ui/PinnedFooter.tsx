import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';

import { pageStyles } from './pageStyles';

const TRANSPARENT_ALPHA = '00';

/** True inside a footer, whose height the scrolling content loses. */
export const IsPinnedContext = createContext(false);

/** A page's footer. The content above fades into it, which shows that there is more to scroll. */
export function PinnedFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { canvas } = useTheme().colors;
  return (
    <View
      onLayout={onLayout}
      style={[pageStyles.column, styles.footer, { backgroundColor: canvas }]}
    >
      <LinearGradient colors={[canvas + TRANSPARENT_ALPHA, canvas]} style={styles.fade} />
      <IsPinnedContext value>{children}</IsPinnedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingVertical: spacing.sm },
  fade: {
    position: 'absolute',
    top: -spacing.sm,
    left: 0,
    right: 0,
    height: spacing.sm,
    pointerEvents: 'none',
  },
});
