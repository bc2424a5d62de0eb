import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../lib/theme/tokens';

import { StyledText } from './StyledText';

export function SectionLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <StyledText variant="overline" role="heading" style={styles.label}>
      {children}
    </StyledText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
