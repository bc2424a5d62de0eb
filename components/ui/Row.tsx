import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';

import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wraps?: boolean;
  /** Becomes a column when the font scale leaves too little width. */
  stacksWhenNarrow?: boolean;
}

/** Horizontal layout with token spacing. */
export function Row({
  wraps,
  stacksWhenNarrow,
  align = 'center',
  style,
  ...stackProps
}: RowProps): ReactElement {
  const { isNarrow } = useTheme();
  if (stacksWhenNarrow && isNarrow) return <Stack style={style} {...stackProps} />;
  return <Stack align={align} style={[styles.row, wraps && styles.wrap, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
