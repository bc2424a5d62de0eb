import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../lib/theme/tokens';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Row } from './Row';

export interface ChipGroupProps extends FieldProps {
  /** `fill` wraps and stretches the chips; `scroll` is one line that extends to the page edges. */
  layout?: 'wrap' | 'fill' | 'scroll';
}

export function ChipGroup({
  layout,
  role,
  checkedChipOffset = 0,
  children,
  ...fieldProps
}: ChipGroupProps & {
  role: 'radiogroup' | 'group';
  /** Left edge of the chip that the `scroll` layout keeps in view. */
  checkedChipOffset?: number;
  children: ReactNode;
}): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  // Part of the previous chip stays in view, unless the checked one needs the whole width.
  const leadingWidth = useTheme().isNarrow ? 0 : sizes.control;
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(checkedChipOffset - leadingWidth, 0),
      animated: false,
    });
  }, [checkedChipOffset, leadingWidth]);

  const chips = (
    <Row role={role} aria-label={fieldProps.label} gap="xs" wraps={layout !== 'scroll'}>
      {children}
    </Row>
  );
  return (
    <FieldFrame {...fieldProps}>
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.md },
  scrollContent: { paddingHorizontal: spacing.md },
});
