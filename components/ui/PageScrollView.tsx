import {
  createContext,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../lib/theme/tokens';

import { pageStyles } from './pageStyles';

/** Scrolls `field` into view. Null outside a scrolling page. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

interface PageScrollViewProps {
  /** Height of the footer that overlaps the content while the keyboard is open. */
  footerHeight: number;
  children: ReactNode;
}

export function PageScrollView({ footerHeight, children }: PageScrollViewProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const requestedOffsets = useRef<number[]>([]);

  // One submit can invalidate several fields. Requests within a frame resolve to the topmost.
  const revealField = useCallback((field: View): void => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) => {
      if (requestedOffsets.current.push(top) > 1) return;
      requestAnimationFrame(() => {
        const offset = Math.min(...requestedOffsets.current.splice(0));
        scrollRef.current?.scrollTo({ y: Math.max(offset - spacing.lg, 0) });
      });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      tabIndex={0}
      bottomOffset={footerHeight + spacing.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[pageStyles.listContent, styles.content]}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: spacing.sm },
});
