import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';

import { ActionButton } from './ActionButton';
import { OVERLAY_MODAL_PROPS } from './overlayModalProps';
import { StyledText } from './StyledText';
import { useAnnouncement } from './useAnnouncement';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const cancelDialog = (): void => onAnswer(false);
  useAnnouncement(title);

  const dialog = (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        {
          backgroundColor: colors.scrim,
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <StyledText variant="subtitle" role="heading">
            {title}
          </StyledText>
          {message ? <StyledText color="textSecondary">{message}</StyledText> : null}
          <View style={styles.buttons}>
            <ActionButton
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <ActionButton label={cancelLabel} variant="secondary" onPress={cancelDialog} />
          </View>
        </ScrollView>
      </View>
    </View>
  );

  // iOS cannot present a root Modal while a sheet is presented; a window overlay covers both.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal aria-label={title} {...OVERLAY_MODAL_PROPS} onRequestClose={cancelDialog}>
      {dialog}
    </Modal>
  );
}

/** Shows requested confirmations one at a time, in request order. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<ConfirmDialogProps[]>([]);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const request: ConfirmDialogProps = {
        ...options,
        onAnswer: (isConfirmed) => {
          setQueue((requests) => requests.filter((queued) => queued !== request));
          resolve(isConfirmed);
        },
      };
      setQueue((requests) => [...requests, request]);
    });
  }, []);

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {queue[0] && <ConfirmDialog {...queue[0]} />}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to true when the user confirms. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return requestConfirmation;
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: spacing.md },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg, gap: spacing.sm },
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
