import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';

import { playErrorHaptic, playSuccessHaptic } from './haptics';
import { Icon } from './Icon';
import { pageStyles } from './pageStyles';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';
import { announceMessage } from './useAnnouncement';

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 10_000;
const KIND_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

export interface Toast {
  message: string;
  /** Defaults to `success`. */
  kind?: keyof typeof KIND_ICONS;
  onUndo?: () => void;
}

interface ToastHostState {
  toast: Toast | null;
  activeHostId: string | undefined;
  registerHost: (hostId: string) => () => void;
  dismissToast: () => void;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
const ToastHostContext = createContext<ToastHostState | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const showToast = useCallback((nextToast: Toast): void => {
    const { kind = 'success' } = nextToast;
    if (kind === 'success') playSuccessHaptic();
    if (kind === 'error') playErrorHaptic();
    announceMessage(nextToast.message);
    setToast({ ...nextToast });
  }, []);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutMs = toast.onUndo || toast.kind === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const hostState = useMemo(
    () => ({
      toast,
      activeHostId: hostIds.at(-1),
      registerHost,
      dismissToast: () => setToast(null),
    }),
    [hostIds, registerHost, toast],
  );

  return (
    <ShowToastContext value={showToast}>
      <ToastHostContext value={hostState}>{children}</ToastHostContext>
    </ShowToastContext>
  );
}

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

/** Draws the current toast. A sheet mounts a second host; the one mounted last is active. */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const { colors, isNarrow } = useTheme();
  const insets = useSafeAreaInsets();
  const state = useContext(ToastHostContext);
  if (!state) throw new Error('ToastHost requires a ToastProvider ancestor');
  const { toast, activeHostId, registerHost, dismissToast } = state;
  useEffect(() => registerHost(hostId), [hostId, registerHost]);
  // A toast from before a sheet opened would cover the sheet's fields.
  const [earlierToast] = useState(toast);

  if (!toast || toast === earlierToast || activeHostId !== hostId) return null;
  const { message, kind = 'success', onUndo } = toast;
  const bottomMargin = isNarrow ? sizes.narrowToastBottomMargin : sizes.toastBottomMargin;
  const isError = kind === 'error';

  function handleUndo(): void {
    dismissToast();
    onUndo?.();
  }

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={[styles.host, { bottom: insets.bottom + bottomMargin }]}
    >
      <View pointerEvents={onUndo ? 'box-none' : 'none'} style={pageStyles.column}>
        <View
          pointerEvents={onUndo ? 'box-none' : 'none'}
          style={[
            styles.toast,
            isNarrow && styles.stacked,
            { backgroundColor: isError ? colors.danger : colors.inverse },
          ]}
        >
          <View pointerEvents="none" style={[styles.message, !isNarrow && styles.fill]}>
            <Icon name={KIND_ICONS[kind]} color={isError ? 'onBrand' : 'inverseAccent'} />
            <StyledText flex role="alert" color={isError ? 'onBrand' : 'onInverse'} maxScale={1.5}>
              {message}
            </StyledText>
          </View>
          {onUndo && (
            <Touchable onPress={handleUndo} style={styles.undo}>
              <StyledText isBold color="inverseAccent" maxScale={1.5}>
                Undo
              </StyledText>
            </Touchable>
          )}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0 },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  fill: { flex: 1 },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  undo: {
    minHeight: sizes.control,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
