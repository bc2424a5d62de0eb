import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../../lib/theme/tokens';

const ALIGNMENTS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const DISTRIBUTIONS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
  around: 'space-around',
} as const;

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: keyof typeof ALIGNMENTS;
  justify?: keyof typeof DISTRIBUTIONS;
  /** Fills the remaining space of the parent. */
  flex?: boolean | number;
}

/** Vertical layout with token spacing. */
export function Stack({
  gap = 'sm',
  padding,
  align = 'stretch',
  justify = 'start',
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      style={[
        {
          gap: spacing[gap],
          alignItems: ALIGNMENTS[align],
          justifyContent: DISTRIBUTIONS[justify],
        },
        padding && { padding: spacing[padding] },
        flex ? { flexGrow: Number(flex), flexShrink: 1, flexBasis: '0%' } : null,
        style,
      ]}
      {...viewProps}
    />
  );
}
