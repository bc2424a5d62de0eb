import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, spacing } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/**
 * Reveals a Delete button behind a row on a card. The button is hidden from screen readers, so the
 * caller must also offer a visible way to delete.
 */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={() => (
        <View aria-hidden style={styles.actions}>
          <Touchable
            tabIndex={-1}
            onPress={onDelete}
            style={[styles.button, { backgroundColor: colors.danger }]}
          >
            <Icon name="trash" color="onBrand" />
            <StyledText variant="caption" isBold color="onBrand" maxScale={1.3}>
              Delete
            </StyledText>
          </Touchable>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: spacing.sm, paddingRight: spacing.xxs, paddingVertical: spacing.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.small,
  },
});
