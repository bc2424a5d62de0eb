import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';

import { IconButton } from './IconButton';
import { OVERLAY_MODAL_PROPS } from './overlayModalProps';
import { RevealFieldContext } from './PageScrollView';
import { IsPinnedContext } from './PinnedFooter';
import { Row } from './Row';
import { Stack } from './Stack';
import { StyledText } from './StyledText';
import { ToastHost } from './ToastHost';
import { useIsScreenFocused } from './useIsScreenFocused';

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClose,
  title,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A Modal would stay above the screen that a notification opens.
  const isScreenFocused = useIsScreenFocused();
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Modal aria-label={title} {...OVERLAY_MODAL_PROPS} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.backdrop,
          { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.lg },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row style={styles.header}>
            <StyledText flex variant="subtitle" role="heading" numberOfLines={3}>
              {title}
            </StyledText>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
          </Row>
          {/* Fields in the sheet are not descendants of the page's native scroll view. */}
          <RevealFieldContext value={null}>
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.shrinkable]}>{children}</View>
            )}
            {footer ? (
              <Stack style={styles.footer}>
                <IsPinnedContext value>{footer}</IsPinnedContext>
              </Stack>
            ) : null}
          </RevealFieldContext>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingTop: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  shrinkable: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
